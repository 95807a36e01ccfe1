from concurrent.futures import Executor
from dataclasses import dataclass

from plait.config import Settings
from plait.database import Database
from plait.interfaces import (
    Clock,
    EventBroker,
    FileStore,
    Mailer,
    PaymentGateway,
    PushSender,
    RateLimiter,
)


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
    event_broker: EventBroker
    rate_limiter: RateLimiter
    background_executor: Executor
