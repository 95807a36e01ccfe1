from datetime import date, datetime, timedelta

import pytest

from plait.rules.branch_time import get_branch_day, get_branch_day_start


@pytest.mark.parametrize(
    ("instant", "expected_day"),
    [("2027-01-12T03:59+01:00", date(2027, 1, 11)), ("2027-01-12T04:00+01:00", date(2027, 1, 12))],
)
def test_branch_day_starts_at_four_local_time(instant, expected_day):
    assert get_branch_day(datetime.fromisoformat(instant), "Europe/Paris") == expected_day


def test_branch_day_is_23_hours_long_when_daylight_saving_starts():
    start = get_branch_day_start(date(2027, 3, 27), "Europe/Paris")
    end = get_branch_day_start(date(2027, 3, 28), "Europe/Paris")

    assert end - start == timedelta(hours=23)
