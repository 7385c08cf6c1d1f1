from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.email_addresses import get_required_email
from crewlane.accounts.errors import InvalidCodeError, InvalidCredentialsError
from crewlane.accounts.identities import unlink_all_identities
from crewlane.accounts.mailed_codes import CODE_MAILS_PER_EMAIL, consume_code, mail_code
from crewlane.accounts.models import (
    AuthProvider,
    CodePurpose,
    PasswordCredential,
    User,
    UserSession,
)
from crewlane.accounts.password_hashing import hash_password, verify_password
from crewlane.accounts.schemas import PasswordReset, SignUpRequest
from crewlane.accounts.service import create_user, find_user_by_email
from crewlane.accounts.sessions import require_fresh_sign_in, revoke_other_sessions
from crewlane.core.clock import get_current_time
from crewlane.rate_limits.service import AttemptLimit, count_attempt, limit_failures
from crewlane.runtime import Runtime

PASSWORD_FAILURES_PER_EMAIL = AttemptLimit("password_per_email", 10, timedelta(minutes=15))
PASSWORD_FAILURES_PER_ADDRESS = AttemptLimit("password_per_address", 100, timedelta(minutes=15))
RESET_REQUESTS_PER_ADDRESS = AttemptLimit("reset_request_per_address", 100, timedelta(minutes=15))
SIGN_UPS_PER_ADDRESS = AttemptLimit("sign_up_per_address", 1000, timedelta(hours=1))


async def sign_up(
    session: AsyncSession, *, runtime: Runtime, request: SignUpRequest, client_address: str
) -> User:
    await count_attempt(runtime, SIGN_UPS_PER_ADDRESS, subject=client_address)
    password_hash = await hash_password(request.password)
    user = await create_user(
        session,
        email=request.email,
        display_name=request.display_name,
        auth_provider=AuthProvider.PASSWORD,
    )
    session.add(PasswordCredential(user_id=user.id, password_hash=password_hash))
    return user


async def authenticate_with_password(
    runtime: Runtime, *, email: str, password: str, client_address: str
) -> User:
    limits = {PASSWORD_FAILURES_PER_ADDRESS: client_address, PASSWORD_FAILURES_PER_EMAIL: email}
    statement = (
        select(User, PasswordCredential.password_hash)
        .join(PasswordCredential)
        .where(User.email == email)
    )
    async with limit_failures(runtime, limits):
        # A transaction of its own, so that no connection is held while argon2 runs.
        async with runtime.begin_autonomous_transaction() as session:
            user, password_hash = (await session.exec(statement)).first() or (None, None)
        if not await verify_password(password, password_hash) or user is None:
            raise InvalidCredentialsError("email and password match no credential")
    return user


async def request_password_reset(
    session: AsyncSession, *, runtime: Runtime, email: str, client_address: str
) -> None:
    """Known and unknown addresses get the same response and the same limits."""
    await count_attempt(runtime, RESET_REQUESTS_PER_ADDRESS, subject=client_address)
    await count_attempt(runtime, CODE_MAILS_PER_EMAIL, subject=email)
    if await find_user_by_email(session, email=email):
        await mail_code(session, email=email, purpose=CodePurpose.PASSWORD_RESET)


async def reset_password(
    session: AsyncSession, *, runtime: Runtime, request: PasswordReset
) -> User:
    await consume_code(
        session,
        runtime=runtime,
        email=request.email,
        purpose=CodePurpose.PASSWORD_RESET,
        typed_code=request.code,
    )
    statement = select(User).where(User.email == request.email).with_for_update(key_share=True)
    user = (await session.exec(statement)).first()
    if user is None:
        raise InvalidCodeError("email of the reset code belongs to no user")
    if user.email_verified_at is None:
        # Whoever claimed the address without proof must not keep a way in.
        await unlink_all_identities(session, user=user)
        user.email_verified_at = get_current_time()
    await _save_password(session, user=user, password=request.password)
    await session.exec(delete(UserSession).where(col(UserSession.user_id) == user.id))
    return user


async def change_password(
    session: AsyncSession, *, user_session: UserSession, password: str
) -> None:
    get_required_email(user_session.user)
    await require_fresh_sign_in(session, user_session_id=user_session.id)
    await _save_password(session, user=user_session.user, password=password)
    await revoke_other_sessions(session, user_session=user_session)


async def _save_password(session: AsyncSession, *, user: User, password: str) -> None:
    password_hash = await hash_password(password)
    await session.merge(PasswordCredential(user_id=user.id, password_hash=password_hash))
