"""The dump of schema 0005, migrated to the current schema. No test here changes its rows."""

import csv
from decimal import Decimal
from io import StringIO

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import func, select

from dev import databases
from plait.database import migrate_database
from plait.models import metadata
from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.schema_0005 import (
    ACCOUNTS,
    RECORDED_READS,
    RECORDED_WRITES,
    STATE,
    read_fixture,
    restore_dump,
    select_recorded_fields,
)


@pytest.fixture(scope="module")
def database(worker_id):
    database = restore_dump(databases.get_database_url(f"plait_test_upgrade_{worker_id}"))
    migrate_database(database)
    yield database
    database.close_connections()


@pytest.fixture
def clock(clock):
    clock.set_time(STATE["now"])
    return clock


def describe_request(request):
    return f"{request['account']} {request['path']}"


def count_rows(database):
    with database.read_engine.connect() as connection:
        return {
            name: connection.scalar(select(func.count()).select_from(metadata.tables[name]))
            for name in ("orders", "queue_tickets", "settlement_entries", "transactions", "users")
        }


def test_schema_matches_the_models(database):
    with database.read_engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_ledger_is_consistent(database):
    assert find_ledger_mismatches(database) == []


def test_balances_are_unchanged(api):
    balances = {
        name: api.get(ACCOUNTS[name], "/me/summary").json()["balanceCents"]
        for name in STATE["balanceCents"]
    }

    assert balances == STATE["balanceCents"]


@pytest.mark.parametrize("read", RECORDED_READS, ids=describe_request)
def test_read_returns_every_recorded_value(api, read):
    payload = api.get(ACCOUNTS[read["account"]], read["path"]).raise_for_status().json()

    assert select_recorded_fields(payload, read["response"]) == read["response"]


@pytest.mark.parametrize("write", RECORDED_WRITES, ids=describe_request)
def test_stored_idempotency_key_prevents_a_second_effect(api, database, write):
    row_counts = count_rows(database)

    response = api.post(
        ACCOUNTS[write["account"]], write["path"], write["body"], idempotency_key=write["key"]
    )

    assert (response.is_success, count_rows(database)) == (True, row_counts)


def test_imported_file_adds_nothing_again(api):
    path = f"/salons/{STATE['salonId']}/imports/preview"
    files = {"file": read_fixture("members.csv").encode()}

    preview = api.post(ACCOUNTS["owner"], path, files=files).json()

    assert (preview["createdCount"], preview["cardDifferenceCount"]) == (0, 0)
    assert preview["skippedCount"] == 6


@pytest.mark.parametrize("export_name", ["transactions", "order-lines"])
@pytest.mark.parametrize("day", ["2027-01-11", "2027-01-12"])
def test_export_adds_up_to_the_revenue_of_its_day(api, export_name, day):
    owner, period = ACCOUNTS["owner"], {"fromDate": day, "toDate": day}
    salon_id = api.get(owner, "/me").json()["employment"]["salonId"]
    report = api.get(owner, f"/salons/{salon_id}/reports/revenue", params=period).json()

    response = api.get(owner, f"/salons/{salon_id}/exports/{export_name}", params=period)

    rows = csv.DictReader(StringIO(response.content.decode("utf-8-sig")))
    assert sum(Decimal(row["Revenue"]) for row in rows) * 100 == report["revenueCents"]
