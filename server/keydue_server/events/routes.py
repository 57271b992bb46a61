from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.events.schemas import EventSchema
from keydue_server.events.service import EventName, increment_event_count

blueprint = ApiBlueprint("events", __name__, description="Anonymous usage counts.")


@blueprint.post("/events")
@blueprint.operation(public=True)
@blueprint.arguments(EventSchema, as_kwargs=True)
@blueprint.response(204)
def count_event(name: EventName) -> None:
    """Add one to today's count of an event."""
    increment_event_count(name)
