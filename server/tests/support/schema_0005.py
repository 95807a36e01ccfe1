"""A database dumped at schema 0005, with the responses that its release gave."""

import json
from pathlib import Path

from dev import databases
from plait.database import connect_database
from tests.support.factory import Account

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "schema_0005"


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_text(encoding="utf-8")


STATE = json.loads(read_fixture("state.json"))
ACCOUNTS = {name: Account(**fields) for name, fields in STATE["accounts"].items()}
RECORDED_READS = [json.loads(line) for line in read_fixture("reads.jsonl").splitlines()]
# The writes whose idempotency keys the dump holds.
RECORDED_WRITES = [json.loads(line) for line in read_fixture("writes.jsonl").splitlines()]


def restore_dump(url):
    databases.create_empty_database(url)
    database = connect_database(url)
    with database.write_engine.execution_options(no_parameters=True).begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for statement in read_fixture("database.sql").removesuffix(";\n").split(";\n"):
            connection.exec_driver_sql(statement)
        connection.exec_driver_sql("SET foreign_key_checks = 1")
    return database


def select_recorded_fields(actual, recorded):
    """Return `actual` without the fields, at any depth, that `recorded` lacks."""
    if isinstance(actual, dict) and isinstance(recorded, dict):
        return {name: select_recorded_fields(actual[name], recorded[name]) for name in recorded}
    if isinstance(actual, list) and isinstance(recorded, list) and len(actual) == len(recorded):
        return list(map(select_recorded_fields, actual, recorded))
    return actual
