import pytest
from sqlalchemy import update

from plait.models.members import Member
from plait.models.salons import Branch
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields
from tests.support.queue import QueueDriver
from tests.support.wallet import get_summary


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


def test_queued_member_gets_a_push_and_the_ticket(api, queue, context, member):
    register_push_token(api, member)

    ticket = queue.add_walk_in(userId=member.id).json()

    [push] = context.push_sender.messages
    assert push.title == "Atelier Lune added you to its queue"
    assert ticket["isAddedByStaff"]
    assert get_summary(api, member)["activeTicket"] == ticket


def test_member_who_left_cannot_be_queued_in_the_salon_until_the_next_day(
    api, queue, factory, salon, member, clock
):
    ticket = queue.add_walk_in(userId=member.id).json()
    api.post(member, f"/tickets/{ticket['id']}/cancel")
    other_queue = QueueDriver(api, factory, salon, factory.create_branch(salon))

    assert other_queue.add_walk_in(userId=member.id).json()["code"] == "member_must_join"
    clock.advance_time(days=1)
    assert other_queue.add_walk_in(userId=member.id).status_code == 201


def test_member_whom_staff_removed_can_be_queued_again(queue, member):
    queue.send_action(queue.add_walk_in(userId=member.id).json(), "remove", reason="Mistake")

    assert queue.add_walk_in(userId=member.id).status_code == 201


def test_member_who_blocked_the_salon_cannot_be_queued_until_they_join(api, queue, factory, member):
    statement = update(Member).values(is_salon_blocked=True)
    factory.run_transaction(lambda work: work.session.execute(statement))
    assert queue.add_walk_in(userId=member.id).json()["code"] == "member_must_join"

    api.post(member, f"/tickets/{queue.create_ticket(member)['id']}/cancel")

    assert queue.add_walk_in(userId=member.id).status_code == 201


def test_refusal_for_a_member_queued_elsewhere_omits_the_other_salon(api, queue, factory, member):
    QueueDriver(api, factory, factory.create_salon(name="Maison Ocre")).create_ticket(member)

    refusal = queue.add_walk_in(userId=member.id).json()

    assert refusal["code"] == "member_queued_elsewhere"
    assert "Maison Ocre" not in str(refusal)


@pytest.mark.parametrize("fields", [{}, {"displayName": " "}])
def test_new_walk_in_needs_a_name(queue, fields):
    assert "displayName" in queue.add_walk_in(**fields).json()["fieldErrors"]


def test_staff_can_add_a_walk_in_outside_opening_hours(queue, factory, salon):
    factory.update_row(Branch, salon.branch.id, hours=[])

    assert queue.add_walk_in(displayName="Odile").status_code == 201


def test_deactivated_branch_takes_no_walk_in(queue, factory, salon):
    factory.update_row(Branch, salon.branch.id, active=False)

    assert queue.add_walk_in(displayName="Odile").json()["code"] == "branch_deactivated"
