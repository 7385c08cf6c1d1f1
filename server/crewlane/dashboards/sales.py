from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.money import ZERO_AMOUNT
from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.rows import (
    RowSelect,
    fetch_values,
    select_count,
    select_rows,
    select_total,
)
from crewlane.dashboards.schemas import SalesDashboard, SalesFigures, StageTotal
from crewlane.dashboards.scope import Scope
from crewlane.deals.models import OPEN_DEAL_STAGES, Deal, DealStage
from crewlane.pipelines.deals import calculate_win_rate


def select_pipeline(scope: Scope) -> RowSelect:
    return _select_deals(scope).where(col(Deal.stage).in_(OPEN_DEAL_STAGES))


def select_closed_deals(scope: Scope) -> RowSelect:
    return _select_deals(scope).where(scope.build_period_condition(col(Deal.closed_at)))


def select_won_deals(scope: Scope) -> RowSelect:
    return select_closed_deals(scope).where(Deal.stage == DealStage.WON)


async def get_sales_figures(session: AsyncSession, *, scope: Scope) -> SalesFigures:
    values = await fetch_values(
        session,
        pipeline_value=select_total(select_pipeline(scope)),
        won_count=select_count(select_won_deals(scope)),
        closed_count=select_count(select_closed_deals(scope)),
        previous_won_count=select_count(select_won_deals(scope.get_previous())),
        previous_closed_count=select_count(select_closed_deals(scope.get_previous())),
    )
    return SalesFigures(
        **values,
        win_rate=_get_win_rate(values["won_count"], values["closed_count"]),
        previous_win_rate=_get_win_rate(
            values["previous_won_count"], values["previous_closed_count"]
        ),
    )


async def get_sales_dashboard(session: AsyncSession, *, scope: Scope) -> SalesDashboard:
    scope.require_any_role(DashboardRole.SALES)
    columns = select_pipeline(scope).subquery().c
    statement = RowSelect(columns.stage, func.count(), func.sum(columns.amount)).group_by(
        columns.stage
    )
    totals = {
        stage: StageTotal(stage=stage, count=0, value=ZERO_AMOUNT) for stage in OPEN_DEAL_STAGES
    }
    for stage, count, value in await session.exec(statement):
        totals[stage] = StageTotal(stage=stage, count=count, value=value)
    return SalesDashboard(
        **dict(await get_sales_figures(session, scope=scope)), stages=list(totals.values())
    )


def _get_win_rate(won_count: int, closed_count: int) -> float | None:
    return calculate_win_rate(won_count=won_count, lost_count=closed_count - won_count)


def _select_deals(scope: Scope) -> RowSelect:
    return select_rows(
        RecordType.DEAL,
        id=col(Deal.id),
        title=col(Deal.title),
        detail=col(Deal.customer_name),
        date=scope.convert_to_local_date(func.coalesce(Deal.closed_at, Deal.stage_changed_at)),
        amount=col(Deal.value),
        stage=col(Deal.stage),
        customer_id=col(Deal.customer_id),
    ).where(Deal.workspace_id == scope.workspace_id)
