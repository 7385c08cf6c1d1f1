from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.errors import EmailAlreadyRegisteredError
from crewlane.accounts.models import AuthProvider, User
from crewlane.accounts.schemas import SessionResponse, UserResponse
from crewlane.accounts.sessions import start_user_session
from crewlane.core.settings import Settings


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
    await flush_new_email(session)
    return user


async def flush_new_email(session: AsyncSession) -> None:
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailAlreadyRegisteredError("email belongs to an existing user") from error


async def lock_user(session: AsyncSession, *, user: User) -> None:
    await session.refresh(user, with_for_update={"key_share": True})
