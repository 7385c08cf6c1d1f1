from typing import Annotated

from fastapi import APIRouter, Depends, Query

from crewlane.core.clock import get_today
from crewlane.core.schemas import CalendarDate
from crewlane.dashboards import (
    drill_down,
    finance,
    management,
    operations,
    product,
    retention,
    sales,
)
from crewlane.dashboards.periods import create_period
from crewlane.dashboards.schemas import (
    Figure,
    FigureRowPage,
    FinanceDashboard,
    ManagementDashboard,
    OperationsDashboard,
    ProductDashboard,
    RetentionDashboard,
    SalesDashboard,
)
from crewlane.dashboards.scope import Scope
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession

router = APIRouter(prefix="/dashboards", tags=["dashboards"])


async def get_requested_scope(
    membership: CurrentMembership,
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
) -> Scope:
    today = get_today(membership.workspace.time_zone)
    return Scope(membership, create_period(start_date, end_date, today=today))


RequestedScope = Annotated[Scope, Depends(get_requested_scope)]


@router.get("/finance")
async def get_finance_dashboard(
    scope: RequestedScope, session: WorkspaceSession
) -> FinanceDashboard:
    return await finance.get_finance_dashboard(session, scope=scope)


@router.get("/sales")
async def get_sales_dashboard(scope: RequestedScope, session: WorkspaceSession) -> SalesDashboard:
    return await sales.get_sales_dashboard(session, scope=scope)


@router.get("/retention")
async def get_retention_dashboard(
    scope: RequestedScope, session: WorkspaceSession
) -> RetentionDashboard:
    return await retention.get_retention_dashboard(session, scope=scope)


@router.get("/product")
async def get_product_dashboard(
    scope: RequestedScope, session: WorkspaceSession
) -> ProductDashboard:
    return await product.get_product_dashboard(session, scope=scope)


@router.get("/operations")
async def get_operations_dashboard(
    scope: RequestedScope, session: WorkspaceSession
) -> OperationsDashboard:
    return await operations.get_operations_dashboard(session, scope=scope)


@router.get("/management")
async def get_management_dashboard(
    scope: RequestedScope, session: WorkspaceSession
) -> ManagementDashboard:
    return await management.get_management_dashboard(session, scope=scope)


@router.get("/figures/{figure}/rows")
async def list_figure_rows(
    figure: Figure, scope: RequestedScope, session: WorkspaceSession, page: RequestedPage
) -> FigureRowPage:
    return await drill_down.list_figure_rows(session, scope=scope, figure=figure, page=page)
