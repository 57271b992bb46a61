"""Create the initial tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "event_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("name", sa.String(length=64), nullable=False),
        sa.Column("count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "name"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "exchange_rates",
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("units_per_usd", sa.Numeric(precision=24, scale=12), nullable=False),
        sa.Column("published_on", sa.Date(), nullable=False),
        sa.Column("fetched_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("currency"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "vaults",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("last_cursor", sa.BigInteger(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column("deleted_count", sa.BigInteger(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "devices",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("vault_id", sa.BigInteger(), nullable=False),
        sa.Column("token_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("encrypted_name", sa.VARBINARY(length=1024), nullable=True),
        sa.Column("socket_id", sa.String(length=64), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("last_seen_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name=op.f("fk_devices_vault_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_hash", name=op.f("uq_devices_token_hash")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        mysql_engine="InnoDB",
    )
    op.create_index(op.f("ix_devices_vault_id"), "devices", ["vault_id"], unique=False)
    op.create_table(
        "records",
        sa.Column("vault_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("cursor", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("ciphertext", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name=op.f("fk_records_vault_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("vault_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        mysql_engine="InnoDB",
    )
    op.create_index(
        "ix_records_cursor", "records", ["vault_id", "cursor", "byte_count"], unique=False
    )
    op.create_table(
        "recovery_slots",
        sa.Column("vault_id", sa.BigInteger(), nullable=False),
        sa.Column("token_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("wrapped_key", sa.VARBINARY(length=4096), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name=op.f("fk_recovery_slots_vault_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("vault_id"),
        sa.UniqueConstraint("token_hash", name=op.f("uq_recovery_slots_token_hash")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "pairings",
        sa.Column(
            "device_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("vault_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "creator_device_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("token_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("wrapped_key", sa.VARBINARY(length=4096), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["creator_device_id"],
            ["devices.id"],
            name=op.f("fk_pairings_creator_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name=op.f("fk_pairings_vault_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_pairings_creator_device_id"), "pairings", ["creator_device_id"], unique=False
    )
    op.create_index(op.f("ix_pairings_vault_id"), "pairings", ["vault_id"], unique=False)


def downgrade() -> None:
    op.drop_table("pairings")
    op.drop_table("recovery_slots")
    op.drop_table("records")
    op.drop_table("devices")
    op.drop_table("vaults")
    op.drop_table("exchange_rates")
    op.drop_table("event_counts")
