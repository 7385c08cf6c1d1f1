from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.lines import price_lines
from crewlane.billing.models import BillingDocumentKind
from crewlane.billing.rendering import read_logo, render_billing_pdf
from crewlane.billing.schemas import BillingDocument, Party
from crewlane.billing.service import build_seller, get_billing_profile
from crewlane.core.records import get_record
from crewlane.customers.models import Customer
from crewlane.integrations.file_storage import FileStorage
from crewlane.invoices.models import Invoice, InvoiceStatus
from crewlane.pdf.files import PdfFile
from crewlane.workspaces.models import Workspace

PDF_STATUS_LABELS = {
    InvoiceStatus.DRAFT: "Draft",
    InvoiceStatus.PAID: "Paid",
    InvoiceStatus.VOID: "Void",
}


async def load_invoice_content(
    session: AsyncSession, *, storage: FileStorage, workspace: Workspace, invoice: Invoice
) -> tuple[BillingDocument, bytes | None]:
    """Return the document and its logo. A draft shows the parties as they are now."""
    seller, buyer, logo_file_id = invoice.seller, invoice.buyer, invoice.logo_file_id
    if seller is None or buyer is None:
        profile = await get_billing_profile(session, workspace=workspace)
        customer = await get_record(
            session, Customer, workspace_id=workspace.id, record_id=invoice.customer_id
        )
        seller, buyer, logo_file_id = (
            build_seller(profile),
            Party.model_validate(customer),
            profile.logo_file_id,
        )
    document = BillingDocument(
        **dict(price_lines(invoice.lines)),
        kind=BillingDocumentKind.INVOICE,
        number=invoice.number,
        currency=workspace.currency,
        seller=seller,
        buyer=buyer,
        issue_date=invoice.issue_date,
        deadline=invoice.due_date,
        terms=invoice.terms,
    )
    return document, await read_logo(
        session, storage=storage, workspace_id=workspace.id, file_id=logo_file_id
    )


async def render_invoice_pdf(
    session: AsyncSession, *, storage: FileStorage, workspace: Workspace, invoice: Invoice
) -> PdfFile:
    document, logo = await load_invoice_content(
        session, storage=storage, workspace=workspace, invoice=invoice
    )
    return await render_billing_pdf(
        document,
        logo=logo,
        status_label=PDF_STATUS_LABELS.get(invoice.status, ""),
        paid_amount=invoice.paid_amount,
    )
