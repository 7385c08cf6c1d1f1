"""A member's own read position and mute setting in each channel."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_conversation, get_message
from crewlane.chat.models import ChannelReadState, Message
from crewlane.chat.notifications import mark_message_notifications_read
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.workspaces.models import Membership

PRIMARY_KEY_COLUMNS = ["workspace_id", "channel_id", "user_id"]


async def mark_channel_read(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, last_read_number: int
) -> None:
    """The position only advances, so a late request from another device changes nothing."""
    conversation = await get_conversation(session, membership=membership, channel_id=channel_id)
    number = min(last_read_number, conversation.last_message_number)
    await session.exec(
        insert(ChannelReadState)
        .values(
            workspace_id=membership.workspace_id,
            channel_id=channel_id,
            user_id=membership.user_id,
            last_read_number=number,
        )
        .on_conflict_do_update(
            index_elements=PRIMARY_KEY_COLUMNS,
            set_={"last_read_number": func.greatest(ChannelReadState.last_read_number, number)},
        )
    )
    await mark_message_notifications_read(
        session,
        col(Message.channel_id) == channel_id,
        col(Message.thread_id).is_(None),
        col(Message.number) <= number,
        membership=membership,
    )
    _record_read_state_change(session, membership=membership, channel_id=channel_id)


async def mark_thread_read(
    session: AsyncSession, *, membership: Membership, thread_id: UUID
) -> None:
    await get_message(session, membership=membership, message_id=thread_id)
    await mark_message_notifications_read(
        session, col(Message.thread_id) == thread_id, membership=membership
    )


async def set_channel_muted(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, is_muted: bool
) -> None:
    await get_conversation(session, membership=membership, channel_id=channel_id)
    await session.exec(
        insert(ChannelReadState)
        .values(
            workspace_id=membership.workspace_id,
            channel_id=channel_id,
            user_id=membership.user_id,
            is_muted=is_muted,
        )
        .on_conflict_do_update(index_elements=PRIMARY_KEY_COLUMNS, set_={"is_muted": is_muted})
    )
    _record_read_state_change(session, membership=membership, channel_id=channel_id)


def _record_read_state_change(
    session: AsyncSession, *, membership: Membership, channel_id: UUID
) -> None:
    record_event(
        session,
        EventType.CHANNEL_READ,
        workspace_id=membership.workspace_id,
        record_id=channel_id,
        user_ids=[membership.user_id],
    )
