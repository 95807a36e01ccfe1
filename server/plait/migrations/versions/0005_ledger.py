"""Create the wallet, settlement and job tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0005"
down_revision = "0004"

ID = sa.String(length=36, collation="utf8mb4_bin")
TIMESTAMP = mysql.DATETIME(fsp=6)
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}


def upgrade() -> None:
    op.create_table(
        "job_schedules",
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("next_run_at", TIMESTAMP, nullable=False),
        sa.PrimaryKeyConstraint("name"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "wallets",
        sa.Column("user_id", ID, nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("pin_hash", sa.String(length=60, collation="utf8mb4_bin"), nullable=True),
        sa.Column("pin_fail_count", sa.Integer(), nullable=False),
        sa.Column("pin_locked_until", TIMESTAMP, nullable=True),
        sa.Column("pin_reset_at", TIMESTAMP, nullable=True),
        sa.Column("first_pin_reset_at", TIMESTAMP, nullable=True),
        sa.Column("closed_at", TIMESTAMP, nullable=True),
        sa.CheckConstraint("balance_cents >= 0", name=op.f("ck_wallets_balance_range")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "salon_accounts",
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("owed_cents", sa.BigInteger(), nullable=False),
        sa.Column("credit_limit_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "credit_limit_cents >= 0", name=op.f("ck_salon_accounts_credit_limit_range")
        ),
        sa.ForeignKeyConstraint(
            ["salon_id"], ["salons.id"], name=op.f("fk_salon_accounts_salon_id")
        ),
        sa.PrimaryKeyConstraint("salon_id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "transactions",
        sa.Column("id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("branch_id", ID, nullable=True),
        sa.Column("order_id", ID, nullable=True),
        sa.Column(
            "type",
            sa.Enum("topup", "payment", "refund", "card_purchase", name="transactiontype"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="transactionstatus"),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("balance_after_cents", sa.BigInteger(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("posted_at", TIMESTAMP, nullable=False),
        sa.Column("topup_code", sa.String(length=8, collation="utf8mb4_bin"), nullable=True),
        sa.Column("cashier_staff_id", ID, nullable=True),
        sa.Column("branch_day", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_transactions_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["cashier_staff_id"], ["staff.id"], name=op.f("fk_transactions_cashier_staff_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_transactions_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_transactions_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("order_id", "type", name=op.f("uq_transactions_order_id_type")),
        sa.UniqueConstraint("topup_code", name=op.f("uq_transactions_topup_code")),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_transactions_branch_id_branch_day"),
        "transactions",
        ["branch_id", "branch_day"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_status_type"), "transactions", ["status", "type"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_user_id_posted_at"),
        "transactions",
        ["user_id", "posted_at"],
        unique=False,
    )
    op.create_table(
        "refund_requests",
        sa.Column("transaction_id", ID, nullable=False),
        sa.Column("contact_email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_refund_requests_transaction_id")
        ),
        sa.PrimaryKeyConstraint("transaction_id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "settlement_entries",
        sa.Column("id", ID, nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "payment",
                "refund",
                "counter_topup",
                "gateway_topup",
                "transfer",
                "refund_request",
                "refund_payout",
                name="settlementkind",
            ),
            nullable=False,
        ),
        sa.Column("salon_id", ID, nullable=True),
        sa.Column("transaction_id", ID, nullable=True),
        sa.Column("wallet_cents", sa.BigInteger(), nullable=False),
        sa.Column("salon_cents", sa.BigInteger(), nullable=False),
        sa.Column("pending_refund_cents", sa.BigInteger(), nullable=False),
        sa.Column("operator_cash_cents", sa.BigInteger(), nullable=False),
        sa.Column("reference", sa.String(length=80), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint(
            "wallet_cents + salon_cents + pending_refund_cents = operator_cash_cents",
            name=op.f("ck_settlement_entries_invariant"),
        ),
        sa.ForeignKeyConstraint(
            ["salon_id"], ["salons.id"], name=op.f("fk_settlement_entries_salon_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_settlement_entries_transaction_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_settlement_entries_reference")),
        sa.UniqueConstraint(
            "transaction_id", "kind", name=op.f("uq_settlement_entries_transaction_id_kind")
        ),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_settlement_entries_operator_cash_cents"),
        "settlement_entries",
        ["operator_cash_cents"],
        unique=False,
    )
    op.create_index(
        "ix_settlement_entries_statement",
        "settlement_entries",
        ["salon_id", "created_at", "id", "kind", "salon_cents"],
        unique=False,
    )
