from datetime import timedelta

from icalendar import Calendar

from crewlane.core.clock import get_current_time
from tests.support.api import read_json


def build_times(starts_in=timedelta(days=1)):
    starts_at = get_current_time() + starts_in
    return {
        "startsAt": starts_at.isoformat(),
        "endsAt": (starts_at + timedelta(hours=1)).isoformat(),
    }


def build_meeting_body(*invitees, **overrides):
    return {
        "title": "Planning",
        "agenda": ["Scope"],
        "inviteeIds": [invitee.user_id for invitee in invitees],
        **build_times(),
        **overrides,
    }


async def post_meeting(client, *invitees, **overrides):
    return await client.post("/meetings", json=build_meeting_body(*invitees, **overrides))


async def create_meeting(client, *invitees, **overrides):
    return read_json(await post_meeting(client, *invitees, **overrides))


async def update_meeting(client, meeting, **fields):
    return read_json(await client.patch(f"/meetings/{meeting['id']}", json=fields))


async def cancel_meeting(client, meeting):
    read_json(await client.post(f"/meetings/{meeting['id']}/cancel"))


async def set_rsvp(client, meeting, rsvp):
    read_json(await client.put(f"/meetings/{meeting['id']}/rsvp", json={"rsvp": rsvp}))


async def create_action_item(client, meeting, **fields):
    return read_json(
        await client.post(
            f"/meetings/{meeting['id']}/action-items", json={"title": "Order lamps", **fields}
        )
    )


def parse_event(content):
    [event] = Calendar.from_ical(content).walk("VEVENT")
    return event
