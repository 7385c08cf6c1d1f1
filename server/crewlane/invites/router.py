from uuid import UUID

from fastapi import APIRouter

from crewlane.http.dependencies import (
    ClientAddress,
    CurrentMembership,
    CurrentRuntime,
    CurrentUserSession,
    RequestedPage,
    UnscopedSession,
    WorkspaceSession,
)
from crewlane.invites import acceptance, service
from crewlane.invites.schemas import (
    InviteAcceptance,
    InviteBatchCreate,
    InviteCreate,
    InvitePage,
    InviteResponse,
)
from crewlane.workspaces.schemas import WorkspaceResponse
from crewlane.workspaces.service import build_workspace_response

router = APIRouter(tags=["invites"])


@router.get("/invites")
async def list_invites(
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    page: RequestedPage,
) -> InvitePage:
    return await service.list_pending_invites(
        session, settings=runtime.settings, membership=membership, page=page
    )


@router.post("/invites", status_code=201)
async def create_invite(
    request: InviteCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InviteResponse:
    invites = await service.create_invites(
        session,
        runtime=runtime,
        membership=membership,
        emails=[request.email],
        dashboard_roles=request.dashboard_roles,
        field="email",
    )
    return invites[0]


@router.post("/invites/batch", status_code=201)
async def create_invite_batch(
    request: InviteBatchCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvitePage:
    invites = await service.create_invites(
        session,
        runtime=runtime,
        membership=membership,
        emails=request.emails,
        dashboard_roles=request.dashboard_roles,
        field="emails",
    )
    return InvitePage(items=invites, next_cursor=None)


@router.post("/invites/accept")
async def accept_invite(
    request: InviteAcceptance,
    user_session: CurrentUserSession,
    session: UnscopedSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> WorkspaceResponse:
    membership = await acceptance.accept_invite(
        session,
        runtime=runtime,
        user=user_session.user,
        typed_code=request.code,
        client_address=client_address,
    )
    return await build_workspace_response(session, membership=membership)


@router.post("/invites/{invite_id}/resend")
async def resend_invite(
    invite_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InviteResponse:
    return await service.resend_invite(
        session, runtime=runtime, membership=membership, invite_id=invite_id
    )


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(
    invite_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.revoke_invite(session, membership=membership, invite_id=invite_id)
