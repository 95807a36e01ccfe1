from functools import partial
from operator import call

from plait.models.orders import ServiceCard
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.orders import issue_card


def test_guest_moves_to_exactly_one_account(members, factory, salon):
    guest = factory.create_guest(salon)
    customers = [factory.create_customer() for _ in range(6)]

    responses = run_concurrently(lambda customer: members.link_guest(guest.id, customer), customers)

    assert count_outcomes(responses) == {"success": 1, "not_found": 5}


def test_opposite_merges_leave_one_guest_with_both_cards(members, factory, salon):
    guests = [factory.create_guest(salon) for _ in range(2)]
    guest_ids = [factory.create_service_card(salon, guest).user_id for guest in guests]

    run_concurrently(lambda ids: members.merge_guests(*ids), [guest_ids, guest_ids[::-1]])

    assert len(members.find_member("Odile")["serviceCards"]) == 2


def test_card_sold_during_a_link_is_never_left_on_the_guest(members, api, factory, salon, customer):
    guest = factory.create_guest(salon)
    body = {"shortCode": members.issue_code(customer)}
    link = partial(members.send_request, "POST", f"/guests/{guest.id}/link", body)

    responses = run_concurrently(call, [link, *[partial(issue_card, api, salon, guest)] * 6])

    assert responses[0].is_success
    assert set(count_outcomes(responses)) <= {"success", "not_found"}
    assert factory.list_rows(ServiceCard, user_id=guest.id) == []
