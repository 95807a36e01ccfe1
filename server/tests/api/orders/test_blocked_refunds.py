import pytest

from plait.models.orders import Order, Refund
from plait.models.users import User
from tests.support.accounts import delete_account
from tests.support.factory import PIN
from tests.support.operator import list_blocked_refunds, record_transfer
from tests.support.orders import pay_order, refund_order

INITIAL_BALANCE_CENTS = 100000


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=INITIAL_BALANCE_CENTS)


@pytest.fixture
def settled_order(api, salon, customer, operator, order):
    """An order whose money the operator has transferred to a salon with no credit."""
    pay_order(api, customer, order.id)
    record_transfer(api, operator, salon, "to_salon", 6000)
    return order


def test_refund_past_the_credit_limit_returns_refund_requires_operator(
    api, factory, salon, settled_order
):
    response = refund_order(api, salon.owner, settled_order.id)

    order = factory.get_row(Order, settled_order.id)
    assert (response.json()["code"], order.status) == ("refund_requires_operator", "paid")
    [refund] = factory.list_rows(Refund)
    assert (refund.status, refund.reason) == ("pending", "Uneven fringe")


def test_operator_refunds_past_the_credit_limit(
    api, factory, salon, customer, operator, settled_order
):
    refund_order(api, salon.owner, settled_order.id)

    refund_order(api, operator, settled_order.id)

    [refund] = factory.list_rows(Refund)
    assert (refund.staff_id, refund.status) == (None, "completed")
    assert factory.get_balance(customer) == INITIAL_BALANCE_CENTS


def test_operator_who_works_at_the_salon_is_bound_by_its_limit(api, factory, salon, settled_order):
    factory.update_row(User, salon.owner.id, is_operator=True)

    response = refund_order(api, salon.owner, settled_order.id)

    assert response.json().get("code") == "refund_requires_operator"


def test_account_deleted_takes_precedence_over_refund_requires_operator(
    api, salon, customer, settled_order
):
    delete_account(api, customer, PIN)

    assert refund_order(api, salon.owner, settled_order.id).json()["code"] == "account_deleted"


def test_deletion_completes_a_pending_refund(api, salon, customer, operator, settled_order):
    refund_order(api, salon.owner, settled_order.id)

    delete_account(api, customer, PIN)

    assert list_blocked_refunds(api, operator) == []


def test_receipt_lists_a_pending_refund_with_its_amount(api, salon, customer, settled_order):
    refund_order(api, salon.owner, settled_order.id)

    order = api.get(customer, f"/orders/{settled_order.id}").json()

    assert [(row["status"], row["amountCents"]) for row in order["refunds"]] == [("pending", 6000)]
    assert order["refundedCents"] == 0


@pytest.fixture
def partly_pending_order(api, factory, salon, customer, operator):
    """A settled order of two cuts. The refund of the first waits for the operator."""
    order = factory.create_order(salon, customer, services=[salon.service] * 2)
    pay_order(api, customer, order.id)
    record_transfer(api, operator, salon, "to_salon", 12000)
    refund_order(api, salon.owner, order.id, lineIds=[order.lines[0].id])
    return order


def test_operator_refunds_only_the_pending_lines(api, operator, partly_pending_order):
    order = refund_order(api, operator, partly_pending_order.id).json()

    assert (order["status"], order["refundedCents"]) == ("paid", 6000)


def test_other_line_is_refused_while_a_refund_is_pending(api, salon, partly_pending_order):
    line_ids = [partly_pending_order.lines[1].id]

    response = refund_order(api, salon.owner, partly_pending_order.id, lineIds=line_ids)

    assert response.json()["code"] == "refund_pending"
