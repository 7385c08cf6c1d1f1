from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation
from crewlane.chat.models import Message, MessageMention
from crewlane.notifications.mentions import find_mentioned_ids
from crewlane.workspaces.access import list_active_memberships


async def store_mentions(
    session: AsyncSession, *, message: Message, conversation: Conversation
) -> list[UUID]:
    """Return the mentioned members who can read `message`. Any other mention is only text."""
    reader_ids = {
        user_id
        for user_id in find_mentioned_ids(message.body)
        if user_id != message.author_id and conversation.is_readable_by(user_id)
    }
    if not reader_ids:
        return []
    members = await list_active_memberships(
        session, workspace_id=message.workspace_id, user_ids=reader_ids
    )
    if message.thread_id is None:
        session.add_all(
            MessageMention(
                workspace_id=message.workspace_id,
                message_id=message.id,
                user_id=member.user_id,
                channel_id=message.channel_id,
                message_number=message.number,
            )
            for member in members
        )
    return [member.user_id for member in members]
