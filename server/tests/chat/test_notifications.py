from tests.chat.support import (
    edit_message,
    format_mention,
    get_channel,
    mark_read,
    open_direct_conversation,
    send_message,
)
from tests.support.api import read_json


async def list_inbox(client):
    return [(item["title"], item["body"]) for item in await client.list_items("/notifications")]


async def list_unread_kinds(client):
    return [
        item["kind"] for item in await client.list_items("/notifications") if not item["readAt"]
    ]


async def mute_channel(client, channel):
    read_json(await client.put(f"/channels/{channel['id']}/mute", json={"isMuted": True}))


async def test_mention_notifies_even_in_a_muted_channel(admin, member, channel):
    await mute_channel(member, channel)

    await send_message(admin, channel, f"{format_mention(member)} quote is ready")

    assert await list_inbox(member) == [
        ("Ada Admin mentioned you in #general", "@Ben Member quote is ready")
    ]


async def test_mention_inside_the_text_shows_the_name(admin, member, channel):
    await send_message(admin, channel, f"Thanks {format_mention(member)}!")

    assert [body for _, body in await list_inbox(member)] == ["Thanks @Ben Member!"]


async def test_user_of_another_workspace_is_not_named(api, admin, member, channel):
    foreign = await api.create_admin()

    await send_message(admin, channel, f"{format_mention(member)} ask {format_mention(foreign)}")

    assert [body for _, body in await list_inbox(member)] == ["@Ben Member ask @someone"]


async def test_mention_cut_by_the_length_limit_is_left_out(admin, member, channel):
    await send_message(admin, channel, "x" * 190 + format_mention(member))

    assert [body for _, body in await list_inbox(member)] == ["x" * 190]


async def test_reply_notifies_the_others_in_the_thread(admin, member, channel):
    root = await send_message(admin, channel)

    await send_message(member, channel, "Agreed", threadId=root["id"])

    assert await list_inbox(admin) == [("Ben Member replied to a thread in #general", "Agreed")]
    assert await list_inbox(member) == []


async def test_inbox_keeps_the_latest_direct_message_of_an_author(admin, member):
    conversation = await open_direct_conversation(admin, member)

    await send_message(admin, conversation, "First")
    await send_message(admin, conversation, "Second")

    assert await list_inbox(member) == [("Ada Admin sent you a message", "Second")]


async def test_mention_in_a_direct_message_notifies_once(admin, member):
    await send_message(admin, await open_direct_conversation(admin, member), format_mention(member))

    assert await list_unread_kinds(member) == ["mention"]


async def test_muted_direct_conversation_does_not_notify(admin, member):
    conversation = await open_direct_conversation(admin, member)
    await mute_channel(member, conversation)

    await send_message(admin, conversation)

    assert await list_inbox(member) == []


async def test_reading_a_channel_leaves_thread_notifications_unread(admin, member, channel):
    root = await send_message(member, channel)
    await send_message(admin, channel, threadId=root["id"])

    await mark_read(member, await send_message(admin, channel, format_mention(member)))

    assert await list_unread_kinds(member) == ["reply"]


async def test_reading_a_thread_reads_its_notifications(admin, member, channel):
    root = await send_message(member, channel)
    await send_message(admin, channel, threadId=root["id"])

    read_json(await member.post(f"/messages/{root['id']}/thread/read"))

    assert await list_unread_kinds(member) == []


async def test_edit_replaces_the_quoted_text(admin, member, channel):
    message = await send_message(admin, channel, f"{format_mention(member)} wrong")

    read_json(await edit_message(admin, message, f"{format_mention(member)} right"))

    assert [body for _, body in await list_inbox(member)] == ["@Ben Member right"]


async def test_edit_announces_the_changed_inbox_entry(admin, member, channel):
    message = await send_message(admin, channel, f"{format_mention(member)} wrong")
    cursor = await member.get_last_sequence()

    read_json(await edit_message(admin, message, f"{format_mention(member)} right"))

    assert "notification.changed" in [event["type"] for event in await member.list_events(cursor)]


async def test_edit_that_removes_a_mention_withdraws_it(admin, member, channel):
    read_json(
        await edit_message(
            admin, await send_message(admin, channel, format_mention(member)), "Never mind"
        )
    )

    assert (await get_channel(member, channel))["mentionCount"] == 0
    assert await list_inbox(member) == []
