from unittest.mock import ANY

import pytest
import time_machine

from tests.board.support import create_cycle, create_ticket, update_ticket
from tests.support.api import read_json


@pytest.fixture
def clock():
    with time_machine.travel("2027-03-27T19:00Z") as traveller:
        yield traveller


@pytest.fixture
async def admin(api, clock):
    return await api.create_admin(time_zone="America/Los_Angeles")


@pytest.fixture
async def cycle(admin, project):
    return await create_cycle(admin, project, "2027-03-27", "2027-03-31")


@pytest.fixture
async def unfinished_ticket(admin, project, cycle, clock):
    """The 8 points that remain after the cycle, whose 5 were done on day 2 and 3 on day 4."""
    tickets = {
        points: await create_ticket(admin, project, points=points, cycleId=cycle["id"])
        for points in (5, 3, 8)
    }
    for points, completed_at in [(5, "2027-03-28T19:00Z"), (3, "2027-03-30T19:00Z")]:
        clock.move_to(completed_at)
        await update_ticket(admin, tickets[points], status="done")
    clock.move_to("2027-04-01T19:00Z")
    return tickets[8]


async def get_progress(client, cycle):
    return read_json(await client.get(f"/cycles/{cycle['id']}/progress"))


async def get_remaining_points(client, cycle):
    return [day["remainingPoints"] for day in (await get_progress(client, cycle))["burndown"]]


async def test_burndown_subtracts_the_points_completed_by_each_day(admin, cycle, unfinished_ticket):
    assert await get_remaining_points(admin, cycle) == [16, 11, 11, 8, 8]


@pytest.mark.parametrize("fields", [{"cycleId": None}, {"points": 1}, {"status": "done"}])
async def test_later_edit_leaves_an_ended_cycle_unchanged(admin, cycle, unfinished_ticket, fields):
    expected = await get_progress(admin, cycle)

    await update_ticket(admin, unfinished_ticket, **fields)

    assert await get_progress(admin, cycle) == {**expected, "openTicketCount": ANY}


async def test_later_deletion_leaves_an_ended_cycle_unchanged(admin, cycle, unfinished_ticket):
    await admin.delete(f"/tickets/{unfinished_ticket['id']}")

    assert await get_remaining_points(admin, cycle) == [16, 11, 11, 8, 8]


async def test_carry_over_moves_unfinished_points_and_keeps_the_chart(
    admin, project, cycle, unfinished_ticket
):
    next_cycle = await create_cycle(admin, project, "2027-04-01", "2027-04-05")

    await admin.post(f"/cycles/{cycle['id']}/carry-over", json={"cycleId": next_cycle["id"]})

    assert await get_remaining_points(admin, cycle) == [16, 11, 11, 8, 8]
    assert await get_remaining_points(admin, next_cycle) == [8]


async def test_last_evening_counts_in_the_workspace_time_zone(admin, project, cycle, clock):
    ticket = await create_ticket(admin, project, points=5, cycleId=cycle["id"])
    clock.move_to("2027-04-01T01:00Z")

    await update_ticket(admin, ticket, status="done")

    assert await get_remaining_points(admin, cycle) == [5, 5, 5, 5, 0]


async def test_completed_tickets_are_counted_by_assignee(admin, project, cycle):
    for assignee_id, status in [
        (admin.user_id, "done"),
        (admin.user_id, "done"),
        (admin.user_id, "todo"),
        (None, "done"),
    ]:
        await create_ticket(
            admin, project, cycleId=cycle["id"], assigneeId=assignee_id, status=status
        )

    assert (await get_progress(admin, cycle))["completedByAssignee"] == [
        {"assigneeId": admin.user_id, "ticketCount": 2},
        {"assigneeId": None, "ticketCount": 1},
    ]
