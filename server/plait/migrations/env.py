"""Alembic environment, used by `plait migrate` and by the `alembic` command."""

from alembic import context

from plait.config import DatabaseSettings
from plait.database import connect_database
from plait.models import metadata

database = context.config.attributes.get("database") or connect_database(
    DatabaseSettings().database_url
)

with database.write_engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        # Stops autogenerate from dropping the tables that other tools keep in the database.
        include_name=lambda name, kind, _: kind != "table" or name in metadata.tables,
    )
    with context.begin_transaction():
        context.run_migrations()
