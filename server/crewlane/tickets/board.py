from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, bindparam
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.columns import get_response_columns
from crewlane.core.pagination import PageRequest, encode_cursor, fetch_page
from crewlane.core.per_value_queries import select_per_value
from crewlane.core.rows import convert_rows_to_dicts
from crewlane.projects.access import get_project
from crewlane.tickets.access import check_references
from crewlane.tickets.models import Ticket, TicketStatus
from crewlane.tickets.schemas import (
    BoardColumn,
    BoardResponse,
    TicketFilter,
    TicketPage,
    TicketSummary,
)
from crewlane.workspaces.models import Membership

BOARD_PAGE_SIZE = 20

_CARD_ORDER: list[Any] = [Ticket.sort_key, Ticket.id]


async def get_board(
    session: AsyncSession, *, membership: Membership, project_id: UUID, ticket_filter: TicketFilter
) -> BoardResponse:
    parameters = await _resolve_filter(
        session, membership=membership, project_id=project_id, ticket_filter=ticket_filter
    )
    connection = await session.connection()
    total_rows = await connection.execute(_select_totals(*parameters), parameters)
    totals = {status: (count, points) for status, count, points in total_rows}
    card_rows = (await connection.execute(_select_first_cards(*parameters), parameters)).all()
    cards = [TicketSummary.model_validate(row) for row in convert_rows_to_dicts(card_rows)]
    return BoardResponse(
        columns=[
            _build_column(
                status,
                [card for card in cards if card.status == status],
                *totals[status],
            )
            for status in TicketStatus
        ]
    )


async def list_tickets(
    session: AsyncSession,
    *,
    membership: Membership,
    project_id: UUID,
    ticket_filter: TicketFilter,
    status: TicketStatus | None,
    page: PageRequest,
) -> TicketPage:
    parameters = await _resolve_filter(
        session, membership=membership, project_id=project_id, ticket_filter=ticket_filter
    )
    if status is not None:
        parameters["status"] = status
    return TicketPage.model_validate(
        await fetch_page(
            session,
            _select_cards(*parameters),
            page=page,
            order_by=_CARD_ORDER,
            parameters=parameters,
        )
    )


async def _resolve_filter(
    session: AsyncSession, *, membership: Membership, project_id: UUID, ticket_filter: TicketFilter
) -> dict[str, object]:
    """Return the value that each filtered column must have."""
    await get_project(session, membership=membership, project_id=project_id)
    await check_references(
        session, membership=membership, project_id=project_id, references=ticket_filter
    )
    values = {
        "workspace_id": membership.workspace_id,
        "project_id": project_id,
        **vars(ticket_filter),
    }
    return {name: value for name, value in values.items() if value is not None}


@cache
def _select_cards(*filter_columns: str) -> Select[*tuple[Any, ...]]:
    conditions = [getattr(Ticket, name) == bindparam(name) for name in filter_columns]
    return Select(*get_response_columns(Ticket, TicketSummary)).where(*conditions)


@cache
def _select_totals(*filter_columns: str) -> Executable:
    totals = _select_cards(*filter_columns).with_only_columns(
        func.count(), func.coalesce(func.sum(Ticket.points), 0)
    )
    return select_per_value(totals, col(Ticket.status), TicketStatus)


@cache
def _select_first_cards(*filter_columns: str) -> Executable:
    cards = _select_cards(*filter_columns).order_by(*_CARD_ORDER).limit(BOARD_PAGE_SIZE)
    statement = select_per_value(cards, col(Ticket.status), TicketStatus)
    return statement.order_by(statement.selected_columns.sort_key, statement.selected_columns.id)


def _build_column(
    status: TicketStatus, cards: list[TicketSummary], ticket_count: int, points: int
) -> BoardColumn:
    has_next_page = len(cards) == BOARD_PAGE_SIZE and ticket_count > BOARD_PAGE_SIZE
    return BoardColumn(
        status=status,
        ticket_count=ticket_count,
        points=points,
        items=cards,
        next_cursor=encode_cursor([cards[-1].sort_key, cards[-1].id]) if has_next_page else None,
    )
