from collections.abc import Sequence

from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.api.rate_limits import limit_registrations
from keydue_server.auth import get_current_device
from keydue_server.devices import service
from keydue_server.devices.schemas import (
    DeviceListSchema,
    DeviceRegistrationSchema,
    DeviceSchema,
    DeviceUpdateSchema,
)
from keydue_server.errors import ErrorCode
from keydue_server.models import Device

blueprint = ApiBlueprint("devices", __name__, description="The phones that sync a vault.")


@blueprint.post("/devices")
@blueprint.operation(public=True, errors=[ErrorCode.DEVICE_CONFLICT])
@limit_registrations
@blueprint.arguments(DeviceRegistrationSchema, as_kwargs=True)
@blueprint.response(201, DeviceSchema)
def register_device(
    device_id: str, sync_token: bytes, encrypted_name: bytes | None = None
) -> Device:
    """Register the first device and create its vault.

    A retry with the same `deviceId` and `syncToken` succeeds and changes nothing.
    """
    return service.register_first_device(device_id, sync_token, encrypted_name)


@blueprint.get("/devices")
@blueprint.operation()
@blueprint.response(200, DeviceListSchema)
def list_devices() -> dict[str, Sequence[Device]]:
    """List the vault's devices, oldest first."""
    return {"devices": service.list_devices(get_current_device().vault_id)}


@blueprint.patch("/devices/<id:id>")
@blueprint.operation(errors=[ErrorCode.NOT_FOUND])
@blueprint.arguments(DeviceUpdateSchema, as_kwargs=True)
@blueprint.response(200, DeviceSchema)
def update_device(id: str, encrypted_name: bytes) -> Device:
    """Set the name of one of the vault's devices."""
    return service.rename_device(get_current_device(), id, encrypted_name)


@blueprint.delete("/devices/<id:id>")
@blueprint.operation(errors=[ErrorCode.NOT_FOUND])
@blueprint.response(204)
def revoke_device(id: str) -> None:
    """Revoke a device, which may be the caller, and the pairing that it started.

    An id that is not in the vault succeeds and changes nothing. Revoking the last device of a
    vault without a recovery slot deletes the vault, since nothing could reach it again.
    """
    service.revoke_device(get_current_device(), id)
