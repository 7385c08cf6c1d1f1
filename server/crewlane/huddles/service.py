"""Joining and leaving lock the channel row, so a channel has at most one live huddle."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import (
    Conversation,
    build_channel_access_condition,
    get_conversation_for_update,
    load_conversations,
    lock_channels,
)
from crewlane.chat.editing import record_huddle_duration
from crewlane.chat.models import Channel, MessageKind
from crewlane.chat.posting import MessageContent, post_message, require_open_conversation
from crewlane.core.clock import get_current_time
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.huddles.errors import HuddleFullError
from crewlane.huddles.models import Huddle, HuddleParticipant
from crewlane.huddles.presence import build_presence_condition, list_present_participants
from crewlane.huddles.schemas import (
    HuddlePage,
    HuddleParticipantResponse,
    HuddleParticipantUpdate,
    HuddleResponse,
)
from crewlane.workspaces.models import Membership

MAX_PARTICIPANT_COUNT = 8

_LIVE_HUDDLES = select(Huddle).where(col(Huddle.ended_at).is_(None))


async def list_live_huddles(
    session: AsyncSession, *, membership: Membership, page: PageRequest
) -> HuddlePage:
    statement = _LIVE_HUDDLES.join(Channel).where(
        Huddle.workspace_id == membership.workspace_id,
        build_channel_access_condition(membership.user_id),
    )
    huddles = await fetch_page(
        session, statement, page=page, order_by=[col(Huddle.created_at), col(Huddle.id)]
    )
    participants = await list_present_participants(
        session,
        workspace_id=membership.workspace_id,
        huddle_ids=[huddle.id for huddle in huddles.items],
    )
    responses = [_build_huddle_response(huddle, participants) for huddle in huddles.items]
    return HuddlePage(
        items=[response for response in responses if response.participants],
        next_cursor=huddles.next_cursor,
    )


async def join_huddle(
    session: AsyncSession,
    *,
    membership: Membership,
    user_session_id: UUID,
    channel_id: UUID,
    is_muted: bool,
) -> tuple[HuddleResponse, HuddleParticipant]:
    """Join the channel's live huddle, or start one. This replaces the member's earlier device."""
    conversation = await get_conversation_for_update(
        session, membership=membership, channel_id=channel_id
    )
    await require_open_conversation(session, membership=membership, conversation=conversation)
    await _remove_participants(session, conversation=conversation)
    huddle = await _find_live_huddle(session, conversation=conversation) or await _start_huddle(
        session, membership=membership, channel_id=channel_id
    )

    await session.exec(
        delete(HuddleParticipant).where(
            _build_huddle_condition(huddle), col(HuddleParticipant.user_id) == membership.user_id
        )
    )
    others = await list_present_participants(
        session, workspace_id=huddle.workspace_id, huddle_ids=[huddle.id]
    )
    if len(others) >= MAX_PARTICIPANT_COUNT:
        raise HuddleFullError(f"huddle_id={huddle.id} has participant_count={len(others)}")
    participant = HuddleParticipant(
        workspace_id=huddle.workspace_id,
        huddle_id=huddle.id,
        user_id=membership.user_id,
        user_session_id=user_session_id,
        is_muted=is_muted,
    )
    session.add(participant)
    _record_huddle_change(session, huddle=huddle, user_ids=conversation.audience_ids)
    return _build_huddle_response(huddle, [*others, participant]), participant


async def update_participant(
    session: AsyncSession,
    *,
    membership: Membership,
    participant_id: UUID,
    request: HuddleParticipantUpdate,
) -> HuddleParticipant:
    participant, huddle = await _get_own_participant(
        session, membership=membership, participant_id=participant_id, should_lock=True
    )
    participant.sqlmodel_update(request.get_changes())
    participants = await list_present_participants(
        session, workspace_id=huddle.workspace_id, huddle_ids=[huddle.id]
    )
    _record_huddle_change(
        session, huddle=huddle, user_ids=[other.user_id for other in participants]
    )
    return participant


async def leave_huddle(
    session: AsyncSession, *, membership: Membership, participant_id: UUID
) -> None:
    _, huddle = await _get_own_participant(
        session, membership=membership, participant_id=participant_id, should_lock=False
    )
    conversation = await get_conversation_for_update(
        session, membership=membership, channel_id=huddle.channel_id
    )
    await _remove_participants(
        session, col(HuddleParticipant.id) == participant_id, conversation=conversation
    )


async def remove_absent_participants(
    session: AsyncSession, *, workspace_id: UUID, channel_id: UUID
) -> None:
    await lock_channels(session, workspace_id=workspace_id, channel_ids=[channel_id])
    conversations = await load_conversations(
        session, workspace_id=workspace_id, channel_ids=[channel_id]
    )
    await _remove_participants(session, conversation=conversations[channel_id])


async def _remove_participants(
    session: AsyncSession, *leaving_conditions: ColumnElement[bool], conversation: Conversation
) -> None:
    """Remove the absent participants and those leaving, and end the huddle if nobody remains."""
    huddle = await _find_live_huddle(session, conversation=conversation)
    if huddle is None:
        return
    statement = (
        delete(HuddleParticipant)
        .where(
            _build_huddle_condition(huddle), or_(~build_presence_condition(), *leaving_conditions)
        )
        .returning(col(HuddleParticipant.id))
    )
    if not (await session.exec(statement)).all():
        return
    _record_huddle_change(session, huddle=huddle, user_ids=conversation.audience_ids)
    if (
        await session.exec(select(HuddleParticipant.id).where(_build_huddle_condition(huddle)))
    ).first() is None:
        huddle.ended_at = get_current_time()
        await record_huddle_duration(
            session,
            conversation=conversation,
            message_id=huddle.message_id,
            duration=huddle.ended_at - huddle.created_at,
        )


async def _find_live_huddle(session: AsyncSession, *, conversation: Conversation) -> Huddle | None:
    statement = _LIVE_HUDDLES.where(
        Huddle.workspace_id == conversation.workspace_id, Huddle.channel_id == conversation.id
    )
    return (await session.exec(statement)).first()


async def _start_huddle(
    session: AsyncSession, *, membership: Membership, channel_id: UUID
) -> Huddle:
    message = await post_message(
        session,
        membership=membership,
        channel_id=channel_id,
        content=MessageContent(kind=MessageKind.HUDDLE),
    )
    huddle = Huddle(
        workspace_id=membership.workspace_id,
        channel_id=channel_id,
        message_id=message.id,
        started_by=membership.user_id,
    )
    session.add(huddle)
    await session.flush()
    return huddle


async def _get_own_participant(
    session: AsyncSession, *, membership: Membership, participant_id: UUID, should_lock: bool
) -> tuple[HuddleParticipant, Huddle]:
    statement = (
        select(HuddleParticipant, Huddle)
        .join(Huddle)
        .where(
            HuddleParticipant.workspace_id == membership.workspace_id,
            HuddleParticipant.id == participant_id,
            HuddleParticipant.user_id == membership.user_id,
        )
    )
    if should_lock:
        statement = statement.with_for_update(of=HuddleParticipant)
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(
            f"participant_id={participant_id} has left or is not the caller",
            message="You’re no longer in this huddle.",
        )
    return row


def _build_huddle_condition(huddle: Huddle) -> ColumnElement[bool]:
    return and_(
        col(HuddleParticipant.workspace_id) == huddle.workspace_id,
        col(HuddleParticipant.huddle_id) == huddle.id,
    )


def _build_huddle_response(
    huddle: Huddle, participants: Sequence[HuddleParticipant]
) -> HuddleResponse:
    return HuddleResponse(
        id=huddle.id,
        channel_id=huddle.channel_id,
        started_by=huddle.started_by,
        started_at=huddle.created_at,
        participants=[
            HuddleParticipantResponse.model_validate(participant)
            for participant in participants
            if participant.huddle_id == huddle.id
        ],
    )


def _record_huddle_change(
    session: AsyncSession, *, huddle: Huddle, user_ids: list[UUID] | None
) -> None:
    record_event(
        session,
        EventType.HUDDLE_CHANGED,
        workspace_id=huddle.workspace_id,
        record_id=huddle.id,
        parent_id=huddle.channel_id,
        user_ids=user_ids,
    )
