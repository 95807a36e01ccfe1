import calendar
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import permutations
from typing import TypedDict
from zoneinfo import ZoneInfo

from plait.rules.branch_time import get_local_date

LOOKAHEAD_DAYS = 7
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


class OpeningInterval(TypedDict):
    """`weekday` 1 is Monday; times are "HH:MM". `closes_at <= opens_at` ends on the next day."""

    weekday: int
    opens_at: str
    closes_at: str


@dataclass(frozen=True)
class OpeningStatus:
    is_open: bool
    # The next closing or opening in local time; None when there is none within LOOKAHEAD_DAYS.
    changes_at: datetime | None


def get_opening_status(
    hours: Sequence[OpeningInterval], closed_dates: Collection[str], time_zone: str, now: datetime
) -> OpeningStatus:
    """Return the status at `now`. Opening is inclusive, closing exclusive."""
    today = get_local_date(now, time_zone)
    open_until: datetime | None = None
    for start, end in _iterate_periods(hours, closed_dates, ZoneInfo(time_zone), today):
        if end <= (open_until or now):
            continue
        if start > (open_until or now):
            return OpeningStatus(is_open=open_until is not None, changes_at=open_until or start)
        open_until = end

    if open_until and open_until - now > timedelta(days=LOOKAHEAD_DAYS):
        return OpeningStatus(is_open=True, changes_at=None)
    return OpeningStatus(is_open=open_until is not None, changes_at=open_until)


def find_overlap(
    hours: Sequence[OpeningInterval],
) -> tuple[OpeningInterval, OpeningInterval] | None:
    """Return an interval and another that starts during it. Sunday night runs into Monday."""
    for interval, other in permutations(hours, 2):
        offset_min = (_get_start_minute(other) - _get_start_minute(interval)) % MINUTES_PER_WEEK
        if offset_min < _get_duration_min(interval):
            return interval, other
    return None


def format_interval(interval: OpeningInterval) -> str:
    weekday_name = calendar.day_name[interval["weekday"] - 1]
    return f"{weekday_name} {interval['opens_at']} to {interval['closes_at']}"


def _get_start_minute(interval: OpeningInterval) -> int:
    """Return the minutes from Monday 00:00 to the opening."""
    return (interval["weekday"] - 1) * MINUTES_PER_DAY + _parse_minutes(interval["opens_at"])


def _get_duration_min(interval: OpeningInterval) -> int:
    difference = _parse_minutes(interval["closes_at"]) - _parse_minutes(interval["opens_at"])
    return difference % MINUTES_PER_DAY or MINUTES_PER_DAY


def _parse_minutes(time_of_day: str) -> int:
    parsed_time = time.fromisoformat(time_of_day)
    return parsed_time.hour * 60 + parsed_time.minute


def _iterate_periods(
    hours: Sequence[OpeningInterval], closed_dates: Collection[str], zone: ZoneInfo, today: date
) -> Iterator[tuple[datetime, datetime]]:
    """Yield `(start, end)` in start order, from yesterday, whose last period may still run."""
    sorted_hours = sorted(hours, key=lambda interval: interval["opens_at"])
    for day_offset in range(-1, LOOKAHEAD_DAYS + 1):
        day = today + timedelta(days=day_offset)
        if day.isoformat() in closed_dates:
            continue
        for interval in sorted_hours:
            if interval["weekday"] == day.isoweekday():
                start = datetime.combine(day, time.fromisoformat(interval["opens_at"]), zone)
                end = datetime.combine(day, time.fromisoformat(interval["closes_at"]), zone)
                yield start, end if end > start else end + timedelta(days=1)
