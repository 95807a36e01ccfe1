"""Add salon applications, settlement runs, reversals, completed withdrawals and frozen wallets."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TABLE_OPTIONS, TIMESTAMP

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    _add_approval()
    _add_settlement_runs()
    _add_reversals()
    _add_withdrawal_completion()
    op.add_column("wallets", sa.Column("frozen_at", TIMESTAMP))


def _add_approval() -> None:
    salon_status = sa.Enum("pending", "approved", "declined", "suspended", "closed")
    op.add_column("salons", sa.Column("status", salon_status, nullable=False))
    op.create_table(
        "salon_applications",
        sa.Column("id", ID, primary_key=True),
        sa.Column("salon_id", ID, sa.ForeignKey("salons.id"), nullable=False),
        sa.Column("status", sa.Enum("pending", "approved", "declined"), nullable=False),
        sa.Column("legal_name", sa.String(80), nullable=False),
        sa.Column("registration_number", sa.String(80), nullable=False),
        sa.Column("phone", sa.String(32), nullable=False),
        sa.Column("iban", sa.String(34), nullable=False),
        sa.Column("decline_reason", sa.String(200)),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("salon_id", "status"),
        **TABLE_OPTIONS,
    )
    op.create_index(
        "ix_salon_applications_status_created_at", "salon_applications", ["status", "created_at"]
    )
    op.create_index("ix_users_is_operator", "users", ["is_operator"])
    op.add_column(
        "salon_accounts",
        sa.Column("is_credit_warning_sent", sa.Boolean(), nullable=False, server_default="0"),
    )


def _add_settlement_runs() -> None:
    op.add_column(
        "salon_accounts",
        sa.Column("transferred_cents", sa.BigInteger(), nullable=False, server_default="0"),
    )
    is_open = sa.Computed("CASE WHEN closed_at IS NULL THEN 1 END", persisted=False)
    op.create_table(
        "settlement_runs",
        sa.Column("id", ID, primary_key=True),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("cutoff_at", TIMESTAMP, nullable=False),
        sa.Column("closed_at", TIMESTAMP),
        sa.Column("is_open", sa.Boolean(), is_open),
        sa.UniqueConstraint("number"),
        sa.UniqueConstraint("is_open"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "settlement_run_items",
        sa.Column("run_id", ID, sa.ForeignKey("settlement_runs.id"), primary_key=True),
        sa.Column("salon_id", ID, sa.ForeignKey("salon_accounts.salon_id"), primary_key=True),
        sa.Column("owed_cents", sa.BigInteger(), nullable=False),
        sa.Column("transferred_cents", sa.BigInteger(), nullable=False),
        sa.Column("legal_name", sa.String(80)),
        sa.Column("iban", sa.String(34)),
        sa.Column("entry_id", ID, sa.ForeignKey("settlement_entries.id")),
        **TABLE_OPTIONS,
    )


def _add_reversals() -> None:
    table = "settlement_entries"
    op.create_table(
        "bank_references",
        sa.Column("reference", sa.String(80), primary_key=True),
        sa.Column("run_id", ID, sa.ForeignKey("settlement_runs.id")),
        **TABLE_OPTIONS,
    )
    op.create_index(f"ix_{table}_reference", table, ["reference"])
    op.drop_constraint(f"uq_{table}_reference", table, type_="unique")

    op.add_column(table, sa.Column("reversed_entry_id", ID))
    op.create_unique_constraint(f"uq_{table}_reversed_entry_id", table, ["reversed_entry_id"])
    op.create_foreign_key(
        f"fk_{table}_reversed_entry_id", table, table, ["reversed_entry_id"], ["id"]
    )

    op.add_column(
        table, sa.Column("sequence_number", sa.Integer(), nullable=False, server_default="0")
    )
    op.create_unique_constraint(
        f"uq_{table}_transaction_id_kind_sequence_number",
        table,
        ["transaction_id", "kind", "sequence_number"],
    )
    op.drop_constraint(f"uq_{table}_transaction_id_kind", table, type_="unique")


def _add_withdrawal_completion() -> None:
    op.alter_column(
        "withdrawals",
        "contact_email",
        nullable=True,
        existing_type=sa.String(254, collation="utf8mb4_bin"),
    )
    op.add_column("withdrawals", sa.Column("completed_at", TIMESTAMP))
    op.create_index(
        "ix_withdrawals_completed_at_created_at", "withdrawals", ["completed_at", "created_at"]
    )
    op.add_column("withdrawals", sa.Column("completion_entry_id", ID))
    op.create_foreign_key(
        "fk_withdrawals_completion_entry_id",
        "withdrawals",
        "settlement_entries",
        ["completion_entry_id"],
        ["id"],
    )
