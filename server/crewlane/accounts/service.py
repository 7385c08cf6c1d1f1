from datetime import timedelta

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.errors import EmailAlreadyRegisteredError, InvalidCredentialsError
from crewlane.accounts.models import AuthProvider, PasswordCredential, User
from crewlane.accounts.password_hashing import hash_password, verify_password
from crewlane.accounts.schemas import SessionResponse, SignInRequest, SignUpRequest, UserResponse
from crewlane.accounts.sessions import start_user_session
from crewlane.core.settings import Settings
from crewlane.rate_limits.service import AttemptLimit, limit_failures
from crewlane.runtime import Runtime

PASSWORD_FAILURES_PER_EMAIL = AttemptLimit("password_per_email", 10, timedelta(minutes=15))
PASSWORD_FAILURES_PER_ADDRESS = AttemptLimit("password_per_address", 100, timedelta(minutes=15))


def get_avatar_url(user: User, *, settings: Settings) -> str | None:
    return f"{settings.public_url}/api/avatars/{user.avatar_id}" if user.avatar_id else None


def build_user_response(user: User, *, settings: Settings) -> UserResponse:
    return UserResponse(
        id=user.id,
        email=user.email,
        is_email_verified=user.email_verified_at is not None,
        display_name=user.display_name,
        avatar_url=get_avatar_url(user, settings=settings),
        auth_provider=user.auth_provider,
    )


def sign_in_user(session: AsyncSession, *, user: User, settings: Settings) -> SessionResponse:
    return SessionResponse(
        token=start_user_session(session, user=user, settings=settings),
        user=build_user_response(user, settings=settings),
    )


async def find_user_by_email(session: AsyncSession, *, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).first()


async def create_user(
    session: AsyncSession, *, email: str | None, display_name: str, auth_provider: AuthProvider
) -> User:
    user = User(email=email, display_name=display_name, auth_provider=auth_provider)
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailAlreadyRegisteredError("email belongs to an existing user") from error
    return user


async def create_password_user(session: AsyncSession, *, request: SignUpRequest) -> User:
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
    runtime: Runtime, *, request: SignInRequest, client_address: str
) -> User:
    limits = {
        PASSWORD_FAILURES_PER_ADDRESS: client_address,
        PASSWORD_FAILURES_PER_EMAIL: request.email,
    }
    statement = (
        select(User, PasswordCredential.password_hash)
        .join(PasswordCredential)
        .where(User.email == request.email)
    )
    async with limit_failures(runtime, limits):
        # A transaction of its own, so that no connection is held while argon2 runs.
        async with runtime.begin_autonomous_transaction() as session:
            user, password_hash = (await session.exec(statement)).first() or (None, None)
        if not await verify_password(request.password, password_hash) or user is None:
            raise InvalidCredentialsError("email and password match no credential")
    return user
