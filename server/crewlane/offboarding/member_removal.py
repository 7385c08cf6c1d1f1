from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

import crewlane.deals.handover as deals
import crewlane.leads.handover as leads
import crewlane.meetings.handover as meetings
import crewlane.tickets.handover as tickets
from crewlane.chat.offboarding import remove_member_from_chat
from crewlane.core.errors import InvalidInputError
from crewlane.core.permissions import Permission
from crewlane.members.service import end_membership, get_member_for_update
from crewlane.notifications.models import Notification
from crewlane.notifications.service import delete_notifications
from crewlane.offboarding.schemas import OpenWork
from crewlane.workspaces.access import get_active_membership, require_permission
from crewlane.workspaces.models import Membership
from crewlane.workspaces.service import lock_workspace


async def get_open_work(
    session: AsyncSession, *, membership: Membership, user_id: UUID
) -> OpenWork:
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    member = await get_active_membership(
        session, workspace_id=membership.workspace_id, user_id=user_id
    )
    domains_by_field = {
        "ticket_count": tickets,
        "lead_count": leads,
        "deal_count": deals,
        "meeting_count": meetings,
    }
    counts = [
        select(func.count())
        .where(domain.build_open_condition(member.workspace_id, member.user_id))
        .label(field)
        for field, domain in domains_by_field.items()
    ]
    return OpenWork.model_validate((await session.exec(select(*counts))).one())


async def remove_member(
    session: AsyncSession, *, membership: Membership, user_id: UUID, successor_id: UUID | None
) -> None:
    member = await get_member_for_update(session, membership=membership, user_id=user_id)
    # Before the handover, whose calendar files list the invitees.
    await meetings.remove_open_invitations(session, member=member)
    if successor_id is not None:
        await _check_successor(
            session, membership=membership, user_id=user_id, successor_id=successor_id
        )
        for domain in (tickets, leads, deals, meetings):
            await domain.transfer_open_records(
                session, membership=membership, user_id=user_id, successor_id=successor_id
            )
    await _end_access(session, member=member)


async def leave_workspace(session: AsyncSession, *, membership: Membership) -> None:
    await lock_workspace(session, workspace=membership.workspace)
    await session.refresh(membership)
    await meetings.remove_open_invitations(session, member=membership)
    await _end_access(session, member=membership)


async def _check_successor(
    session: AsyncSession, *, membership: Membership, user_id: UUID, successor_id: UUID
) -> None:
    successor = await get_active_membership(
        session, workspace_id=membership.workspace_id, user_id=successor_id, field="successorId"
    )
    if successor_id == user_id:
        raise InvalidInputError(
            f"successor_id={successor_id} is the removed member",
            message="Choose someone else to take over.",
            field="successorId",
        )
    open_work = await get_open_work(session, membership=membership, user_id=user_id)
    has_sales_work = open_work.lead_count + open_work.deal_count > 0
    if has_sales_work and Permission.WRITE_SALES not in successor.permissions:
        raise InvalidInputError(
            f"successor_id={successor_id} lacks permission={Permission.WRITE_SALES}",
            message="Leads and deals need someone with the Sales role.",
            field="successorId",
        )


async def _end_access(session: AsyncSession, *, member: Membership) -> None:
    await end_membership(session, member=member)
    await remove_member_from_chat(session, workspace_id=member.workspace_id, user_id=member.user_id)
    await delete_notifications(
        session, col(Notification.recipient_id) == member.user_id, workspace_id=member.workspace_id
    )
