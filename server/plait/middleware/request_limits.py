"""Refuses requests that are too frequent or too large, before their body is read."""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from plait.errors.base import RateLimitedError, RequestTooLargeError
from plait.interfaces import RateLimiter, RateLimitName
from plait.middleware.error_handlers import build_error_response

MAX_BODY_BYTES = 64 * 1024
# The largest accepted file, 10 MiB, plus its multipart framing and form fields.
MAX_UPLOAD_BODY_BYTES = 10 * 1024 * 1024 + MAX_BODY_BYTES

_UPLOAD_PATH = re.compile(
    r"/branches/[^/]+/photos|/voice-clips|/me/greeting|/salons/[^/]+/imports.*"
)
_EMAIL_PATH = re.compile(r"/auth/code|/salons/[^/]+/invitations|/invitations/[^/]+/resend")


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp, rate_limiter: RateLimiter) -> None:
        self._app = app
        self._rate_limiter = rate_limiter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return

        limit_name = _get_limit_name(scope)
        ip_address, _ = scope.get("client") or ("unknown", 0)
        if not await self._rate_limiter.acquire_slot(limit_name, ip_address):
            await build_error_response(RateLimitedError())(scope, receive, send)
            return

        max_bytes = MAX_UPLOAD_BODY_BYTES if limit_name == "upload" else MAX_BODY_BYTES
        await self._app(scope, _limit_body_size(scope, receive, max_bytes), send)


def _get_limit_name(scope: Scope) -> RateLimitName:
    if scope.get("method") not in ("POST", "PUT"):
        return "request"
    if _UPLOAD_PATH.fullmatch(scope["path"]):
        return "upload"
    return "email" if _EMAIL_PATH.fullmatch(scope["path"]) else "request"


def _limit_body_size(scope: Scope, receive: Receive, max_bytes: int) -> Receive:
    """Wrap `receive`. Starlette's own body limit would answer in plain text."""
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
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
