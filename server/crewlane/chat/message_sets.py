from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation, load_conversations
from crewlane.chat.message_views import MessageView, load_message_views
from crewlane.chat.schemas import MessageResponse
from crewlane.core.settings import Settings


@dataclass(frozen=True)
class MessageSet:
    """Messages of any channels, with the current members of those channels."""

    views: dict[UUID, MessageView] = field(default_factory=dict)
    conversations: dict[UUID, Conversation] = field(default_factory=dict)

    def find_readable_message(
        self, message_id: UUID, *, user_id: UUID, settings: Settings
    ) -> MessageResponse | None:
        view = self.views.get(message_id)
        if view is None or not self.conversations[view.message.channel_id].is_readable_by(user_id):
            return None
        return view.build_response(user_id=user_id, settings=settings)


async def load_message_set(
    session: AsyncSession, *, workspace_id: UUID, message_ids: Collection[UUID]
) -> MessageSet:
    if not message_ids:
        return MessageSet()
    views = await load_message_views(session, workspace_id=workspace_id, message_ids=message_ids)
    # Read after the messages, so that nothing written after a member's removal reaches them.
    channel_ids = {view.message.channel_id for view in views.values()}
    return MessageSet(
        views, await load_conversations(session, workspace_id=workspace_id, channel_ids=channel_ids)
    )
