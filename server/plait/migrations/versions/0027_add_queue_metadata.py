"""Add the version and the measured visit durations of each branch's queue."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TABLE_OPTIONS

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.create_table(
        "queue_metadata",
        sa.Column(
            "branch_id", ID, sa.ForeignKey("branches.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("measured_mins", sa.JSON()),
        **TABLE_OPTIONS,
    )
