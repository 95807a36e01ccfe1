from dataclasses import replace

import pytest

from plait.models.orders import ServiceCard
from plait.models.staff import Staff
from tests.support.concurrency import run_concurrently
from tests.support.fakes import DeferredExecutor
from tests.support.statements import run_before_statement

CONTENT = "Name,Service,Visits Left\nOdile,Cut,4\nHugo,,\n"


@pytest.fixture
def executor():
    return DeferredExecutor()


@pytest.fixture
def context(context, executor):
    return replace(context, background_executor=executor)


def raise_connection_error():
    raise ConnectionError


def test_confirmation_returns_before_the_import_runs(members, executor):
    started = members.start_import(CONTENT).json()
    executor.run_tasks()

    finished = members.get_import(started["id"])
    assert (started["status"], started["readRowCount"], started["rowCount"]) == ("reading", 0, 2)
    assert (finished["status"], finished["readRowCount"]) == ("succeeded", 2)


def test_concurrent_confirmations_share_one_import(members, executor, factory):
    responses = run_concurrently(members.start_import, [CONTENT] * 6)
    executor.run_tasks()

    assert len({response.json()["id"] for response in responses}) == 1
    assert (members.list_names(), len(factory.list_rows(ServiceCard))) == (["Hugo", "Odile"], 1)


def test_another_file_is_refused_while_an_import_runs(members):
    members.start_import(CONTENT)

    assert members.start_import("Name\nLéa").json()["code"] == "import_running"


def test_failure_during_the_write_leaves_no_guest(members, database, executor):
    started = members.start_import(CONTENT).json()

    with run_before_statement(database, "INSERT INTO service_cards", raise_connection_error):
        executor.run_tasks()

    assert (members.get_import(started["id"])["status"], members.list_names()) == ("failed", [])


def test_import_without_progress_fails_and_can_be_repeated(members, executor, clock):
    stalled = members.start_import(CONTENT).json()
    clock.advance_time(minutes=3)
    assert members.get_import(stalled["id"])["status"] == "failed"

    repeated = members.start_import(CONTENT).json()
    executor.run_tasks()

    assert members.get_import(repeated["id"])["guestCount"] == 2
    assert members.list_names() == ["Hugo", "Odile"]


def test_import_of_a_deactivated_owner_creates_no_card(members, executor, factory, salon):
    members.start_import(CONTENT)
    factory.update_row(Staff, salon.owner.staff_id, active=False)

    executor.run_tasks()

    assert factory.list_rows(ServiceCard) == []


def test_undo_is_refused_while_an_import_runs(members):
    started = members.start_import(CONTENT).json()

    assert members.undo_import(started["id"])["code"] == "import_running"
