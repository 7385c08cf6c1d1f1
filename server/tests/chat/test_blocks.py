from tests.chat.support import (
    list_bodies,
    open_direct_conversation,
    post_direct_conversation,
    post_message,
)
from tests.support.api import read_json


async def test_blocked_member_cannot_start_a_conversation(admin, member, outsider):
    read_json(await member.put(f"/blocks/{admin.user_id}"))

    response = await post_direct_conversation(admin, member, outsider)

    assert response.json()["code"] == "conversation_blocked"


async def test_block_stops_direct_messages_until_it_is_lifted(admin, member):
    conversation = await open_direct_conversation(admin, member)

    read_json(await member.put(f"/blocks/{admin.user_id}"))
    await post_message(admin, conversation, "Blocked")
    read_json(await member.delete(f"/blocks/{admin.user_id}"))
    await post_message(admin, conversation, "Allowed")

    assert await list_bodies(member, conversation) == ["Allowed"]
