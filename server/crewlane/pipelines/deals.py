from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.clock import get_day_start, get_today
from crewlane.core.columns import get_response_columns
from crewlane.core.money import ZERO_AMOUNT
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.per_value_queries import select_per_value
from crewlane.core.permissions import Permission
from crewlane.core.rows import convert_rows_to_dicts
from crewlane.core.text_search import build_contains_condition
from crewlane.customers.access import get_customer
from crewlane.deals.models import OPEN_DEAL_STAGES, Deal, DealStage
from crewlane.leads.access import get_lead
from crewlane.pipelines.columns import get_first_page, select_first_pages
from crewlane.pipelines.schemas import DealColumn, DealPage, DealPipeline, DealSummary
from crewlane.quotations.models import Quotation
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

_NEWEST_QUOTATION_STATUS = (
    select(Quotation.status)
    .where(Quotation.workspace_id == Deal.workspace_id, Quotation.deal_id == Deal.id)
    .order_by(col(Quotation.created_at).desc())
    .limit(1)
    .label("quotation_status")
)
_CARDS = Select[Any](
    *get_response_columns(Deal, DealSummary), col(Deal.stage_changed_at), _NEWEST_QUOTATION_STATUS
).where(Deal.workspace_id == bindparam("workspace_id"))
_FIRST_PAGES = select_first_pages(_CARDS, Deal, DealStage)
_TOTALS = select_per_value(
    Select[*tuple[Any, ...]](
        func.count(),
        func.coalesce(func.sum(Deal.value), ZERO_AMOUNT),
        func.count().filter(col(Deal.closed_at) >= bindparam("quarter_start")),
    ).where(Deal.workspace_id == bindparam("workspace_id")),
    col(Deal.stage),
    DealStage,
)


@dataclass(frozen=True)
class DealFilter:
    stage: DealStage | None
    customer_id: UUID | None
    lead_id: UUID | None
    query: str


def calculate_win_rate(*, won_count: int, lost_count: int) -> float | None:
    return won_count / (won_count + lost_count) if won_count or lost_count else None


async def get_deal_pipeline(session: AsyncSession, *, membership: Membership) -> DealPipeline:
    require_permission(membership, Permission.READ_SALES)
    time_zone = membership.workspace.time_zone
    today = get_today(time_zone)
    quarter = (today.month + 2) // 3
    parameters = {
        "workspace_id": membership.workspace_id,
        "quarter_start": get_day_start(date(today.year, quarter * 3 - 2, 1), time_zone),
    }
    connection = await session.connection()
    rows = convert_rows_to_dicts((await connection.execute(_FIRST_PAGES, parameters)).all())
    columns, closed_counts = {}, {}
    for stage, count, value, closed_count in await connection.execute(_TOTALS, parameters):
        columns[stage] = DealColumn(
            **vars(get_first_page(rows, stage)), stage=stage, count=count, value=value
        )
        closed_counts[stage] = closed_count
    return DealPipeline(
        columns=[columns[stage] for stage in DealStage],
        open_value=sum((columns[stage].value for stage in OPEN_DEAL_STAGES), ZERO_AMOUNT),
        quarter=quarter,
        win_rate=calculate_win_rate(
            won_count=closed_counts[DealStage.WON], lost_count=closed_counts[DealStage.LOST]
        ),
    )


async def list_deals(
    session: AsyncSession, *, membership: Membership, deal_filter: DealFilter, page: PageRequest
) -> DealPage:
    require_permission(membership, Permission.READ_SALES)
    statement = _CARDS.where(
        build_contains_condition(deal_filter.query, col(Deal.title), col(Deal.customer_name))
    )
    if deal_filter.stage:
        statement = statement.where(Deal.stage == deal_filter.stage)
    if deal_filter.customer_id:
        customer = await get_customer(
            session, membership=membership, customer_id=deal_filter.customer_id
        )
        statement = statement.where(Deal.customer_id == customer.id)
    if deal_filter.lead_id:
        lead = await get_lead(session, membership=membership, lead_id=deal_filter.lead_id)
        statement = statement.where(Deal.lead_id == lead.id)
    return DealPage.model_validate(
        await fetch_page(
            session,
            statement,
            page=page,
            parameters={"workspace_id": membership.workspace_id},
            order_by=[col(Deal.stage_changed_at), col(Deal.id)],
            is_descending=True,
        )
    )
