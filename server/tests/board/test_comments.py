from tests.board.support import create_comment
from tests.support.api import read_json


async def test_resent_comment_is_stored_once(admin, ticket):
    comment = await create_comment(admin, ticket)

    await create_comment(admin, ticket, clientId=comment["id"])

    assert await admin.list_items(f"/tickets/{ticket['id']}/comments") == [comment]


async def test_author_edits_a_comment(member, ticket):
    comment = await create_comment(member, ticket)

    result = read_json(await member.patch(f"/comments/{comment['id']}", json={"body": "Fixed"}))

    assert (result["body"], result["editedAt"] is not None) == ("Fixed", True)


async def test_only_the_author_changes_a_comment(admin, member, ticket):
    path = f"/comments/{(await create_comment(member, ticket))['id']}"

    responses = [await admin.patch(path, json={"body": "Mine now"}), await admin.delete(path)]

    assert {response.status_code for response in responses} == {403}


async def test_earlier_commenter_is_notified(admin, member, ticket):
    await create_comment(member, ticket)

    await create_comment(admin, ticket, "On it")

    assert [item["body"] for item in await member.list_items("/notifications")] == ["On it"]


async def test_deleting_a_comment_withdraws_its_notification(admin, member, ticket):
    await create_comment(member, ticket, "Kept")
    comment = await create_comment(member, ticket, "Deleted")

    await member.delete(f"/comments/{comment['id']}")

    assert [item["body"] for item in await admin.list_items("/notifications")] == ["Kept"]


async def test_editing_a_comment_rewrites_its_notification(admin, member, ticket):
    comment = await create_comment(member, ticket, "The code is 4711")

    await member.patch(f"/comments/{comment['id']}", json={"body": "Ask me for the code"})

    [notification] = await admin.list_items("/notifications")
    assert notification["body"] == "Ask me for the code"


async def test_archived_project_refuses_comment_changes(admin, project, ticket):
    path = f"/comments/{(await create_comment(admin, ticket))['id']}"
    await admin.patch(f"/projects/{project['id']}", json={"isArchived": True})

    responses = [await admin.patch(path, json={"body": "Later"}), await admin.delete(path)]

    assert {response.status_code for response in responses} == {409}
