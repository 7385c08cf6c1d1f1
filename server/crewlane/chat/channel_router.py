from uuid import UUID

from fastapi import APIRouter

from crewlane.chat import blocks, channel_list, channels, read_states
from crewlane.chat.channel_list import get_channel_response
from crewlane.chat.schemas import (
    BlockPage,
    ChannelCreate,
    ChannelMembersCreate,
    ChannelPage,
    ChannelResponse,
    ChannelUpdate,
    DirectConversationCreate,
    MuteUpdate,
    ReadPositionUpdate,
)
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession

router = APIRouter()


@router.get("/channels")
async def list_channels(
    membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> ChannelPage:
    return await channel_list.list_channels(session, membership=membership, page=page)


@router.post("/channels", status_code=201)
async def create_channel(
    request: ChannelCreate, membership: CurrentMembership, session: WorkspaceSession
) -> ChannelResponse:
    channel = await channels.create_channel(session, membership=membership, request=request)
    return await get_channel_response(session, membership=membership, channel_id=channel.id)


@router.post("/direct-conversations")
async def open_direct_conversation(
    request: DirectConversationCreate, membership: CurrentMembership, session: WorkspaceSession
) -> ChannelResponse:
    channel_id = await channels.open_direct_conversation(
        session, membership=membership, user_ids=request.user_ids
    )
    return await get_channel_response(session, membership=membership, channel_id=channel_id)


@router.get("/channels/{channel_id}")
async def get_channel(
    channel_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> ChannelResponse:
    return await get_channel_response(session, membership=membership, channel_id=channel_id)


@router.patch("/channels/{channel_id}")
async def update_channel(
    channel_id: UUID,
    request: ChannelUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ChannelResponse:
    await channels.update_channel(
        session, membership=membership, channel_id=channel_id, request=request
    )
    return await get_channel_response(session, membership=membership, channel_id=channel_id)


@router.post("/channels/{channel_id}/members")
async def add_channel_members(
    channel_id: UUID,
    request: ChannelMembersCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ChannelResponse:
    await channels.add_channel_members(
        session, membership=membership, channel_id=channel_id, user_ids=request.user_ids
    )
    return await get_channel_response(session, membership=membership, channel_id=channel_id)


@router.delete("/channels/{channel_id}/members/{user_id}", status_code=204)
async def remove_channel_member(
    channel_id: UUID, user_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await channels.remove_channel_member(
        session, membership=membership, channel_id=channel_id, user_id=user_id
    )


@router.post("/channels/{channel_id}/read", status_code=204)
async def mark_channel_read(
    channel_id: UUID,
    request: ReadPositionUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> None:
    await read_states.mark_channel_read(
        session,
        membership=membership,
        channel_id=channel_id,
        last_read_number=request.last_read_number,
    )


@router.put("/channels/{channel_id}/mute", status_code=204)
async def set_channel_muted(
    channel_id: UUID, request: MuteUpdate, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await read_states.set_channel_muted(
        session, membership=membership, channel_id=channel_id, is_muted=request.is_muted
    )


@router.get("/blocks")
async def list_blocks(
    membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> BlockPage:
    return await blocks.list_blocks(session, membership=membership, page=page)


@router.put("/blocks/{user_id}", status_code=204)
async def block_member(
    user_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await blocks.block_member(session, membership=membership, user_id=user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_member(
    user_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await blocks.unblock_member(session, membership=membership, user_id=user_id)
