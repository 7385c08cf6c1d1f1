from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.leads.models import Lead, LeadStage
from crewlane.leads.service import record_lead_change
from crewlane.workspaces.models import Membership


def build_open_condition(workspace_id: UUID, owner_id: UUID) -> ColumnElement[bool]:
    return and_(
        Lead.workspace_id == workspace_id,
        Lead.owner_id == owner_id,
        Lead.stage != LeadStage.LOST,
        col(Lead.converted_at).is_(None),
    )


async def transfer_open_records(
    session: AsyncSession, *, membership: Membership, user_id: UUID, successor_id: UUID
) -> None:
    for lead in await session.exec(
        select(Lead).where(build_open_condition(membership.workspace_id, user_id))
    ):
        lead.owner_id = successor_id
        record_lead_change(session, lead=lead)
