from tests.support.accounts import delete_account
from tests.support.orders import complete_visit, send_order


def list_unbilled_tickets(api, salon):
    return api.get(salon.owner, f"/branches/{salon.branch.id}/unbilled-tickets").json()


def test_ticket_is_listed_for_checkout_while_it_has_no_order(api, salon, customer):
    ticket_id = complete_visit(api, salon, customer)
    [ticket] = list_unbilled_tickets(api, salon)
    assert (ticket["customerName"], ticket["staffName"]) == ("Inès Morel", "Camille")

    order_id = send_order(api, salon, customer, ticketId=ticket_id).json()["id"]
    assert list_unbilled_tickets(api, salon) == []

    api.post(salon.owner, f"/orders/{order_id}/cancel")
    assert list_unbilled_tickets(api, salon) == [ticket]


def test_ticket_of_an_earlier_branch_day_stays_listed(api, clock, salon, customer):
    complete_visit(api, salon, customer)

    clock.advance_time(days=3)

    assert [ticket["earlierDay"] for ticket in list_unbilled_tickets(api, salon)] == ["2027-01-11"]


def test_ticket_of_a_deleted_account_is_not_listed(api, salon, customer):
    complete_visit(api, salon, customer)

    delete_account(api, customer)

    assert list_unbilled_tickets(api, salon) == []
