import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis.exceptions import RedisError

from crewlane.events.service import EVENT_SIGNAL_CHANNEL
from crewlane.realtime.client_frames import FRAME_RELAY_CHANNEL
from crewlane.realtime.reader import WorkspaceReader
from crewlane.realtime.schemas import RelayedFrame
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
        """Act on the event signals and relayed frames of every process. Runs until cancelled."""
        while True:
            try:
                await self._receive_signals()
            except RedisError:
                logger.warning("redis_subscription_failed")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_signals(self) -> None:
        async with self._runtime.redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(EVENT_SIGNAL_CHANNEL, FRAME_RELAY_CHANNEL)
            while True:
                message = await subscription.get_message(timeout=RECEIVE_TIMEOUT_SECONDS)
                if message is None:
                    continue
                if message["channel"] == FRAME_RELAY_CHANNEL:
                    self._deliver_frame(RelayedFrame.model_validate_json(message["data"]))
                elif reader := self._readers.get(UUID(message["data"])):
                    reader.request_read()

    def _deliver_frame(self, frame: RelayedFrame) -> None:
        reader = self._readers.get(frame.workspace_id)
        for subscriber in reader.subscribers if reader else ():
            if frame.is_addressed_to(
                user_id=subscriber.user_id, user_session_id=subscriber.user_session_id
            ):
                subscriber.send_frame(frame.payload)

    def _start_reader(self, workspace_id: UUID) -> WorkspaceReader:
        reader = self._readers[workspace_id] = WorkspaceReader(self._runtime, workspace_id)
        task = asyncio.create_task(reader.read_while_subscribed())
        # The event loop holds only a weak reference to a task.
        self._reader_tasks.add(task)
        task.add_done_callback(self._reader_tasks.discard)
        return reader
