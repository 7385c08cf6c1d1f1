from tests.board.support import create_project, create_ticket
from tests.chat.support import create_channel, send_message
from tests.documents.support import upload_document
from tests.inventory.support import create_item
from tests.invoices.support import create_issued_invoice
from tests.meetings.support import create_meeting
from tests.sales.support import create_deal, create_lead, create_quotation
from tests.support.api import read_json


async def run_search(client, query, **params):
    return read_json(await client.get("/search", params={"query": query, **params}))


async def list_titles(client, query, **params):
    return [item["title"] for item in (await run_search(client, query, **params))["items"]]


async def list_types(client, query):
    return [item["recordType"] for item in (await run_search(client, query))["items"]]


async def create_record_of_each_type(api, admin, name):
    await send_message(admin, await create_channel(admin), name)
    await create_ticket(admin, await create_project(admin), title=name)
    await create_meeting(admin, await api.add_member(admin), title=name)
    await create_lead(admin, name=name)
    deal = await create_deal(admin, customerName=name)
    await create_quotation(admin, dealId=deal["id"])
    await create_issued_invoice(admin, customerName=name)
    await create_item(admin, name=name)
    await upload_document(admin, f"{name}.pdf")
