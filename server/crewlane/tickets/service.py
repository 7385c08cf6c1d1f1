from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import build_channel_access_condition, get_message
from crewlane.chat.models import Channel, Message
from crewlane.core.clock import get_current_time
from crewlane.core.record_types import RecordType
from crewlane.core.settings import Settings
from crewlane.files.cleanup import delete_files_if_unreferenced
from crewlane.files.links import build_file_response
from crewlane.notifications.models import Notification
from crewlane.notifications.service import delete_notifications
from crewlane.projects.access import get_writable_project
from crewlane.tickets.access import check_references, get_ticket, get_writable_ticket
from crewlane.tickets.attachments import list_attached_files
from crewlane.tickets.comments import count_comments
from crewlane.tickets.errors import TicketNotFoundError
from crewlane.tickets.events import notify_assignee, record_ticket_change
from crewlane.tickets.history import record_edit_once
from crewlane.tickets.models import Ticket, TicketStatus, TicketTombstone
from crewlane.tickets.ordering import allocate_sort_key, get_top_sort_key
from crewlane.tickets.progress import PROGRESS_FIELDS, freeze_ended_cycles
from crewlane.tickets.schemas import TicketCreate, TicketDetails, TicketSourceMessage, TicketUpdate
from crewlane.workspaces.models import Membership


async def get_ticket_details(
    session: AsyncSession, *, membership: Membership, settings: Settings, ticket_id: UUID
) -> TicketDetails:
    ticket = await get_ticket(session, membership=membership, ticket_id=ticket_id)
    files = await list_attached_files(session, ticket=ticket)
    return TicketDetails(
        **ticket.model_dump(),
        source_message=await _find_readable_source(session, membership=membership, ticket=ticket),
        attachments=[
            build_file_response(file, user_id=membership.user_id, settings=settings)
            for file in files
        ],
        comment_count=await count_comments(session, ticket=ticket),
    )


async def create_ticket(
    session: AsyncSession, *, membership: Membership, project_id: UUID, request: TicketCreate
) -> Ticket:
    project = await get_writable_project(session, membership=membership, project_id=project_id)
    if existing_ticket := await session.get(
        Ticket, {"workspace_id": project.workspace_id, "id": request.client_id}
    ):
        return existing_ticket
    if await session.get(
        TicketTombstone, {"workspace_id": project.workspace_id, "ticket_id": request.client_id}
    ):
        raise TicketNotFoundError(request.client_id)
    await check_references(
        session, membership=membership, project_id=project_id, references=request
    )
    if request.source_message_id is not None:
        await get_message(session, membership=membership, message_id=request.source_message_id)
    await freeze_ended_cycles(session, membership=membership, cycle_ids={request.cycle_id})
    ticket = Ticket(
        **request.model_dump(by_alias=False, exclude={"client_id"}),
        id=request.client_id,
        workspace_id=project.workspace_id,
        project_id=project_id,
        number=project.last_ticket_number + 1,
        completed_at=get_completion_time(request.status),
        sort_key=await get_top_sort_key(session, project=project, status=request.status),
        created_by=membership.user_id,
    )
    project.last_ticket_number = ticket.number
    session.add(ticket)
    await session.flush()
    record_ticket_change(session, ticket)
    await notify_assignee(session, membership=membership, project=project, ticket=ticket)
    return ticket


async def update_ticket(
    session: AsyncSession, *, membership: Membership, ticket_id: UUID, request: TicketUpdate
) -> Ticket:
    ticket, project = await get_writable_ticket(session, membership=membership, ticket_id=ticket_id)
    values = {
        name: value
        for name, value in request.get_changes().items()
        if name in Ticket.model_fields and value != getattr(ticket, name)
    }
    if not await record_edit_once(
        session, membership=membership, ticket=ticket, values=values, client_id=request.client_id
    ):
        return ticket
    await check_references(
        session, membership=membership, project_id=project.id, references=request
    )
    if "status" in values and TicketStatus.DONE in (ticket.status, request.status):
        values["completed_at"] = get_completion_time(request.status)
    if not PROGRESS_FIELDS.isdisjoint(values):
        await freeze_ended_cycles(
            session, membership=membership, cycle_ids={ticket.cycle_id, request.cycle_id}
        )
    if "status" in values or "previous_ticket_id" in request.model_fields_set:
        values["sort_key"] = await allocate_sort_key(
            session,
            project=project,
            status=request.status or ticket.status,
            ticket_id=ticket_id,
            previous_ticket_id=request.previous_ticket_id,
        )
    if values:
        await _write_values(session, ticket=ticket, values=values)
    record_ticket_change(session, ticket)
    if "assignee_id" in values:
        await notify_assignee(session, membership=membership, project=project, ticket=ticket)
    return ticket


async def delete_ticket(session: AsyncSession, *, membership: Membership, ticket_id: UUID) -> None:
    ticket, _project = await get_writable_ticket(
        session, membership=membership, ticket_id=ticket_id
    )
    await freeze_ended_cycles(session, membership=membership, cycle_ids={ticket.cycle_id})
    files = await list_attached_files(session, ticket=ticket)
    await session.delete(ticket)
    session.add(TicketTombstone(workspace_id=ticket.workspace_id, ticket_id=ticket_id))
    await delete_files_if_unreferenced(session, file_ids=[file.id for file in files])
    await delete_notifications(
        session,
        col(Notification.record_type) == RecordType.TICKET,
        col(Notification.record_id) == ticket_id,
        workspace_id=ticket.workspace_id,
    )
    record_ticket_change(session, ticket)


def get_completion_time(status: TicketStatus) -> datetime | None:
    return get_current_time() if status == TicketStatus.DONE else None


async def _write_values(session: AsyncSession, *, ticket: Ticket, values: dict[str, Any]) -> None:
    """Unlike a flush, this reads a computed `sort_key` back in the same statement."""
    statement = (
        update(Ticket)
        .where(col(Ticket.workspace_id) == ticket.workspace_id, col(Ticket.id) == ticket.id)
        .values(values)
        .returning(Ticket)
        .execution_options(synchronize_session=False, populate_existing=True)
    )
    (await session.exec(statement)).one()


async def _find_readable_source(
    session: AsyncSession, *, membership: Membership, ticket: Ticket
) -> TicketSourceMessage | None:
    if ticket.source_message_id is None:
        return None
    statement = (
        select(Message.id, Message.channel_id)
        .join(Channel)
        .where(
            Message.workspace_id == ticket.workspace_id,
            Message.id == ticket.source_message_id,
            col(Message.deleted_at).is_(None),
            build_channel_access_condition(membership.user_id),
        )
    )
    row = (await session.exec(statement)).first()
    return TicketSourceMessage.model_validate(row) if row else None
