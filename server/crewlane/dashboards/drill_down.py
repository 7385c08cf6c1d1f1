"""Lists the rows behind a figure."""

from collections.abc import Callable
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.permissions import DashboardRole
from crewlane.dashboards import finance, operations, product, retention, sales
from crewlane.dashboards.rows import RowSelect, fetch_values, select_count, select_total
from crewlane.dashboards.schemas import Figure, FigureRow, FigureRowPage
from crewlane.dashboards.scope import Scope

FIGURE_SOURCES: dict[Figure, tuple[DashboardRole, Callable[[Scope], RowSelect]]] = {
    Figure.INVOICED: (DashboardRole.FINANCE, finance.select_invoiced),
    Figure.PAID: (DashboardRole.FINANCE, finance.select_paid),
    Figure.NOT_YET_DUE: (DashboardRole.FINANCE, finance.select_not_yet_due),
    Figure.OVERDUE: (DashboardRole.FINANCE, finance.select_overdue),
    Figure.PIPELINE: (DashboardRole.SALES, sales.select_pipeline),
    Figure.CLOSED_DEALS: (DashboardRole.SALES, sales.select_closed_deals),
    Figure.ACTIVE_CUSTOMERS: (DashboardRole.RETENTION, retention.select_active_customers),
    Figure.REPEAT_DEALS: (DashboardRole.RETENTION, retention.select_repeat_deals),
    Figure.TICKETS_DONE: (DashboardRole.PRODUCT, product.select_done_tickets),
    Figure.LOW_STOCK: (DashboardRole.OPERATIONS, operations.select_low_stock),
}


async def list_figure_rows(
    session: AsyncSession, *, scope: Scope, figure: Figure, page: PageRequest
) -> FigureRowPage:
    role, select_figure_rows = FIGURE_SOURCES[figure]
    scope.require_any_role(role, DashboardRole.MANAGEMENT)
    statement = select_figure_rows(scope)
    aggregates = {"row_count": select_count(statement)}
    if "amount" in statement.selected_columns:
        aggregates["total_amount"] = select_total(statement)
    values = await fetch_values(session, **aggregates)
    columns = statement.subquery().c
    rows: RowPage[Any] = await fetch_page(
        session,
        RowSelect(*columns),
        page=page,
        order_by=[columns.date, columns.id],
        is_descending=True,
    )
    return FigureRowPage(
        items=[FigureRow.model_validate(row) for row in rows.items],
        next_cursor=rows.next_cursor,
        row_count=values["row_count"],
        total_amount=values.get("total_amount"),
    )
