import asyncio

import pytest

from plait.integrations.rate_limiter import WindowRateLimiter


@pytest.fixture
def limiter(clock):
    return WindowRateLimiter(redis_url=None, timer=lambda: clock.get_current_time().timestamp())


def count_acquired_slots(limiter, attempt_count, limit_name="upload", key="network"):
    async def acquire_slots():
        return [await limiter.acquire_slot(limit_name, key) for _ in range(attempt_count)]

    return sum(asyncio.run(acquire_slots()))


def test_window_ends_a_minute_after_its_first_request_despite_later_ones(limiter, clock):
    assert count_acquired_slots(limiter, 1) == 1
    clock.advance_time(seconds=59)
    assert count_acquired_slots(limiter, 70) == 59

    clock.advance_time(seconds=1)

    assert count_acquired_slots(limiter, 70) == 60


def test_hourly_window_outlasts_a_minute(limiter, clock):
    count_acquired_slots(limiter, 300, "invitation")

    clock.advance_time(minutes=59)

    assert count_acquired_slots(limiter, 1, "invitation") == 0


def test_each_limit_and_key_has_its_own_count(limiter):
    count_acquired_slots(limiter, 300)

    assert count_acquired_slots(limiter, 1, key="other network") == 1
    assert count_acquired_slots(limiter, 1, "invitation") == 1
