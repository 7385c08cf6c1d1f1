from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import NotFoundError, PermissionDeniedError
from crewlane.meetings.errors import MeetingCancelledError
from crewlane.meetings.models import IS_INVITEE_OF_MEETING, Meeting, MeetingInvitee
from crewlane.workspaces.models import Membership


def build_meeting_access_condition(membership: Membership) -> ColumnElement[bool]:
    """Match the `Meeting` rows that `membership` may read."""
    is_in_workspace = col(Meeting.workspace_id) == membership.workspace_id
    return (
        is_in_workspace
        if membership.is_admin
        else and_(is_in_workspace, build_participant_condition(membership.user_id))
    )


def build_participant_condition(user_id: UUID) -> ColumnElement[bool]:
    # Under OR, PostgreSQL may evaluate EXISTS by hashing every invitation of the workspace.
    invitee_id = select(MeetingInvitee.user_id).where(
        IS_INVITEE_OF_MEETING, MeetingInvitee.user_id == user_id
    )
    return or_(Meeting.created_by == user_id, invitee_id.scalar_subquery().is_not(None))


async def get_meeting(
    session: AsyncSession, *, membership: Membership, meeting_id: UUID, for_update: bool = False
) -> Meeting:
    statement = select(Meeting).where(
        build_meeting_access_condition(membership), Meeting.id == meeting_id
    )
    if for_update:
        statement = statement.with_for_update(key_share=True)
    meeting = (await session.exec(statement)).first()
    if meeting is None:
        raise NotFoundError(f"meeting_id={meeting_id} is not readable by the caller")
    return meeting


async def get_writable_meeting(
    session: AsyncSession, *, membership: Membership, meeting_id: UUID
) -> Meeting:
    meeting = await get_meeting(
        session, membership=membership, meeting_id=meeting_id, for_update=True
    )
    if meeting.created_by != membership.user_id and not membership.is_admin:
        raise PermissionDeniedError(
            f"user_id={membership.user_id} does not organise meeting_id={meeting_id}",
            message="Only the organiser or an admin can change this meeting.",
        )
    check_not_cancelled(meeting)
    return meeting


def check_not_cancelled(meeting: Meeting) -> None:
    if meeting.is_cancelled:
        raise MeetingCancelledError(f"meeting_id={meeting.id} is cancelled")
