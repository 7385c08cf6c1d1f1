from typing import Any
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.constraints import flush_or_raise
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.permissions import Permission
from crewlane.core.records import delete_unreferenced_record
from crewlane.inventory.access import get_category
from crewlane.inventory.errors import CategoryNotEmptyError, DuplicateCategoryError
from crewlane.inventory.events import record_inventory_change
from crewlane.inventory.models import IS_LOW_STOCK, InventoryCategory, InventoryItem
from crewlane.inventory.schemas import InventoryCategoryPage
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

_ITEM_COUNT = select(func.count()).where(
    InventoryItem.workspace_id == InventoryCategory.workspace_id,
    InventoryItem.category_name == InventoryCategory.name,
)
_CATEGORY_TOTALS = Select[Any](
    col(InventoryCategory.id),
    col(InventoryCategory.name),
    _ITEM_COUNT.where(~col(InventoryItem.is_archived)).label("item_count"),
    _ITEM_COUNT.where(IS_LOW_STOCK).label("low_stock_count"),
    _ITEM_COUNT.where(col(InventoryItem.is_archived)).label("archived_count"),
)


async def list_categories(
    session: AsyncSession, *, membership: Membership, page: PageRequest
) -> InventoryCategoryPage:
    statement = _CATEGORY_TOTALS.where(InventoryCategory.workspace_id == membership.workspace_id)
    return InventoryCategoryPage.model_validate(
        await fetch_page(session, statement, page=page, order_by=[col(InventoryCategory.name)])
    )


async def create_category(
    session: AsyncSession, *, membership: Membership, name: str
) -> InventoryCategory:
    require_permission(membership, Permission.WRITE_INVENTORY)
    return await _save_category(
        session, InventoryCategory(workspace_id=membership.workspace_id, name=name)
    )


async def rename_category(
    session: AsyncSession, *, membership: Membership, category_id: UUID, name: str
) -> InventoryCategory:
    category = await get_category(session, membership=membership, category_id=category_id)
    require_permission(membership, Permission.WRITE_INVENTORY)
    category.name = name
    return await _save_category(session, category)


async def delete_category(
    session: AsyncSession, *, membership: Membership, category_id: UUID
) -> None:
    category = await get_category(session, membership=membership, category_id=category_id)
    require_permission(membership, Permission.WRITE_INVENTORY)
    await delete_unreferenced_record(session, category, error_class=CategoryNotEmptyError)
    record_inventory_change(session, workspace_id=membership.workspace_id, record_id=category_id)


async def _save_category(session: AsyncSession, category: InventoryCategory) -> InventoryCategory:
    session.add(category)
    await flush_or_raise(
        session, DuplicateCategoryError(f"name of category_id={category.id} is taken")
    )
    record_inventory_change(session, workspace_id=category.workspace_id, record_id=category.id)
    return category
