"""Adds messages to channels. Other domains post through these functions too."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import (
    Conversation,
    get_message,
    require_unarchived,
    reserve_message_number,
)
from crewlane.chat.blocks import require_no_block
from crewlane.chat.errors import EmptyMessageError
from crewlane.chat.events import record_message_event, record_message_update
from crewlane.chat.mentions import store_mentions
from crewlane.chat.models import Message, MessageAttachment, MessageKind
from crewlane.chat.notifications import (
    notify_direct_recipients,
    notify_mentioned_members,
    notify_thread_participants,
)
from crewlane.chat.schemas import MessageCreate
from crewlane.chat.threads import get_thread_root_for_update, refresh_thread_summary
from crewlane.core.record_types import RecordType
from crewlane.events.models import EventType
from crewlane.files.models import FileAsset
from crewlane.files.service import get_own_uploads
from crewlane.workspaces.models import Membership

_INSERT_MESSAGE = (
    insert(Message)
    .on_conflict_do_nothing(index_elements=["workspace_id", "author_id", "client_id"])
    .returning(col(Message.id))
)


@dataclass(frozen=True)
class MessageContent:
    """What to post. The caller has checked the author's access to `files` and to the card."""

    client_id: UUID = field(default_factory=uuid4)
    kind: MessageKind = MessageKind.TEXT
    body: str = ""
    files: Sequence[FileAsset] = ()
    thread_id: UUID | None = None
    card_type: RecordType | None = None
    card_id: UUID | None = None


async def create_message(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, request: MessageCreate
) -> Message:
    if not request.body and not request.attachment_ids:
        raise EmptyMessageError("body and attachment_ids are both empty")
    files: list[FileAsset] = []
    if request.attachment_ids:
        # The uploads of a repeated request are gone if its message was deleted meanwhile.
        if sent_message := await _find_sent_message(
            session, membership=membership, client_id=request.client_id
        ):
            return sent_message
        files = await get_own_uploads(
            session, membership=membership, file_ids=request.attachment_ids
        )
    content = MessageContent(
        client_id=request.client_id, body=request.body, files=files, thread_id=request.thread_id
    )
    return await post_message(
        session, membership=membership, channel_id=channel_id, content=content
    )


async def post_message(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, content: MessageContent
) -> Message:
    """Post as the member. A repeated `content.client_id` returns the first message."""
    conversation = await reserve_message_number(
        session,
        workspace_id=membership.workspace_id,
        channel_id=channel_id,
        author_id=membership.user_id,
    )
    root = (
        await get_thread_root_for_update(
            session, conversation=conversation, thread_id=content.thread_id
        )
        if content.thread_id
        else None
    )
    message = _build_message(conversation, author_id=membership.user_id, content=content)
    is_inserted = await _insert_message(session, message=message)
    if not is_inserted and (
        sent_message := await _find_sent_message(
            session, membership=membership, client_id=content.client_id
        )
    ):
        return sent_message
    # Checked after the insert, so that a repeated request succeeds in a channel archived since.
    await require_open_conversation(session, membership=membership, conversation=conversation)

    _attach_files(session, message=message, files=content.files)
    record_message_event(
        session, EventType.MESSAGE_CREATED, message=message, conversation=conversation
    )
    mentioned_ids = await store_mentions(session, message=message, conversation=conversation)
    await notify_mentioned_members(
        session, message=message, conversation=conversation, user_ids=mentioned_ids
    )
    if root is not None:
        await refresh_thread_summary(session, root=root)
        record_message_update(session, message=root, conversation=conversation)
        await notify_thread_participants(
            session, reply=message, root=root, conversation=conversation
        )
    if conversation.is_direct:
        await notify_direct_recipients(session, message=message, conversation=conversation)
    return message


async def post_record_card(
    session: AsyncSession,
    *,
    workspace_id: UUID,
    channel_id: UUID,
    record_type: RecordType,
    record_id: UUID,
    body: str,
) -> None:
    """Post a card without an author, unless the channel is archived.

    Every reader of the channel sees `body`, so it must hold no name or amount from the record.
    """
    conversation = await reserve_message_number(
        session, workspace_id=workspace_id, channel_id=channel_id, author_id=None
    )
    if conversation.is_archived:
        return
    content = MessageContent(body=body, card_type=record_type, card_id=record_id)
    message = _build_message(conversation, author_id=None, content=content)
    await _insert_message(session, message=message)
    record_message_event(
        session, EventType.MESSAGE_CREATED, message=message, conversation=conversation
    )


async def require_open_conversation(
    session: AsyncSession, *, membership: Membership, conversation: Conversation
) -> None:
    require_unarchived(conversation)
    if conversation.is_direct and len(conversation.member_ids) == 2:
        await require_no_block(session, membership=membership, user_ids=conversation.member_ids)


def _build_message(
    conversation: Conversation, *, author_id: UUID | None, content: MessageContent
) -> Message:
    return Message(
        workspace_id=conversation.workspace_id,
        channel_id=conversation.id,
        number=conversation.last_message_number,
        author_id=author_id,
        client_id=content.client_id,
        kind=content.kind,
        body=content.body,
        attachment_count=len(content.files),
        thread_id=content.thread_id,
        card_type=content.card_type,
        card_id=content.card_id,
    )


async def _insert_message(session: AsyncSession, *, message: Message) -> bool:
    """Return False if the author has used `message.client_id` before."""
    connection = await session.connection()
    return (await connection.execute(_INSERT_MESSAGE, message.model_dump())).first() is not None


async def _find_sent_message(
    session: AsyncSession, *, membership: Membership, client_id: UUID
) -> Message | None:
    statement = select(Message.id).where(
        Message.workspace_id == membership.workspace_id,
        Message.author_id == membership.user_id,
        Message.client_id == client_id,
    )
    message_id = (await session.exec(statement)).first()
    if message_id is None:
        return None
    return await get_message(session, membership=membership, message_id=message_id)


def _attach_files(session: AsyncSession, *, message: Message, files: Sequence[FileAsset]) -> None:
    session.add_all(
        MessageAttachment(
            workspace_id=message.workspace_id,
            message_id=message.id,
            position=position,
            file_id=file.id,
            channel_id=message.channel_id,
            message_number=message.number,
        )
        for position, file in enumerate(files)
    )
