"""Loads messages with their reactions and files, once for any number of readers."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.chat.models import Message, MessageAttachment, Reaction
from crewlane.chat.schemas import MessageResponse
from crewlane.core.columns import get_response_columns
from crewlane.core.rows import convert_rows_to_dicts
from crewlane.core.settings import Settings
from crewlane.files.links import build_file_response
from crewlane.files.models import FileAsset
from crewlane.workspaces.models import Membership

_REACTING_USER_IDS = func.array_agg(
    aggregate_order_by(col(Reaction.user_id), col(Reaction.created_at))
)
_REACTIONS = (
    select(func.json_build_object("emoji", Reaction.emoji, "user_ids", _REACTING_USER_IDS))
    .where(Reaction.workspace_id == Message.workspace_id, Reaction.message_id == Message.id)
    .group_by(Reaction.emoji)
    .order_by(func.min(Reaction.created_at))
    .scalar_subquery()
)

MESSAGE_ROWS: Select[*tuple[Any, ...]] = Select(
    *get_response_columns(Message, MessageResponse),
    col(Message.attachment_count),
    func.array(_REACTIONS).label("reactions"),
)


@dataclass(frozen=True)
class MessageView:
    """Everything about a message but its download links, which are signed for each reader."""

    message: MessageResponse
    files: Sequence[FileAsset]

    def build_response(self, *, user_id: UUID, settings: Settings) -> MessageResponse:
        if not self.files:
            return self.message
        attachments = [
            build_file_response(file, user_id=user_id, settings=settings) for file in self.files
        ]
        return self.message.model_copy(update={"attachments": attachments})


async def build_message_views(
    session: AsyncSession, *, workspace_id: UUID, rows: Sequence[Any]
) -> list[MessageView]:
    """Add the files to `rows`, which come from `MESSAGE_ROWS`."""
    files_by_message_id: dict[UUID, list[FileAsset]] = defaultdict(list)
    records = convert_rows_to_dicts(rows)
    if message_ids := [record["id"] for record in records if record["attachment_count"]]:
        statement = (
            select(MessageAttachment.message_id, FileAsset)
            .join(FileAsset)
            .where(
                MessageAttachment.workspace_id == workspace_id,
                col(MessageAttachment.message_id).in_(message_ids),
            )
            .order_by(col(MessageAttachment.position))
        )
        for message_id, file in await session.exec(statement):
            files_by_message_id[message_id].append(file)
    return [
        MessageView(MessageResponse.model_validate(record), files_by_message_id[record["id"]])
        for record in records
    ]


async def load_message_views(
    session: AsyncSession, *, workspace_id: UUID, message_ids: Collection[UUID]
) -> dict[UUID, MessageView]:
    """Return the messages by id, without checking anyone's access."""
    statement = MESSAGE_ROWS.where(
        Message.workspace_id == workspace_id, col(Message.id).in_(message_ids)
    )
    views = await build_message_views(
        session, workspace_id=workspace_id, rows=(await session.exec(statement)).all()
    )
    return {view.message.id: view for view in views}


async def build_message_response(
    session: AsyncSession, *, settings: Settings, membership: Membership, message: Message
) -> MessageResponse:
    # A reaction raises the version, so the row of a new text message is the whole message.
    if message.version == 1 and message.attachment_count == 0:
        return MessageResponse.model_validate(message)
    views = await load_message_views(
        session, workspace_id=message.workspace_id, message_ids=[message.id]
    )
    return views[message.id].build_response(user_id=membership.user_id, settings=settings)
