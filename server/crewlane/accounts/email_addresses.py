from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.errors import EmailRequiredError
from crewlane.accounts.mailed_codes import CODE_MAILS_PER_EMAIL, consume_code, mail_code
from crewlane.accounts.models import CodePurpose, User, UserSession
from crewlane.accounts.service import flush_new_email, lock_user
from crewlane.accounts.sessions import require_fresh_sign_in
from crewlane.core.clock import get_current_time
from crewlane.rate_limits.service import AttemptLimit, count_attempt
from crewlane.runtime import Runtime

EMAIL_CHANGES_PER_USER = AttemptLimit("email_change_per_user", 10, timedelta(hours=1))


def get_required_email(user: User) -> str:
    if user.email is None:
        raise EmailRequiredError(f"user_id={user.id} has no email")
    return user.email


async def send_verification_code(session: AsyncSession, *, runtime: Runtime, user: User) -> None:
    email = get_required_email(user)
    await count_attempt(runtime, CODE_MAILS_PER_EMAIL, subject=email)
    await mail_code(session, email=email, purpose=CodePurpose.EMAIL_VERIFICATION)


async def verify_email(
    session: AsyncSession, *, runtime: Runtime, user: User, typed_code: str
) -> None:
    # Locked so that the address cannot change between the check and the mark.
    await lock_user(session, user=user)
    await consume_code(
        session,
        runtime=runtime,
        email=get_required_email(user),
        purpose=CodePurpose.EMAIL_VERIFICATION,
        typed_code=typed_code,
    )
    user.email_verified_at = get_current_time()


async def change_email(
    session: AsyncSession, *, runtime: Runtime, user_session: UserSession, email: str
) -> None:
    await require_fresh_sign_in(session, user_session_id=user_session.id)
    user = user_session.user
    await count_attempt(runtime, EMAIL_CHANGES_PER_USER, subject=user.id)
    await lock_user(session, user=user)
    if email != user.email:
        user.email = email
        user.email_verified_at = None
        await flush_new_email(session)
        await send_verification_code(session, runtime=runtime, user=user)
