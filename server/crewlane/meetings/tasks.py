from datetime import datetime, timedelta
from math import ceil

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.deferred_tasks import defer_task
from crewlane.core.record_types import RecordType
from crewlane.meetings.models import Meeting, Rsvp
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.runtime import Runtime

REMINDER_BATCH_SIZE = 200


async def send_meeting_reminders(runtime: Runtime) -> None:
    now = get_current_time()
    statement = (
        select(Meeting)
        .where(col(Meeting.reminder_due_at) <= now)
        .order_by(col(Meeting.reminder_due_at))
        .limit(REMINDER_BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    async with runtime.begin_unscoped_transaction() as session:
        meetings = (await session.exec(statement)).all()
        for meeting in meetings:
            meeting.reminder_due_at = None
            if now < meeting.ends_at:
                await _remind_participants(session, meeting=meeting, now=now)
        if len(meetings) == REMINDER_BATCH_SIZE:
            defer_task(session, "send_meeting_reminders")


async def _remind_participants(session: AsyncSession, *, meeting: Meeting, now: datetime) -> None:
    declined_ids = {
        invitee.user_id for invitee in meeting.invitees if invitee.rsvp == Rsvp.DECLINED
    }
    minute_count = ceil((meeting.starts_at - now) / timedelta(minutes=1))
    timing = f"starts in {minute_count} min" if minute_count > 0 else "has started"
    await create_notification(
        session,
        NotificationKind.MEETING_REMINDER,
        workspace_id=meeting.workspace_id,
        recipient_ids={meeting.created_by, *meeting.invitee_ids} - declined_ids,
        title=f"{meeting.title} {timing}",
        body=meeting.location or ", ".join(meeting.agenda),
        record_type=RecordType.MEETING,
        record_id=meeting.id,
    )


TASKS = {send_meeting_reminders: timedelta(seconds=20)}
