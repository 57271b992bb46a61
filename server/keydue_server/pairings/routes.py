from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.api.rate_limits import limit_registrations
from keydue_server.auth import get_current_device
from keydue_server.errors import ErrorCode
from keydue_server.models import Pairing
from keydue_server.pairings import service
from keydue_server.pairings.schemas import (
    PairingClaimSchema,
    PairingCreationSchema,
    PairingKeySchema,
    PairingProgressSchema,
    PairingSchema,
)

blueprint = ApiBlueprint(
    "pairings", __name__, description="Adds a device. A pairing's id is the new device's id."
)


@blueprint.post("/pairings")
@blueprint.operation(errors=[ErrorCode.DEVICE_CONFLICT, ErrorCode.DEVICE_LIMIT_REACHED])
@blueprint.arguments(PairingCreationSchema, as_kwargs=True)
@blueprint.response(201, PairingSchema)
def create_pairing(device_id: str, pairing_token: bytes, wrapped_key: bytes) -> Pairing:
    """Register a pending device for 10 minutes.

    It replaces the caller's previous pairing. A retry succeeds and keeps the first expiry.
    """
    return service.create_pairing(get_current_device(), device_id, pairing_token, wrapped_key)


@blueprint.get("/pairings/<id:id>")
@blueprint.operation(errors=[ErrorCode.NOT_FOUND, ErrorCode.PAIRING_NOT_FOUND])
@blueprint.response(200, PairingProgressSchema)
def get_pairing(id: str) -> dict[str, service.PairingStatus]:
    """Report a pairing's progress.

    `completed` means that the device is in the vault and the wrapped key is deleted. A pairing
    that expired or was cancelled before its claim is not found.
    """
    return {"status": service.get_pairing_status(get_current_device(), id)}


@blueprint.delete("/pairings/<id:id>")
@blueprint.operation(errors=[ErrorCode.NOT_FOUND])
@blueprint.response(204)
def cancel_pairing(id: str) -> None:
    """Delete the wrapped key, so that the pairing code stops working.

    It succeeds if there is no such pairing. A device that has claimed stays until it is revoked.
    """
    service.delete_pairing(get_current_device(), id)


@blueprint.post("/pairings/<id:id>/claim")
@blueprint.operation(
    public=True,
    errors=[
        ErrorCode.NOT_FOUND,
        ErrorCode.PAIRING_NOT_FOUND,
        ErrorCode.PAIRING_ALREADY_CLAIMED,
        ErrorCode.DEVICE_CONFLICT,
        ErrorCode.DEVICE_LIMIT_REACHED,
    ],
)
@limit_registrations
@blueprint.arguments(PairingClaimSchema, as_kwargs=True)
@blueprint.response(200, PairingKeySchema)
def claim_pairing(id: str, pairing_token: bytes, sync_token: bytes) -> Pairing:
    """Add the pending device to the vault under `syncToken`, and return the wrapped key.

    Until confirmation or expiry, a retry with the same `syncToken` succeeds; any other is refused.
    """
    return service.claim_pairing(id, pairing_token, sync_token)


@blueprint.post("/pairings/<id:id>/confirm")
@blueprint.operation(errors=[ErrorCode.NOT_FOUND, ErrorCode.PAIRING_NOT_FOUND])
@blueprint.response(204)
def confirm_pairing(id: str) -> None:
    """Delete the wrapped key once the new device has stored the vault key.

    Only the new device can confirm. A retry succeeds, also after the expiry.
    """
    service.confirm_pairing(get_current_device(), id)
