import pytest

from plait.enums import CouponKind, SalonStatus
from plait.models.audit import AuditEntry
from plait.models.coupons import Coupon
from plait.models.orders import Order, Refund, ServiceCard
from plait.models.salons import Salon
from tests.support.api_client import select_fields
from tests.support.orders import (
    create_care_service,
    issue_card,
    pay_at_counter,
    pay_order,
    refund_order,
)

INITIAL_BALANCE_CENTS = 100000


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=INITIAL_BALANCE_CENTS)


@pytest.fixture
def paid_order(api, customer, order):
    pay_order(api, customer, order.id)
    return order


@pytest.fixture
def card_sale(api, factory, salon, customer):
    """A card of 10 uses, bought from the balance for 500.00."""
    factory.create_member(salon, customer)
    order_id = issue_card(api, salon, customer, priceCents=50000, paidBy="balance").json()["id"]
    pay_order(api, customer, order_id)
    return factory.get_row(Order, order_id)


@pytest.fixture
def sold_card(factory, card_sale):
    return factory.get_row(ServiceCard, card_sale.service_card_id)


def test_balance_refund_returns_the_amount_paid(api, factory, salon, customer, paid_order):
    response = refund_order(api, salon.owner, paid_order.id)

    assert select_fields(response.json(), "status", "refundedCents") == ("refunded", 6000)
    assert factory.get_balance(customer) == INITIAL_BALANCE_CENTS


def test_counter_refund_changes_no_wallet_balance(api, factory, salon, customer, order):
    pay_at_counter(api, salon.owner, order.id)

    assert refund_order(api, salon.owner, order.id).json()["refundedCents"] == 8000
    assert factory.get_balance(customer) == INITIAL_BALANCE_CENTS


def test_coupon_refund_returns_the_discounted_total_and_the_coupon(
    api, factory, salon, customer, order
):
    care_order = factory.create_order(
        salon, customer, services=[create_care_service(factory, salon)]
    )
    coupon = factory.create_user_coupon(salon, customer, kind=CouponKind.PERCENT_OFF, value=15)
    pay_order(api, customer, care_order.id, coupon=coupon)

    response = refund_order(api, salon.owner, care_order.id)

    assert response.json()["refundedCents"] == 5091
    assert factory.get_row(Coupon, coupon.coupon_id).used_count == 0
    assert pay_order(api, customer, order.id, coupon=coupon).is_success


def test_coupon_returned_after_its_last_day_is_expired(api, factory, clock, salon, customer, order):
    pay_order(api, customer, order.id, coupon=factory.create_user_coupon(salon, customer))
    clock.set_time("2027-02-01T12:00+01:00")

    refund_order(api, salon.owner, order.id)

    assert [coupon["status"] for coupon in api.get(customer, "/me/coupons").json()] == ["expired"]


def test_redemption_refund_returns_one_use_and_no_money(api, salon, customer, order, sold_card):
    pay_order(api, customer, order.id, card=sold_card)

    response = refund_order(api, salon.owner, order.id)

    assert select_fields(response.json(), "cardUsesLeft", "refundedCents") == (10, 0)


def test_card_sale_refund_is_prorated_by_the_uses_left(
    api, factory, salon, customer, card_sale, sold_card
):
    for _ in range(3):
        pay_order(api, customer, factory.create_order(salon, customer).id, card=sold_card)

    assert refund_order(api, salon.owner, card_sale.id).json()["refundedCents"] == 35000
    assert factory.get_balance(customer) == INITIAL_BALANCE_CENTS - 15000


def test_refunded_card_cannot_be_redeemed(api, salon, customer, order, card_sale, sold_card):
    refund_order(api, salon.owner, card_sale.id)

    response = pay_order(api, customer, order.id, card=sold_card)

    assert response.json()["code"] == "service_card_closed"


def test_redemption_of_a_closed_card_cannot_be_refunded(
    api, salon, customer, order, card_sale, sold_card
):
    pay_order(api, customer, order.id, card=sold_card)
    refund_order(api, salon.owner, card_sale.id)

    assert refund_order(api, salon.owner, order.id).json()["code"] == "service_card_closed"


def test_open_order_cannot_be_refunded(api, salon, order):
    assert refund_order(api, salon.owner, order.id).json()["code"] == "order_not_paid"


def test_refund_requires_a_reason(api, salon, paid_order):
    response = api.post(salon.owner, f"/orders/{paid_order.id}/refund", {"reason": " "})

    assert response.json()["fieldErrors"].keys() == {"reason"}


def test_refund_records_its_day_staff_and_audit_entry(api, factory, clock, salon, paid_order):
    clock.advance_time(days=2)

    refund_order(api, salon.owner, paid_order.id)

    [refund] = factory.list_rows(Refund)
    [entry] = factory.list_rows(AuditEntry, action="order_refunded")
    assert (str(refund.branch_day), refund.staff_id) == ("2027-01-13", salon.owner.staff_id)
    assert (entry.detail, entry.amount_cents) == ("Uneven fringe", 6000)


def test_stylist_cannot_refund(api, factory, salon, paid_order):
    assert refund_order(api, factory.create_staff(salon), paid_order.id).status_code == 403


@pytest.mark.parametrize(
    ("local_time", "expected_code"),
    [("2027-01-12T03:59+01:00", None), ("2027-01-12T04:00+01:00", "refund_requires_owner")],
)
def test_cashier_refunds_only_on_the_same_branch_day(
    api, factory, clock, salon, paid_order, local_time, expected_code
):
    cashier = factory.create_staff(salon, is_cashier=True)
    clock.set_time(local_time)

    assert refund_order(api, cashier, paid_order.id).json().get("code") == expected_code


def test_cashier_cannot_refund_their_own_order(api, factory, salon):
    cashier = factory.create_staff(salon, is_cashier=True)
    order = factory.create_order(salon, cashier)
    pay_at_counter(api, salon.owner, order.id)

    assert refund_order(api, cashier, order.id).status_code == 403


def test_suspended_salon_can_refund(api, factory, salon, paid_order):
    factory.update_row(Salon, salon.id, status=SalonStatus.SUSPENDED)

    assert refund_order(api, salon.owner, paid_order.id).is_success


def test_refund_may_exceed_the_maximum_balance(api, context, factory, salon, customer, paid_order):
    max_balance_cents = context.settings.max_balance_cents
    factory.credit_wallet(customer, max_balance_cents - factory.get_balance(customer))

    refund_order(api, salon.owner, paid_order.id)

    assert factory.get_balance(customer) == max_balance_cents + 6000
