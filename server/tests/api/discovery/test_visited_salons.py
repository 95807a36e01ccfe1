from datetime import date

from plait.enums import SalonStatus
from plait.models.salons import Branch, Salon
from tests.support.api_client import select_fields
from tests.support.orders import pay_order
from tests.support.queue import QueueDriver
from tests.support.statements import count_statements


def list_salons(api, customer):
    return api.get(customer, "/me/salons").raise_for_status().json()


def create_done_ticket(queue, customer, stylist=None):
    ticket = queue.create_serving_ticket(customer, stylist=stylist)
    queue.send_action(ticket, "complete").raise_for_status()


def test_waiting_ticket_and_open_order_are_not_visits(api, queue, customer, order):
    queue.create_ticket(customer)

    assert list_salons(api, customer) == []


def test_visit_of_another_customer_is_omitted(api, factory, queue, customer):
    create_done_ticket(queue, factory.create_customer())

    assert list_salons(api, customer) == []


def test_three_salons_are_listed_by_last_visit(api, clock, factory, customer):
    salons = {name: factory.create_salon(name=name) for name in "ABCD"}
    for name in "ABCDB":
        create_done_ticket(QueueDriver(api, factory, salons[name]), customer)
        clock.advance_time(minutes=1)

    assert [salon["name"] for salon in list_salons(api, customer)] == ["B", "D", "C"]


def test_salon_is_listed_once_at_the_branch_of_the_last_visit(
    api, clock, factory, salon, queue, customer
):
    branch = factory.create_branch(salon)
    create_done_ticket(queue, customer)
    clock.advance_time(minutes=1)

    create_done_ticket(QueueDriver(api, factory, salon, branch), customer)

    assert [row["branchId"] for row in list_salons(api, customer)] == [branch.id]


def test_deactivated_branch_is_replaced_by_an_active_one(api, factory, salon, queue, customer):
    create_done_ticket(queue, customer)
    branch = factory.create_branch(salon)
    factory.update_row(Branch, salon.branch.id, active=False)

    assert [row["branchId"] for row in list_salons(api, customer)] == [branch.id]


def test_status_holds_the_current_wait(api, queue, customer):
    create_done_ticket(queue, customer)
    queue.create_ticket()

    [row] = list_salons(api, customer)

    assert select_fields(row["status"], "waitingCount", "nextCallMin") == (1, 45)


def test_last_stylist_is_available_only_on_shift(api, factory, salon, queue, customer):
    stylist = factory.create_staff(salon)
    create_done_ticket(queue, customer, stylist)
    [on_shift_row] = list_salons(api, customer)

    queue.set_shift(stylist, is_on_shift=False)

    [off_shift_row] = list_salons(api, customer)
    assert on_shift_row["lastStylist"] == {"displayName": "Maya", "isAvailable": True}
    assert off_shift_row["lastStylist"] == {"displayName": "Maya", "isAvailable": False}


def test_paid_order_without_a_ticket_sets_the_last_stylist(api, clock, factory, salon, queue):
    customer = factory.create_customer(balance_cents=6000)
    create_done_ticket(queue, customer, factory.create_staff(salon))
    clock.advance_time(days=1)

    pay_order(api, customer, factory.create_order(salon, customer).id).raise_for_status()

    assert list_salons(api, customer)[0]["lastStylist"]["displayName"] == "Camille"


def test_removed_stylist_is_omitted(api, factory, salon, queue, customer):
    stylist = factory.create_staff(salon)
    create_done_ticket(queue, customer, stylist)

    api.delete(salon.owner, f"/staff/{stylist.staff_id}").raise_for_status()

    assert list_salons(api, customer)[0]["lastStylist"] is None


def test_uses_left_sums_the_usable_cards_of_that_salon(api, factory, salon, queue, customer):
    create_done_ticket(queue, customer)
    factory.create_service_card(salon, customer, uses_left=1)
    factory.create_service_card(salon, customer, uses_left=3, expires_at=date(2027, 1, 11))
    factory.create_service_card(salon, customer, expires_at=date(2027, 1, 10))
    factory.create_service_card(salon, customer, closed_at=factory.now)
    factory.create_service_card(factory.create_salon(), customer)

    assert [row["usesLeft"] for row in list_salons(api, customer)] == [4]


def test_suspended_salon_is_omitted(api, factory, salon, queue, customer):
    create_done_ticket(queue, customer)
    factory.update_row(Salon, salon.id, status=SalonStatus.SUSPENDED)

    assert list_salons(api, customer) == []


def test_blocked_salon_is_omitted(api, queue, customer, order):
    create_done_ticket(queue, customer)

    api.post(customer, f"/orders/{order.id}/decline", {"wasAbsent": True}).raise_for_status()

    assert list_salons(api, customer) == []


def test_statement_count_does_not_grow_with_the_salons(api, context, factory, queue, customer):
    create_done_ticket(queue, customer)
    initial_count = count_statements(context, lambda: list_salons(api, customer))
    for _ in range(2):
        salon = factory.create_salon()
        factory.create_service_card(salon, customer)
        create_done_ticket(QueueDriver(api, factory, salon), customer)

    assert count_statements(context, lambda: list_salons(api, customer)) == initial_count
