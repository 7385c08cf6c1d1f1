from dev.statement_counter import record_statements
from tests.chat.support import (
    create_channel,
    delete_message,
    format_mention,
    get_channel,
    mark_read,
    send_file,
    send_message,
)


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
