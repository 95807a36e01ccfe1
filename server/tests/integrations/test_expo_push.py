import httpx
import pytest
from pydantic import SecretStr
from structlog.testing import capture_logs

from plait.interfaces import PushMessage, PushResult
from tests.support.expo_push import UNREGISTERED, MockExpoServer

REJECTED = PushResult(receipt_id=None)


@pytest.fixture
def expo():
    return MockExpoServer()


def send_messages(expo, count=1, access_token=None, **fields):
    messages = [
        PushMessage(str(index), "Title", "Body", {"ticketId": "1"}, **fields)
        for index in range(count)
    ]
    return expo.create_sender(access_token).send_messages(messages)


def list_accepted_results(count):
    return [PushResult(f"receipt-{index}") for index in range(count)]


def test_single_message_is_sent_as_an_array_with_urgent_options(expo):
    send_messages(expo)

    content = {"to": "0", "title": "Title", "body": "Body", "data": {"ticketId": "1"}}
    options = {"priority": "high", "ttl": 600, "sound": "default", "channelId": "visits"}
    assert expo.list_bodies("send") == [[content | options]]


def test_campaign_message_is_silent_and_has_its_own_channel(expo):
    send_messages(expo, is_campaign=True)

    [[message]] = expo.list_bodies("send")
    assert (message.get("sound"), message["channelId"]) == (None, "campaigns")


@pytest.mark.parametrize(("is_campaign", "expected_delays"), [(False, []), (True, [1, 1, 0.5])])
def test_only_campaign_messages_are_throttled(expo, is_campaign, expected_delays):
    send_messages(expo, 250, is_campaign=is_campaign)

    assert expo.sleep_durations == expected_delays


@pytest.mark.parametrize(
    ("token", "expected_header"), [(None, None), (SecretStr("abc"), "Bearer abc")]
)
def test_access_token_is_sent_only_when_configured(expo, token, expected_header):
    send_messages(expo, access_token=token)

    assert expo.requests[0].headers.get("Authorization") == expected_header


def test_messages_are_sent_in_batches_of_100(expo):
    assert send_messages(expo, 250) == list_accepted_results(250)
    assert [len(body) for body in expo.list_bodies("send")] == [100, 100, 50]


def test_failed_tickets_in_a_successful_reply_keep_their_index(expo):
    expo.queue_reply({"data": [UNREGISTERED, {"status": "ok", "id": "a"}, {"status": "error"}]})

    assert send_messages(expo, 3) == [
        PushResult(None, is_token_unregistered=True),
        PushResult("a"),
        REJECTED,
    ]


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(429),
        httpx.Response(502, text="<html>Bad gateway</html>"),
        httpx.Response(200, json={"errors": [{"code": "TOO_MANY_REQUESTS"}]}),
        httpx.ConnectError("Connection refused"),
        httpx.ReadTimeout("Timed out"),
    ],
)
def test_transient_failure_is_retried(expo, failure):
    expo.replies.append(failure)

    assert send_messages(expo) == list_accepted_results(1)


def test_retries_back_off_and_end_after_three(expo):
    expo.replies += [httpx.Response(503) for _ in range(4)]

    assert send_messages(expo) == [REJECTED]
    assert expo.sleep_durations == [1, 2, 4]


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(401, json={"errors": [{"code": "UNAUTHORIZED"}]}),
        httpx.Response(400, text="Bad request"),
        httpx.Response(200, json={"errors": [{"code": "VALIDATION_ERROR"}]}),
        httpx.Response(200, json={"data": [{"status": "ok", "id": "one-of-two"}]}),
    ],
)
def test_permanent_failure_rejects_the_batch_without_a_retry(expo, failure):
    expo.replies.append(failure)

    assert send_messages(expo, 2) == [REJECTED, REJECTED]
    assert len(expo.requests) == 1


@pytest.mark.parametrize("code", ["PUSH_TOO_MANY_NOTIFICATIONS", "PUSH_TOO_MANY_EXPERIENCE_IDS"])
def test_refused_message_batch_is_split(expo, code):
    expo.queue_error(code, 400)

    assert send_messages(expo, 3) == list_accepted_results(3)
    assert [len(body) for body in expo.list_bodies("send")] == [3, 1, 2]


def test_receipts_are_fetched_in_batches_of_300(expo):
    receipts = expo.create_sender().fetch_receipts([str(index) for index in range(301)])

    assert len(receipts) == 301
    assert [len(body["ids"]) for body in expo.list_bodies("getReceipts")] == [300, 1]


def test_refused_receipt_batch_is_split(expo):
    expo.queue_error("PUSH_TOO_MANY_RECEIPTS", 400)

    assert expo.create_sender().fetch_receipts(["a", "b"]) == [PushResult("a"), PushResult("b")]


def test_failed_receipt_request_returns_no_receipt(expo):
    expo.queue_error("UNAUTHORIZED", 401)

    assert expo.create_sender().fetch_receipts(["a"]) == []


@pytest.mark.parametrize(
    "code",
    [
        "MessageTooBig",
        "MessageRateExceeded",
        "InvalidCredentials",
        "MismatchSenderId",
        "ProviderError",
    ],
)
def test_other_receipt_errors_are_logged_and_keep_the_token(expo, code):
    expo.receipt = {
        "status": "error",
        "message": "ExpoPushToken[a] failed",
        "details": {"error": code},
    }

    with capture_logs() as logs:
        assert expo.create_sender().fetch_receipts(["a"]) == [PushResult("a")]

    assert logs == [{"event": "push_message_rejected", "error_code": code, "log_level": "error"}]
