"""The server's external dependencies. Each entry point supplies its own implementations."""

from collections.abc import Callable, Mapping, Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Literal, Protocol, TypeVar

from plait.enums import TransactionStatus


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current time in UTC."""


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_email(self, email: Email, on_failure: Callable[[], object] | None = None) -> None:
        """Queue `email`. Does not block or raise. A failure calls `on_failure`, on any thread."""

    def send_emails(self, emails: Sequence[Email]) -> None:
        """Queue any number of `emails` as one task, which delays no other email."""

    def close(self) -> None:
        """Wait a bounded time for the queued emails."""


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: Mapping[str, str]
    # A campaign's message is silent, and may arrive late.
    is_campaign: bool = False


@dataclass(frozen=True)
class PushResult:
    """The outcome of one message. `receipt_id` is None when the push service rejected it."""

    receipt_id: str | None
    is_token_unregistered: bool = False


class PushSender(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Send `messages` and return one result for each, in order. Blocks on the network."""

    def fetch_receipts(self, receipt_ids: Sequence[str]) -> list[PushResult]:
        """Return the receipts that are available for `receipt_ids`. Blocks on the network."""


class PaymentGateway(Protocol):
    # True when a salon's cashier takes the money. `start_charge` then always returns `PENDING`.
    requires_counter: bool

    def start_charge(self, transaction_id: str, amount_cents: int) -> TransactionStatus:
        """Charge `amount_cents` at most once per `transaction_id` and return the status."""


class FileStore(Protocol):
    def save_file(self, content: bytes, extension: str) -> str:
        """Store `content` and return its generated key."""

    def get_path(self, key: str) -> Path | None:
        """Return a readable path for `key`, or None when no such file exists."""

    def delete_file(self, key: str) -> None:
        """Delete the file at `key`, if it exists."""


FileKind = Literal["spreadsheet", "photo", "voice_clip"]
ResultT = TypeVar("ResultT")


class FileDecoder(Protocol):
    def decode_file(self, kind: FileKind, user_id: str, decode: Callable[[], ResultT]) -> ResultT:
        """Return the result of `decode`, run in another process. Both must be picklable.

        Blocks, so call it outside a transaction. Raises `FileTooComplexError` past the memory
        limit or timeout of `kind`, and `ServiceUnavailableError` when its queue, or the part of
        it that the uploader `user_id` may use, is full.
        """

    def start_processes(self) -> None:
        """Start the processes now. Otherwise the first file of each kind starts its own."""

    def close(self) -> None:
        """Stop the processes."""


# Receives the channel and the payload of an event.
EventListener = Callable[[str, str | None], None]

# The channel that a listener receives when events may have been lost.
ALL_CHANNELS = "*"


class EventBroker(Protocol):
    def publish_event(self, channel: str, payload: str | None = None) -> None:
        """Tell every listener that the state behind `channel` changed. Does not block or raise.

        The listeners of this process are called before it returns.
        """

    def register_listener(self, listener: EventListener) -> AbstractContextManager[None]:
        """Call `listener` with each event, on any thread, until the context exits."""

    def is_connected(self) -> bool:
        """Return whether the listeners are receiving the events of every other process."""


RateLimitName = Literal["request", "invitation", "upload", "socket_message"]


class RateLimiter(Protocol):
    async def acquire_slot(self, limit_name: RateLimitName, key: str) -> bool:
        """Count one event for `key` and return whether it is within the limit."""
