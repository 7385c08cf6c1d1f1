from uuid import uuid4

from tests.support.api import read_json
from tests.support.pdf import build_pdf


async def post_folder(client, name="Contracts", parent=None):
    return await client.post("/folders", json={"name": name, "parentId": parent and parent["id"]})


async def create_folder(client, name="Contracts", parent=None):
    return read_json(await post_folder(client, name, parent))


def build_upload_request(client, name="Lease.pdf", *, content=None, folder=None, client_id=None):
    fields = {"name": name, "clientId": client_id or str(uuid4())}
    if folder:
        fields["folderId"] = folder["id"]
    return client.build_request(
        "POST", "/documents", data=fields, files={"file": ("part", content or build_pdf(2))}
    )


async def upload_document(client, name="Lease.pdf", **options):
    return read_json(await client.send(build_upload_request(client, name, **options)))


async def list_document_names(client, **params):
    return [
        document["file"]["name"] for document in await client.list_items("/documents", **params)
    ]


async def trash_document(client, document):
    read_json(await client.delete(f"/documents/{document['id']}"))


async def post_signature_request(client, document):
    return await client.post(
        f"/documents/{document['id']}/request-signature", json={"validUntil": "2199-01-01"}
    )


async def create_sent_document(client, **options):
    return read_json(await post_signature_request(client, await upload_document(client, **options)))
