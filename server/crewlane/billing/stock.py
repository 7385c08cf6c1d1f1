"""The inventory items that lines name."""

from collections import Counter
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.lines import Line
from crewlane.inventory.stock import check_items_exist, set_stock_commitments


def sum_item_quantities(lines: list[Line]) -> Counter[UUID]:
    quantities: Counter[UUID] = Counter()
    for line in lines:
        if line.item_id:
            quantities[line.item_id] += int(line.quantity)
    return quantities


async def check_line_items(session: AsyncSession, *, workspace_id: UUID, lines: list[Line]) -> None:
    await check_items_exist(
        session, workspace_id=workspace_id, item_ids=list(sum_item_quantities(lines)), field="lines"
    )


async def commit_stock(
    session: AsyncSession, *, workspace_id: UUID, source_id: UUID, lines: list[Line]
) -> None:
    await set_stock_commitments(
        session,
        workspace_id=workspace_id,
        source_id=source_id,
        quantities=sum_item_quantities(lines),
    )


async def release_stock(session: AsyncSession, *, workspace_id: UUID, source_id: UUID) -> None:
    await set_stock_commitments(
        session, workspace_id=workspace_id, source_id=source_id, quantities={}
    )
