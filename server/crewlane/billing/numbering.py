from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.models import BillingDocumentKind, NumberCounter

NUMBER_PREFIXES = {BillingDocumentKind.QUOTATION: "Q", BillingDocumentKind.INVOICE: "INV"}


async def allocate_number(
    session: AsyncSession, kind: BillingDocumentKind, *, workspace_id: UUID
) -> str:
    """The counter row stays locked until the transaction ends, so a rollback leaves no gap."""
    statement = (
        insert(NumberCounter)
        .values(workspace_id=workspace_id, kind=kind, last_number=1)
        .on_conflict_do_update(
            index_elements=["workspace_id", "kind"],
            set_={"last_number": NumberCounter.last_number + 1},
        )
        .returning(col(NumberCounter.last_number))
    )
    return f"{NUMBER_PREFIXES[kind]}-{(await session.exec(statement)).scalar_one():04}"


async def release_last_number(
    session: AsyncSession, kind: BillingDocumentKind, *, workspace_id: UUID
) -> None:
    """Undo an `allocate_number` call of the same transaction."""
    await session.exec(
        update(NumberCounter)
        .where(col(NumberCounter.workspace_id) == workspace_id, col(NumberCounter.kind) == kind)
        .values(last_number=NumberCounter.last_number - 1)
    )
