import pytest

from tests.board.support import create_project, create_ticket, get_ticket
from tests.chat.support import create_channel
from tests.meetings.support import create_meeting
from tests.sales.support import create_deal, create_lead
from tests.support.api import read_json

ONE_OF_EACH = {"ticketCount": 1, "leadCount": 1, "dealCount": 1, "meetingCount": 1}


@pytest.fixture
async def leaver(api, admin):
    leaver = await api.add_member(admin, roles=["sales"])
    await create_ticket(leaver, await create_project(admin), assigneeId=leaver.user_id)
    await create_lead(leaver)
    await create_deal(leaver)
    await create_deal(leaver, stage="won")
    await create_meeting(leaver, admin)
    return leaver


async def get_open_work(admin, member):
    return read_json(await admin.get(f"/members/{member.user_id}/open-work"))


async def remove_member(admin, member, *, successor):
    return await admin.delete(
        f"/members/{member.user_id}", params={"successorId": successor.user_id}
    )


async def test_open_work_counts_each_kind(admin, leaver):
    assert await get_open_work(admin, leaver) == ONE_OF_EACH


async def test_successor_receives_all_open_work(api, admin, leaver):
    successor = await api.add_member(admin, roles=["sales"])

    read_json(await remove_member(admin, leaver, successor=successor))

    assert await get_open_work(admin, successor) == ONE_OF_EACH


async def test_successor_without_the_sales_role_changes_nothing(admin, member, leaver):
    response = await remove_member(admin, leaver, successor=member)

    assert list(response.json()["fieldErrors"]) == ["successorId"]
    assert await get_open_work(admin, leaver) == ONE_OF_EACH


async def test_refused_removal_rolls_the_handover_back(admin, member):
    ticket = await create_ticket(admin, await create_project(admin), assigneeId=admin.user_id)

    response = await remove_member(admin, admin, successor=member)

    assert response.json()["code"] == "last_admin"
    assert (await get_ticket(admin, ticket))["assigneeId"] == admin.user_id


async def test_member_cannot_see_open_work(admin, member):
    assert (await member.get(f"/members/{admin.user_id}/open-work")).status_code == 403


async def test_rejoining_does_not_restore_private_channels(api, admin, member):
    await create_channel(admin, private_members=[member])
    read_json(await member.post("/workspace/leave"))

    await api.join_workspace(member, admin)

    assert await member.list_items("/channels") == []
