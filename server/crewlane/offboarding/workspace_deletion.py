from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewlane.accounts.sessions import require_fresh_sign_in
from crewlane.core.clock import get_current_time
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.offboarding.schemas import DeletedWorkspace, DeletedWorkspacePage
from crewlane.workspaces.models import Membership, Workspace
from crewlane.workspaces.service import lock_admin_rights, record_workspace_change

RESTORE_PERIOD = timedelta(days=30)


async def delete_workspace(
    session: AsyncSession, *, membership: Membership, user_session_id: UUID
) -> None:
    await lock_admin_rights(session, membership=membership)
    await require_fresh_sign_in(session, user_session_id=user_session_id)
    membership.workspace.deleted_at = get_current_time()
    record_workspace_change(session, workspace=membership.workspace)


async def list_deleted_workspaces(
    session: AsyncSession, *, user_id: UUID, page: PageRequest
) -> DeletedWorkspacePage:
    workspaces = await fetch_page(
        session,
        _select_restorable_workspaces(user_id),
        page=page,
        order_by=[col(Workspace.deleted_at), col(Workspace.id)],
    )
    return DeletedWorkspacePage(
        items=[
            DeletedWorkspace(
                id=workspace.id, name=workspace.name, purge_at=workspace.deleted_at + RESTORE_PERIOD
            )
            for workspace in workspaces.items
            if workspace.deleted_at
        ],
        next_cursor=workspaces.next_cursor,
    )


async def restore_workspace(
    session: AsyncSession, *, user_id: UUID, workspace_id: UUID
) -> Membership:
    statement = (
        _select_restorable_workspaces(user_id)
        .where(Workspace.id == workspace_id)
        .with_for_update(key_share=True)
    )
    workspace = (await session.exec(statement)).first()
    if workspace is None:
        raise NotFoundError(f"workspace_id={workspace_id} is not restorable by user_id={user_id}")
    workspace.deleted_at = None
    return await session.get_one(Membership, (workspace_id, user_id))


def _select_restorable_workspaces(user_id: UUID) -> SelectOfScalar[Workspace]:
    return (
        select(Workspace)
        .join(Membership)
        .where(
            Membership.user_id == user_id,
            col(Membership.is_admin),
            col(Workspace.deleted_at) > get_current_time() - RESTORE_PERIOD,
        )
    )
