"""The mail that lists a member's unread notifications."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.record_types import RecordType
from crewlane.core.settings import Settings
from crewlane.mail.schemas import MailAction, MailContent, MailItem
from crewlane.mail.service import queue_mail
from crewlane.notifications.inbox import get_preferences, list_unread_notifications
from crewlane.notifications.schemas import NotificationResponse
from crewlane.workspaces.models import Membership, Workspace

MAX_ITEM_COUNT = 20
ITEM_LABELS = {
    RecordType.MESSAGE: "Chat",
    RecordType.TICKET: "Board",
    RecordType.MEETING: "Meetings",
    RecordType.CUSTOMER: "Sales",
    RecordType.LEAD: "Sales",
    RecordType.DEAL: "Sales",
    RecordType.QUOTATION: "Sales",
    RecordType.INVOICE: "Invoices",
    RecordType.INVENTORY_ITEM: "Inventory",
    RecordType.DOCUMENT: "Documents",
}


async def queue_digest(
    session: AsyncSession,
    *,
    settings: Settings,
    membership: Membership,
    notification_ids: Sequence[UUID],
) -> None:
    user = membership.user
    preferences = await get_preferences(session, membership=membership)
    if not (user.email and user.email_verified_at and preferences.is_mail_enabled):
        return
    notifications = await list_unread_notifications(
        session, membership=membership, notification_ids=notification_ids
    )
    if notifications:
        content = _build_digest(notifications, workspace=membership.workspace, settings=settings)
        queue_mail(session, recipient=user.email, content=content)


def _build_digest(
    notifications: Sequence[NotificationResponse], *, workspace: Workspace, settings: Settings
) -> MailContent:
    count = len(notifications)
    summary = "1 unread notification" if count == 1 else f"{count} unread notifications"
    truncation_notice = f" Here are the first {MAX_ITEM_COUNT}." if count > MAX_ITEM_COUNT else ""
    return MailContent(
        subject=f"{workspace.name}: {notifications[0].title if count == 1 else summary}",
        heading="While you were away",
        paragraphs=[f"You have {summary} in {workspace.name}.{truncation_notice}"],
        items=[
            MailItem(label=ITEM_LABELS[item.record_type], title=item.title, text=item.body)
            for item in notifications[:MAX_ITEM_COUNT]
        ],
        action=MailAction(label="Open inbox", url=f"{settings.public_url}/inbox/{workspace.id}"),
        footnote="To stop these emails, turn off “Email what I miss” under Notifications.",
    )
