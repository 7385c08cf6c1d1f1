"""Stock movements and commitments. A quantity changes nowhere else."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import InvalidInputError, NotFoundError
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.inventory.access import get_item_for_update, get_items_for_update
from crewlane.inventory.errors import InsufficientStockError
from crewlane.inventory.events import notify_if_newly_low, record_inventory_change
from crewlane.inventory.models import InventoryItem, MovementKind, StockCommitment, StockMovement
from crewlane.inventory.schemas import MAX_QUANTITY, StockCountCreate, StockMovementCreate
from crewlane.workspaces.models import Membership


async def list_movements(
    session: AsyncSession, *, membership: Membership, item_id: UUID, page: PageRequest
) -> RowPage[StockMovement]:
    await check_items_exist(session, workspace_id=membership.workspace_id, item_ids=[item_id])
    statement = select(StockMovement).where(
        StockMovement.workspace_id == membership.workspace_id, StockMovement.item_id == item_id
    )
    return await fetch_page(
        session,
        statement,
        page=page,
        order_by=[col(StockMovement.created_at), col(StockMovement.id)],
        is_descending=True,
    )


async def record_movement(
    session: AsyncSession, *, membership: Membership, item_id: UUID, request: StockMovementCreate
) -> StockMovement:
    item = await get_item_for_update(session, membership=membership, item_id=item_id)
    if movement := await _find_movement(session, item=item, client_id=request.client_id):
        return movement
    quantity = item.quantity + request.quantity_change
    detail = f"quantity={quantity} is out of range for item_id={item_id}"
    if quantity < 0:
        raise InsufficientStockError(
            detail, message=f"Only {item.quantity:,} {item.unit} in stock.", field="quantityChange"
        )
    if quantity > MAX_QUANTITY:
        raise InvalidInputError(
            detail, message=f"Stock can’t go above {MAX_QUANTITY:,}.", field="quantityChange"
        )
    kind = MovementKind.RECEIVED if request.quantity_change > 0 else MovementKind.REMOVED
    return await _set_quantity(
        session,
        membership=membership,
        item=item,
        quantity=quantity,
        kind=kind,
        note=request.note,
        client_id=request.client_id,
    )


async def record_count(
    session: AsyncSession, *, membership: Membership, item_id: UUID, request: StockCountCreate
) -> StockMovement:
    item = await get_item_for_update(session, membership=membership, item_id=item_id)
    if movement := await _find_movement(session, item=item, client_id=request.client_id):
        return movement
    return await _set_quantity(
        session,
        membership=membership,
        item=item,
        quantity=request.quantity,
        kind=MovementKind.COUNTED,
        note=request.note,
        client_id=request.client_id,
    )


async def deduct_stock(
    session: AsyncSession, *, membership: Membership, quantities: Mapping[UUID, int], note: str
) -> None:
    """Deliver `quantities`, keyed by item id, or name the items that are short and change nothing.

    The caller checks the permission to deliver, and releases its commitments.
    """
    items = await get_items_for_update(
        session, workspace_id=membership.workspace_id, item_ids=list(quantities)
    )
    if short_items := [item for item in items if item.quantity < quantities[item.id]]:
        shortages = sorted(
            f"{item.name} ({quantities[item.id]:,} needed, {item.quantity:,} in stock)"
            for item in short_items
        )
        raise InsufficientStockError(
            f"item_ids={[item.id for item in short_items]} are short",
            message=f"Not enough stock: {'; '.join(shortages)}.",
        )
    for item in items:
        await _set_quantity(
            session,
            membership=membership,
            item=item,
            quantity=item.quantity - quantities[item.id],
            kind=MovementKind.DELIVERED,
            note=note,
        )


async def restore_stock(
    session: AsyncSession, *, membership: Membership, quantities: Mapping[UUID, int], note: str
) -> None:
    """Put back what `deduct_stock` took. The caller checks the permission."""
    for item in await get_items_for_update(
        session, workspace_id=membership.workspace_id, item_ids=list(quantities)
    ):
        await _set_quantity(
            session,
            membership=membership,
            item=item,
            quantity=item.quantity + quantities[item.id],
            kind=MovementKind.RECEIVED,
            note=note,
        )


async def set_stock_commitments(
    session: AsyncSession, *, workspace_id: UUID, source_id: UUID, quantities: Mapping[UUID, int]
) -> None:
    """Replace what `source_id` commits. Empty `quantities` release it."""
    statement = (
        delete(StockCommitment)
        .where(
            col(StockCommitment.workspace_id) == workspace_id,
            col(StockCommitment.source_id) == source_id,
        )
        .returning(col(StockCommitment.item_id))
    )
    released_ids = (await session.exec(statement)).scalars().all()
    session.add_all(
        StockCommitment(
            workspace_id=workspace_id, source_id=source_id, item_id=item_id, quantity=quantity
        )
        for item_id, quantity in quantities.items()
    )
    for item_id in {*released_ids, *quantities}:
        record_inventory_change(session, workspace_id=workspace_id, record_id=item_id)


async def check_items_exist(
    session: AsyncSession,
    *,
    workspace_id: UUID,
    item_ids: Collection[UUID],
    field: str | None = None,
) -> None:
    if not item_ids:
        return
    statement = select(InventoryItem.id).where(
        InventoryItem.workspace_id == workspace_id, col(InventoryItem.id).in_(item_ids)
    )
    if missing_ids := set(item_ids) - set(await session.exec(statement)):
        raise NotFoundError(
            f"item_ids={missing_ids} do not exist",
            message="This item isn’t in your inventory.",
            field=field,
        )


async def _find_movement(
    session: AsyncSession, *, item: InventoryItem, client_id: UUID
) -> StockMovement | None:
    statement = select(StockMovement).where(
        StockMovement.workspace_id == item.workspace_id,
        StockMovement.item_id == item.id,
        StockMovement.client_id == client_id,
    )
    return (await session.exec(statement)).first()


async def _set_quantity(
    session: AsyncSession,
    *,
    membership: Membership,
    item: InventoryItem,
    quantity: int,
    kind: MovementKind,
    note: str,
    client_id: UUID | None = None,
) -> StockMovement:
    movement = StockMovement(
        workspace_id=item.workspace_id,
        item_id=item.id,
        client_id=client_id,
        kind=kind,
        quantity_change=quantity - item.quantity,
        quantity_after=quantity,
        note=note,
        created_by=membership.user_id,
    )
    was_low_stock = item.is_low_stock
    item.quantity = quantity
    session.add(movement)
    record_inventory_change(session, workspace_id=item.workspace_id, record_id=item.id)
    await notify_if_newly_low(session, item=item, was_low_stock=was_low_stock)
    return movement
