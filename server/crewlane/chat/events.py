from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation
from crewlane.chat.models import Message
from crewlane.events.models import EventType
from crewlane.events.service import record_event

MESSAGE_EVENT_TYPES = {
    EventType.MESSAGE_CREATED,
    EventType.MESSAGE_UPDATED,
    EventType.MESSAGE_DELETED,
}


def record_channel_change(session: AsyncSession, *, conversation: Conversation) -> None:
    record_event(
        session,
        EventType.CHANNEL_CHANGED,
        workspace_id=conversation.workspace_id,
        record_id=conversation.id,
        user_ids=conversation.audience_ids,
    )


def record_message_event(
    session: AsyncSession, event_type: EventType, *, message: Message, conversation: Conversation
) -> None:
    record_event(
        session,
        event_type,
        workspace_id=message.workspace_id,
        record_id=message.id,
        parent_id=message.channel_id,
        user_ids=conversation.audience_ids,
    )


def record_message_update(
    session: AsyncSession, *, message: Message, conversation: Conversation
) -> None:
    """Raise the version of `message`, whose row the caller has locked, and announce it."""
    message.version += 1
    record_message_event(
        session, EventType.MESSAGE_UPDATED, message=message, conversation=conversation
    )
