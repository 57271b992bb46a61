"""Database tables. Columns named `*_at` hold epoch milliseconds."""

from datetime import date
from decimal import Decimal
from typing import Annotated

from sqlalchemy import BINARY, VARBINARY, BigInteger, ForeignKey, Index, MetaData, Numeric, String
from sqlalchemy.dialects.mysql import CHAR, MEDIUMBLOB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from keydue_server import quotas

TABLE_OPTIONS = {
    "mysql_engine": "InnoDB",
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_bin",
}
RECORD_CURSOR_INDEX_NAME = "ix_records_cursor"

Int64 = Annotated[int, mapped_column(BigInteger)]
Sha256 = Annotated[bytes, mapped_column(BINARY(32))]
UuidText = Annotated[str, mapped_column(CHAR(36, charset="ascii", collation="ascii_bin"))]
VaultId = Annotated[int, mapped_column(BigInteger, ForeignKey("vaults.id", ondelete="CASCADE"))]
WrappedKey = Annotated[bytes, mapped_column(VARBINARY(quotas.MAX_WRAPPED_KEY_BYTES))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )


class Vault(Base):
    """Every transaction that changes a vault's rows locks this row first."""

    __tablename__ = "vaults"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[Int64] = mapped_column(primary_key=True)
    created_at: Mapped[Int64]
    # The greatest `Record.cursor` in the vault.
    last_cursor: Mapped[Int64] = mapped_column(default=0)
    record_count: Mapped[Int64] = mapped_column(default=0)
    deleted_count: Mapped[Int64] = mapped_column(default=0)
    byte_count: Mapped[Int64] = mapped_column(default=0)


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[UuidText] = mapped_column(primary_key=True)
    vault_id: Mapped[VaultId] = mapped_column(index=True)
    token_hash: Mapped[Sha256] = mapped_column(unique=True)
    encrypted_name: Mapped[bytes | None] = mapped_column(VARBINARY(quotas.MAX_ENCRYPTED_NAME_BYTES))
    # The Socket.IO session id of the latest connection, with which any worker can address it.
    socket_id: Mapped[str | None] = mapped_column(String(64))
    created_at: Mapped[Int64]
    last_seen_at: Mapped[Int64]


class Record(Base):
    """A record or a tombstone."""

    __tablename__ = "records"
    # Not unique: InnoDB checks a unique secondary index with gap locks, even under READ COMMITTED.
    # They extend into the next vault's rows, so the writers of two vaults would deadlock.
    __table_args__ = (
        Index(RECORD_CURSOR_INDEX_NAME, "vault_id", "cursor", "byte_count"),
        TABLE_OPTIONS,
    )

    vault_id: Mapped[VaultId] = mapped_column(primary_key=True)
    id: Mapped[UuidText] = mapped_column(primary_key=True)
    # The server time of the write in microseconds, strictly increasing within a vault.
    cursor: Mapped[Int64]
    updated_at: Mapped[Int64]
    deleted: Mapped[bool]
    # The length of `ciphertext`, so that a page's size is known from the index alone.
    byte_count: Mapped[int]
    ciphertext: Mapped[bytes] = mapped_column(MEDIUMBLOB)


class Pairing(Base):
    """A pending device. It is claimed once the vault has a `Device` with its `device_id`."""

    __tablename__ = "pairings"
    __table_args__ = TABLE_OPTIONS

    device_id: Mapped[UuidText] = mapped_column(primary_key=True)
    vault_id: Mapped[VaultId] = mapped_column(index=True)
    # Revoking a device deletes the pairing that it started.
    creator_device_id: Mapped[UuidText] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[Sha256]
    wrapped_key: Mapped[WrappedKey]
    expires_at: Mapped[Int64]


class RecoverySlot(Base):
    __tablename__ = "recovery_slots"
    __table_args__ = TABLE_OPTIONS

    vault_id: Mapped[VaultId] = mapped_column(primary_key=True)
    # Unique, or a revoked device could store its copy in a new vault and redirect a recovery.
    token_hash: Mapped[Sha256] = mapped_column(unique=True)
    wrapped_key: Mapped[WrappedKey]
    updated_at: Mapped[Int64]


class ExchangeRate(Base):
    __tablename__ = "exchange_rates"
    __table_args__ = TABLE_OPTIONS

    currency: Mapped[str] = mapped_column(String(3), primary_key=True)
    units_per_usd: Mapped[Decimal] = mapped_column(Numeric(24, 12))
    published_on: Mapped[date]
    fetched_at: Mapped[Int64]


class EventCount(Base):
    __tablename__ = "event_counts"
    __table_args__ = TABLE_OPTIONS

    day: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(64), primary_key=True)
    count: Mapped[Int64]
