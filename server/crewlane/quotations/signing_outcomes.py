"""What follows for a quotation, and its deal, when its signing request closes."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.stock import commit_stock
from crewlane.chat.posting import post_record_card
from crewlane.core.permissions import Permission
from crewlane.core.record_types import RecordType
from crewlane.core.records import get_record
from crewlane.deals.models import Deal, DealStage
from crewlane.deals.service import record_deal_change, set_deal_stage
from crewlane.quotations.access import lock_quotation
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.quotations.service import record_quotation_change
from crewlane.signing.models import SigningRequest, SigningStatus
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


class QuotationSubject:
    def __init__(self, quotation: Quotation, deal: Deal) -> None:
        self._quotation = quotation
        self._deal = deal
        self.owner_id = deal.owner_id

    def require_sender(self, membership: Membership, signing_request: SigningRequest) -> None:
        require_permission(membership, Permission.WRITE_SALES)

    async def apply_outcome(self, session: AsyncSession, signing_request: SigningRequest) -> None:
        quotation = self._quotation
        if signing_request.status == SigningStatus.SIGNED:
            quotation.status = QuotationStatus.SIGNED
            await _apply_signature(session, quotation=quotation, deal=self._deal)
        elif signing_request.status == SigningStatus.DECLINED:
            quotation.status = QuotationStatus.DECLINED
        else:
            quotation.status, quotation.signing_request_id = QuotationStatus.DRAFT, None
        record_quotation_change(session, quotation=quotation)


async def lock_quotation_subject(
    session: AsyncSession, *, workspace_id: UUID, subject_id: UUID
) -> QuotationSubject:
    quotation = await lock_quotation(session, workspace_id=workspace_id, quotation_id=subject_id)
    deal = await get_record(
        session, Deal, workspace_id=workspace_id, record_id=quotation.deal_id, for_update=True
    )
    return QuotationSubject(quotation, deal)


async def _apply_signature(session: AsyncSession, *, quotation: Quotation, deal: Deal) -> None:
    set_deal_stage(deal, DealStage.WON)
    # A deal that nobody has valued is worth what was signed.
    deal.value = deal.value or quotation.total
    record_deal_change(session, deal=deal)
    await commit_stock(
        session, workspace_id=quotation.workspace_id, source_id=quotation.id, lines=quotation.lines
    )
    if deal.channel_id:
        await post_record_card(
            session,
            workspace_id=deal.workspace_id,
            channel_id=deal.channel_id,
            record_type=RecordType.QUOTATION,
            record_id=quotation.id,
            body="A quotation was signed.",
        )
