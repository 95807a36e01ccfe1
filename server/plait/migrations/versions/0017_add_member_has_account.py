"""Add `members.has_account`, and cover it with the search index."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.add_column(
        "members", sa.Column("has_account", sa.Boolean(), nullable=False, server_default="0")
    )
    op.create_index(
        "ix_members_search",
        "members",
        ["salon_id", "display_name", "user_id", "search_key", "has_account"],
    )
    op.drop_index("ix_members_salon_id_display_name_user_id_search_key", "members")
