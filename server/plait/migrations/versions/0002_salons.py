"""Create the salon, staff, member and audit tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"

ID = sa.String(length=36, collation="utf8mb4_bin")
TIMESTAMP = mysql.DATETIME(fsp=6)
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}


def upgrade() -> None:
    op.create_table(
        "member_codes",
        sa.Column("code", sa.String(length=8, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_member_codes_user_id")),
        sa.PrimaryKeyConstraint("code"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "salons",
        sa.Column("id", ID, nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("owner_id", ID, nullable=False),
        sa.Column("participating", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_salons_owner_id")),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_salons_name"), "salons", ["name"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "order_refunded",
                "topup_confirmed",
                "card_issued",
                "service_created",
                "service_removed",
                "price_changed",
                "member_price_changed",
                "staff_invited",
                "staff_joined",
                "staff_updated",
                "staff_removed",
                "staff_reactivated",
                "cashier_granted",
                "cashier_revoked",
                "members_imported",
                "guests_merged",
                "guest_linked",
                "salon_suspended",
                "salon_restored",
                "credit_limit_changed",
                "transfer_recorded",
                "refund_request_paid",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", ID, nullable=False),
        sa.Column("subject_user_id", ID, nullable=True),
        sa.Column("detail", sa.String(length=200), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("previous_amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["salon_id"], ["salons.id"], name=op.f("fk_audit_entries_salon_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id"], ["users.id"], name=op.f("fk_audit_entries_subject_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_audit_entries_salon_id_created_at"),
        "audit_entries",
        ["salon_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "branches",
        sa.Column("id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("address", sa.String(length=200), nullable=False),
        sa.Column("city", sa.String(length=80), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=True),
        sa.Column("hours", sa.JSON(), nullable=False),
        sa.Column("closed_dates", sa.JSON(), nullable=False),
        sa.Column("photo_keys", sa.JSON(), nullable=False),
        sa.Column("queue_code", sa.String(length=8, collation="utf8mb4_bin"), nullable=False),
        sa.Column("avg_service_min", sa.Integer(), nullable=False),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("avg_service_min > 0", name=op.f("ck_branches_positive_service_time")),
        sa.ForeignKeyConstraint(["salon_id"], ["salons.id"], name=op.f("fk_branches_salon_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("queue_code", name=op.f("uq_branches_queue_code")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_branches_city"), "branches", ["city"], unique=False)
    op.create_index(op.f("ix_branches_lat_lng"), "branches", ["lat", "lng"], unique=False)
    op.create_table(
        "imported_records",
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("fingerprint", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.ForeignKeyConstraint(
            ["salon_id"], ["salons.id"], name=op.f("fk_imported_records_salon_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_imported_records_user_id")
        ),
        sa.PrimaryKeyConstraint("salon_id", "fingerprint"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "member_imports",
        sa.Column("id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("actor_id", ID, nullable=False),
        sa.Column("file_name", sa.String(length=200), nullable=False),
        sa.Column("running_salon_id", ID, nullable=True),
        sa.Column("request_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("reading", "saving", "succeeded", "failed", name="importstatus"),
            nullable=False,
        ),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("read_row_count", sa.Integer(), nullable=False),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("refused_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_member_imports_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["salon_id"], ["salons.id"], name=op.f("fk_member_imports_salon_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("running_salon_id", name=op.f("uq_member_imports_running_salon_id")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "members",
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("phone_suffix", sa.String(length=4), nullable=True),
        sa.Column("guest_phone", sa.String(length=32), nullable=True),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column("shares_hair_profile", sa.Boolean(), nullable=False),
        sa.Column("joined_at", TIMESTAMP, nullable=False),
        sa.Column("last_visit_at", TIMESTAMP, nullable=True),
        sa.ForeignKeyConstraint(["salon_id"], ["salons.id"], name=op.f("fk_members_salon_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("salon_id", "user_id"),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_members_salon_id_display_name"),
        "members",
        ["salon_id", "display_name"],
        unique=False,
    )
    op.create_index(
        op.f("ix_members_salon_id_guest_phone"),
        "members",
        ["salon_id", "guest_phone"],
        unique=False,
    )
    op.create_index(
        op.f("ix_members_salon_id_phone_suffix"),
        "members",
        ["salon_id", "phone_suffix"],
        unique=False,
    )
    op.create_table(
        "services",
        sa.Column("id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column(
            "category",
            sa.Enum("wash_cut_blowdry", "coloring", "perm", "care", name="servicecategory"),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("member_price_cents", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("duration_min > 0", name=op.f("ck_services_positive_duration")),
        sa.CheckConstraint(
            "member_price_cents BETWEEN 0 AND price_cents",
            name=op.f("ck_services_member_price_range"),
        ),
        sa.ForeignKeyConstraint(["salon_id"], ["salons.id"], name=op.f("fk_services_salon_id")),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "staff",
        sa.Column("id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("is_owner", sa.Boolean(), nullable=False),
        sa.Column("is_cashier", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column(
            "active_user_id",
            ID,
            sa.Computed("CASE WHEN active = 1 THEN user_id END", persisted=False),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["salon_id"], ["salons.id"], name=op.f("fk_staff_salon_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("active_user_id", name=op.f("uq_staff_active_user_id")),
        sa.UniqueConstraint("salon_id", "user_id", name=op.f("uq_staff_salon_id_user_id")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "staff_invitations",
        sa.Column("id", ID, nullable=False),
        sa.Column("salon_id", ID, nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("is_cashier", sa.Boolean(), nullable=False),
        sa.Column("branch_ids", sa.JSON(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["salon_id"], ["salons.id"], name=op.f("fk_staff_invitations_salon_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", "salon_id", name=op.f("uq_staff_invitations_email_salon_id")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "staff_assignments",
        sa.Column("staff_id", ID, nullable=False),
        sa.Column("branch_id", ID, nullable=False),
        sa.Column("shift_day", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_staff_assignments_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff.id"], name=op.f("fk_staff_assignments_staff_id")
        ),
        sa.PrimaryKeyConstraint("staff_id", "branch_id"),
        **TABLE_OPTIONS,
    )
