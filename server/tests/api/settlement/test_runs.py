import csv
from functools import partial
from io import StringIO

import pytest

from plait.enums import SalonStatus
from plait.models.salons import Salon
from plait.models.users import User
from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.operator import (
    get_owed_cents,
    list_settlement_lines,
    mark_run_paid,
    record_transfer,
    reverse_transfer,
    start_run,
)
from tests.support.reports import sell_from_balance
from tests.support.settlement import create_creditor, create_debtor
from tests.support.statements import count_statements
from tests.support.wallet import use_counter_gateway


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def creditor(api, factory):
    """Is owed 60.00."""
    return create_creditor(api, factory, "Atelier Lune")


@pytest.fixture
def debtor(api, factory):
    """Owes 200.00."""
    return create_debtor(api, factory, "Maison Ocre")


@pytest.fixture
def run(api, operator, creditor, debtor):
    return start_run(api, operator).raise_for_status().json()


def list_items(api, operator, run):
    items = api.get(operator, f"/operator/settlement-runs/{run['id']}").json()["items"]
    return [(item["status"], item["amountCents"]) for item in items]


def export_rows(api, operator, run):
    response = api.get(operator, f"/operator/settlement-runs/{run['id']}/payment-list")
    return list(csv.reader(StringIO(response.content.decode("utf-8-sig"))))[1:]


def test_paid_run_zeroes_every_balance_and_closes(api, database, operator, creditor, debtor, run):
    paid_run = mark_run_paid(api, operator, run, expectedAmountCents=26_000).json()

    assert paid_run["closedAt"] is not None
    assert [item["reference"] for item in paid_run["items"]] == ["BATCH-1", "BATCH-1"]
    assert [get_owed_cents(api, salon) for salon in (creditor, debtor)] == [0, 0]
    assert find_ledger_mismatches(database) == []


def test_payment_after_the_cutoff_stays_in_the_balance(api, factory, operator, creditor, run):
    sell_from_balance(api, factory, creditor)

    mark_run_paid(api, operator, run)

    assert list_items(api, operator, run) == [("paid", 6000), ("paid", -20_000)]
    assert get_owed_cents(api, creditor) == 6000


@pytest.mark.usefixtures("run")
def test_second_run_is_refused_with_settlement_run_open(api, operator):
    assert start_run(api, operator).json()["code"] == "settlement_run_open"


@pytest.mark.usefixtures("salon")
def test_run_without_balances_is_refused_with_nothing_to_settle(api, operator):
    assert start_run(api, operator).json()["code"] == "nothing_to_settle"


def test_unselected_salon_stays_due(api, operator, creditor, run):
    response = mark_run_paid(api, operator, run, salonIds=[creditor.id])

    assert response.json()["closedAt"] is None
    assert list_items(api, operator, run) == [("paid", 6000), ("due", -20_000)]


def test_reference_is_reusable_only_within_its_run(api, operator, creditor, debtor, run):
    mark_run_paid(api, operator, run, salonIds=[creditor.id])

    transfer = record_transfer(api, operator, debtor, "from_salon", 100, "BATCH-1")

    assert transfer.json()["code"] == "duplicate_reference"
    assert mark_run_paid(api, operator, run, salonIds=[debtor.id]).is_success


def test_paid_salon_is_refused_with_settlement_item_not_due(api, operator, creditor, run):
    mark_run_paid(api, operator, run, salonIds=[creditor.id])

    response = mark_run_paid(api, operator, run, reference="BATCH-2", salonIds=[creditor.id])

    assert response.json()["code"] == "settlement_item_not_due"


@pytest.mark.parametrize(
    ("direction", "amount_cents", "expected_item"),
    [
        ("to_salon", 2500, ("due", 3500)),
        ("to_salon", 6000, ("skipped", 6000)),
        ("to_salon", 9000, ("skipped", 6000)),
        ("from_salon", 1000, ("due", 6000)),
    ],
)
def test_transfer_after_the_cutoff_only_reduces_the_due_amount(
    api, operator, creditor, run, direction, amount_cents, expected_item
):
    record_transfer(api, operator, creditor, direction, amount_cents)

    assert list_items(api, operator, run)[0] == expected_item


def test_stale_total_is_refused_with_amount_changed(api, operator, creditor, run):
    record_transfer(api, operator, creditor, "to_salon", 6000)

    error = mark_run_paid(api, operator, run, expectedAmountCents=26_000).json()

    assert (error["code"], error["details"]) == ("amount_changed", {"amountCents": 20_000})


def test_reversal_of_an_earlier_transfer_reduces_the_due_amount(api, operator, creditor):
    record_transfer(api, operator, creditor, "from_salon", 1_000_000)
    run = start_run(api, operator).json()

    reverse_transfer(api, operator, list_settlement_lines(api, operator, creditor)[0]["id"])

    assert list_items(api, operator, run) == [("due", 6000)]


