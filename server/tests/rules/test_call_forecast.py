import pytest

from plait.enums import ServiceCategory
from plait.rules.call_forecast import (
    StylistOnShift,
    VisitInProgress,
    WaitingTicket,
    estimate_duration,
    forecast_calls,
)

PERM_JUST_STARTED = VisitInProgress("maya", expected_min=120, elapsed_min=5)
CUT, COLOR = frozenset([ServiceCategory.WASH_CUT_BLOWDRY]), frozenset([ServiceCategory.COLORING])
MAYA, THEO = StylistOnShift("maya"), StylistOnShift("theo")


def forecast_waits(stylists, visits, tickets):
    forecasts = forecast_calls(stylists, visits, tickets)
    return [forecast and round(forecast.wait_min) for forecast in forecasts]


def test_window_contains_the_end_of_the_visit_in_progress():
    [forecast] = forecast_calls([MAYA], [PERM_JUST_STARTED], [WaitingTicket(30)])

    assert forecast.earliest_min < 115 < forecast.latest_min


def test_each_ticket_goes_to_the_first_free_stylist():
    tickets = [WaitingTicket(60), WaitingTicket(20), WaitingTicket(50), WaitingTicket(10)]

    assert forecast_waits([MAYA, THEO], [], tickets) == pytest.approx([0, 0, 20, 60], rel=0.05)


def test_ticket_waits_for_its_preferred_stylist_while_later_tickets_pass():
    tickets = [WaitingTicket(30, "maya"), WaitingTicket(30)]

    assert forecast_waits([MAYA, THEO], [PERM_JUST_STARTED], tickets) == [115, 0]


def test_ticket_for_a_stylist_off_shift_has_no_forecast_and_delays_no_other():
    assert forecast_waits([MAYA], [], [WaitingTicket(30, "lou"), WaitingTicket(30)]) == [None, 0]


@pytest.mark.parametrize("stylists", [[], [StylistOnShift("desk", frozenset())]])
def test_ticket_has_no_forecast_without_a_stylist(stylists):
    assert forecast_waits(stylists, [], [WaitingTicket(30)]) == [None]


def test_ticket_waits_for_a_stylist_with_all_of_its_categories():
    tickets = [WaitingTicket(30, categories=CUT | COLOR), WaitingTicket(30, categories=CUT)]
    stylists = [MAYA, StylistOnShift("theo", CUT)]

    assert forecast_waits(stylists, [PERM_JUST_STARTED], tickets) == [115, 0]


@pytest.mark.parametrize(("other_categories", "expected_wait_min"), [(COLOR, 0), (CUT, None)])
def test_two_stylists_can_cover_the_categories_together(other_categories, expected_wait_min):
    stylists = [StylistOnShift("maya", CUT), StylistOnShift("lou", other_categories)]
    ticket = WaitingTicket(30, categories=CUT | COLOR)

    assert forecast_waits(stylists, [], [ticket]) == [expected_wait_min]


def test_break_delays_the_stylists_tickets():
    stylist = StylistOnShift("maya", break_min=15)

    assert forecast_waits([stylist], [], [WaitingTicket(30), WaitingTicket(30)]) == [15, 45]


def test_later_tickets_pass_an_absent_customer_only_until_they_return():
    tickets = [WaitingTicket(30, absence_min=10), WaitingTicket(20), WaitingTicket(20)]

    assert forecast_waits([MAYA], [], tickets) == pytest.approx([20, 0, 50], rel=0.05)


def test_customer_who_returns_before_a_stylist_is_free_stays_first():
    tickets = [WaitingTicket(30, absence_min=10), WaitingTicket(20)]

    assert forecast_waits([MAYA], [PERM_JUST_STARTED], tickets) == [115, 145]


@pytest.mark.parametrize(("elapsed_min", "expected_wait_min"), [(50, 6), (300, 0)])
def test_overrunning_visit_takes_more_time_until_it_is_implausible(elapsed_min, expected_wait_min):
    visit = VisitInProgress("maya", expected_min=40, elapsed_min=elapsed_min)

    assert forecast_waits([MAYA], [visit], [WaitingTicket(30)]) == [expected_wait_min]


@pytest.mark.parametrize(("sample_count", "expected_min"), [(0, 30), (2, 35), (18, 39)])
def test_duration_moves_from_the_listed_towards_the_measured_time(sample_count, expected_min):
    assert estimate_duration(30, [40] * sample_count) == expected_min


@pytest.mark.parametrize("measured_min", [0, 1, 240])
def test_outlier_samples_do_not_change_the_duration(measured_min):
    assert estimate_duration(30, [measured_min] * 10) == 30
