from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import joinedload
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.records import get_record
from crewlane.projects.access import check_not_archived, get_cycle, get_module
from crewlane.projects.models import Project
from crewlane.tickets.errors import TicketNotFoundError
from crewlane.tickets.models import Ticket
from crewlane.tickets.schemas import TicketCreate, TicketFilter, TicketUpdate
from crewlane.workspaces.access import get_active_membership
from crewlane.workspaces.models import Membership

_TICKET_FOR_UPDATE = (
    select(Ticket, Project)
    .join(Project)
    # Saves `freeze_ended_cycles` a statement.
    .options(joinedload(Ticket.cycle))  # type: ignore[arg-type]
    .where(Ticket.workspace_id == bindparam("workspace_id"), Ticket.id == bindparam("ticket_id"))
    # The project is locked first, as by every other write of its tickets.
    .with_for_update(of=[Project, Ticket], key_share=True)
    .execution_options(populate_existing=True)
)


async def get_ticket(session: AsyncSession, *, membership: Membership, ticket_id: UUID) -> Ticket:
    return await get_record(
        session, Ticket, workspace_id=membership.workspace_id, record_id=ticket_id
    )


async def get_writable_ticket(
    session: AsyncSession, *, membership: Membership, ticket_id: UUID
) -> tuple[Ticket, Project]:
    parameters = {"workspace_id": membership.workspace_id, "ticket_id": ticket_id}
    row = (await session.exec(_TICKET_FOR_UPDATE, params=parameters)).first()
    if row is None:
        raise TicketNotFoundError(ticket_id)
    ticket, project = row
    check_not_archived(project)
    return ticket, project


async def check_references(
    session: AsyncSession,
    *,
    membership: Membership,
    project_id: UUID,
    references: TicketCreate | TicketUpdate | TicketFilter,
) -> None:
    if references.cycle_id is not None:
        await get_cycle(
            session, membership=membership, cycle_id=references.cycle_id, project_id=project_id
        )
    if references.module_id is not None:
        await get_module(
            session, membership=membership, module_id=references.module_id, project_id=project_id
        )
    if references.assignee_id is not None and references.assignee_id != membership.user_id:
        await get_active_membership(
            session,
            workspace_id=membership.workspace_id,
            user_id=references.assignee_id,
            field="assigneeId",
        )
