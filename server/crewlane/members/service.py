from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.service import get_avatar_url
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.settings import Settings
from crewlane.invites.service import revoke_invites_created_by
from crewlane.members.errors import LastAdminError
from crewlane.members.schemas import MemberPage, MemberResponse, MemberUpdate
from crewlane.workspaces.access import ACTIVE_MEMBERSHIPS, get_active_membership
from crewlane.workspaces.models import Membership, MembershipStatus
from crewlane.workspaces.service import lock_admin_rights, record_member_change


def build_member_response(member: Membership, *, settings: Settings) -> MemberResponse:
    is_active = member.status == MembershipStatus.ACTIVE
    return MemberResponse(
        user_id=member.user_id,
        display_name=member.user.display_name,
        email=member.user.email if is_active else None,
        avatar_url=get_avatar_url(member.user, settings=settings) if is_active else None,
        is_admin=member.is_admin,
        dashboard_roles=member.dashboard_roles,
        permissions=sorted(member.permissions),
        status=member.status,
    )


async def list_members(
    session: AsyncSession, *, settings: Settings, membership: Membership, page: PageRequest
) -> MemberPage:
    """Include removed members, whose names still appear on their messages and records."""
    members = await fetch_page(
        session,
        select(Membership).where(Membership.workspace_id == membership.workspace_id),
        page=page,
        order_by=[col(Membership.joined_at), col(Membership.user_id)],
    )
    return MemberPage(
        items=[build_member_response(member, settings=settings) for member in members.items],
        next_cursor=members.next_cursor,
    )


async def update_member(
    session: AsyncSession, *, membership: Membership, user_id: UUID, request: MemberUpdate
) -> Membership:
    member = await get_member_for_update(session, membership=membership, user_id=user_id)
    changes = request.get_changes()
    if changes.get("is_admin") is False:
        await _revoke_admin_rights(session, member=member)
    member.sqlmodel_update(changes)
    record_member_change(session, membership=member)
    return member


async def get_member_for_update(
    session: AsyncSession, *, membership: Membership, user_id: UUID
) -> Membership:
    await lock_admin_rights(session, membership=membership)
    return await get_active_membership(
        session, workspace_id=membership.workspace_id, user_id=user_id
    )


async def is_last_admin(session: AsyncSession, *, member: Membership) -> bool:
    if not member.is_admin or member.workspace.deleted_at is not None:
        return False
    other_admins = ACTIVE_MEMBERSHIPS.where(
        Membership.workspace_id == member.workspace_id,
        Membership.user_id != member.user_id,
        col(Membership.is_admin),
    )
    return (await session.exec(other_admins.limit(1))).first() is None


async def end_membership(session: AsyncSession, *, member: Membership) -> None:
    await _revoke_admin_rights(session, member=member)
    member.status = MembershipStatus.REMOVED
    member.dashboard_roles = []
    record_member_change(session, membership=member)


async def _revoke_admin_rights(session: AsyncSession, *, member: Membership) -> None:
    """The caller holds the workspace lock, so two admins cannot demote each other at once."""
    if await is_last_admin(session, member=member):
        raise LastAdminError(
            f"user_id={member.user_id} is the last admin of workspace_id={member.workspace_id}",
            message=(
                f"{member.workspace.name} needs an admin. "
                "Make someone else an admin first, or delete the workspace."
            ),
        )
    member.is_admin = False
    await revoke_invites_created_by(session, membership=member)
