from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, String, Uuid
from sqlmodel import Field

from crewlane.core.models import WorkspaceRow
from crewlane.core.permissions import Permission


class EventType(StrEnum):
    """A `changed` event covers the creation, update and deletion of its record."""

    WORKSPACE_CHANGED = "workspace.changed"
    MEMBER_CHANGED = "member.changed"
    INVITE_CHANGED = "invite.changed"
    NOTIFICATION_CREATED = "notification.created"
    NOTIFICATION_CHANGED = "notification.changed"
    CHANNEL_CHANGED = "channel.changed"
    CHANNEL_READ = "channel.read"
    MESSAGE_CREATED = "message.created"
    MESSAGE_UPDATED = "message.updated"
    MESSAGE_DELETED = "message.deleted"
    MESSAGE_REPORT_CHANGED = "message_report.changed"
    HUDDLE_CHANGED = "huddle.changed"
    PROJECT_CHANGED = "project.changed"
    CYCLE_CHANGED = "cycle.changed"
    MODULE_CHANGED = "module.changed"
    TICKET_CHANGED = "ticket.changed"
    COMMENT_CHANGED = "comment.changed"
    MEETING_CHANGED = "meeting.changed"
    BILLING_PROFILE_CHANGED = "billing_profile.changed"
    CUSTOMER_CHANGED = "customer.changed"
    LEAD_CHANGED = "lead.changed"
    DEAL_CHANGED = "deal.changed"
    QUOTATION_CHANGED = "quotation.changed"
    INVOICE_CHANGED = "invoice.changed"
    INVENTORY_CHANGED = "inventory.changed"
    DOCUMENT_CHANGED = "document.changed"
    IMPORT_CHANGED = "import.changed"


class EventCounter(WorkspaceRow, table=True):
    __tablename__ = "event_counters"

    last_sequence: int = Field(default=0, sa_type=BigInteger)


class Event(WorkspaceRow, table=True):
    """Ids and audience only. Content is loaded at delivery, so deleted text is never replayed."""

    __tablename__ = "events"

    sequence: int = Field(primary_key=True, sa_type=BigInteger)
    type: EventType = Field(sa_type=String)
    record_id: UUID
    parent_id: UUID | None
    audience_user_ids: list[UUID] | None = Field(sa_type=ARRAY(Uuid))
    audience_permission: Permission | None = Field(sa_type=String)
    created_at: datetime
