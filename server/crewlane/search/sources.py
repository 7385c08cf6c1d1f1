"""What a result shows of each record type, and which of its records a member may find."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Date,
    String,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    or_,
)
from sqlmodel import col, func, select

from crewlane.chat.access import build_channel_access_condition
from crewlane.chat.models import Channel, Message
from crewlane.core.models import WorkspaceRecord
from crewlane.core.record_types import RecordType
from crewlane.customers.models import Customer
from crewlane.deals.models import Deal
from crewlane.documents.models import Document
from crewlane.files.models import FileAsset
from crewlane.inventory.models import InventoryItem
from crewlane.invoices.models import Invoice
from crewlane.invoices.queries import build_overdue_condition
from crewlane.leads.models import Lead
from crewlane.meetings.access import build_participant_condition
from crewlane.meetings.models import Meeting
from crewlane.projects.models import Project
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.tickets.models import Ticket

USER_ID: Any = bindparam("user_id", type_=Uuid)
TODAY: Any = bindparam("today", type_=Date)


@dataclass(frozen=True)
class Source:
    # Its table has a view named `searchable_<table>`.
    model: type[WorkspaceRecord]
    # By `SearchResult` field.
    columns: dict[str, Any]
    conditions: tuple[ColumnElement[bool], ...] = ()


def _create_billing_source(
    model: type[Quotation | Invoice], *, derived_status: tuple[ColumnElement[bool], str]
) -> Source:
    return Source(
        model,
        {
            "title": model.customer_name,
            "detail": model.number,
            "status": case(derived_status, else_=cast(model.status, String)),
            "amount": model.total,
        },
    )


_SEARCHED_CHANNEL_IDS = (
    select(Channel.id)
    .where(
        build_channel_access_condition(USER_ID),
        Channel.id == func.coalesce(bindparam("channel_id", type_=Uuid), Channel.id),
    )
    .scalar_subquery()
)
_PROJECT_KEY = select(Project.key).where(Project.id == Ticket.project_id).scalar_subquery()
_DOCUMENT_NAME = select(FileAsset.name).where(FileAsset.id == Document.file_id).scalar_subquery()
_IS_EXPIRED_QUOTATION = and_(
    col(Quotation.status) == QuotationStatus.SENT, col(Quotation.valid_until) < TODAY
)

SOURCES = {
    RecordType.MESSAGE: Source(
        Message,
        {"title": Message.body, "user_id": Message.author_id, "channel_id": Message.channel_id},
        (col(Message.channel_id) == any_(func.array(_SEARCHED_CHANNEL_IDS)),),
    ),
    RecordType.TICKET: Source(
        Ticket,
        {
            "title": Ticket.title,
            "detail": func.concat(_PROJECT_KEY, "-", Ticket.number),
            "status": Ticket.status,
            "user_id": Ticket.assignee_id,
        },
    ),
    RecordType.MEETING: Source(
        Meeting,
        {
            "title": Meeting.title,
            "starts_at": Meeting.starts_at,
            "status": case((col(Meeting.is_cancelled), "cancelled")),
        },
        (or_(bindparam("is_admin", type_=Boolean), build_participant_condition(USER_ID)),),
    ),
    RecordType.CUSTOMER: Source(
        Customer, {"title": Customer.name, "detail": Customer.contact_name}
    ),
    RecordType.LEAD: Source(
        Lead, {"title": Lead.name, "detail": Lead.company, "status": Lead.stage}
    ),
    RecordType.DEAL: Source(
        Deal, {"title": Deal.title, "detail": Deal.customer_name, "status": Deal.stage}
    ),
    RecordType.QUOTATION: _create_billing_source(
        Quotation, derived_status=(_IS_EXPIRED_QUOTATION, "expired")
    ),
    RecordType.INVOICE: _create_billing_source(
        Invoice, derived_status=(build_overdue_condition(TODAY), "overdue")
    ),
    RecordType.INVENTORY_ITEM: Source(
        InventoryItem,
        {
            "title": InventoryItem.name,
            "detail": InventoryItem.sku,
            "status": case((col(InventoryItem.is_archived), "archived")),
        },
    ),
    RecordType.DOCUMENT: Source(
        Document,
        {"title": _DOCUMENT_NAME, "user_id": Document.created_by},
        (col(Document.trashed_at).is_(None),),
    ),
}
