"""A `PushSender` on the Expo push API."""

import time
from collections.abc import Callable, Iterator, Sequence
from typing import Any, Generic, TypeVar

import httpx
import structlog
from pydantic import BaseModel, SecretStr, ValidationError

from plait.interfaces import PushMessage, PushResult

BASE_URL = "https://exp.host/--/api/v2/push/"
REQUEST_TIMEOUT_SECONDS = 10
RETRY_DELAYS_SECONDS = (1, 2, 4)
MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 300
# Expo accepts 600 messages a second from a project. The rest stays free for queue calls.
MAX_CAMPAIGN_MESSAGES_PER_SECOND = 100
# The app creates the Android channels with these ids.
VISIT_OPTIONS = {"priority": "high", "ttl": 600, "sound": "default", "channelId": "visits"}
CAMPAIGN_OPTIONS = {"priority": "normal", "ttl": 86_400, "channelId": "campaigns"}

TRANSIENT_ERROR_CODES = {"TOO_MANY_REQUESTS", "UNAVAILABLE", "NETWORK_ERROR"}
# Halving the batch resolves these: it is too large, or mixes the tokens of several projects.
BATCH_ERROR_CODES = {
    "PUSH_TOO_MANY_NOTIFICATIONS",
    "PUSH_TOO_MANY_RECEIPTS",
    "PUSH_TOO_MANY_EXPERIENCE_IDS",
}

DataT = TypeVar("DataT")
ItemT = TypeVar("ItemT")

logger = structlog.get_logger()


class _Outcome(BaseModel):
    """A ticket or a receipt. Only an accepted ticket has an `id`."""

    status: str
    id: str | None = None
    details: dict[str, Any] | None = None


class _RequestError(BaseModel):
    code: str


class _Reply(BaseModel, Generic[DataT]):
    data: DataT | None = None
    errors: list[_RequestError] = []

    @property
    def error_codes(self) -> set[str]:
        return {error.code for error in self.errors}


class ExpoPushSender:
    """Reports a failed request as rejected messages or missing receipts, and never raises."""

    def __init__(
        self,
        access_token: SecretStr | None,
        *,
        transport: httpx.BaseTransport | None = None,
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self._client = httpx.Client(
            base_url=BASE_URL, timeout=REQUEST_TIMEOUT_SECONDS, transport=transport
        )
        if access_token:
            self._client.headers["Authorization"] = f"Bearer {access_token.get_secret_value()}"
        self._sleep = sleep

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        results = []
        for batch in _split_batches(messages, MAX_MESSAGES_PER_REQUEST):
            results += self._send_batch(batch)
            if campaign_count := sum(message.is_campaign for message in batch):
                self._sleep(campaign_count / MAX_CAMPAIGN_MESSAGES_PER_SECOND)
        return results

    def fetch_receipts(self, receipt_ids: Sequence[str]) -> list[PushResult]:
        batches = _split_batches(receipt_ids, MAX_RECEIPTS_PER_REQUEST)
        return [result for batch in batches for result in self._fetch_batch(batch)]

    def _send_batch(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        body = [_serialize_message(message) for message in messages]
        reply = self._post_with_backoff("send", body, _Reply[list[_Outcome]])
        if reply.data is not None and len(reply.data) == len(messages):
            return [_build_result(ticket.id, ticket) for ticket in reply.data]
        if reply.error_codes & BATCH_ERROR_CODES and len(messages) > 1:
            middle = len(messages) // 2
            return self._send_batch(messages[:middle]) + self._send_batch(messages[middle:])
        logger.error("push_send_failed", error_codes=sorted(reply.error_codes))
        return [PushResult(receipt_id=None)] * len(messages)

    def _fetch_batch(self, receipt_ids: Sequence[str]) -> list[PushResult]:
        body = {"ids": list(receipt_ids)}
        reply = self._post_with_backoff("getReceipts", body, _Reply[dict[str, _Outcome]])
        if reply.data is not None:
            return [
                _build_result(receipt_id, receipt) for receipt_id, receipt in reply.data.items()
            ]
        if reply.error_codes & BATCH_ERROR_CODES and len(receipt_ids) > 1:
            middle = len(receipt_ids) // 2
            return self._fetch_batch(receipt_ids[:middle]) + self._fetch_batch(receipt_ids[middle:])
        logger.error("push_receipt_fetch_failed", error_codes=sorted(reply.error_codes))
        return []

    def _post_with_backoff(
        self, path: str, body: object, reply_type: type[_Reply[DataT]]
    ) -> _Reply[DataT]:
        reply = self._post_request(path, body, reply_type)
        for delay_seconds in RETRY_DELAYS_SECONDS:
            if not reply.error_codes & TRANSIENT_ERROR_CODES:
                break
            self._sleep(delay_seconds)
            reply = self._post_request(path, body, reply_type)
        return reply

    def _post_request(
        self, path: str, body: object, reply_type: type[_Reply[DataT]]
    ) -> _Reply[DataT]:
        """Return the parsed reply. A failure below the JSON layer becomes an entry of `errors`."""
        try:
            response = self._client.post(path, json=body)
            if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
                return reply_type(errors=[_RequestError(code="UNAVAILABLE")])
            return reply_type.model_validate_json(response.content)
        except httpx.RequestError:
            return reply_type(errors=[_RequestError(code="NETWORK_ERROR")])
        except ValidationError:
            return reply_type(errors=[_RequestError(code="MALFORMED_REPLY")])


def _split_batches(items: Sequence[ItemT], batch_size: int) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + batch_size] for start in range(0, len(items), batch_size))


def _serialize_message(message: PushMessage) -> dict[str, object]:
    content = {"title": message.title, "body": message.body, "data": dict(message.data)}
    options = CAMPAIGN_OPTIONS if message.is_campaign else VISIT_OPTIONS
    return {"to": message.token, **content, **options}


def _build_result(receipt_id: str | None, outcome: _Outcome) -> PushResult:
    error_code = (outcome.details or {}).get("error")
    is_token_unregistered = error_code == "DeviceNotRegistered"
    if outcome.status != "ok" and not is_token_unregistered:
        # Only the code is logged, because Expo's message text contains the token.
        logger.error("push_message_rejected", error_code=error_code)
    return PushResult(receipt_id, is_token_unregistered)
