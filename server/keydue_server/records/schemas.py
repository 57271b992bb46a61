from typing import Any

from marshmallow import ValidationError, fields, post_load, pre_load, validate

from keydue_server.api.fields import MAX_SAFE_INTEGER, ApiSchema, Base64, Timestamp, Uuid
from keydue_server.errors import ErrorCode
from keydue_server.quotas import MAX_RECORD_BYTES, MAX_RECORDS_PER_BATCH
from keydue_server.records.push import RecordWrite

REJECTION_CODES = (ErrorCode.RECORD_TOO_LARGE, ErrorCode.VAULT_FULL)


class RecordContentSchema(ApiSchema):
    # `push_records` checks the size, so that one oversized record does not fail its batch.
    ciphertext = Base64(
        f"An envelope; over {MAX_RECORD_BYTES} bytes it is rejected.", required=True
    )
    updated_at = Timestamp()


class RecordWriteSchema(RecordContentSchema):
    id = Uuid()
    deleted = fields.Boolean(
        truthy={True}, falsy={False}, metadata={"description": "True for a tombstone."}
    )

    @post_load
    def build_write(self, values: dict[str, Any], **_kwargs: Any) -> RecordWrite:
        return RecordWrite(**values)


class RecordBatchSchema(ApiSchema):
    records = fields.List(
        fields.Nested(RecordWriteSchema),
        required=True,
        metadata={"maxItems": MAX_RECORDS_PER_BATCH},
    )

    @pre_load
    def validate_batch_length(self, body: object, **_kwargs: Any) -> object:
        """Check the length first; a field validator would run after loading every element."""
        records = body.get("records") if isinstance(body, dict) else None
        if isinstance(records, list) and len(records) > MAX_RECORDS_PER_BATCH:
            raise ValidationError(
                f"Length {len(records)} exceeds {MAX_RECORDS_PER_BATCH}.", "records"
            )
        return body


class RecordRejectionSchema(ApiSchema):
    id = Uuid()
    code = fields.String(required=True, validate=validate.OneOf(REJECTION_CODES))


class RecordBatchResultSchema(ApiSchema):
    rejected = fields.List(
        fields.Nested(RecordRejectionSchema),
        required=True,
        metadata={"description": "Records over a limit. Every other record is acknowledged."},
    )


class RecordQuerySchema(ApiSchema):
    since = fields.Integer(
        load_default=0,
        validate=validate.Range(0, MAX_SAFE_INTEGER),
        metadata={"description": "0, or the `cursor` of the previous page."},
    )


class RecordSchema(RecordContentSchema):
    id = Uuid()
    deleted = fields.Boolean(required=True)


class RecordPageSchema(ApiSchema):
    records = fields.List(fields.Nested(RecordSchema), required=True)
    cursor = Timestamp("The next `since`. After a database restore it can be below the last one.")
    has_more = fields.Boolean(required=True)
    record_count = fields.Integer(
        required=True, metadata={"description": "The vault's records, tombstones excluded."}
    )
    deleted_count = fields.Integer(
        required=True, metadata={"description": "The vault's tombstones."}
    )
