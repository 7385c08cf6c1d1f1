from enum import StrEnum
from uuid import UUID

from crewlane.chat.schemas import MessageBody
from crewlane.core.schemas import ApiModel


class CardType(StrEnum):
    """The `RecordType` values that a message can show as a card."""

    TICKET = "ticket"
    MEETING = "meeting"
    DEAL = "deal"
    QUOTATION = "quotation"
    INVOICE = "invoice"


class CardCreate(ApiModel):
    client_id: UUID
    record_type: CardType
    record_id: UUID
    body: MessageBody = ""


class TicketReference(ApiModel):
    ticket_id: UUID
