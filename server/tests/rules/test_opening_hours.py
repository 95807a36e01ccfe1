from datetime import datetime

import pytest

from plait.rules.opening_hours import OpeningStatus, get_opening_status
from tests.support.factory import ALWAYS_OPEN

FRIDAY_NIGHT = [{"weekday": 5, "opens_at": "18:00", "closes_at": "02:00"}]


def parse_paris_time(local_time):
    return datetime.fromisoformat(f"{local_time}+01:00")


def get_status(hours, local_time, closed_dates=()):
    return get_opening_status(hours, closed_dates, "Europe/Paris", parse_paris_time(local_time))


@pytest.mark.parametrize(
    ("local_time", "expected_open"),
    [
        ("2027-01-15T17:59", False),
        ("2027-01-15T18:00", True),
        ("2027-01-16T01:59", True),
        ("2027-01-16T02:00", False),
    ],
)
def test_opening_is_inclusive_and_closing_is_exclusive(local_time, expected_open):
    assert get_status(FRIDAY_NIGHT, local_time).is_open is expected_open


def test_closed_branch_reports_its_next_opening():
    status = get_status(FRIDAY_NIGHT, "2027-01-16T02:00")

    assert status.changes_at == parse_paris_time("2027-01-22T18:00")


def test_closed_date_removes_the_interval_that_starts_on_it():
    assert not get_status(FRIDAY_NIGHT, "2027-01-16T01:00", ["2027-01-15"]).is_open


def test_adjacent_intervals_report_the_final_closing():
    hours = [*FRIDAY_NIGHT, {"weekday": 5, "opens_at": "09:00", "closes_at": "18:00"}]

    assert get_status(hours, "2027-01-15T10:00").changes_at == parse_paris_time("2027-01-16T02:00")


def test_branch_that_never_closes_reports_no_change():
    assert get_status(ALWAYS_OPEN, "2027-01-15T23:59") == OpeningStatus(True, changes_at=None)
