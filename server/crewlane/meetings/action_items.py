from uuid import UUID, uuid4, uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.records import get_record
from crewlane.meetings.access import get_writable_meeting
from crewlane.meetings.errors import TooManyActionItemsError
from crewlane.meetings.events import record_meeting_change
from crewlane.meetings.models import ActionItem, Meeting
from crewlane.meetings.schemas import (
    ActionItemCreate,
    ActionItemResponse,
    ActionItemUpdate,
    LinkedTicket,
)
from crewlane.projects.models import Project
from crewlane.tickets.events import format_ticket_key
from crewlane.tickets.models import Ticket, TicketStatus
from crewlane.tickets.schemas import TicketCreate
from crewlane.tickets.service import create_ticket
from crewlane.workspaces.access import get_active_membership
from crewlane.workspaces.models import Membership

MAX_ACTION_ITEM_COUNT = 50


async def list_action_items(session: AsyncSession, *, meeting: Meeting) -> list[ActionItemResponse]:
    statement = (
        select(ActionItem, Project.key, Ticket.number, Ticket.status)
        .select_from(ActionItem)
        .outerjoin(Ticket)
        .outerjoin(Project)
        .where(ActionItem.workspace_id == meeting.workspace_id, ActionItem.meeting_id == meeting.id)
        .order_by(col(ActionItem.created_at))
    )
    return [
        ActionItemResponse(
            **item.model_dump(),
            ticket=LinkedTicket(
                id=item.ticket_id,
                key=format_ticket_key(project_key, number),
                status=TicketStatus(status),
            )
            if item.ticket_id
            else None,
        )
        for item, project_key, number, status in await session.exec(statement)
    ]


async def create_action_item(
    session: AsyncSession, *, membership: Membership, meeting_id: UUID, request: ActionItemCreate
) -> ActionItemResponse:
    meeting = await get_writable_meeting(session, membership=membership, meeting_id=meeting_id)
    item_id = uuid5(meeting_id, str(request.client_id or uuid4()))
    items = {item.id: item for item in await list_action_items(session, meeting=meeting)}
    if item_id in items:
        return items[item_id]
    await _check_assignee(session, membership=membership, assignee_id=request.assignee_id)
    if len(items) >= MAX_ACTION_ITEM_COUNT:
        raise TooManyActionItemsError(
            f"meeting_id={meeting_id} has {MAX_ACTION_ITEM_COUNT} action items",
            message=f"A meeting can have up to {MAX_ACTION_ITEM_COUNT} action items.",
        )
    item = ActionItem(
        id=item_id,
        workspace_id=meeting.workspace_id,
        meeting_id=meeting_id,
        title=request.title,
        assignee_id=request.assignee_id,
    )
    return await _save_item(session, meeting=meeting, item=item)


async def update_action_item(
    session: AsyncSession, *, membership: Membership, item_id: UUID, request: ActionItemUpdate
) -> ActionItemResponse:
    item, meeting = await _get_writable_item(session, membership=membership, item_id=item_id)
    if request.assignee_id != item.assignee_id:
        await _check_assignee(session, membership=membership, assignee_id=request.assignee_id)
    return await _save_item(
        session, meeting=meeting, item=item.sqlmodel_update(request.get_changes())
    )


async def delete_action_item(
    session: AsyncSession, *, membership: Membership, item_id: UUID
) -> None:
    item, meeting = await _get_writable_item(session, membership=membership, item_id=item_id)
    await session.delete(item)
    record_meeting_change(session, meeting)


async def convert_action_item(
    session: AsyncSession, *, membership: Membership, item_id: UUID, project_id: UUID
) -> ActionItemResponse:
    """Create the item's ticket. Converting it again returns the first result."""
    item, meeting = await _get_writable_item(session, membership=membership, item_id=item_id)
    if item.ticket_id is None:
        request = TicketCreate(
            client_id=uuid4(),
            title=item.title,
            status=TicketStatus.TODO,
            assignee_id=item.assignee_id,
        )
        item.ticket_id = (
            await create_ticket(
                session, membership=membership, project_id=project_id, request=request
            )
        ).id
    return await _save_item(session, meeting=meeting, item=item)


async def _get_writable_item(
    session: AsyncSession, *, membership: Membership, item_id: UUID
) -> tuple[ActionItem, Meeting]:
    item = await get_record(
        session,
        ActionItem,
        workspace_id=membership.workspace_id,
        record_id=item_id,
        for_update=True,
    )
    return item, await get_writable_meeting(
        session, membership=membership, meeting_id=item.meeting_id
    )


async def _check_assignee(
    session: AsyncSession, *, membership: Membership, assignee_id: UUID | None
) -> None:
    if assignee_id is not None:
        await get_active_membership(
            session, workspace_id=membership.workspace_id, user_id=assignee_id, field="assigneeId"
        )


async def _save_item(
    session: AsyncSession, *, meeting: Meeting, item: ActionItem
) -> ActionItemResponse:
    session.add(item)
    record_meeting_change(session, meeting)
    responses = await list_action_items(session, meeting=meeting)
    return next(response for response in responses if response.id == item.id)
