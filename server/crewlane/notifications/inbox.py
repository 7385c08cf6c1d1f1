"""A member's own notifications and preferences."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.accounts.models import User
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.record_types import get_readable_record_types
from crewlane.notifications.mentions import resolve_mentions
from crewlane.notifications.models import Notification, NotificationPreferences
from crewlane.notifications.schemas import (
    NotificationPage,
    NotificationPreferencesBody,
    NotificationResponse,
    UnreadCounts,
)
from crewlane.notifications.service import mark_notifications_read
from crewlane.workspaces.access import ACTIVE_MEMBERSHIPS
from crewlane.workspaces.models import Membership


def select_readable_notifications(membership: Membership) -> Select[Notification, str]:
    """Select each with its actor's name. A role that was taken away hides its notifications."""
    return (
        select(Notification, User.display_name)
        .outerjoin(User, col(User.id) == Notification.actor_id)
        .where(
            Notification.workspace_id == membership.workspace_id,
            Notification.recipient_id == membership.user_id,
            col(Notification.record_type).in_(get_readable_record_types(membership.permissions)),
        )
    )


async def build_notification_responses(
    session: AsyncSession, *, workspace_id: UUID, rows: Sequence[tuple[Notification, str | None]]
) -> list[NotificationResponse]:
    """Put the current names into `rows`, which come from `select_readable_notifications`."""
    bodies = await resolve_mentions(
        session, workspace_id=workspace_id, texts=[notification.body for notification, _ in rows]
    )
    responses = []
    for (notification, actor_name), body in zip(rows, bodies, strict=True):
        response = NotificationResponse.model_validate(notification)
        response.body = body
        if actor_name:
            response.title = f"{actor_name} {notification.title}"
        responses.append(response)
    return responses


async def list_notifications(
    session: AsyncSession, *, membership: Membership, page: PageRequest
) -> NotificationPage:
    rows: RowPage[tuple[Notification, str | None]] = await fetch_page(
        session,
        select_readable_notifications(membership),
        page=page,
        order_by=[col(Notification.created_at), col(Notification.id)],
        is_descending=True,
        get_sort_values=lambda row: [row.Notification.created_at, row.Notification.id],
    )
    return NotificationPage(
        items=await build_notification_responses(
            session, workspace_id=membership.workspace_id, rows=rows.items
        ),
        next_cursor=rows.next_cursor,
    )


async def list_unread_notifications(
    session: AsyncSession, *, membership: Membership, notification_ids: Sequence[UUID]
) -> list[NotificationResponse]:
    """Return those of `notification_ids` that are still unread, oldest first."""
    statement = (
        select_readable_notifications(membership)
        .where(col(Notification.id).in_(notification_ids), col(Notification.read_at).is_(None))
        .order_by(col(Notification.created_at))
    )
    return await build_notification_responses(
        session, workspace_id=membership.workspace_id, rows=(await session.exec(statement)).all()
    )


async def get_notification(
    session: AsyncSession, *, membership: Membership, notification_id: UUID
) -> NotificationResponse:
    statement = select_readable_notifications(membership).where(Notification.id == notification_id)
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"notification_id={notification_id} is not in the caller's inbox")
    [response] = await build_notification_responses(
        session, workspace_id=membership.workspace_id, rows=[row]
    )
    return response


async def mark_notification_read(
    session: AsyncSession, *, membership: Membership, notification_id: UUID
) -> None:
    await get_notification(session, membership=membership, notification_id=notification_id)
    await mark_notifications_read(
        session,
        col(Notification.id) == notification_id,
        workspace_id=membership.workspace_id,
        recipient_id=membership.user_id,
    )


async def count_unread_notifications(session: AsyncSession, *, user_id: UUID) -> UnreadCounts:
    memberships = await session.exec(ACTIVE_MEMBERSHIPS.where(Membership.user_id == user_id))
    readable_types = {
        membership.workspace_id: get_readable_record_types(membership.permissions)
        for membership in memberships
    }
    statement = (
        select(Notification.workspace_id, Notification.record_type, func.count())
        .where(Notification.recipient_id == user_id, col(Notification.read_at).is_(None))
        .group_by(col(Notification.workspace_id), col(Notification.record_type))
    )
    counts: Counter[str] = Counter()
    for workspace_id, record_type, count in await session.exec(statement):
        if record_type in readable_types.get(workspace_id, []):
            counts[str(workspace_id)] += count
    return UnreadCounts(counts_by_workspace_id=counts)


async def get_preferences(
    session: AsyncSession, *, membership: Membership
) -> NotificationPreferencesBody:
    key = {"workspace_id": membership.workspace_id, "user_id": membership.user_id}
    preferences = await session.get(NotificationPreferences, key)
    return NotificationPreferencesBody.model_validate(
        preferences or NotificationPreferences.model_validate(key)
    )


async def save_preferences(
    session: AsyncSession, *, membership: Membership, request: NotificationPreferencesBody
) -> None:
    values = request.model_dump(by_alias=False)
    await session.exec(
        insert(NotificationPreferences)
        .values(workspace_id=membership.workspace_id, user_id=membership.user_id, **values)
        .on_conflict_do_update(index_elements=["workspace_id", "user_id"], set_=values)
    )
