from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists
from sqlmodel import col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from crewlane.chat.errors import ChannelArchivedError
from crewlane.chat.models import Channel, ChannelMember, Message
from crewlane.core.errors import NotFoundError
from crewlane.workspaces.models import Membership


@dataclass(frozen=True)
class Conversation:
    """A channel with its members: what a write needs to check it and to address its events."""

    workspace_id: UUID
    id: UUID
    name: str
    is_private: bool
    is_direct: bool
    is_archived: bool
    last_message_number: int
    member_ids: list[UUID]

    @property
    def audience_ids(self) -> list[UUID] | None:
        """The `user_ids` argument of `record_event`."""
        return self.member_ids if self.is_private else None

    def is_readable_by(self, user_id: UUID) -> bool:
        return not self.is_private or user_id in self.member_ids


_IS_MEMBER_OF_CHANNEL = (
    col(ChannelMember.workspace_id) == Channel.workspace_id,
    col(ChannelMember.channel_id) == Channel.id,
)
_MEMBER_IDS = (
    select(ChannelMember.user_id)
    .where(*_IS_MEMBER_OF_CHANNEL)
    .order_by(col(ChannelMember.user_id))
    .correlate(Channel)
    .scalar_subquery()
)

CONVERSATION_COLUMNS: list[Any] = [
    Channel.workspace_id,
    Channel.id,
    Channel.name,
    Channel.is_private,
    col(Channel.direct_key).is_not(None).label("is_direct"),
    col(Channel.archived_at).is_not(None).label("is_archived"),
    Channel.last_message_number,
    func.array(_MEMBER_IDS).label("member_ids"),
]


def build_channel_access_condition(
    user_id: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Match the `Channel` rows that `user_id` may read. Admin rights open no private channel."""
    is_member = (
        exists()
        .where(*_IS_MEMBER_OF_CHANNEL, col(ChannelMember.user_id) == user_id)
        .correlate_except(ChannelMember)
    )
    return or_(~col(Channel.is_private), is_member)


_IS_REQUESTED_CHANNEL = (
    col(Channel.workspace_id) == bindparam("channel_workspace_id"),
    col(Channel.id) == bindparam("channel_id"),
)
_SELECT_CONVERSATION: Select[*tuple[Any, ...]] = Select(*CONVERSATION_COLUMNS).where(
    *_IS_REQUESTED_CHANNEL
)
_RESERVE_MESSAGE_NUMBER = (
    update(Channel)
    .where(*_IS_REQUESTED_CHANNEL)
    .values(last_message_number=Channel.last_message_number + 1)
    .returning(*CONVERSATION_COLUMNS)
)


async def get_conversation(
    session: AsyncSession, *, membership: Membership, channel_id: UUID
) -> Conversation:
    """Resolve a `channel_id` that a client sent."""
    parameters = {"channel_workspace_id": membership.workspace_id, "channel_id": channel_id}
    row = (await session.exec(_SELECT_CONVERSATION, params=parameters)).first()
    return _build_conversation(row, channel_id=channel_id, reader_id=membership.user_id)


async def get_conversation_for_update(
    session: AsyncSession, *, membership: Membership, channel_id: UUID
) -> Conversation:
    await lock_channels(session, workspace_id=membership.workspace_id, channel_ids=[channel_id])
    return await get_conversation(session, membership=membership, channel_id=channel_id)


async def reserve_message_number(
    session: AsyncSession, *, workspace_id: UUID, channel_id: UUID, author_id: UUID | None
) -> Conversation:
    """Resolve `channel_id`, with the next message's number as `last_message_number`.

    The channel row stays locked until the commit, so number order equals commit order.
    """
    parameters = {"channel_workspace_id": workspace_id, "channel_id": channel_id}
    await session.flush()
    connection = await session.connection()
    row = (await connection.execute(_RESERVE_MESSAGE_NUMBER, parameters)).first()
    return _build_conversation(row, channel_id=channel_id, reader_id=author_id)


async def lock_channels(
    session: AsyncSession, *, workspace_id: UUID, channel_ids: Collection[UUID]
) -> None:
    await session.exec(
        select(Channel.id)
        .where(Channel.workspace_id == workspace_id, col(Channel.id).in_(channel_ids))
        .order_by(col(Channel.id))
        .with_for_update(key_share=True)
    )


async def load_conversations(
    session: AsyncSession, *, workspace_id: UUID, channel_ids: Collection[UUID]
) -> dict[UUID, Conversation]:
    """Return the conversations by id, without checking anyone's access."""
    statement: Select[*tuple[Any, ...]] = Select(*CONVERSATION_COLUMNS).where(
        Channel.workspace_id == workspace_id, col(Channel.id).in_(channel_ids)
    )
    conversations = [Conversation(*row) for row in await session.exec(statement)]
    return {conversation.id: conversation for conversation in conversations}


async def get_message(
    session: AsyncSession, *, membership: Membership, message_id: UUID
) -> Message:
    """Resolve a `message_id` that a client sent. The message may be deleted."""
    message = (await session.exec(_select_message(membership, message_id))).first()
    if message is None:
        raise NotFoundError(f"message_id={message_id} is not readable by the caller")
    return message


async def get_message_for_update(
    session: AsyncSession, *, membership: Membership, message_id: UUID
) -> tuple[Message, Conversation]:
    statement = _select_message(membership, message_id).with_for_update(key_share=True, of=Message)
    message = (await session.exec(statement)).first()
    if message is None or message.deleted_at is not None:
        raise NotFoundError(f"message_id={message_id} is deleted or not readable by the caller")
    return message, await get_conversation(
        session, membership=membership, channel_id=message.channel_id
    )


def require_unarchived(conversation: Conversation) -> None:
    if conversation.is_archived:
        raise ChannelArchivedError(f"channel_id={conversation.id} is archived")


def _build_conversation(row: Any, *, channel_id: UUID, reader_id: UUID | None) -> Conversation:
    conversation = Conversation(*row) if row else None
    if conversation is None or (reader_id and not conversation.is_readable_by(reader_id)):
        raise NotFoundError(f"channel_id={channel_id} is not readable by user_id={reader_id}")
    return conversation


def _select_message(membership: Membership, message_id: UUID) -> SelectOfScalar[Message]:
    return (
        select(Message)
        .join(Channel)
        .where(
            Message.workspace_id == membership.workspace_id,
            Message.id == message_id,
            build_channel_access_condition(membership.user_id),
        )
    )
