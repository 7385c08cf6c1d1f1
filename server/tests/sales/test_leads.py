import asyncio

from tests.chat.support import create_channel, send_message
from tests.sales.support import build_lead_body, create_lead
from tests.support.api import read_json


async def convert_lead(client, lead):
    return read_json(await client.post(f"/leads/{lead['id']}/convert"))


async def test_conversion_creates_the_customer_with_the_contact_details(admin):
    lead = await create_lead(admin, company="Alder Hotels", email="Dana@Alder.example")

    deal = await convert_lead(admin, lead)

    customer = read_json(await admin.get(f"/customers/{deal['customerId']}"))
    assert (customer["name"], customer["contactName"], customer["email"]) == (
        "Alder Hotels",
        "Dana Kerr",
        "dana@alder.example",
    )


async def test_parallel_conversions_create_one_deal(admin):
    lead = await create_lead(admin)

    first_deal, second_deal = await asyncio.gather(
        convert_lead(admin, lead), convert_lead(admin, lead)
    )

    assert first_deal["id"] == second_deal["id"]
    assert len(await admin.list_items("/deals")) == 1


async def test_converted_lead_leaves_the_pipeline(admin):
    await convert_lead(admin, await create_lead(admin))
    await create_lead(admin, stage="contacted")

    columns = read_json(await admin.get("/pipelines/leads"))["columns"]

    assert [(column["count"], len(column["items"])) for column in columns] == [
        (0, 0),
        (1, 1),
        (0, 0),
        (0, 0),
    ]


async def test_deleting_the_deal_returns_its_lead_to_the_pipeline(admin):
    lead = await create_lead(admin)
    deal = await convert_lead(admin, lead)

    read_json(await admin.delete(f"/deals/{deal['id']}"))

    assert [item["id"] for item in await admin.list_items("/leads")] == [lead["id"]]


async def test_owner_without_the_sales_role_is_a_field_error(admin, member):
    response = await admin.post("/leads", json=build_lead_body(ownerId=member.user_id))

    assert list(response.json()["fieldErrors"]) == ["ownerId"]


async def test_lead_links_back_to_its_message(admin):
    message = await send_message(admin, await create_channel(admin))

    lead = await create_lead(admin, sourceMessageId=message["id"])

    assert (lead["sourceMessageId"], lead["sourceChannelId"]) == (
        message["id"],
        message["channelId"],
    )


async def test_message_of_a_private_channel_is_no_source_for_an_outsider(api, admin):
    seller = await api.add_member(admin, roles=["sales"])
    message = await send_message(admin, await create_channel(admin, private_members=[]))

    response = await seller.post("/leads", json=build_lead_body(sourceMessageId=message["id"]))

    assert response.status_code == 404
