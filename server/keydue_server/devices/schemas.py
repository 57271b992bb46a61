from marshmallow import fields

from keydue_server.api.fields import ApiSchema, Base64, Timestamp, Token, Uuid
from keydue_server.quotas import MAX_ENCRYPTED_NAME_BYTES

NAME_DESCRIPTION = "The device name, encrypted by the client."


class DeviceRegistrationSchema(ApiSchema):
    device_id = Uuid()
    sync_token = Token("The device's bearer token.")
    encrypted_name = Base64(NAME_DESCRIPTION, max_bytes=MAX_ENCRYPTED_NAME_BYTES)


class DeviceUpdateSchema(ApiSchema):
    encrypted_name = Base64(NAME_DESCRIPTION, max_bytes=MAX_ENCRYPTED_NAME_BYTES, required=True)


class DeviceSchema(ApiSchema):
    id = Uuid()
    encrypted_name = Base64(NAME_DESCRIPTION, required=True, allow_none=True)
    created_at = Timestamp()
    last_seen_at = Timestamp("Epoch milliseconds of the latest request, to within a minute.")


class DeviceListSchema(ApiSchema):
    devices = fields.List(fields.Nested(DeviceSchema), required=True)
