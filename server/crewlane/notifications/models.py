from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, String, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from crewlane.core.models import WorkspaceRecord, WorkspaceRow, create_member_foreign_key
from crewlane.core.record_types import RecordType


class NotificationKind(StrEnum):
    MENTION = "mention"
    REPLY = "reply"
    DIRECT_MESSAGE = "direct_message"
    MESSAGE_REPORTED = "message_reported"
    TICKET_ASSIGNED = "ticket_assigned"
    TICKET_COMMENTED = "ticket_commented"
    MEETING_INVITATION = "meeting_invitation"
    MEETING_REMINDER = "meeting_reminder"
    FOLLOW_UP_DUE = "follow_up_due"
    SIGNATURE_RESPONSE = "signature_response"
    PAYMENT_REPORTED = "payment_reported"
    INVOICE_OVERDUE = "invoice_overdue"
    STOCK_LOW = "stock_low"


class Notification(WorkspaceRecord, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        create_member_foreign_key("recipient_id"),
        create_member_foreign_key("actor_id"),
        UniqueConstraint("workspace_id", "recipient_id", "deduplication_key"),
        Index("ix_notifications_inbox", "workspace_id", "recipient_id", "created_at", "id"),
        Index("ix_notifications_record", "workspace_id", "record_id"),
        Index(
            "ix_notifications_unread",
            "recipient_id",
            "workspace_id",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(
            "ix_notifications_mail_due",
            "mail_due_at",
            postgresql_where=text("mail_due_at IS NOT NULL"),
        ),
    )

    recipient_id: UUID
    kind: NotificationKind = Field(sa_type=String)
    # The actor's name is joined when the row is read, so it is anonymised with the account.
    actor_id: UUID | None
    title: str
    body: str
    record_type: RecordType = Field(sa_type=String)
    record_id: UUID
    parent_id: UUID | None
    deduplication_key: str | None
    read_at: datetime | None = None
    mail_due_at: datetime | None = None


class NotificationPreferences(WorkspaceRow, table=True):
    __tablename__ = "notification_preferences"
    __table_args__ = (create_member_foreign_key("user_id"),)

    user_id: UUID = Field(primary_key=True)
    muted_kinds: list[NotificationKind] = Field(default_factory=list, sa_type=ARRAY(String))
    is_mail_enabled: bool = True


class PushToken(SQLModel, table=True):
    __tablename__ = "push_tokens"

    token: str = Field(primary_key=True)
    user_session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", index=True)
