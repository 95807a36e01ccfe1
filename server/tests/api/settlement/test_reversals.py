import pytest

from plait.models.users import User
from plait.services.deletion.retention import prune_expired_rows
from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.accounts import delete_account
from tests.support.api_client import select_fields
from tests.support.factory import PIN
from tests.support.operator import (
    complete_withdrawal,
    get_totals,
    list_settlement_lines,
    record_transfer,
    reverse_transfer,
    reverse_withdrawal_completion,
)
from tests.support.reports import sell_from_balance


@pytest.fixture
def salon(factory):
    return factory.create_salon(credit_limit_cents=10_000)


@pytest.fixture
def transfer_id(api, operator, salon):
    record_transfer(api, operator, salon, "from_salon", 1_000_000, "TR-1")
    return list_settlement_lines(api, operator, salon)[0]["id"]


@pytest.fixture
def completion(api, factory, operator):
    """The completed withdrawal of 120.00 by a customer who has deleted their account."""
    customer = factory.create_customer(balance_cents=12_000, email="ines@example.com")
    delete_account(api, customer, PIN).raise_for_status()
    [withdrawal] = list_pending_withdrawals(api, operator)
    return complete_withdrawal(api, operator, withdrawal["transactionId"], "PO-1").json()


def list_pending_withdrawals(api, operator):
    return api.get(operator, "/operator/refund-requests").json()["items"]


def test_transfer_reversal_restores_the_available_credit(api, database, operator, transfer_id):
    balance = reverse_transfer(api, operator, transfer_id).json()

    assert select_fields(balance, "owedCents", "availableCreditCents") == (0, 10_000)
    assert find_ledger_mismatches(database) == []


def test_settlement_statement_keeps_both_entries_of_a_reversal(api, operator, salon, transfer_id):
    reverse_transfer(api, operator, transfer_id)

    lines = list_settlement_lines(api, operator, salon)

    assert [select_fields(line, "amountCents", "isReversal", "isReversed") for line in lines] == [
        (-1_000_000, True, False),
        (1_000_000, False, True),
    ]


def test_transfer_reversal_frees_the_reference(api, factory, operator, transfer_id):
    reverse_transfer(api, operator, transfer_id)

    assert record_transfer(api, operator, factory.create_salon(), "to_salon", 1, "TR-1").is_success


def test_reversed_pair_is_refused_with_entry_already_reversed(api, operator, salon, transfer_id):
    reverse_transfer(api, operator, transfer_id)

    codes = [
        reverse_transfer(api, operator, line["id"]).json()["code"]
        for line in list_settlement_lines(api, operator, salon)
    ]

    assert codes == ["entry_already_reversed"] * 2


def test_reversal_of_a_payment_is_404(api, factory, operator, salon):
    sell_from_balance(api, factory, salon)
    [line] = list_settlement_lines(api, operator, salon)

    assert reverse_transfer(api, operator, line["id"]).status_code == 404
    assert reverse_withdrawal_completion(api, operator, line["id"]).status_code == 404


def test_reversal_at_the_operators_salon_is_refused_with_own_salon(
    api, factory, salon, transfer_id
):
    factory.update_row(User, salon.owner.id, is_operator=True)

    assert reverse_transfer(api, salon.owner, transfer_id).json()["code"] == "own_salon"


def test_reversed_withdrawal_is_pending_with_its_address(api, operator, completion):
    reverse_withdrawal_completion(api, operator, completion["entryId"])

    [withdrawal] = list_pending_withdrawals(api, operator)
    assert withdrawal["contactEmail"] == "ines@example.com"
    assert get_totals(api, operator)["pendingRefundCents"] == 12_000


def test_reversed_withdrawal_is_completed_again_under_its_reference(
    api, database, operator, completion
):
    reverse_withdrawal_completion(api, operator, completion["entryId"])

    complete_withdrawal(api, operator, completion["transactionId"], "PO-1").raise_for_status()

    assert get_totals(api, operator)["operatorCashCents"] == 0
    assert find_ledger_mismatches(database) == []


def test_stale_reversal_does_not_undo_a_later_completion(api, operator, completion):
    reverse_withdrawal_completion(api, operator, completion["entryId"])
    complete_withdrawal(api, operator, completion["transactionId"], "PO-2")

    response = reverse_withdrawal_completion(api, operator, completion["entryId"])

    assert response.json()["code"] == "entry_already_reversed"


@pytest.mark.parametrize(("day_count", "expected_email"), [(29, "ines@example.com"), (30, None)])
def test_completed_withdrawal_keeps_its_address_for_30_days(
    api, context, clock, operator, completion, day_count, expected_email
):
    clock.advance_time(days=day_count)
    prune_expired_rows(context)

    page = api.get(operator, "/operator/payouts").json()

    assert page["items"] == [completion | {"contactEmail": expected_email}]


def test_reversal_without_an_address_is_refused_with_withdrawal_contact_erased(
    api, context, clock, operator, completion
):
    clock.advance_time(days=30)
    prune_expired_rows(context)

    response = reverse_withdrawal_completion(api, operator, completion["entryId"])

    assert response.json()["code"] == "withdrawal_contact_erased"
