import asyncio
from uuid import UUID

import time_machine
from pydantic import SecretStr

from crewlane.core.clock import get_current_time
from crewlane.huddles.ice_servers import build_ice_servers
from crewlane.huddles.tasks import expire_huddle_participants
from tests.accounts.support import advance_clock
from tests.chat.support import create_channel, list_messages, remove_from_channel
from tests.huddles.support import (
    join_huddle,
    list_participant_ids,
    list_participants,
    post_participant,
)
from tests.support.api import read_json


async def test_two_people_starting_at_once_share_one_huddle(admin, member, channel):
    await asyncio.gather(join_huddle(admin, channel), join_huddle(member, channel))

    assert [len(huddle["participants"]) for huddle in await admin.list_items("/huddles")] == [2]


async def test_huddle_continues_when_its_starter_leaves(admin, member, channel):
    starter_id, other_id = await join_huddle(admin, channel), await join_huddle(member, channel)

    read_json(await admin.delete(f"/huddle-participants/{starter_id}"))

    assert await list_participant_ids(admin) == [other_id]


async def test_last_leave_ends_the_huddle_and_records_its_duration(admin, channel):
    with time_machine.travel(get_current_time(), tick=False) as clock:
        participant_id = await join_huddle(admin, channel)
        clock.shift(20)
        read_json(await admin.delete(f"/huddle-participants/{participant_id}"))

    [line] = await list_messages(admin, channel)
    assert (line["kind"], line["huddleDurationSeconds"]) == ("huddle", 20)
    assert await admin.list_items("/huddles") == []


async def test_rejoin_replaces_the_killed_app(admin, member, channel):
    await join_huddle(admin, channel)
    member_id = await join_huddle(member, channel)

    rejoined_id = await join_huddle(admin, channel)

    assert await list_participant_ids(member) == [member_id, rejoined_id]


async def test_huddle_ends_thirty_seconds_after_every_app_is_killed(api, admin, member, channel):
    await join_huddle(admin, channel)
    await join_huddle(member, channel)
    cursor = await member.get_last_sequence()

    with advance_clock(seconds=31):
        await expire_huddle_participants(api.runtime)

    assert await member.list_items("/huddles") == []
    assert [event["type"] for event in await member.list_events(cursor)] == [
        "huddle.changed",
        "message.updated",
    ]


async def test_ninth_person_is_refused(api, admin, channel):
    for _ in range(8):
        await join_huddle(await api.add_member(admin), channel)

    assert (await post_participant(admin, channel)).json()["code"] == "huddle_full"


async def test_others_see_the_mute_state(admin, member, channel):
    participant_id = await join_huddle(admin, channel)

    read_json(await admin.patch(f"/huddle-participants/{participant_id}", json={"isMuted": True}))

    assert [participant["isMuted"] for participant in await list_participants(member)] == [True]


async def test_participant_of_someone_else_cannot_be_removed(admin, member, channel):
    participant_id = await join_huddle(member, channel)

    assert (await admin.delete(f"/huddle-participants/{participant_id}")).status_code == 404


async def test_removal_from_the_workspace_ends_participation_at_once(admin, member, channel):
    admin_id = await join_huddle(admin, channel)
    await join_huddle(member, channel)

    read_json(await admin.delete(f"/members/{member.user_id}"))

    assert await list_participant_ids(admin) == [admin_id]


async def test_removal_from_the_channel_ends_participation_at_once(admin, member):
    channel = await create_channel(admin, private_members=[member])
    admin_id = await join_huddle(admin, channel)
    await join_huddle(member, channel)

    read_json(await remove_from_channel(admin, channel, member))

    assert await list_participant_ids(admin) == [admin_id]


async def test_huddle_of_a_private_channel_is_closed_to_others(admin, member):
    channel = await create_channel(admin, private_members=[])
    await join_huddle(admin, channel)

    assert await member.list_items("/huddles") == []
    assert (await post_participant(member, channel)).status_code == 404


def test_no_ice_server_is_offered_unless_configured(settings):
    assert (
        build_ice_servers(
            settings.model_copy(update={"stun_urls": "", "turn_urls": ""}), user_id=UUID(int=1)
        )
        == []
    )


@time_machine.travel(1_800_000_000, tick=False)
def test_turn_username_expires_after_twelve_hours(settings):
    turn_settings = settings.model_copy(
        update={"turn_urls": "turn:127.0.0.1:3478", "turn_secret": SecretStr("secret")}
    )

    server = build_ice_servers(turn_settings, user_id=UUID(int=1))[-1]

    assert server.username == f"1800043200:{UUID(int=1)}"
