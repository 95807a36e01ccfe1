from threading import Event

import pytest

from plait.integrations import bounded_executor
from plait.integrations.bounded_executor import MAX_PENDING_TASK_COUNT, BoundedExecutor


@pytest.fixture
def is_released():
    event = Event()
    yield event
    event.set()


@pytest.fixture
def blocked_executor(is_released):
    executor = BoundedExecutor("test", thread_count=1)
    executor.submit(is_released.wait, 60)
    return executor


def test_task_above_the_queue_limit_is_dropped(blocked_executor):
    futures = [blocked_executor.submit(int) for _ in range(MAX_PENDING_TASK_COUNT)]

    assert [future for future in futures if future.cancelled()] == futures[-1:]


def test_shutdown_runs_the_queued_tasks(blocked_executor, is_released, monkeypatch):
    monkeypatch.setattr(bounded_executor, "SHUTDOWN_TIMEOUT_SECONDS", 60)
    future = blocked_executor.submit(int, "1")
    is_released.set()

    blocked_executor.shutdown()

    assert future.result(timeout=0) == 1


def test_shutdown_cancels_the_tasks_behind_a_hanging_one(blocked_executor, monkeypatch):
    monkeypatch.setattr(bounded_executor, "SHUTDOWN_TIMEOUT_SECONDS", 0)
    future = blocked_executor.submit(int)

    blocked_executor.shutdown()

    assert future.cancelled()
