from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_conversation
from crewlane.core.clock import get_current_time
from crewlane.core.permissions import Permission
from crewlane.core.records import delete_unreferenced_record, insert_record_once
from crewlane.customers.service import resolve_customer
from crewlane.deals.access import get_deal_for_update
from crewlane.deals.errors import DealHasQuotationsError
from crewlane.deals.models import OPEN_DEAL_STAGES, Deal, DealStage
from crewlane.deals.schemas import DealCreate, DealUpdate
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.leads.access import check_owner, get_lead_for_update
from crewlane.leads.service import record_lead_change
from crewlane.notifications.models import Notification
from crewlane.notifications.service import delete_notifications
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def create_deal(
    session: AsyncSession, *, membership: Membership, request: DealCreate
) -> Deal:
    require_permission(membership, Permission.WRITE_SALES)
    customer = await resolve_customer(session, membership=membership, choice=request)
    deal = Deal(
        id=request.client_id or uuid4(),
        workspace_id=membership.workspace_id,
        customer_id=customer.id,
        customer_name=customer.name,
        title=request.title,
        value=request.value,
        owner_id=request.owner_id or membership.user_id,
        expected_close_date=request.expected_close_date,
        follow_up_date=request.follow_up_date,
        channel_id=request.channel_id,
    )
    await check_owner(session, membership=membership, owner_id=deal.owner_id)
    if request.channel_id:
        await get_conversation(session, membership=membership, channel_id=request.channel_id)
    set_deal_stage(deal, request.stage)
    deal = await insert_record_once(session, deal)
    record_deal_change(session, deal=deal)
    return deal


async def update_deal(
    session: AsyncSession, *, membership: Membership, deal_id: UUID, request: DealUpdate
) -> Deal:
    deal = await get_deal_for_update(session, membership=membership, deal_id=deal_id)
    changes = request.get_changes()
    if request.owner_id and request.owner_id != deal.owner_id:
        await check_owner(session, membership=membership, owner_id=request.owner_id)
    if request.channel_id and request.channel_id != deal.channel_id:
        await get_conversation(session, membership=membership, channel_id=request.channel_id)
    if request.has_customer:
        customer = await resolve_customer(session, membership=membership, choice=request)
        deal.customer_id, deal.customer_name = customer.id, customer.name
    if request.follow_up_date and request.follow_up_date != deal.follow_up_date:
        deal.is_follow_up_notified = False
    if request.stage:
        set_deal_stage(deal, request.stage)
    deal.sqlmodel_update(changes)
    record_deal_change(session, deal=deal)
    return deal


async def delete_deal(session: AsyncSession, *, membership: Membership, deal_id: UUID) -> None:
    """The lead that the deal came from returns to the pipeline."""
    deal = await get_deal_for_update(session, membership=membership, deal_id=deal_id)
    record_deal_change(session, deal=deal)
    await delete_unreferenced_record(session, deal, error_class=DealHasQuotationsError)
    await delete_notifications(
        session, col(Notification.record_id) == deal_id, workspace_id=membership.workspace_id
    )
    if deal.lead_id:
        lead = await get_lead_for_update(session, membership=membership, lead_id=deal.lead_id)
        lead.converted_at = None
        record_lead_change(session, lead=lead)


def set_deal_stage(deal: Deal, stage: DealStage) -> None:
    if stage == deal.stage:
        return
    deal.stage = stage
    deal.stage_changed_at = get_current_time()
    deal.closed_at = None if stage in OPEN_DEAL_STAGES else deal.stage_changed_at
    deal.loss_reason = ""


def record_deal_change(session: AsyncSession, *, deal: Deal) -> None:
    record_event(
        session,
        EventType.DEAL_CHANGED,
        workspace_id=deal.workspace_id,
        record_id=deal.id,
        permission=Permission.READ_SALES,
    )
