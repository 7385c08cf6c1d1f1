import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.database import Database
from crewlane.core.deferred_tasks import get_deferred_tasks
from crewlane.core.settings import Settings
from crewlane.events.service import EVENT_SIGNAL_CHANNEL, write_pending_events
from crewlane.integrations.services import Services

REDIS_TIMEOUT_SECONDS = 0.5

logger = structlog.get_logger()


class Runtime:
    """The settings, adapters and connection pools of one process."""

    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.redis: Redis = Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        self._database = Database(settings.database_url, pool_size=settings.database_pool_size)
        self._signal_tasks: set[asyncio.Task[None]] = set()

    def begin_workspace_transaction(
        self, workspace_id: UUID
    ) -> AbstractAsyncContextManager[AsyncSession]:
        return self._run_transaction(self._database.create_workspace_session(workspace_id))

    def begin_unscoped_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Bypass row-level security, for work that belongs to no single workspace."""
        return self._run_transaction(self._database.create_unscoped_session())

    def begin_autonomous_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Begin a short unscoped transaction that commits whatever becomes of the caller's."""
        return self._run_transaction(self._database.create_autonomous_session())

    async def publish_message(self, channel: str, message: str) -> None:
        """Publish to every API process. The message is dropped while Redis is unreachable."""
        try:
            await self.redis.publish(channel, message)
        except RedisError:
            logger.warning("redis_publish_failed", channel=channel)

    async def aclose(self) -> None:
        await asyncio.gather(*self._signal_tasks)
        await self.redis.aclose()
        await self._database.close()

    @asynccontextmanager
    async def _run_transaction(self, session: AsyncSession) -> AsyncIterator[AsyncSession]:
        session.info["runtime"] = self
        async with session:
            yield session
            changed_workspace_ids = await write_pending_events(session)
            await session.commit()
        for workspace_id in changed_workspace_ids:
            self._signal_new_events(workspace_id)
        for task in get_deferred_tasks(session):
            self.services.task_queue.enqueue_task(task)

    def _signal_new_events(self, workspace_id: UUID) -> None:
        """Publish in the background, so that no response waits for Redis."""
        task = asyncio.create_task(self.publish_message(EVENT_SIGNAL_CHANNEL, str(workspace_id)))
        self._signal_tasks.add(task)
        task.add_done_callback(self._signal_tasks.discard)


def begin_autonomous_transaction(
    session: AsyncSession,
) -> AbstractAsyncContextManager[AsyncSession]:
    """`Runtime.begin_autonomous_transaction`, for a service that has only its caller's session."""
    runtime: Runtime = session.info["runtime"]
    return runtime.begin_autonomous_transaction()
