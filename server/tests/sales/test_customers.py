import asyncio

from tests.sales.support import create_customer, create_deal, get_deal
from tests.support.api import read_json


async def test_name_matches_an_existing_customer_without_case_or_spacing(admin):
    customer = await create_customer(admin, name="Müller & Söhne")

    deal = await create_deal(admin, customerName="  MÜLLER  & söhne ")

    assert (deal["customerId"], deal["customerName"]) == (customer["id"], "Müller & Söhne")


async def test_parallel_deals_for_a_new_name_create_one_customer(admin):
    await asyncio.gather(*(create_deal(admin) for _ in range(4)))

    assert len(await admin.list_items("/customers")) == 1


async def test_duplicate_name_is_a_field_error(admin):
    await create_customer(admin, name="Alder")

    response = await admin.post("/customers", json={"name": "alder"})

    assert list(response.json()["fieldErrors"]) == ["name"]


async def test_search_ignores_case_and_accents(admin):
    await create_customer(admin, name="Café Nord")
    await create_customer(admin, name="Alder")

    customers = await admin.list_items("/customers", query="nord CAFE")

    assert [customer["name"] for customer in customers] == ["Café Nord"]


async def test_search_finds_an_edited_contact(admin):
    customer = await create_customer(admin)
    read_json(await admin.patch(f"/customers/{customer['id']}", json={"contactName": "Dana Kerr"}))

    assert len(await admin.list_items("/customers", query="kerr")) == 1


async def test_percent_sign_in_a_search_is_text(admin):
    await create_customer(admin)

    assert await admin.list_items("/customers", query="%") == []


async def test_pages_follow_name_order(admin):
    for name in ["beta", "Gamma", "Alpha"]:
        await create_customer(admin, name=name)

    customers = await admin.list_items("/customers", limit=2)

    assert [customer["name"] for customer in customers] == ["Alpha", "beta", "Gamma"]


async def test_deal_keeps_its_snapshot_when_the_customer_is_renamed(admin):
    deal = await create_deal(admin)

    read_json(await admin.patch(f"/customers/{deal['customerId']}", json={"name": "Finch"}))

    assert (await get_deal(admin, deal["id"]))["customerName"] == "Alder Hotels"


async def test_customer_with_a_deal_cannot_be_deleted(admin):
    deal = await create_deal(admin)

    response = await admin.delete(f"/customers/{deal['customerId']}")

    assert response.json()["code"] == "customer_in_use"


async def test_unused_customer_can_be_deleted(admin):
    customer = await create_customer(admin)

    read_json(await admin.delete(f"/customers/{customer['id']}"))

    assert await admin.list_items("/customers") == []
