"""Locking and deleting a vault."""

from sqlalchemy import select

from keydue_server.auth import AuthenticatedDevice, raise_unauthorized
from keydue_server.database import db
from keydue_server.live_updates import disconnect_sockets
from keydue_server.models import Device, Vault


def lock_vault(vault_id: int, *, shared: bool = False) -> Vault | None:
    """Lock the vault row until the transaction ends. Return None if the vault is deleted.

    Taking this lock before any other serializes a vault's writers and prevents deadlocks.
    """
    return db.session.get(Vault, vault_id, with_for_update={"read": shared}, populate_existing=True)


def lock_caller_vault(caller: AuthenticatedDevice) -> Vault:
    """Lock the vault for a write, and reject a `caller` revoked since it authenticated."""
    vault = lock_vault(caller.vault_id)
    vault_id = db.session.scalar(select(Device.vault_id).where(Device.id == caller.id))
    if vault is None or vault_id != vault.id:
        raise_unauthorized()
    return vault


def delete_vault(caller: AuthenticatedDevice) -> None:
    vault = lock_caller_vault(caller)
    socket_ids = db.session.scalars(
        select(Device.socket_id).where(Device.vault_id == vault.id).with_for_update()
    ).all()
    db.session.delete(vault)
    db.session.commit()
    disconnect_sockets(socket_ids)
