"""Inbox entries for mentions, thread replies and direct messages."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation
from crewlane.chat.models import ChannelReadState, MemberBlock, Message, MessageKind
from crewlane.core.record_types import RecordType
from crewlane.notifications.models import Notification, NotificationKind
from crewlane.notifications.service import (
    create_notification,
    delete_notifications,
    mark_notifications_read,
    replace_notification_bodies,
)
from crewlane.workspaces.models import Membership

_QUOTES_MESSAGE = col(Notification.kind).in_(
    [NotificationKind.MENTION, NotificationKind.REPLY, NotificationKind.DIRECT_MESSAGE]
)


async def notify_mentioned_members(
    session: AsyncSession,
    *,
    message: Message,
    conversation: Conversation,
    user_ids: Collection[UUID],
) -> None:
    """A mention also reaches a member who muted the channel."""
    await _notify_readers(
        session,
        NotificationKind.MENTION,
        title=f"mentioned you in {_describe_conversation(conversation)}",
        message=message,
        conversation=conversation,
        user_ids=user_ids,
    )


async def notify_thread_participants(
    session: AsyncSession, *, reply: Message, root: Message, conversation: Conversation
) -> None:
    participant_ids = {user_id for user_id in [root.author_id, *root.reply_user_ids] if user_id}
    await _notify_readers(
        session,
        NotificationKind.REPLY,
        title=f"replied to a thread in {_describe_conversation(conversation)}",
        message=reply,
        conversation=conversation,
        user_ids=participant_ids - await _list_opted_out_ids(session, message=reply),
    )


async def notify_direct_recipients(
    session: AsyncSession, *, message: Message, conversation: Conversation
) -> None:
    """The inbox keeps only the latest direct message of each author in a conversation."""
    await delete_notifications(
        session,
        col(Notification.recipient_id).in_(conversation.member_ids),
        col(Notification.kind) == NotificationKind.DIRECT_MESSAGE,
        col(Notification.parent_id) == conversation.id,
        col(Notification.actor_id) == message.author_id,
        workspace_id=message.workspace_id,
    )
    await _notify_readers(
        session,
        NotificationKind.DIRECT_MESSAGE,
        title="started a huddle with you"
        if message.kind == MessageKind.HUDDLE
        else "sent you a message",
        message=message,
        conversation=conversation,
        user_ids=set(conversation.member_ids) - await _list_opted_out_ids(session, message=message),
    )


async def revise_notifications(
    session: AsyncSession, *, message: Message, mentioned_ids: Collection[UUID]
) -> None:
    """Update the inbox entries of `message` to its edited text."""
    await delete_notifications(
        session,
        col(Notification.record_id) == message.id,
        col(Notification.kind) == NotificationKind.MENTION,
        col(Notification.recipient_id).not_in(mentioned_ids),
        workspace_id=message.workspace_id,
    )
    await replace_notification_bodies(
        session,
        col(Notification.record_id) == message.id,
        _QUOTES_MESSAGE,
        workspace_id=message.workspace_id,
        body=_quote_message(message),
    )


async def mark_message_notifications_read(
    session: AsyncSession, *message_conditions: ColumnElement[bool], membership: Membership
) -> None:
    is_about_message = exists().where(
        col(Message.workspace_id) == Notification.workspace_id,
        col(Message.id) == Notification.record_id,
        *message_conditions,
    )
    await mark_notifications_read(
        session,
        _QUOTES_MESSAGE,
        is_about_message,
        workspace_id=membership.workspace_id,
        recipient_id=membership.user_id,
    )


async def withdraw_notifications_of_non_members(
    session: AsyncSession, *, conversation: Conversation, member_ids: Collection[UUID]
) -> None:
    await delete_notifications(
        session,
        _QUOTES_MESSAGE,
        col(Notification.parent_id) == conversation.id,
        col(Notification.recipient_id).not_in(member_ids),
        workspace_id=conversation.workspace_id,
    )


async def _notify_readers(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    title: str,
    message: Message,
    conversation: Conversation,
    user_ids: Collection[UUID],
) -> None:
    await create_notification(
        session,
        kind,
        workspace_id=message.workspace_id,
        recipient_ids=[user_id for user_id in user_ids if conversation.is_readable_by(user_id)],
        actor_id=message.author_id,
        title=title,
        body=_quote_message(message),
        record_type=RecordType.MESSAGE,
        record_id=message.id,
        parent_id=message.channel_id,
        deduplication_key=f"message:{message.id}",
    )


async def _list_opted_out_ids(session: AsyncSession, *, message: Message) -> set[UUID]:
    """Return the members who muted the channel of `message` or blocked its author."""
    muting_ids = select(ChannelReadState.user_id).where(
        ChannelReadState.workspace_id == message.workspace_id,
        ChannelReadState.channel_id == message.channel_id,
        col(ChannelReadState.is_muted),
    )
    blocking_ids = select(MemberBlock.user_id).where(
        MemberBlock.workspace_id == message.workspace_id,
        MemberBlock.blocked_user_id == message.author_id,
    )
    return set(await session.exec(select(muting_ids.union(blocking_ids).subquery().c.user_id)))


def _describe_conversation(conversation: Conversation) -> str:
    return "a direct message" if conversation.is_direct else f"#{conversation.name}"


def _quote_message(message: Message) -> str:
    return message.body or ("Shared a file" if message.attachment_count else "")
