import asyncio

import pytest

from tests.chat.support import (
    post_reaction,
    send_message,
)


async def test_equivalent_encodings_are_one_reaction(admin, member, channel):
    message = await send_message(admin, channel)

    await post_reaction(admin, message, "\u2764")
    await post_reaction(admin, message, "\u2764\ufe0f")
    response = await post_reaction(member, message, "\u2764\ufe0f")

    assert response.json()["reactions"] == [
        {"emoji": "\u2764\ufe0f", "userIds": [admin.user_id, member.user_id]}
    ]


async def test_removing_a_reaction_keeps_those_of_others(admin, member, channel):
    message = await send_message(admin, channel)
    await asyncio.gather(post_reaction(admin, message), post_reaction(member, message))

    response = await admin.delete(f"/messages/{message['id']}/reactions", params={"emoji": "👍"})

    assert response.json()["reactions"] == [{"emoji": "👍", "userIds": [member.user_id]}]


@pytest.mark.parametrize("text", ["yes", "👍👍", ""])
async def test_reaction_must_be_one_emoji(admin, channel, text):
    assert (await post_reaction(admin, await send_message(admin, channel), text)).status_code == 422
