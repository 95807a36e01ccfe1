"""Add stylist prices, a ticket's services and order, and the result id of an idempotency key."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TABLE_OPTIONS

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "staff_prices",
        sa.Column(
            "service_id", ID, sa.ForeignKey("services.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("staff_id", ID, sa.ForeignKey("staff.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("member_price_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "member_price_cents BETWEEN 0 AND price_cents", name="member_price_range"
        ),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "ticket_services",
        sa.Column("ticket_id", ID, sa.ForeignKey("queue_tickets.id"), primary_key=True),
        sa.Column("service_id", ID, sa.ForeignKey("services.id"), primary_key=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("member_price_cents", sa.Integer(), nullable=False),
        sa.Column("staff_prices", sa.JSON(), nullable=False),
        **TABLE_OPTIONS,
    )
    op.add_column("queue_tickets", sa.Column("no_charge_reason", sa.String(200)))
    for name, table in (("holder_ticket_id", "queue_tickets"), ("order_id", "orders")):
        op.add_column("queue_tickets", sa.Column(name, ID))
        op.create_foreign_key(f"fk_queue_tickets_{name}", "queue_tickets", table, [name], ["id"])

    op.add_column("salons", sa.Column("tax_number", sa.String(80)))
    op.add_column("salons", sa.Column("tax_rate_basis_points", sa.Integer()))
    op.add_column("staff", sa.Column("categories", sa.JSON()))
    op.add_column("transactions", sa.Column("counter_method", sa.Enum("cash", "bank_card")))
    for table, name, column_type, default in (
        ("branches", "max_waiting_count", sa.Integer(), "50"),
        ("members", "is_salon_blocked", sa.Boolean(), "0"),
        ("salon_accounts", "last_receipt_number", sa.Integer(), "0"),
        ("services", "is_from_price", sa.Boolean(), "0"),
    ):
        op.add_column(table, sa.Column(name, column_type, nullable=False, server_default=default))

    op.alter_column("audit_entries", "action", type_=sa.String(40), existing_nullable=False)
    op.add_column("idempotency_records", sa.Column("result_id", ID))
    op.create_index("ix_idempotency_records_result_id", "idempotency_records", ["result_id"])
