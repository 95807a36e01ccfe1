import pytest

from plait.enums import AuditAction
from plait.models.audit import AuditEntry
from plait.models.wallets import Transaction
from tests.support.operator import complete_withdrawal, get_totals
from tests.support.wallet import request_withdrawal


@pytest.fixture
def withdrawal_id(api, factory):
    customer = factory.create_customer(balance_cents=12_000, email="ines@example.com")
    return request_withdrawal(api, customer).json()["id"]


def test_withdrawal_is_listed_with_its_contact_address(api, operator, withdrawal_id):
    [withdrawal] = api.get(operator, "/operator/refund-requests").json()["items"]

    assert (withdrawal["transactionId"], withdrawal["contactEmail"]) == (
        withdrawal_id,
        "ines@example.com",
    )
    assert withdrawal["amountCents"] == get_totals(api, operator)["pendingRefundCents"] == 12_000


def test_withdrawal_completion_lowers_the_cash(api, factory, operator, withdrawal_id):
    complete_withdrawal(api, operator, withdrawal_id)

    totals = get_totals(api, operator)
    assert (totals["pendingRefundCents"], totals["operatorCashCents"]) == (0, 0)
    assert factory.get_row(Transaction, withdrawal_id).status == "succeeded"
    assert api.get(operator, "/operator/refund-requests").json()["items"] == []


def test_wrong_expected_amount_is_refused_with_amount_changed(api, operator, withdrawal_id):
    error = complete_withdrawal(api, operator, withdrawal_id, expectedAmountCents=100).json()

    assert (error["code"], error["details"]) == ("amount_changed", {"amountCents": 12_000})


def test_retried_withdrawal_completion_succeeds_and_is_audited_once(
    api, factory, operator, withdrawal_id
):
    for _ in range(2):
        complete_withdrawal(api, operator, withdrawal_id, idempotency_key="key").raise_for_status()

    assert len(factory.list_rows(AuditEntry, action=AuditAction.WITHDRAWAL_COMPLETED)) == 1


def test_withdrawal_completion_of_a_topup_returns_404(api, factory, operator):
    factory.create_customer(balance_cents=5000)
    [topup] = factory.list_rows(Transaction)

    assert complete_withdrawal(api, operator, topup.id).status_code == 404
