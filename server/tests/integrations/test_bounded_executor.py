from threading import Event

import pytest

from plait.integrations.bounded_executor import MAX_PENDING_TASK_COUNT, BoundedExecutor


@pytest.fixture
def is_released():
    event = Event()
    yield event
    event.set()


def create_blocked_executor(is_released, **options):
    executor = BoundedExecutor("test", thread_count=1, **options)
    executor.submit(is_released.wait, 60)
    return executor


def test_task_above_the_queue_limit_is_dropped(is_released):
    executor = create_blocked_executor(is_released)

    futures = [executor.submit(int) for _ in range(MAX_PENDING_TASK_COUNT)]

    assert [future for future in futures if future.cancelled()] == futures[-1:]


def test_shutdown_runs_the_queued_tasks(is_released):
    executor = create_blocked_executor(is_released, shutdown_timeout_seconds=60)
    future = executor.submit(int, "1")
    is_released.set()

    executor.shutdown()

    assert future.result(timeout=0) == 1


def test_shutdown_cancels_the_tasks_behind_a_hanging_one(is_released):
    executor = create_blocked_executor(is_released, shutdown_timeout_seconds=0)
    future = executor.submit(int)

    executor.shutdown()

    assert future.cancelled()
