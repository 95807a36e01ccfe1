"""Rename the withdrawal table and three columns."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.rename_table("refund_requests", "withdrawals")
    op.drop_constraint("fk_refund_requests_transaction_id", "withdrawals", type_="foreignkey")
    op.create_foreign_key(
        "fk_withdrawals_transaction_id", "withdrawals", "transactions", ["transaction_id"], ["id"]
    )

    op.drop_constraint(op.f("ck_settlement_entries_invariant"), "settlement_entries", type_="check")
    op.alter_column(
        "settlement_entries",
        "pending_refund_cents",
        new_column_name="pending_withdrawal_cents",
        existing_type=sa.BigInteger(),
        existing_nullable=False,
    )
    op.create_check_constraint(
        op.f("ck_settlement_entries_invariant"),
        "settlement_entries",
        "wallet_cents + salon_cents + pending_withdrawal_cents = operator_cash_cents",
    )

    op.drop_constraint("fk_queue_tickets_caller_staff_id", "queue_tickets", type_="foreignkey")
    op.drop_index("fk_queue_tickets_caller_staff_id", "queue_tickets")
    op.alter_column(
        "queue_tickets",
        "caller_staff_id",
        new_column_name="called_by_staff_id",
        existing_type=sa.String(36, collation="utf8mb4_bin"),
    )
    op.create_foreign_key(
        "fk_queue_tickets_called_by_staff_id",
        "queue_tickets",
        "staff",
        ["called_by_staff_id"],
        ["id"],
    )
    op.alter_column(
        "queue_tickets",
        "is_nearly_up_sent",
        new_column_name="is_pre_call_notification_sent",
        existing_type=sa.Boolean(),
        existing_nullable=False,
    )
