from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, CalendarDate, PatchRequest, RequiredText, Text
from crewlane.files.schemas import FileAssetResponse
from crewlane.tickets.models import TicketPriority, TicketStatus

TicketTitle = Annotated[RequiredText, Field(max_length=200)]
TicketDescription = Annotated[Text, Field(max_length=20_000)]
TicketPoints = Annotated[int, Field(ge=0, le=21)]
CommentBody = Annotated[RequiredText, Field(max_length=4000)]


class TicketCreate(ApiModel):
    client_id: UUID
    title: TicketTitle
    description: TicketDescription = ""
    status: TicketStatus = TicketStatus.BACKLOG
    priority: TicketPriority = TicketPriority.NONE
    points: TicketPoints = 0
    assignee_id: UUID | None = None
    cycle_id: UUID | None = None
    module_id: UUID | None = None
    due_date: CalendarDate | None = None
    source_message_id: UUID | None = None


class TicketUpdate(PatchRequest):
    client_id: UUID
    title: TicketTitle = OMITTED
    description: TicketDescription = OMITTED
    status: TicketStatus = OMITTED
    priority: TicketPriority = OMITTED
    points: TicketPoints = OMITTED
    assignee_id: UUID | None = OMITTED
    cycle_id: UUID | None = OMITTED
    module_id: UUID | None = OMITTED
    due_date: CalendarDate | None = OMITTED
    previous_ticket_id: Annotated[
        UUID | None, Field(description="The card above the new position, or null for the top.")
    ] = OMITTED


class TicketSummary(ApiModel):
    id: UUID
    project_id: UUID
    number: int
    title: str
    status: TicketStatus
    priority: TicketPriority
    points: int
    assignee_id: UUID | None
    cycle_id: UUID | None
    module_id: UUID | None
    due_date: date | None
    completed_at: datetime | None
    sort_key: float


class TicketResponse(TicketSummary):
    description: str
    created_by: UUID
    created_at: datetime


class TicketSourceMessage(ApiModel):
    id: UUID
    channel_id: UUID


class TicketDetails(TicketResponse):
    source_message: TicketSourceMessage | None
    attachments: list[FileAssetResponse]
    comment_count: int


class TicketPage(Page[TicketSummary]):
    pass


@dataclass(frozen=True)
class TicketFilter:
    cycle_id: UUID | None
    module_id: UUID | None
    assignee_id: UUID | None


class BoardColumn(TicketPage):
    status: TicketStatus
    ticket_count: int
    points: int


class BoardResponse(ApiModel):
    columns: list[BoardColumn]


class TicketField(StrEnum):
    TITLE = "title"
    DESCRIPTION = "description"
    STATUS = "status"
    PRIORITY = "priority"
    POINTS = "points"
    ASSIGNEE_ID = "assigneeId"
    CYCLE_ID = "cycleId"
    MODULE_ID = "moduleId"
    DUE_DATE = "dueDate"


class TicketFieldChange(ApiModel):
    field: TicketField
    old_value: str | None
    new_value: str | None


class TicketEditResponse(ApiModel):
    id: UUID
    author_id: UUID
    changes: list[TicketFieldChange]
    created_at: datetime


class TicketEditPage(Page[TicketEditResponse]):
    pass


class TicketAttachmentCreate(ApiModel):
    file_id: UUID


class CommentUpdate(ApiModel):
    body: CommentBody


class CommentCreate(CommentUpdate):
    client_id: UUID


class CommentResponse(ApiModel):
    id: UUID
    ticket_id: UUID
    author_id: UUID
    body: str
    created_at: datetime
    edited_at: datetime | None


class CommentPage(Page[CommentResponse]):
    pass


class BurndownDay(ApiModel):
    date: date
    remaining_points: int


class AssigneeProgress(ApiModel):
    assignee_id: UUID | None
    ticket_count: int


class CycleFigures(ApiModel):
    total_points: int
    completed_points: int
    remaining_points: int
    ticket_count: int
    completed_ticket_count: int
    burndown: Annotated[list[BurndownDay], Field(description="The cycle's days up to today.")]
    completed_by_assignee: list[AssigneeProgress]


class CycleProgress(CycleFigures):
    open_ticket_count: Annotated[
        int, Field(description="The unfinished tickets that are in the cycle now.")
    ]


class CarryOverRequest(ApiModel):
    cycle_id: Annotated[UUID | None, Field(description="The receiving cycle, or null for none.")]


class CarryOverResponse(ApiModel):
    ticket_count: int
