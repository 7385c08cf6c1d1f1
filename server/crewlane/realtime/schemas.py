from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from crewlane.core.schemas import ApiModel
from crewlane.events.models import EventType

SequenceNumber = Annotated[int, Field(ge=0, lt=2**53)]


class EventResponse(ApiModel):
    sequence: int
    type: EventType
    record_id: UUID
    parent_id: UUID | None


class EventBatch(ApiModel):
    """The poll's response, and the socket's `events` frame."""

    type: Literal["events"] = "events"
    items: list[EventResponse]
    last_sequence: int
    has_more: bool = False
    is_reset: bool = Field(
        default=False, description="The cursor is absent or outside the log: refetch everything."
    )


class AuthenticateFrame(ApiModel):
    token: str = Field(repr=False)
    workspace_id: UUID
    after_sequence: SequenceNumber | None = None


class PingFrame(ApiModel):
    type: Literal["ping"]


class PongFrame(ApiModel):
    type: Literal["pong"] = "pong"
