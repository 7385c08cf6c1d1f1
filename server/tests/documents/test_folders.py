import asyncio

from tests.documents.support import create_folder, post_folder, upload_document


async def move_folder(client, folder, destination):
    return await client.patch(f"/folders/{folder['id']}", json={"parentId": destination["id"]})


async def test_folders_are_listed_by_name_with_their_counts(admin):
    folder = await create_folder(admin, "brand")
    await create_folder(admin, "Contracts")
    await create_folder(admin, "Logos", folder)
    await upload_document(admin, folder=folder)

    folders = await admin.list_items("/folders", limit=1)

    assert [(item["name"], item["fileCount"], item["folderCount"]) for item in folders] == [
        ("brand", 1, 1),
        ("Contracts", 0, 0),
    ]


async def test_duplicate_name_in_one_folder_is_a_field_error(admin):
    await create_folder(admin, "Contracts")

    assert list((await post_folder(admin, " contracts ")).json()["fieldErrors"]) == ["name"]


async def test_folder_cannot_move_into_itself(admin):
    folder = await create_folder(admin)

    assert (await move_folder(admin, folder, folder)).json()["code"] == "folder_cycle"


async def test_folder_cannot_move_into_a_descendant(admin):
    folder = await create_folder(admin)
    descendant = await create_folder(admin, "March", await create_folder(admin, "2027", folder))

    assert (await move_folder(admin, folder, descendant)).json()["code"] == "folder_cycle"


async def test_two_folders_cannot_move_into_each_other_in_parallel(admin):
    first, second = await create_folder(admin, "First"), await create_folder(admin, "Second")

    responses = await asyncio.gather(
        move_folder(admin, first, second), move_folder(admin, second, first)
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
