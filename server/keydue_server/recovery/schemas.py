from keydue_server.api.fields import ApiSchema, Base64, Timestamp, Token, Uuid
from keydue_server.quotas import MAX_WRAPPED_KEY_BYTES


class RecoverySlotSchema(ApiSchema):
    token_hash = Token("SHA-256 of the recovery token's 32 bytes.", data_key="recoveryTokenHash")
    wrapped_key = Base64(
        "The vault key, encrypted under the recovery key.",
        max_bytes=MAX_WRAPPED_KEY_BYTES,
        required=True,
    )
    updated_at = Timestamp("Epoch milliseconds at which the client created the recovery key.")


class RecoveryClaimSchema(ApiSchema):
    recovery_token = Token("Derived from the recovery key.")
    device_id = Uuid()
    sync_token = Token("The new device's bearer token.")
