from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.meetings.announcements import HANDOVER, announce_meeting
from crewlane.meetings.events import record_meeting_change
from crewlane.meetings.models import Meeting, MeetingInvitee, Rsvp
from crewlane.meetings.schedule import build_ends_after_condition
from crewlane.workspaces.models import Membership


def build_open_condition(workspace_id: UUID, organiser_id: UUID) -> ColumnElement[bool]:
    return and_(
        Meeting.workspace_id == workspace_id,
        Meeting.created_by == organiser_id,
        ~col(Meeting.is_cancelled),
        build_ends_after_condition(get_current_time()),
    )


async def transfer_open_records(
    session: AsyncSession, *, membership: Membership, user_id: UUID, successor_id: UUID
) -> None:
    statement = (
        select(Meeting)
        .where(build_open_condition(membership.workspace_id, user_id))
        .with_for_update(key_share=True)
    )
    for meeting in (await session.exec(statement)).all():
        meeting.created_by = successor_id
        meeting.revision += 1
        for invitee in meeting.invitees:
            if invitee.user_id == successor_id:
                invitee.rsvp = Rsvp.ACCEPTED
        record_meeting_change(session, meeting)
        await announce_meeting(
            session,
            membership=membership,
            meeting=meeting,
            announcement=HANDOVER,
            recipients=meeting.invitees,
        )


async def remove_open_invitations(session: AsyncSession, *, member: Membership) -> None:
    """Take a leaving member off the meetings that are not over. Past ones stay as recorded."""
    statement = (
        select(Meeting)
        .join(MeetingInvitee)
        .where(
            Meeting.workspace_id == member.workspace_id,
            MeetingInvitee.user_id == member.user_id,
            build_ends_after_condition(get_current_time()),
        )
        .with_for_update(key_share=True, of=Meeting)
    )
    for meeting in (await session.exec(statement)).all():
        del meeting.invitees[meeting.invitee_ids.index(member.user_id)]
        record_meeting_change(session, meeting)
