"""Add visit notes, and the setting for campaign notifications."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TABLE_OPTIONS, TIMESTAMP

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.create_table(
        "visit_notes",
        sa.Column("id", ID, primary_key=True),
        sa.Column("order_id", ID, sa.ForeignKey("orders.id"), nullable=False),
        sa.Column("user_id", ID, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("staff_id", ID, sa.ForeignKey("staff.id"), nullable=False),
        sa.Column("text", sa.String(500), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index("ix_visit_notes_user_id_created_at", "user_id", "created_at"),
        **TABLE_OPTIONS,
    )
    op.add_column(
        "users",
        sa.Column(
            "campaign_notifications_enabled", sa.Boolean(), nullable=False, server_default="0"
        ),
    )
