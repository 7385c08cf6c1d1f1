from uuid import uuid4

from tests.board.support import create_project, create_ticket
from tests.invoices.support import create_invoice
from tests.meetings.support import create_meeting
from tests.sales.support import create_deal, create_quotation

CARD_TYPES = ["ticket", "meeting", "deal", "quotation", "invoice"]


async def create_record(client, record_type):
    if record_type == "ticket":
        return await create_ticket(client, await create_project(client))
    if record_type == "meeting":
        return await create_meeting(client, client)
    creators = {"deal": create_deal, "quotation": create_quotation, "invoice": create_invoice}
    return await creators[record_type](client)


def build_card_body(record_type, record):
    return {"clientId": str(uuid4()), "recordType": record_type, "recordId": record["id"]}
