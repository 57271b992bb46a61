from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.api.rate_limits import limit_registrations
from keydue_server.auth import get_current_device
from keydue_server.errors import ErrorCode
from keydue_server.models import RecoverySlot
from keydue_server.recovery import service
from keydue_server.recovery.schemas import RecoveryClaimSchema, RecoverySlotSchema

blueprint = ApiBlueprint("recovery", __name__, description="Restores a vault on a new device.")


@blueprint.get("/recovery")
@blueprint.operation(errors=[ErrorCode.RECOVERY_NOT_FOUND])
@blueprint.response(200, RecoverySlotSchema)
def get_recovery_slot() -> RecoverySlot:
    """Return the vault's recovery slot."""
    return service.get_slot(get_current_device())


@blueprint.put("/recovery")
@blueprint.operation(errors=[ErrorCode.RECOVERY_CONFLICT])
@blueprint.arguments(RecoverySlotSchema, as_kwargs=True)
@blueprint.response(200, RecoverySlotSchema)
def put_recovery_slot(token_hash: bytes, wrapped_key: bytes, updated_at: int) -> RecoverySlot:
    """Store the recovery slot unless one with an equal or newer `updatedAt` is stored.

    The response is the slot that is stored afterwards. A token that another vault holds is refused.
    """
    return service.store_slot(get_current_device(), token_hash, wrapped_key, updated_at)


@blueprint.post("/recovery/claim")
@blueprint.operation(public=True, errors=[ErrorCode.RECOVERY_NOT_FOUND, ErrorCode.DEVICE_CONFLICT])
@limit_registrations
@blueprint.arguments(RecoveryClaimSchema, as_kwargs=True)
@blueprint.response(200, RecoverySlotSchema)
def claim_recovery(recovery_token: bytes, device_id: str, sync_token: bytes) -> RecoverySlot:
    """Add a device to the vault that `recoveryToken` belongs to, and return its recovery slot.

    A retry succeeds. At the device limit, the least recently seen device is revoked.
    """
    return service.claim_slot(recovery_token, device_id, sync_token)
