"""Creates and changes channels and their members."""

from collections.abc import Collection
from dataclasses import replace
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import Conversation, get_conversation_for_update, load_conversations
from crewlane.chat.blocks import require_no_block
from crewlane.chat.errors import (
    ChannelIsPublicError,
    ChannelNameTakenError,
    DirectConversationFixedError,
    LastChannelAdminError,
)
from crewlane.chat.events import record_channel_change
from crewlane.chat.models import Channel, ChannelMember
from crewlane.chat.notifications import withdraw_notifications_of_non_members
from crewlane.chat.schemas import ChannelCreate, ChannelUpdate
from crewlane.core.clock import get_current_time
from crewlane.core.constraints import flush_or_raise
from crewlane.core.errors import InvalidInputError
from crewlane.core.permissions import Permission
from crewlane.workspaces.access import (
    get_active_memberships,
    list_active_memberships,
    require_permission,
)
from crewlane.workspaces.errors import MemberNotFoundError
from crewlane.workspaces.models import Membership


async def create_channel(
    session: AsyncSession, *, membership: Membership, request: ChannelCreate
) -> Channel:
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    await get_active_memberships(
        session,
        workspace_id=membership.workspace_id,
        user_ids=request.member_ids,
        field="memberIds",
    )
    channel = Channel(
        workspace_id=membership.workspace_id,
        name=request.name,
        topic=request.topic,
        is_private=request.is_private,
        created_by=membership.user_id,
    )
    await _save_channel(session, channel=channel)
    await _set_up_new_channel(session, channel=channel, user_ids=request.member_ids)
    return channel


async def open_direct_conversation(
    session: AsyncSession, *, membership: Membership, user_ids: list[UUID]
) -> UUID:
    """Return the id of the caller's conversation with `user_ids`, creating it if it is new."""
    workspace_id = membership.workspace_id
    other_ids = set(user_ids) - {membership.user_id}
    if not other_ids:
        raise InvalidInputError(
            "user_ids names only the caller", message="Choose someone else.", field="userIds"
        )
    await get_active_memberships(
        session, workspace_id=workspace_id, user_ids=other_ids, field="userIds"
    )
    direct_key = ",".join(sorted(user_id.hex for user_id in {membership.user_id, *other_ids}))
    channel = Channel(
        workspace_id=workspace_id,
        name="",
        is_private=True,
        direct_key=direct_key,
        created_by=membership.user_id,
    )
    statement = (
        insert(Channel)
        .values(channel.model_dump())
        .on_conflict_do_nothing()
        .returning(col(Channel.id))
    )
    if (await session.exec(statement)).first() is None:
        existing_id = select(Channel.id).where(
            Channel.workspace_id == workspace_id, Channel.direct_key == direct_key
        )
        return (await session.exec(existing_id)).one()

    await require_no_block(session, membership=membership, user_ids=other_ids)
    await _set_up_new_channel(session, channel=channel, user_ids=other_ids)
    return channel.id


async def update_channel(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, request: ChannelUpdate
) -> None:
    conversation = await _get_named_channel_for_update(
        session, membership=membership, channel_id=channel_id
    )
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    channel = await session.get_one(
        Channel, {"workspace_id": membership.workspace_id, "id": channel_id}
    )
    changes = request.get_changes()
    if "is_archived" in changes:
        channel.archived_at = get_current_time() if changes.pop("is_archived") else None
    channel.sqlmodel_update(changes)
    await _save_channel(session, channel=channel)

    if channel.is_private == conversation.is_private:
        record_channel_change(session, conversation=conversation)
        return
    await _replace_members(
        session,
        conversation=conversation,
        user_ids=[membership.user_id] if channel.is_private else [],
    )
    if channel.is_private:
        await withdraw_notifications_of_non_members(
            session, conversation=conversation, member_ids=[membership.user_id]
        )
    # Everyone has gained or lost the channel.
    record_channel_change(session, conversation=replace(conversation, is_private=False))


