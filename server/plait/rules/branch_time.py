"""Conversions between instants and a branch's local calendar."""

from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

BRANCH_DAY_START = time(4, 0)


def convert_to_local_time(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone))


def get_local_date(instant: datetime, time_zone: str) -> date:
    """Return the calendar date, which governs coupon validity and service card expiry."""
    return convert_to_local_time(instant, time_zone).date()


# A list of branches asks for the same instant and time zone once for each stylist.
@lru_cache(maxsize=64)
def get_branch_day(instant: datetime, time_zone: str) -> date:
    """Return the business day, which governs ticket numbers and revenue."""
    local_time = convert_to_local_time(instant, time_zone)
    if local_time.time() < BRANCH_DAY_START:
        return local_time.date() - timedelta(days=1)
    return local_time.date()


def get_branch_day_start(branch_day: date, time_zone: str) -> datetime:
    return datetime.combine(branch_day, BRANCH_DAY_START, ZoneInfo(time_zone)).astimezone(UTC)
