from uuid import uuid4

from tests.support.api import read_json


async def create_project(client, **overrides):
    body = {"name": "Controller app", "key": f"K{uuid4().hex[:4]}", **overrides}
    return read_json(await client.post("/projects", json=body))


async def post_cycle(client, project, start_date="2127-03-01", end_date="2127-03-05"):
    body = {"name": f"From {start_date}", "startDate": start_date, "endDate": end_date}
    return await client.post(f"/projects/{project['id']}/cycles", json=body)


async def create_cycle(client, project, *dates):
    return read_json(await post_cycle(client, project, *dates))


async def create_module(client, project):
    return read_json(
        await client.post(f"/projects/{project['id']}/modules", json={"name": uuid4().hex})
    )


def build_body(**fields):
    return {"clientId": str(uuid4()), **fields}


async def post_ticket(client, project, title="Retry pairing", **fields):
    return await client.post(
        f"/projects/{project['id']}/tickets", json=build_body(title=title, **fields)
    )


async def create_ticket(client, project, **fields):
    return read_json(await post_ticket(client, project, **fields))


async def get_ticket(client, ticket):
    return read_json(await client.get(f"/tickets/{ticket['id']}"))


async def patch_ticket(client, ticket, **fields):
    return await client.patch(f"/tickets/{ticket['id']}", json=build_body(**fields))


async def update_ticket(client, ticket, **fields):
    return read_json(await patch_ticket(client, ticket, **fields))


async def create_comment(client, ticket, body="Reproduced twice", **fields):
    return read_json(
        await client.post(f"/tickets/{ticket['id']}/comments", json=build_body(body=body, **fields))
    )


async def attach_file(client, ticket):
    file = await client.upload_file()
    return read_json(
        await client.post(f"/tickets/{ticket['id']}/attachments", json={"fileId": file["id"]})
    )


async def list_titles(client, project, **params):
    tickets = await client.list_items(f"/projects/{project['id']}/tickets", **params)
    return [ticket["title"] for ticket in tickets]
