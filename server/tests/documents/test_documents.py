from uuid import uuid4

import pytest

from tests.chat.support import create_channel, delete_message, list_messages
from tests.documents.support import (
    build_upload_request,
    create_folder,
    create_sent_document,
    list_document_names,
    upload_document,
)
from tests.support.api import read_json
from tests.support.statements import count_statements


async def share_document(client, document):
    channel = await create_channel(client)
    read_json(
        await client.post(
            f"/documents/{document['id']}/share",
            json={"clientId": str(uuid4()), "channelId": channel["id"]},
        )
    )
    return (await list_messages(client, channel))[0]


@pytest.mark.parametrize("name", ["Angebot Müller & Söhne (2).pdf", "見積書.pdf", "../../عرض.pdf"])
async def test_colleague_gets_the_same_name_and_bytes(admin, member, name):
    await upload_document(admin, name, content=b"content")

    [document] = await member.list_items("/documents")

    assert document["file"]["name"] == name
    assert (await member.get(document["file"]["storageUrl"])).content == b"content"


async def test_files_with_one_name_keep_their_own_content(api, admin):
    contents_by_client = [(admin, b"1"), (admin, b"2"), (await api.create_admin(), b"3")]

    documents = [
        await upload_document(client, "quote.pdf", content=content)
        for client, content in contents_by_client
    ]

    assert [
        (await admin.get(document["file"]["storageUrl"])).content for document in documents
    ] == [b"1", b"2", b"3"]


@pytest.mark.parametrize("name", ["page.html", "drawing.svg"])
async def test_active_content_is_served_so_that_it_cannot_run(admin, name):
    document = await upload_document(admin, name, content=b"<script>alert(1)</script>")

    headers = (await admin.get(document["file"]["storageUrl"])).headers

    assert headers["content-disposition"].startswith("attachment")
    assert "sandbox" in headers["content-security-policy"]


async def test_file_over_the_limit_is_refused(admin):
    response = await admin.send(build_upload_request(admin, content=bytes(25 * 1024 * 1024 + 1)))

    assert response.status_code == 413


async def test_retried_upload_makes_one_document(admin):
    client_id = str(uuid4())

    await upload_document(admin, client_id=client_id)
    await upload_document(admin, client_id=client_id)

    assert read_json(await admin.get("/document-count")) == {"fileCount": 1}


@pytest.mark.parametrize("name", ["Lease 2027", "Lease 2027.pdf"])
async def test_renaming_keeps_the_extension(admin, name):
    document = await upload_document(admin)

    read_json(await admin.patch(f"/documents/{document['id']}", json={"name": name}))

    assert await list_document_names(admin) == ["Lease 2027.pdf"]


async def test_moved_document_is_listed_in_its_new_folder_only(admin):
    document, folder = await upload_document(admin), await create_folder(admin)

    read_json(await admin.patch(f"/documents/{document['id']}", json={"folderId": folder["id"]}))

    assert await list_document_names(admin) == []
    assert await list_document_names(admin, folderId=folder["id"]) == ["Lease.pdf"]


async def test_search_covers_every_folder(admin):
    await upload_document(admin, "Café lease.pdf", folder=await create_folder(admin))
    await upload_document(admin, "Budget.xlsx")

    assert await list_document_names(admin, query="cafe") == ["Café lease.pdf"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_member_cannot_change_a_document_of_someone_else(admin, member, method):
    document = await upload_document(admin)

    response = await member.request(method, f"/documents/{document['id']}", json={"name": "New"})

    assert response.status_code == 403


async def test_admin_can_delete_a_document_of_a_member(admin, member):
    document = await upload_document(member)

    assert (await admin.delete(f"/documents/{document['id']}")).status_code == 204


async def test_sharing_posts_the_file_as_an_attachment(admin):
    document = await upload_document(admin)

    message = await share_document(admin, document)

    assert [file["id"] for file in message["attachments"]] == [document["file"]["id"]]


async def test_shared_file_survives_the_deletion_of_its_message(api, admin):
    document = await upload_document(admin, content=b"content")

    await delete_message(admin, await share_document(admin, document))
    await api.run_deferred_tasks()

    assert (await admin.get(document["file"]["storageUrl"])).content == b"content"


async def test_list_statement_count_is_independent_of_page_size(admin):
    for _ in range(3):
        await create_sent_document(admin)

    assert await count_statements(admin, "/documents", limit=1) == await count_statements(
        admin, "/documents"
    )
