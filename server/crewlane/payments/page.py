"""The context of `pages/payment.html`."""

from crewlane.billing.rendering import build_page_context
from crewlane.billing.service import get_billing_profile
from crewlane.core.clock import get_today
from crewlane.core.date_formats import format_date
from crewlane.core.records import get_record
from crewlane.integrations.file_storage import FileStorage
from crewlane.invoices.models import Invoice
from crewlane.invoices.queries import list_pending_reports
from crewlane.invoices.rendering import load_invoice_content
from crewlane.workspaces.public_links import PublicLink


async def get_linked_invoice(link: PublicLink) -> Invoice:
    return await get_record(
        link.session, Invoice, workspace_id=link.workspace.id, record_id=link.record_id
    )


async def load_page_context(link: PublicLink, *, storage: FileStorage) -> dict[str, object]:
    invoice = await get_linked_invoice(link)
    document, logo = await load_invoice_content(
        link.session, storage=storage, workspace=link.workspace, invoice=invoice
    )
    profile = await get_billing_profile(link.session, workspace=link.workspace)
    return {
        **build_page_context(document, logo=logo),
        "invoice": invoice,
        "page_path": f"/pay/{invoice.payment_link_token}",
        "due_date": format_date(invoice.due_date),
        "is_past_due_date": invoice.due_date < get_today(link.workspace.time_zone),
        # An invoice that was issued before the profile had instructions uses the current ones.
        "payment_instructions": document.seller.payment_instructions
        or profile.payment_instructions,
        "checkout_url": profile.checkout_url,
        "pending_reports": await list_pending_reports(link.session, invoice=invoice),
    }
