from uuid import uuid4

from tests.support.api import read_json


async def create_category(client, name=None):
    return read_json(await client.post("/inventory/categories", json={"name": name or uuid4().hex}))


async def build_item_body(client, **overrides):
    category_id = overrides.get("categoryId") or (await create_category(client))["id"]
    return {
        "categoryId": category_id,
        "sku": uuid4().hex,
        "name": "Bolt",
        "quantity": 10,
        "reorderLevel": 2,
        "unit": "pcs",
        **overrides,
    }


async def post_item(client, **overrides):
    return await client.post("/inventory/items", json=await build_item_body(client, **overrides))


async def create_item(client, **overrides):
    return read_json(await post_item(client, **overrides))


async def get_item(client, item):
    return read_json(await client.get(f"/inventory/items/{item['id']}"))


async def post_movement(client, item, quantity_change, **overrides):
    body = {"clientId": str(uuid4()), "quantityChange": quantity_change, **overrides}
    return await client.post(f"/inventory/items/{item['id']}/movements", json=body)
