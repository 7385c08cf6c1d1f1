"""The status of a quotation as its invoice comes and goes."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.quotations.access import lock_quotation
from crewlane.quotations.errors import QuotationDeclinedError
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.quotations.service import record_quotation_change, return_to_draft
from crewlane.signing.models import SigningStatus


async def mark_invoiced(session: AsyncSession, *, quotation: Quotation) -> None:
    """A customer may agree without signing. An unused link then stops working."""
    if quotation.status == QuotationStatus.DECLINED:
        raise QuotationDeclinedError(f"quotation_id={quotation.id} is declined")
    if quotation.status == QuotationStatus.SENT:
        await return_to_draft(session, quotation=quotation, link_status=SigningStatus.REVOKED)
    quotation.status = QuotationStatus.INVOICED
    record_quotation_change(session, quotation=quotation)


async def unmark_invoiced(session: AsyncSession, *, workspace_id: UUID, quotation_id: UUID) -> None:
    quotation = await lock_quotation(session, workspace_id=workspace_id, quotation_id=quotation_id)
    quotation.status = (
        QuotationStatus.SIGNED if quotation.signing_request_id else QuotationStatus.DRAFT
    )
    record_quotation_change(session, quotation=quotation)
