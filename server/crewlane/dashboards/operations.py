from sqlalchemy import Float, cast
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.rows import fetch_rows, select_count, select_rows, select_values
from crewlane.dashboards.schemas import FigureRow, OperationsDashboard, OperationsFigures
from crewlane.dashboards.scope import TODAY, WORKSPACE_ID, Scope
from crewlane.inventory.models import IS_LOW_STOCK, InventoryItem

LISTED_ITEM_COUNT = 8

_ITEMS = select_rows(
    RecordType.INVENTORY_ITEM,
    id=col(InventoryItem.id),
    title=col(InventoryItem.name),
    detail=col(InventoryItem.sku),
    date=TODAY,
    quantity=col(InventoryItem.quantity),
    reorder_level=col(InventoryItem.reorder_level),
).where(InventoryItem.workspace_id == WORKSPACE_ID, ~col(InventoryItem.is_archived))

LOW_STOCK = _ITEMS.where(IS_LOW_STOCK)

_FIGURES = select_values(
    low_stock_count=select_count(LOW_STOCK),
    out_of_stock_count=select_count(LOW_STOCK.where(InventoryItem.quantity == 0)),
)
# A reorder level of 0 counts as 0.5, so that any stock at all is above it.
_STOCK_RATIO = cast(InventoryItem.quantity, Float) / func.greatest(
    cast(InventoryItem.reorder_level, Float), 0.5, type_=Float
)
_LOWEST_STOCK = _ITEMS.order_by(_STOCK_RATIO, InventoryItem.name).limit(LISTED_ITEM_COUNT)


async def get_operations_figures(session: AsyncSession, *, scope: Scope) -> OperationsFigures:
    [figures] = await fetch_rows(session, _FIGURES, scope=scope)
    return OperationsFigures.model_validate(figures)


async def get_operations_dashboard(session: AsyncSession, *, scope: Scope) -> OperationsDashboard:
    scope.require_any_role(DashboardRole.OPERATIONS)
    rows = await fetch_rows(session, _LOWEST_STOCK, scope=scope)
    return OperationsDashboard(
        **dict(await get_operations_figures(session, scope=scope)),
        lowest_stock=[FigureRow.model_validate(row) for row in rows],
    )
