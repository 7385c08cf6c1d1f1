from collections.abc import Collection
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import Permission
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.meetings.models import Meeting


def record_meeting_change(
    session: AsyncSession, meeting: Meeting, *, former_user_ids: Collection[UUID] = ()
) -> None:
    record_event(
        session,
        EventType.MEETING_CHANGED,
        workspace_id=meeting.workspace_id,
        record_id=meeting.id,
        user_ids={meeting.created_by, *meeting.invitee_ids, *former_user_ids},
        permission=Permission.ADMINISTER_WORKSPACE,
    )
