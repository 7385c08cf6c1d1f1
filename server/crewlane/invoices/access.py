from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import Permission
from crewlane.core.records import get_record
from crewlane.invoices.errors import InvoiceNotDraftError, InvoiceNotIssuedError, InvoiceVoidError
from crewlane.invoices.models import Invoice, InvoiceStatus
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def get_invoice(
    session: AsyncSession, *, membership: Membership, invoice_id: UUID
) -> Invoice:
    require_permission(membership, Permission.READ_INVOICES)
    return await get_record(
        session, Invoice, workspace_id=membership.workspace_id, record_id=invoice_id
    )


async def get_invoice_for_update(
    session: AsyncSession, *, membership: Membership, invoice_id: UUID
) -> Invoice:
    require_permission(membership, Permission.WRITE_INVOICES)
    return await get_record(
        session,
        Invoice,
        workspace_id=membership.workspace_id,
        record_id=invoice_id,
        for_update=True,
    )


def require_draft(invoice: Invoice) -> None:
    if invoice.status != InvoiceStatus.DRAFT:
        raise InvoiceNotDraftError(f"invoice_id={invoice.id} has status={invoice.status}")


def require_issued(invoice: Invoice) -> None:
    """Require an invoice that was issued and is not void, whether paid or not."""
    if invoice.status == InvoiceStatus.DRAFT:
        raise InvoiceNotIssuedError(f"invoice_id={invoice.id} is a draft")
    if invoice.status == InvoiceStatus.VOID:
        raise InvoiceVoidError(f"invoice_id={invoice.id} is void")
