from fastapi import APIRouter

from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentUserSession,
    RequestedPage,
    UnscopedSession,
    WorkspaceSession,
)
from crewlane.workspaces import regions, service
from crewlane.workspaces.schemas import (
    RegionOptions,
    WorkspaceCreate,
    WorkspacePage,
    WorkspaceResponse,
    WorkspaceUpdate,
)

router = APIRouter(tags=["workspaces"])


@router.get("/workspaces")
async def list_workspaces(
    user_session: CurrentUserSession, session: UnscopedSession, page: RequestedPage
) -> WorkspacePage:
    return await service.list_workspaces(session, user_id=user_session.user_id, page=page)


@router.post("/workspaces", status_code=201)
async def create_workspace(
    request: WorkspaceCreate, user_session: CurrentUserSession, session: UnscopedSession
) -> WorkspaceResponse:
    membership = await service.create_workspace(session, user=user_session.user, request=request)
    return await service.build_workspace_response(session, membership=membership)


@router.patch("/workspace")
async def update_workspace(
    request: WorkspaceUpdate, membership: CurrentMembership, session: WorkspaceSession
) -> WorkspaceResponse:
    await service.update_workspace(session, membership=membership, request=request)
    return await service.build_workspace_response(session, membership=membership)


@router.get("/region-options")
async def get_region_options() -> RegionOptions:
    return regions.get_region_options()
