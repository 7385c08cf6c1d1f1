from tests.board.support import (
    attach_file,
    build_body,
    create_comment,
    create_project,
    create_ticket,
)
from tests.chat.support import create_channel, send_message
from tests.isolation.cases.projects import create_cycle_id, create_module_id, create_project_path


async def create_any_ticket(client):
    return await create_ticket(client, await create_project(client))


async def create_ticket_path(client):
    return f"/tickets/{(await create_any_ticket(client))['id']}"


async def create_comment_path(client):
    return f"/comments/{(await create_comment(client, await create_any_ticket(client)))['id']}"


async def list_id_positions(caller, foreign, create_path):
    """Return (path, fields) pairs, each with one of `foreign`'s ids."""
    own_path = await create_path(caller)
    return [
        (await create_path(foreign), {}),
        (own_path, {"cycleId": await create_cycle_id(foreign)}),
        (own_path, {"moduleId": await create_module_id(foreign)}),
        (own_path, {"assigneeId": foreign.user_id}),
    ]


async def build_get_board_request(caller, foreign):
    positions = await list_id_positions(caller, foreign, create_project_path)
    return [
        caller.build_request("GET", f"{path}/board", params=fields) for path, fields in positions
    ]


async def build_list_tickets_request(caller, foreign):
    positions = await list_id_positions(caller, foreign, create_project_path)
    return [
        caller.build_request("GET", f"{path}/tickets", params=fields) for path, fields in positions
    ]


async def build_create_ticket_request(caller, foreign):
    positions = await list_id_positions(caller, foreign, create_project_path)
    message = await send_message(foreign, await create_channel(foreign))
    positions.append((await create_project_path(caller), {"sourceMessageId": message["id"]}))
    return [
        caller.build_request("POST", f"{path}/tickets", json=build_body(title="A", **fields))
        for path, fields in positions
    ]


async def build_get_ticket_request(caller, foreign):
    return caller.build_request("GET", await create_ticket_path(foreign))


async def build_update_ticket_request(caller, foreign):
    positions = await list_id_positions(caller, foreign, create_ticket_path)
    neighbour = await create_any_ticket(foreign)
    positions.append((await create_ticket_path(caller), {"previousTicketId": neighbour["id"]}))
    return [
        caller.build_request("PATCH", path, json=build_body(title="A", **fields))
        for path, fields in positions
    ]


async def build_delete_ticket_request(caller, foreign):
    return caller.build_request("DELETE", await create_ticket_path(foreign))


async def build_list_ticket_edits_request(caller, foreign):
    return caller.build_request("GET", f"{await create_ticket_path(foreign)}/edits")


async def build_create_ticket_attachment_request(caller, foreign):
    return [
        caller.build_request(
            "POST",
            f"{await create_ticket_path(ticket_owner)}/attachments",
            json={"fileId": (await file_owner.upload_file())["id"]},
        )
        for ticket_owner, file_owner in [(foreign, caller), (caller, foreign)]
    ]


async def build_delete_ticket_attachment_request(caller, foreign):
    foreign_ticket = await create_any_ticket(foreign)
    file = await attach_file(foreign, foreign_ticket)
    return [
        caller.build_request("DELETE", f"/tickets/{ticket['id']}/attachments/{file['id']}")
        for ticket in [foreign_ticket, await create_any_ticket(caller)]
    ]


async def build_list_comments_request(caller, foreign):
    return caller.build_request("GET", f"{await create_ticket_path(foreign)}/comments")


async def build_create_comment_request(caller, foreign):
    return caller.build_request(
        "POST", f"{await create_ticket_path(foreign)}/comments", json=build_body(body="A")
    )


async def build_update_comment_request(caller, foreign):
    return caller.build_request("PATCH", await create_comment_path(foreign), json={"body": "A"})


async def build_delete_comment_request(caller, foreign):
    return caller.build_request("DELETE", await create_comment_path(foreign))
