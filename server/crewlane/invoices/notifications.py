from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.invoices.models import Invoice
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.workspaces.access import list_active_memberships


async def notify_invoice_handlers(
    session: AsyncSession, kind: NotificationKind, *, invoice: Invoice, title: str, body: str
) -> None:
    """Notify the invoice's author and the finance members or, without any, the admins."""
    members = await list_active_memberships(session, workspace_id=invoice.workspace_id)
    handler_ids = [
        member.user_id
        for member in members
        if member.user_id == invoice.created_by or DashboardRole.FINANCE in member.dashboard_roles
    ]
    await create_notification(
        session,
        kind,
        workspace_id=invoice.workspace_id,
        recipient_ids=handler_ids or [member.user_id for member in members if member.is_admin],
        title=title,
        body=body,
        record_type=RecordType.INVOICE,
        record_id=invoice.id,
    )
