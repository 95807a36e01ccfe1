import random
from concurrent.futures import Executor
from dataclasses import dataclass, field

from plait.config import Settings
from plait.database import Database
from plait.interfaces import (
    Clock,
    EventBroker,
    FileDecoder,
    FileStore,
    Mailer,
    PaymentGateway,
    PushSender,
    RateLimiter,
)
from plait.public_cache import PublicCache


@dataclass(frozen=True)
class SocketTimings:
    heartbeat_interval_seconds: float = 20
    # A channel with no event for this long is reloaded, if its version or the time requires it.
    refresh_interval_seconds: float = 60
    # After an outage every channel needs a read. Spreading them over this time avoids a burst.
    recovery_window_seconds: float = 10

    def choose_recovery_delay(self) -> float:
        return random.uniform(0, self.recovery_window_seconds)


@dataclass(frozen=True)
class AppContext:
    """Every dependency of the services. Production, dev and tests each build their own."""

    settings: Settings
    database: Database
    clock: Clock
    mailer: Mailer
    push_sender: PushSender
    payment_gateway: PaymentGateway
    file_store: FileStore
    file_decoder: FileDecoder
    event_broker: EventBroker
    rate_limiter: RateLimiter
    # Separate from `background_executor`, so that a hanging push service delays no other task.
    push_executor: Executor
    # Separate from `push_executor`, so that a campaign delays no queue call.
    campaign_executor: Executor
    background_executor: Executor
    socket_timings: SocketTimings = field(default_factory=SocketTimings, kw_only=True)
    public_cache: PublicCache = field(default_factory=PublicCache, kw_only=True)

    def finish_background_tasks(self) -> None:
        """Wait for the tasks that outlive their request. Call it once, at shutdown."""
        self.campaign_executor.shutdown(wait=False, cancel_futures=True)
        self.background_executor.shutdown()
        self.push_executor.shutdown()
        self.mailer.close()
        self.file_decoder.close()
