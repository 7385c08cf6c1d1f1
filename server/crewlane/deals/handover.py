from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.deals.models import OPEN_DEAL_STAGES, Deal
from crewlane.deals.service import record_deal_change
from crewlane.workspaces.models import Membership


def build_open_condition(workspace_id: UUID, owner_id: UUID) -> ColumnElement[bool]:
    return and_(
        Deal.workspace_id == workspace_id,
        Deal.owner_id == owner_id,
        col(Deal.stage).in_(OPEN_DEAL_STAGES),
    )


async def transfer_open_records(
    session: AsyncSession, *, membership: Membership, user_id: UUID, successor_id: UUID
) -> None:
    for deal in await session.exec(
        select(Deal).where(build_open_condition(membership.workspace_id, user_id))
    ):
        deal.owner_id = successor_id
        deal.is_follow_up_notified = False
        record_deal_change(session, deal=deal)
