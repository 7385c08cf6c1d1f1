import asyncio

import pytest

from dev.statement_counter import record_statements
from tests.chat.support import (
    create_channel,
    delete_message,
    format_mention,
    get_channel,
    list_bodies,
    list_messages,
    mark_read,
    open_direct_conversation,
    post_message,
    remove_from_channel,
    send_file,
    send_message,
    update_channel,
)
from tests.support.api import read_json


async def test_public_channel_is_listed_for_every_member(member, channel):
    assert await member.list_items("/channels") == [channel]


async def test_member_cannot_create_a_channel(member):
    assert (await member.post("/channels", json={"name": "mine"})).status_code == 403


async def test_member_cannot_rename_a_channel(member, channel):
    assert (await member.patch(f"/channels/{channel['id']}", json={"name": "x"})).status_code == 403


@pytest.mark.parametrize("name", ["#General ", "", "#", "x" * 41])
async def test_taken_or_invalid_name_is_a_field_error(admin, channel, name):
    response = await admin.post("/channels", json={"name": name})

    assert list(response.json()["fieldErrors"]) == ["name"]


async def test_rename_to_a_taken_name_is_refused(admin, channel, private_channel):
    response = await admin.patch(f"/channels/{channel['id']}", json={"name": "Leadership"})

    assert response.json()["code"] == "channel_name_taken"


async def test_archived_channel_takes_no_message(admin, channel):
    await update_channel(admin, channel, isArchived=True)

    assert (await post_message(admin, channel)).json()["code"] == "channel_archived"
    assert await list_messages(admin, channel) == []


async def test_restored_channel_takes_messages_again(admin, channel):
    await update_channel(admin, channel, isArchived=True)
    await update_channel(admin, channel, isArchived=False)

    assert (await post_message(admin, channel)).status_code == 201


async def test_added_member_reads_the_history(admin, outsider, private_channel):
    await send_message(admin, private_channel, "Earlier")

    read_json(
        await admin.post(
            f"/channels/{private_channel['id']}/members", json={"userIds": [outsider.user_id]}
        )
    )

    assert await list_bodies(outsider, private_channel) == ["Earlier"]


async def test_member_can_leave_a_private_channel(member, private_channel):
    read_json(await remove_from_channel(member, private_channel, member))

    assert await member.list_items("/channels") == []


async def test_member_cannot_remove_someone_else(admin, member, private_channel):
    assert (await remove_from_channel(member, private_channel, admin)).status_code == 403


async def test_last_admin_cannot_leave_a_private_channel(admin, private_channel):
    response = await remove_from_channel(admin, private_channel, admin)

    assert response.json()["code"] == "last_channel_admin"


async def test_channel_made_private_keeps_only_the_admin(admin, member, channel):
    assert (await update_channel(admin, channel, isPrivate=True))["memberIds"] == [admin.user_id]
    assert await member.list_items("/channels") == []


async def test_two_people_have_one_direct_conversation(admin, member):
    first, second = await asyncio.gather(
        open_direct_conversation(admin, member), open_direct_conversation(member, admin)
    )

    assert first["id"] == second["id"]


async def test_direct_conversation_cannot_be_made_public(admin, member):
    conversation = await open_direct_conversation(member, admin)

    response = await admin.patch(f"/channels/{conversation['id']}", json={"isPrivate": False})

    assert response.json()["code"] == "direct_conversation_fixed"


async def test_unread_count_leaves_out_own_deleted_and_thread_messages(admin, member, channel):
    root = await send_message(admin, channel)
    await send_message(admin, channel, threadId=root["id"])
    await delete_message(admin, await send_message(admin, channel))
    await send_message(member, channel)

    assert (await get_channel(member, channel))["unreadCount"] == 1


async def test_messages_from_before_joining_are_not_unread(api, admin, channel):
    await send_message(admin, channel)

    assert (await get_channel(await api.add_member(admin), channel))["unreadCount"] == 0


async def test_read_position_never_moves_back(admin, member, channel):
    first, second = await send_message(admin, channel), await send_message(admin, channel)

    await mark_read(member, second)
    await mark_read(member, first)

    assert (await get_channel(member, channel))["unreadCount"] == 0


async def test_read_position_cannot_cover_future_messages(admin, member, channel):
    await mark_read(member, {"channelId": channel["id"], "number": 500})
    await send_message(admin, channel)

    assert (await get_channel(member, channel))["unreadCount"] == 1


async def test_last_message_skips_a_deleted_one(admin, channel):
    await send_message(admin, channel, "Kept")
    await delete_message(admin, await send_message(admin, channel, "Deleted"))

    assert (await get_channel(admin, channel))["lastMessage"]["body"] == "Kept"


async def test_last_message_names_its_attachment(admin, channel):
    await send_file(admin, channel, "Q2 forecast.xlsx")

    assert (await get_channel(admin, channel))["lastMessage"][
        "attachmentName"
    ] == "Q2 forecast.xlsx"


async def test_each_channel_has_its_own_counts(admin, member, channel, private_channel):
    await send_message(admin, channel, format_mention(member))
    await send_message(admin, channel)
    await send_message(admin, private_channel)

    counts = {
        item["name"]: (item["unreadCount"], item["mentionCount"])
        for item in await member.list_items("/channels", limit=1)
    }

    assert counts == {"general": (2, 1), "leadership": (1, 0)}


async def test_channel_list_is_one_statement_after_authentication(admin):
    for _ in range(3):
        await send_file(admin, await create_channel(admin))

    with record_statements() as statements:
        await admin.list_items("/channels")

    assert len(statements) == 3
