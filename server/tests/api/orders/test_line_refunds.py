import pytest

from plait.enums import CouponKind
from plait.models.audit import AuditEntry
from plait.models.coupons import Coupon
from plait.models.orders import ServiceCard
from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields
from tests.support.orders import (
    SHAMPOO_LINE,
    issue_card,
    pay_at_counter,
    pay_order,
    refund_order,
    send_order,
)


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=19100)


@pytest.fixture
def paid_order(api, factory, salon, member, colour):
    """A cut, a colour and a product from the balance, with a 10% coupon and a 5.00 tip."""
    lines = [{"serviceId": salon.service.id}, {"serviceId": colour.id}, SHAMPOO_LINE]
    order_id = send_order(api, salon, member, lines=lines).json()["id"]
    coupon = factory.create_user_coupon(salon, member, kind=CouponKind.PERCENT_OFF, value=10)
    return pay_order(api, member, order_id, coupon=coupon, tipCents=500).raise_for_status().json()


@pytest.fixture
def refund_lines(api, salon, paid_order):
    def send_refund(*indexes):
        line_ids = [paid_order["lines"][index]["id"] for index in indexes]
        return refund_order(api, salon.owner, paid_order["id"], lineIds=line_ids)

    return send_refund


@pytest.fixture
def used_card_sale(api, factory, salon, customer, order):
    """A card of 3 visits for 100.00, one of which is used."""
    sale = issue_card(api, salon, customer, usesTotal=3, priceCents=10000).json()
    pay_order(api, customer, order.id, card=factory.get_row(ServiceCard, sale["serviceCardId"]))
    return sale


def get_revenue(api, salon):
    return api.get(salon.owner, f"/branches/{salon.branch.id}/dashboard").json()["revenueCents"]


def test_coupon_is_divided_among_the_service_lines(paid_order):
    assert [line["paidCents"] for line in paid_order["lines"]] == [5400, 10800, 2400, 500]
    assert paid_order["totalCents"] == 19100


def test_neither_a_tip_nor_its_refund_changes_revenue(api, salon, refund_lines):
    assert get_revenue(api, salon) == 18600

    refund_lines(3).raise_for_status()

    assert get_revenue(api, salon) == 18600


def test_line_refund_returns_its_paid_amount_and_keeps_the_coupon_used(
    factory, customer, refund_lines
):
    order = refund_lines(1).json()

    assert select_fields(order, "status", "refundedCents", "refundableCents") == (
        "paid",
        10800,
        8300,
    )
    assert factory.get_balance(customer) == 10800
    assert [coupon.used_count for coupon in factory.list_rows(Coupon)] == [1]


def test_last_line_refunds_the_order_and_returns_the_coupon(
    api, database, factory, salon, paid_order, refund_lines
):
    refund_lines(1)

    order = refund_order(api, salon.owner, paid_order["id"]).json()

    assert select_fields(order, "status", "refundedCents") == ("refunded", 19100)
    assert [coupon.used_count for coupon in factory.list_rows(Coupon)] == [0]
    assert find_ledger_mismatches(database) == []


def test_refunded_line_is_refused_with_the_lines_beside_it(factory, customer, refund_lines):
    refund_lines(1)

    assert refund_lines(0, 1).json()["code"] == "line_already_refunded"
    assert factory.get_balance(customer) == 10800


def test_repeated_line_id_is_refunded_once(refund_lines):
    assert refund_lines(2, 2).json()["refundedCents"] == 2400


def test_line_of_another_order_is_not_found(api, salon, order, paid_order):
    response = refund_order(api, salon.owner, paid_order["id"], lineIds=[order.lines[0].id])

    assert response.status_code == 404


def test_savings_exclude_a_refunded_line(api, customer, refund_lines):
    refund_lines(1)

    assert api.get(customer, "/wallet/overview").json()["savedCents"] == 2600


def test_counter_refund_defaults_to_the_method_of_the_payment(api, salon, order):
    pay_at_counter(api, salon.owner, order.id, method="bank_card")

    [refund] = refund_order(api, salon.owner, order.id).json()["refunds"]

    assert refund["counterMethod"] == "bank_card"


def test_used_card_refund_states_both_amounts(api, factory, salon, used_card_sale):
    order = refund_order(api, salon.owner, used_card_sale["id"]).json()

    [entry] = factory.list_rows(AuditEntry, action="order_refunded")
    assert select_fields(order, "refundedCents", "totalCents") == (6666, 10000)
    assert (entry.amount_cents, entry.previous_amount_cents) == (6666, 10000)


def test_refund_of_another_amount_than_expected_is_refused_with_amount_changed(
    api, salon, used_card_sale
):
    error = refund_order(api, salon.owner, used_card_sale["id"], expectedAmountCents=10000).json()

    assert select_fields(error, "code", "details") == ("amount_changed", {"amountCents": 6666})


def test_refund_notification_names_the_amount_and_the_balance(api, context, customer, refund_lines):
    register_push_token(api, customer)

    refund_lines(1)

    [message] = context.push_sender.messages
    assert message.body == "108.00 EUR was refunded to your Plait balance."


def test_card_refund_notification_says_that_the_card_is_closed(
    api, context, salon, customer, used_card_sale
):
    register_push_token(api, customer)

    refund_order(api, salon.owner, used_card_sale["id"])

    [message] = context.push_sender.messages
    assert message.body == "66.66 EUR was refunded at the counter. Your service card is closed."
