import pytest

from plait.models.orders import Order
from tests.support.operator import record_transfer
from tests.support.orders import (
    pay_order,
    refund_order,
)

INITIAL_BALANCE_CENTS = 100000


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=INITIAL_BALANCE_CENTS)


@pytest.fixture
def settled_order(api, salon, customer, operator, order):
    """An order whose money the operator has paid out to a salon with no credit."""
    pay_order(api, customer, order.id)
    record_transfer(api, operator, salon, "to_salon", 6000)
    return order


def test_refund_past_the_credit_limit_is_left_to_the_operator(api, factory, salon, settled_order):
    response = refund_order(api, salon.owner, settled_order.id)

    order = factory.get_row(Order, settled_order.id)
    assert (response.json()["code"], order.status) == ("refund_requires_operator", "paid")
    assert (order.refund_blocked_at, order.refund_reason) == (factory.now, "Uneven fringe")


def test_operator_refunds_past_the_credit_limit(
    api, factory, salon, customer, operator, settled_order
):
    refund_order(api, salon.owner, settled_order.id)

    refund_order(api, operator, settled_order.id)

    order = factory.get_row(Order, settled_order.id)
    assert (order.refund_staff_id, order.refund_blocked_at) == (None, None)
    assert factory.get_balance(customer) == INITIAL_BALANCE_CENTS
