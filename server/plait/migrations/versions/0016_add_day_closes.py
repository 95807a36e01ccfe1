"""Add the cash count of a branch day."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TABLE_OPTIONS, TIMESTAMP

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "day_closes",
        sa.Column("branch_id", ID, sa.ForeignKey("branches.id"), primary_key=True),
        sa.Column("branch_day", sa.Date(), primary_key=True),
        sa.Column("opening_cents", sa.BigInteger(), nullable=False),
        sa.Column("counted_cents", sa.BigInteger(), nullable=False),
        sa.Column("cash_cents", sa.BigInteger(), nullable=False),
        sa.Column("bank_card_cents", sa.BigInteger(), nullable=False),
        sa.Column("unrecorded_cents", sa.BigInteger(), nullable=False),
        sa.Column("wallet_cents", sa.BigInteger(), nullable=False),
        sa.Column("staff_id", ID, sa.ForeignKey("staff.id"), nullable=False),
        sa.Column("closed_at", TIMESTAMP, nullable=False),
        **TABLE_OPTIONS,
    )
