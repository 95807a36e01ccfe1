from plait.models.audit import AuditEntry
from plait.schemas.realtime import Resource
from plait.services.common.channels import get_resource_channel
from tests.support.accounts import delete_account
from tests.support.orders import complete_visit, list_unbilled_tickets, refund_order, send_order


def waive_charge(api, staff, ticket_id):
    return api.post(staff, f"/queue/{ticket_id}/no-charge", {"reason": "Redo"})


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


def test_ticket_of_a_refunded_order_is_not_listed(api, salon, customer):
    complete_visit(api, salon, customer)
    order = send_order(api, salon, customer, counterPayment={"method": "cash"}).json()

    refund_order(api, salon.owner, order["id"]).raise_for_status()

    assert list_unbilled_tickets(api, salon) == []


def test_no_charge_removes_the_ticket_from_the_list(api, salon, customer):
    waive_charge(api, salon.owner, complete_visit(api, salon, customer))

    assert list_unbilled_tickets(api, salon) == []


def test_repeated_no_charge_is_audited_once(api, factory, salon, customer):
    ticket_id = complete_visit(api, salon, customer)

    for _ in range(2):
        waive_charge(api, salon.owner, ticket_id).raise_for_status()

    [entry] = factory.list_rows(AuditEntry, action="visit_not_charged")
    assert (entry.detail, entry.amount_cents) == ("Redo", 8000)


def test_no_charge_on_a_billed_ticket_is_refused_with_ticket_already_billed(api, salon, customer):
    ticket_id = complete_visit(api, salon, customer)
    send_order(api, salon, customer)

    assert waive_charge(api, salon.owner, ticket_id).json()["code"] == "ticket_already_billed"


def test_no_charge_on_a_waiting_ticket_is_refused_with_ticket_not_served(api, salon, queue):
    response = waive_charge(api, salon.owner, queue.create_ticket()["id"])

    assert response.json()["code"] == "ticket_not_served"


def test_no_charge_on_the_actors_ticket_is_refused_with_own_price_change(api, factory, salon):
    stylist = factory.create_staff(salon)

    response = waive_charge(api, stylist, complete_visit(api, salon, stylist))

    assert response.json()["code"] == "own_price_change"


def test_branch_removal_is_refused_and_names_the_unbilled_visit(api, salon, customer):
    complete_visit(api, salon, customer)

    error = api.delete(salon.owner, f"/branches/{salon.branch.id}").json()

    assert error["code"] == "branch_has_unbilled_ticket"
    assert error["message"].startswith("Inès Morel’s visit (number 1) has no bill.")


def test_no_charge_on_the_actors_companion_is_refused_with_own_price_change(
    api, factory, salon, add_companion
):
    stylist = factory.create_staff(salon)
    ticket = add_companion(complete_visit(api, salon, stylist))

    assert waive_charge(api, stylist, ticket["id"]).json()["code"] == "own_price_change"


def test_no_charge_is_published_to_the_salons_staff(api, context, salon, customer):
    ticket_id, channels = complete_visit(api, salon, customer), []

    with context.event_broker.register_listener(lambda channel, _: channels.append(channel)):
        waive_charge(api, salon.owner, ticket_id)

    assert get_resource_channel(Resource.SALON_ORDERS, salon.id) in channels
