from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import Permission
from crewlane.core.records import get_record
from crewlane.customers.models import Customer
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def get_customer(
    session: AsyncSession, *, membership: Membership, customer_id: UUID
) -> Customer:
    require_permission(membership, Permission.READ_SALES)
    return await get_record(
        session, Customer, workspace_id=membership.workspace_id, record_id=customer_id
    )


async def get_customer_for_update(
    session: AsyncSession, *, membership: Membership, customer_id: UUID
) -> Customer:
    require_permission(membership, Permission.WRITE_SALES)
    return await get_record(
        session,
        Customer,
        workspace_id=membership.workspace_id,
        record_id=customer_id,
        for_update=True,
    )
