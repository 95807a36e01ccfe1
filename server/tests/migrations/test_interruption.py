import os
import subprocess
import sys

import pytest
from sqlalchemy import event, inspect

from dev import databases
from plait.database import connect_database, migrate_database
from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.schema_0005 import restore_dump

WRITE_KEYWORDS = ("CREATE", "ALTER", "DROP", "INSERT", "UPDATE", "DELETE")


class MigrationInterruptedError(Exception):
    pass


@pytest.fixture
def url(worker_id):
    return databases.get_database_url(f"plait_test_interruption_{worker_id}")


@pytest.fixture
def empty_database(url):
    databases.create_empty_database(url)
    database = connect_database(url)
    yield database
    database.close_connections()


@pytest.fixture
def restored_database(url):
    database = restore_dump(url)
    yield database
    database.close_connections()


def migrate_with_an_interruption_after_each_write(database):
    executed_statements = set()

    @event.listens_for(database.maintenance_engine, "after_cursor_execute")
    def interrupt_first_execution(connection, cursor, statement, *_):
        if statement.lstrip().startswith(WRITE_KEYWORDS) and statement not in executed_statements:
            executed_statements.add(statement)
            raise MigrationInterruptedError

    while True:
        try:
            return migrate_database(database)
        except MigrationInterruptedError:
            continue


def start_migrate_command(url):
    return subprocess.Popen(
        [sys.executable, "-c", "from plait.cli import main; main()", "migrate"],
        env=os.environ | {"DATABASE_URL": url.render_as_string(hide_password=False)},
    )


def describe_schema(database):
    """Return the sorted lines of each table's definition, since the order of keys can differ."""
    with database.read_engine.connect() as connection:
        definitions = [
            connection.exec_driver_sql(f"SHOW CREATE TABLE {name}").one()
            for name in inspect(connection).get_table_names()
        ]
    return {name: sorted(sql.replace(",\n", "\n").splitlines()) for name, sql in definitions}


def test_schema_is_complete_after_an_interruption_at_every_statement(
    empty_database, migrated_database
):
    migrate_with_an_interruption_after_each_write(empty_database)

    assert describe_schema(empty_database) == describe_schema(migrated_database)


def test_ledger_is_consistent_after_an_interruption_at_every_statement(restored_database):
    migrate_with_an_interruption_after_each_write(restored_database)

    assert find_ledger_mismatches(restored_database) == []


def test_command_completes_the_schema_after_a_kill(url, empty_database, migrated_database):
    process = start_migrate_command(url)
    while not inspect(empty_database.read_engine).has_table("salons"):
        assert process.poll() is None
    process.kill()
    process.wait()

    assert start_migrate_command(url).wait() == 0
    assert describe_schema(empty_database) == describe_schema(migrated_database)


def test_two_concurrent_commands_both_exit_with_0(url, restored_database):
    processes = [start_migrate_command(url), start_migrate_command(url)]

    assert [process.wait() for process in processes] == [0, 0]
    assert find_ledger_mismatches(restored_database) == []
