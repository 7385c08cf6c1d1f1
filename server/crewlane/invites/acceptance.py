from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import User
from crewlane.core.clock import get_current_time
from crewlane.core.codes import normalize_code
from crewlane.invites.errors import (
    AlreadyMemberError,
    InviteAlreadyUsedError,
    InviteExpiredError,
    InviteNotFoundError,
)
from crewlane.invites.models import Invite
from crewlane.invites.service import record_invite_change
from crewlane.rate_limits.service import AttemptLimit, limit_failures
from crewlane.runtime import Runtime
from crewlane.workspaces.models import Membership, MembershipStatus, Workspace
from crewlane.workspaces.service import record_member_change

CODE_FAILURES_PER_USER = AttemptLimit("invite_code_per_user", 10, timedelta(minutes=15))
CODE_FAILURES_PER_ADDRESS = AttemptLimit("invite_code_per_address", 100, timedelta(minutes=15))


async def accept_invite(
    session: AsyncSession, *, runtime: Runtime, user: User, typed_code: str, client_address: str
) -> Membership:
    limits = {CODE_FAILURES_PER_ADDRESS: client_address, CODE_FAILURES_PER_USER: user.id}
    async with limit_failures(runtime, limits):
        invite, workspace = await _lock_usable_invite(session, code=normalize_code(typed_code))
    membership = await session.get(Membership, (workspace.id, user.id))
    if membership is None:
        membership = Membership(
            workspace_id=workspace.id, workspace=workspace, user_id=user.id, user=user
        )
    elif membership.status == MembershipStatus.ACTIVE:
        raise AlreadyMemberError(f"user_id={user.id} is active in workspace_id={workspace.id}")

    membership.status = MembershipStatus.ACTIVE
    membership.dashboard_roles = invite.dashboard_roles
    membership.joined_at = invite.accepted_at = get_current_time()
    invite.email = None
    session.add(membership)
    await session.flush()
    record_invite_change(session, invite=invite)
    record_member_change(session, membership=membership)
    return membership


async def _lock_usable_invite(session: AsyncSession, *, code: str) -> tuple[Invite, Workspace]:
    # Every change to invites and members locks the workspace row first.
    workspace_statement = (
        select(Workspace)
        .join(Invite)
        .where(Invite.code == code, col(Workspace.deleted_at).is_(None))
        .with_for_update(key_share=True, of=Workspace)
    )
    workspace = (await session.exec(workspace_statement)).first()
    invite = (await session.exec(select(Invite).where(Invite.code == code))).first()
    if workspace is None or invite is None:
        raise InviteNotFoundError("code matches no invite")
    if invite.accepted_at is not None:
        raise InviteAlreadyUsedError(f"invite_id={invite.id} has accepted_at={invite.accepted_at}")
    if invite.expires_at <= get_current_time():
        raise InviteExpiredError(f"invite_id={invite.id} has expires_at={invite.expires_at}")
    return invite, workspace
