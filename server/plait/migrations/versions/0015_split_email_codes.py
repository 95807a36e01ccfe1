"""Store each emailed code in its own row, pin settings, and record why a top-up failed."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TABLE_OPTIONS, TIMESTAMP

revision = "0015"
down_revision = "0014"

EMAIL = sa.String(254, collation="utf8mb4_bin")


def upgrade() -> None:
    op.drop_table("email_code_events")
    op.drop_table("email_codes")
    op.create_table(
        "email_recipients",
        sa.Column("email", EMAIL, primary_key=True),
        sa.Column("last_code_at", TIMESTAMP, nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "email_codes",
        sa.Column("id", ID, primary_key=True),
        sa.Column("email", EMAIL, nullable=False),
        sa.Column("code_hash", sa.String(64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("network", sa.String(64), nullable=False),
        sa.Column("local_failure_count", sa.Integer(), nullable=False),
        sa.Column("remote_failure_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("is_undelivered", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        **TABLE_OPTIONS,
    )
    for name in ("email", "network"):
        op.create_index(f"ix_email_codes_{name}_created_at", "email_codes", [name, "created_at"])

    op.create_table(
        "pinned_settings",
        sa.Column("name", sa.String(80), primary_key=True),
        sa.Column("value", sa.String(80), nullable=False),
        **TABLE_OPTIONS,
    )
    op.add_column(
        "transactions", sa.Column("failure_reason", sa.Enum("cancelled", "expired", "declined"))
    )
