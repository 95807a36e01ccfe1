import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext
from functools import partial
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI

from plait.context import AppContext
from plait.jobs.scheduler import run_scheduler
from plait.middleware.cache_control import NoStoreMiddleware
from plait.middleware.error_handlers import register_error_handlers
from plait.middleware.header_limit import HeaderLimitProtocol
from plait.middleware.request_limits import RequestLimitMiddleware
from plait.middleware.request_logging import RequestLoggingMiddleware
from plait.realtime.hub import Hub
from plait.routes import ROUTERS
from plait.schemas.errors import ErrorResponse

UVICORN_OPTIONS: dict[str, Any] = {
    "http": HeaderLimitProtocol,
    # With compression off, this implementation needs a quarter of the memory per socket.
    "ws": "websockets-sansio",
    "ws_per_message_deflate": False,
    "ws_max_size": 4096,
    "timeout_graceful_shutdown": 15,
    # A new worker answers only after its imports, which can exceed the default 5 s under load.
    "timeout_worker_healthcheck": 30,
    "log_config": None,
    "access_log": False,
    "server_header": False,
}


def create_app(context: AppContext, *, runs_scheduler: bool = True) -> FastAPI:
    app = FastAPI(
        title="Plait",
        version=version("plait"),
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The operation id becomes the function name in the app's generated client.
        generate_unique_id_function=lambda route: route.name,
        lifespan=partial(_run_background_services, runs_scheduler=runs_scheduler),
    )
    app.state.context = context
    app.add_middleware(RequestLimitMiddleware, rate_limiter=context.rate_limiter)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_background_services(app: FastAPI, *, runs_scheduler: bool) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    hub = app.state.hub = Hub(context)
    loop = asyncio.get_running_loop()

    def forward_event(channel: str, payload: str | None) -> None:
        loop.call_soon_threadsafe(hub.handle_event, channel, payload)

    with (
        context.event_broker.register_listener(context.public_cache.evict_channel),
        context.event_broker.register_listener(forward_event),
        run_scheduler(context) if runs_scheduler else nullcontext(),
    ):
        yield
    context.finish_background_tasks()
