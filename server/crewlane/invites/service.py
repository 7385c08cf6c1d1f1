from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewlane.accounts.models import User
from crewlane.core.clock import get_current_time
from crewlane.core.codes import generate_code
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.permissions import DashboardRole, Permission
from crewlane.core.settings import Settings
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.invites.errors import AlreadyMemberError
from crewlane.invites.models import Invite
from crewlane.invites.schemas import InvitePage, InviteResponse
from crewlane.mail.schemas import MailAction, MailContent
from crewlane.mail.service import queue_mail
from crewlane.rate_limits.service import AttemptLimit, count_attempt
from crewlane.runtime import Runtime
from crewlane.workspaces.access import ACTIVE_MEMBERSHIPS, require_permission
from crewlane.workspaces.models import Membership
from crewlane.workspaces.service import lock_admin_rights

INVITE_LIFETIME = timedelta(days=7)
INVITE_MAILS_PER_USER = AttemptLimit("invite_mail_per_user", 500, timedelta(days=1))


async def create_invites(
    session: AsyncSession,
    *,
    runtime: Runtime,
    membership: Membership,
    emails: list[str],
    dashboard_roles: list[DashboardRole],
    field: str,
) -> list[InviteResponse]:
    """Invite `emails`, from the request field `field`. A pending invite to one is renewed."""
    await lock_admin_rights(session, membership=membership)
    invited_members = ACTIVE_MEMBERSHIPS.join(User, col(User.id) == Membership.user_id).where(
        Membership.workspace_id == membership.workspace_id, col(User.email).in_(emails)
    )
    if member := (await session.exec(invited_members)).first():
        raise AlreadyMemberError(
            f"user_id={member.user_id} is an active member",
            message=f"{member.user.email} is already a member.",
            field=field,
        )
    statement = _select_pending_invites(membership).where(col(Invite.email).in_(emails))
    pending_invites = {invite.email: invite for invite in await session.exec(statement)}
    responses = []
    for email in dict.fromkeys(emails):
        invite = pending_invites.get(email) or Invite(
            workspace_id=membership.workspace_id,
            email=email,
            code=generate_code(),
            dashboard_roles=dashboard_roles,
            created_by=membership.user_id,
            expires_at=get_current_time(),
        )
        invite.dashboard_roles = dashboard_roles
        responses.append(
            await _send_invite(session, runtime=runtime, membership=membership, invite=invite)
        )
    return responses


async def resend_invite(
    session: AsyncSession, *, runtime: Runtime, membership: Membership, invite_id: UUID
) -> InviteResponse:
    invite = await _get_pending_invite(session, membership=membership, invite_id=invite_id)
    return await _send_invite(session, runtime=runtime, membership=membership, invite=invite)


async def revoke_invite(session: AsyncSession, *, membership: Membership, invite_id: UUID) -> None:
    invite = await _get_pending_invite(session, membership=membership, invite_id=invite_id)
    await session.delete(invite)
    record_invite_change(session, invite=invite)


async def revoke_invites_created_by(session: AsyncSession, *, membership: Membership) -> None:
    await session.exec(
        delete(Invite).where(
            col(Invite.workspace_id) == membership.workspace_id,
            col(Invite.created_by) == membership.user_id,
            col(Invite.accepted_at).is_(None),
        )
    )


async def list_pending_invites(
    session: AsyncSession, *, settings: Settings, membership: Membership, page: PageRequest
) -> InvitePage:
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    invites = await fetch_page(
        session,
        _select_pending_invites(membership),
        page=page,
        order_by=[col(Invite.created_at), col(Invite.id)],
        is_descending=True,
    )
    return InvitePage(
        items=[_build_invite_response(invite, settings=settings) for invite in invites.items],
        next_cursor=invites.next_cursor,
    )


def record_invite_change(session: AsyncSession, *, invite: Invite) -> None:
    record_event(
        session,
        EventType.INVITE_CHANGED,
        workspace_id=invite.workspace_id,
        record_id=invite.id,
        permission=Permission.ADMINISTER_WORKSPACE,
    )


def _select_pending_invites(membership: Membership) -> SelectOfScalar[Invite]:
    return select(Invite).where(
        Invite.workspace_id == membership.workspace_id, col(Invite.accepted_at).is_(None)
    )


async def _get_pending_invite(
    session: AsyncSession, *, membership: Membership, invite_id: UUID
) -> Invite:
    await lock_admin_rights(session, membership=membership)
    statement = _select_pending_invites(membership).where(Invite.id == invite_id)
    invite = (await session.exec(statement)).first()
    if invite is None:
        raise NotFoundError(f"invite_id={invite_id} is not pending")
    return invite


async def _send_invite(
    session: AsyncSession, *, runtime: Runtime, membership: Membership, invite: Invite
) -> InviteResponse:
    await count_attempt(runtime, INVITE_MAILS_PER_USER, subject=membership.user_id)
    invite.created_by = membership.user_id
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    session.add(invite)
    record_invite_change(session, invite=invite)
    response = _build_invite_response(invite, settings=runtime.settings)
    sender_name, workspace_name = membership.user.display_name, membership.workspace.name
    content = MailContent(
        subject=f"{sender_name} invited you to {workspace_name} on Crewlane",
        heading=f"Join {workspace_name}",
        paragraphs=[
            f"{sender_name} invited you to work with {workspace_name} in Crewlane.",
            "Open the invite on your phone, or enter this code in the app.",
        ],
        code=invite.code,
        action=MailAction(label="Open invite", url=response.url),
        footnote=f"The code works once and lasts {INVITE_LIFETIME.days} days.",
    )
    queue_mail(session, recipient=response.email, content=content)
    return response


def _build_invite_response(invite: Invite, *, settings: Settings) -> InviteResponse:
    return InviteResponse(**dict(invite), url=f"{settings.public_url}/invite/{invite.code}")
