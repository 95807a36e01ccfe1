"""MySQL connection pools and schema migration."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from alembic import command
from alembic.config import Config
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import URL, Engine, create_engine

LOCK_TIMEOUT_SECONDS = 3

# PyMySQL's own parsers for these types are written in Python and are many times slower.
_DATE_DECODERS = {FIELD_TYPE.DATE: date.fromisoformat, FIELD_TYPE.DATETIME: datetime.fromisoformat}

_ENGINE_OPTIONS: dict[str, Any] = {
    "pool_size": 16,
    "max_overflow": 0,
    "pool_timeout": 5,
    "pool_recycle": 3600,
    # Statement parameters hold personal data and would otherwise reach the logs.
    "hide_parameters": True,
    "connect_args": {
        "charset": "utf8mb4",
        "connect_timeout": 3,
        "conv": {**conversions, **_DATE_DECODERS},
        "init_command": f"SET SESSION innodb_lock_wait_timeout = {LOCK_TIMEOUT_SECONDS}",
    },
}


@dataclass(frozen=True)
class Database:
    write_engine: Engine
    read_engine: Engine
    # All statements of one transaction on this engine read the same snapshot.
    snapshot_engine: Engine

    def check_connection(self) -> None:
        with self.read_engine.connect() as connection:
            connection.exec_driver_sql("SELECT 1")

    def close_connections(self) -> None:
        self.write_engine.dispose()
        self.read_engine.dispose()


def connect_database(database_url: str | URL) -> Database:
    # Under REPEATABLE READ, a check made after acquiring a lock would read a stale snapshot.
    write_engine = create_engine(database_url, isolation_level="READ COMMITTED", **_ENGINE_OPTIONS)
    return Database(
        write_engine=write_engine,
        snapshot_engine=write_engine.execution_options(isolation_level="REPEATABLE READ"),
        # Autocommit saves each read-only request the round trip of a ROLLBACK.
        read_engine=create_engine(
            database_url,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            **_ENGINE_OPTIONS,
        ),
    )


def migrate_database(database: Database) -> None:
    """Apply every pending migration."""
    config = Config()
    config.set_main_option("script_location", "plait:migrations")
    config.attributes["database"] = database
    command.upgrade(config, "head")
