from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.tickets.access import get_ticket
from crewlane.tickets.models import Ticket, TicketEdit
from crewlane.tickets.schemas import TicketField, TicketFieldChange
from crewlane.workspaces.models import Membership

_INSERT_EDIT = insert(TicketEdit).on_conflict_do_nothing().returning(col(TicketEdit.id))


async def list_edits(
    session: AsyncSession, *, membership: Membership, ticket_id: UUID, page: PageRequest
) -> RowPage[TicketEdit]:
    await get_ticket(session, membership=membership, ticket_id=ticket_id)
    statement = select(TicketEdit).where(
        TicketEdit.workspace_id == membership.workspace_id,
        TicketEdit.ticket_id == ticket_id,
        func.jsonb_array_length(TicketEdit.changes) > 0,
    )
    return await fetch_page(
        session,
        statement,
        page=page,
        order_by=[col(TicketEdit.created_at), col(TicketEdit.id)],
        is_descending=True,
    )


async def record_edit_once(
    session: AsyncSession,
    *,
    membership: Membership,
    ticket: Ticket,
    values: Mapping[str, object],
    client_id: UUID,
) -> bool:
    """Return False if the edit `client_id` is already recorded."""
    row = {**_build_edit_row(membership, ticket, values), "client_id": client_id}
    connection = await session.connection()
    return (await connection.execute(_INSERT_EDIT, row)).first() is not None


def edit_tickets(
    session: AsyncSession,
    *,
    membership: Membership,
    tickets: Sequence[Ticket],
    values: dict[str, object],
) -> None:
    """Set `values` on each of `tickets`, with one event a project."""
    for ticket in tickets:
        session.add(TicketEdit(**_build_edit_row(membership, ticket, values)))
        ticket.sqlmodel_update(values)
    for project_id in {ticket.project_id for ticket in tickets}:
        record_event(
            session,
            EventType.TICKET_CHANGED,
            workspace_id=membership.workspace_id,
            record_id=project_id,
        )


def _build_edit_row(
    membership: Membership, ticket: Ticket, values: Mapping[str, object]
) -> dict[str, Any]:
    changes = [
        TicketFieldChange(
            field=TicketField[name.upper()],
            old_value=_format_value(getattr(ticket, name)),
            new_value=_format_value(value),
        ).model_dump()
        for name, value in sorted(values.items())
    ]
    return {
        "workspace_id": ticket.workspace_id,
        "ticket_id": ticket.id,
        "author_id": membership.user_id,
        "changes": changes,
    }


def _format_value(value: object) -> str | None:
    return None if value is None else str(value)
