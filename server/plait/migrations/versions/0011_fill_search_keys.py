"""Fill the search keys."""

import sqlalchemy as sa
from alembic import op

from plait.rules.text import build_city_key, build_search_key

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    connection = op.get_bind()
    # Every `members` row of one user has the same `display_name`.
    for table, id_column, text_column, key_column, build_key in (
        ("salons", "id", "name", "search_key", build_search_key),
        ("branches", "id", "name", "search_key", build_search_key),
        ("branches", "id", "city", "city_key", build_city_key),
        ("members", "user_id", "display_name", "search_key", build_search_key),
    ):
        selection = sa.text(f"SELECT DISTINCT {id_column}, {text_column} FROM {table}")
        update = sa.text(f"UPDATE {table} SET {key_column} = :key WHERE {id_column} = :id")
        for row_id, text in connection.execute(selection).all():
            connection.execute(update, {"id": row_id, "key": build_key(text)})
