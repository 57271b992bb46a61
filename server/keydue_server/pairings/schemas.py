from marshmallow import fields

from keydue_server.api.fields import ApiSchema, Base64, Timestamp, Token, Uuid
from keydue_server.pairings.service import PairingStatus
from keydue_server.quotas import MAX_WRAPPED_KEY_BYTES


class PairingKeySchema(ApiSchema):
    wrapped_key = Base64(
        "The vault key, encrypted under the transfer key.",
        max_bytes=MAX_WRAPPED_KEY_BYTES,
        required=True,
    )


class PairingCreationSchema(PairingKeySchema):
    device_id = Uuid()
    pairing_token = Token("The token in the pairing code, valid only for the claim.")


class PairingSchema(ApiSchema):
    device_id = Uuid()
    expires_at = Timestamp("Epoch milliseconds on the server's clock.")


class PairingClaimSchema(ApiSchema):
    pairing_token = Token("The token in the pairing code.")
    sync_token = Token("The new device's own bearer token, persisted before this request.")


class PairingProgressSchema(ApiSchema):
    status = fields.Enum(PairingStatus, by_value=fields.String, required=True)
