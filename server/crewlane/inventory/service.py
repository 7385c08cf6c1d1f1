from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, true
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.columns import get_response_columns
from crewlane.core.constraints import flush_or_raise
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.permissions import Permission
from crewlane.core.text_search import build_normalized_contains_condition
from crewlane.inventory.access import get_category, get_item_for_update
from crewlane.inventory.errors import DuplicateSkuError
from crewlane.inventory.events import notify_if_newly_low, record_inventory_change
from crewlane.inventory.models import (
    IS_LOW_STOCK,
    ITEM_SEARCH_TEXT,
    InventoryItem,
    MovementKind,
    StockCommitment,
    StockMovement,
)
from crewlane.inventory.schemas import (
    InventoryItemCreate,
    InventoryItemFilter,
    InventoryItemPage,
    InventoryItemResponse,
    InventoryItemUpdate,
)
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

_COMMITTED = (
    select(
        func.coalesce(func.sum(StockCommitment.quantity), 0)
        .cast(BigInteger)
        .label("committed_quantity")
    )
    .where(
        StockCommitment.workspace_id == InventoryItem.workspace_id,
        StockCommitment.item_id == InventoryItem.id,
    )
    .lateral()
)
_RESPONSE_COLUMNS: list[Any] = [
    *get_response_columns(InventoryItem, InventoryItemResponse),
    _COMMITTED.c.committed_quantity,
    (InventoryItem.quantity - _COMMITTED.c.committed_quantity).label("available_quantity"),
    IS_LOW_STOCK.label("is_low_stock"),
]
_ITEM_RESPONSES = select(*_RESPONSE_COLUMNS).join_from(InventoryItem, _COMMITTED, true())
_LIST_ORDER: list[Any] = [InventoryItem.category_name, InventoryItem.name, InventoryItem.id]


async def list_items(
    session: AsyncSession,
    *,
    membership: Membership,
    item_filter: InventoryItemFilter,
    page: PageRequest,
) -> InventoryItemPage:
    conditions = [
        col(InventoryItem.workspace_id) == membership.workspace_id,
        col(InventoryItem.is_archived) == item_filter.is_archived,
    ]
    if item_filter.category_id is not None:
        category = await get_category(
            session, membership=membership, category_id=item_filter.category_id
        )
        conditions.append(col(InventoryItem.category_name) == category.name)
    if item_filter.is_low_stock:
        conditions.append(IS_LOW_STOCK)
    if item_filter.query:
        return await _search_items(session, conditions, query=item_filter.query, page=page)
    return InventoryItemPage.model_validate(
        await fetch_page(
            session, _ITEM_RESPONSES.where(*conditions), page=page, order_by=_LIST_ORDER
        )
    )


async def get_item(
    session: AsyncSession, *, membership: Membership, item_id: UUID
) -> InventoryItemResponse:
    statement = _ITEM_RESPONSES.where(
        InventoryItem.workspace_id == membership.workspace_id, InventoryItem.id == item_id
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"item_id={item_id} does not exist")
    return InventoryItemResponse.model_validate(row)


async def create_item(
    session: AsyncSession, *, membership: Membership, request: InventoryItemCreate
) -> InventoryItemResponse:
    require_permission(membership, Permission.WRITE_INVENTORY)
    category = await get_category(session, membership=membership, category_id=request.category_id)
    item = InventoryItem(
        workspace_id=membership.workspace_id, category_name=category.name, **dict(request)
    )
    await _save_item(session, item)
    if item.quantity > 0:
        session.add(
            StockMovement(
                workspace_id=item.workspace_id,
                item_id=item.id,
                kind=MovementKind.OPENING,
                quantity_change=item.quantity,
                quantity_after=item.quantity,
                created_by=membership.user_id,
            )
        )
    return await get_item(session, membership=membership, item_id=item.id)


async def update_item(
    session: AsyncSession, *, membership: Membership, item_id: UUID, request: InventoryItemUpdate
) -> InventoryItemResponse:
    item = await get_item_for_update(session, membership=membership, item_id=item_id)
    was_low_stock = item.is_low_stock
    changes = request.get_changes()
    if "category_id" in changes:
        category = await get_category(
            session, membership=membership, category_id=request.category_id
        )
        changes["category_name"] = category.name
    item.sqlmodel_update(changes)
    await _save_item(session, item)
    await notify_if_newly_low(session, item=item, was_low_stock=was_low_stock)
    return await get_item(session, membership=membership, item_id=item_id)


async def _search_items(
    session: AsyncSession, conditions: list[ColumnElement[bool]], *, query: str, page: PageRequest
) -> InventoryItemPage:
    """Find the page in the list's index alone, and only then read its rows from the table."""
    matches = select(*_LIST_ORDER).where(
        *conditions, build_normalized_contains_condition(query, ITEM_SEARCH_TEXT)
    )
    keys: RowPage[Any] = await fetch_page(session, matches, page=page, order_by=_LIST_ORDER)
    is_on_page = col(InventoryItem.id).in_([key.id for key in keys.items])
    rows = await session.exec(_ITEM_RESPONSES.where(*conditions, is_on_page).order_by(*_LIST_ORDER))
    return InventoryItemPage.model_validate(RowPage(rows.all(), keys.next_cursor))


async def _save_item(session: AsyncSession, item: InventoryItem) -> None:
    session.add(item)
    await flush_or_raise(session, DuplicateSkuError(f"sku={item.sku!r} is taken"))
    record_inventory_change(session, workspace_id=item.workspace_id, record_id=item.id)
