from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, String, literal, true
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.columns import get_response_columns
from crewlane.core.pagination import PageRequest, encode_cursor, fetch_page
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

_SUMMARY_COLUMNS = get_response_columns(Ticket, TicketSummary)
_CARD_ORDER: list[Any] = [Ticket.sort_key, Ticket.id]
_STATUSES = (
    func.unnest(literal([status.value for status in TicketStatus], ARRAY(String)))
    .table_valued("status")
    .render_derived()
)


async def get_board(
    session: AsyncSession, *, membership: Membership, project_id: UUID, ticket_filter: TicketFilter
) -> BoardResponse:
    conditions = await _build_conditions(
        session, membership=membership, project_id=project_id, ticket_filter=ticket_filter
    )
    totals_statement = (
        select(Ticket.status, func.count(), func.sum(Ticket.points))
        .where(*conditions)
        .group_by(Ticket.status)
    )
    totals = {
        status: (count, points) for status, count, points in await session.exec(totals_statement)
    }
    first_cards = (
        select(*_SUMMARY_COLUMNS)
        .where(*conditions, Ticket.status == _STATUSES.c.status)
        .order_by(*_CARD_ORDER)
        .limit(BOARD_PAGE_SIZE)
        .lateral()
    )
    cards_statement = (
        select(*first_cards.c)
        .join_from(_STATUSES, first_cards, true())
        .order_by(first_cards.c.sort_key, first_cards.c.id)
    )
    cards = [
        TicketSummary.model_validate(row._asdict()) for row in await session.exec(cards_statement)
    ]
    return BoardResponse(
        columns=[
            _build_column(
                status,
                [card for card in cards if card.status == status],
                *totals.get(status, (0, 0)),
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
    conditions = await _build_conditions(
        session, membership=membership, project_id=project_id, ticket_filter=ticket_filter
    )
    statement = select(*_SUMMARY_COLUMNS).where(*conditions)
    if status is not None:
        statement = statement.where(Ticket.status == status)
    return TicketPage.model_validate(
        await fetch_page(session, statement, page=page, order_by=_CARD_ORDER)
    )


async def _build_conditions(
    session: AsyncSession, *, membership: Membership, project_id: UUID, ticket_filter: TicketFilter
) -> list[ColumnElement[bool]]:
    await get_project(session, membership=membership, project_id=project_id)
    await check_references(
        session, membership=membership, project_id=project_id, references=ticket_filter
    )
    values = {
        "workspace_id": membership.workspace_id,
        "project_id": project_id,
        **vars(ticket_filter),
    }
    return [getattr(Ticket, name) == value for name, value in values.items() if value is not None]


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
