"""Reads the event log for the poll and for the sockets."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.events import MESSAGE_EVENT_TYPES
from crewlane.chat.message_sets import MessageSet, load_message_set
from crewlane.core.settings import Settings
from crewlane.events.models import Event
from crewlane.events.service import get_last_sequence, is_in_audience, list_events
from crewlane.realtime.schemas import EventBatch, EventResponse
from crewlane.workspaces.models import Membership

MAX_BATCH_SIZE = 200


@dataclass(frozen=True)
class LogSegment:
    """Consecutive events of a workspace, read once and then filtered for each member."""

    events: Sequence[Event]
    last_sequence: int
    is_reset: bool = False
    messages: MessageSet = field(default_factory=MessageSet)

    @property
    def has_more(self) -> bool:
        return len(self.events) == MAX_BATCH_SIZE


async def read_log_segment(
    session: AsyncSession, *, workspace_id: UUID, after_sequence: int | None
) -> LogSegment:
    last_sequence = await get_last_sequence(session, workspace_id=workspace_id)
    if after_sequence == last_sequence:
        return LogSegment(events=[], last_sequence=last_sequence)
    if after_sequence is not None:
        events = await list_events(
            session, workspace_id=workspace_id, after_sequence=after_sequence, limit=MAX_BATCH_SIZE
        )
        # Sequences have no gaps, so any other first event means that the log was trimmed.
        if events and events[0].sequence == after_sequence + 1:
            message_ids = {event.record_id for event in events if event.type in MESSAGE_EVENT_TYPES}
            messages = await load_message_set(
                session, workspace_id=workspace_id, message_ids=message_ids
            )
            return LogSegment(events=events, last_sequence=events[-1].sequence, messages=messages)
    return LogSegment(events=[], last_sequence=last_sequence, is_reset=True)


def build_event_batch(
    segment: LogSegment, *, settings: Settings, membership: Membership, after_sequence: int | None
) -> EventBatch:
    user_id, permissions = membership.user_id, membership.permissions
    items = []
    for event in segment.events:
        if event.sequence <= (after_sequence or 0) or not is_in_audience(
            event, user_id=user_id, permissions=permissions
        ):
            continue
        message = segment.messages.find_readable_message(
            event.record_id, user_id=user_id, settings=settings
        )
        # The member has lost access to the channel since the event was stored.
        if event.type in MESSAGE_EVENT_TYPES and message is None:
            continue
        items.append(
            EventResponse(
                sequence=event.sequence,
                type=event.type,
                record_id=event.record_id,
                parent_id=event.parent_id,
                message=message,
            )
        )
    return EventBatch(
        items=items,
        last_sequence=segment.last_sequence,
        has_more=segment.has_more,
        is_reset=segment.is_reset,
    )


async def read_event_batch(
    session: AsyncSession, *, settings: Settings, membership: Membership, after_sequence: int | None
) -> EventBatch:
    segment = await read_log_segment(
        session, workspace_id=membership.workspace_id, after_sequence=after_sequence
    )
    return build_event_batch(
        segment, settings=settings, membership=membership, after_sequence=after_sequence
    )
