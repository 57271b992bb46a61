"""Writes records and tombstones under the vault lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from keydue_server import quotas
from keydue_server.auth import AuthenticatedDevice
from keydue_server.clock import get_time_us
from keydue_server.database import db
from keydue_server.errors import ApiError, ErrorCode
from keydue_server.live_updates import commit_and_notify
from keydue_server.models import Vault
from keydue_server.vaults.service import lock_caller_vault

# Driver SQL, because SQLAlchemy's processing of each parameter adds a fifth to a batch's duration.
SELECT_VERSIONS_STATEMENT = """
    SELECT id, updated_at, deleted, byte_count FROM records FORCE INDEX (PRIMARY)
    WHERE vault_id = %s AND id IN %s
"""
UPSERT_STATEMENT = """
    INSERT INTO records (vault_id, `cursor`, id, updated_at, deleted, byte_count, ciphertext)
    VALUES (%s, %s, %s, %s, %s, %s, %s)
    ON DUPLICATE KEY UPDATE
        `cursor` = VALUES(`cursor`), updated_at = VALUES(updated_at), deleted = VALUES(deleted),
        byte_count = VALUES(byte_count), ciphertext = VALUES(ciphertext)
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
    if not writes:
        return []
    vault = lock_caller_vault(caller)
    versions = _load_versions(vault.id, [write.id for write in writes])
    usage = _Usage(vault.record_count, vault.deleted_count, vault.byte_count)
    accepted_writes = []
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
        accepted_writes.append(write)

    if not accepted_writes:
        db.session.rollback()
        return rejections

    _upsert_rows(vault, accepted_writes)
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


def _load_versions(vault_id: int, record_ids: list[str]) -> dict[str, _Version]:
    connection = db.session.connection()
    rows = connection.exec_driver_sql(SELECT_VERSIONS_STATEMENT, (vault_id, record_ids))
    return {row.id: _Version(row.updated_at, bool(row.deleted), row.byte_count) for row in rows}


def _upsert_rows(vault: Vault, writes: Sequence[RecordWrite]) -> None:
    """Store `writes` with cursors after `vault.last_cursor`, and advance it.

    Cursors follow the clock, so that writes after a database restore still sort after the
    cursors that devices received before it.
    """
    first_cursor = max(get_time_us(), vault.last_cursor + 1)
    vault_id = vault.id
    rows = [
        (vault_id, cursor, record_id, updated_at, deleted, len(ciphertext), ciphertext)
        for cursor, (record_id, ciphertext, updated_at, deleted) in enumerate(writes, first_cursor)
    ]
    db.session.connection().exec_driver_sql(UPSERT_STATEMENT, rows)
    vault.last_cursor = first_cursor + len(writes) - 1
