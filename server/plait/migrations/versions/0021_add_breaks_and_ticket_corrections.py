"""Add breaks, companions' holders, and a ticket's postponement, origin and outcome."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TIMESTAMP

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("staff_assignments", sa.Column("pending_break_min", sa.Integer()))
    op.add_column("staff_assignments", sa.Column("break_ends_at", TIMESTAMP))
    op.add_column("members", sa.Column("holder_user_id", ID))
    op.create_index("ix_members_holder_user_id", "members", ["holder_user_id"])
    for name in ("returns_at", "previous_visit_at"):
        op.add_column("queue_tickets", sa.Column(name, TIMESTAMP))
    for name, column_type in (
        ("postponement_count", sa.Integer()),
        ("is_added_by_staff", sa.Boolean()),
        ("is_rejoin_refused", sa.Boolean()),
        ("has_unread_outcome", sa.Boolean()),
    ):
        op.add_column(
            "queue_tickets", sa.Column(name, column_type, nullable=False, server_default="0")
        )