async def add_channel_members(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, user_ids: list[UUID]
) -> None:
    """An admin adds anyone. In a channel that has lost its last admin, any member adds an admin."""
    conversation = await _get_private_channel_for_update(
        session, membership=membership, channel_id=channel_id
    )
    new_members = await get_active_memberships(
        session, workspace_id=membership.workspace_id, user_ids=user_ids, field="userIds"
    )
    if not all(member.is_admin for member in new_members) or await _includes_admin(
        session, workspace_id=membership.workspace_id, user_ids=conversation.member_ids
    ):
        require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    member_ids = list({*conversation.member_ids, *user_ids})
    await _replace_members(session, conversation=conversation, user_ids=member_ids)
    record_channel_change(session, conversation=replace(conversation, member_ids=member_ids))


async def remove_channel_member(
    session: AsyncSession, *, membership: Membership, channel_id: UUID, user_id: UUID
) -> None:
    """An admin removes anyone, and any member can leave."""
    conversation = await _get_private_channel_for_update(
        session, membership=membership, channel_id=channel_id
    )
    if user_id != membership.user_id:
        require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    if user_id not in conversation.member_ids:
        raise MemberNotFoundError(
            f"user_id={user_id} is not in channel_id={channel_id}",
            message="That person isn’t in this channel.",
        )
    remaining_ids = set(conversation.member_ids) - {user_id}
    if membership.is_admin and not await _includes_admin(
        session, workspace_id=membership.workspace_id, user_ids=remaining_ids
    ):
        raise LastChannelAdminError(
            f"user_id={user_id} is the last admin in channel_id={channel_id}"
        )
    await _replace_members(session, conversation=conversation, user_ids=remaining_ids)
    await withdraw_notifications_of_non_members(
        session, conversation=conversation, member_ids=remaining_ids
    )
    record_channel_change(session, conversation=conversation)


async def _includes_admin(
    session: AsyncSession, *, workspace_id: UUID, user_ids: Collection[UUID]
) -> bool:
    members = await list_active_memberships(session, workspace_id=workspace_id, user_ids=user_ids)
    return any(member.is_admin for member in members)


async def _get_named_channel_for_update(
    session: AsyncSession, *, membership: Membership, channel_id: UUID
) -> Conversation:
    conversation = await get_conversation_for_update(
        session, membership=membership, channel_id=channel_id
    )
    if conversation.is_direct:
        raise DirectConversationFixedError(f"channel_id={channel_id} is a direct conversation")
    return conversation


async def _get_private_channel_for_update(
    session: AsyncSession, *, membership: Membership, channel_id: UUID
) -> Conversation:
    conversation = await _get_named_channel_for_update(
        session, membership=membership, channel_id=channel_id
    )
    if not conversation.is_private:
        raise ChannelIsPublicError(f"channel_id={channel_id} is public")
    return conversation


async def _save_channel(session: AsyncSession, *, channel: Channel) -> None:
    session.add(channel)
    await flush_or_raise(session, ChannelNameTakenError(f"name={channel.name!r} is in use"))


async def _set_up_new_channel(
    session: AsyncSession, *, channel: Channel, user_ids: Collection[UUID]
) -> None:
    conversations = await load_conversations(
        session, workspace_id=channel.workspace_id, channel_ids=[channel.id]
    )
    member_ids = list({channel.created_by, *user_ids}) if channel.is_private else []
    await _replace_members(session, conversation=conversations[channel.id], user_ids=member_ids)
    record_channel_change(
        session, conversation=replace(conversations[channel.id], member_ids=member_ids)
    )


async def _replace_members(
    session: AsyncSession, *, conversation: Conversation, user_ids: Collection[UUID]
) -> None:
    await session.exec(
        delete(ChannelMember).where(
            col(ChannelMember.workspace_id) == conversation.workspace_id,
            col(ChannelMember.channel_id) == conversation.id,
            col(ChannelMember.user_id).not_in(user_ids),
        )
    )
    session.add_all(
        ChannelMember(
            workspace_id=conversation.workspace_id, channel_id=conversation.id, user_id=user_id
        )
        for user_id in set(user_ids) - set(conversation.member_ids)
    )
    await session.flush()
