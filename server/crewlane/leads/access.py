from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import Permission
from crewlane.core.records import get_record
from crewlane.leads.errors import IneligibleOwnerError
from crewlane.leads.models import Lead
from crewlane.workspaces.access import get_active_membership, require_permission
from crewlane.workspaces.models import Membership


async def get_lead(session: AsyncSession, *, membership: Membership, lead_id: UUID) -> Lead:
    require_permission(membership, Permission.READ_SALES)
    return await get_record(session, Lead, workspace_id=membership.workspace_id, record_id=lead_id)


async def get_lead_for_update(
    session: AsyncSession, *, membership: Membership, lead_id: UUID
) -> Lead:
    require_permission(membership, Permission.WRITE_SALES)
    return await get_record(
        session, Lead, workspace_id=membership.workspace_id, record_id=lead_id, for_update=True
    )


async def check_owner(session: AsyncSession, *, membership: Membership, owner_id: UUID) -> None:
    """Require that the owner of a lead or a deal is a member who can work on it."""
    if owner_id == membership.user_id:
        return
    owner = await get_active_membership(
        session, workspace_id=membership.workspace_id, user_id=owner_id, field="ownerId"
    )
    if Permission.WRITE_SALES not in owner.permissions:
        raise IneligibleOwnerError(f"owner_id={owner_id} lacks permission={Permission.WRITE_SALES}")
