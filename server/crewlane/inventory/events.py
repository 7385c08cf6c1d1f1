from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.inventory.models import InventoryItem
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.workspaces.access import build_role_condition, list_active_member_ids


def record_inventory_change(session: AsyncSession, *, workspace_id: UUID, record_id: UUID) -> None:
    record_event(
        session, EventType.INVENTORY_CHANGED, workspace_id=workspace_id, record_id=record_id
    )


async def notify_if_newly_low(
    session: AsyncSession, *, item: InventoryItem, was_low_stock: bool
) -> None:
    if was_low_stock or not item.is_low_stock:
        return
    recipient_ids = await list_active_member_ids(
        session, build_role_condition(DashboardRole.OPERATIONS), workspace_id=item.workspace_id
    )
    await create_notification(
        session,
        NotificationKind.STOCK_LOW,
        workspace_id=item.workspace_id,
        recipient_ids=recipient_ids,
        title=f"{item.name} is {'low on' if item.quantity else 'out of'} stock",
        body=f"{item.quantity:,} {item.unit} left. Reorder at {item.reorder_level:,}.",
        record_type=RecordType.INVENTORY_ITEM,
        record_id=item.id,
    )
