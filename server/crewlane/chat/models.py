from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, String, UniqueConstraint, Uuid, text
from sqlmodel import Field

from crewlane.core.models import (
    WorkspaceRecord,
    WorkspaceRow,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)
from crewlane.core.record_types import RecordType


class MessageKind(StrEnum):
    TEXT = "text"
    HUDDLE = "huddle"


class Channel(WorkspaceRecord, table=True):
    """A named channel, or a direct conversation, which is private and has no name."""

    __tablename__ = "channels"
    __table_args__ = (
        create_member_foreign_key("created_by"),
        UniqueConstraint("workspace_id", "direct_key"),
        Index(
            "uq_channels_name",
            "workspace_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("direct_key IS NULL"),
        ),
    )

    name: str
    topic: str = ""
    is_private: bool
    # The sorted member ids of a direct conversation, so that the same people have only one.
    direct_key: str | None = None
    created_by: UUID
    archived_at: datetime | None = None
    last_message_number: int = 0


class ChannelMember(WorkspaceRow, table=True):
    """A member of a private channel. A public channel has no rows: it is open to everyone."""

    __tablename__ = "channel_members"
    __table_args__ = (
        create_record_foreign_key("channel_id", "channels", on_delete="CASCADE"),
        create_member_foreign_key("user_id"),
        Index("ix_channel_members_user", "workspace_id", "user_id"),
    )

    channel_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)


class ChannelReadState(WorkspaceRow, table=True):
    __tablename__ = "channel_read_states"
    __table_args__ = (
        create_record_foreign_key("channel_id", "channels", on_delete="CASCADE"),
        create_member_foreign_key("user_id"),
    )

    channel_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    last_read_number: int = 0
    is_muted: bool = False


class Message(WorkspaceRecord, table=True):
    """A deleted message keeps its row, without content, so that its thread stays reachable."""

    __tablename__ = "messages"
    __table_args__ = (
        create_record_foreign_key("channel_id", "channels", on_delete="CASCADE"),
        create_record_foreign_key("thread_id", "messages", on_delete="CASCADE"),
        create_member_foreign_key("author_id"),
        UniqueConstraint("workspace_id", "channel_id", "number"),
        UniqueConstraint("workspace_id", "author_id", "client_id"),
        Index(
            "ix_messages_thread",
            "workspace_id",
            "thread_id",
            "number",
            postgresql_where=text("thread_id IS NOT NULL"),
        ),
    )

    channel_id: UUID
    # Increases in commit order within the channel. It can have gaps.
    number: int
    # Increases with every change, so that a client can discard an outdated copy.
    version: int = 1
    # The message that this one replies to.
    thread_id: UUID | None = None
    # None for a message that the server posted.
    author_id: UUID | None
    client_id: UUID
    kind: MessageKind = Field(default=MessageKind.TEXT, sa_type=create_enum_type(MessageKind))
    # A mention is written `<@user id>`, so that no name is stored.
    body: str
    attachment_count: int = 0
    card_type: RecordType | None = Field(default=None, sa_type=String)
    card_id: UUID | None = None
    huddle_duration_seconds: int | None = None
    reply_count: int = 0
    # Pydantic copies a default. `default_factory=list` parses the signature of `list` for each row.
    reply_user_ids: list[UUID] = Field(default=[], sa_type=ARRAY(Uuid))
    last_reply_at: datetime | None = None
    edited_at: datetime | None = None
    deleted_at: datetime | None = None


class MessageAttachment(WorkspaceRow, table=True):
    __tablename__ = "message_attachments"
    __table_args__ = (
        create_record_foreign_key("message_id", "messages", on_delete="CASCADE"),
        create_record_foreign_key("file_id", "file_assets", on_delete="CASCADE"),
        Index("ix_message_attachments_file", "workspace_id", "file_id"),
        Index(
            "ix_message_attachments_channel",
            "workspace_id",
            "channel_id",
            "message_number",
            "position",
        ),
    )

    message_id: UUID = Field(primary_key=True)
    position: int = Field(primary_key=True)
    file_id: UUID
    # Copied from the message, so that one index serves a channel's file list.
    channel_id: UUID
    message_number: int


class MessageMention(WorkspaceRow, table=True):
    """A mention outside a thread, which counts towards the channel's mention badge."""

    __tablename__ = "message_mentions"
    __table_args__ = (
        create_record_foreign_key("message_id", "messages", on_delete="CASCADE"),
        create_member_foreign_key("user_id"),
        Index(
            "ix_message_mentions_unread", "workspace_id", "user_id", "channel_id", "message_number"
        ),
    )

    message_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    # Copied from the message, so that one index serves the count.
    channel_id: UUID
    message_number: int


class Reaction(WorkspaceRow, table=True):
    __tablename__ = "reactions"
    __table_args__ = (
        create_record_foreign_key("message_id", "messages", on_delete="CASCADE"),
        create_member_foreign_key("user_id"),
    )

    message_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    emoji: str = Field(primary_key=True)
    created_at: datetime


class MemberBlock(WorkspaceRow, table=True):
    __tablename__ = "member_blocks"
    __table_args__ = (
        create_member_foreign_key("user_id"),
        create_member_foreign_key("blocked_user_id"),
    )

    user_id: UUID = Field(primary_key=True)
    blocked_user_id: UUID = Field(primary_key=True)
