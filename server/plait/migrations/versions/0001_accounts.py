"""Create the account, sign-in and push tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None

ID = sa.String(length=36, collation="utf8mb4_bin")
TIMESTAMP = mysql.DATETIME(fsp=6)
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}


def upgrade() -> None:
    op.create_table(
        "email_code_events",
        sa.Column("id", ID, nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("kind", sa.Enum("issued", "failed", name="emailcodeeventkind"), nullable=False),
        sa.Column("ip_address", sa.String(length=64), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_email_code_events_email_kind_created_at"),
        "email_code_events",
        ["email", "kind", "created_at"],
        unique=False,
    )
    op.create_table(
        "email_codes",
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("code_hash", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("attempts_left", sa.Integer(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.PrimaryKeyConstraint("email"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "pending_push_receipts",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("token", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column("sent_at", TIMESTAMP, nullable=False),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_pending_push_receipts_sent_at"), "pending_push_receipts", ["sent_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", ID, nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=True),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=True),
        sa.Column("is_guest", sa.Boolean(), nullable=False),
        sa.Column("is_operator", sa.Boolean(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("deleted_at", TIMESTAMP, nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("revoked_at", TIMESTAMP, nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "hair_profiles",
        sa.Column("user_id", ID, nullable=False),
        sa.Column("length", sa.Enum("short", "medium", "long", name="hairlength"), nullable=False),
        sa.Column("scalp", sa.Enum("dry", "normal", "oily", name="scalptype"), nullable=False),
        sa.Column("notes", sa.String(length=500), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_hair_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", ID, nullable=False),
        sa.Column("key", sa.String(length=128, collation="utf8mb4_bin"), nullable=False),
        sa.Column("fingerprint", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key"),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column("auth_session_id", ID, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token"),
        **TABLE_OPTIONS,
    )
