"""What other domains call to notify members and to withdraw notifications."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.deferred_tasks import defer_task
from crewlane.core.record_types import RecordType, get_readable_record_types
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.notifications.models import Notification, NotificationKind, NotificationPreferences
from crewlane.workspaces.access import list_active_memberships

MAX_BODY_LENGTH = 200
UNREAD_MAIL_DELAY = timedelta(minutes=15)


async def create_notification(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    workspace_id: UUID,
    recipient_ids: Collection[UUID],
    title: str,
    body: str,
    record_type: RecordType,
    record_id: UUID,
    parent_id: UUID | None = None,
    actor_id: UUID | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Notify the `recipient_ids` that are active, may read `record_type` and accept `kind`.

    The caller checks access to the single record, such as membership of a private channel.
    With `actor_id`, `title` continues the actor's name ("assigned you CTL-12"), and the actor is
    not notified. A recipient gets one notification per `deduplication_key`.
    """
    candidate_ids = {user_id for user_id in recipient_ids if user_id != actor_id}
    if not candidate_ids:
        return
    muted_statement = select(NotificationPreferences.user_id).where(
        NotificationPreferences.workspace_id == workspace_id,
        col(NotificationPreferences.muted_kinds).any_() == kind.value,
    )
    candidate_ids -= set(await session.exec(muted_statement))
    members = await list_active_memberships(
        session, workspace_id=workspace_id, user_ids=candidate_ids
    )
    rows = [
        Notification(
            workspace_id=workspace_id,
            recipient_id=member.user_id,
            kind=kind,
            actor_id=actor_id,
            title=title,
            body=body[:MAX_BODY_LENGTH],
            record_type=record_type,
            record_id=record_id,
            parent_id=parent_id,
            deduplication_key=deduplication_key,
            mail_due_at=get_current_time() + UNREAD_MAIL_DELAY,
        ).model_dump()
        for member in members
        if record_type in get_readable_record_types(member.permissions)
    ]
    if not rows:
        return
    statement = (
        insert(Notification)
        .values(rows)
        .on_conflict_do_nothing()
        .returning(col(Notification.id), col(Notification.recipient_id))
    )
    for notification_id, recipient_id in await session.exec(statement):
        record_event(
            session,
            EventType.NOTIFICATION_CREATED,
            workspace_id=workspace_id,
            record_id=notification_id,
            user_ids=[recipient_id],
        )
        defer_task(session, "push_notification", workspace_id, recipient_id, notification_id)


async def mark_notifications_read(
    session: AsyncSession, *conditions: ColumnElement[bool], workspace_id: UUID, recipient_id: UUID
) -> None:
    """Mark the recipient's notifications that match `conditions` as read."""
    statement = (
        update(Notification)
        .where(
            col(Notification.workspace_id) == workspace_id,
            col(Notification.recipient_id) == recipient_id,
            col(Notification.read_at).is_(None),
            *conditions,
        )
        .values(read_at=get_current_time(), mail_due_at=None)
        .returning(col(Notification.recipient_id))
    )
    recipient_ids = set((await session.exec(statement)).scalars())
    _record_inbox_change(session, workspace_id=workspace_id, recipient_ids=recipient_ids)


async def replace_notification_bodies(
    session: AsyncSession, *conditions: ColumnElement[bool], workspace_id: UUID, body: str
) -> None:
    """Remove the earlier wording of an edited text from the notifications that quote it."""
    statement = (
        update(Notification)
        .where(col(Notification.workspace_id) == workspace_id, *conditions)
        .values(body=body[:MAX_BODY_LENGTH])
        .returning(col(Notification.recipient_id))
    )
    recipient_ids = set((await session.exec(statement)).scalars())
    _record_inbox_change(session, workspace_id=workspace_id, recipient_ids=recipient_ids)


async def delete_notifications(
    session: AsyncSession, *conditions: ColumnElement[bool], workspace_id: UUID
) -> None:
    """Withdraw notifications whose record was deleted or closed to their recipient."""
    statement = (
        delete(Notification)
        .where(col(Notification.workspace_id) == workspace_id, *conditions)
        .returning(col(Notification.recipient_id))
    )
    recipient_ids = set((await session.exec(statement)).scalars())
    _record_inbox_change(session, workspace_id=workspace_id, recipient_ids=recipient_ids)


def _record_inbox_change(
    session: AsyncSession, *, workspace_id: UUID, recipient_ids: set[UUID]
) -> None:
    if recipient_ids:
        record_event(
            session,
            EventType.NOTIFICATION_CHANGED,
            workspace_id=workspace_id,
            record_id=workspace_id,
            user_ids=recipient_ids,
        )
