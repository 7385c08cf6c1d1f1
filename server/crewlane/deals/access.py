from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import Permission
from crewlane.core.records import get_record
from crewlane.deals.models import Deal
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def get_deal(session: AsyncSession, *, membership: Membership, deal_id: UUID) -> Deal:
    require_permission(membership, Permission.READ_SALES)
    return await get_record(session, Deal, workspace_id=membership.workspace_id, record_id=deal_id)


async def get_deal_for_update(
    session: AsyncSession, *, membership: Membership, deal_id: UUID
) -> Deal:
    require_permission(membership, Permission.WRITE_SALES)
    return await get_record(
        session, Deal, workspace_id=membership.workspace_id, record_id=deal_id, for_update=True
    )
