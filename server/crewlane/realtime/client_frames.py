"""Handles what a client sends on an open socket. None of it is stored in the event log."""

import asyncio
from time import monotonic
from typing import NoReturn

import structlog
from sqlalchemy.exc import SQLAlchemyError

from crewlane.chat.access import load_conversations
from crewlane.huddles.presence import find_signal_recipient, refresh_presence
from crewlane.realtime.schemas import (
    ClientFrame,
    HuddlePresenceFrame,
    HuddleSignalFrame,
    MemberTypingFrame,
    PingFrame,
    PongFrame,
    RelayedFrame,
    TypingFrame,
)
from crewlane.realtime.subscriber import Subscriber
from crewlane.runtime import Runtime

FRAME_RELAY_CHANNEL = "crewlane:frames"
MIN_TYPING_INTERVAL_SECONDS = 1
PRESENCE_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


async def handle_client_frame(
    frame: ClientFrame, *, runtime: Runtime, subscriber: Subscriber
) -> None:
    """A frame that the sender has no right to send is dropped, since access can end mid-flight."""
    match frame:
        case PingFrame():
            subscriber.send_frame(PongFrame().model_dump_json())
        case TypingFrame():
            await _relay_typing(frame, runtime=runtime, subscriber=subscriber)
        case HuddleSignalFrame():
            await _relay_signal(frame, runtime=runtime, subscriber=subscriber)
        case HuddlePresenceFrame():
            subscriber.huddle_participant_id = frame.participant_id
            await _refresh_huddle_presence(runtime=runtime, subscriber=subscriber)


async def maintain_huddle_presence(*, runtime: Runtime, subscriber: Subscriber) -> NoReturn:
    """The server keeps the time, because a locked phone pauses the app's timers."""
    while True:
        await asyncio.sleep(PRESENCE_INTERVAL_SECONDS)
        try:
            await asyncio.shield(_refresh_huddle_presence(runtime=runtime, subscriber=subscriber))
        except SQLAlchemyError:
            logger.exception("huddle_presence_failed", user_id=str(subscriber.user_id))


async def _refresh_huddle_presence(*, runtime: Runtime, subscriber: Subscriber) -> None:
    participant_id = subscriber.huddle_participant_id
    if participant_id is None:
        return
    async with runtime.begin_workspace_transaction(subscriber.workspace_id) as session:
        is_present = await refresh_presence(
            session,
            workspace_id=subscriber.workspace_id,
            participant_id=participant_id,
            user_session_id=subscriber.user_session_id,
        )
    if not is_present and subscriber.huddle_participant_id == participant_id:
        subscriber.huddle_participant_id = None


async def _relay_typing(frame: TypingFrame, *, runtime: Runtime, subscriber: Subscriber) -> None:
    if monotonic() < subscriber.next_typing_time:
        return
    subscriber.next_typing_time = monotonic() + MIN_TYPING_INTERVAL_SECONDS
    async with runtime.begin_workspace_transaction(subscriber.workspace_id) as session:
        conversations = await load_conversations(
            session, workspace_id=subscriber.workspace_id, channel_ids=[frame.channel_id]
        )
    conversation = conversations.get(frame.channel_id)
    if conversation is not None and conversation.is_readable_by(subscriber.user_id):
        payload = MemberTypingFrame(
            **frame.model_dump(), user_id=subscriber.user_id
        ).model_dump_json()
        relayed_frame = RelayedFrame(
            workspace_id=subscriber.workspace_id,
            user_ids=conversation.audience_ids,
            payload=payload,
        )
        await runtime.publish_message(FRAME_RELAY_CHANNEL, relayed_frame.model_dump_json())


async def _relay_signal(
    frame: HuddleSignalFrame, *, runtime: Runtime, subscriber: Subscriber
) -> None:
    async with runtime.begin_workspace_transaction(subscriber.workspace_id) as session:
        recipient = await find_signal_recipient(
            session,
            workspace_id=subscriber.workspace_id,
            user_session_id=subscriber.user_session_id,
            sender_id=frame.sender_id,
            recipient_id=frame.recipient_id,
        )
    if recipient is not None:
        relayed_frame = RelayedFrame(
            workspace_id=subscriber.workspace_id,
            user_session_id=recipient.user_session_id,
            payload=frame.model_dump_json(),
        )
        await runtime.publish_message(FRAME_RELAY_CHANNEL, relayed_frame.model_dump_json())
