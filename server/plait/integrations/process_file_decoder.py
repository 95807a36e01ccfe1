"""Decodes uploaded files in child processes, so that a hostile file fails alone."""

import gc
import multiprocessing
import os
import sys
from collections.abc import Callable, Iterator, Mapping
from concurrent.futures import Future
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Lock
from typing import TypeVar

import structlog
from pebble import ProcessExpired, ProcessPool

from plait.errors.base import FileTooComplexError, ServiceUnavailableError
from plait.interfaces import FileKind

MEBIBYTE = 1024 * 1024
CHILD_NICENESS = 10
# At the default of 700, a fifth of the time of a large file goes to rescanning its rows.
GC_ALLOCATION_THRESHOLD = 100_000

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class DecoderLimits:
    memory_bytes: int
    timeout_seconds: float
    # Counts the running task and the waiting ones, each of which holds a request thread.
    max_task_count: int = 12
    # Lower, so that one account cannot fill the queue.
    max_user_task_count: int = 8


# Each kind has a process of its own, so that a voice clip never waits for a spreadsheet.
DEFAULT_LIMITS: Mapping[FileKind, DecoderLimits] = {
    "spreadsheet": DecoderLimits(512 * MEBIBYTE, timeout_seconds=60),
    "photo": DecoderLimits(768 * MEBIBYTE, timeout_seconds=30),
    "voice_clip": DecoderLimits(256 * MEBIBYTE, timeout_seconds=10),
}


class ProcessFileDecoder:
    def __init__(self, limits_by_kind: Mapping[FileKind, DecoderLimits] = DEFAULT_LIMITS) -> None:
        self._pools = {kind: _BoundedPool(limits) for kind, limits in limits_by_kind.items()}

    def start_processes(self) -> None:
        for pool in self._pools.values():
            pool.run_task(os.getpid)

    def decode_file(self, kind: FileKind, user_id: str, decode: Callable[[], ResultT]) -> ResultT:
        pool = self._pools[kind]
        try:
            with pool.hold_queue_slot(user_id):
                return pool.run_task(decode)
        # Native code aborts its process when an allocation fails.
        except (MemoryError, ProcessExpired, TimeoutError) as error:
            structlog.get_logger().warning("file_decoding_failed", kind=kind, error=repr(error))
            raise FileTooComplexError from error

    def close(self) -> None:
        for pool in self._pools.values():
            pool.close()


class _BoundedPool:
    def __init__(self, limits: DecoderLimits) -> None:
        self._limits = limits
        self._queue_lock = Lock()
        self._queued_user_ids: list[str] = []
        self._pool_lock = Lock()
        self._pool: ProcessPool | None = None

    def run_task(self, task: Callable[[], ResultT]) -> ResultT:
        return self._schedule_task(task).result()

    @contextmanager
    def hold_queue_slot(self, user_id: str) -> Iterator[None]:
        with self._queue_lock:
            if (
                len(self._queued_user_ids) >= self._limits.max_task_count
                or self._queued_user_ids.count(user_id) >= self._limits.max_user_task_count
            ):
                raise ServiceUnavailableError
            self._queued_user_ids.append(user_id)
        try:
            yield
        finally:
            with self._queue_lock:
                self._queued_user_ids.remove(user_id)

    def close(self) -> None:
        with self._pool_lock:
            self._stop_pool()

    def _schedule_task(self, task: Callable[[], ResultT]) -> Future[ResultT]:
        with self._pool_lock:
            # A pebble pool stays inactive once its process has been killed between two tasks.
            if self._pool is None or not self._pool.active:
                self._stop_pool()
                self._pool = _create_pool(self._limits.memory_bytes)
            return self._pool.schedule(task, timeout=self._limits.timeout_seconds)

    def _stop_pool(self) -> None:
        if self._pool:
            self._pool.stop()  # type: ignore[no-untyped-call]
            self._pool.join()
            self._pool = None


def _create_pool(memory_bytes: int) -> ProcessPool:
    # The children share the fork server's imports, and a replacement starts without repeating them.
    process_context = multiprocessing.get_context(
        "spawn" if sys.platform == "win32" else "forkserver"
    )
    process_context.set_forkserver_preload(["plait.cli"])
    return ProcessPool(
        max_workers=1,
        initializer=_initialize_process,
        initargs=[memory_bytes],
        context=process_context,
    )


def _initialize_process(memory_bytes: int) -> None:
    # A collection would otherwise copy the memory pages that the fork server shares.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # Windows lacks these calls, and macOS rejects a data limit this low. Neither is for production.
    if sys.platform == "linux":
        import resource

        os.nice(CHILD_NICENESS)
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
        resource.setrlimit(resource.RLIMIT_DATA, (memory_bytes, memory_bytes))
