from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentUserSession,
    RequestedPage,
    UnscopedSession,
    UserSessionId,
    WorkspaceSession,
)
from crewlane.offboarding import account_deletion, member_removal, workspace_deletion
from crewlane.offboarding.schemas import (
    AccountDeletion,
    AccountDeletionBlockers,
    DeletedWorkspacePage,
    OpenWork,
)
from crewlane.workspaces.schemas import WorkspaceResponse
from crewlane.workspaces.service import build_workspace_response

router = APIRouter(tags=["offboarding"])


@router.get("/members/{user_id}/open-work")
async def get_open_work(
    user_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> OpenWork:
    return await member_removal.get_open_work(session, membership=membership, user_id=user_id)


@router.delete("/members/{user_id}", status_code=204)
async def remove_member(
    user_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    successor_id: Annotated[UUID | None, Query(alias="successorId")] = None,
) -> None:
    await member_removal.remove_member(
        session, membership=membership, user_id=user_id, successor_id=successor_id
    )


@router.post("/workspace/leave", status_code=204)
async def leave_workspace(membership: CurrentMembership, session: WorkspaceSession) -> None:
    await member_removal.leave_workspace(session, membership=membership)


@router.delete("/workspace", status_code=204)
async def delete_workspace(
    membership: CurrentMembership, session: WorkspaceSession, user_session_id: UserSessionId
) -> None:
    await workspace_deletion.delete_workspace(
        session, membership=membership, user_session_id=user_session_id
    )


@router.get("/deleted-workspaces")
async def list_deleted_workspaces(
    user_session: CurrentUserSession, session: UnscopedSession, page: RequestedPage
) -> DeletedWorkspacePage:
    return await workspace_deletion.list_deleted_workspaces(
        session, user_id=user_session.user_id, page=page
    )


@router.post("/deleted-workspaces/{workspace_id}/restore")
async def restore_workspace(
    workspace_id: UUID, user_session: CurrentUserSession, session: UnscopedSession
) -> WorkspaceResponse:
    membership = await workspace_deletion.restore_workspace(
        session, user_id=user_session.user_id, workspace_id=workspace_id
    )
    return await build_workspace_response(session, membership=membership)


@router.get("/account/deletion-blockers")
async def get_account_deletion_blockers(
    user_session: CurrentUserSession, session: UnscopedSession
) -> AccountDeletionBlockers:
    return await account_deletion.get_deletion_blockers(session, user=user_session.user)


@router.post("/account/delete", status_code=204)
async def delete_account(
    request: AccountDeletion, user_session: CurrentUserSession, session: UnscopedSession
) -> None:
    await account_deletion.delete_account(session, user_session=user_session, request=request)
