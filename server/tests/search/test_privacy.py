import pytest

from tests.chat.support import (
    create_channel,
    delete_message,
    open_direct_conversation,
    send_file,
    send_message,
)
from tests.documents.support import trash_document, upload_document
from tests.search.support import create_record_of_each_type, list_titles, list_types, run_search

OPEN_TYPES = {"message", "ticket", "inventory_item", "document"}
SALES_TYPES = {"customer", "lead", "deal", "quotation"}


@pytest.mark.parametrize(
    ("roles", "expected_types"),
    [
        ([], OPEN_TYPES),
        (["retention"], OPEN_TYPES | SALES_TYPES),
        (["finance"], OPEN_TYPES | SALES_TYPES | {"invoice"}),
    ],
)
async def test_member_finds_only_what_their_roles_and_invitations_cover(
    api, admin, roles, expected_types
):
    await create_record_of_each_type(api, admin, "Zephyr")
    member = await api.add_member(admin, roles=roles)

    assert set(await list_types(member, "zephyr")) == expected_types


async def test_another_workspace_of_the_same_user_is_not_searched(api, admin):
    await create_record_of_each_type(api, admin, "Zephyr")

    await admin.create_workspace()

    assert await list_types(admin, "zephyr") == []


async def test_private_matches_neither_show_nor_displace_readable_ones(admin, member):
    await send_message(admin, await create_channel(admin), "budget public")
    private_channel = await create_channel(admin, private_members=[])
    for _ in range(6):
        await send_message(admin, private_channel, "budget private")

    page = await run_search(member, "budget")

    assert ([item["title"] for item in page["items"]], page["truncatedTypes"]) == (
        ["budget public"],
        [],
    )


async def test_private_channel_cannot_be_named_as_the_filter(admin, member):
    channel = await create_channel(admin, private_members=[])

    response = await member.get("/search", params={"query": "a", "channelId": channel["id"]})

    assert response.status_code == 404


async def test_admin_does_not_find_direct_messages_of_others(api, admin, member):
    conversation = await open_direct_conversation(member, await api.add_member(admin))
    await send_message(member, conversation, "salary")

    assert [await list_titles(client, "salary") for client in (member, admin)] == [["salary"], []]


async def test_deleted_message_is_not_found(admin):
    await delete_message(admin, await send_message(admin, await create_channel(admin), "salary"))

    assert await list_titles(admin, "salary") == []


async def test_attachment_of_a_private_channel_is_not_found(admin, member):
    await send_file(admin, await create_channel(admin, private_members=[]), "salary.pdf")

    assert await list_titles(member, "salary") == []


async def test_trashed_document_is_not_found(admin):
    await trash_document(admin, await upload_document(admin, "salary.pdf"))

    assert await list_titles(admin, "salary") == []
