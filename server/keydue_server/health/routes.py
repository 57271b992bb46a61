from sqlalchemy import select

from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.database import db
from keydue_server.health.schemas import HealthSchema

blueprint = ApiBlueprint("health", __name__, description="Readiness check.")


@blueprint.get("/health")
@blueprint.operation(public=True)
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Succeed if the database answers a query."""
    db.session.execute(select(1))
    return {"status": "ok"}
