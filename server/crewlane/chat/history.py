"""Pages through the messages and the files of a channel."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_conversation, get_message
from crewlane.chat.message_views import MESSAGE_ROWS, build_message_views
from crewlane.chat.models import Message, MessageAttachment
from crewlane.chat.schemas import ChannelFilePage, ChannelFileResponse, MessagePage
from crewlane.core.errors import ProtocolError
from crewlane.core.pagination import PageRequest, RowPage, encode_cursor, fetch_page
from crewlane.core.settings import Settings
from crewlane.files.links import build_file_response
from crewlane.files.models import FileAsset
from crewlane.workspaces.models import Membership

_CHANNEL_MESSAGES = MESSAGE_ROWS.where(
    Message.workspace_id == bindparam("workspace_id"), Message.channel_id == bindparam("channel_id")
)
_TOP_LEVEL_MESSAGES = _CHANNEL_MESSAGES.where(col(Message.thread_id).is_(None))


async def list_messages(
    session: AsyncSession,
    *,
    settings: Settings,
    membership: Membership,
    channel_id: UUID,
    thread_id: UUID | None,
    after_number: int | None,
    page: PageRequest,
) -> MessagePage:
    """Return the newest messages before `page.cursor`, or the oldest ones after `after_number`."""
    if after_number is not None and page.cursor is not None:
        raise ProtocolError(f"afterNumber={after_number} cannot be combined with cursor")
    await get_conversation(session, membership=membership, channel_id=channel_id)
    statement = _TOP_LEVEL_MESSAGES
    if thread_id is not None:
        await get_message(session, membership=membership, message_id=thread_id)
        statement = _CHANNEL_MESSAGES.where(Message.thread_id == thread_id)
    if after_number is not None:
        statement = statement.where(Message.number > after_number)
    rows: RowPage[Any] = await fetch_page(
        session,
        statement,
        page=page,
        order_by=[col(Message.number)],
        is_descending=after_number is None,
        parameters={"workspace_id": membership.workspace_id, "channel_id": channel_id},
    )
    views = await build_message_views(
        session, workspace_id=membership.workspace_id, rows=rows.items
    )
    messages = [
        view.build_response(user_id=membership.user_id, settings=settings) for view in views
    ]
    if after_number is None:
        return MessagePage(items=messages, next_cursor=rows.next_cursor, has_newer=False)
    return MessagePage(
        items=messages[::-1],
        next_cursor=encode_cursor([after_number + 1]) if after_number > 0 else None,
        has_newer=rows.next_cursor is not None,
    )


async def list_channel_files(
    session: AsyncSession,
    *,
    settings: Settings,
    membership: Membership,
    channel_id: UUID,
    page: PageRequest,
) -> ChannelFilePage:
    await get_conversation(session, membership=membership, channel_id=channel_id)
    statement = (
        select(
            MessageAttachment.message_id,
            MessageAttachment.message_number,
            MessageAttachment.position,
            FileAsset,
        )
        .join(FileAsset)
        .where(
            MessageAttachment.workspace_id == membership.workspace_id,
            MessageAttachment.channel_id == channel_id,
        )
    )
    rows: RowPage[Any] = await fetch_page(
        session,
        statement,
        page=page,
        order_by=[col(MessageAttachment.message_number), col(MessageAttachment.position)],
        is_descending=True,
    )
    items = [
        ChannelFileResponse(
            message_id=row.message_id,
            file=build_file_response(row.FileAsset, user_id=membership.user_id, settings=settings),
        )
        for row in rows.items
    ]
    return ChannelFilePage(items=items, next_cursor=rows.next_cursor)
