from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.rows import RowSelect, fetch_values, select_count, select_rows
from crewlane.dashboards.schemas import FigureRow, OperationsDashboard, OperationsFigures
from crewlane.dashboards.scope import Scope
from crewlane.inventory.models import IS_LOW_STOCK, InventoryItem

LISTED_ITEM_COUNT = 8


def select_low_stock(scope: Scope) -> RowSelect:
    return _select_items(scope).where(IS_LOW_STOCK)


async def get_operations_figures(session: AsyncSession, *, scope: Scope) -> OperationsFigures:
    values = await fetch_values(
        session,
        low_stock_count=select_count(select_low_stock(scope)),
        out_of_stock_count=select_count(select_low_stock(scope).where(InventoryItem.quantity == 0)),
    )
    return OperationsFigures(**values)


async def get_operations_dashboard(session: AsyncSession, *, scope: Scope) -> OperationsDashboard:
    scope.require_any_role(DashboardRole.OPERATIONS)
    stock_ratio = col(InventoryItem.quantity) / func.greatest(InventoryItem.reorder_level, 0.5)
    statement = (
        _select_items(scope).order_by(stock_ratio, InventoryItem.name).limit(LISTED_ITEM_COUNT)
    )
    return OperationsDashboard(
        **dict(await get_operations_figures(session, scope=scope)),
        lowest_stock=[FigureRow.model_validate(row) for row in await session.exec(statement)],
    )


def _select_items(scope: Scope) -> RowSelect:
    return select_rows(
        RecordType.INVENTORY_ITEM,
        id=col(InventoryItem.id),
        title=col(InventoryItem.name),
        detail=col(InventoryItem.sku),
        date=scope.convert_to_local_date(col(InventoryItem.created_at)),
        quantity=col(InventoryItem.quantity),
        reorder_level=col(InventoryItem.reorder_level),
    ).where(InventoryItem.workspace_id == scope.workspace_id, ~col(InventoryItem.is_archived))