def test_reversed_item_is_due_again(api, operator, creditor, run):
    mark_run_paid(api, operator, run, salonIds=[creditor.id])

    reverse_transfer(api, operator, list_settlement_lines(api, operator, creditor)[0]["id"])

    assert list_items(api, operator, run)[0] == ("due", 6000)


def test_shared_reference_is_freed_by_its_last_reversal(api, operator, creditor, debtor, run):
    mark_run_paid(api, operator, run)
    statuses = []

    for salon in (creditor, debtor):
        reverse_transfer(api, operator, list_settlement_lines(api, operator, salon)[0]["id"])
        statuses.append(record_transfer(api, operator, salon, "to_salon", 1, "BATCH-1").status_code)

    assert statuses == [409, 200]


def test_closed_run_leaves_its_balances_to_the_next_run(api, operator, run):
    api.post(operator, f"/operator/settlement-runs/{run['id']}/close")

    next_run = start_run(api, operator).json()

    assert mark_run_paid(api, operator, run).json()["code"] == "settlement_run_closed"
    assert list_items(api, operator, next_run) == [("due", 6000), ("due", -20_000)]


def test_repeated_key_returns_the_paid_run(api, operator, creditor, run):
    for _ in range(2):
        mark_run_paid(api, operator, run, idempotency_key="key").raise_for_status()

    assert get_owed_cents(api, creditor) == 0


def test_payment_list_holds_the_unpaid_creditors(api, operator, creditor, run):
    rows_before = export_rows(api, operator, run)
    mark_run_paid(api, operator, run, salonIds=[creditor.id])

    remittance_text = run["items"][0]["remittanceText"]
    assert rows_before == [
        [
            "Lune SARL",
            "FR7699999000010000000001279",
            "60.00",
            "EUR",
            remittance_text,
            "Atelier Lune",
        ]
    ]
    assert export_rows(api, operator, run) == []


def test_creditor_without_an_approved_bank_account_is_on_hold(api, factory, operator, salon):
    sell_from_balance(api, factory, salon)

    run = start_run(api, operator).json()

    assert list_items(api, operator, run) == [("on_hold", 6000)]
    assert mark_run_paid(api, operator, run).json()["code"] == "nothing_to_settle"


def test_suspended_creditor_is_not_in_the_payment_list(api, factory, operator, creditor):
    factory.update_row(Salon, creditor.id, status=SalonStatus.SUSPENDED)

    assert export_rows(api, operator, start_run(api, operator).json()) == []


def test_creditor_suspended_during_a_run_is_paid_only_when_named(
    api, factory, operator, creditor, run
):
    factory.update_row(Salon, creditor.id, status=SalonStatus.SUSPENDED)

    mark_run_paid(api, operator, run)

    assert (export_rows(api, operator, run), get_owed_cents(api, creditor)) == ([], 6000)
    assert mark_run_paid(api, operator, run, salonIds=[creditor.id]).is_success


def test_operators_own_salon_stays_due(api, factory, operator, creditor, run):
    factory.update_row(User, creditor.owner.id, is_operator=True)

    response = mark_run_paid(api, creditor.owner, run, salonIds=[creditor.id])
    mark_run_paid(api, creditor.owner, run)

    assert response.json()["code"] == "own_salon"
    assert list_items(api, operator, run) == [("due", 6000), ("paid", -20_000)]


def test_settlement_email_covers_the_time_since_the_previous_cutoff(
    api, context, clock, factory, operator, creditor, run
):
    clock.advance_time(hours=1)
    mark_run_paid(api, operator, run)
    for _ in range(2):
        sell_from_balance(api, factory, creditor)

    start_run(api, operator)

    email = context.mailer.emails[-1]
    assert (email.recipient, email.subject) == (
        creditor.owner.email,
        "Statement 2 for Atelier Lune",
    )
    assert email.body.split("\n\n")[1].splitlines() == [
        "Opening balance: 60.00 EUR",
        "Paid from Plait balances: 120.00 EUR",
        "Refunds: 0.00 EUR",
        "Top-ups you took: 0.00 EUR",
        "Bank transfers: -60.00 EUR",
        "Closing balance: 120.00 EUR",
    ]


def test_statement_count_of_a_run_does_not_grow_with_its_items(api, context, factory, operator):
    counts = []
    for salon_count in (1, 3):
        for _ in range(salon_count):
            create_creditor(api, factory, "Atelier Lune")
        run = start_run(api, operator).json()
        mark_run_paid(api, operator, run, reference=run["id"]).raise_for_status()
        counts.append(count_statements(context, partial(list_items, api, operator, run)))

    assert counts[0] == counts[1]
