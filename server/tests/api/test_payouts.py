import pytest

from plait.enums import AuditAction
from plait.models.audit import AuditEntry
from plait.models.wallets import RefundRequest, Transaction
from tests.support.operator import get_totals, record_payout
from tests.support.wallet import request_refund


@pytest.fixture
def refund_request_id(api, factory):
    customer = factory.create_customer(balance_cents=12_000, email="ines@example.com")
    return request_refund(api, customer).json()["id"]


def test_refund_request_is_listed_with_its_contact_address(api, operator, refund_request_id):
    [payout] = api.get(operator, "/operator/refund-requests").json()["items"]

    assert (payout["transactionId"], payout["contactEmail"]) == (
        refund_request_id,
        "ines@example.com",
    )
    assert payout["amountCents"] == get_totals(api, operator)["pendingRefundCents"] == 12_000


def test_payout_lowers_the_cash_and_erases_the_address(api, factory, operator, refund_request_id):
    record_payout(api, operator, refund_request_id)

    totals = get_totals(api, operator)
    assert (totals["pendingRefundCents"], totals["operatorCashCents"]) == (0, 0)
    assert factory.get_row(Transaction, refund_request_id).status == "succeeded"
    assert factory.list_rows(RefundRequest) == []


def test_retried_payout_succeeds_and_is_audited_once(api, factory, operator, refund_request_id):
    for _ in range(2):
        record_payout(api, operator, refund_request_id, idempotency_key="key").raise_for_status()

    assert len(factory.list_rows(AuditEntry, action=AuditAction.REFUND_REQUEST_PAID)) == 1


def test_topup_cannot_be_paid_out(api, factory, operator):
    factory.create_customer(balance_cents=5000)
    [topup] = factory.list_rows(Transaction)

    assert record_payout(api, operator, topup.id).status_code == 404
