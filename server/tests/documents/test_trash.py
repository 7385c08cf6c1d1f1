from datetime import timedelta

import pytest
import time_machine

from crewlane.core.clock import get_current_time
from crewlane.documents.tasks import purge_expired_trash
from tests.documents.support import (
    create_folder,
    create_sent_document,
    list_document_names,
    trash_document,
    upload_document,
)
from tests.signing.support import get_signing_url, sign_subject
from tests.support.api import read_json


async def trash_folder(client, folder):
    read_json(await client.delete(f"/folders/{folder['id']}"))


async def restore_entry(client, entry):
    read_json(await client.post(f"/trash/{entry['id']}/restore"))


async def list_trash_names(client):
    return [entry["name"] for entry in await client.list_items("/trash", limit=1)]


async def run_purge(api, *, elapsed_days):
    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        await purge_expired_trash(api.runtime)
    await api.run_deferred_tasks()


async def test_trashed_folder_is_listed_without_its_contents(admin):
    folder = await create_folder(admin)
    await upload_document(admin, folder=await create_folder(admin, "2027", folder))

    await trash_folder(admin, folder)

    assert await list_trash_names(admin) == ["Contracts"]
    assert await list_document_names(admin, query="lease") == []


async def test_trashed_file_cannot_be_downloaded(admin):
    document = await upload_document(admin)

    await trash_document(admin, document)

    assert (await admin.get(document["file"]["storageUrl"])).status_code == 404


async def test_restored_folder_brings_back_only_what_was_deleted_with_it(admin):
    folder = await create_folder(admin)
    await upload_document(admin, "Kept.pdf", folder=folder)
    await trash_document(admin, await upload_document(admin, "Old.pdf", folder=folder))
    await trash_folder(admin, folder)

    await restore_entry(admin, folder)

    assert await list_document_names(admin, folderId=folder["id"]) == ["Kept.pdf"]


async def test_file_whose_folder_is_in_the_trash_is_restored_to_the_top_level(admin):
    folder = await create_folder(admin)
    document = await upload_document(admin, folder=folder)
    await trash_document(admin, document)
    await trash_folder(admin, folder)

    await restore_entry(admin, document)

    assert await list_document_names(admin) == ["Lease.pdf"]


async def test_restored_folder_gets_a_free_name(admin):
    folder = await create_folder(admin)
    await trash_folder(admin, folder)
    await create_folder(admin)

    await restore_entry(admin, folder)

    assert [item["name"] for item in await admin.list_items("/folders")] == [
        "Contracts",
        "Contracts (restored)",
    ]


async def test_member_cannot_delete_files_of_others_through_their_folder(admin, member):
    folder = await create_folder(member)
    await upload_document(admin, folder=folder)

    assert (await member.delete(f"/folders/{folder['id']}")).status_code == 403


@pytest.mark.parametrize(
    ("elapsed_days", "expected_names"), [(29, ["Contracts", "Lease.pdf"]), (31, [])]
)
async def test_trash_is_kept_for_30_days(api, admin, elapsed_days, expected_names):
    await trash_document(admin, await upload_document(admin))
    await trash_folder(admin, await create_folder(admin))

    await run_purge(api, elapsed_days=elapsed_days)

    assert await list_trash_names(admin) == expected_names


async def test_deleting_for_good_removes_the_stored_content(api, admin):
    document = await create_sent_document(admin)
    await trash_document(admin, document)

    read_json(await admin.delete(f"/trash/{document['id']}"))
    await api.run_deferred_tasks()

    with pytest.raises(FileNotFoundError):
        api.runtime.services.file_storage.open_file(
            f"{admin.workspace_id}/{document['file']['id']}"
        )


async def test_trashing_withdraws_a_pending_signature_request(admin, visitor):
    document = await create_sent_document(admin)

    await trash_document(admin, document)

    assert "was withdrawn" in (await visitor.get(get_signing_url(document))).text


async def test_signed_document_outlives_its_purged_folder(api, admin, visitor):
    folder = await create_folder(admin)
    await sign_subject(visitor, await create_sent_document(admin, folder=folder))
    await trash_folder(admin, folder)

    await run_purge(api, elapsed_days=31)

    [entry] = await admin.list_items("/trash")
    assert (entry["name"], entry["purgeAt"]) == ("Lease.pdf", None)


async def test_signed_document_cannot_be_deleted_for_good(admin, visitor):
    document = await create_sent_document(admin)
    await sign_subject(visitor, document)
    await trash_document(admin, document)

    assert (await admin.delete(f"/trash/{document['id']}")).json()["code"] == "document_signed"
