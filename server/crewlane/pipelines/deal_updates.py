from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.stock import commit_stock, release_stock
from crewlane.deals.access import get_deal_for_update
from crewlane.deals.models import Deal, DealStage
from crewlane.deals.schemas import DealUpdate
from crewlane.deals.service import update_deal
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.workspaces.models import Membership


async def update_deal_and_stock(
    session: AsyncSession, *, membership: Membership, deal_id: UUID, request: DealUpdate
) -> Deal:
    """A signed quotation cannot change, so losing its deal is what frees its stock."""
    previous_stage = (
        await get_deal_for_update(session, membership=membership, deal_id=deal_id)
    ).stage
    deal = await update_deal(session, membership=membership, deal_id=deal_id, request=request)
    if deal.stage != previous_stage and DealStage.LOST in (previous_stage, deal.stage):
        await _update_commitments(session, deal=deal)
    return deal


async def _update_commitments(session: AsyncSession, *, deal: Deal) -> None:
    statement = select(Quotation).where(
        Quotation.workspace_id == deal.workspace_id,
        Quotation.deal_id == deal.id,
        Quotation.status == QuotationStatus.SIGNED,
    )
    for quotation in (await session.exec(statement)).all():
        if deal.stage == DealStage.LOST:
            await release_stock(session, workspace_id=deal.workspace_id, source_id=quotation.id)
        else:
            await commit_stock(
                session,
                workspace_id=deal.workspace_id,
                source_id=quotation.id,
                lines=quotation.lines,
            )
