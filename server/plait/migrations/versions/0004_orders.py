"""Create the order, service card and coupon tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"

ID = sa.String(length=36, collation="utf8mb4_bin")
TIMESTAMP = mysql.DATETIME(fsp=6)
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}


def upgrade() -> None:
    op.create_table(
        "coupons",
        sa.Column("id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("kind", sa.Enum("amount_off", "percent_off", name="couponkind"), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("min_spend_cents", sa.Integer(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("issue_limit", sa.Integer(), nullable=True),
        sa.Column("issued_count", sa.Integer(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint(
            "value >= 1 AND (kind = 'amount_off' OR value <= 90)",
            name=op.f("ck_coupons_value_range"),
        ),
        sa.CheckConstraint("issued_count <= issue_limit", name=op.f("ck_coupons_issue_limit")),
        sa.CheckConstraint(
            "used_count BETWEEN 0 AND issued_count", name=op.f("ck_coupons_used_count_range")
        ),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_coupons_date_order")),
        sa.ForeignKeyConstraint(["salon_id"], ["salons.id"], name=op.f("fk_coupons_salon_id")),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_coupons_salon_id_valid_to"), "coupons", ["salon_id", "valid_to"], unique=False
    )
    op.create_table(
        "service_cards",
        sa.Column("id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("service_id", ID, nullable=False),
        sa.Column("uses_total", sa.Integer(), nullable=False),
        sa.Column("uses_left", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("closed_at", TIMESTAMP, nullable=True),
        sa.CheckConstraint(
            "uses_left BETWEEN 0 AND uses_total", name=op.f("ck_service_cards_uses_range")
        ),
        sa.ForeignKeyConstraint(
            ["salon_id"], ["salons.id"], name=op.f("fk_service_cards_salon_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_service_cards_service_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_service_cards_user_id")),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "orders",
        sa.Column("id", ID, nullable=False),
        sa.Column("kind", sa.Enum("services", "card_sale", name="orderkind"), nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("branch_id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("staff_id", ID, nullable=False),
        sa.Column("ticket_id", ID, nullable=True),
        sa.Column("parent_order_id", ID, nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "paid", "cancelled", "refunded", name="orderstatus"),
            nullable=False,
        ),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("standard_total_cents", sa.Integer(), nullable=False),
        sa.Column("discount_cents", sa.Integer(), nullable=False),
        sa.Column("coupon_id", ID, nullable=True),
        sa.Column("service_card_id", ID, nullable=True),
        sa.Column("card_uses", sa.Integer(), nullable=True),
        sa.Column("card_expires_at", sa.Date(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("preselected_card_id", ID, nullable=True),
        sa.Column("preselected_coupon_id", ID, nullable=True),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.Column(
            "paid_by",
            sa.Enum("balance", "service_card", "coupon_balance", "counter", name="paymentsource"),
            nullable=True,
        ),
        sa.Column("paid_at", TIMESTAMP, nullable=True),
        sa.Column("paid_day", sa.Date(), nullable=True),
        sa.Column("cashier_staff_id", ID, nullable=True),
        sa.Column("refunded_cents", sa.Integer(), nullable=False),
        sa.Column("refunded_at", TIMESTAMP, nullable=True),
        sa.Column("refunded_day", sa.Date(), nullable=True),
        sa.Column("refund_staff_id", ID, nullable=True),
        sa.Column("refund_reason", sa.String(length=200), nullable=True),
        sa.Column("refund_blocked_at", TIMESTAMP, nullable=True),
        sa.CheckConstraint(
            "refunded_cents BETWEEN 0 AND total_cents", name=op.f("ck_orders_refund_range")
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_orders_branch_id")),
        sa.ForeignKeyConstraint(
            ["cashier_staff_id"], ["staff.id"], name=op.f("fk_orders_cashier_staff_id")
        ),
        sa.ForeignKeyConstraint(["coupon_id"], ["coupons.id"], name=op.f("fk_orders_coupon_id")),
        sa.ForeignKeyConstraint(
            ["parent_order_id"], ["orders.id"], name=op.f("fk_orders_parent_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["preselected_card_id"],
            ["service_cards.id"],
            name=op.f("fk_orders_preselected_card_id"),
        ),
        sa.ForeignKeyConstraint(
            ["preselected_coupon_id"], ["coupons.id"], name=op.f("fk_orders_preselected_coupon_id")
        ),
        sa.ForeignKeyConstraint(
            ["refund_staff_id"], ["staff.id"], name=op.f("fk_orders_refund_staff_id")
        ),
        sa.ForeignKeyConstraint(["salon_id"], ["salons.id"], name=op.f("fk_orders_salon_id")),
        sa.ForeignKeyConstraint(
            ["service_card_id"], ["service_cards.id"], name=op.f("fk_orders_service_card_id")
        ),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_orders_staff_id")),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["queue_tickets.id"], name=op.f("fk_orders_ticket_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_orders_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("parent_order_id", name=op.f("uq_orders_parent_order_id")),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_orders_branch_id_paid_at"), "orders", ["branch_id", "paid_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_branch_id_paid_day_paid_at_total_cents"),
        "orders",
        ["branch_id", "paid_day", "paid_at", "total_cents"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_branch_id_refunded_day_refunded_at_refunded_cents"),
        "orders",
        ["branch_id", "refunded_day", "refunded_at", "refunded_cents"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_branch_id_status_created_at"),
        "orders",
        ["branch_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_refund_blocked_at"), "orders", ["refund_blocked_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_salon_id_paid_at"), "orders", ["salon_id", "paid_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_user_id_created_at"), "orders", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "order_lines",
        sa.Column("id", ID, nullable=False),
        sa.Column("order_id", ID, nullable=False),
        sa.Column("service_id", ID, nullable=False),
        sa.Column("staff_id", ID, nullable=False),
        sa.Column("service_name", sa.String(length=80), nullable=False),
        sa.Column(
            "category",
            sa.Enum("wash_cut_blowdry", "coloring", "perm", "care", name="servicecategory"),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("member_price_cents", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_order_lines_service_id")
        ),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_order_lines_staff_id")),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "user_coupons",
        sa.Column("id", ID, nullable=False),
        sa.Column("coupon_id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("used_order_id", ID, nullable=True),
        sa.Column("issued_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["coupon_id"], ["coupons.id"], name=op.f("fk_user_coupons_coupon_id")
        ),
        sa.ForeignKeyConstraint(
            ["used_order_id"], ["orders.id"], name=op.f("fk_user_coupons_used_order_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_coupons_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("used_order_id", name=op.f("uq_user_coupons_used_order_id")),
        sa.UniqueConstraint("user_id", "coupon_id", name=op.f("uq_user_coupons_user_id_coupon_id")),
        **TABLE_OPTIONS,
    )
