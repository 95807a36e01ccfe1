"""One worker's cache of public data. `services/discovery/cache.py` is its only reader."""

import time
from collections.abc import Callable, Collection, Hashable, Mapping
from dataclasses import dataclass
from threading import Lock
from typing import Any, Generic, NamedTuple, TypeVar
from weakref import WeakValueDictionary

from cachetools import TTLCache

from plait.interfaces import ALL_CHANNELS

# A city of 2,000 branches has up to 6,000 entries.
MAX_ENTRY_COUNT = 10_000
# Bounds the effect of a write that publishes no event, such as one made in a SQL client.
ENTRY_LIFETIME_SECONDS = 600

KeyT = TypeVar("KeyT", bound=Hashable)
ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class CacheEntry(Generic[ValueT]):
    # Shared between threads, so never modified.
    value: ValueT
    # An event on any of these evicts the entry.
    channels: Collection[str]


class _StoredEntry(NamedTuple):
    value: Any
    # The only strong references to the values of `_keys_by_channel`.
    key_sets: list[set[Hashable]]


class PublicCache:
    def __init__(self, timer: Callable[[], float] = time.monotonic) -> None:
        self._lock = Lock()
        self._entries: TTLCache[Hashable, _StoredEntry] = TTLCache(
            MAX_ENTRY_COUNT, ENTRY_LIFETIME_SECONDS, timer
        )
        self._keys_by_channel: WeakValueDictionary[str, set[Hashable]] = WeakValueDictionary()
        # For each load in progress, the channels that were evicted since it started.
        self._evictions_by_load: dict[object, set[str]] = {}

    def get_values(
        self,
        namespace: Hashable,
        keys: Collection[KeyT],
        load_entries: Callable[[list[KeyT]], Mapping[KeyT, CacheEntry[ValueT]]],
    ) -> dict[KeyT, ValueT]:
        """Return the value of each key. One call to `load_entries` loads the missing ones."""
        with self._lock:
            values: dict[KeyT, ValueT] = {
                key: entry.value for key in keys if (entry := self._entries.get((namespace, key)))
            }
        if missing_keys := [key for key in keys if key not in values]:
            values |= self._load_values(namespace, lambda: load_entries(missing_keys))
        return values

    def evict_channel(self, channel: str, _payload: str | None = None) -> None:
        """An `EventListener`. `ALL_CHANNELS` evicts every entry."""
        with self._lock:
            for evicted_channels in self._evictions_by_load.values():
                evicted_channels.add(channel)
            for key in self._keys_by_channel.pop(channel, ()):
                self._entries.pop(key, None)

    def _load_values(
        self, namespace: Hashable, load_entries: Callable[[], Mapping[KeyT, CacheEntry[ValueT]]]
    ) -> dict[KeyT, ValueT]:
        """An entry that is evicted during its load may predate the write, so it is not stored."""
        load_id = object()
        with self._lock:
            evicted_channels = self._evictions_by_load.setdefault(load_id, set())
        try:
            entries = load_entries()
            with self._lock:
                for key, entry in entries.items():
                    channels = {ALL_CHANNELS, *entry.channels}
                    if channels.isdisjoint(evicted_channels):
                        self._store_value((namespace, key), entry.value, channels)
        finally:
            with self._lock:
                del self._evictions_by_load[load_id]
        return {key: entry.value for key, entry in entries.items()}

    def _store_value(self, key: Hashable, value: object, channels: set[str]) -> None:
        key_sets = [self._keys_by_channel.setdefault(channel, set()) for channel in channels]
        for keys in key_sets:
            keys.add(key)
        self._entries[key] = _StoredEntry(value, key_sets)
