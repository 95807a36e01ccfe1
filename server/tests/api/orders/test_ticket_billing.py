"""A visit is billed once, and counts once."""

from plait.models.orders import Order
from tests.support.api_client import select_fields
from tests.support.orders import (
    SHAMPOO_LINE,
    complete_visit,
    list_unbilled_tickets,
    pay_order,
    refund_order,
    send_order,
)


def pay_in_cash(api, salon, customer, **fields):
    response = send_order(api, salon, customer, counterPayment={"method": "cash"}, **fields)
    return response.raise_for_status().json()


def pay_first_of_two_cuts_by_card(api, factory, salon, customer):
    order = send_order(api, salon, customer, lines=[{"serviceId": salon.service.id}] * 2).json()
    card = factory.create_service_card(salon, customer)
    return pay_order(api, customer, order["id"], card=card).json()


def get_visit_count(api, salon):
    return api.get(salon.owner, f"/branches/{salon.branch.id}/dashboard").json()["visitCount"]


def test_ticket_paid_while_called_is_not_billed_again(api, salon, queue, customer):
    ticket = queue.create_called_ticket(customer)
    order = pay_in_cash(api, salon, customer)
    queue.send_action(ticket, "complete")

    error = send_order(api, salon, customer, ticketId=ticket["id"]).json()

    assert select_fields(error, "code", "details") == (
        "ticket_already_billed",
        {"orderId": order["id"]},
    )
    assert (list_unbilled_tickets(api, salon), get_visit_count(api, salon)) == ([], 1)


def test_second_order_of_a_visit_has_no_ticket_and_adds_no_visit(api, salon, queue, customer):
    ticket = queue.create_serving_ticket(customer)

    orders = [pay_in_cash(api, salon, customer) for _ in range(2)]
    queue.send_action(ticket, "complete")

    assert [order["ticketId"] for order in orders] == [ticket["id"], None]
    assert get_visit_count(api, salon) == 1


def test_refunded_ticket_is_billed_again_as_one_visit(api, salon, customer):
    ticket_id = complete_visit(api, salon, customer)
    refund_order(api, salon.owner, pay_in_cash(api, salon, customer)["id"])

    pay_in_cash(api, salon, customer, ticketId=ticket_id)

    assert get_visit_count(api, salon) == 1


def test_refunded_order_without_a_ticket_is_billed_again_as_one_visit(api, salon, member):
    refund_order(api, salon.owner, pay_in_cash(api, salon, member)["id"])

    pay_in_cash(api, salon, member)

    assert get_visit_count(api, salon) == 1


def test_cancelled_remainder_is_billed_again_as_one_visit(api, factory, salon, member):
    redemption = pay_first_of_two_cuts_by_card(api, factory, salon, member)
    api.post(salon.owner, f"/orders/{redemption['remainderOrderId']}/cancel").raise_for_status()

    pay_in_cash(api, salon, member)

    assert get_visit_count(api, salon) == 1


def test_ticket_follows_the_remainder_of_a_split_order(api, factory, salon, customer):
    ticket_id = complete_visit(api, salon, customer)
    redemption = pay_first_of_two_cuts_by_card(api, factory, salon, customer)
    assert [order.ticket_id for order in factory.list_rows(Order)] == [ticket_id] * 2
    assert list_unbilled_tickets(api, salon) == []

    api.post(salon.owner, f"/orders/{redemption['remainderOrderId']}/cancel")

    assert [ticket["id"] for ticket in list_unbilled_tickets(api, salon)] == [ticket_id]


def test_product_sale_is_no_visit(api, salon, member):
    pay_in_cash(api, salon, member, lines=[SHAMPOO_LINE])

    assert get_visit_count(api, salon) == 0


def test_product_sale_leaves_the_ticket_unbilled(api, salon, customer):
    complete_visit(api, salon, customer)

    pay_in_cash(api, salon, customer, lines=[SHAMPOO_LINE])

    assert len(list_unbilled_tickets(api, salon)) == 1


def test_one_order_bills_several_tickets(api, factory, salon, customer):
    friend = factory.create_customer(display_name="Tom")
    ticket_ids = [complete_visit(api, salon, account) for account in (customer, friend)]
    lines = [{"serviceId": salon.service.id, "ticketId": ticket_id} for ticket_id in ticket_ids]

    order = pay_in_cash(api, salon, customer, ticketIds=ticket_ids, lines=lines)

    assert [line["visitorName"] for line in order["lines"]] == [None, "Tom"]
    assert (list_unbilled_tickets(api, salon), get_visit_count(api, salon)) == ([], 2)


def test_ticket_of_another_salon_is_not_found(api, factory, salon, member):
    ticket_id = complete_visit(api, factory.create_salon(), member)

    assert send_order(api, salon, member, ticketIds=[ticket_id]).status_code == 404


def test_visit_is_billed_with_its_removed_service_and_stylist(api, factory, salon, queue, customer):
    stylist = factory.create_staff(salon)
    queue.create_serving_ticket(customer, stylist=stylist)
    api.delete(salon.owner, f"/services/{salon.service.id}").raise_for_status()
    api.delete(salon.owner, f"/staff/{stylist.staff_id}").raise_for_status()

    [line] = pay_in_cash(api, salon, customer, staffId=stylist.staff_id)["lines"]

    assert select_fields(line, "serviceName", "staffName", "paidCents") == ("Cut", "Maya", 8000)


def test_cancelled_ticket_of_a_companion_is_refused_with_ticket_left_queue(
    api, salon, customer, add_companion
):
    ticket_id = add_companion(complete_visit(api, salon, customer))["id"]
    api.post(customer, f"/tickets/{ticket_id}/cancel").raise_for_status()

    response = send_order(api, salon, customer, ticketId=ticket_id)

    assert response.json()["code"] == "ticket_left_queue"
