from datetime import timedelta

from tests.meetings.support import build_times, create_meeting
from tests.support.api import read_json


async def list_invitee_ids(client, meeting):
    invitees = read_json(await client.get(f"/meetings/{meeting['id']}"))["invitees"]
    return [invitee["userId"] for invitee in invitees]


async def test_removed_member_is_taken_off_an_upcoming_meeting(admin, member, colleague):
    meeting = await create_meeting(admin, member, colleague)

    read_json(await admin.delete(f"/members/{member.user_id}"))

    assert await list_invitee_ids(admin, meeting) == [colleague.user_id]


async def test_leaving_member_is_taken_off_an_upcoming_meeting(admin, member, meeting):
    read_json(await member.post("/workspace/leave"))

    assert await list_invitee_ids(admin, meeting) == []


async def test_removed_member_stays_on_a_past_meeting(admin, member):
    meeting = await create_meeting(admin, member, **build_times(timedelta(days=-1)))

    read_json(await admin.delete(f"/members/{member.user_id}"))

    assert await list_invitee_ids(admin, meeting) == [member.user_id]
