"""Drop the order columns that lines and refunds replace, and index the new ones."""

from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index(
        "ix_orders_revenue",
        "orders",
        ["branch_id", "paid_day", "paid_at", "paid_cents", "tip_cents"],
    )
    op.create_index("ix_orders_branch_id_cancelled_day", "orders", ["branch_id", "cancelled_day"])
    op.create_unique_constraint(
        "uq_orders_salon_id_receipt_number", "orders", ["salon_id", "receipt_number"]
    )
    op.create_check_constraint(
        op.f("ck_order_lines_paid_range"), "order_lines", "paid_cents BETWEEN 0 AND price_cents"
    )

    op.drop_index("ix_orders_branch_id_paid_day_paid_at_total_cents", "orders")
    op.drop_index("ix_orders_branch_id_refunded_day_refunded_at_refunded_cents", "orders")
    op.drop_index("ix_orders_refund_blocked_at", "orders")
    op.drop_constraint(op.f("ck_orders_refund_range"), "orders", type_="check")
    op.drop_constraint("fk_orders_refund_staff_id", "orders", type_="foreignkey")
    for column_name in (
        "total_cents",
        "refunded_cents",
        "refunded_at",
        "refunded_day",
        "refund_staff_id",
        "refund_reason",
        "refund_blocked_at",
    ):
        op.drop_column("orders", column_name)
