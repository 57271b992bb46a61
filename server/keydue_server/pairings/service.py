"""The life cycle of a pairing: pending, claimed, then confirmed, cancelled or expired."""

from enum import StrEnum, auto

from sqlalchemy import Select, delete, select
from sqlalchemy.exc import IntegrityError

from keydue_server import quotas
from keydue_server.auth import AuthenticatedDevice
from keydue_server.clock import get_time_ms
from keydue_server.database import db
from keydue_server.devices.service import (
    DeviceConflictError,
    find_registered_device,
    find_vault_device,
    insert_device,
    list_devices,
)
from keydue_server.errors import ApiError, ErrorCode
from keydue_server.live_updates import commit_and_notify
from keydue_server.models import Device, Pairing
from keydue_server.tokens import hash_token
from keydue_server.vaults.service import lock_caller_vault, lock_vault


class PairingStatus(StrEnum):
    PENDING = auto()
    CLAIMED = auto()
    COMPLETED = auto()


class PairingNotFoundError(ApiError):
    def __init__(self, device_id: str) -> None:
        super().__init__(ErrorCode.PAIRING_NOT_FOUND, f"pairing {device_id} is unknown or expired")


def create_pairing(
    caller: AuthenticatedDevice, device_id: str, pairing_token: bytes, wrapped_key: bytes
) -> Pairing:
    vault = lock_caller_vault(caller)
    pairing = _find_pairing(device_id, pairing_token)
    if pairing is not None and pairing.creator_device_id == caller.id:
        return pairing
    if db.session.get(Device, device_id) is not None:
        raise DeviceConflictError
    _check_device_limit(vault.id)

    db.session.execute(delete(Pairing).where(Pairing.creator_device_id == caller.id))
    pairing = Pairing(
        device_id=device_id,
        vault_id=vault.id,
        creator_device_id=caller.id,
        token_hash=hash_token(pairing_token),
        wrapped_key=wrapped_key,
        expires_at=get_time_ms() + quotas.PAIRING_LIFETIME_MS,
    )
    db.session.add(pairing)
    try:
        db.session.commit()
    except IntegrityError:
        raise DeviceConflictError from None
    return pairing


def get_pairing_status(caller: AuthenticatedDevice, device_id: str) -> PairingStatus:
    pairing = db.session.scalar(
        _select_unexpired(device_id).where(Pairing.vault_id == caller.vault_id)
    )
    if find_vault_device(caller.vault_id, device_id) is not None:
        return PairingStatus.COMPLETED if pairing is None else PairingStatus.CLAIMED
    if pairing is None:
        raise PairingNotFoundError(device_id)
    return PairingStatus.PENDING


def claim_pairing(device_id: str, pairing_token: bytes, sync_token: bytes) -> Pairing:
    pairing = _find_pairing(device_id, pairing_token)
    if pairing is not None:
        lock_vault(pairing.vault_id)
        # The previous lock holder may have deleted the pairing.
        pairing = _find_pairing(device_id, pairing_token)
    if pairing is None:
        raise PairingNotFoundError(device_id)

    if find_vault_device(pairing.vault_id, device_id) is not None:
        if find_registered_device(device_id, sync_token) is None:
            raise ApiError(
                ErrorCode.PAIRING_ALREADY_CLAIMED,
                f"pairing {device_id} was claimed with another syncToken",
            )
        return pairing

    _check_device_limit(pairing.vault_id)
    insert_device(pairing.vault_id, device_id, sync_token)
    commit_and_notify(AuthenticatedDevice(device_id, pairing.vault_id))
    return pairing


def confirm_pairing(caller: AuthenticatedDevice, device_id: str) -> None:
    if device_id != caller.id:
        raise PairingNotFoundError(device_id)
    delete_pairing(caller, device_id)


def delete_pairing(caller: AuthenticatedDevice, device_id: str) -> None:
    vault = lock_caller_vault(caller)
    db.session.execute(
        delete(Pairing).where(Pairing.vault_id == vault.id, Pairing.device_id == device_id)
    )
    commit_and_notify(caller)


def delete_expired_pairings() -> None:
    """Delete expired wrapped keys. Claims check the expiry themselves."""
    is_expired = Pairing.expires_at <= get_time_ms()
    for vault_id in db.session.scalars(select(Pairing.vault_id).where(is_expired).distinct()).all():
        lock_vault(vault_id)
        db.session.execute(delete(Pairing).where(Pairing.vault_id == vault_id, is_expired))
        db.session.commit()


def _select_unexpired(device_id: str) -> Select[Pairing]:
    return select(Pairing).where(Pairing.device_id == device_id, Pairing.expires_at > get_time_ms())


def _find_pairing(device_id: str, pairing_token: bytes) -> Pairing | None:
    return db.session.scalar(
        _select_unexpired(device_id).where(Pairing.token_hash == hash_token(pairing_token))
    )


def _check_device_limit(vault_id: int) -> None:
    if len(list_devices(vault_id)) >= quotas.MAX_DEVICES_PER_VAULT:
        raise ApiError(
            ErrorCode.DEVICE_LIMIT_REACHED,
            f"vault would exceed {quotas.MAX_DEVICES_PER_VAULT} devices",
        )
