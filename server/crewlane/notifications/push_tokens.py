from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import UserSession
from crewlane.notifications.models import PushToken


async def register_push_token(session: AsyncSession, *, user_session_id: UUID, token: str) -> None:
    """A device has one token and one session, so earlier pairings of either are replaced."""
    await session.exec(delete(PushToken).where(col(PushToken.user_session_id) == user_session_id))
    await session.exec(
        insert(PushToken)
        .values(token=token, user_session_id=user_session_id)
        .on_conflict_do_update(index_elements=["token"], set_={"user_session_id": user_session_id})
    )


async def list_push_tokens(session: AsyncSession, *, user_id: UUID) -> Sequence[str]:
    statement = select(PushToken.token).join(UserSession).where(UserSession.user_id == user_id)
    return (await session.exec(statement)).all()
