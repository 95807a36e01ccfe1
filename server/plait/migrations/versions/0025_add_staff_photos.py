"""Add a staff member's photo, and their choice to appear on the salon's public page."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("staff", sa.Column("photo_key", sa.String(64, collation="utf8mb4_bin")))
    op.add_column("staff", sa.Column("is_public", sa.Boolean(), nullable=False, server_default="0"))
