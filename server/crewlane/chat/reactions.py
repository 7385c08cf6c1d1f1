from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_message_for_update, require_unarchived
from crewlane.chat.errors import TooManyReactionsError
from crewlane.chat.events import record_message_update
from crewlane.chat.models import Message, Reaction
from crewlane.chat.posting import require_open_conversation
from crewlane.core.clock import get_current_time
from crewlane.workspaces.models import Membership

MAX_EMOJI_COUNT = 30


async def add_reaction(
    session: AsyncSession, *, membership: Membership, message_id: UUID, emoji: str
) -> Message:
    message, conversation = await get_message_for_update(
        session, membership=membership, message_id=message_id
    )
    await require_open_conversation(session, membership=membership, conversation=conversation)
    used_emojis = (
        select(Reaction.emoji)
        .where(Reaction.workspace_id == message.workspace_id, Reaction.message_id == message_id)
        .distinct()
    )
    if len({emoji, *await session.exec(used_emojis)}) > MAX_EMOJI_COUNT:
        raise TooManyReactionsError(
            f"message_id={message_id} has MAX_EMOJI_COUNT={MAX_EMOJI_COUNT} emojis"
        )
    await session.exec(
        insert(Reaction)
        .values(
            workspace_id=message.workspace_id,
            message_id=message_id,
            user_id=membership.user_id,
            emoji=emoji,
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing()
    )
    record_message_update(session, message=message, conversation=conversation)
    return message


async def remove_reaction(
    session: AsyncSession, *, membership: Membership, message_id: UUID, emoji: str
) -> Message:
    message, conversation = await get_message_for_update(
        session, membership=membership, message_id=message_id
    )
    require_unarchived(conversation)
    await session.exec(
        delete(Reaction).where(
            col(Reaction.workspace_id) == message.workspace_id,
            col(Reaction.message_id) == message_id,
            col(Reaction.user_id) == membership.user_id,
            col(Reaction.emoji) == emoji,
        )
    )
    record_message_update(session, message=message, conversation=conversation)
    return message
