from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update

from crewlane.core.clock import get_current_time
from crewlane.integrations.push import PushMessage
from crewlane.notifications.digest import queue_digest
from crewlane.notifications.inbox import list_unread_notifications
from crewlane.notifications.models import Notification
from crewlane.notifications.push_tokens import list_push_tokens
from crewlane.runtime import Runtime
from crewlane.workspaces.access import list_active_memberships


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
        notifications = await list_unread_notifications(
            session, membership=members[0], notification_ids=[notification_id]
        )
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
            notification_ids = (await session.exec(claim)).scalars().all()
            for member in await list_active_memberships(
                session, workspace_id=workspace_id, user_ids=[recipient_id]
            ):
                await queue_digest(
                    session,
                    settings=runtime.settings,
                    membership=member,
                    notification_ids=notification_ids,
                )


TASKS = {push_notification: None, mail_unread_notifications: timedelta(minutes=1)}
