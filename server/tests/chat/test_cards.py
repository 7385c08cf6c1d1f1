import json

import pytest

from tests.board.support import create_project, create_ticket
from tests.chat.card_support import build_card_body, create_record
from tests.chat.support import list_messages
from tests.support.api import read_json

RESTRICTED_TYPES = {"meeting": 404, "deal": 403, "quotation": 403, "invoice": 403}


async def post_card(client, channel, body):
    return await client.post(f"/channels/{channel['id']}/cards", json=body)


@pytest.mark.parametrize("record_type", RESTRICTED_TYPES)
async def test_card_gives_a_member_without_access_only_type_and_id(
    admin, member, channel, record_type
):
    record = await create_record(admin, record_type)
    read_json(await post_card(admin, channel, build_card_body(record_type, record)))

    [message] = await list_messages(member, channel)
    visible_text = json.dumps(
        [message, await member.list_events(), await member.list_items("/channels")],
        ensure_ascii=False,
    )

    assert (message["cardType"], message["cardId"], message["body"]) == (
        record_type,
        record["id"],
        "",
    )
    assert (record.get("customerName") or record["title"]) not in visible_text


@pytest.mark.parametrize(("record_type", "expected_status"), RESTRICTED_TYPES.items())
async def test_member_cannot_share_a_record_that_they_cannot_read(
    admin, member, channel, record_type, expected_status
):
    body = build_card_body(record_type, await create_record(admin, record_type))

    assert (await post_card(member, channel, body)).status_code == expected_status


async def test_repeated_share_posts_one_card(admin, channel):
    body = build_card_body("ticket", await create_record(admin, "ticket"))

    await post_card(admin, channel, body)
    await post_card(admin, channel, body)

    assert len(await list_messages(admin, channel)) == 1


async def test_ticket_number_resolves_within_its_project(admin, member):
    await create_record(admin, "ticket")
    project = await create_project(admin)
    ticket = await create_ticket(admin, project)

    response = await member.get(f"/projects/{project['id']}/ticket-reference?number=1")

    assert response.json() == {"ticketId": ticket["id"]}
