from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, Instant, PatchRequest, RequiredText, Text
from crewlane.meetings.models import Rsvp
from crewlane.tickets.models import TicketStatus
from crewlane.tickets.schemas import TicketTitle

MAX_INVITEE_COUNT = 100
MAX_NOTES_LENGTH = 20_000
MAX_MEETING_DURATION = timedelta(days=14)

MeetingTitle = Annotated[RequiredText, Field(max_length=200)]
Agenda = Annotated[list[Annotated[RequiredText, Field(max_length=500)]], Field(max_length=50)]
InviteeIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_INVITEE_COUNT),
    AfterValidator(lambda user_ids: list(dict.fromkeys(user_ids))),
]
Location = Annotated[Text, Field(max_length=300)]
Notes = Annotated[Text, Field(max_length=MAX_NOTES_LENGTH)]


class MeetingCreate(ApiModel):
    client_id: UUID | None = None
    title: MeetingTitle
    starts_at: Instant
    ends_at: Instant
    agenda: Agenda
    invitee_ids: InviteeIds
    location: Location = ""
    channel_id: UUID | None = None


class MeetingUpdate(PatchRequest):
    title: MeetingTitle = OMITTED
    starts_at: Instant = OMITTED
    ends_at: Instant = OMITTED
    agenda: Agenda = OMITTED
    invitee_ids: InviteeIds = OMITTED
    location: Location = OMITTED
    channel_id: UUID | None = OMITTED
    notes: Notes = OMITTED
    base_notes: Annotated[
        Notes, Field(description="The notes that the edit began from. Later changes are kept.")
    ] = OMITTED


class RsvpRequest(ApiModel):
    rsvp: Rsvp


class InviteeResponse(ApiModel):
    user_id: UUID
    rsvp: Rsvp


class MeetingSummary(ApiModel):
    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    agenda: list[str]
    location: str
    created_by: UUID
    is_cancelled: bool
    invitees: list[InviteeResponse]


class MeetingPage(Page[MeetingSummary]):
    pass


class ActionItemCreate(ApiModel):
    client_id: UUID | None = None
    title: TicketTitle
    assignee_id: UUID | None = None


class ActionItemUpdate(PatchRequest):
    title: TicketTitle = OMITTED
    assignee_id: UUID | None = OMITTED
    is_done: bool = OMITTED


class ActionItemConversion(ApiModel):
    project_id: UUID


class LinkedTicket(ApiModel):
    id: UUID
    key: str
    status: TicketStatus


class ActionItemResponse(ApiModel):
    id: UUID
    title: str
    assignee_id: UUID | None
    is_done: bool
    ticket: LinkedTicket | None


class MeetingResponse(MeetingSummary):
    invitee_ids: list[UUID]
    channel_id: UUID | None
    notes: str
    action_items: list[ActionItemResponse]


class BookedMembers(ApiModel):
    user_ids: list[UUID]
