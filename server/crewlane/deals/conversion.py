from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.permissions import Permission
from crewlane.customers.schemas import CustomerCreate
from crewlane.customers.service import get_or_create_customer
from crewlane.deals.models import Deal
from crewlane.deals.schemas import LeadConversion
from crewlane.deals.service import record_deal_change
from crewlane.leads.access import get_lead_for_update
from crewlane.leads.models import Lead, LeadStage
from crewlane.leads.service import record_lead_change
from crewlane.workspaces.access import list_active_memberships
from crewlane.workspaces.models import Membership


async def convert_lead(
    session: AsyncSession, *, membership: Membership, lead_id: UUID, request: LeadConversion
) -> Deal:
    """Create the lead's customer and deal. A repeated call returns the first deal."""
    lead = await get_lead_for_update(session, membership=membership, lead_id=lead_id)
    statement = select(Deal).where(Deal.workspace_id == lead.workspace_id, Deal.lead_id == lead.id)
    if existing_deal := (await session.exec(statement)).first():
        return existing_deal
    details = CustomerCreate(
        name=lead.company or lead.name,
        contact_name=lead.name if lead.company else "",
        email=lead.email,
        phone=lead.phone,
    )
    customer = await get_or_create_customer(
        session, workspace_id=lead.workspace_id, details=details
    )
    deal = Deal(
        workspace_id=lead.workspace_id,
        lead_id=lead.id,
        customer_id=customer.id,
        customer_name=customer.name,
        title=request.title or customer.name,
        value=request.value,
        owner_id=lead.owner_id
        if await _has_eligible_owner(session, lead=lead)
        else membership.user_id,
    )
    session.add(deal)
    lead.stage, lead.converted_at = LeadStage.QUALIFIED, get_current_time()
    record_lead_change(session, lead=lead)
    record_deal_change(session, deal=deal)
    return deal


async def _has_eligible_owner(session: AsyncSession, *, lead: Lead) -> bool:
    owners = await list_active_memberships(
        session, workspace_id=lead.workspace_id, user_ids=[lead.owner_id]
    )
    return any(Permission.WRITE_SALES in owner.permissions for owner in owners)
