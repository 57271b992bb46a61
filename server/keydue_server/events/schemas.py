from marshmallow import fields

from keydue_server.api.fields import ApiSchema
from keydue_server.events.service import EventName


class EventSchema(ApiSchema):
    name = fields.Enum(EventName, by_value=fields.String, required=True)
