"""Refuses requests that are too frequent or too large, before their body is read."""

from fastapi import params
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from plait.errors.base import RateLimitedError, RequestTooLargeError
from plait.interfaces import RateLimiter, RateLimitName
from plait.middleware.error_handlers import build_error_response
from plait.rules.networks import get_network

MAX_BODY_BYTES = 64 * 1024
# The largest accepted file, 10 MiB, plus its multipart framing and form fields.
MAX_UPLOAD_BODY_BYTES = 10 * 1024 * 1024 + MAX_BODY_BYTES


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp, rate_limiter: RateLimiter) -> None:
        self._app = app
        self._rate_limiter = rate_limiter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return

        ip_address, _ = scope.get("client") or ("unknown", 0)
        if not await self._rate_limiter.acquire_slot(
            _get_limit_name(scope), get_network(ip_address)
        ):
            await build_error_response(scope, RateLimitedError())(scope, receive, send)
            return

        if scope["type"] == "http":
            receive = _limit_body_size(scope, receive)
        await self._app(scope, receive, send)


def _get_limit_name(scope: Scope) -> RateLimitName:
    content_type = Headers(scope=scope).get("content-type", "")
    return "upload" if "multipart/form-data" in content_type.lower() else "request"


def _get_max_body_bytes(scope: Scope) -> int:
    """Call it while the body is read, when the router has added the route to `scope`."""
    body_field = scope["route"].body_field
    is_upload = body_field and isinstance(body_field.field_info, params.File)
    return MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES


def _limit_body_size(scope: Scope, receive: Receive) -> Receive:
    """Wrap `receive`. Starlette's own body limit would answer in plain text."""
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > _get_max_body_bytes(scope):
            # FastAPI reports any other exception from reading a body as a parsing error.
            raise HTTPException(RequestTooLargeError.http_status)

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit
