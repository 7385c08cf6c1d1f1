from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.meetings.events import record_meeting_change
from crewlane.meetings.models import Meeting
from crewlane.meetings.schedule import build_ends_after_condition
from crewlane.workspaces.models import Membership


async def count_open_records(session: AsyncSession, *, workspace_id: UUID, user_id: UUID) -> int:
    return (
        await session.exec(select(func.count()).where(_is_open_meeting_of(workspace_id, user_id)))
    ).one()


async def transfer_open_records(
    session: AsyncSession, *, membership: Membership, user_id: UUID, successor_id: UUID
) -> None:
    statement = (
        select(Meeting)
        .where(_is_open_meeting_of(membership.workspace_id, user_id))
        .with_for_update(key_share=True)
    )
    for meeting in await session.exec(statement):
        meeting.created_by = successor_id
        meeting.revision += 1
        record_meeting_change(session, meeting)


def _is_open_meeting_of(workspace_id: UUID, organiser_id: UUID) -> ColumnElement[bool]:
    return and_(
        Meeting.workspace_id == workspace_id,
        Meeting.created_by == organiser_id,
        ~col(Meeting.is_cancelled),
        build_ends_after_condition(get_current_time()),
    )
