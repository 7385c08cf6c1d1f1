from typing import Any

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.columns import get_response_columns
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.permissions import Permission
from crewlane.core.rows import convert_rows_to_dicts
from crewlane.leads.models import Lead, LeadStage
from crewlane.leads.schemas import LeadSummary
from crewlane.pipelines.columns import get_first_page, select_first_pages
from crewlane.pipelines.schemas import LeadColumn, LeadPage, LeadPipeline
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

_IS_IN_PIPELINE = (col(Lead.workspace_id) == bindparam("workspace_id")) & col(
    Lead.converted_at
).is_(None)
_CARDS = Select[Any](*get_response_columns(Lead, LeadSummary), col(Lead.stage_changed_at)).where(
    _IS_IN_PIPELINE
)
_FIRST_PAGES = select_first_pages(_CARDS, Lead, LeadStage)
_COUNTS = select(Lead.stage, func.count()).where(_IS_IN_PIPELINE).group_by(Lead.stage)


async def get_lead_pipeline(session: AsyncSession, *, membership: Membership) -> LeadPipeline:
    require_permission(membership, Permission.READ_SALES)
    parameters = {"workspace_id": membership.workspace_id}
    connection = await session.connection()
    rows = convert_rows_to_dicts((await connection.execute(_FIRST_PAGES, parameters)).all())
    counts = dict((await session.exec(_COUNTS, params=parameters)).all())
    return LeadPipeline(
        columns=[
            LeadColumn(**vars(get_first_page(rows, stage)), stage=stage, count=counts.get(stage, 0))
            for stage in LeadStage
        ]
    )


async def list_leads(
    session: AsyncSession, *, membership: Membership, stage: LeadStage | None, page: PageRequest
) -> LeadPage:
    require_permission(membership, Permission.READ_SALES)
    statement = _CARDS.where(Lead.stage == stage) if stage else _CARDS
    return LeadPage.model_validate(
        await fetch_page(
            session,
            statement,
            page=page,
            parameters={"workspace_id": membership.workspace_id},
            order_by=[col(Lead.stage_changed_at), col(Lead.id)],
            is_descending=True,
        )
    )
