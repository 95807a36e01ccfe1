"""A ticket's services and stylist, at the join and in later edits."""

import pytest

from plait.enums import ServiceCategory
from plait.models.salons import Service, StaffPrice
from tests.support.api_client import select_fields
from tests.support.orders import send_order


@pytest.fixture
def colour(factory, salon):
    return factory.create_service(salon, name="Balayage", category=ServiceCategory.COLORING)


@pytest.fixture
def barber(factory, salon):
    return factory.create_staff(salon, categories=[ServiceCategory.WASH_CUT_BLOWDRY])


def list_service_names(ticket):
    return [service["name"] for service in ticket["services"]]


def test_ticket_lists_each_of_its_services_once(queue, salon, colour):
    ticket = queue.create_ticket(extraServiceIds=[colour.id, salon.service.id])

    assert list_service_names(ticket) == ["Cut", "Balayage"]


def test_fourth_service_is_invalid(queue, factory, salon, customer):
    service_ids = [factory.create_service(salon, name=name).id for name in "ABC"]

    assert queue.join_queue(customer, extraServiceIds=service_ids).status_code == 422


def test_ticket_shows_the_prices_of_its_stylist(queue, factory, salon, barber):
    prices = {"price_cents": 9000, "member_price_cents": 7000}
    factory.insert_row(StaffPrice(service_id=salon.service.id, staff_id=barber.staff_id, **prices))

    [service] = queue.create_ticket(preferredStaffId=barber.staff_id)["services"]

    assert select_fields(service, "priceCents", "memberPriceCents") == (9000, 7000)


def test_preferred_stylist_must_do_every_service(queue, customer, colour, barber):
    response = queue.join_queue(
        customer, extraServiceIds=[colour.id], preferredStaffId=barber.staff_id
    )

    assert response.json()["code"] == "stylist_lacks_category"


def test_front_desk_is_absent_from_the_preview_but_can_be_called(queue, factory, salon):
    receptionist = factory.create_staff(salon, categories=[])

    assert [stylist["displayName"] for stylist in queue.get_preview()["stylists"]] == ["Camille"]
    assert queue.create_called_ticket(stylist=receptionist)["calledStaffName"] == "Maya"


def test_service_that_no_stylist_on_shift_does_has_no_window(queue, salon, colour, barber):
    queue.set_shift(barber)

    assert queue.get_preview(serviceIds=[salon.service.id])["callWindow"]["waitMin"] == 0
    assert queue.get_preview(serviceIds=[colour.id])["callWindow"] is None
    assert queue.create_ticket(serviceId=colour.id)["noWindowReason"] == "no_stylist_for_service"


def test_stylists_next_ticket_is_the_first_one_that_they_can_take(queue, salon, colour, barber):
    queue.set_shift(barber)
    queue.create_ticket(serviceId=colour.id)
    queue.create_ticket(preferredStaffId=salon.owner.staff_id)
    ticket = queue.create_ticket()

    ticket_ids = [stylist["nextTicketId"] for stylist in queue.get_console()["stylists"]]

    assert ticket_ids == [None, ticket["id"]]


def test_edit_replaces_the_services_and_keeps_the_stylist(queue, salon, colour):
    ticket = queue.create_ticket(preferredStaffId=salon.owner.staff_id)

    ticket = queue.update_ticket(ticket, serviceIds=[colour.id]).json()

    assert (list_service_names(ticket), ticket["preferredStaffName"]) == (["Balayage"], "Camille")
    assert queue.reload_ticket(ticket) == ticket


def test_edit_keeps_the_price_of_a_service_that_stays(queue, factory, salon, colour):
    ticket = queue.create_serving_ticket()
    factory.update_row(Service, salon.service.id, price_cents=9900, active=False)

    ticket = queue.update_ticket(ticket, serviceIds=[colour.id, salon.service.id]).json()

    assert select_fields(ticket["services"][1], "name", "priceCents") == ("Cut", 8000)


def test_edit_to_a_service_that_the_preferred_stylist_lacks_needs_another_stylist(
    queue, colour, barber
):
    ticket = queue.create_ticket(preferredStaffId=barber.staff_id)

    refusal = queue.update_ticket(ticket, serviceIds=[colour.id]).json()
    ticket = queue.update_ticket(ticket, serviceIds=[colour.id], preferredStaffId=None).json()

    assert refusal["code"] == "stylist_lacks_category"
    assert ticket["preferredStaffName"] is None


def test_edit_moves_a_serving_ticket_to_another_stylist(queue, barber):
    response = queue.update_ticket(queue.create_serving_ticket(), colleagueStaffId=barber.staff_id)

    assert select_fields(response.json(), "status", "calledStaffName") == ("serving", "Maya")


def test_services_of_a_billed_ticket_cannot_be_edited(api, queue, salon, customer, colour):
    ticket = queue.create_serving_ticket(customer)
    send_order(api, salon, customer).raise_for_status()

    response = queue.update_ticket(ticket, serviceIds=[colour.id])

    assert response.json()["code"] == "ticket_services_billed"
    assert queue.get_console()["entries"][0]["isBilled"]


def test_closed_ticket_cannot_be_edited(queue, colour):
    ticket = queue.send_action(queue.create_called_ticket(), "complete").json()

    assert queue.update_ticket(ticket, serviceIds=[colour.id]).json()["code"] == "ticket_closed"
