from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam
from sqlalchemy.orm import contains_eager
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import UserSession
from crewlane.core.clock import get_current_time
from crewlane.core.errors import AuthenticationError, PermissionDeniedError
from crewlane.core.permissions import DashboardRole, Permission
from crewlane.workspaces.errors import MemberNotFoundError, WorkspaceNotFoundError
from crewlane.workspaces.models import Membership, MembershipStatus, Workspace

ACTIVE_MEMBERSHIPS = (
    select(Membership)
    .join(Workspace)
    .options(contains_eager(Membership.workspace))  # type: ignore[arg-type]
    .where(Membership.status == MembershipStatus.ACTIVE, col(Workspace.deleted_at).is_(None))
)

_MEMBERSHIP_OF_USER_SESSION = ACTIVE_MEMBERSHIPS.join(
    UserSession, col(UserSession.user_id) == Membership.user_id
).where(
    Membership.workspace_id == bindparam("workspace_id"),
    UserSession.id == bindparam("user_session_id"),
)


async def authenticate_member(
    session: AsyncSession, *, workspace_id: UUID, user_session_id: UUID
) -> Membership:
    """Check the stored session and the active membership, in one statement when both hold."""
    parameters = {"workspace_id": workspace_id, "user_session_id": user_session_id}
    membership = (await session.exec(_MEMBERSHIP_OF_USER_SESSION, params=parameters)).first()
    if membership is not None:
        return membership
    if not await filter_valid_user_session_ids(session, user_session_ids=[user_session_id]):
        raise AuthenticationError(f"user_session_id={user_session_id} is revoked")
    raise WorkspaceNotFoundError(f"caller is no active member of workspace_id={workspace_id}")


async def filter_valid_user_session_ids(
    session: AsyncSession, *, user_session_ids: Collection[UUID]
) -> set[UUID]:
    statement = select(UserSession.id).where(
        col(UserSession.id) == any_(bindparam("ids", list(user_session_ids), ARRAY(Uuid))),
        UserSession.expires_at > get_current_time(),
    )
    return set(await session.exec(statement))


def require_permission(membership: Membership, permission: Permission) -> None:
    if permission not in membership.permissions:
        raise PermissionDeniedError(f"user_id={membership.user_id} lacks permission={permission}")


async def list_active_memberships(
    session: AsyncSession, *, workspace_id: UUID, user_ids: Collection[UUID] | None = None
) -> Sequence[Membership]:
    statement = ACTIVE_MEMBERSHIPS.where(Membership.workspace_id == workspace_id)
    if user_ids is not None:
        statement = statement.where(col(Membership.user_id).in_(user_ids))
    return (await session.exec(statement)).all()


async def list_active_member_ids(
    session: AsyncSession, condition: ColumnElement[bool], *, workspace_id: UUID
) -> Sequence[UUID]:
    statement = select(Membership.user_id).where(
        Membership.workspace_id == workspace_id,
        Membership.status == MembershipStatus.ACTIVE,
        condition,
    )
    return (await session.exec(statement)).all()


async def list_admin_ids(session: AsyncSession, *, workspace_id: UUID) -> Sequence[UUID]:
    return await list_active_member_ids(
        session, col(Membership.is_admin).is_(True), workspace_id=workspace_id
    )


def build_role_condition(role: DashboardRole) -> ColumnElement[bool]:
    return col(Membership.dashboard_roles).any_() == role.value


async def get_active_memberships(
    session: AsyncSession,
    *,
    workspace_id: UUID,
    user_ids: Collection[UUID],
    field: str | None = None,
) -> Sequence[Membership]:
    """Resolve the `user_ids` that a client sent in the request field `field`."""
    memberships = await list_active_memberships(
        session, workspace_id=workspace_id, user_ids=user_ids
    )
    missing_ids = set(user_ids) - {membership.user_id for membership in memberships}
    if missing_ids:
        raise MemberNotFoundError(f"user_ids={missing_ids} are no active members", field=field)
    return memberships


async def get_active_membership(
    session: AsyncSession, *, workspace_id: UUID, user_id: UUID, field: str | None = None
) -> Membership:
    memberships = await get_active_memberships(
        session, workspace_id=workspace_id, user_ids=[user_id], field=field
    )
    return memberships[0]
