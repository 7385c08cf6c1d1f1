import asyncio
from uuid import UUID, uuid4

import pytest

from crewlane.chat.offboarding import erase_messages_of_member
from dev.statement_counter import record_statements
from tests.accounts.support import advance_clock
from tests.chat.support import (
    delete_message,
    edit_message,
    list_bodies,
    list_messages,
    post_message,
    post_reaction,
    send_file,
    send_message,
    update_channel,
)
from tests.support.api import read_json


async def test_text_comes_back_unchanged(admin, member, channel):
    body = "<b>Müller & Söhne</b>\n試験 مستخدم 👩‍🔧 '; --"
    await send_message(admin, channel, body)

    assert await list_bodies(member, channel) == [body]


@pytest.mark.parametrize("body", ["", " \n", "x" * 4001, "a\x00b"])
async def test_invalid_body_is_a_field_error(admin, channel, body):
    assert list((await post_message(admin, channel, body)).json()["fieldErrors"]) == ["body"]


async def test_retry_after_twenty_minutes_returns_the_first_message(admin, channel):
    first = await send_message(admin, channel)

    with advance_clock(minutes=20):
        repeated = await send_message(admin, channel, clientId=first["clientId"])

    assert await list_messages(admin, channel) == [repeated] == [first]


async def test_same_text_with_a_new_client_id_is_a_second_message(admin, channel):
    await send_message(admin, channel, "OK")
    await send_message(admin, channel, "OK")

    assert await list_bodies(admin, channel) == ["OK", "OK"]


async def test_concurrent_retries_store_one_message(admin, channel):
    client_id = str(uuid4())

    await asyncio.gather(*(send_message(admin, channel, clientId=client_id) for _ in range(5)))

    assert len(await list_messages(admin, channel)) == 1


async def test_retry_succeeds_after_the_channel_was_archived(admin, channel):
    first = await send_message(admin, channel)
    await update_channel(admin, channel, isArchived=True)

    assert await send_message(admin, channel, clientId=first["clientId"]) == first


async def test_retry_does_not_restore_a_deleted_message(admin, channel):
    first = await send_file(admin, channel)
    deleted = await delete_message(admin, first)

    repeated = await send_message(
        admin, channel, clientId=first["clientId"], attachmentIds=[first["attachments"][0]["id"]]
    )

    assert repeated == deleted


async def test_paging_returns_each_message_once_while_more_arrive(admin, member, channel):
    await asyncio.gather(*(send_message(admin, channel) for _ in range(12)))
    first_page = read_json(await member.get(f"/channels/{channel['id']}/messages?limit=5"))
    await send_message(admin, channel)

    older_messages = await list_messages(member, channel, limit=5, cursor=first_page["nextCursor"])

    assert [message["number"] for message in first_page["items"] + older_messages] == list(
        range(12, 0, -1)
    )


async def test_page_after_a_number_continues_in_both_directions(admin, channel):
    for index in range(1, 7):
        await send_message(admin, channel, str(index))

    page = read_json(await admin.get(f"/channels/{channel['id']}/messages?afterNumber=2&limit=2"))

    assert ([message["body"] for message in page["items"]], page["hasNewer"]) == (["4", "3"], True)
    assert await list_bodies(admin, channel, cursor=page["nextCursor"]) == ["1", "2"]


async def test_other_member_downloads_an_attachment(admin, member, channel):
    await send_file(admin, channel, "Angebot Müller & Söhne (2).pdf")

    [attachment] = (await list_messages(member, channel))[0]["attachments"]

    assert attachment["name"] == "Angebot Müller & Söhne (2).pdf"
    assert (await member.get(attachment["storageUrl"])).content == b"%PDF-1.7"


async def test_upload_of_someone_else_cannot_be_attached(admin, member, channel):
    response = await post_message(
        member, channel, attachmentIds=[(await admin.upload_file())["id"]]
    )

    assert response.json()["code"] == "upload_not_found"


async def test_channel_files_are_listed_newest_first(admin, channel):
    await send_file(admin, channel, "old.pdf")
    await send_file(admin, channel, "new.pdf")

    items = await admin.list_items(f"/channels/{channel['id']}/files", limit=1)

    assert [item["file"]["name"] for item in items] == ["new.pdf", "old.pdf"]


async def test_edit_marks_the_message(admin, channel):
    edited = read_json(await edit_message(admin, await send_message(admin, channel), "Fixed"))

    assert (edited["body"], edited["version"], bool(edited["editedAt"])) == ("Fixed", 2, True)


async def test_admin_cannot_edit_a_message_of_someone_else(admin, member, channel):
    assert (await edit_message(admin, await send_message(member, channel), "x")).status_code == 403


async def test_member_cannot_delete_a_message_of_someone_else(admin, member, channel):
    message = await send_message(admin, channel)

    assert (await member.delete(f"/messages/{message['id']}")).status_code == 403


async def test_admin_deletes_a_message_of_someone_else(admin, member, channel):
    deleted = await delete_message(admin, await send_message(member, channel))

    assert (deleted["body"], deleted["version"], bool(deleted["deletedAt"])) == ("", 2, True)


async def test_erasing_a_member_keeps_the_messages_of_others(api, admin, member, channel):
    root = await send_message(admin, channel, "Kept")
    await send_message(member, channel, threadId=root["id"])
    await send_file(member, channel)

    async with api.runtime.begin_unscoped_transaction() as session:
        await erase_messages_of_member(
            session, workspace_id=UUID(member.workspace_id), user_id=UUID(member.user_id)
        )

    messages = await list_messages(admin, channel)
    assert [(item["body"], item["attachments"], item["replyCount"]) for item in messages] == [
        ("", [], 0),
        ("Kept", [], 0),
    ]


async def test_send_is_three_statements_after_authentication(admin, channel):
    with record_statements() as statements:
        await send_message(admin, channel)

    assert len(statements) == 5


@pytest.mark.parametrize("message_count", [1, 4])
async def test_history_statement_count_is_independent_of_page_size(admin, channel, message_count):
    for _ in range(message_count):
        await post_reaction(admin, await send_file(admin, channel))

    with record_statements() as statements:
        await list_messages(admin, channel)

    assert len(statements) == 5
