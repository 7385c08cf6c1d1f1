import asyncio
from itertools import combinations_with_replacement

import pytest

from tests.support.api import read_json
from tests.support.sockets import open_socket


def demote_other(client, other):
    return client.patch(f"/members/{other.user_id}", json={"isAdmin": False})


def remove_other(client, other):
    return client.delete(f"/members/{other.user_id}")


def leave_as_other(_client, other):
    return other.post("/workspace/leave")


ADMIN_REMOVAL_PATHS = [demote_other, remove_other, leave_as_other]


@pytest.mark.parametrize("remove_admin", ADMIN_REMOVAL_PATHS)
async def test_last_admin_stays(admin, remove_admin):
    response = await remove_admin(admin, admin)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


@pytest.mark.parametrize(
    ("remove_first", "remove_second"), list(combinations_with_replacement(ADMIN_REMOVAL_PATHS, 2))
)
async def test_one_of_two_admins_removed_at_once_stays(
    api, admin, member, remove_first, remove_second
):
    other_admin = await api.add_member(admin, is_admin=True)

    await asyncio.gather(remove_first(other_admin, admin), remove_second(admin, other_admin))

    assert sum(item["isAdmin"] for item in await member.list_items("/members")) == 1


async def test_member_cannot_change_roles(member):
    response = await member.patch(f"/members/{member.user_id}", json={"isAdmin": True})

    assert response.status_code == 403


async def test_member_cannot_remove_members(admin, member):
    assert (await remove_other(member, admin)).status_code == 403


async def test_removed_member_keeps_name_without_email(admin, member):
    read_json(await remove_other(admin, member))

    _, removed = await admin.list_items("/members")

    assert (removed["displayName"], removed["email"]) == ("Ben Member", None)


async def test_removal_closes_the_open_socket(admin, member):
    async with open_socket(member) as socket:
        read_json(await remove_other(admin, member))

        assert await socket.wait_for_close_code() == 4404


async def test_removal_ends_download_links(api, admin, member):
    file = await member.upload_file()

    read_json(await remove_other(admin, member))

    assert (await api.create_client().get(file["storageUrl"])).status_code == 404


async def test_removed_admin_rejoins_with_the_roles_of_the_new_invite(api, admin):
    former_admin = await api.add_member(admin, roles=["finance"], is_admin=True)
    read_json(await remove_other(admin, former_admin))

    await api.join_workspace(former_admin, admin, roles=["product"])

    [workspace] = await former_admin.list_items("/workspaces")
    assert (workspace["isAdmin"], workspace["dashboardRoles"]) == (False, ["product"])
