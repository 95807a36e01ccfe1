"""Stand-ins for the external services, used by the dev entry and the tests."""

import re
from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta

from plait.enums import TransactionStatus
from plait.interfaces import Email, PushMessage, PushResult, RateLimitName
from plait.models.base import generate_id


class AdjustableClock:
    """A clock that can be set to any time and keeps running from there."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)

    def reset_time(self) -> None:
        self._offset = timedelta()


class Mailbox:
    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.is_refusing = False

    def send_email(self, email: Email, on_failure: Callable[[], object] | None = None) -> None:
        if not self.is_refusing:
            self.emails.append(email)
        elif on_failure:
            on_failure()

    def send_emails(self, emails: Sequence[Email]) -> None:
        for email in emails:
            self.send_email(email)

    def close(self) -> None:
        """No email is ever queued."""

    def find_latest_code(self, recipient: str) -> str | None:
        for email in reversed(self.emails):
            if email.recipient == recipient and (match := re.search(r"\d{6,}", email.body)):
                return match.group()
        return None


class PushLog:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        self.messages.extend(messages)
        return [PushResult(receipt_id=generate_id()) for _ in messages]

    def fetch_receipts(self, receipt_ids: Sequence[str]) -> list[PushResult]:
        return [PushResult(receipt_id) for receipt_id in receipt_ids]


class FakePaymentGateway:
    """Approves every charge without taking money."""

    requires_counter = False

    def __init__(self) -> None:
        self.charged_cents_by_transaction_id: dict[str, int] = {}

    def start_charge(self, transaction_id: str, amount_cents: int) -> TransactionStatus:
        self.charged_cents_by_transaction_id[transaction_id] = amount_cents
        return TransactionStatus.SUCCEEDED


class UnlimitedRateLimiter:
    """Allows everything, because all local accounts share one IP address."""

    async def acquire_slot(self, limit_name: RateLimitName, key: str) -> bool:
        return True
