"""Add product and tip lines, refunds by line, and receipt details."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TABLE_OPTIONS, TIMESTAMP

revision = "0012"
down_revision = "0011"

COUNTER_METHOD = sa.Enum("cash", "bank_card")


def upgrade() -> None:
    _alter_order_lines()
    _alter_orders()
    _create_refund_tables()

    op.create_index("ix_transactions_order_id", "transactions", ["order_id"])
    paid_order_id = sa.Computed("CASE WHEN type <> 'refund' THEN order_id END", persisted=False)
    op.add_column("transactions", sa.Column("paid_order_id", ID, paid_order_id))
    op.create_unique_constraint("uq_transactions_paid_order_id", "transactions", ["paid_order_id"])
    op.drop_constraint("uq_transactions_order_id_type", "transactions", type_="unique")
    op.create_index(
        "ix_queue_tickets_branch_id_order_id_no_charge_reason_status",
        "queue_tickets",
        ["branch_id", "order_id", "no_charge_reason", "status"],
    )


def _add_cents_column(table_name: str, column_name: str) -> None:
    op.add_column(
        table_name, sa.Column(column_name, sa.Integer(), nullable=False, server_default="0")
    )


def _alter_order_lines() -> None:
    kind = sa.Enum("service", "product", "tip")
    category = sa.Enum("wash_cut_blowdry", "coloring", "perm", "care")
    op.add_column("order_lines", sa.Column("kind", kind, nullable=False, server_default="service"))
    op.alter_column(
        "order_lines",
        "service_name",
        new_column_name="name",
        existing_type=sa.String(80),
        existing_nullable=False,
    )
    op.alter_column("order_lines", "service_id", existing_type=ID, nullable=True)
    op.alter_column("order_lines", "category", existing_type=category, nullable=True)
    op.add_column("order_lines", sa.Column("ticket_id", ID))
    op.create_foreign_key(
        "fk_order_lines_ticket_id", "order_lines", "queue_tickets", ["ticket_id"], ["id"]
    )
    op.add_column("order_lines", sa.Column("price_reason", sa.String(200)))
    for column_name in ("listed_price_cents", "paid_cents", "prepaid_value_cents"):
        _add_cents_column("order_lines", column_name)


def _alter_orders() -> None:
    for column_name in ("member_total_cents", "paid_cents", "tip_cents"):
        _add_cents_column("orders", column_name)
    op.add_column("orders", sa.Column("is_visit", sa.Boolean(), nullable=False, server_default="0"))
    op.add_column("orders", sa.Column("cancelled_day", sa.Date()))
    op.add_column("orders", sa.Column("counter_method", COUNTER_METHOD))
    op.add_column("orders", sa.Column("receipt_number", sa.Integer()))
    op.add_column("orders", sa.Column("branch_address", sa.String(500)))
    op.add_column("orders", sa.Column("tax_number", sa.String(80)))
    op.add_column("orders", sa.Column("tax_rate_basis_points", sa.Integer()))


def _create_refund_tables() -> None:
    op.create_table(
        "refunds",
        sa.Column("id", ID, primary_key=True),
        sa.Column("order_id", ID, sa.ForeignKey("orders.id"), nullable=False),
        sa.Column("branch_id", ID, sa.ForeignKey("branches.id"), nullable=False),
        sa.Column("status", sa.Enum("pending", "completed", "declined"), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("tip_cents", sa.Integer(), nullable=False),
        sa.Column("counter_method", COUNTER_METHOD),
        sa.Column("reason", sa.String(200), nullable=False),
        sa.Column("decline_reason", sa.String(200)),
        sa.Column("staff_id", ID, sa.ForeignKey("staff.id")),
        sa.Column("requested_at", TIMESTAMP, nullable=False),
        sa.Column("completed_at", TIMESTAMP),
        sa.Column("branch_day", sa.Date()),
        **TABLE_OPTIONS,
    )
    op.create_index(
        "ix_refunds_revenue",
        "refunds",
        ["branch_id", "branch_day", "completed_at", "amount_cents", "tip_cents"],
    )
    op.create_index("ix_refunds_status_requested_at", "refunds", ["status", "requested_at"])
    op.create_table(
        "refund_lines",
        sa.Column("order_line_id", ID, sa.ForeignKey("order_lines.id"), primary_key=True),
        sa.Column("refund_id", ID, sa.ForeignKey("refunds.id"), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        **TABLE_OPTIONS,
    )
