import asyncio
from contextlib import suppress
from functools import cache
from uuid import UUID

import structlog

from crewlane.realtime.delivery import build_event_batch, read_log_segment
from crewlane.realtime.subscriber import CloseCode, Subscriber
from crewlane.runtime import Runtime
from crewlane.workspaces.access import filter_valid_user_session_ids, list_active_memberships

READ_INTERVAL_SECONDS = 2

logger = structlog.get_logger()


class WorkspaceReader:
    """Reads one workspace's log for all its sockets in this process, on a signal or a timer."""

    def __init__(self, runtime: Runtime, workspace_id: UUID) -> None:
        self.subscribers: set[Subscriber] = set()
        self._runtime = runtime
        self._workspace_id = workspace_id
        self._read_request = asyncio.Event()

    def request_read(self) -> None:
        self._read_request.set()

    async def read_while_subscribed(self) -> None:
        while self.subscribers:
            self._read_request.clear()
            try:
                await self._deliver_events()
            except Exception:
                # The cursors have not moved, so the next read delivers the same events.
                logger.exception("event_read_failed", workspace_id=str(self._workspace_id))
            with suppress(TimeoutError):
                await asyncio.wait_for(self._read_request.wait(), READ_INTERVAL_SECONDS)

    async def _deliver_events(self) -> None:
        subscribers = list(self.subscribers)
        async with self._runtime.begin_workspace_transaction(self._workspace_id) as session:
            segment = await read_log_segment(
                session,
                workspace_id=self._workspace_id,
                after_sequence=min(subscriber.last_sequence for subscriber in subscribers),
            )
            # Read after the events, so that nothing committed after a revocation is delivered.
            memberships = await list_active_memberships(session, workspace_id=self._workspace_id)
            valid_session_ids = await filter_valid_user_session_ids(
                session, user_session_ids={subscriber.user_session_id for subscriber in subscribers}
            )
        memberships_by_user = {membership.user_id: membership for membership in memberships}

        @cache
        def build_frame(user_id: UUID, after_sequence: int) -> str | None:
            batch = build_event_batch(
                segment,
                settings=self._runtime.settings,
                membership=memberships_by_user[user_id],
                after_sequence=after_sequence,
            )
            return batch.model_dump_json() if batch.items or batch.is_reset else None

        for subscriber in subscribers:
            if subscriber.user_session_id not in valid_session_ids:
                subscriber.request_close(CloseCode.SESSION_EXPIRED)
            elif subscriber.user_id not in memberships_by_user:
                subscriber.request_close(CloseCode.WORKSPACE_NOT_FOUND)
            elif segment.is_reset or subscriber.last_sequence < segment.last_sequence:
                if frame := build_frame(subscriber.user_id, subscriber.last_sequence):
                    subscriber.send_frame(frame)
                subscriber.last_sequence = segment.last_sequence
        if segment.has_more:
            self.request_read()
