"""Alembic environment, used by `plait migrate` and by the `alembic` command."""

from alembic import context
from sqlalchemy import func, select

from plait.config import DatabaseSettings
from plait.database import connect_database
from plait.migrations.resumable import register_resumable_operations
from plait.models import metadata

MIGRATION_LOCK_TIMEOUT_SECONDS = 24 * 60 * 60

database = context.config.attributes.get("database") or connect_database(
    DatabaseSettings().database_url
)
register_resumable_operations()

with database.maintenance_engine.connect() as connection:
    # Closing this unpooled connection ends its session, which releases the lock. After a kill,
    # MySQL holds the lock until the statement in progress has ended.
    lock_name = func.md5(func.concat("plait_migration:", func.database()))
    if not connection.scalar(select(func.get_lock(lock_name, MIGRATION_LOCK_TIMEOUT_SECONDS))):
        raise TimeoutError("Another process still holds the migration lock.")
    connection.commit()

    context.configure(
        connection=connection,
        target_metadata=metadata,
        # A revision that only changes rows then commits together with its version number.
        transaction_per_migration=True,
        # Stops autogenerate from dropping the tables that other tools keep in the database.
        include_name=lambda name, kind, _: kind != "table" or name in metadata.tables,
    )
    context.run_migrations()
