"""A route class that does all of a request's blocking work in one call to the thread pool.

FastAPI makes a call for each synchronous dependency, one for the endpoint and one to validate its
result. Each costs about as much as a simple query.
"""

from collections.abc import Callable, Coroutine
from contextvars import ContextVar
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from anyio import to_thread
from fastapi import Request, Response
from fastapi.routing import APIRoute

_deferred_checks: ContextVar[list[Callable[[], None]]] = ContextVar("deferred_checks")


def defer_check(check: Callable[[], None]) -> None:
    """Run the blocking `check` on the endpoint's thread, before the endpoint.

    Raises `LookupError` unless the route is a `ThreadedRoute` with a synchronous endpoint.
    """
    _deferred_checks.get().append(check)


class ThreadedRoute(APIRoute):
    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:  # noqa: ANN401
        self._is_blocking = not iscoroutinefunction(endpoint)
        super().__init__(
            path, _wrap_endpoint(endpoint) if self._is_blocking else endpoint, **options
        )

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_with_checks(request: Request) -> Response:
            token = _deferred_checks.set([])
            try:
                return await handle_request(request)
            except Exception:
                # The input was refused before the endpoint ran. A check's error takes precedence.
                if _deferred_checks.get():
                    await to_thread.run_sync(_run_deferred_checks)
                raise
            finally:
                _deferred_checks.reset(token)

        return handle_request_with_checks if self._is_blocking else handle_request


def _wrap_endpoint(endpoint: Callable[..., object]) -> Callable[..., Coroutine[Any, Any, object]]:
    def call_endpoint(arguments: dict[str, object]) -> object:
        _run_deferred_checks()
        return endpoint(**arguments)

    @wraps(endpoint)
    async def run_in_thread(**arguments: object) -> object:
        return await to_thread.run_sync(call_endpoint, arguments)

    return run_in_thread


def _run_deferred_checks() -> None:
    checks = _deferred_checks.get()
    while checks:
        checks.pop(0)()
