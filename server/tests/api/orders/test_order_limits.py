import pytest

from plait.models.orders import Order
from tests.support.orders import issue_card, send_order


@pytest.fixture
def blocking_customer(api, factory, salon, customer, order):
    """A customer who had two open orders, and declined one with "I wasn't here"."""
    factory.create_order(salon, customer)
    api.post(customer, f"/orders/{order.id}/decline", {"wasAbsent": True}).raise_for_status()
    return customer


def list_error_codes(responses):
    return [response.json().get("code") for response in responses]


def test_sixth_open_order_of_an_account_is_refused_with_open_order_limit(api, salon, member):
    responses = [send_order(api, salon, member) for _ in range(6)]

    assert list_error_codes(responses) == [None] * 5 + ["open_order_limit"]


def test_21st_order_of_an_account_is_refused_until_the_next_day(api, factory, clock, salon, member):
    for _ in range(19):
        factory.create_order(salon, member, status="cancelled")

    responses = [send_order(api, salon, member) for _ in range(2)]
    clock.advance_time(days=1)
    responses.append(send_order(api, salon, member))

    assert list_error_codes(responses) == [None, "daily_order_limit", None]


def test_orders_of_another_salon_do_not_count(api, factory, salon, member):
    other_salon = factory.create_salon()
    for _ in range(5):
        factory.create_order(other_salon, member)

    assert send_order(api, salon, member).is_success


def test_absence_cancels_every_open_order_of_the_salon(factory, blocking_customer):
    assert [order.status for order in factory.list_rows(Order)] == ["cancelled"] * 2


def test_absence_blocks_orders_and_card_sales(api, salon, blocking_customer):
    responses = [
        send_order(api, salon, blocking_customer),
        issue_card(api, salon, blocking_customer, paidBy="balance"),
    ]

    assert list_error_codes(responses) == ["orders_blocked"] * 2


def test_joining_the_queue_unblocks_the_salon(api, salon, queue, blocking_customer):
    queue.create_ticket(blocking_customer)

    assert send_order(api, salon, blocking_customer).is_success


def test_member_code_unblocks_the_salon(api, salon, blocking_customer):
    short_code = api.post(blocking_customer, "/me/member-code").json()["shortCode"]

    api.post(salon.owner, f"/salons/{salon.id}/members", {"shortCode": short_code})

    assert send_order(api, salon, blocking_customer).is_success
