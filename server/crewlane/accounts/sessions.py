from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.errors import ReauthenticationRequiredError
from crewlane.accounts.models import User, UserSession
from crewlane.core.clock import get_current_time
from crewlane.core.errors import AuthenticationError
from crewlane.core.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
FRESH_SIGN_IN_PERIOD = timedelta(minutes=10)
TOKEN_ALGORITHM = "HS256"


def start_user_session(session: AsyncSession, *, user: User, settings: Settings) -> str:
    """Store a session for `user` and return the token that names it."""
    now = get_current_time()
    user_session = UserSession(
        user_id=user.id, authenticated_at=now, expires_at=now + SESSION_LIFETIME
    )
    session.add(user_session)
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, _load_signing_key(settings), TOKEN_ALGORITHM)


def decode_session_token(token: str, *, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(settings),
            [TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError(f"token was rejected with {type(error).__name__}") from error
    return UUID(claims["sid"])


async def get_user_session(session: AsyncSession, *, user_session_id: UUID) -> UserSession:
    statement = select(UserSession).where(UserSession.id == user_session_id)
    user_session = (await session.exec(statement)).first()
    if user_session is None:
        raise AuthenticationError(f"user_session_id={user_session_id} is revoked")
    return user_session


async def require_fresh_sign_in(session: AsyncSession, *, user_session_id: UUID) -> None:
    statement = select(UserSession.id).where(
        UserSession.id == user_session_id,
        UserSession.authenticated_at > get_current_time() - FRESH_SIGN_IN_PERIOD,
    )
    if (await session.exec(statement)).first() is None:
        raise ReauthenticationRequiredError(f"user_session_id={user_session_id} is not fresh")


def mark_freshly_signed_in(user_session: UserSession) -> None:
    user_session.authenticated_at = get_current_time()


async def revoke_other_sessions(session: AsyncSession, *, user_session: UserSession) -> None:
    await session.exec(
        delete(UserSession).where(
            col(UserSession.user_id) == user_session.user_id, col(UserSession.id) != user_session.id
        )
    )


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
