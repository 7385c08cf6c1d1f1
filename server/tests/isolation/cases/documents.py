from uuid import uuid4

from tests.chat.support import create_channel
from tests.documents.support import (
    build_upload_request,
    create_folder,
    create_sent_document,
    trash_document,
    upload_document,
)
from tests.isolation.cases.sales import build_list_requests, build_update_requests
from tests.signing.support import sign_subject


async def create_trash_path(client):
    document = await upload_document(client)
    await trash_document(client, document)
    return f"/trash/{document['id']}"


async def build_list_folders_request(caller, foreign):
    return build_list_requests(caller, "/folders", parentId=(await create_folder(foreign))["id"])


async def build_create_folder_request(caller, foreign):
    return caller.build_request(
        "POST", "/folders", json={"name": "New", "parentId": (await create_folder(foreign))["id"]}
    )


async def build_get_folder_request(caller, foreign):
    return caller.build_request("GET", f"/folders/{(await create_folder(foreign))['id']}")


async def build_update_folder_request(caller, foreign):
    folder = await create_folder(foreign)
    return build_update_requests(
        caller,
        "/folders",
        own_record=await create_folder(caller, "Finance"),
        foreign_record=folder,
        foreign_fields=[{"parentId": folder["id"]}],
    )


async def build_trash_folder_request(caller, foreign):
    return caller.build_request("DELETE", f"/folders/{(await create_folder(foreign))['id']}")


async def build_list_documents_request(caller, foreign):
    await upload_document(foreign)
    return build_list_requests(caller, "/documents", folderId=(await create_folder(foreign))["id"])


async def build_count_documents_request(caller, foreign):
    return caller.build_request("GET", "/document-count")


async def build_upload_document_request(caller, foreign):
    return build_upload_request(caller, folder=await create_folder(foreign))


async def build_get_document_request(caller, foreign):
    return caller.build_request("GET", f"/documents/{(await upload_document(foreign))['id']}")


async def build_update_document_request(caller, foreign):
    return build_update_requests(
        caller,
        "/documents",
        own_record=await upload_document(caller),
        foreign_record=await upload_document(foreign),
        foreign_fields=[{"folderId": (await create_folder(foreign))["id"]}],
    )


async def build_trash_document_request(caller, foreign):
    return caller.build_request("DELETE", f"/documents/{(await upload_document(foreign))['id']}")


async def build_share_document_request(caller, foreign):
    return [
        caller.build_request(
            "POST",
            f"/documents/{(await upload_document(document_owner))['id']}/share",
            json={
                "clientId": str(uuid4()),
                "channelId": (await create_channel(channel_owner))["id"],
            },
        )
        for document_owner, channel_owner in [(foreign, caller), (caller, foreign)]
    ]


async def build_request_document_signature_request(caller, foreign):
    document = await upload_document(foreign)
    return caller.build_request(
        "POST", f"/documents/{document['id']}/request-signature", json={"validUntil": "2199-01-01"}
    )


async def build_download_signed_copy_request(caller, foreign):
    document = await create_sent_document(foreign)
    await sign_subject(foreign, document)
    return caller.build_request("GET", f"/documents/{document['id']}/signed-copy")


async def build_list_trash_request(caller, foreign):
    await create_trash_path(foreign)
    return caller.build_request("GET", "/trash")


async def build_restore_trash_entry_request(caller, foreign):
    return caller.build_request("POST", f"{await create_trash_path(foreign)}/restore")


async def build_purge_trash_entry_request(caller, foreign):
    return caller.build_request("DELETE", await create_trash_path(foreign))
