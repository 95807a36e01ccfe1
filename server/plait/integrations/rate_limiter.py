import time
from collections.abc import Callable, Iterator
from itertools import count

import structlog
from cachetools import TTLCache
from limits import RateLimitItem, parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from plait.interfaces import RateLimitName

# The per-network limits allow for a full salon on one Wi-Fi network.
RATE_LIMITS: dict[RateLimitName, RateLimitItem] = {
    "request": parse("3000/minute"),
    "invitation": parse("300/hour"),
    "upload": parse("60/minute"),
    "socket_message": parse("300/minute"),
}
# Per limit. Beyond it, the least recently used key starts a new window.
MAX_LOCAL_KEY_COUNT = 100_000
REDIS_TIMEOUT_SECONDS = 1
REDIS_RETRY_DELAY_SECONDS = 5


class WindowRateLimiter:
    """Counts in Redis when `redis_url` is set and reachable, and otherwise in this process."""

    def __init__(self, redis_url: str | None, timer: Callable[[], float] = time.monotonic) -> None:
        self._timer = timer
        # The `MemoryStorage` of `limits` would scan every key on the event loop to expire them.
        self._local_counters: dict[RateLimitName, TTLCache[str, Iterator[int]]] = {
            limit_name: TTLCache(MAX_LOCAL_KEY_COUNT, limit.get_expiry(), timer)
            for limit_name, limit in RATE_LIMITS.items()
        }
        self._shared_limiter = _create_redis_limiter(redis_url) if redis_url else None
        self._retry_redis_at = 0.0

    async def acquire_slot(self, limit_name: RateLimitName, key: str) -> bool:
        limit = RATE_LIMITS[limit_name]
        if self._shared_limiter and self._timer() >= self._retry_redis_at:
            try:
                return await self._shared_limiter.hit(limit, limit_name, key)
            except StorageError as error:
                structlog.get_logger().warning(
                    "rate_limit_storage_failed", error=str(error.storage_error)
                )
                self._retry_redis_at = self._timer() + REDIS_RETRY_DELAY_SECONDS
        counter = self._local_counters[limit_name].setdefault(key, count(1))
        return next(counter) <= limit.amount


def _create_redis_limiter(redis_url: str) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(
        RedisStorage(
            f"async+{redis_url}",
            implementation="redispy",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            max_connections=1000,
        )
    )
