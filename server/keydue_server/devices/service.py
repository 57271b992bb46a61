"""Registering, listing, renaming and revoking devices."""

from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from keydue_server.auth import AuthenticatedDevice
from keydue_server.clock import get_time_ms
from keydue_server.database import db
from keydue_server.errors import ApiError, ErrorCode
from keydue_server.live_updates import commit_and_notify, disconnect_sockets
from keydue_server.models import Device, Pairing, RecoverySlot, Vault
from keydue_server.tokens import hash_token
from keydue_server.vaults.service import lock_caller_vault


class DeviceConflictError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.DEVICE_CONFLICT, "deviceId or syncToken is already in use")


def register_first_device(
    device_id: str, sync_token: bytes, encrypted_name: bytes | None
) -> Device:
    vault = Vault(created_at=get_time_ms())
    db.session.add(vault)
    db.session.flush()
    try:
        device = insert_device(vault.id, device_id, sync_token)
    except DeviceConflictError:
        # Looking up after the insert also recognizes a retry that races the first attempt.
        registered_device = find_registered_device(device_id, sync_token)
        if registered_device is None:
            raise
        return registered_device
    device.encrypted_name = encrypted_name
    db.session.commit()
    return device


def insert_device(vault_id: int, device_id: str, sync_token: bytes) -> Device:
    """Insert a device without committing. On a conflict, roll back the whole transaction."""
    now_ms = get_time_ms()
    device = Device(
        id=device_id,
        vault_id=vault_id,
        token_hash=hash_token(sync_token),
        created_at=now_ms,
        last_seen_at=now_ms,
    )
    db.session.add(device)
    try:
        db.session.flush()
    except IntegrityError:
        db.session.rollback()
        raise DeviceConflictError from None
    return device


def find_registered_device(device_id: str, sync_token: bytes) -> Device | None:
    return db.session.scalar(
        select(Device).where(Device.id == device_id, Device.token_hash == hash_token(sync_token))
    )


def find_vault_device(vault_id: int, device_id: str) -> Device | None:
    return db.session.scalar(
        select(Device).where(Device.vault_id == vault_id, Device.id == device_id)
    )


def list_devices(vault_id: int) -> Sequence[Device]:
    return db.session.scalars(
        select(Device).where(Device.vault_id == vault_id).order_by(Device.created_at, Device.id)
    ).all()


def rename_device(caller: AuthenticatedDevice, device_id: str, encrypted_name: bytes) -> Device:
    vault = lock_caller_vault(caller)
    device = find_vault_device(vault.id, device_id)
    if device is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"device {device_id} is not in the vault")
    device.encrypted_name = encrypted_name
    commit_and_notify(caller)
    return device


def revoke_device(caller: AuthenticatedDevice, device_id: str) -> None:
    vault = lock_caller_vault(caller)
    device = find_vault_device(vault.id, device_id)
    if device is None:
        return
    socket_id = delete_device(device)
    if not list_devices(vault.id) and db.session.get(RecoverySlot, vault.id) is None:
        db.session.delete(vault)
    commit_and_notify(caller)
    disconnect_sockets([socket_id])


def delete_device(device: Device) -> str | None:
    """Delete `device` without committing. Return the socket id to disconnect after the commit."""
    # The row lock keeps a concurrent connection from replacing the socket id.
    db.session.refresh(device, with_for_update=True)
    # An unconfirmed pairing would let the device claim again.
    db.session.execute(
        delete(Pairing).where(Pairing.vault_id == device.vault_id, Pairing.device_id == device.id)
    )
    db.session.delete(device)
    return device.socket_id
