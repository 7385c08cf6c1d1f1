from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.integrations.push import PushMessage
from crewlane.mail.schemas import MailContent
from crewlane.mail.service import queue_mail
from crewlane.notifications.inbox import (
    build_notification_response,
    get_preferences,
    select_readable_notifications,
)
from crewlane.notifications.models import Notification
from crewlane.notifications.push_tokens import list_push_tokens
from crewlane.notifications.schemas import NotificationResponse
from crewlane.runtime import Runtime
from crewlane.workspaces.access import list_active_memberships
from crewlane.workspaces.models import Membership

MAX_DIGEST_ITEMS = 20


async def push_notification(
    runtime: Runtime, workspace_id: UUID, recipient_id: UUID, notification_id: UUID
) -> None:
    push_sender = runtime.services.push_sender
    if push_sender is None:
        return
    async with runtime.begin_unscoped_transaction() as session:
        tokens = await list_push_tokens(session, user_id=recipient_id)
        members = await list_active_memberships(
            session, workspace_id=workspace_id, user_ids=[recipient_id]
        )
        if not tokens or not members:
            return
        notifications = await _list_unread(session, member=members[0], ids=[notification_id])
    for notification in notifications:
        message = PushMessage(notification.title, notification.body, workspace_id, notification_id)
        for token in tokens:
            await push_sender.send_push(token, message)


async def mail_unread_notifications(runtime: Runtime) -> None:
    is_due = col(Notification.mail_due_at) <= get_current_time()
    async with runtime.begin_unscoped_transaction() as session:
        statement = select(Notification.workspace_id, Notification.recipient_id).where(is_due)
        inboxes = (await session.exec(statement.distinct())).all()
    for workspace_id, recipient_id in inboxes:
        async with runtime.begin_workspace_transaction(workspace_id) as session:
            claim = (
                update(Notification)
                .where(is_due, col(Notification.recipient_id) == recipient_id)
                .values(mail_due_at=None)
                .returning(col(Notification.id))
            )
            ids = (await session.exec(claim)).scalars().all()
            for member in await list_active_memberships(
                session, workspace_id=workspace_id, user_ids=[recipient_id]
            ):
                await _queue_digest(session, member=member, ids=ids)


async def _list_unread(
    session: AsyncSession, *, member: Membership, ids: Sequence[UUID]
) -> list[NotificationResponse]:
    statement = (
        select_readable_notifications(member)
        .where(col(Notification.id).in_(ids), col(Notification.read_at).is_(None))
        .order_by(col(Notification.created_at))
    )
    return [build_notification_response(*row) for row in await session.exec(statement)]


async def _queue_digest(session: AsyncSession, *, member: Membership, ids: Sequence[UUID]) -> None:
    email = member.user.email
    preferences = await get_preferences(session, membership=member)
    notifications = await _list_unread(session, member=member, ids=ids)
    if not (
        notifications and email and member.user.email_verified_at and preferences.is_mail_enabled
    ):
        return
    workspace_name = member.workspace.name
    summary = (
        notifications[0].title
        if len(notifications) == 1
        else f"{len(notifications)} unread notifications"
    )
    content = MailContent(
        subject=f"{workspace_name}: {summary}",
        heading=f"Waiting for you in {workspace_name}",
        paragraphs=[f"{item.title}\n{item.body}" for item in notifications[:MAX_DIGEST_ITEMS]],
        footnote="Open your inbox in Crewlane to reply. Turn these emails off under Notifications.",
    )
    queue_mail(session, recipient=email, content=content)


TASKS = {push_notification: None, mail_unread_notifications: timedelta(minutes=1)}
