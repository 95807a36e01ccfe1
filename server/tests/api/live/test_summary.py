from tests.support.orders import pay_order
from tests.support.statements import count_statements
from tests.support.wallet import get_summary


def test_summary_of_a_new_account_is_empty(api, factory):
    assert get_summary(api, factory.create_customer(has_pin=False)) == {
        "balanceCents": 0,
        "hasPin": False,
        "pinLockedUntil": None,
        "activeTicket": None,
        "otherTickets": [],
        "openOrders": [],
        "pendingTopup": None,
    }


def test_summary_has_the_active_ticket(api, queue, customer):
    queue.create_ticket(customer)

    assert get_summary(api, customer)["activeTicket"]["number"] == 1


def test_summary_has_the_balance_and_only_open_orders(api, factory, salon):
    customer = factory.create_customer(balance_cents=10_000)
    pay_order(api, customer, factory.create_order(salon, customer).id)
    open_order = factory.create_order(salon, customer)

    summary = get_summary(api, customer)

    assert summary["balanceCents"] == 4_000
    assert [order["id"] for order in summary["openOrders"]] == [open_order.id]


def test_summary_without_a_ticket_or_order_takes_one_statement_after_authentication(
    api, context, factory, queue, salon, customer
):
    other_customer = factory.create_customer()
    queue.create_ticket(other_customer)
    factory.create_order(salon, other_customer)

    assert count_statements(context, lambda: get_summary(api, customer)) == 2
