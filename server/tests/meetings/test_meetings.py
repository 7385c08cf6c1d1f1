import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from crewlane.core.clock import get_current_time
from tests.board.support import create_project
from tests.meetings.support import (
    build_times,
    create_action_item,
    create_meeting,
    post_meeting,
    set_rsvp,
    update_meeting,
)
from tests.support.api import read_json
from tests.support.statements import count_statements


async def list_booked_ids(client, meeting, **params):
    params = {"startsAt": meeting["startsAt"], "endsAt": meeting["endsAt"], **params}
    return set(read_json(await client.get("/meetings/booked-members", params=params))["userIds"])


@pytest.mark.parametrize("ends_at", ["2027-03-26T10:00Z", "2027-03-26T09:00Z", "2027-05-01T10:00Z"])
async def test_invalid_end_gets_a_field_error(admin, member, ends_at):
    response = await post_meeting(admin, member, startsAt="2027-03-26T10:00Z", endsAt=ends_at)

    assert list(response.json()["fieldErrors"]) == ["endsAt"]


async def test_start_cannot_be_moved_past_the_end(admin, meeting):
    response = await admin.patch(f"/meetings/{meeting['id']}", json={"startsAt": meeting["endsAt"]})

    assert list(response.json()["fieldErrors"]) == ["endsAt"]


async def test_meeting_without_invitees_gets_a_field_error(admin):
    assert list((await post_meeting(admin)).json()["fieldErrors"]) == ["inviteeIds"]


async def test_resent_creation_schedules_one_meeting(admin, member):
    client_id = str(uuid4())

    for _ in range(2):
        await create_meeting(admin, member, clientId=client_id)

    assert len(await member.list_items("/meetings")) == 1


async def test_uninvited_member_learns_nothing(colleague, meeting):
    path = f"/meetings/{meeting['id']}"

    assert (await colleague.get(path)).status_code == 404
    assert (await colleague.get(f"{path}/calendar-file")).status_code == 404
    assert await colleague.list_items("/meetings") == []
    assert meeting["id"] not in [event["recordId"] for event in await colleague.list_events()]


async def test_invitee_cannot_change_the_meeting(member, meeting):
    path = f"/meetings/{meeting['id']}"

    responses = [
        await member.patch(path, json={"notes": "A"}),
        await member.post(f"{path}/cancel"),
        await member.post(f"{path}/action-items", json={"title": "A"}),
    ]

    assert {response.status_code for response in responses} == {403}


async def test_admin_edits_a_meeting_of_others(admin, member, colleague):
    meeting = await create_meeting(member, colleague)

    assert (await update_meeting(admin, meeting, notes="Agreed"))["notes"] == "Agreed"


async def test_list_has_running_and_later_meetings_in_start_order(admin, member):
    for title, minutes in [("Later", 120), ("Over", -120), ("Running", -30)]:
        await create_meeting(admin, member, title=title, **build_times(timedelta(minutes=minutes)))

    meetings = await member.list_items(
        "/meetings", endsAfter=get_current_time().isoformat(), limit=1
    )

    assert [meeting["title"] for meeting in meetings] == ["Running", "Later"]


async def test_statement_count_is_independent_of_page_size(admin, member, meeting):
    await create_meeting(admin, member)

    assert await count_statements(member, "/meetings", limit=1) == await count_statements(
        member, "/meetings"
    )


async def test_renaming_keeps_the_rsvp(admin, member, meeting):
    await set_rsvp(member, meeting, "accepted")

    result = await update_meeting(admin, meeting, title="Renamed")

    assert result["invitees"][0]["rsvp"] == "accepted"


async def test_moving_asks_for_a_new_rsvp(admin, member, meeting):
    await set_rsvp(member, meeting, "declined")

    result = await update_meeting(admin, meeting, **build_times(timedelta(days=2)))

    assert result["invitees"][0]["rsvp"] == "pending"


async def test_organiser_and_invitee_are_booked(admin, member, colleague, meeting):
    assert await list_booked_ids(colleague, meeting) == {admin.user_id, member.user_id}


async def test_invitee_who_declined_is_free(admin, member, meeting):
    await set_rsvp(member, meeting, "declined")

    assert await list_booked_ids(admin, meeting) == {admin.user_id}


async def test_adjacent_meeting_is_no_conflict(admin, meeting):
    assert (
        await list_booked_ids(
            admin, meeting, startsAt=meeting["endsAt"], endsAt="2100-01-01T00:00Z"
        )
        == set()
    )


async def test_edited_meeting_does_not_conflict_with_itself(admin, meeting):
    assert await list_booked_ids(admin, meeting, ignoredMeetingId=meeting["id"]) == set()


async def test_resent_action_item_is_stored_once(admin, meeting):
    client_id = str(uuid4())

    for _ in range(2):
        await create_action_item(admin, meeting, clientId=client_id)

    assert len(read_json(await admin.get(f"/meetings/{meeting['id']}"))["actionItems"]) == 1


async def test_converting_an_action_item_twice_creates_one_assigned_ticket(admin, member, meeting):
    project = await create_project(admin, key="CTL")
    item = await create_action_item(admin, meeting, assigneeId=member.user_id)

    responses = await asyncio.gather(
        *(
            admin.post(f"/action-items/{item['id']}/convert", json={"projectId": project["id"]})
            for _ in range(2)
        )
    )

    [ticket] = await admin.list_items(f"/projects/{project['id']}/tickets")
    assert (ticket["title"], ticket["assigneeId"]) == ("Order lamps", member.user_id)
    assert {read_json(response)["ticket"]["key"] for response in responses} == {"CTL-1"}
