"""The status of a quotation as its invoice comes and goes."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.stock import commit_stock
from crewlane.core.records import get_record
from crewlane.deals.models import Deal, DealStage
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
    if quotation.signing_request_id:
        quotation.status = QuotationStatus.SIGNED
        await _update_commitment(session, quotation=quotation)
    else:
        quotation.status = QuotationStatus.DRAFT
    record_quotation_change(session, quotation=quotation)


async def _update_commitment(session: AsyncSession, *, quotation: Quotation) -> None:
    """The deal may have been lost or reopened while the quotation was invoiced."""
    workspace_id = quotation.workspace_id
    deal = await get_record(
        session, Deal, workspace_id=workspace_id, record_id=quotation.deal_id, for_update=True
    )
    lines = [] if deal.stage == DealStage.LOST else quotation.lines
    await commit_stock(session, workspace_id=workspace_id, source_id=quotation.id, lines=lines)
