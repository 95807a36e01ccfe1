"""Creates the databases that the dev entry and the tests run on."""

import os
import sqlite3

from sqlalchemy import (
    URL,
    Column,
    Integer,
    MetaData,
    NullPool,
    QueuePool,
    Table,
    create_engine,
    inspect,
    make_url,
)
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler

from plait.database import Database, connect_database, migrate_database
from plait.models import metadata
from plait.services.imports.bulk_inserts import JsonRows

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/plait_dev"

# Identifies a database that the dev entry created, and may therefore fill with unfunded balances.
_marker_table = Table("plait_dev_marker", MetaData(), Column("id", Integer, primary_key=True))

_CONNECTION_HELP = """\
Cannot use the MySQL server at {address}: {reason}

Start MySQL and, as its administrator, create a user for Plait:

  CREATE USER 'plait'@'127.0.0.1' IDENTIFIED BY 'plait';
  GRANT ALL ON `plait\\_%`.* TO 'plait'@'127.0.0.1';

Then put this line in the file .env in the repository root:

  DATABASE_URL=mysql+pymysql://plait:plait@127.0.0.1:3306/plait_dev

`npm run dev:memory` runs without a database server."""


class DatabaseSetupError(Exception):
    """The database cannot be used. The message states the fix."""


def get_database_url(database_name: str | None = None) -> URL:
    """Return DATABASE_URL, with its database replaced by `database_name` when that is given."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name)


def open_dev_database(url: URL) -> Database:
    """Create and migrate the database at `url`. Refuses one that holds tables but no marker."""
    _execute_on_server(url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")
    database = connect_database(url)
    table_names = inspect(database.write_engine).get_table_names()
    if table_names and _marker_table.name not in table_names:
        database.close_connections()
        raise DatabaseSetupError(
            f"Database {url.database!r} is not empty and has no {_marker_table.name} table, "
            "so it may hold real data. Set DATABASE_URL to another database."
        )
    if table_names and not is_seeded(database):
        # The previous start was interrupted before the demo data was complete.
        database.close_connections()
        create_empty_database(url)
    _marker_table.create(database.write_engine, checkfirst=True)
    migrate_database(database)
    return database


def is_seeded(database: Database) -> bool:
    with database.read_engine.connect() as connection:
        return connection.scalar(_marker_table.select()) is not None


def mark_seeded(database: Database) -> None:
    with database.write_engine.begin() as connection:
        connection.execute(_marker_table.insert())


def recreate_database(url: URL) -> Database:
    """Drop the database at `url`, then create and migrate an empty one."""
    create_empty_database(url)
    database = connect_database(url)
    migrate_database(database)
    return database


def create_empty_database(url: URL) -> None:
    _execute_on_server(url, "DROP DATABASE IF EXISTS {name}")
    _execute_on_server(url, "CREATE DATABASE {name} CHARACTER SET utf8mb4")


def create_memory_database() -> Database:
    """Return an in-memory SQLite database. Its pool of one connection replaces row locks."""
    connection = sqlite3.connect(":memory:", check_same_thread=False)
    connection.create_collation("utf8mb4_bin", lambda left, right: (left > right) - (left < right))
    connection.execute("PRAGMA foreign_keys = ON")
    engine = create_engine(
        "sqlite://", creator=lambda: connection, poolclass=QueuePool, pool_size=1, max_overflow=0
    )
    metadata.create_all(engine)
    _marker_table.create(engine)
    return Database(write_engine=engine, read_engine=engine, maintenance_engine=engine)


@compiles(JsonRows, "sqlite")
def _compile_json_rows(rows: JsonRows, compiler: SQLCompiler, **options: object) -> str:
    columns = ", ".join(
        f"json_extract(value, '$[{index}]') AS {name}"
        for index, name in enumerate(rows.column_names)
    )
    return f"(SELECT {columns} FROM json_each({compiler.process(rows.clauses, **options)}))"


def _execute_on_server(url: URL, statement_template: str) -> None:
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.connect() as connection:
            connection.exec_driver_sql(statement_template.format(name=quoted_name))
    except OperationalError as error:
        raise DatabaseSetupError(_CONNECTION_HELP.format(address=url, reason=error.orig)) from None
