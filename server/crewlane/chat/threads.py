from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation
from crewlane.chat.models import Message
from crewlane.core.errors import NotFoundError


async def get_thread_root_for_update(
    session: AsyncSession, *, conversation: Conversation, thread_id: UUID
) -> Message:
    statement = select(Message).where(
        Message.workspace_id == conversation.workspace_id,
        Message.id == thread_id,
        Message.channel_id == conversation.id,
        col(Message.thread_id).is_(None),
    )
    root = (await session.exec(statement.with_for_update(key_share=True))).first()
    if root is None:
        raise NotFoundError(
            f"thread_id={thread_id} starts no thread in channel_id={conversation.id}"
        )
    return root


async def refresh_thread_summary(session: AsyncSession, *, root: Message) -> None:
    """Recount the replies of `root`, whose row the caller has locked."""
    statement = (
        select(Message.author_id, func.count(), func.max(Message.created_at))
        .where(
            Message.workspace_id == root.workspace_id,
            Message.thread_id == root.id,
            col(Message.deleted_at).is_(None),
        )
        .group_by(col(Message.author_id))
        .order_by(func.min(Message.number))
    )
    authors = (await session.exec(statement)).all()
    root.reply_user_ids = [author_id for author_id, _, _ in authors if author_id]
    root.reply_count = sum(reply_count for _, reply_count, _ in authors)
    root.last_reply_at = max((replied_at for _, _, replied_at in authors), default=None)
