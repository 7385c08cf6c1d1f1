from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.money import ZERO_AMOUNT
from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.rows import (
    RowSelect,
    fetch_rows,
    select_count,
    select_rows,
    select_total,
    select_values,
)
from crewlane.dashboards.schemas import SalesDashboard, SalesFigures, StageTotal
from crewlane.dashboards.scope import (
    PERIOD,
    PREVIOUS_PERIOD,
    WORKSPACE_ID,
    PeriodParameter,
    Scope,
    convert_to_local_date,
)
from crewlane.deals.models import OPEN_DEAL_STAGES, Deal, DealStage
from crewlane.pipelines.deals import calculate_win_rate

_DEALS = select_rows(
    RecordType.DEAL,
    id=col(Deal.id),
    title=col(Deal.title),
    detail=col(Deal.customer_name),
    date=convert_to_local_date(func.coalesce(Deal.closed_at, Deal.stage_changed_at)),
    amount=col(Deal.value),
    stage=col(Deal.stage),
    customer_id=col(Deal.customer_id),
).where(Deal.workspace_id == WORKSPACE_ID)


def _select_closed_deals(period: PeriodParameter) -> RowSelect:
    return _DEALS.where(period.includes_instant(col(Deal.closed_at)))


def select_won_deals(period: PeriodParameter) -> RowSelect:
    return _select_closed_deals(period).where(Deal.stage == DealStage.WON)


def _select_stage_totals(deals: RowSelect) -> RowSelect:
    columns = deals.subquery().c
    return RowSelect(columns.stage, func.count(), func.sum(columns.amount)).group_by(columns.stage)


PIPELINE = _DEALS.where(col(Deal.stage).in_(OPEN_DEAL_STAGES))
CLOSED_DEALS = _select_closed_deals(PERIOD)

_FIGURES = select_values(
    pipeline_value=select_total(PIPELINE),
    won_count=select_count(select_won_deals(PERIOD)),
    closed_count=select_count(CLOSED_DEALS),
    previous_won_count=select_count(select_won_deals(PREVIOUS_PERIOD)),
    previous_closed_count=select_count(_select_closed_deals(PREVIOUS_PERIOD)),
)
_PIPELINE_BY_STAGE = _select_stage_totals(PIPELINE)


async def get_sales_figures(session: AsyncSession, *, scope: Scope) -> SalesFigures:
    [row] = await fetch_rows(session, _FIGURES, scope=scope)
    return SalesFigures(
        pipeline_value=row.pipeline_value,
        won_count=row.won_count,
        closed_count=row.closed_count,
        win_rate=_get_win_rate(row.won_count, row.closed_count),
        previous_win_rate=_get_win_rate(row.previous_won_count, row.previous_closed_count),
    )


async def get_sales_dashboard(session: AsyncSession, *, scope: Scope) -> SalesDashboard:
    scope.require_any_role(DashboardRole.SALES)
    totals = {
        stage: StageTotal(stage=stage, count=0, value=ZERO_AMOUNT) for stage in OPEN_DEAL_STAGES
    }
    for stage, count, value in await fetch_rows(session, _PIPELINE_BY_STAGE, scope=scope):
        totals[stage] = StageTotal(stage=stage, count=count, value=value)
    return SalesDashboard(
        **dict(await get_sales_figures(session, scope=scope)), stages=list(totals.values())
    )


def _get_win_rate(won_count: int, closed_count: int) -> float | None:
    return calculate_win_rate(won_count=won_count, lost_count=closed_count - won_count)
