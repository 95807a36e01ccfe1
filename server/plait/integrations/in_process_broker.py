from collections.abc import Iterator
from contextlib import contextmanager

from plait.interfaces import EventListener


class InProcessEventBroker:
    """Delivers events within one worker process."""

    def __init__(self) -> None:
        self._listeners: list[EventListener] = []

    def publish_event(self, channel: str, payload: str | None = None) -> None:
        for listener in tuple(self._listeners):
            listener(channel, payload)

    @contextmanager
    def register_listener(self, listener: EventListener) -> Iterator[None]:
        self._listeners.append(listener)
        try:
            yield
        finally:
            self._listeners.remove(listener)

    def is_connected(self) -> bool:
        return True
