from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from crewlane.core.clock import get_current_time
from crewlane.core.models import (
    WorkspaceRecord,
    create_member_foreign_key,
    create_record_foreign_key,
)


class Huddle(WorkspaceRecord, table=True):
    """A call in a channel. Its id names the room, and `created_at` is its start."""

    __tablename__ = "huddles"
    __table_args__ = (
        create_record_foreign_key("channel_id", "channels", on_delete="CASCADE"),
        create_record_foreign_key("message_id", "messages", on_delete="CASCADE"),
        create_member_foreign_key("started_by"),
        UniqueConstraint("workspace_id", "message_id"),
        Index(
            "uq_huddles_live",
            "workspace_id",
            "channel_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    channel_id: UUID
    # The huddle's line in the conversation.
    message_id: UUID
    started_by: UUID
    ended_at: datetime | None = None


class HuddleParticipant(WorkspaceRecord, table=True):
    """One device in a live huddle. Rejoining gives a new id, so that peers connect anew."""

    __tablename__ = "huddle_participants"
    __table_args__ = (
        create_record_foreign_key("huddle_id", "huddles", on_delete="CASCADE"),
        create_member_foreign_key("user_id"),
        UniqueConstraint("workspace_id", "huddle_id", "user_id"),
    )

    huddle_id: UUID
    user_id: UUID
    # Signalling is accepted from, and delivered to, this sign-in alone.
    user_session_id: UUID
    is_muted: bool
    is_camera_on: bool = False
    last_seen_at: datetime = Field(default_factory=get_current_time)
