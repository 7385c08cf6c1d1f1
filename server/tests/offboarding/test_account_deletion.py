import asyncio
from uuid import UUID, uuid4

import pytest
from sqlmodel import SQLModel, text

from dev.app import openid_provider
from tests.accounts.provider_support import sign_in_with_provider
from tests.accounts.support import advance_clock, upload_avatar
from tests.chat.support import create_channel, format_mention, send_message
from tests.notifications.support import notify_member
from tests.search.support import create_record_of_each_type
from tests.support.api import read_json


async def post_deletion(client, **body):
    return await client.post("/account/delete", json=body)


async def list_tables_containing(api, value):
    queries = [
        f"SELECT '{name}' FROM \"{name}\" t WHERE strpos(t::text, :value) > 0"
        for name in SQLModel.metadata.tables
    ]
    async with api.runtime.begin_unscoped_transaction() as session:
        return (await session.exec(text(" UNION ".join(queries)), params={"value": value})).all()


async def test_deleted_account_is_listed_as_former_member(admin, member):
    read_json(await post_deletion(member))

    _, former = await admin.list_items("/members")

    assert (former["displayName"], former["status"]) == ("Former member", "removed")


async def test_notification_from_a_deleted_account_names_former_member(admin, member):
    await notify_member(admin, actor_id=UUID(member.user_id))

    read_json(await post_deletion(member))

    [notification] = await admin.list_items("/notifications")
    assert notification["title"] == "Former member assigned you CTL-12"


async def test_name_and_email_are_gone_from_every_table(api, admin):
    display_name = uuid4().hex
    member = await api.add_member(admin, display_name=display_name, is_admin=True)
    await create_record_of_each_type(api, member, "Zephyr")
    channel = await create_channel(admin)
    await send_message(admin, channel, format_mention(member))
    await send_message(member, channel, format_mention(admin))
    await api.run_deferred_tasks()
    read_json(await member.post("/account/email/verification-codes"))

    read_json(await post_deletion(member))

    assert await list_tables_containing(api, member.email) == []
    assert await list_tables_containing(api, display_name) == []


async def test_photo_is_deleted_from_storage(api, settings, member):
    avatar_id = (await upload_avatar(member))["avatarUrl"].rpartition("/")[2]

    read_json(await post_deletion(member))
    await api.run_deferred_tasks()

    assert not (settings.file_storage_directory / "avatars" / avatar_id).exists()


async def test_deletion_ends_the_session(member):
    read_json(await post_deletion(member))

    assert (await member.get("/account")).status_code == 401


async def test_deletion_revokes_the_apple_token(api):
    client = await sign_in_with_provider(api, "apple")

    read_json(await post_deletion(client))
    await api.run_deferred_tasks()

    assert f"refresh-apple-{client.email}" in openid_provider.revoked_tokens


async def test_deletion_needs_a_fresh_sign_in(member):
    with advance_clock(minutes=11):
        assert (await post_deletion(member)).json()["code"] == "reauthentication_required"


async def test_last_admin_cannot_delete_their_account(admin):
    assert (await post_deletion(admin)).json()["code"] == "last_admin"


async def test_blockers_name_the_workspace_of_a_last_admin(admin):
    blockers = read_json(await admin.get("/account/deletion-blockers"))

    assert blockers == {"lastAdminWorkspaceIds": [admin.workspace_id]}


async def test_last_admin_can_go_after_deleting_the_workspace(admin):
    read_json(await admin.delete("/workspace"))

    assert (await post_deletion(admin)).status_code == 204


async def test_one_of_two_admins_deleting_their_accounts_at_once_stays(api, admin):
    other_admin = await api.add_member(admin, is_admin=True)

    responses = await asyncio.gather(post_deletion(admin), post_deletion(other_admin))

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize("should_erase", [True, False])
async def test_messages_are_erased_only_on_request(api, admin, member, should_erase):
    body = uuid4().hex
    await send_message(member, await create_channel(admin), f"{format_mention(admin)} {body}")

    read_json(await post_deletion(member, shouldEraseMessages=should_erase))

    assert (await list_tables_containing(api, body) == []) is should_erase
