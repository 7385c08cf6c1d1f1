from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import Permission
from crewlane.core.records import get_record
from crewlane.quotations.errors import QuotationReadOnlyError
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def get_quotation(
    session: AsyncSession, *, membership: Membership, quotation_id: UUID
) -> Quotation:
    require_permission(membership, Permission.READ_SALES)
    return await get_record(
        session, Quotation, workspace_id=membership.workspace_id, record_id=quotation_id
    )


async def get_editable_quotation(
    session: AsyncSession, *, membership: Membership, quotation_id: UUID
) -> Quotation:
    require_permission(membership, Permission.WRITE_SALES)
    quotation = await lock_quotation(
        session, workspace_id=membership.workspace_id, quotation_id=quotation_id
    )
    if quotation.status in (QuotationStatus.SIGNED, QuotationStatus.INVOICED):
        raise QuotationReadOnlyError(f"quotation_id={quotation_id} has status={quotation.status}")
    return quotation


async def lock_quotation(
    session: AsyncSession, *, workspace_id: UUID, quotation_id: UUID
) -> Quotation:
    return await get_record(
        session, Quotation, workspace_id=workspace_id, record_id=quotation_id, for_update=True
    )
