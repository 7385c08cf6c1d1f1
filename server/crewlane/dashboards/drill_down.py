"""Lists the rows behind a figure."""

from typing import Any

from sqlalchemy import null
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.permissions import DashboardRole
from crewlane.dashboards import finance, operations, product, retention, sales
from crewlane.dashboards.rows import (
    RowSelect,
    fetch_rows,
    select_count,
    select_total,
    select_values,
)
from crewlane.dashboards.schemas import Figure, FigureRow, FigureRowPage
from crewlane.dashboards.scope import Scope

FIGURE_SOURCES: dict[Figure, tuple[DashboardRole, RowSelect]] = {
    Figure.INVOICED: (DashboardRole.FINANCE, finance.INVOICED),
    Figure.PAID: (DashboardRole.FINANCE, finance.PAID),
    Figure.NOT_YET_DUE: (DashboardRole.FINANCE, finance.NOT_YET_DUE),
    Figure.OVERDUE: (DashboardRole.FINANCE, finance.OVERDUE),
    Figure.PIPELINE: (DashboardRole.SALES, sales.PIPELINE),
    Figure.CLOSED_DEALS: (DashboardRole.SALES, sales.CLOSED_DEALS),
    Figure.ACTIVE_CUSTOMERS: (DashboardRole.RETENTION, retention.ACTIVE_CUSTOMERS),
    Figure.REPEAT_DEALS: (DashboardRole.RETENTION, retention.REPEAT_DEALS),
    Figure.TICKETS_DONE: (DashboardRole.PRODUCT, product.DONE_TICKETS),
    Figure.LOW_STOCK: (DashboardRole.OPERATIONS, operations.LOW_STOCK),
}


async def list_figure_rows(
    session: AsyncSession, *, scope: Scope, figure: Figure, page: PageRequest
) -> FigureRowPage:
    role, statement = FIGURE_SOURCES[figure]
    scope.require_any_role(role, DashboardRole.MANAGEMENT)
    has_amounts = "amount" in statement.selected_columns
    totals_statement = select_values(
        row_count=select_count(statement), amount=select_total(statement) if has_amounts else null()
    )
    [totals] = await fetch_rows(session, totals_statement, scope=scope)
    columns = statement.subquery().c
    rows: RowPage[Any] = await fetch_page(
        session,
        RowSelect(*columns),
        page=page,
        order_by=[columns.date, columns.id],
        is_descending=True,
        parameters=scope.parameters,
    )
    return FigureRowPage(
        items=[FigureRow.model_validate(row) for row in rows.items],
        next_cursor=rows.next_cursor,
        row_count=totals.row_count,
        total_amount=totals.amount,
    )
