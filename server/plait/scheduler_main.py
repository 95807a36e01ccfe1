"""The entry of the process that `plait.jobs.supervisor` starts. It runs until its stdin closes."""

import logging
import os
import signal
import sys
from contextlib import suppress

import structlog

from plait.config import ProductionSettings
from plait.integrations.json_logging import configure_logging
from plait.jobs.scheduler import run_scheduler
from plait.main import configure_garbage_collector, create_production_context


def main() -> None:
    configure_logging(logging.INFO)
    structlog.get_logger().info("scheduler_starting", pid=os.getpid())
    context = create_production_context(ProductionSettings())
    configure_garbage_collector()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with run_scheduler(context), suppress(KeyboardInterrupt):
        sys.stdin.read()
    context.finish_background_tasks()


if __name__ == "__main__":
    main()
