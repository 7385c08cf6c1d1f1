from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Index, String
from sqlmodel import Field, Relationship, and_, text

from crewlane.core.models import (
    WorkspaceRecord,
    WorkspaceRow,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)


class Rsvp(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class MeetingInvitee(WorkspaceRow, table=True):
    __tablename__ = "meeting_invitees"
    __table_args__ = (
        create_record_foreign_key("meeting_id", "meetings", on_delete="CASCADE"),
        create_member_foreign_key("user_id"),
    )

    meeting_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    position: int
    rsvp: Rsvp = Field(sa_type=create_enum_type(Rsvp))


class Meeting(WorkspaceRecord, table=True):
    __tablename__ = "meetings"
    __table_args__ = (
        create_member_foreign_key("created_by"),
        create_record_foreign_key("channel_id", "channels", on_delete="SET NULL"),
        CheckConstraint("starts_at < ends_at", name="times"),
        Index("ix_meetings_starts_at", "workspace_id", "starts_at", "id"),
        Index(
            "ix_meetings_reminder",
            "reminder_due_at",
            postgresql_where=text("reminder_due_at IS NOT NULL"),
        ),
    )

    title: str
    starts_at: datetime
    ends_at: datetime
    agenda: list[str] = Field(sa_type=ARRAY(String))
    location: str = ""
    channel_id: UUID | None = None
    notes: str = ""
    # The organiser.
    created_by: UUID
    # The iCalendar SEQUENCE, by which a calendar app knows the newest version.
    revision: int = 0
    is_cancelled: bool = False
    reminder_due_at: datetime | None = None

    invitees: list[MeetingInvitee] = Relationship(
        cascade_delete=True,
        sa_relationship_kwargs={"lazy": "selectin", "order_by": "MeetingInvitee.position"},
    )

    @property
    def invitee_ids(self) -> list[UUID]:
        return [invitee.user_id for invitee in self.invitees]


class ActionItem(WorkspaceRecord, table=True):
    __tablename__ = "action_items"
    __table_args__ = (
        create_record_foreign_key("meeting_id", "meetings", on_delete="CASCADE"),
        create_record_foreign_key("ticket_id", "tickets", on_delete="SET NULL"),
        create_member_foreign_key("assignee_id"),
        Index("ix_action_items_meeting", "workspace_id", "meeting_id"),
        Index("ix_action_items_ticket", "workspace_id", "ticket_id"),
    )

    meeting_id: UUID
    title: str
    assignee_id: UUID | None
    is_done: bool = False
    ticket_id: UUID | None = None


IS_INVITEE_OF_MEETING = and_(
    MeetingInvitee.workspace_id == Meeting.workspace_id, MeetingInvitee.meeting_id == Meeting.id
)
