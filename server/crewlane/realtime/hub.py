import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis.exceptions import RedisError

from crewlane.events.service import EVENT_SIGNAL_CHANNEL
from crewlane.realtime.reader import WorkspaceReader
from crewlane.realtime.subscriber import Subscriber
from crewlane.runtime import Runtime

RECONNECT_DELAY_SECONDS = 2
RECEIVE_TIMEOUT_SECONDS = 30

logger = structlog.get_logger()


class EventHub:
    """Keeps one reader for each workspace that has a socket in this process."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._readers: dict[UUID, WorkspaceReader] = {}
        self._reader_tasks: set[asyncio.Task[None]] = set()

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        workspace_id = subscriber.workspace_id
        reader = self._readers.get(workspace_id) or self._start_reader(workspace_id)
        reader.subscribers.add(subscriber)
        reader.request_read()
        try:
            yield
        finally:
            reader.subscribers.remove(subscriber)
            if not reader.subscribers:
                del self._readers[workspace_id]
                reader.request_read()

    async def listen_for_signals(self) -> None:
        """Wake a reader as soon as any process commits an event. Runs until cancelled."""
        while True:
            try:
                await self._receive_signals()
            except RedisError:
                logger.warning("redis_subscription_failed")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_signals(self) -> None:
        async with self._runtime.redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(EVENT_SIGNAL_CHANNEL)
            while True:
                message = await subscription.get_message(timeout=RECEIVE_TIMEOUT_SECONDS)
                if message and (reader := self._readers.get(UUID(message["data"]))):
                    reader.request_read()

    def _start_reader(self, workspace_id: UUID) -> WorkspaceReader:
        reader = self._readers[workspace_id] = WorkspaceReader(self._runtime, workspace_id)
        task = asyncio.create_task(reader.read_while_subscribed())
        # The event loop holds only a weak reference to a task.
        self._reader_tasks.add(task)
        task.add_done_callback(self._reader_tasks.discard)
        return reader
