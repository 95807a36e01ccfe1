from collections.abc import Callable
from concurrent import futures
from concurrent.futures import Executor, Future, ThreadPoolExecutor
from typing import Any, ParamSpec, TypeVar

import structlog

MAX_PENDING_TASK_COUNT = 1000

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")


class BoundedExecutor(Executor):
    """Threads for one external service. When it hangs, memory and shutdown time stay bounded."""

    def __init__(self, name: str, thread_count: int, shutdown_timeout_seconds: float = 3) -> None:
        self._shutdown_timeout_seconds = shutdown_timeout_seconds
        self._name = name
        self._pool = ThreadPoolExecutor(thread_count, thread_name_prefix=name)
        self._pending_futures: set[Future[Any]] = set()

    def submit(
        self, function: Callable[Params, ResultT], /, *args: Params.args, **kwargs: Params.kwargs
    ) -> Future[ResultT]:
        """Queue `function`, or return a cancelled future when the queue is full."""
        if len(self._pending_futures) >= MAX_PENDING_TASK_COUNT:
            structlog.get_logger().error("background_task_dropped", executor=self._name)
            future = Future[ResultT]()
            future.cancel()
            return future
        future = self._pool.submit(function, *args, **kwargs)
        self._pending_futures.add(future)
        future.add_done_callback(self._pending_futures.remove)
        return future

    def shutdown(self, wait: bool = True, *, cancel_futures: bool = False) -> None:
        """Stop accepting tasks. `wait` blocks for at most `shutdown_timeout_seconds`."""
        self._pool.shutdown(wait=False, cancel_futures=cancel_futures)
        if wait:
            futures.wait(self._pending_futures.copy(), self._shutdown_timeout_seconds)
            self._pool.shutdown(wait=False, cancel_futures=True)
