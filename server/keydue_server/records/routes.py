import orjson
import pybase64
from flask import Response, request

from keydue_server import quotas
from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.auth import get_current_device
from keydue_server.errors import ErrorCode
from keydue_server.records.pull import RecordPage, pull_records
from keydue_server.records.push import RecordWrite, Rejection, push_record, push_records
from keydue_server.records.schemas import (
    REJECTION_CODES,
    RecordBatchResultSchema,
    RecordBatchSchema,
    RecordContentSchema,
    RecordPageSchema,
    RecordQuerySchema,
)

blueprint = ApiBlueprint("records", __name__, description="Encrypted records and tombstones.")


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = quotas.MAX_RECORDS_BODY_BYTES


@blueprint.get("/records")
@blueprint.operation()
@blueprint.arguments(RecordQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, RecordPageSchema)
def list_records(since: int) -> Response:
    """List the records and tombstones written after `since`, in write order.

    A page is bounded by count and by bytes, so only `hasMore` marks the end. A `since` ahead of
    the vault's latest write, as after a database restore, is read as 0.
    """
    page = pull_records(get_current_device(), since)
    return Response(_serialize_page(page), mimetype="application/json")


@blueprint.put("/records")
@blueprint.operation()
@blueprint.arguments(RecordBatchSchema, as_kwargs=True)
@blueprint.response(200, RecordBatchResultSchema)
def put_records(records: list[RecordWrite]) -> dict[str, list[Rejection]]:
    """Store records and tombstones in order, in one transaction.

    Each follows the rule of `putRecord` or `deleteRecord`.
    """
    return {"rejected": push_records(get_current_device(), records)}


@blueprint.put("/records/<id:id>")
@blueprint.operation(errors=[ErrorCode.NOT_FOUND, *REJECTION_CODES])
@blueprint.arguments(RecordContentSchema, as_kwargs=True)
@blueprint.response(204)
def put_record(id: str, ciphertext: bytes, updated_at: int) -> None:
    """Store a record.

    If a tombstone or an equal or newer `updatedAt` is stored, it succeeds and changes nothing.
    """
    push_record(get_current_device(), RecordWrite(id, ciphertext, updated_at))


@blueprint.delete("/records/<id:id>")
@blueprint.operation(errors=[ErrorCode.NOT_FOUND, *REJECTION_CODES])
@blueprint.arguments(RecordContentSchema, as_kwargs=True)
@blueprint.response(204)
def delete_record(id: str, ciphertext: bytes, updated_at: int) -> None:
    """Replace a record with the encrypted tombstone in the body.

    The first tombstone for an id is final. It is stored whatever its `updatedAt`, and even if the
    record never arrived.
    """
    push_record(get_current_device(), RecordWrite(id, ciphertext, updated_at, deleted=True))


def _serialize_page(page: RecordPage) -> bytes:
    """Produce RecordPageSchema's JSON directly; marshmallow takes longer than the query."""
    records = [
        {
            "id": record_id,
            "ciphertext": pybase64.b64encode_as_string(ciphertext),
            "updatedAt": updated_at,
            "deleted": deleted,
        }
        for record_id, ciphertext, updated_at, deleted in page.rows
    ]
    return orjson.dumps(
        {
            "records": records,
            "cursor": page.cursor,
            "hasMore": page.has_more,
            "recordCount": page.record_count,
            "deletedCount": page.deleted_count,
        }
    )
