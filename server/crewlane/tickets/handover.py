from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.projects.models import Project
from crewlane.tickets.history import edit_tickets
from crewlane.tickets.models import Ticket, TicketStatus
from crewlane.workspaces.models import Membership


def build_open_condition(workspace_id: UUID, user_id: UUID) -> ColumnElement[bool]:
    return and_(
        Ticket.workspace_id == workspace_id,
        Ticket.assignee_id == user_id,
        Ticket.status != TicketStatus.DONE,
    )


async def transfer_open_records(
    session: AsyncSession, *, membership: Membership, user_id: UUID, successor_id: UUID
) -> None:
    is_open_ticket = build_open_condition(membership.workspace_id, user_id)
    await session.exec(
        select(Project.id)
        .where(Project.workspace_id == membership.workspace_id)
        .order_by(col(Project.id))
        .with_for_update(key_share=True)
    )
    tickets = (await session.exec(select(Ticket).where(is_open_ticket))).all()
    edit_tickets(
        session, membership=membership, tickets=tickets, values={"assignee_id": successor_id}
    )
