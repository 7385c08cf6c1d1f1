"""Tells invitees of a new, changed or cancelled meeting, in their inbox and by mail."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.record_types import RecordType
from crewlane.mail.schemas import MailAttachment, MailContent
from crewlane.mail.service import queue_mail
from crewlane.meetings.calendar_file import (
    CalendarMethod,
    build_calendar_file,
    format_agenda,
    load_participants,
)
from crewlane.meetings.models import Meeting, MeetingInvitee
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.workspaces.access import list_active_memberships
from crewlane.workspaces.models import Membership


@dataclass(frozen=True)
class Announcement:
    subject_prefix: str
    # Continues the actor's name.
    action: str
    method: CalendarMethod


INVITATION = Announcement("Invitation", "invited you to", "REQUEST")
CHANGE = Announcement("Updated", "updated", "REQUEST")
HANDOVER = Announcement("New organiser", "changed the organiser of", "REQUEST")
CANCELLATION = Announcement("Cancelled", "cancelled", "CANCEL")
REMOVAL = Announcement("Cancelled", "removed you from", "CANCEL")


async def announce_meeting(
    session: AsyncSession,
    *,
    membership: Membership,
    meeting: Meeting,
    announcement: Announcement,
    recipients: Sequence[MeetingInvitee],
) -> None:
    """Nothing is sent for a meeting that is over, since editing it only corrects the record."""
    recipient_ids = {invitee.user_id for invitee in recipients}
    if announcement in (CHANGE, HANDOVER, CANCELLATION):
        recipient_ids.add(meeting.created_by)
    # Any other actor is an invited admin, whose calendar needs the new version too.
    if membership.user_id == meeting.created_by and announcement != HANDOVER:
        recipient_ids.discard(membership.user_id)
    if not recipient_ids or meeting.ends_at <= get_current_time():
        return
    if announcement != REMOVAL:
        await create_notification(
            session,
            NotificationKind.MEETING_INVITATION,
            workspace_id=meeting.workspace_id,
            recipient_ids=recipient_ids,
            actor_id=membership.user_id,
            title=f"{announcement.action} {meeting.title}",
            body=format_meeting_time(meeting, membership.workspace.time_zone),
            record_type=RecordType.MEETING,
            record_id=meeting.id,
        )
    members = await list_active_memberships(
        session, workspace_id=meeting.workspace_id, user_ids=recipient_ids
    )
    users = await load_participants(session, meeting=meeting) | {
        member.user_id: member.user for member in members
    }
    # A cancellation that names only some attendees removes those alone.
    invitees = (
        [invitee for invitee in recipients if invitee.user_id in users]
        if announcement == REMOVAL
        else meeting.invitees
    )
    calendar_content = build_calendar_file(
        meeting, invitees=invitees, users=users, method=announcement.method
    )
    content = _build_mail(
        meeting, announcement, actor=membership, calendar_content=calendar_content
    )
    for member in members:
        if member.user.email and member.user.email_verified_at:
            queue_mail(session, recipient=member.user.email, content=content)


def format_meeting_time(meeting: Meeting, time_zone: str) -> str:
    """Return "Fri 26 Mar 2027, 10:00–11:00 (Europe/Berlin)"."""
    start, end = (
        instant.astimezone(ZoneInfo(time_zone)) for instant in (meeting.starts_at, meeting.ends_at)
    )
    end_label = f"–{end:%H:%M}" if end.date() == start.date() else f" – {_format_instant(end)}"
    return f"{_format_instant(start)}{end_label} ({time_zone.replace('_', ' ')})"


def _format_instant(instant: datetime) -> str:
    return f"{instant:%a} {instant.day} {instant:%b %Y, %H:%M}"


def _build_mail(
    meeting: Meeting, announcement: Announcement, *, actor: Membership, calendar_content: bytes
) -> MailContent:
    paragraphs = [
        f"{actor.user.display_name} {announcement.action} this meeting in {actor.workspace.name}.",
        f"When: {format_meeting_time(meeting, actor.workspace.time_zone)}",
    ]
    if meeting.location:
        paragraphs.append(f"Where: {meeting.location}")
    return MailContent(
        subject=f"{announcement.subject_prefix}: {meeting.title}",
        heading=meeting.title,
        paragraphs=[*paragraphs, *format_agenda(meeting)],
        footnote="Open the attachment to update your calendar.",
        reply_to=actor.user.email,
        attachments=[
            MailAttachment(
                file_name="invite.ics",
                media_type="text/calendar",
                media_type_parameters={"method": announcement.method, "charset": "utf-8"},
                content=calendar_content,
            )
        ],
    )
