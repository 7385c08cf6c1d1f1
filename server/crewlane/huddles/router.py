from uuid import UUID

from fastapi import APIRouter

from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    UserSessionId,
    WorkspaceSession,
)
from crewlane.huddles import service
from crewlane.huddles.ice_servers import build_ice_servers
from crewlane.huddles.schemas import (
    HuddleJoinRequest,
    HuddleJoinResponse,
    HuddlePage,
    HuddleParticipantResponse,
    HuddleParticipantUpdate,
)

router = APIRouter(tags=["huddles"])


@router.get("/huddles")
async def list_live_huddles(
    membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> HuddlePage:
    return await service.list_live_huddles(session, membership=membership, page=page)


@router.post("/channels/{channel_id}/huddle/participants", status_code=201)
async def join_huddle(
    channel_id: UUID,
    request: HuddleJoinRequest,
    membership: CurrentMembership,
    user_session_id: UserSessionId,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> HuddleJoinResponse:
    huddle, participant = await service.join_huddle(
        session,
        membership=membership,
        user_session_id=user_session_id,
        channel_id=channel_id,
        is_muted=request.is_muted,
    )
    return HuddleJoinResponse(
        huddle=huddle,
        participant_id=participant.id,
        ice_servers=build_ice_servers(runtime.settings, user_id=membership.user_id),
    )


@router.patch("/huddle-participants/{participant_id}")
async def update_huddle_participant(
    participant_id: UUID,
    request: HuddleParticipantUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> HuddleParticipantResponse:
    participant = await service.update_participant(
        session, membership=membership, participant_id=participant_id, request=request
    )
    return HuddleParticipantResponse.model_validate(participant)


@router.delete("/huddle-participants/{participant_id}", status_code=204)
async def leave_huddle(
    participant_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.leave_huddle(session, membership=membership, participant_id=participant_id)
