"""Add the search keys of salons, branches, cities and members, and an invitation's mail failure."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    key_type = sa.String(255, collation="utf8mb4_bin")
    for table, name in (
        ("salons", "search_key"),
        ("branches", "search_key"),
        ("branches", "city_key"),
        ("members", "search_key"),
    ):
        op.add_column(table, sa.Column(name, key_type, nullable=False))

    op.create_index(
        "ix_branches_city_key_active_salon_id", "branches", ["city_key", "active", "salon_id"]
    )
    op.drop_index("ix_branches_city", "branches")
    op.create_index(
        "ix_members_salon_id_display_name_user_id_search_key",
        "members",
        ["salon_id", "display_name", "user_id", "search_key"],
    )
    op.drop_index("ix_members_salon_id_display_name", "members")

    op.add_column(
        "staff_invitations",
        sa.Column("has_delivery_failed", sa.Boolean(), nullable=False, server_default="0"),
    )
