from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.auth import get_current_device
from keydue_server.vaults import service

blueprint = ApiBlueprint("vault", __name__, description="The caller's vault as a whole.")


@blueprint.delete("/vault")
@blueprint.operation()
@blueprint.response(204)
def delete_vault() -> None:
    """Delete the vault with its records, devices, pairings and recovery slot.

    Every token of the vault stops working, so a retry gets 401.
    """
    service.delete_vault(get_current_device())
