import asyncio

import pytest

from tests.board.support import (
    create_cycle,
    create_module,
    create_ticket,
    get_ticket,
    patch_ticket,
    post_cycle,
    post_ticket,
)


async def test_project_key_is_unique_without_case(admin, project):
    response = await admin.post("/projects", json={"name": "Other", "key": " ctl "})

    assert response.json()["fieldErrors"] == {"key": "Another project already uses this key."}


async def test_planning_needs_the_product_role(admin, member, project):
    cycle, module = await create_cycle(admin, project), await create_module(admin, project)

    responses = [
        await member.post("/projects", json={"name": "Other", "key": "OTH"}),
        await member.patch(f"/projects/{project['id']}", json={"isArchived": True}),
        await post_cycle(member, project),
        await member.delete(f"/cycles/{cycle['id']}"),
        await member.post(f"/cycles/{cycle['id']}/carry-over", json={"cycleId": None}),
        await member.post(f"/projects/{project['id']}/modules", json={"name": "Rooms"}),
        await member.delete(f"/modules/{module['id']}"),
    ]

    assert {response.status_code for response in responses} == {403}


async def test_archived_project_refuses_ticket_changes(admin, project, ticket):
    await admin.patch(f"/projects/{project['id']}", json={"isArchived": True})

    responses = [await post_ticket(admin, project), await patch_ticket(admin, ticket, points=1)]

    assert {response.json()["code"] for response in responses} == {"project_archived"}


async def test_cycle_cannot_end_before_it_starts(admin, project):
    response = await post_cycle(admin, project, "2127-03-05", "2127-03-04")

    assert response.json()["fieldErrors"] == {"endDate": "The end can’t be before the start."}


async def test_cycles_cannot_share_a_day(admin, project):
    await create_cycle(admin, project, "2127-03-01", "2127-03-05")

    response = await post_cycle(admin, project, "2127-03-05", "2127-03-09")

    assert response.json()["message"] == "These dates overlap From 2127-03-01."


async def test_cycle_cannot_be_extended_into_the_next(admin, project):
    cycle = await create_cycle(admin, project, "2127-03-01", "2127-03-05")
    await create_cycle(admin, project, "2127-03-06", "2127-03-09")

    response = await admin.patch(f"/cycles/{cycle['id']}", json={"endDate": "2127-03-06"})

    assert response.json()["code"] == "cycle_overlap"


async def test_concurrent_overlapping_cycles_create_one(admin, project):
    responses = await asyncio.gather(post_cycle(admin, project), post_cycle(admin, project))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_dates_of_an_ended_cycle_are_fixed(admin, project):
    cycle = await create_cycle(admin, project, "2020-03-01", "2020-03-05")

    response = await admin.patch(f"/cycles/{cycle['id']}", json={"endDate": "2020-03-06"})

    assert response.json()["code"] == "cycle_ended"


@pytest.mark.parametrize(
    ("create_parent", "noun"), [(create_cycle, "cycle"), (create_module, "module")]
)
async def test_deleting_a_cycle_or_module_keeps_its_tickets(admin, project, create_parent, noun):
    parent = await create_parent(admin, project)
    ticket = await create_ticket(admin, project, **{f"{noun}Id": parent["id"]})

    await admin.delete(f"/{noun}s/{parent['id']}")

    assert (await get_ticket(admin, ticket))[f"{noun}Id"] is None
