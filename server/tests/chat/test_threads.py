from tests.chat.support import (
    delete_message,
    list_bodies,
    list_messages,
    post_message,
    send_message,
)


async def test_replies_are_listed_in_their_thread_only(admin, member, channel):
    root = await send_message(admin, channel, "Root")
    await send_message(member, channel, "Reply", threadId=root["id"])

    assert await list_bodies(admin, channel) == ["Root"]
    assert await list_bodies(admin, channel, threadId=root["id"]) == ["Reply"]


async def test_thread_summary_leaves_out_a_deleted_reply(admin, member, channel):
    root = await send_message(admin, channel)
    kept_reply = await send_message(member, channel, threadId=root["id"])
    await delete_message(admin, await send_message(admin, channel, threadId=root["id"]))

    [root] = await list_messages(admin, channel)

    assert (root["replyCount"], root["replyUserIds"], root["lastReplyAt"]) == (
        1,
        [member.user_id],
        kept_reply["createdAt"],
    )


async def test_reply_to_a_message_of_another_channel_is_refused(admin, channel, private_channel):
    root = await send_message(admin, private_channel)

    assert (await post_message(admin, channel, threadId=root["id"])).status_code == 404
