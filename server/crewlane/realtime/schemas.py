from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from crewlane.chat.schemas import MessageResponse
from crewlane.core.schemas import ApiModel
from crewlane.events.models import EventType

SequenceNumber = Annotated[int, Field(ge=0, lt=2**53)]


class EventResponse(ApiModel):
    sequence: int
    type: EventType
    record_id: UUID
    parent_id: UUID | None
    message: MessageResponse | None = Field(description="The current record of a message event.")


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


class TypingFrame(ApiModel):
    type: Literal["typing"]
    channel_id: UUID
    thread_id: UUID | None = None


class MemberTypingFrame(TypingFrame):
    user_id: UUID


class HuddlePresenceFrame(ApiModel):
    """Keeps the participant in the huddle for as long as this socket is open."""

    type: Literal["huddle.presence"]
    participant_id: UUID | None


class HuddleSignalFrame(ApiModel):
    """A session description or ICE candidate between two participants, relayed unread."""

    type: Literal["huddle.signal"]
    sender_id: UUID
    recipient_id: UUID
    signal: str = Field(max_length=60_000)


ClientFrame = Annotated[
    PingFrame | TypingFrame | HuddlePresenceFrame | HuddleSignalFrame, Field(discriminator="type")
]


class RelayedFrame(ApiModel):
    """A frame on its way, through Redis, to the matching sockets of every API process."""

    workspace_id: UUID
    user_ids: list[UUID] | None = None
    user_session_id: UUID | None = None
    payload: str

    def is_addressed_to(self, *, user_id: UUID, user_session_id: UUID) -> bool:
        if self.user_session_id is not None:
            return user_session_id == self.user_session_id
        return self.user_ids is None or user_id in self.user_ids
