import pytest

from plait.models.salons import Branch
from tests.support.api_client import select_fields


def test_walk_in_shares_the_queue_as_a_guest(queue):
    queue.create_ticket()

    queue.add_walk_in(displayName="Odile", phone="06 12 34 56 78")

    entry = queue.get_console()["entries"][-1]
    assert select_fields(entry, "number", "displayName", "isGuest") == (2, "Odile", True)


def test_staff_can_add_a_walk_in_to_a_paused_queue(queue):
    queue.set_pause(paused=True)

    assert queue.add_walk_in(displayName="Odile").status_code == 201


def test_existing_guest_holds_one_ticket_at_a_time(queue, factory, salon):
    guest = factory.create_guest(salon)

    assert queue.add_walk_in(userId=guest.id).status_code == 201
    assert queue.add_walk_in(userId=guest.id).json()["code"] == "guest_already_queued"


def test_guest_of_another_salon_is_not_found(queue, factory):
    guest = factory.create_guest(factory.create_salon())

    assert queue.add_walk_in(userId=guest.id).status_code == 404


def test_staff_cannot_queue_an_account_holder(queue, factory, salon, customer):
    factory.create_member(salon, customer)

    assert queue.add_walk_in(userId=customer.id).json()["code"] == "walk_in_has_account"


@pytest.mark.parametrize("fields", [{}, {"displayName": " "}])
def test_new_walk_in_needs_a_name(queue, fields):
    assert "displayName" in queue.add_walk_in(**fields).json()["fieldErrors"]


def test_staff_can_add_a_walk_in_outside_opening_hours(queue, factory, salon):
    factory.update_row(Branch, salon.branch.id, hours=[])

    assert queue.add_walk_in(displayName="Odile").status_code == 201


def test_deactivated_branch_takes_no_walk_in(queue, factory, salon):
    factory.update_row(Branch, salon.branch.id, active=False)

    assert queue.add_walk_in(displayName="Odile").json()["code"] == "branch_deactivated"
