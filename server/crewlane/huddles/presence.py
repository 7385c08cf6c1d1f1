"""Who is in a huddle right now."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import and_, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import UserSession
from crewlane.chat.access import build_channel_access_condition
from crewlane.chat.models import Channel
from crewlane.core.clock import get_current_time
from crewlane.huddles.models import Huddle, HuddleParticipant
from crewlane.workspaces.models import Membership, MembershipStatus

PRESENCE_TIMEOUT = timedelta(seconds=30)

_IS_SIGNED_IN = (
    select(UserSession.id).where(UserSession.id == HuddleParticipant.user_session_id).exists()
)
_IS_ACTIVE_MEMBER = exists().where(
    col(Membership.workspace_id) == HuddleParticipant.workspace_id,
    col(Membership.user_id) == HuddleParticipant.user_id,
    col(Membership.status) == MembershipStatus.ACTIVE,
)
_HAS_CHANNEL_ACCESS = (
    select(Huddle.id)
    .join(Channel)
    .where(
        Huddle.workspace_id == HuddleParticipant.workspace_id,
        Huddle.id == HuddleParticipant.huddle_id,
        col(Channel.archived_at).is_(None),
        build_channel_access_condition(col(HuddleParticipant.user_id)),
    )
    .correlate(HuddleParticipant)
    .exists()
)


def build_presence_condition() -> ColumnElement[bool]:
    """Match current participants. Lost access counts at once, before the row is deleted."""
    return and_(
        HuddleParticipant.last_seen_at > get_current_time() - PRESENCE_TIMEOUT,
        _IS_SIGNED_IN,
        _IS_ACTIVE_MEMBER,
        _HAS_CHANNEL_ACCESS,
    )


async def list_present_participants(
    session: AsyncSession, *, workspace_id: UUID, huddle_ids: Collection[UUID]
) -> Sequence[HuddleParticipant]:
    statement = (
        select(HuddleParticipant)
        .where(
            HuddleParticipant.workspace_id == workspace_id,
            col(HuddleParticipant.huddle_id).in_(huddle_ids),
            build_presence_condition(),
        )
        .order_by(col(HuddleParticipant.created_at))
    )
    return (await session.exec(statement)).all()


async def refresh_presence(
    session: AsyncSession, *, workspace_id: UUID, participant_id: UUID, user_session_id: UUID
) -> bool:
    """Return False if `participant_id` has left, or belongs to another sign-in."""
    statement = (
        update(HuddleParticipant)
        .where(
            col(HuddleParticipant.workspace_id) == workspace_id,
            col(HuddleParticipant.id) == participant_id,
            col(HuddleParticipant.user_session_id) == user_session_id,
            build_presence_condition(),
        )
        .values(last_seen_at=get_current_time())
        .returning(col(HuddleParticipant.id))
    )
    return (await session.exec(statement)).first() is not None


async def find_signal_recipient(
    session: AsyncSession,
    *,
    workspace_id: UUID,
    user_session_id: UUID,
    sender_id: UUID,
    recipient_id: UUID,
) -> HuddleParticipant | None:
    """Return the recipient if both are in one huddle and the sender is `user_session_id`."""
    statement = select(HuddleParticipant).where(
        HuddleParticipant.workspace_id == workspace_id,
        col(HuddleParticipant.id).in_([sender_id, recipient_id]),
        build_presence_condition(),
    )
    participants = {participant.id: participant for participant in await session.exec(statement)}
    sender, recipient = participants.get(sender_id), participants.get(recipient_id)
    if sender is None or recipient is None or sender.user_session_id != user_session_id:
        return None
    return recipient if recipient.huddle_id == sender.huddle_id else None
