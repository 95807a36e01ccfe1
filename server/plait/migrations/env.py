"""Alembic environment, used by `plait migrate` and by the `alembic` command."""

from alembic import context

from plait.config import DatabaseSettings
from plait.database import connect_database
from plait.models import metadata

database = context.config.attributes.get("database") or connect_database(
    DatabaseSettings().database_url
)

with database.write_engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
