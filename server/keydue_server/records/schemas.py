from typing import Any

from marshmallow import ValidationError, fields, validate

from keydue_server.api.fields import (
    MAX_SAFE_INTEGER,
    ApiSchema,
    Base64,
    StrictBoolean,
    Timestamp,
    Uuid,
    parse_base64,
    parse_boolean,
    parse_timestamp,
    parse_uuid,
)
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
    deleted = StrictBoolean(metadata={"description": "True for a tombstone."})


class RecordWriteList(fields.List[RecordWrite]):
    """Loads RecordWriteSchema's fields with their parse functions.

    marshmallow's overhead on a batch is as large as the INSERT, so the nested schema only
    documents the elements and locates an invalid field.
    """

    def __init__(self) -> None:
        super().__init__(
            fields.Nested(RecordWriteSchema),
            required=True,
            metadata={"maxItems": MAX_RECORDS_PER_BATCH},
        )

    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> list[Any]:
        if not isinstance(value, list):
            raise self.make_error("invalid")
        if len(value) > MAX_RECORDS_PER_BATCH:
            raise ValidationError(f"Length {len(value)} exceeds {MAX_RECORDS_PER_BATCH}.")
        try:
            return [_parse_write(element) for element in value]
        except ValidationError:
            raise ValidationError(RecordWriteSchema().validate(value, many=True)) from None


def _parse_write(element: object) -> RecordWrite:
    if not isinstance(element, dict):
        raise ValidationError("Not an object.")
    return RecordWrite(
        id=parse_uuid(element.get("id")),
        ciphertext=parse_base64(element.get("ciphertext")),
        updated_at=parse_timestamp(element.get("updatedAt")),
        deleted=parse_boolean(element.get("deleted", False)),
    )


class RecordBatchSchema(ApiSchema):
    records = RecordWriteList()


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
