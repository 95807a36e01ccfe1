from concurrent.futures import Executor, Future
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from functools import partial

from plait.integrations.in_process_broker import InProcessEventBroker
from tests.support.concurrency import run_concurrently


class FrozenClock:
    """Starts on Monday 2027-01-11 at 12:00 in Paris and moves only when a test moves it."""

    def __init__(self):
        self.set_time("2027-01-11T12:00+01:00")

    def get_current_time(self):
        return self._now

    def set_time(self, iso_time):
        self._now = datetime.fromisoformat(iso_time).astimezone(UTC)

    def advance_time(self, **duration):
        self._now += timedelta(**duration)


class InlineExecutor(Executor):
    """Runs background tasks immediately, so that tests need not wait for them."""

    def submit(self, function, /, *args, **kwargs):
        future = Future()
        future.set_result(function(*args, **kwargs))
        return future


class DeferredExecutor(Executor):
    """Holds background tasks until a test runs them."""

    def __init__(self):
        self.tasks = []

    def submit(self, function, /, *args, **kwargs):
        self.tasks.append(partial(function, *args, **kwargs))

    def run_tasks(self):
        tasks, self.tasks = self.tasks, []
        run_concurrently(lambda task: task(), tasks)


class InterceptingBroker(InProcessEventBroker):
    """Lets a test lose, delay or reorder events."""

    _intercepted_events = None

    def publish_event(self, channel, payload=None):
        if self._intercepted_events is None:
            super().publish_event(channel, payload)
        else:
            self._intercepted_events.append((channel, payload))

    @contextmanager
    def intercept_events(self):
        self._intercepted_events = []
        yield self._intercepted_events
        self._intercepted_events = None

    def deliver_events(self, events):
        for event in events:
            self.publish_event(*event)
