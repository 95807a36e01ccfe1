from tests.support.api_client import select_fields
from tests.support.orders import (
    SHAMPOO_LINE,
    build_changed_line,
    complete_visit,
    get_order_draft,
    pay_at_counter,
    refund_order,
    send_order,
)


def describe_lines(draft):
    return [select_fields(line, "name", "staffName", "priceCents") for line in draft["lines"]]


def test_draft_has_the_services_and_stylist_of_the_unbilled_ticket(
    api, factory, salon, queue, customer
):
    ticket = queue.create_called_ticket(customer, stylist=factory.create_staff(salon))

    draft = get_order_draft(api, salon, customer)

    assert [row["id"] for row in draft["tickets"]] == [ticket["id"]]
    assert describe_lines(draft) == [("Cut", "Maya", None)]


def test_draft_of_a_billed_ticket_names_its_order(api, salon, customer):
    ticket_id = complete_visit(api, salon, customer)
    order = send_order(api, salon, customer, counterPayment={"method": "cash"}).json()

    assert (
        get_order_draft(api, salon, customer, ticketId=ticket_id)["existingOrderId"] == order["id"]
    )


def test_draft_names_the_customers_order_only_while_it_is_open(api, salon, customer, order):
    assert get_order_draft(api, salon, customer)["existingOrderId"] == order.id

    pay_at_counter(api, salon.owner, order.id)

    assert select_fields(get_order_draft(api, salon, customer), "existingOrderId", "lines") == (
        None,
        [],
    )


def test_draft_repeats_the_lines_of_a_cancelled_order(api, factory, salon, customer, colour):
    complete_visit(api, salon, customer)
    staff_id = factory.create_staff(salon).staff_id
    lines = [
        {"serviceId": salon.service.id, "staffId": staff_id},
        build_changed_line(colour, 17000),
        SHAMPOO_LINE,
    ]
    order = send_order(api, salon, customer, lines=lines).json()

    api.post(salon.owner, f"/orders/{order['id']}/cancel")

    assert describe_lines(get_order_draft(api, salon, customer)) == [
        ("Cut", "Maya", None),
        ("Colour", "Camille", 17000),
        ("Repair shampoo", "Camille", 2400),
    ]


def test_order_cancelled_on_an_earlier_day_is_not_repeated(api, clock, salon, customer, order):
    api.post(salon.owner, f"/orders/{order.id}/cancel")

    clock.advance_time(days=1)

    assert get_order_draft(api, salon, customer)["lines"] == []


def test_draft_from_a_refunded_order_has_its_ticket_and_no_tip(api, salon, customer):
    ticket_id = complete_visit(api, salon, customer)
    order_id = send_order(api, salon, customer, counterPayment={"tipCents": 500}).json()["id"]
    refund_order(api, salon.owner, order_id)

    draft = get_order_draft(api, salon, customer, orderId=order_id)

    assert [select_fields(line, "name", "ticketId") for line in draft["lines"]] == [
        ("Cut", ticket_id)
    ]


def test_draft_of_a_companion_bills_the_party_to_its_holder(api, salon, customer, add_companion):
    holder_ticket_id = complete_visit(api, salon, customer)
    companion_ticket_id = add_companion(holder_ticket_id)["id"]

    draft = get_order_draft(api, salon, customer, ticketId=companion_ticket_id)

    assert draft["userId"] == customer.id
    assert [line["ticketId"] for line in draft["lines"]] == [holder_ticket_id, companion_ticket_id]


def test_waiting_companion_defaults_to_the_holders_stylist(
    api, factory, salon, queue, customer, add_companion
):
    add_companion(queue.create_serving_ticket(customer, stylist=factory.create_staff(salon))["id"])

    assert describe_lines(get_order_draft(api, salon, customer)) == [("Cut", "Maya", None)] * 2


def test_own_draft_allows_no_price_change_or_counter_payment(api, factory, salon):
    stylist = factory.create_staff(salon)
    factory.create_member(salon, stylist)

    draft = get_order_draft(api, salon, stylist, staff=stylist)

    assert select_fields(draft, "canChangePrices", "canTakePayment") == (False, False)
