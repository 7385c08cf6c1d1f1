"""The per-workspace event log. See docs/realtime-and-offline.md."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlmodel import col, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.permissions import Permission
from crewlane.events.models import Event, EventCounter, EventType

EVENT_SIGNAL_CHANNEL = "crewlane:events"

_APPEND_EVENT = text("""
    WITH counter AS (
        UPDATE event_counters SET last_sequence = last_sequence + 1
        WHERE workspace_id = :workspace_id RETURNING last_sequence
    )
    INSERT INTO events (
        workspace_id, sequence, type, record_id, parent_id,
        audience_user_ids, audience_permission, created_at
    ) VALUES (
        :workspace_id, (SELECT last_sequence FROM counter), :type, :record_id, :parent_id,
        :audience_user_ids, :audience_permission, :created_at
    )
""")


def record_event(
    session: AsyncSession,
    event_type: EventType,
    *,
    workspace_id: UUID,
    record_id: UUID,
    parent_id: UUID | None = None,
    user_ids: Iterable[UUID] | None = None,
    permission: Permission | None = None,
) -> None:
    """Add an event to the transaction.

    Its audience is `user_ids` plus the holders of `permission`; with neither, every member.
    """
    _get_pending_events(session).append(
        {
            "workspace_id": workspace_id,
            "type": event_type.value,
            "record_id": record_id,
            "parent_id": parent_id,
            "audience_user_ids": None if user_ids is None else list(user_ids),
            "audience_permission": permission.value if permission else None,
            "created_at": get_current_time(),
        }
    )


async def write_pending_events(session: AsyncSession) -> set[UUID]:
    """Number and store the recorded events, and return their workspace ids.

    This runs last in a transaction. The counter row stays locked until the commit, so sequence
    order equals commit order.
    """
    # Sorted so that transactions over several workspaces lock the counters in one order.
    events = sorted(_get_pending_events(session), key=lambda event: event["workspace_id"])
    if not events:
        return set()
    await session.flush()
    connection = await session.connection()
    await connection.execute(_APPEND_EVENT, events)
    return {event["workspace_id"] for event in events}


async def get_last_sequence(session: AsyncSession, *, workspace_id: UUID) -> int:
    statement = select(EventCounter.last_sequence).where(EventCounter.workspace_id == workspace_id)
    return (await session.exec(statement)).one()


async def list_events(
    session: AsyncSession, *, workspace_id: UUID, after_sequence: int, limit: int
) -> Sequence[Event]:
    statement = (
        select(Event)
        .where(Event.workspace_id == workspace_id, Event.sequence > after_sequence)
        .order_by(col(Event.sequence))
        .limit(limit)
    )
    return (await session.exec(statement)).all()


def is_in_audience(event: Event, *, user_id: UUID, permissions: set[Permission]) -> bool:
    if event.audience_user_ids is None and event.audience_permission is None:
        return True
    return user_id in (event.audience_user_ids or []) or event.audience_permission in permissions


def _get_pending_events(session: AsyncSession) -> list[dict[str, Any]]:
    events: list[dict[str, Any]] = session.info.setdefault("pending_events", [])
    return events
