from sqlmodel import or_
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.invoices.models import Invoice
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.workspaces.access import build_role_condition, list_active_member_ids, list_admin_ids
from crewlane.workspaces.models import Membership


async def notify_invoice_handlers(
    session: AsyncSession, kind: NotificationKind, *, invoice: Invoice, title: str, body: str
) -> None:
    """Notify the invoice's author and the finance members or, without any, the admins."""
    workspace_id = invoice.workspace_id
    is_handler = or_(
        Membership.user_id == invoice.created_by, build_role_condition(DashboardRole.FINANCE)
    )
    handler_ids = await list_active_member_ids(session, is_handler, workspace_id=workspace_id)
    await create_notification(
        session,
        kind,
        workspace_id=workspace_id,
        recipient_ids=handler_ids or await list_admin_ids(session, workspace_id=workspace_id),
        title=title,
        body=body,
        record_type=RecordType.INVOICE,
        record_id=invoice.id,
    )
