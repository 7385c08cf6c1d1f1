from uuid import UUID

from fastapi import APIRouter

from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    WorkspaceSession,
)
from crewlane.members import service
from crewlane.members.schemas import MemberPage, MemberResponse, MemberUpdate

router = APIRouter(tags=["members"])


@router.get("/members")
async def list_members(
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    page: RequestedPage,
) -> MemberPage:
    return await service.list_members(
        session, settings=runtime.settings, membership=membership, page=page
    )


@router.patch("/members/{user_id}")
async def update_member(
    user_id: UUID,
    request: MemberUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MemberResponse:
    member = await service.update_member(
        session, membership=membership, user_id=user_id, request=request
    )
    return service.build_member_response(member, settings=runtime.settings)
