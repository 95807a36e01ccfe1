import pytest

from plait.rules.call_forecast import (
    VisitInProgress,
    WaitingTicket,
    estimate_duration,
    forecast_calls,
)

PERM_JUST_STARTED = VisitInProgress("maya", expected_min=120, elapsed_min=5)


def forecast_waits(staff_ids, visits, tickets):
    return [forecast.wait_min for forecast in forecast_calls(staff_ids, visits, tickets)]


def test_window_contains_the_end_of_the_visit_in_progress():
    [forecast] = forecast_calls(["maya"], [PERM_JUST_STARTED], [WaitingTicket(30)])

    assert forecast.earliest_min < 115 < forecast.latest_min


def test_each_ticket_goes_to_the_first_free_stylist():
    tickets = [WaitingTicket(60), WaitingTicket(20), WaitingTicket(50), WaitingTicket(10)]

    assert forecast_waits(["maya", "theo"], [], tickets) == [0, 0, 20, 60]


def test_ticket_waits_for_its_preferred_stylist_while_later_tickets_pass():
    tickets = [WaitingTicket(30, "maya"), WaitingTicket(30)]

    assert forecast_waits(["maya", "theo"], [PERM_JUST_STARTED], tickets) == [115, 0]


def test_preference_for_a_stylist_off_shift_is_ignored():
    assert forecast_waits(["maya"], [PERM_JUST_STARTED], [WaitingTicket(30, "lou")]) == [115]


def test_one_stylist_is_assumed_when_nobody_is_on_shift():
    assert forecast_waits([], [], [WaitingTicket(30), WaitingTicket(30)]) == [0, 30]


@pytest.mark.parametrize(("elapsed_min", "expected_wait_min"), [(50, 6), (300, 0)])
def test_overrunning_visit_takes_more_time_until_it_is_implausible(elapsed_min, expected_wait_min):
    visit = VisitInProgress("maya", expected_min=40, elapsed_min=elapsed_min)

    assert forecast_waits(["maya"], [visit], [WaitingTicket(30)]) == [expected_wait_min]


@pytest.mark.parametrize(("sample_count", "expected_min"), [(0, 30), (2, 35), (18, 39)])
def test_duration_moves_from_the_listed_towards_the_measured_time(sample_count, expected_min):
    assert estimate_duration(30, [40] * sample_count) == expected_min


@pytest.mark.parametrize("measured_min", [0, 1, 240])
def test_forgotten_serve_or_complete_does_not_change_the_duration(measured_min):
    assert estimate_duration(30, [measured_min] * 10) == 30
