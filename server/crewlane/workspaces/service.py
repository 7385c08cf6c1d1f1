from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import User
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.permissions import DashboardRole, Permission
from crewlane.events.models import EventCounter, EventType
from crewlane.events.service import record_event
from crewlane.workspaces.access import ACTIVE_MEMBERSHIPS, require_permission
from crewlane.workspaces.errors import CurrencyLockedError
from crewlane.workspaces.models import Membership, MembershipStatus, Workspace
from crewlane.workspaces.schemas import (
    WorkspaceCreate,
    WorkspacePage,
    WorkspaceResponse,
    WorkspaceUpdate,
)


async def create_workspace(
    session: AsyncSession, *, user: User, request: WorkspaceCreate
) -> Membership:
    workspace = Workspace(
        name=request.name,
        currency=request.currency,
        time_zone=request.time_zone,
        created_by=user.id,
    )
    membership = Membership(
        workspace_id=workspace.id,
        workspace=workspace,
        user_id=user.id,
        user=user,
        is_admin=True,
        dashboard_roles=list(DashboardRole),
    )
    session.add(membership)
    await session.flush()
    session.add(EventCounter(workspace_id=workspace.id))
    return membership


async def update_workspace(
    session: AsyncSession, *, membership: Membership, request: WorkspaceUpdate
) -> None:
    await lock_admin_rights(session, membership=membership)
    workspace = membership.workspace
    changes = request.get_changes()
    currency = changes.get("currency", workspace.currency)
    if workspace.is_currency_locked and currency != workspace.currency:
        raise CurrencyLockedError(f"currency={workspace.currency} is locked")
    workspace.sqlmodel_update(changes)
    record_workspace_change(session, workspace=workspace)


async def lock_currency(session: AsyncSession, *, workspace: Workspace) -> None:
    """Fix the currency for good. Call this before copying `workspace.currency` to a document."""
    if workspace.is_currency_locked:
        return
    await lock_workspace(session, workspace=workspace)
    workspace.is_currency_locked = True
    record_workspace_change(session, workspace=workspace)


async def lock_workspace(session: AsyncSession, *, workspace: Workspace) -> None:
    """Reload `workspace` under FOR NO KEY UPDATE, which does not block rows that refer to it."""
    await session.refresh(workspace, with_for_update={"key_share": True})


async def lock_admin_rights(session: AsyncSession, *, membership: Membership) -> None:
    """Require that the caller is an admin, and stays one until the transaction ends."""
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    await lock_workspace(session, workspace=membership.workspace)
    await session.refresh(membership)
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)


def record_member_change(session: AsyncSession, *, membership: Membership) -> None:
    record_event(
        session,
        EventType.MEMBER_CHANGED,
        workspace_id=membership.workspace_id,
        record_id=membership.user_id,
    )


def record_workspace_change(session: AsyncSession, *, workspace: Workspace) -> None:
    record_event(
        session, EventType.WORKSPACE_CHANGED, workspace_id=workspace.id, record_id=workspace.id
    )


async def list_workspaces(
    session: AsyncSession, *, user_id: UUID, page: PageRequest
) -> WorkspacePage:
    memberships = await fetch_page(
        session,
        ACTIVE_MEMBERSHIPS.where(Membership.user_id == user_id),
        page=page,
        order_by=[col(Membership.joined_at), col(Membership.workspace_id)],
    )
    return WorkspacePage(
        items=await build_workspace_responses(session, memberships=memberships.items),
        next_cursor=memberships.next_cursor,
    )


async def build_workspace_responses(
    session: AsyncSession, *, memberships: Sequence[Membership]
) -> list[WorkspaceResponse]:
    statement = (
        select(Membership.workspace_id, func.count())
        .where(
            col(Membership.workspace_id).in_([item.workspace_id for item in memberships]),
            Membership.status == MembershipStatus.ACTIVE,
        )
        .group_by(col(Membership.workspace_id))
    )
    member_counts = dict((await session.exec(statement)).all())
    return [
        WorkspaceResponse(
            id=membership.workspace_id,
            name=membership.workspace.name,
            currency=membership.workspace.currency,
            is_currency_locked=membership.workspace.is_currency_locked,
            time_zone=membership.workspace.time_zone,
            member_count=member_counts.get(membership.workspace_id, 0),
            is_admin=membership.is_admin,
            dashboard_roles=membership.dashboard_roles,
            permissions=sorted(membership.permissions),
        )
        for membership in memberships
    ]


async def build_workspace_response(
    session: AsyncSession, *, membership: Membership
) -> WorkspaceResponse:
    return (await build_workspace_responses(session, memberships=[membership]))[0]
