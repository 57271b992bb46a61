"""Writes records and tombstones under the vault lock."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from keydue_server import quotas
from keydue_server.auth import AuthenticatedDevice
from keydue_server.clock import get_time_us
from keydue_server.database import db
from keydue_server.errors import ApiError, ErrorCode
from keydue_server.live_updates import commit_and_notify
from keydue_server.models import Record, Vault
from keydue_server.vaults.service import lock_caller_vault

# Driver SQL, because `insert(Record)` adds a fifth to the time of a batch in per-row processing.
INSERT_STATEMENT = """
    INSERT INTO records (vault_id, `cursor`, id, updated_at, deleted, byte_count, ciphertext)
    VALUES (%s, %s, %s, %s, %s, %s, %s)
"""


class RecordWrite(NamedTuple):
    id: str
    ciphertext: bytes
    updated_at: int
    deleted: bool = False


@dataclass(frozen=True)
class Rejection:
    id: str
    code: ErrorCode
    message: str


class _Version(NamedTuple):
    updated_at: int
    deleted: bool
    byte_count: int


@dataclass
class _Usage:
    record_count: int
    deleted_count: int
    byte_count: int

    def add_write(self, write: RecordWrite, replaced: _Version | None) -> None:
        if replaced is not None:
            self.record_count -= 1
            self.byte_count -= replaced.byte_count
        if write.deleted:
            self.deleted_count += 1
        else:
            self.record_count += 1
        self.byte_count += len(write.ciphertext)


def push_record(caller: AuthenticatedDevice, write: RecordWrite) -> None:
    """Apply one write, and raise ApiError if it exceeds a quota."""
    if rejections := push_records(caller, [write]):
        raise ApiError(rejections[0].code, rejections[0].message)


def push_records(caller: AuthenticatedDevice, writes: Sequence[RecordWrite]) -> list[Rejection]:
    """Apply `writes` in order, in one transaction, and return those that exceed a quota."""
    if _try_append_records(caller, writes):
        return []
    db.session.rollback()
    return _merge_writes(caller, writes)


def _try_append_records(caller: AuthenticatedDevice, writes: Sequence[RecordWrite]) -> bool:
    """Commit the usual batch, new records within the quotas, without looking up their ids.

    Return False for any other batch.
    """
    if not writes or any(write.deleted for write in writes):
        return False
    vault = lock_caller_vault(caller)
    byte_counts = [len(write.ciphertext) for write in writes]
    if (
        max(byte_counts) > quotas.MAX_RECORD_BYTES
        or vault.byte_count + sum(byte_counts) > quotas.MAX_VAULT_BYTES
        or vault.record_count + vault.deleted_count + len(writes) > quotas.MAX_RECORDS_PER_VAULT
    ):
        return False
    try:
        _append_rows(vault, writes)
    except IntegrityError:
        return False
    vault.record_count += len(writes)
    vault.byte_count += sum(byte_counts)
    commit_and_notify(caller)
    return True


def _merge_writes(caller: AuthenticatedDevice, writes: Sequence[RecordWrite]) -> list[Rejection]:
    """Compare each write with the stored version, then commit the accepted ones together."""
    vault = lock_caller_vault(caller)
    stored_versions = _load_versions(vault.id, [write.id for write in writes])
    versions = dict(stored_versions)
    usage = _Usage(vault.record_count, vault.deleted_count, vault.byte_count)
    accepted_writes: dict[str, RecordWrite] = {}
    rejections = []

    for write in writes:
        version = versions.get(write.id)
        if version is not None and not _supersedes_version(write, version):
            continue
        if rejection := _check_quotas(write, version, usage):
            rejections.append(rejection)
            continue
        usage.add_write(write, version)
        versions[write.id] = _Version(write.updated_at, write.deleted, len(write.ciphertext))
        # An id that repeats in the batch takes the position of its last accepted write.
        accepted_writes.pop(write.id, None)
        accepted_writes[write.id] = write

    if not accepted_writes:
        db.session.rollback()
        return rejections

    _delete_rows(vault.id, accepted_writes.keys() & stored_versions.keys())
    _append_rows(vault, accepted_writes.values())
    vault.record_count = usage.record_count
    vault.deleted_count = usage.deleted_count
    vault.byte_count = usage.byte_count
    commit_and_notify(caller)
    return rejections


def _supersedes_version(write: RecordWrite, version: _Version) -> bool:
    return not version.deleted and (write.deleted or write.updated_at > version.updated_at)


def _check_quotas(write: RecordWrite, replaced: _Version | None, usage: _Usage) -> Rejection | None:
    byte_count = len(write.ciphertext)
    if byte_count > quotas.MAX_RECORD_BYTES:
        message = f"ciphertext length {byte_count} exceeds {quotas.MAX_RECORD_BYTES} bytes"
        return Rejection(write.id, ErrorCode.RECORD_TOO_LARGE, message)

    row_count = usage.record_count + usage.deleted_count
    if replaced is None and row_count >= quotas.MAX_RECORDS_PER_VAULT:
        message = f"vault would exceed {quotas.MAX_RECORDS_PER_VAULT} records and tombstones"
        return Rejection(write.id, ErrorCode.VAULT_FULL, message)

    added_byte_count = byte_count - (0 if replaced is None else replaced.byte_count)
    if usage.byte_count + added_byte_count > quotas.MAX_VAULT_BYTES:
        message = f"vault would exceed {quotas.MAX_VAULT_BYTES} bytes"
        return Rejection(write.id, ErrorCode.VAULT_FULL, message)
    return None


def _load_versions(vault_id: int, record_ids: Collection[str]) -> dict[str, _Version]:
    rows = db.session.execute(
        select(Record.id, Record.updated_at, Record.deleted, Record.byte_count).where(
            Record.vault_id == vault_id, Record.id.in_(record_ids)
        )
    )
    return {row.id: _Version(row.updated_at, row.deleted, row.byte_count) for row in rows}


def _delete_rows(vault_id: int, record_ids: Collection[str]) -> None:
    if record_ids:
        db.session.connection().execute(
            delete(Record).where(Record.vault_id == vault_id, Record.id.in_(record_ids))
        )


def _append_rows(vault: Vault, writes: Collection[RecordWrite]) -> None:
    """Insert `writes` after `vault.last_cursor`, and advance it.

    Cursors follow the clock, so that writes after a database restore still sort after the
    cursors that devices received before it.
    """
    first_cursor = max(get_time_us(), vault.last_cursor + 1)
    vault_id = vault.id
    rows = [
        (vault_id, cursor, record_id, updated_at, deleted, len(ciphertext), ciphertext)
        for cursor, (record_id, ciphertext, updated_at, deleted) in enumerate(writes, first_cursor)
    ]
    db.session.connection().exec_driver_sql(INSERT_STATEMENT, rows)
    vault.last_cursor = first_cursor + len(writes) - 1
