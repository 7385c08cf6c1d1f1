from tests.board.support import create_project, create_ticket
from tests.chat.card_support import CARD_TYPES, build_card_body, create_record
from tests.chat.support import create_channel


async def build_share_record_request(caller, foreign):
    own_channel = await create_channel(caller)
    cases = [(own_channel, record_type, foreign) for record_type in CARD_TYPES]
    cases.append((await create_channel(foreign), "ticket", caller))
    return [
        caller.build_request(
            "POST",
            f"/channels/{channel['id']}/cards",
            json=build_card_body(record_type, await create_record(owner, record_type)),
        )
        for channel, record_type, owner in cases
    ]


async def build_get_ticket_reference_request(caller, foreign):
    project = await create_project(foreign)
    await create_ticket(foreign, project)
    return caller.build_request("GET", f"/projects/{project['id']}/ticket-reference?number=1")
