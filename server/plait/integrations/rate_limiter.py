import time

import structlog
from limits import RateLimitItem, parse
from limits.aio.storage import MemoryStorage, RedisStorage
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
REDIS_TIMEOUT_SECONDS = 1
REDIS_RETRY_DELAY_SECONDS = 5


class WindowRateLimiter:
    """Counts in Redis when `redis_url` is set and reachable, and otherwise in this process."""

    def __init__(self, redis_url: str | None) -> None:
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._shared_limiter = _create_redis_limiter(redis_url) if redis_url else None
        self._retry_redis_at = 0.0

    async def acquire_slot(self, limit_name: RateLimitName, key: str) -> bool:
        limit = RATE_LIMITS[limit_name]
        if self._shared_limiter and time.monotonic() >= self._retry_redis_at:
            try:
                return await self._shared_limiter.hit(limit, limit_name, key)
            except StorageError as error:
                structlog.get_logger().warning(
                    "rate_limit_storage_failed", error=str(error.storage_error)
                )
                self._retry_redis_at = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
        return await self._local_limiter.hit(limit, limit_name, key)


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
