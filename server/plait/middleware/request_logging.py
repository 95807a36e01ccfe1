"""Gives each HTTP request an id, one log line and one metric sample."""

import secrets
import time

import structlog
from prometheus_client import Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_DURATION = Histogram(
    "plait_request_duration_seconds", "HTTP request duration.", ["method", "route", "status"]
)

logger = structlog.get_logger()


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            _record_request(scope, status, time.perf_counter() - started_at)


def _record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    # The route template is recorded instead of the URL, which can hold codes and search text.
    route = scope["route"].path if "route" in scope else "unmatched"
    REQUEST_DURATION.labels(scope["method"], route, status).observe(duration_seconds)
    logger.info(
        "request",
        method=scope["method"],
        route=route,
        status=status,
        duration_ms=round(duration_seconds * 1000, 1),
    )
