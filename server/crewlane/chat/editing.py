"""Edits and deletes messages."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation, get_message_for_update
from crewlane.chat.errors import EmptyMessageError, NotMessageAuthorError
from crewlane.chat.events import record_message_event, record_message_update
from crewlane.chat.mentions import store_mentions
from crewlane.chat.models import Message, MessageAttachment, MessageKind, MessageMention, Reaction
from crewlane.chat.notifications import notify_mentioned_members, revise_notifications
from crewlane.chat.posting import require_open_conversation
from crewlane.chat.threads import get_thread_root_for_update, refresh_thread_summary
from crewlane.core.clock import get_current_time
from crewlane.events.models import EventType
from crewlane.files.cleanup import delete_files_if_unreferenced
from crewlane.notifications.models import Notification
from crewlane.notifications.service import delete_notifications
from crewlane.workspaces.models import Membership


async def update_message(
    session: AsyncSession, *, membership: Membership, message_id: UUID, body: str
) -> Message:
    message, conversation = await get_message_for_update(
        session, membership=membership, message_id=message_id
    )
    if message.author_id != membership.user_id or message.kind != MessageKind.TEXT:
        raise NotMessageAuthorError(
            f"user_id={membership.user_id} did not write message_id={message_id}"
        )
    await require_open_conversation(session, membership=membership, conversation=conversation)
    if not (body or message.attachment_count or message.card_id):
        raise EmptyMessageError(f"body is empty and message_id={message_id} has no other content")
    if body == message.body:
        return message

    message.body = body
    message.edited_at = get_current_time()
    record_message_update(session, message=message, conversation=conversation)
    await session.exec(
        delete(MessageMention).where(
            col(MessageMention.workspace_id) == message.workspace_id,
            col(MessageMention.message_id) == message.id,
        )
    )
    mentioned_ids = await store_mentions(session, message=message, conversation=conversation)
    await revise_notifications(session, message=message, mentioned_ids=mentioned_ids)
    await notify_mentioned_members(
        session, message=message, conversation=conversation, user_ids=mentioned_ids
    )
    return message


async def record_huddle_duration(
    session: AsyncSession, *, conversation: Conversation, message_id: UUID, duration: timedelta
) -> None:
    key = {"workspace_id": conversation.workspace_id, "id": message_id}
    message = await session.get_one(Message, key, with_for_update={"key_share": True})
    message.huddle_duration_seconds = int(duration.total_seconds())
    record_message_update(session, message=message, conversation=conversation)


async def delete_message(
    session: AsyncSession, *, membership: Membership, message_id: UUID
) -> Message:
    """The author deletes a message, as does an admin who can read it."""
    message, conversation = await get_message_for_update(
        session, membership=membership, message_id=message_id
    )
    if message.author_id != membership.user_id and not membership.is_admin:
        raise NotMessageAuthorError(
            f"user_id={membership.user_id} did not write message_id={message_id}"
        )
    await erase_messages(session, col(Message.id) == message.id, workspace_id=message.workspace_id)
    record_message_event(
        session, EventType.MESSAGE_DELETED, message=message, conversation=conversation
    )
    if message.thread_id is not None:
        root = await get_thread_root_for_update(
            session, conversation=conversation, thread_id=message.thread_id
        )
        await refresh_thread_summary(session, root=root)
        record_message_update(session, message=root, conversation=conversation)
    return message


async def erase_messages(
    session: AsyncSession, condition: ColumnElement[bool], *, workspace_id: UUID
) -> None:
    """Remove the content of the matching messages from every table that holds any of it."""
    conditions = (
        col(Message.workspace_id) == workspace_id,
        col(Message.deleted_at).is_(None),
        condition,
    )
    message_ids = select(Message.id).where(*conditions)
    await delete_notifications(
        session, col(Notification.record_id).in_(message_ids), workspace_id=workspace_id
    )
    for model in (Reaction, MessageMention):
        await session.exec(
            delete(model).where(
                col(model.workspace_id) == workspace_id, col(model.message_id).in_(message_ids)
            )
        )
    detached_files = await session.exec(
        delete(MessageAttachment)
        .where(
            col(MessageAttachment.workspace_id) == workspace_id,
            col(MessageAttachment.message_id).in_(message_ids),
        )
        .returning(col(MessageAttachment.file_id))
    )
    if file_ids := set(detached_files.scalars()):
        await delete_files_if_unreferenced(session, file_ids=file_ids)
    await session.exec(
        update(Message)
        .where(*conditions)
        .values(
            body="",
            attachment_count=0,
            card_type=None,
            card_id=None,
            deleted_at=get_current_time(),
            version=Message.version + 1,
        )
    )
