"""Storing a vault's recovery slot and joining the vault with it."""

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from keydue_server import quotas
from keydue_server.auth import AuthenticatedDevice
from keydue_server.database import db
from keydue_server.devices.service import (
    DeviceConflictError,
    delete_device,
    find_registered_device,
    insert_device,
    list_devices,
)
from keydue_server.errors import ApiError, ErrorCode
from keydue_server.live_updates import commit_and_notify, disconnect_sockets
from keydue_server.models import RecoverySlot
from keydue_server.tokens import hash_token
from keydue_server.vaults.service import lock_caller_vault, lock_vault


def get_slot(caller: AuthenticatedDevice) -> RecoverySlot:
    slot = db.session.get(RecoverySlot, caller.vault_id)
    if slot is None:
        raise ApiError(ErrorCode.RECOVERY_NOT_FOUND, "vault has no recovery slot")
    return slot


def store_slot(
    caller: AuthenticatedDevice, token_hash: bytes, wrapped_key: bytes, updated_at: int
) -> RecoverySlot:
    vault = lock_caller_vault(caller)
    stored_slot = db.session.get(RecoverySlot, vault.id)
    if stored_slot is not None and stored_slot.updated_at >= updated_at:
        return stored_slot
    slot = db.session.merge(
        RecoverySlot(
            vault_id=vault.id, token_hash=token_hash, wrapped_key=wrapped_key, updated_at=updated_at
        )
    )
    try:
        db.session.flush()
    except IntegrityError:
        message = "recoveryTokenHash belongs to another vault"
        raise ApiError(ErrorCode.RECOVERY_CONFLICT, message) from None
    commit_and_notify(caller)
    return slot


def claim_slot(recovery_token: bytes, device_id: str, sync_token: bytes) -> RecoverySlot:
    slot = _lock_slot(recovery_token)
    registered_device = find_registered_device(device_id, sync_token)
    if registered_device is not None:
        if registered_device.vault_id != slot.vault_id:
            raise DeviceConflictError
        return slot

    insert_device(slot.vault_id, device_id, sync_token)
    previous_devices = [device for device in list_devices(slot.vault_id) if device.id != device_id]
    evicted_socket_id = None
    # An owner who has lost every phone cannot revoke one to get under the limit.
    if len(previous_devices) >= quotas.MAX_DEVICES_PER_VAULT:
        evicted_socket_id = delete_device(
            min(previous_devices, key=lambda device: device.last_seen_at)
        )
    commit_and_notify(AuthenticatedDevice(device_id, slot.vault_id))
    disconnect_sockets([evicted_socket_id])
    return slot


def _lock_slot(recovery_token: bytes) -> RecoverySlot:
    """Return the slot that matches `recovery_token`, with its vault locked."""
    matching_slots = select(RecoverySlot).where(
        RecoverySlot.token_hash == hash_token(recovery_token)
    )
    slot = db.session.scalar(matching_slots)
    if slot is not None:
        lock_vault(slot.vault_id)
        # The previous lock holder may have replaced the slot or deleted the vault.
        slot = db.session.scalar(
            matching_slots.where(RecoverySlot.vault_id == slot.vault_id).execution_options(
                populate_existing=True
            )
        )
    if slot is None:
        raise ApiError(ErrorCode.RECOVERY_NOT_FOUND, "recoveryToken matches no vault")
    return slot
