from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from plait.integrations.rate_limiter import WindowRateLimiter
from plait.middleware.request_limits import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.support.concurrency import count_outcomes


@pytest.fixture
def context(context):
    return replace(context, rate_limiter=WindowRateLimiter(redis_url=None))


def test_json_body_above_the_limit_is_refused(api):
    response = api.post(None, "/auth/code", {"email": "a" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_chunked_body_above_the_limit_is_refused(api):
    chunks = iter([b" " * MAX_BODY_BYTES, b"{}"])

    assert api.post(None, "/auth/code", content=chunks).status_code == 413


@pytest.mark.parametrize(
    ("file_bytes", "expected_status"), [(2 * MAX_BODY_BYTES, 401), (MAX_UPLOAD_BODY_BYTES, 413)]
)
def test_every_upload_route_has_the_upload_limit(api, app, file_bytes, expected_status):
    statuses = {
        api.send_request(method, None, path, files={"file": bytes(file_bytes)}).status_code
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "multipart/form-data" in operation.get("requestBody", {}).get("content", {})
    }

    assert statuses == {expected_status}


def test_one_ip_address_gets_sixty_uploads_a_minute(api):
    responses = [api.post(None, "/voice-clips") for _ in range(61)]

    assert count_outcomes(responses) == {"unauthenticated": 60, "rate_limited": 1}


def test_rate_limit_of_one_ip_address_does_not_affect_another(api, app):
    for _ in range(61):
        api.post(None, "/voice-clips")

    assert TestClient(app, client=("127.0.0.2", 50000)).post("/voice-clips").status_code == 401
