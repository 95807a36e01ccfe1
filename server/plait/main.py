"""The production entry: `create_app` with the real integrations."""

import gc
import logging
import os

import structlog
from fastapi import FastAPI

from plait.app import create_app
from plait.config import ProductionSettings, SettingError
from plait.context import AppContext
from plait.database import connect_database
from plait.integrations.bounded_executor import BoundedExecutor
from plait.integrations.counter_gateway import CounterGateway
from plait.integrations.disk_file_store import DiskFileStore
from plait.integrations.expo_push import ExpoPushSender
from plait.integrations.in_process_broker import InProcessEventBroker
from plait.integrations.json_logging import configure_logging
from plait.integrations.process_file_decoder import ProcessFileDecoder
from plait.integrations.rate_limiter import WindowRateLimiter
from plait.integrations.redis_broker import RedisEventBroker
from plait.integrations.smtp_mailer import SmtpMailer
from plait.integrations.system_clock import SystemClock
from plait.services.wallet.pinned_settings import check_pinned_settings

# At the default of 700, the collector keeps rescanning the objects of the requests in progress.
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_context(settings: ProductionSettings) -> AppContext:
    redis_url = settings.redis_url
    return AppContext(
        settings=settings,
        database=connect_database(settings.database_url),
        clock=SystemClock(),
        mailer=SmtpMailer(settings, BoundedExecutor("mail", thread_count=4)),
        push_sender=ExpoPushSender(settings.expo_access_token),
        payment_gateway=CounterGateway(),
        file_store=DiskFileStore(settings.upload_directory),
        file_decoder=ProcessFileDecoder(),
        event_broker=RedisEventBroker(redis_url) if redis_url else InProcessEventBroker(),
        rate_limiter=WindowRateLimiter(redis_url),
        push_executor=BoundedExecutor("push", thread_count=6),
        campaign_executor=BoundedExecutor("campaign", thread_count=1),
        background_executor=BoundedExecutor("background", thread_count=4),
    )


def check_settings(context: AppContext) -> None:
    """Raise `SettingError` for a setting that would misread stored data or fail requests."""
    check_pinned_settings(context)
    try:
        context.file_store.delete_file(context.file_store.save_file(b"probe", "tmp"))
    except OSError as error:
        raise SettingError(f"UPLOAD_DIRECTORY cannot store a file: {error}") from error


def create_production_app() -> FastAPI:
    configure_logging(logging.INFO)
    structlog.get_logger().info("worker_starting", pid=os.getpid())
    settings = ProductionSettings()
    context = create_production_context(settings)
    context.background_executor.submit(context.file_decoder.start_processes)
    app = create_app(context, runs_scheduler=not settings.has_scheduler_process)
    configure_garbage_collector()
    return app


def configure_garbage_collector() -> None:
    # Exempts the objects created at startup from every later garbage collection.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
