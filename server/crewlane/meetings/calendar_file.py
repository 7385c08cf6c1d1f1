import re
from collections.abc import Mapping, Sequence
from datetime import UTC
from typing import Literal
from uuid import UUID

from icalendar import Calendar, Event, vText
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import User
from crewlane.core.clock import get_current_time
from crewlane.meetings.models import Meeting, MeetingInvitee, Rsvp

CalendarMethod = Literal["REQUEST", "CANCEL"]

PARTICIPATION_STATUSES = {
    Rsvp.PENDING: "NEEDS-ACTION",
    Rsvp.ACCEPTED: "ACCEPTED",
    Rsvp.DECLINED: "DECLINED",
}
# RFC 5545 has no way to write these.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


class LiteralText(vText):
    r"""Keeps the \N of "C:\New", which `vText` turns into a line break."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in self.split("\\"))


async def load_participants(session: AsyncSession, *, meeting: Meeting) -> dict[UUID, User]:
    statement = select(User).where(col(User.id).in_([meeting.created_by, *meeting.invitee_ids]))
    return {user.id: user for user in await session.exec(statement)}


def build_calendar_file(
    meeting: Meeting,
    *,
    invitees: Sequence[MeetingInvitee],
    users: Mapping[UUID, User],
    method: CalendarMethod | None = None,
) -> bytes:
    """A download has no `method`, since PUBLISH forbids attendees."""
    event = Event()
    event.add("uid", str(meeting.id))
    event.add("sequence", meeting.revision)
    event.add("dtstamp", get_current_time())
    event.add("dtstart", meeting.starts_at.astimezone(UTC))
    event.add("dtend", meeting.ends_at.astimezone(UTC))
    event.add("status", "CANCELLED" if meeting.is_cancelled or method == "CANCEL" else "CONFIRMED")
    texts = {
        "summary": meeting.title,
        "description": "\n".join(format_agenda(meeting)),
        "location": meeting.location,
    }
    for name, value in texts.items():
        if value:
            event.add(name, LiteralText(CONTROL_CHARACTERS.sub("", value)))
    _add_person(event, "organizer", users[meeting.created_by])
    for invitee in invitees:
        _add_person(
            event, "attendee", users[invitee.user_id], partstat=PARTICIPATION_STATUSES[invitee.rsvp]
        )
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Crewlane//Meetings//EN")
    if method is not None:
        calendar.add("method", method)
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content


def format_agenda(meeting: Meeting) -> list[str]:
    return [f"{number}. {item}" for number, item in enumerate(meeting.agenda, start=1)]


def _add_person(event: Event, name: str, user: User, **parameters: str) -> None:
    # A deleted account has no address.
    address = f"mailto:{user.email}" if user.email else user.id.urn
    event.add(name, address, {"cn": CONTROL_CHARACTERS.sub("", user.display_name), **parameters})
