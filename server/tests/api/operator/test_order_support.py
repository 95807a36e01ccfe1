import pytest

from plait.models.audit import AuditEntry
from plait.models.users import User
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields
from tests.support.operator import list_blocked_refunds, record_transfer
from tests.support.orders import pay_order, refund_order
from tests.support.reports import sell_from_balance


@pytest.fixture
def paid_order(api, factory, customer, order):
    factory.credit_wallet(customer, 6000)
    return pay_order(api, customer, order.id).raise_for_status().json()


@pytest.fixture
def refund_id(api, operator, salon, paid_order):
    """A refund of 60.00 that waits for the operator."""
    record_transfer(api, operator, salon, "to_salon", 6000)
    refund_order(api, salon.owner, paid_order["id"])
    return get_order(api, operator, paid_order["id"])["order"]["refunds"][0]["id"]


def get_order(api, operator, order_id):
    return api.get(operator, f"/operator/orders/{order_id}").json()


def find_order_ids(api, operator, salon_name, receipt_number):
    body = {"salonName": salon_name, "receiptNumber": receipt_number}
    return [row["orderId"] for row in api.post(operator, "/operator/receipt-searches", body).json()]


def decline_refund(api, operator, refund_id):
    return api.post(operator, f"/operator/refunds/{refund_id}/decline", {"reason": "Paid in cash"})


def test_order_is_found_by_salon_and_receipt_number(api, factory, operator, salon, paid_order):
    sell_from_balance(api, factory, salon)
    sell_from_balance(api, factory, factory.create_salon(name="Maison Ocre"))

    assert find_order_ids(api, operator, "lune", paid_order["receiptNumber"]) == [paid_order["id"]]


def test_search_and_view_are_audited(api, factory, operator, customer, paid_order):
    find_order_ids(api, operator, "lune", 1)
    get_order(api, operator, paid_order["id"])

    entries = factory.list_rows(AuditEntry, actor_id=operator.id)

    assert [(entry.subject_user_id, entry.detail) for entry in entries] == [
        (None, "1, lune"),
        (customer.id, paid_order["id"]),
    ]


def test_balance_payment_is_refundable_once(api, operator, paid_order):
    before = get_order(api, operator, paid_order["id"])
    refund_order(api, operator, paid_order["id"])
    after = get_order(api, operator, paid_order["id"])

    assert (before["canRefund"], after["canRefund"]) == (True, False)


def test_counter_payment_offers_no_refund(api, operator, salon, order):
    api.post(salon.owner, f"/orders/{order.id}/counter-payment").raise_for_status()

    assert get_order(api, operator, order.id)["canRefund"] is False


def test_operator_cannot_refund_their_own_order(api, factory, customer, paid_order):
    factory.update_row(User, customer.id, is_operator=True)

    assert get_order(api, customer, paid_order["id"])["canRefund"] is False
    assert refund_order(api, customer, paid_order["id"]).status_code == 404


def test_declined_refund_credits_nothing_and_shows_its_reason(
    api, factory, operator, customer, order, refund_id
):
    decline_refund(api, operator, refund_id)

    [refund] = api.get(customer, f"/orders/{order.id}").json()["refunds"]
    assert select_fields(refund, "status", "declineReason") == ("declined", "Paid in cash")
    assert (factory.get_balance(customer), list_blocked_refunds(api, operator)) == (0, [])


def test_repeated_decline_notifies_the_customer_and_owner_once(
    api, context, operator, salon, customer, refund_id
):
    register_push_token(api, customer)

    for _ in range(2):
        decline_refund(api, operator, refund_id).raise_for_status()

    assert [push.title for push in context.push_sender.messages] == ["Your refund was declined"]
    assert [email.recipient for email in context.mailer.emails] == [salon.owner.email]


def test_completed_refund_is_refused_with_refund_not_pending(api, operator, order, refund_id):
    refund_order(api, operator, order.id)

    assert decline_refund(api, operator, refund_id).json()["code"] == "refund_not_pending"
