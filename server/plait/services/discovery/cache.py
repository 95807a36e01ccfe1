"""Puts a loader behind the public cache.

A cached value must stay valid as time passes: compute what follows the clock from it, per request.
Its channels are those that `change_tracking` publishes for the rows that the loader reads.
"""

from collections.abc import Callable, Collection, Mapping
from functools import partial, wraps
from typing import TypeVarTuple

from anyio import to_thread
from sqlalchemy.exc import UnboundExecutionError
from sqlalchemy.orm import Session

from plait.context import AppContext
from plait.interfaces import ALL_CHANNELS
from plait.public_cache import CacheEntry, KeyT, ValueT
from plait.services.common.channels import PUBLIC_BULK_WRITE_CHANNEL
from plait.services.common.unit_of_work import UnitOfWork, read_only

Arguments = TypeVarTuple("Arguments")


def build_entry(value: ValueT, *channels: str) -> CacheEntry[ValueT]:
    return CacheEntry(value, (PUBLIC_BULK_WRITE_CHANNEL, *channels))


def cache_by_key(
    load_entries: Callable[[UnitOfWork, list[KeyT]], Mapping[KeyT, CacheEntry[ValueT]]],
) -> Callable[[UnitOfWork, Collection[KeyT]], dict[KeyT, ValueT]]:
    """For a loader of many keys. It receives the uncached ones, and may omit unknown ones."""

    def load_in_new_session(
        work: UnitOfWork, keys: list[KeyT]
    ) -> Mapping[KeyT, CacheEntry[ValueT]]:
        # A row that `work.session` already holds may predate an eviction.
        with Session(work.session.connection(), autoflush=False) as session:
            return load_entries(UnitOfWork(work.context, session), keys)

    @wraps(load_entries)
    def get_values(work: UnitOfWork, keys: Collection[KeyT], /) -> dict[KeyT, ValueT]:
        cache = work.context.public_cache
        if not work.context.event_broker.is_connected():
            cache.evict_channel(ALL_CHANNELS)
        return cache.get_values(load_entries, keys, partial(load_in_new_session, work))

    return get_values


def cache_by_arguments(
    load_entry: Callable[[UnitOfWork, *Arguments], CacheEntry[ValueT]],
) -> Callable[[UnitOfWork, *Arguments], ValueT]:
    """For a loader of one value. An exception is not cached."""

    @cache_by_key
    def get_values(
        work: UnitOfWork, keys: list[tuple[*Arguments]]
    ) -> dict[tuple[*Arguments], CacheEntry[ValueT]]:
        return {arguments: load_entry(work, *arguments) for arguments in keys}

    def get_value(work: UnitOfWork, /, *arguments: *Arguments) -> ValueT:
        return get_values(work, [arguments])[arguments]

    return get_value


async def read_through_cache(context: AppContext, read: Callable[[UnitOfWork], ValueT]) -> ValueT:
    """Run `read` without a thread or a database, and again with both if it needs a statement."""
    try:
        return read(UnitOfWork(context, Session(autoflush=False)))
    except UnboundExecutionError:
        return await to_thread.run_sync(read_only(read), context)
