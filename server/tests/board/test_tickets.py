import asyncio
from uuid import uuid4

import pytest

from tests.board.support import (
    attach_file,
    create_cycle,
    create_module,
    create_project,
    create_ticket,
    get_ticket,
    list_titles,
    patch_ticket,
    post_ticket,
    update_ticket,
)
from tests.chat.support import create_channel, send_message


async def test_concurrent_creation_never_repeats_a_number(member, project):
    tickets = await asyncio.gather(*(create_ticket(member, project) for _ in range(10)))

    assert sorted(ticket["number"] for ticket in tickets) == list(range(1, 11))


async def test_number_of_a_deleted_ticket_is_not_reused(admin, project, ticket):
    await admin.delete(f"/tickets/{ticket['id']}")

    assert (await create_ticket(admin, project))["number"] == 2


async def test_repeated_creation_returns_the_first_ticket(admin, project, ticket):
    assert await create_ticket(admin, project, clientId=ticket["id"]) == ticket


async def test_repeated_creation_does_not_restore_a_deleted_ticket(admin, project, ticket):
    await admin.delete(f"/tickets/{ticket['id']}")

    await post_ticket(admin, project, clientId=ticket["id"])

    assert await list_titles(admin, project) == []


async def test_done_sets_completed_at(admin, ticket):
    assert (await update_ticket(admin, ticket, status="done"))["completedAt"] is not None


async def test_saving_done_again_keeps_completed_at(admin, project):
    ticket = await create_ticket(admin, project, status="done")

    result = await update_ticket(admin, ticket, status="done")

    assert result["completedAt"] == ticket["completedAt"]


async def test_leaving_done_clears_completed_at(admin, project):
    ticket = await create_ticket(admin, project, status="done")

    assert (await update_ticket(admin, ticket, status="review"))["completedAt"] is None


@pytest.mark.parametrize(
    ("points", "message"),
    [(-1, "Enter 0 or more."), (22, "Enter 21 or less."), (1.5, "Enter a whole number.")],
)
async def test_invalid_points_get_a_field_error(admin, ticket, points, message):
    response = await patch_ticket(admin, ticket, points=points)

    assert response.json()["fieldErrors"] == {"points": message}


@pytest.mark.parametrize(
    ("create_parent", "field"), [(create_cycle, "cycleId"), (create_module, "moduleId")]
)
async def test_cycle_or_module_of_another_project_gets_a_field_error(
    admin, ticket, create_parent, field
):
    parent = await create_parent(admin, await create_project(admin))

    response = await patch_ticket(admin, ticket, **{field: parent["id"]})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_removed_member_cannot_be_assigned(admin, member, ticket):
    await admin.delete(f"/members/{member.user_id}")

    response = await patch_ticket(admin, ticket, assigneeId=member.user_id)

    assert list(response.json()["fieldErrors"]) == ["assigneeId"]


async def test_late_edit_keeps_changes_to_other_fields(admin, member, ticket):
    await update_ticket(member, ticket, description="Rewritten", status="done")

    result = await update_ticket(admin, ticket, priority="high")

    assert (result["priority"], result["description"], result["status"]) == (
        "high",
        "Rewritten",
        "done",
    )


async def test_concurrent_cycle_changes_all_succeed(admin, project, ticket):
    cycle = await create_cycle(admin, project)

    responses = await asyncio.gather(
        *(patch_ticket(admin, ticket, cycleId=cycle_id) for cycle_id in [cycle["id"], None] * 3)
    )

    assert {response.status_code for response in responses} == {200}


async def test_resent_edit_does_not_overwrite_a_later_one(admin, member, ticket):
    client_id = str(uuid4())
    await update_ticket(admin, ticket, clientId=client_id, points=3)
    await update_ticket(member, ticket, points=8)

    assert (await update_ticket(admin, ticket, clientId=client_id, points=3))["points"] == 8


async def test_history_keeps_the_overwritten_value(admin, ticket):
    await update_ticket(admin, ticket, title="Renamed", points=0)
    await update_ticket(admin, ticket, previousTicketId=None)

    [edit] = await admin.list_items(f"/tickets/{ticket['id']}/edits")

    assert edit["changes"] == [
        {"field": "title", "oldValue": "Retry pairing", "newValue": "Renamed"}
    ]


async def test_assignee_is_notified_once(admin, member, ticket):
    for _ in range(2):
        await update_ticket(admin, ticket, assigneeId=member.user_id)

    [notification] = await member.list_items("/notifications")
    assert "assigned you CTL-1" in notification["title"]


async def test_deleting_a_ticket_withdraws_its_notifications(admin, member, project):
    ticket = await create_ticket(admin, project, assigneeId=member.user_id)

    await admin.delete(f"/tickets/{ticket['id']}")

    assert await member.list_items("/notifications") == []


async def test_source_message_is_linked_only_for_readers_of_its_channel(admin, member, project):
    channel = await create_channel(admin, private_members=[])
    message = await send_message(admin, channel)

    ticket = await create_ticket(admin, project, sourceMessageId=message["id"])

    assert (await get_ticket(admin, ticket))["sourceMessage"] == {
        "id": message["id"],
        "channelId": channel["id"],
    }
    assert (await get_ticket(member, ticket))["sourceMessage"] is None


async def test_every_member_can_download_an_attachment(admin, member, ticket):
    await attach_file(admin, ticket)

    [file] = (await get_ticket(member, ticket))["attachments"]

    assert (await member.get(file["storageUrl"])).content == b"%PDF-1.7"


async def test_deleting_a_ticket_ends_its_download_links(admin, ticket):
    file = await attach_file(admin, ticket)

    await admin.delete(f"/tickets/{ticket['id']}")

    assert (await admin.get(file["storageUrl"])).status_code == 404


async def test_member_cannot_remove_a_colleagues_attachment(admin, member, ticket):
    file = await attach_file(admin, ticket)

    response = await member.delete(f"/tickets/{ticket['id']}/attachments/{file['id']}")

    assert response.status_code == 403
