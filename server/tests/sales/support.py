from tests.support.api import read_json


def build_line(**overrides):
    return {
        "description": "On-site setup",
        "quantity": "3",
        "unitPrice": "100.00",
        "taxPct": "11",
        **overrides,
    }


async def create_customer(client, **overrides):
    return read_json(await client.post("/customers", json={"name": "Alder Hotels", **overrides}))


def build_lead_body(**overrides):
    return {"name": "Dana Kerr", "source": "Website", **overrides}


async def create_lead(client, **overrides):
    return read_json(await client.post("/leads", json=build_lead_body(**overrides)))


def build_deal_body(**overrides):
    return {"customerName": "Alder Hotels", "title": "Lobby", "value": "500.00", **overrides}


async def create_deal(client, **overrides):
    return read_json(await client.post("/deals", json=build_deal_body(**overrides)))


async def get_deal(client, deal_id):
    return read_json(await client.get(f"/deals/{deal_id}"))


async def update_deal(client, deal, **changes):
    return read_json(await client.patch(f"/deals/{deal['id']}", json=changes))


async def build_quotation_body(client, **overrides):
    deal_id = overrides.get("dealId") or (await create_deal(client))["id"]
    return {"dealId": deal_id, "lines": [build_line()], "validUntil": "2199-01-01", **overrides}


async def post_quotation(client, **overrides):
    return await client.post("/quotations", json=await build_quotation_body(client, **overrides))


async def create_quotation(client, **overrides):
    return read_json(await post_quotation(client, **overrides))


async def get_quotation(client, quotation):
    return read_json(await client.get(f"/quotations/{quotation['id']}"))


async def send_quotation(client, quotation):
    return read_json(await client.post(f"/quotations/{quotation['id']}/send"))


async def create_sent_quotation(client, **overrides):
    return await send_quotation(client, await create_quotation(client, **overrides))


async def convert_quotation(client, quotation):
    return read_json(await client.post(f"/quotations/{quotation['id']}/convert"))


def build_billing_profile(**overrides):
    return {
        "legalName": "Ops Ltd",
        "address": "1 Mill Lane",
        "taxNumber": "GB123",
        "paymentInstructions": "Account 0001",
        "checkoutUrl": None,
        "logoFileId": None,
        **overrides,
    }


async def put_billing_profile(client, **overrides):
    return await client.put("/billing-profile", json=build_billing_profile(**overrides))


async def list_notification_titles(client):
    return [notification["title"] for notification in await client.list_items("/notifications")]
