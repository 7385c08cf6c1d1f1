"""A card is only a record's type and id. Each viewer loads the record with their own rights."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.cards.schemas import CardCreate, CardType
from crewlane.chat.models import Message
from crewlane.chat.posting import MessageContent, post_message
from crewlane.core.errors import NotFoundError
from crewlane.core.record_types import RecordType
from crewlane.deals.access import get_deal
from crewlane.invoices.access import get_invoice
from crewlane.meetings.access import get_meeting
from crewlane.quotations.access import get_quotation
from crewlane.tickets.access import get_ticket
from crewlane.tickets.models import Ticket
from crewlane.workspaces.models import Membership


async def share_record(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, request: CardCreate
) -> Message:
    await _check_record_access(
        session, membership=membership, card_type=request.record_type, record_id=request.record_id
    )
    content = MessageContent(
        client_id=request.client_id,
        body=request.body,
        card_type=RecordType(request.record_type),
        card_id=request.record_id,
    )
    return await post_message(
        session, membership=membership, channel_id=channel_id, content=content
    )


async def get_ticket_id(
    session: AsyncSession, *, membership: Membership, project_id: UUID, number: int
) -> UUID:
    statement = select(Ticket.id).where(
        Ticket.workspace_id == membership.workspace_id,
        Ticket.project_id == project_id,
        Ticket.number == number,
    )
    ticket_id = (await session.exec(statement)).first()
    if ticket_id is None:
        raise NotFoundError(f"project_id={project_id} has no ticket with number={number}")
    return ticket_id


async def _check_record_access(
    session: AsyncSession, *, membership: Membership, card_type: CardType, record_id: UUID
) -> None:
    match card_type:
        case CardType.TICKET:
            await get_ticket(session, membership=membership, ticket_id=record_id)
        case CardType.MEETING:
            await get_meeting(session, membership=membership, meeting_id=record_id)
        case CardType.DEAL:
            await get_deal(session, membership=membership, deal_id=record_id)
        case CardType.QUOTATION:
            await get_quotation(session, membership=membership, quotation_id=record_id)
        case CardType.INVOICE:
            await get_invoice(session, membership=membership, invoice_id=record_id)
