"""Channels as one member sees them, with counts and last message, in a single statement."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, bindparam, true
from sqlalchemy.orm import Bundle
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.chat.access import CONVERSATION_COLUMNS, build_channel_access_condition
from crewlane.chat.models import (
    Channel,
    ChannelReadState,
    Message,
    MessageAttachment,
    MessageMention,
)
from crewlane.chat.schemas import ChannelPage, ChannelResponse
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.rows import convert_rows_to_dicts
from crewlane.files.models import FileAsset
from crewlane.workspaces.models import Membership

# The limit keeps the time of the list independent of the number of messages.
MAX_UNREAD_COUNT = 100

_READER_ID: BindParameter[UUID] = bindparam("reader_id")
# The aggregates give a row of defaults when none is stored. With an outer join, COALESCE would
# move into the comparisons below, and row-level security keeps those out of an index scan.
_READ_STATE = (
    select(
        func.coalesce(func.max(ChannelReadState.last_read_number), 0).label("last_read_number"),
        func.coalesce(func.bool_or(ChannelReadState.is_muted), False).label("is_muted"),
    )
    .where(
        ChannelReadState.workspace_id == Channel.workspace_id,
        ChannelReadState.channel_id == Channel.id,
        col(ChannelReadState.user_id) == _READER_ID,
    )
    .lateral()
)
_LAST_READ_NUMBER = _READ_STATE.c.last_read_number
_IS_VISIBLE_IN_CHANNEL = and_(
    Message.workspace_id == Channel.workspace_id,
    Message.channel_id == Channel.id,
    col(Message.thread_id).is_(None),
    col(Message.deleted_at).is_(None),
)

_UNREAD_MESSAGES = (
    select(Message.created_at)
    .where(
        _IS_VISIBLE_IN_CHANNEL,
        col(Message.number) > _LAST_READ_NUMBER,
        col(Message.author_id).is_distinct_from(_READER_ID),
    )
    .order_by(col(Message.number).desc())
    .limit(MAX_UNREAD_COUNT)
    .correlate_except(Message)
    .subquery()
)
_UNREAD_COUNT = select(func.count()).where(_UNREAD_MESSAGES.c.created_at >= bindparam("joined_at"))

_MENTION_COUNT = select(func.count()).where(
    MessageMention.workspace_id == Channel.workspace_id,
    col(MessageMention.user_id) == _READER_ID,
    MessageMention.channel_id == Channel.id,
    col(MessageMention.message_number) > _LAST_READ_NUMBER,
)

_FIRST_ATTACHMENT_NAME = (
    select(FileAsset.name)
    .join(MessageAttachment)
    .where(
        MessageAttachment.workspace_id == Message.workspace_id,
        MessageAttachment.message_id == Message.id,
        MessageAttachment.position == 0,
    )
)
_LAST_MESSAGE = (
    Select(
        col(Message.id),
        col(Message.number),
        col(Message.author_id),
        col(Message.kind),
        col(Message.body),
        col(Message.card_type),
        col(Message.created_at),
        _FIRST_ATTACHMENT_NAME.label("attachment_name"),
    )
    .where(_IS_VISIBLE_IN_CHANNEL)
    .order_by(col(Message.number).desc())
    .limit(1)
    .lateral()
)

_READABLE_CHANNELS: Select[*tuple[Any, ...]] = (
    Select(
        *CONVERSATION_COLUMNS,
        col(Channel.topic),
        col(Channel.created_at),
        *_READ_STATE.c,
        _UNREAD_COUNT.label("unread_count"),
        _MENTION_COUNT.label("mention_count"),
        Bundle("last_message", *_LAST_MESSAGE.c),
    )
    .select_from(Channel)
    .join(_READ_STATE, true())
    .outerjoin(_LAST_MESSAGE, true())
    .where(
        Channel.workspace_id == bindparam("workspace_id"),
        build_channel_access_condition(_READER_ID),
    )
)


async def list_channels(
    session: AsyncSession, *, membership: Membership, page: PageRequest
) -> ChannelPage:
    rows: RowPage[Any] = await fetch_page(
        session,
        _READABLE_CHANNELS,
        parameters=_build_parameters(membership),
        page=page,
        order_by=[col(Channel.id)],
    )
    return ChannelPage(items=_build_channel_responses(rows.items), next_cursor=rows.next_cursor)


async def get_channel_response(
    session: AsyncSession, *, membership: Membership, channel_id: UUID
) -> ChannelResponse:
    row = (
        await session.exec(
            _READABLE_CHANNELS.where(Channel.id == channel_id), params=_build_parameters(membership)
        )
    ).first()
    if row is None:
        raise NotFoundError(f"channel_id={channel_id} is not readable by the caller")
    return _build_channel_responses([row])[0]


def _build_parameters(membership: Membership) -> dict[str, object]:
    return {
        "workspace_id": membership.workspace_id,
        "reader_id": membership.user_id,
        "joined_at": membership.joined_at,
    }


def _build_channel_responses(rows: Sequence[Any]) -> list[ChannelResponse]:
    channels = convert_rows_to_dicts(rows)
    messages = convert_rows_to_dicts([channel["last_message"] for channel in channels])
    return [
        ChannelResponse.model_validate(
            {**channel, "last_message": message if message["id"] else None}
        )
        for channel, message in zip(channels, messages, strict=True)
    ]
