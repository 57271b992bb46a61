from marshmallow import fields, validate

from keydue_server.api.fields import ApiSchema


class RatesSchema(ApiSchema):
    base = fields.String(required=True, validate=validate.OneOf(["USD"]))
    rates = fields.Dict(
        keys=fields.String(),
        values=fields.Float(),
        required=True,
        metadata={"description": "Units per US dollar, by ISO 4217 code."},
    )
    fetched_at = fields.String(required=True, metadata={"format": "date-time"})
