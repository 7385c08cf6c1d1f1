from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from crewlane.chat.emojis import normalize_emoji
from crewlane.chat.models import MessageKind
from crewlane.core.pagination import Page
from crewlane.core.record_types import RecordType
from crewlane.core.schemas import OMITTED, ApiModel, PatchRequest, RequiredText, Text
from crewlane.files.schemas import FileAssetResponse


def normalize_channel_name(name: str) -> str:
    normalized_name = " ".join(name.lstrip("#").split())
    if not normalized_name:
        raise ValueError("Enter a name after the #.")
    return normalized_name


ChannelName = Annotated[RequiredText, Field(max_length=40), AfterValidator(normalize_channel_name)]
ChannelTopic = Annotated[Text, Field(max_length=250)]
MessageBody = Annotated[Text, Field(max_length=4000)]
MessageNumber = Annotated[int, Field(ge=0, le=2_000_000_000)]
Emoji = Annotated[RequiredText, Field(max_length=32), AfterValidator(normalize_emoji)]


class ChannelCreate(ApiModel):
    name: ChannelName
    topic: ChannelTopic = ""
    is_private: bool = False
    member_ids: list[UUID] = Field(default=[], max_length=500)


class ChannelUpdate(PatchRequest):
    name: ChannelName = OMITTED
    topic: ChannelTopic = OMITTED
    is_private: bool = OMITTED
    is_archived: bool = OMITTED


class ChannelMembersCreate(ApiModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=500)


class DirectConversationCreate(ApiModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=7, description="Without the caller.")


class ReadPositionUpdate(ApiModel):
    last_read_number: MessageNumber


class MuteUpdate(ApiModel):
    is_muted: bool


class MessagePreview(ApiModel):
    id: UUID
    number: int
    author_id: UUID | None
    kind: MessageKind
    body: str
    attachment_name: str | None
    card_type: RecordType | None
    created_at: datetime


class ChannelResponse(ApiModel):
    id: UUID
    name: str
    topic: str
    is_private: bool
    is_direct: bool
    is_archived: bool
    member_ids: list[UUID] = Field(description="Empty for a public channel, which has everyone.")
    created_at: datetime
    is_muted: bool
    last_read_number: int
    unread_count: int = Field(description="Counted up to 100.")
    mention_count: int
    last_message: MessagePreview | None


class ChannelPage(Page[ChannelResponse]):
    pass


class MessageCreate(ApiModel):
    client_id: UUID
    body: MessageBody = ""
    attachment_ids: list[UUID] = Field(default=[], max_length=10)
    thread_id: UUID | None = None


class MessageUpdate(ApiModel):
    body: MessageBody


class ReactionCreate(ApiModel):
    emoji: Emoji


class ReactionResponse(ApiModel):
    emoji: str
    user_ids: list[UUID]


class MessageResponse(ApiModel):
    id: UUID
    channel_id: UUID
    thread_id: UUID | None
    number: int
    version: int
    client_id: UUID
    author_id: UUID | None
    kind: MessageKind
    body: str
    attachments: list[FileAssetResponse] = Field(default_factory=list)
    reactions: list[ReactionResponse] = Field(default_factory=list)
    card_type: RecordType | None
    card_id: UUID | None
    huddle_duration_seconds: int | None
    reply_count: int
    reply_user_ids: list[UUID]
    last_reply_at: datetime | None
    created_at: datetime
    edited_at: datetime | None
    deleted_at: datetime | None


class MessagePage(Page[MessageResponse]):
    """Newest first. `nextCursor` leads to older messages."""

    has_newer: bool = Field(description="Whether more follow a page requested with `afterNumber`.")


class ChannelFileResponse(ApiModel):
    message_id: UUID
    file: FileAssetResponse


class ChannelFilePage(Page[ChannelFileResponse]):
    pass


class BlockResponse(ApiModel):
    blocked_user_id: UUID


class BlockPage(Page[BlockResponse]):
    pass
