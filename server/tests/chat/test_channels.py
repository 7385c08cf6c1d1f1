import asyncio

import pytest

from tests.chat.support import (
    list_messages,
    open_direct_conversation,
    post_message,
    update_channel,
)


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
