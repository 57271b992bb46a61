"""Reads a vault's records in cursor order, one bounded page at a time."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Row, func, select

from keydue_server import quotas
from keydue_server.auth import AuthenticatedDevice, raise_unauthorized
from keydue_server.database import db
from keydue_server.models import RECORD_CURSOR_INDEX_NAME, Record
from keydue_server.vaults.service import lock_vault

# Without it the optimizer may read and sort the whole vault for each page.
CURSOR_INDEX_HINT = f"FORCE INDEX ({RECORD_CURSOR_INDEX_NAME})"

# id, ciphertext, updated_at, deleted
RecordRow = Row[str, bytes, int, bool]


@dataclass(frozen=True)
class RecordPage:
    rows: Sequence[RecordRow]
    cursor: int
    has_more: bool
    record_count: int
    deleted_count: int


def pull_records(caller: AuthenticatedDevice, since: int) -> RecordPage:
    # The shared lock makes the counts describe the same state as the rows. A client that finds
    # a difference uploads its whole vault.
    vault = lock_vault(caller.vault_id, shared=True)
    if vault is None:
        raise_unauthorized()

    # This database never issued such a cursor, so it says nothing about what the device has.
    if since > vault.last_cursor:
        since = 0

    rows: Sequence[RecordRow] = []
    cursor = since
    if since < vault.last_cursor:
        cursor = _find_page_end(vault.id, since)
        rows = _load_rows(vault.id, since, cursor)
    db.session.commit()

    return RecordPage(
        rows=rows,
        cursor=cursor,
        has_more=cursor < vault.last_cursor,
        record_count=vault.record_count,
        deleted_count=vault.deleted_count,
    )


def _find_page_end(vault_id: int, since: int) -> int:
    """Return the last cursor of a page within both page limits, without loading ciphertext."""
    row_limit = quotas.MAX_RECORDS_PER_PAGE
    while True:
        page = (
            select(Record.cursor, Record.byte_count)
            .with_hint(Record, CURSOR_INDEX_HINT)
            .where(Record.vault_id == vault_id, Record.cursor > since)
            .order_by(Record.cursor)
            .limit(row_limit)
            .subquery()
        )
        page_end, byte_count = db.session.execute(
            select(func.max(page.c.cursor), func.sum(page.c.byte_count))
        ).one()
        # A single record always fits, because MAX_RECORD_BYTES is below MAX_PAGE_BYTES.
        if byte_count <= quotas.MAX_PAGE_BYTES:
            return int(page_end)
        row_limit //= 2


def _load_rows(vault_id: int, since: int, page_end: int) -> Sequence[RecordRow]:
    statement = (
        select(Record.id, Record.ciphertext, Record.updated_at, Record.deleted)
        .with_hint(Record, CURSOR_INDEX_HINT)
        .where(Record.vault_id == vault_id, Record.cursor > since, Record.cursor <= page_end)
        .order_by(Record.cursor)
    )
    return db.session.connection().execute(statement).all()
