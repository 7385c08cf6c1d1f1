from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.identities import unlink_all_identities
from crewlane.accounts.models import MailedCode, PasswordCredential, User, UserSession
from crewlane.accounts.sessions import require_fresh_sign_in
from crewlane.chat.offboarding import erase_messages_of_member
from crewlane.core.clock import get_current_time
from crewlane.invites.models import Invite
from crewlane.mail.models import OutgoingMail
from crewlane.members.service import is_last_admin
from crewlane.notifications.models import Notification, NotificationPreferences
from crewlane.offboarding.member_removal import leave_workspace
from crewlane.offboarding.schemas import AccountDeletion, AccountDeletionBlockers
from crewlane.profiles.service import delete_avatar
from crewlane.workspaces.access import ACTIVE_MEMBERSHIPS
from crewlane.workspaces.models import Membership

FORMER_MEMBER_NAME = "Former member"


async def get_deletion_blockers(session: AsyncSession, *, user: User) -> AccountDeletionBlockers:
    memberships = await session.exec(ACTIVE_MEMBERSHIPS.where(Membership.user_id == user.id))
    return AccountDeletionBlockers(
        last_admin_workspace_ids=[
            membership.workspace_id
            for membership in memberships.all()
            if await is_last_admin(session, member=membership)
        ]
    )


async def delete_account(
    session: AsyncSession, *, user_session: UserSession, request: AccountDeletion
) -> None:
    await require_fresh_sign_in(session, user_session_id=user_session.id)
    user = user_session.user
    # In id order, so that concurrent deletions lock their workspaces in one order.
    statement = (
        select(Membership)
        .where(Membership.user_id == user.id)
        .order_by(col(Membership.workspace_id))
    )
    for membership in (await session.exec(statement)).all():
        await leave_workspace(session, membership=membership)
        if request.should_erase_messages:
            await erase_messages_of_member(
                session, workspace_id=membership.workspace_id, user_id=user.id
            )
    await _erase_personal_data(session, user=user)


async def _erase_personal_data(session: AsyncSession, *, user: User) -> None:
    await unlink_all_identities(session, user=user)
    await delete_avatar(session, user=user)
    await session.exec(delete(Notification).where(col(Notification.recipient_id) == user.id))
    for model in (NotificationPreferences, PasswordCredential, UserSession):
        await session.exec(delete(model).where(col(model.user_id) == user.id))
    await session.exec(delete(MailedCode).where(col(MailedCode.email) == user.email))
    # Mail and invites to an unverified address may be someone else's.
    if user.email_verified_at is not None:
        await session.exec(delete(OutgoingMail).where(col(OutgoingMail.recipient) == user.email))
        await session.exec(delete(Invite).where(col(Invite.email) == user.email))
    user.email = user.email_verified_at = None
    user.display_name = FORMER_MEMBER_NAME
    user.deleted_at = get_current_time()
