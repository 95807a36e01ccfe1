"""Runs the scheduler in a child process, where a job takes no CPU time from a worker."""

import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event, Thread

import structlog

SCHEDULER_MODULE = "plait.scheduler_main"
CHECK_INTERVAL_SECONDS = 1


@contextmanager
def run_scheduler_process() -> Iterator[None]:
    """Replace the child whenever it exits. At the end, wait for the job that it is running."""
    # After a graceful shutdown uvicorn raises SIGTERM again, which by default would skip `finally`.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    is_stopping = Event()
    supervisor = Thread(target=_supervise_child, args=(is_stopping,), name="scheduler-supervisor")
    supervisor.start()
    try:
        yield
    finally:
        is_stopping.set()
        supervisor.join()


def _supervise_child(is_stopping: Event) -> None:
    while not is_stopping.is_set():
        try:
            _run_child(is_stopping)
        except OSError as error:
            structlog.get_logger().error("scheduler_start_failed", error=str(error))
            is_stopping.wait(CHECK_INTERVAL_SECONDS)


def _run_child(is_stopping: Event) -> None:
    command = [sys.executable, "-P", "-m", SCHEDULER_MODULE]
    # The child stops when its stdin closes: at the end of this block, or if this process is killed.
    with subprocess.Popen(command, stdin=subprocess.PIPE) as child:
        while child.poll() is None and not is_stopping.is_set():
            is_stopping.wait(CHECK_INTERVAL_SECONDS)
