import pytest


@pytest.fixture(autouse=True)
def owner_break(queue, salon):
    queue.set_shift(salon.owner)
    queue.start_break(salon.owner, 30).raise_for_status()


def get_break_end(queue):
    return queue.get_console()["stylists"][0]["breakEndsAt"]


def test_break_moves_the_window_but_not_the_eta(queue):
    ticket = queue.create_ticket()

    assert (ticket["etaMin"], ticket["callWindowReason"]) == (0, "stylist_on_break")
    assert queue.get_console()["entries"][0]["expectedCallAt"] == "2027-01-11T12:30:00+01:00"


def test_break_ends_by_the_clock(queue, clock):
    assert get_break_end(queue) == "2027-01-11T12:30:00+01:00"

    clock.advance_time(minutes=30)

    assert get_break_end(queue) is None


def test_break_can_be_ended_early(api, queue, salon):
    api.delete(salon.owner, f"/branches/{salon.branch.id}/breaks/{salon.owner.staff_id}")

    assert get_break_end(queue) is None


def test_call_ends_the_stylists_break(queue):
    queue.create_called_ticket()

    assert get_break_end(queue) is None


def test_break_of_another_length_is_invalid(queue, salon):
    assert queue.start_break(salon.owner, 20).status_code == 422


def test_stylist_off_shift_cannot_start_a_break(queue, factory, salon):
    assert queue.start_break(factory.create_staff(salon), 15).json()["code"] == "stylist_off_shift"


def test_break_of_a_busy_stylist_follows_the_visit(queue, salon, clock):
    ticket = queue.create_serving_ticket()
    queue.start_break(salon.owner, 15)
    assert (get_break_end(queue), queue.get_console()["nextCallMin"]) == (None, 60)

    clock.advance_time(minutes=50)
    queue.send_action(ticket, "complete")

    assert get_break_end(queue) == "2027-01-11T13:05:00+01:00"
