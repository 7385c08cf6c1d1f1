import json

import pytest

from tests.chat.support import (
    create_channel,
    delete_message,
    format_mention,
    get_channel,
    list_messages,
    open_direct_conversation,
    post_message,
    post_reaction,
    remove_from_channel,
    send_file,
    send_message,
    update_channel,
)
from tests.support.api import read_json
from tests.support.sockets import open_socket

SECRET = "merger-with-northwind"


@pytest.fixture(params=["private channel", "direct conversation"])
async def closed_channel(request, admin, member):
    if request.param == "private channel":
        return await create_channel(admin, private_members=[member])
    return await open_direct_conversation(admin, member)


async def read_feeds(client):
    """Return everything that reaches `client` without naming a record."""
    return json.dumps(
        [
            await client.list_items("/channels"),
            await client.list_items("/notifications"),
            await client.list_events(),
        ]
    )


async def report_message(client, message):
    read_json(await client.post(f"/messages/{message['id']}/reports", json={"reason": "Rude"}))


async def test_admin_outside_a_closed_channel_gets_not_found(admin, outsider, closed_channel):
    message = await send_file(admin, closed_channel)
    channel_path = f"/channels/{closed_channel['id']}"

    responses = [
        await outsider.get(channel_path),
        await outsider.get(f"{channel_path}/messages"),
        await outsider.get(f"{channel_path}/files"),
        await outsider.patch(channel_path, json={"isPrivate": False}),
        await outsider.post(f"{channel_path}/members", json={"userIds": [outsider.user_id]}),
        await outsider.get(f"/messages/{message['id']}"),
        await outsider.delete(f"/messages/{message['id']}"),
        await outsider.get(f"/files/{message['attachments'][0]['id']}"),
        await post_message(outsider, closed_channel),
        await post_reaction(outsider, message),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_mention_in_a_closed_channel_tells_an_outsider_nothing(
    admin, outsider, closed_channel
):
    await send_message(admin, closed_channel, f"{format_mention(outsider)} {SECRET}")

    feeds = await read_feeds(outsider)

    assert SECRET not in feeds
    assert closed_channel["id"] not in feeds


async def test_mention_of_a_user_in_another_workspace_notifies_nobody(api, admin, channel):
    foreign = await api.create_admin()

    await send_message(admin, channel, f"{format_mention(foreign)} {SECRET}")

    assert SECRET not in await read_feeds(foreign)


async def test_removed_member_loses_earlier_events_and_notifications(
    admin, member, private_channel
):
    await send_message(admin, private_channel, f"{format_mention(member)} {SECRET}")
    assert SECRET in await read_feeds(member)

    read_json(await remove_from_channel(admin, private_channel, member))

    assert SECRET not in await read_feeds(member)


async def test_channel_made_private_leaves_nothing_with_other_members(admin, member, channel):
    await send_message(admin, channel, f"{format_mention(member)} {SECRET}")

    await update_channel(admin, channel, isPrivate=True)

    assert SECRET not in await read_feeds(member)


async def test_removed_member_is_not_told_of_replies_to_their_thread(
    admin, member, private_channel
):
    root = await send_message(member, private_channel)
    read_json(await remove_from_channel(admin, private_channel, member))

    await send_message(admin, private_channel, SECRET, threadId=root["id"])

    assert SECRET not in await read_feeds(member)


async def test_download_link_stops_when_its_member_leaves_the_channel(
    admin, member, private_channel
):
    [attachment] = (await send_file(member, private_channel))["attachments"]

    read_json(await remove_from_channel(admin, private_channel, member))

    assert (await member.get(attachment["storageUrl"])).status_code == 404


async def test_leaving_the_workspace_ends_private_channel_membership(
    admin, member, private_channel
):
    read_json(await member.post("/workspace/leave"))

    assert (await get_channel(admin, private_channel))["memberIds"] == [admin.user_id]


async def test_deleted_text_is_gone_from_every_feed(admin, member, channel):
    message = await send_message(admin, channel, f"{format_mention(member)} {SECRET}")

    await delete_message(admin, message)

    assert SECRET not in await read_feeds(member) + json.dumps(await list_messages(member, channel))


async def test_deleted_attachment_cannot_be_downloaded(admin, channel):
    message = await send_file(admin, channel)

    await delete_message(admin, message)

    assert (await admin.get(message["attachments"][0]["storageUrl"])).status_code == 404


async def test_socket_delivers_the_message_with_a_link_for_its_reader(
    admin, member, private_channel
):
    async with open_socket(admin) as socket:
        await send_file(member, private_channel)
        [attachment] = (await socket.receive_event("message.created"))["message"]["attachments"]
    read_json(await remove_from_channel(member, private_channel, member))

    assert (await admin.get(attachment["storageUrl"])).status_code == 200


async def test_typing_in_a_closed_channel_reaches_only_its_members(
    admin, member, outsider, channel, closed_channel
):
    async with (
        open_socket(admin) as admin_socket,
        open_socket(member) as member_socket,
        open_socket(outsider) as outsider_socket,
    ):
        await admin_socket.send_frame({"type": "typing", "channelId": closed_channel["id"]})
        assert (await member_socket.receive_frame("typing"))["userId"] == admin.user_id
        await member_socket.send_frame({"type": "typing", "channelId": channel["id"]})

        assert (await outsider_socket.receive_frame("typing"))["channelId"] == channel["id"]


async def test_report_shows_a_readable_message_to_admins(admin, member, outsider, channel):
    await report_message(member, await send_message(admin, channel, SECRET))

    [report] = await outsider.list_items("/message-reports")

    assert (report["reason"], report["message"]["body"]) == ("Rude", SECRET)


async def test_report_does_not_open_a_closed_channel(admin, member, outsider, closed_channel):
    await report_message(member, await send_message(admin, closed_channel, SECRET))

    [report] = await outsider.list_items("/message-reports")

    assert (report["authorId"], report["message"]) == (admin.user_id, None)
    assert SECRET not in await read_feeds(outsider)


async def test_member_cannot_list_reports(member):
    assert (await member.get("/message-reports")).status_code == 403


async def test_dismissing_a_report_withdraws_its_notification(admin, member, channel):
    await report_message(member, await send_message(admin, channel))
    [notification] = await admin.list_items("/notifications")

    read_json(await admin.delete(f"/message-reports/{notification['recordId']}"))

    assert (
        await admin.list_items("/notifications") == await admin.list_items("/message-reports") == []
    )
