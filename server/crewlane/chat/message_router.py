from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlane.chat import access, editing, history, posting, reactions, read_states
from crewlane.chat.message_views import build_message_response
from crewlane.chat.schemas import (
    ChannelFilePage,
    Emoji,
    MessageCreate,
    MessageNumber,
    MessagePage,
    MessageResponse,
    MessageUpdate,
    ReactionCreate,
)
from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    WorkspaceSession,
)

router = APIRouter()


@router.get("/channels/{channel_id}/messages")
async def list_messages(
    channel_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    page: RequestedPage,
    thread_id: Annotated[UUID | None, Query(alias="threadId")] = None,
    after_number: Annotated[MessageNumber | None, Query(alias="afterNumber")] = None,
) -> MessagePage:
    return await history.list_messages(
        session,
        settings=runtime.settings,
        membership=membership,
        channel_id=channel_id,
        thread_id=thread_id,
        after_number=after_number,
        page=page,
    )


@router.post("/channels/{channel_id}/messages", status_code=201)
async def create_message(
    channel_id: UUID,
    request: MessageCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MessageResponse:
    message = await posting.create_message(
        session, membership=membership, channel_id=channel_id, request=request
    )
    return await build_message_response(
        session, settings=runtime.settings, membership=membership, message=message
    )


@router.get("/channels/{channel_id}/files")
async def list_channel_files(
    channel_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    page: RequestedPage,
) -> ChannelFilePage:
    return await history.list_channel_files(
        session, settings=runtime.settings, membership=membership, channel_id=channel_id, page=page
    )


@router.get("/messages/{message_id}")
async def get_message(
    message_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MessageResponse:
    message = await access.get_message(session, membership=membership, message_id=message_id)
    return await build_message_response(
        session, settings=runtime.settings, membership=membership, message=message
    )


@router.patch("/messages/{message_id}")
async def update_message(
    message_id: UUID,
    request: MessageUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MessageResponse:
    message = await editing.update_message(
        session, membership=membership, message_id=message_id, body=request.body
    )
    return await build_message_response(
        session, settings=runtime.settings, membership=membership, message=message
    )


@router.delete("/messages/{message_id}")
async def delete_message(
    message_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MessageResponse:
    """Return the message without its content."""
    message = await editing.delete_message(session, membership=membership, message_id=message_id)
    return await build_message_response(
        session, settings=runtime.settings, membership=membership, message=message
    )


@router.post("/messages/{message_id}/reactions")
async def add_reaction(
    message_id: UUID,
    request: ReactionCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MessageResponse:
    message = await reactions.add_reaction(
        session, membership=membership, message_id=message_id, emoji=request.emoji
    )
    return await build_message_response(
        session, settings=runtime.settings, membership=membership, message=message
    )


@router.delete("/messages/{message_id}/reactions")
async def remove_reaction(
    message_id: UUID,
    emoji: Annotated[Emoji, Query()],
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MessageResponse:
    message = await reactions.remove_reaction(
        session, membership=membership, message_id=message_id, emoji=emoji
    )
    return await build_message_response(
        session, settings=runtime.settings, membership=membership, message=message
    )


@router.post("/messages/{message_id}/thread/read", status_code=204)
async def mark_thread_read(
    message_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await read_states.mark_thread_read(session, membership=membership, thread_id=message_id)
