"""A report tells the admins who wrote a message. It opens no private conversation to them."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_message_for_update
from crewlane.chat.message_sets import load_message_set
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.permissions import Permission
from crewlane.core.record_types import RecordType
from crewlane.core.settings import Settings
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.message_reports.models import MessageReport
from crewlane.message_reports.schemas import MessageReportPage, MessageReportResponse
from crewlane.notifications.models import Notification, NotificationKind
from crewlane.notifications.service import create_notification, delete_notifications
from crewlane.workspaces.access import list_admin_ids, require_permission
from crewlane.workspaces.models import Membership


async def report_message(
    session: AsyncSession, *, membership: Membership, message_id: UUID, reason: str
) -> None:
    """A second report by the same member replaces the reason of the first."""
    workspace_id = membership.workspace_id
    await get_message_for_update(session, membership=membership, message_id=message_id)
    report = MessageReport(
        workspace_id=workspace_id,
        message_id=message_id,
        reporter_id=membership.user_id,
        reason=reason,
    )
    statement = (
        insert(MessageReport)
        .values(report.model_dump())
        .on_conflict_do_update(
            index_elements=["workspace_id", "message_id", "reporter_id"], set_={"reason": reason}
        )
        .returning(col(MessageReport.id))
    )
    report_id = (await session.exec(statement)).scalar_one()
    await create_notification(
        session,
        NotificationKind.MESSAGE_REPORTED,
        workspace_id=workspace_id,
        recipient_ids=await list_admin_ids(session, workspace_id=workspace_id),
        actor_id=membership.user_id,
        title="reported a message",
        body=reason,
        record_type=RecordType.MESSAGE,
        # The report's id, so that the author cannot withdraw it by deleting the message.
        record_id=report_id,
        deduplication_key=f"message-report:{report_id}",
    )
    _record_report_change(session, workspace_id=workspace_id, report_id=report_id)


async def list_reports(
    session: AsyncSession, *, settings: Settings, membership: Membership, page: PageRequest
) -> MessageReportPage:
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    reports = await fetch_page(
        session,
        select(MessageReport).where(MessageReport.workspace_id == membership.workspace_id),
        page=page,
        order_by=[col(MessageReport.created_at), col(MessageReport.id)],
        is_descending=True,
    )
    messages = await load_message_set(
        session,
        workspace_id=membership.workspace_id,
        message_ids={report.message_id for report in reports.items},
    )
    items = [
        MessageReportResponse(
            **report.model_dump(),
            author_id=messages.views[report.message_id].message.author_id,
            message=messages.find_readable_message(
                report.message_id, user_id=membership.user_id, settings=settings
            ),
        )
        for report in reports.items
    ]
    return MessageReportPage(items=items, next_cursor=reports.next_cursor)


async def dismiss_report(session: AsyncSession, *, membership: Membership, report_id: UUID) -> None:
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    report = await session.get(
        MessageReport, {"workspace_id": membership.workspace_id, "id": report_id}
    )
    if report is None:
        raise NotFoundError(f"report_id={report_id} is not in the caller's workspace")
    await session.delete(report)
    await delete_notifications(
        session, col(Notification.record_id) == report_id, workspace_id=report.workspace_id
    )
    _record_report_change(session, workspace_id=report.workspace_id, report_id=report_id)


def _record_report_change(session: AsyncSession, *, workspace_id: UUID, report_id: UUID) -> None:
    record_event(
        session,
        EventType.MESSAGE_REPORT_CHANGED,
        workspace_id=workspace_id,
        record_id=report_id,
        permission=Permission.ADMINISTER_WORKSPACE,
    )
