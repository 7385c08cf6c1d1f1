import pytest

from tests.chat.support import (
    create_channel,
    list_bodies,
    remove_from_channel,
    send_message,
    update_channel,
)
from tests.support.api import read_json


@pytest.fixture
async def channel_without_admin(admin, outsider, private_channel):
    read_json(await outsider.delete(f"/members/{admin.user_id}"))
    return private_channel


async def add_to_channel(client, channel, member):
    return await client.post(
        f"/channels/{channel['id']}/members", json={"userIds": [member.user_id]}
    )


async def test_added_member_reads_the_history(admin, outsider, private_channel):
    await send_message(admin, private_channel, "Earlier")

    read_json(await add_to_channel(admin, private_channel, outsider))

    assert await list_bodies(outsider, private_channel) == ["Earlier"]


async def test_member_can_leave_a_private_channel(member, private_channel):
    read_json(await remove_from_channel(member, private_channel, member))

    assert await member.list_items("/channels") == []


async def test_member_cannot_remove_someone_else(admin, member, private_channel):
    assert (await remove_from_channel(member, private_channel, admin)).status_code == 403


async def test_last_admin_cannot_leave_a_private_channel(admin, private_channel):
    response = await remove_from_channel(admin, private_channel, admin)

    assert response.json()["code"] == "last_channel_admin"


async def test_member_adds_an_admin_to_a_channel_that_has_none(
    member, outsider, channel_without_admin
):
    read_json(await add_to_channel(member, channel_without_admin, outsider))

    assert (await update_channel(outsider, channel_without_admin, name="board"))["name"] == "board"


async def test_member_adds_only_admins_to_a_channel_that_has_none(
    api, member, outsider, channel_without_admin
):
    response = await add_to_channel(member, channel_without_admin, await api.add_member(outsider))

    assert response.status_code == 403


async def test_member_cannot_add_a_second_admin(member, outsider, private_channel):
    assert (await add_to_channel(member, private_channel, outsider)).status_code == 403


async def test_removing_its_last_admin_opens_a_channel_to_nobody(outsider, channel_without_admin):
    assert (await add_to_channel(outsider, channel_without_admin, outsider)).status_code == 404


async def test_name_is_free_once_a_private_channel_has_no_members(admin, outsider):
    await create_channel(admin, "payroll", private_members=[])

    read_json(await outsider.delete(f"/members/{admin.user_id}"))

    assert (await outsider.post("/channels", json={"name": "payroll"})).status_code == 201
