from datetime import timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_today
from crewlane.core.permissions import Permission
from crewlane.invoices.models import Invoice
from crewlane.invoices.service import record_invoice_change
from crewlane.quotations.access import lock_quotation
from crewlane.quotations.invoicing import mark_invoiced
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

DEFAULT_PAYMENT_PERIOD = timedelta(days=30)


async def convert_quotation(
    session: AsyncSession, *, membership: Membership, quotation_id: UUID
) -> Invoice:
    """Create the quotation's draft invoice. A repeated call returns the first invoice."""
    require_permission(membership, Permission.WRITE_INVOICES)
    quotation = await lock_quotation(
        session, workspace_id=membership.workspace_id, quotation_id=quotation_id
    )
    statement = select(Invoice).where(
        Invoice.workspace_id == quotation.workspace_id, Invoice.quotation_id == quotation.id
    )
    if existing_invoice := (await session.exec(statement)).first():
        return existing_invoice
    await mark_invoiced(session, quotation=quotation)
    today = get_today(membership.workspace.time_zone)
    invoice = Invoice(
        workspace_id=quotation.workspace_id,
        quotation_id=quotation.id,
        customer_id=quotation.customer_id,
        customer_name=quotation.customer_name,
        created_by=membership.user_id,
        lines=quotation.lines,
        total=quotation.total,
        issue_date=today,
        due_date=today + DEFAULT_PAYMENT_PERIOD,
        terms=quotation.terms,
    )
    session.add(invoice)
    record_invoice_change(session, invoice=invoice)
    return invoice
