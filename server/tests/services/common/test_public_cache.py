from itertools import count

import pytest

from plait.interfaces import ALL_CHANNELS
from plait.public_cache import ENTRY_LIFETIME_SECONDS, CacheEntry, PublicCache


@pytest.fixture
def cache(clock):
    return PublicCache(timer=lambda: clock.get_current_time().timestamp())


@pytest.fixture
def get_load_number(cache):
    """Return a function that reads a key, whose value is the number of the load that made it."""
    load_numbers = count(1)

    def get_value(key, during_load=lambda: None):
        def load_entries(keys):
            entries = {key: CacheEntry(next(load_numbers), [f"channel:{key}"])}
            during_load()
            return entries

        return cache.get_values("numbers", [key], load_entries)[key]

    return get_value


def test_event_evicts_only_the_entries_of_its_channel(cache, get_load_number):
    assert [get_load_number("a"), get_load_number("b")] == [1, 2]

    cache.evict_channel("channel:a")

    assert [get_load_number("a"), get_load_number("b")] == [3, 2]


def test_reload_signal_evicts_every_entry(cache, get_load_number):
    get_load_number("a")

    cache.evict_channel(ALL_CHANNELS)

    assert get_load_number("a") == 2


@pytest.mark.parametrize(
    ("channel", "expected_number"), [("channel:a", 2), (ALL_CHANNELS, 2), ("channel:b", 1)]
)
def test_load_is_discarded_only_when_its_channel_is_evicted_meanwhile(
    cache, get_load_number, channel, expected_number
):
    get_load_number("a", during_load=lambda: cache.evict_channel(channel))

    assert get_load_number("a") == expected_number


def test_slow_load_does_not_replace_one_that_started_after_the_eviction(cache, get_load_number):
    def evict_and_reload():
        cache.evict_channel("channel:a")
        get_load_number("a")

    get_load_number("a", during_load=evict_and_reload)

    assert get_load_number("a") == 2


@pytest.mark.parametrize(
    ("age_seconds", "expected_number"),
    [(ENTRY_LIFETIME_SECONDS - 1, 1), (ENTRY_LIFETIME_SECONDS, 2)],
)
def test_entry_expires_without_an_event(clock, get_load_number, age_seconds, expected_number):
    get_load_number("a")

    clock.advance_time(seconds=age_seconds)

    assert get_load_number("a") == expected_number


def test_only_uncached_keys_are_loaded(cache, get_load_number):
    get_load_number("a")

    values = cache.get_values(
        "numbers", ["a", "b"], lambda keys: {key: CacheEntry(keys, []) for key in keys}
    )

    assert values == {"a": 1, "b": ["b"]}
