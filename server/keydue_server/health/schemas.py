from marshmallow import fields, validate

from keydue_server.api.fields import ApiSchema


class HealthSchema(ApiSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))
