from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from plait.integrations.rate_limiter import WindowRateLimiter
from plait.middleware.request_limits import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.support.concurrency import count_outcomes
from tests.support.salons import invite_staff


@pytest.fixture
def context(context):
    return replace(context, rate_limiter=WindowRateLimiter(redis_url=None))


def test_json_body_above_the_limit_is_refused_with_request_too_large(api):
    response = api.post(None, "/auth/code", {"email": "a" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_chunked_body_above_the_limit_returns_413(api):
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


def test_file_sent_to_a_json_route_has_the_json_limit(api):
    response = api.post(None, "/auth/code", files={"file": bytes(2 * MAX_BODY_BYTES)})

    assert response.status_code == 413


@pytest.mark.parametrize("content_type", ["application/json", "text/plain"])
@pytest.mark.parametrize("depth", [900, 30_000])
def test_deeply_nested_json_returns_no_5xx(api, app, factory, content_type, depth):
    options = {"content": "[" * depth + "]" * depth, "headers": {"Content-Type": content_type}}
    customer = factory.create_customer()

    statuses = {
        api.send_request(method, customer, path, **options).status_code
        for path, operations in app.openapi()["paths"].items()
        for method in operations.keys() & {"post", "put", "patch"}
        if path != "/auth/logout"
    }

    assert max(statuses) == 422


def upload_file(app, ip_address):
    return TestClient(app, client=(ip_address, 50000)).post("/voice-clips", files={"file": b""})


@pytest.mark.parametrize("address_format", ["127.0.0.2", "2001:db8::{}"])
def test_one_network_gets_sixty_uploads_a_minute(app, address_format):
    responses = [upload_file(app, address_format.format(index)) for index in range(61)]

    assert count_outcomes(responses) == {"unauthenticated": 60, "rate_limited": 1}


@pytest.mark.parametrize("address_format", ["127.0.0.{}", "::ffff:127.0.0.{}", "2001:db8:0:{}::1"])
def test_rate_limit_of_one_network_does_not_affect_another(app, address_format):
    for _ in range(61):
        upload_file(app, address_format.format(2))

    assert upload_file(app, address_format.format(3)).status_code == 401


def test_malformed_requests_count_towards_no_email_limit(api, salon):
    for _ in range(300):
        api.post(None, "/auth/code", {})
        api.post(None, f"/salons/{salon.id}/invitations", {})

    assert api.post(None, "/auth/code", {"email": "maya@example.com"}).status_code == 204
    assert invite_staff(api, salon, "maya@example.com").status_code == 201


def test_one_network_gets_300_invitation_requests_an_hour(api, salon):
    responses = [api.post(salon.owner, "/invitations/missing/resend") for _ in range(301)]

    assert count_outcomes(responses) == {"not_found": 300, "rate_limited": 1}
