"""Batches the loads of channel states, because several queues cost few more statements than one."""

import asyncio
from collections import deque
from collections.abc import Sequence
from typing import NamedTuple

from anyio import CapacityLimiter, to_thread

from plait.context import AppContext
from plait.services.common.channel_states import ChannelStates
from plait.services.live.topics import Topic, load_states

# Bounds how long one batch competes with requests for the interpreter.
MAX_BATCH_SIZE = 20


class _Request(NamedTuple):
    topics: Sequence[Topic]
    result: asyncio.Future[dict[str, ChannelStates]]


class StateLoader:
    """Runs `thread_count` batches at a time. The requests that arrive meanwhile form the next."""

    def __init__(self, context: AppContext, thread_count: int) -> None:
        self.limiter = CapacityLimiter(thread_count)
        self._context = context
        self._requests: deque[_Request] = deque()
        self._tasks: list[asyncio.Task[None]] = []

    async def load_states(self, topics: Sequence[Topic]) -> ChannelStates:
        """Return the states of `topics`, which share one channel."""
        request = _Request(topics, asyncio.get_running_loop().create_future())
        self._requests.append(request)
        self._tasks = [task for task in self._tasks if not task.done()]
        if len(self._tasks) < self.limiter.total_tokens:
            self._tasks.append(asyncio.create_task(self._load_batches()))
        return (await request.result)[topics[0].channel]

    async def _load_batches(self) -> None:
        while self._requests:
            batch_size = min(len(self._requests), MAX_BATCH_SIZE)
            await self._load_batch([self._requests.popleft() for _ in range(batch_size)])

    async def _load_batch(self, requests: list[_Request]) -> None:
        topics = [topic for request in _list_pending(requests) for topic in request.topics]
        try:
            states = await to_thread.run_sync(
                load_states, self._context, topics, limiter=self.limiter
            )
        except Exception as error:
            for request in _list_pending(requests):
                request.result.set_exception(error)
        else:
            for request in _list_pending(requests):
                request.result.set_result(states)


def _list_pending(requests: list[_Request]) -> list[_Request]:
    """A request is cancelled when its channel loses its last subscriber."""
    return [request for request in requests if not request.result.cancelled()]
