"""What happens in chat when a member leaves the workspace or deletes their account."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation, load_conversations
from crewlane.chat.editing import erase_messages
from crewlane.chat.events import record_channel_change
from crewlane.chat.models import Channel, ChannelMember, Message, MessageMention
from crewlane.chat.threads import get_thread_root_for_update, refresh_thread_summary


async def remove_member_from_chat(
    session: AsyncSession, *, workspace_id: UUID, user_id: UUID
) -> None:
    """End the private channel memberships, so that a later invite does not restore them.

    Direct conversations keep the member, since the others know a conversation by its people.
    """
    named_channel_ids = select(Channel.id).where(
        Channel.workspace_id == workspace_id, col(Channel.direct_key).is_(None)
    )
    left_channels = await session.exec(
        delete(ChannelMember)
        .where(
            col(ChannelMember.workspace_id) == workspace_id,
            col(ChannelMember.user_id) == user_id,
            col(ChannelMember.channel_id).in_(named_channel_ids),
        )
        .returning(col(ChannelMember.channel_id))
    )
    conversations = await load_conversations(
        session, workspace_id=workspace_id, channel_ids=set(left_channels.scalars())
    )
    for conversation in conversations.values():
        if conversation.member_ids:
            record_channel_change(session, conversation=conversation)
        else:
            await _release_channel_name(session, conversation=conversation)
    await session.exec(
        delete(MessageMention).where(
            col(MessageMention.workspace_id) == workspace_id, col(MessageMention.user_id) == user_id
        )
    )


async def erase_messages_of_member(
    session: AsyncSession, *, workspace_id: UUID, user_id: UUID
) -> None:
    """Delete every message of the member, with one event for each channel."""
    is_own_message = col(Message.author_id) == user_id
    statement = (
        select(Message.channel_id, Message.thread_id)
        .where(Message.workspace_id == workspace_id, is_own_message)
        .distinct()
    )
    locations = (await session.exec(statement)).all()
    conversations = await load_conversations(
        session, workspace_id=workspace_id, channel_ids={channel_id for channel_id, _ in locations}
    )
    await erase_messages(session, is_own_message, workspace_id=workspace_id)
    for channel_id, thread_id in locations:
        if thread_id is not None:
            root = await get_thread_root_for_update(
                session, conversation=conversations[channel_id], thread_id=thread_id
            )
            await refresh_thread_summary(session, root=root)
            root.version += 1
    for conversation in conversations.values():
        record_channel_change(session, conversation=conversation)


async def _release_channel_name(session: AsyncSession, *, conversation: Conversation) -> None:
    """Nobody can read or rename a private channel without members, so it must not hold a name."""
    key = {"workspace_id": conversation.workspace_id, "id": conversation.id}
    channel = await session.get_one(Channel, key)
    channel.name = channel.id.hex
