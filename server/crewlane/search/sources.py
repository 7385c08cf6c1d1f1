"""What a result shows of each record type, and which of its records a member may find."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, String, and_, any_, case, cast
from sqlmodel import col, func, select

from crewlane.chat.access import build_channel_access_condition
from crewlane.chat.models import Channel, Message
from crewlane.core.clock import get_today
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
from crewlane.meetings.access import build_meeting_access_condition
from crewlane.meetings.models import Meeting
from crewlane.projects.models import Project
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.tickets.models import Ticket
from crewlane.workspaces.models import Membership

_PROJECT_KEY = select(Project.key).where(
    Project.workspace_id == Ticket.workspace_id, Project.id == Ticket.project_id
)
TICKET_KEY = func.concat(_PROJECT_KEY.scalar_subquery(), "-", Ticket.number)
DOCUMENT_NAME = (
    select(FileAsset.name)
    .where(FileAsset.workspace_id == Document.workspace_id, FileAsset.id == Document.file_id)
    .scalar_subquery()
)


@dataclass(frozen=True)
class Source:
    # Its table has a view named `searchable_<table>`.
    model: type[WorkspaceRecord]
    # By `SearchResult` field.
    columns: dict[str, Any]
    conditions: tuple[ColumnElement[bool], ...] = ()


def get_source(record_type: RecordType, membership: Membership) -> Source:
    today = get_today(membership.workspace.time_zone)
    match record_type:
        case RecordType.MESSAGE:
            readable_channel_ids = select(Channel.id).where(
                Channel.workspace_id == membership.workspace_id,
                build_channel_access_condition(membership.user_id),
            )
            return Source(
                Message,
                {
                    "title": Message.body,
                    "user_id": Message.author_id,
                    "channel_id": Message.channel_id,
                },
                (
                    col(Message.channel_id)
                    == any_(func.array(readable_channel_ids.scalar_subquery())),
                ),
            )
        case RecordType.TICKET:
            return Source(
                Ticket,
                {
                    "title": Ticket.title,
                    "detail": TICKET_KEY,
                    "status": Ticket.status,
                    "user_id": Ticket.assignee_id,
                },
            )
        case RecordType.MEETING:
            return Source(
                Meeting,
                {
                    "title": Meeting.title,
                    "starts_at": Meeting.starts_at,
                    "status": case((col(Meeting.is_cancelled), "cancelled")),
                },
                (build_meeting_access_condition(membership),),
            )
        case RecordType.CUSTOMER:
            return Source(Customer, {"title": Customer.name, "detail": Customer.contact_name})
        case RecordType.LEAD:
            return Source(Lead, {"title": Lead.name, "detail": Lead.company, "status": Lead.stage})
        case RecordType.DEAL:
            return Source(
                Deal, {"title": Deal.title, "detail": Deal.customer_name, "status": Deal.stage}
            )
        case RecordType.QUOTATION:
            is_expired = and_(
                col(Quotation.status) == QuotationStatus.SENT, col(Quotation.valid_until) < today
            )
            return _get_billing_source(Quotation, derived_status=(is_expired, "expired"))
        case RecordType.INVOICE:
            return _get_billing_source(
                Invoice, derived_status=(build_overdue_condition(today), "overdue")
            )
        case RecordType.INVENTORY_ITEM:
            return Source(
                InventoryItem,
                {
                    "title": InventoryItem.name,
                    "detail": InventoryItem.sku,
                    "status": case((col(InventoryItem.is_archived), "archived")),
                },
            )
        case RecordType.DOCUMENT:
            return Source(
                Document,
                {"title": DOCUMENT_NAME, "user_id": Document.created_by},
                (col(Document.trashed_at).is_(None),),
            )


def _get_billing_source(
    model: type[Quotation | Invoice], *, derived_status: tuple[ColumnElement[bool], str]
) -> Source:
    return Source(
        model,
        {
            "title": model.customer_name,
            "detail": func.coalesce(model.number, ""),
            "status": case(derived_status, else_=cast(model.status, String)),
            "amount": model.total,
        },
    )
