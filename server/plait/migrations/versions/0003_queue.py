"""Create the queue and voice reminder tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"

ID = sa.String(length=36, collation="utf8mb4_bin")
TIMESTAMP = mysql.DATETIME(fsp=6)
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}


def upgrade() -> None:
    op.create_table(
        "queue_tickets",
        sa.Column("id", ID, nullable=False),
        sa.Column("branch_id", ID, nullable=False),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("service_id", ID, nullable=False),
        sa.Column("preferred_staff_id", ID, nullable=True),
        sa.Column("branch_day", sa.Date(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "waiting", "called", "serving", "done", "cancelled", "no_show", name="ticketstatus"
            ),
            nullable=False,
        ),
        sa.Column("called_staff_id", ID, nullable=True),
        sa.Column("caller_staff_id", ID, nullable=True),
        sa.Column("removal_reason", sa.String(length=200), nullable=True),
        sa.Column("joined_at", TIMESTAMP, nullable=False),
        sa.Column("called_at", TIMESTAMP, nullable=True),
        sa.Column("served_at", TIMESTAMP, nullable=True),
        sa.Column("closed_at", TIMESTAMP, nullable=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("quoted_window_start", TIMESTAMP, nullable=True),
        sa.Column("quoted_window_end", TIMESTAMP, nullable=True),
        sa.Column("is_nearly_up_sent", sa.Boolean(), nullable=False),
        sa.Column(
            "queued_user_id",
            ID,
            sa.Computed(
                "CASE WHEN status IN ('waiting', 'called') THEN user_id END", persisted=False
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_queue_tickets_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["called_staff_id"], ["staff.id"], name=op.f("fk_queue_tickets_called_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["caller_staff_id"], ["staff.id"], name=op.f("fk_queue_tickets_caller_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["preferred_staff_id"], ["staff.id"], name=op.f("fk_queue_tickets_preferred_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_queue_tickets_service_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_queue_tickets_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "branch_id",
            "branch_day",
            "number",
            name=op.f("uq_queue_tickets_branch_id_branch_day_number"),
        ),
        sa.UniqueConstraint("queued_user_id", name=op.f("uq_queue_tickets_queued_user_id")),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_queue_tickets_branch_id_status_branch_day"),
        "queue_tickets",
        ["branch_id", "status", "branch_day"],
        unique=False,
    )
    op.create_index(
        op.f("ix_queue_tickets_status_expires_at"),
        "queue_tickets",
        ["status", "expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_queue_tickets_user_id_status"),
        "queue_tickets",
        ["user_id", "status"],
        unique=False,
    )
    op.create_table(
        "voice_clips",
        sa.Column("id", ID, nullable=False),
        sa.Column("staff_id", ID, nullable=False),
        sa.Column("file_key", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("is_greeting", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_voice_clips_staff_id")),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "voice_reminders",
        sa.Column("id", ID, nullable=False),
        sa.Column("ticket_id", ID, nullable=False),
        sa.Column("colleague_staff_id", ID, nullable=False),
        sa.Column("voice_clip_id", ID, nullable=True),
        sa.Column("sent_by", ID, nullable=False),
        sa.Column("sent_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["colleague_staff_id"], ["staff.id"], name=op.f("fk_voice_reminders_colleague_staff_id")
        ),
        sa.ForeignKeyConstraint(["sent_by"], ["staff.id"], name=op.f("fk_voice_reminders_sent_by")),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["queue_tickets.id"], name=op.f("fk_voice_reminders_ticket_id")
        ),
        sa.ForeignKeyConstraint(
            ["voice_clip_id"],
            ["voice_clips.id"],
            name=op.f("fk_voice_reminders_voice_clip_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id"),
        **TABLE_OPTIONS,
    )
