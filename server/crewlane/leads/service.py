from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_message
from crewlane.core.clock import get_current_time
from crewlane.core.permissions import Permission
from crewlane.core.records import insert_record_once
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.leads.access import check_owner, get_lead_for_update
from crewlane.leads.models import Lead
from crewlane.leads.schemas import LeadCreate, LeadUpdate
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def create_lead(
    session: AsyncSession, *, membership: Membership, request: LeadCreate
) -> Lead:
    require_permission(membership, Permission.WRITE_SALES)
    lead = Lead(
        **dict(request), id=request.client_id or uuid4(), workspace_id=membership.workspace_id
    )
    lead.owner_id = request.owner_id or membership.user_id
    await check_owner(session, membership=membership, owner_id=lead.owner_id)
    if request.source_message_id:
        message = await get_message(
            session, membership=membership, message_id=request.source_message_id
        )
        lead.source_channel_id = message.channel_id
    lead = await insert_record_once(session, lead)
    record_lead_change(session, lead=lead)
    return lead


async def update_lead(
    session: AsyncSession, *, membership: Membership, lead_id: UUID, request: LeadUpdate
) -> Lead:
    lead = await get_lead_for_update(session, membership=membership, lead_id=lead_id)
    if request.owner_id and request.owner_id != lead.owner_id:
        await check_owner(session, membership=membership, owner_id=request.owner_id)
    if request.stage and request.stage != lead.stage:
        lead.stage_changed_at = get_current_time()
    lead.sqlmodel_update(request.get_changes())
    record_lead_change(session, lead=lead)
    return lead


async def delete_lead(session: AsyncSession, *, membership: Membership, lead_id: UUID) -> None:
    lead = await get_lead_for_update(session, membership=membership, lead_id=lead_id)
    await session.delete(lead)
    record_lead_change(session, lead=lead)


def record_lead_change(session: AsyncSession, *, lead: Lead) -> None:
    record_event(
        session,
        EventType.LEAD_CHANGED,
        workspace_id=lead.workspace_id,
        record_id=lead.id,
        permission=Permission.READ_SALES,
    )
