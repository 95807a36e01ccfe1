"""MySQL connection pools and schema migration."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import partial
from typing import Any

from alembic import command
from alembic.config import Config
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import URL, Engine, NullPool, create_engine

LOCK_TIMEOUT_SECONDS = 3
# Their sum is below the app's request timeout of 10 s, so a silent database gives a 503.
POOL_TIMEOUT_SECONDS = 3
SOCKET_TIMEOUT_SECONDS = 6

# PyMySQL's own parsers for these types are written in Python and are many times slower.
_DATE_DECODERS = {FIELD_TYPE.DATE: date.fromisoformat, FIELD_TYPE.DATETIME: datetime.fromisoformat}

_CONNECT_ARGUMENTS: dict[str, Any] = {
    "charset": "utf8mb4",
    "connect_timeout": 3,
    "conv": {**conversions, **_DATE_DECODERS},
    "init_command": f"SET SESSION innodb_lock_wait_timeout = {LOCK_TIMEOUT_SECONDS}",
}

# Statement parameters hold personal data and would otherwise reach the logs.
_create_engine = partial(create_engine, hide_parameters=True)


@dataclass(frozen=True)
class Database:
    write_engine: Engine
    read_engine: Engine
    # For migrations and ledger verification: no socket timeout, and one snapshot per transaction.
    maintenance_engine: Engine

    def check_connection(self) -> None:
        with self.read_engine.connect() as connection:
            connection.exec_driver_sql("SELECT 1")

    def close_connections(self) -> None:
        self.write_engine.dispose()
        self.read_engine.dispose()


def connect_database(
    database_url: str | URL, socket_timeout_seconds: float = SOCKET_TIMEOUT_SECONDS
) -> Database:
    timeouts = {"read_timeout": socket_timeout_seconds, "write_timeout": socket_timeout_seconds}
    pool_options: dict[str, Any] = {
        "pool_size": 16,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_recycle": 3600,
        "connect_args": _CONNECT_ARGUMENTS | timeouts,
    }
    return Database(
        # Under REPEATABLE READ, a check made after acquiring a lock would read a stale snapshot.
        write_engine=_create_engine(database_url, isolation_level="READ COMMITTED", **pool_options),
        # Autocommit saves each read-only request the round trip of a ROLLBACK.
        read_engine=_create_engine(
            database_url,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            **pool_options,
        ),
        maintenance_engine=_create_engine(
            database_url,
            isolation_level="REPEATABLE READ",
            poolclass=NullPool,
            connect_args=_CONNECT_ARGUMENTS,
        ),
    )


def migrate_database(database: Database) -> None:
    """Apply every pending migration."""
    config = Config()
    config.set_main_option("script_location", "plait:migrations")
    config.attributes["database"] = database
    command.upgrade(config, "head")
