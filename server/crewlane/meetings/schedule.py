"""Reads of meetings by time."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import and_, col, func, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.columns import get_response_columns
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.meetings.access import build_meeting_access_condition, get_meeting
from crewlane.meetings.models import IS_INVITEE_OF_MEETING, Meeting, MeetingInvitee, Rsvp
from crewlane.meetings.schemas import MAX_MEETING_DURATION, MeetingPage, MeetingSummary
from crewlane.workspaces.models import Membership

_INVITEE_OBJECT = func.json_build_object(
    text("'user_id'"), MeetingInvitee.user_id, text("'rsvp'"), MeetingInvitee.rsvp
)
_INVITEES = select(
    func.json_agg(aggregate_order_by(_INVITEE_OBJECT, col(MeetingInvitee.position)))
).where(IS_INVITEE_OF_MEETING)
_SUMMARY_COLUMNS = [*get_response_columns(Meeting, MeetingSummary), _INVITEES.label("invitees")]


async def list_meetings(
    session: AsyncSession,
    *,
    membership: Membership,
    ends_after: datetime | None,
    starts_before: datetime | None,
    is_latest_first: bool,
    page: PageRequest,
) -> MeetingPage:
    statement = select(*_SUMMARY_COLUMNS).where(build_meeting_access_condition(membership))
    if ends_after is not None:
        statement = statement.where(build_ends_after_condition(ends_after))
    if starts_before is not None:
        statement = statement.where(Meeting.starts_at < starts_before)
    return MeetingPage.model_validate(
        await fetch_page(
            session,
            statement,
            page=page,
            order_by=[col(Meeting.starts_at), col(Meeting.id)],
            is_descending=is_latest_first,
        )
    )


async def list_booked_user_ids(
    session: AsyncSession,
    *,
    membership: Membership,
    starts_at: datetime,
    ends_at: datetime,
    ignored_meeting_id: UUID | None,
) -> list[UUID]:
    """Return who has a meeting in the period, and nothing about those meetings."""
    statement = (
        select(Meeting.created_by, MeetingInvitee.user_id, MeetingInvitee.rsvp)
        .join(MeetingInvitee)
        .where(
            Meeting.workspace_id == membership.workspace_id,
            ~col(Meeting.is_cancelled),
            Meeting.starts_at < ends_at,
            build_ends_after_condition(starts_at),
        )
    )
    if ignored_meeting_id is not None:
        await get_meeting(session, membership=membership, meeting_id=ignored_meeting_id)
        statement = statement.where(Meeting.id != ignored_meeting_id)
    rows = (await session.exec(statement)).all()
    organiser_ids = {organiser_id for organiser_id, _user_id, _rsvp in rows}
    return sorted(organiser_ids | {user_id for _id, user_id, rsvp in rows if rsvp != Rsvp.DECLINED})


def build_ends_after_condition(instant: datetime) -> ColumnElement[bool]:
    # The bound on starts_at lets its index skip the past.
    return and_(Meeting.ends_at > instant, Meeting.starts_at > instant - MAX_MEETING_DURATION)
