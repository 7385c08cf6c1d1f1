from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import NotFoundError
from crewlane.core.permissions import Permission
from crewlane.core.records import get_record
from crewlane.inventory.models import InventoryCategory, InventoryItem
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def get_category(
    session: AsyncSession, *, membership: Membership, category_id: UUID
) -> InventoryCategory:
    return await get_record(
        session, InventoryCategory, workspace_id=membership.workspace_id, record_id=category_id
    )


async def get_items_for_update(
    session: AsyncSession, *, workspace_id: UUID, item_ids: Collection[UUID]
) -> Sequence[InventoryItem]:
    # Locked in id order, so that two deliveries of the same items cannot deadlock.
    statement = (
        select(InventoryItem)
        .where(InventoryItem.workspace_id == workspace_id, col(InventoryItem.id).in_(item_ids))
        .order_by(col(InventoryItem.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    items = (await session.exec(statement)).all()
    if missing_ids := set(item_ids) - {item.id for item in items}:
        raise NotFoundError(f"item_ids={missing_ids} do not exist")
    return items


async def get_item_for_update(
    session: AsyncSession, *, membership: Membership, item_id: UUID
) -> InventoryItem:
    items = await get_items_for_update(
        session, workspace_id=membership.workspace_id, item_ids=[item_id]
    )
    require_permission(membership, Permission.WRITE_INVENTORY)
    return items[0]
