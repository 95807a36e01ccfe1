"""Link guests and service cards to their import, and add the counts of an import and its undo."""

import sqlalchemy as sa
from alembic import op

from plait.migrations.column_types import ID, TIMESTAMP

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    for table in ("members", "service_cards"):
        op.add_column(table, sa.Column("import_id", ID))
        op.create_foreign_key(
            f"fk_{table}_import_id", table, "member_imports", ["import_id"], ["id"]
        )

    for name in ("created", "added", "layout", "removed_guest", "removed_card"):
        column = sa.Column(f"{name}_count", sa.Integer(), nullable=False, server_default="0")
        op.add_column("member_imports", column)
    op.add_column("member_imports", sa.Column("undone_at", TIMESTAMP))
    op.drop_column("member_imports", "read_row_count")

    kind = sa.Enum("name", "phone", "client_id", "legacy")
    op.add_column(
        "imported_records", sa.Column("kind", kind, nullable=False, server_default="legacy")
    )
