from uuid import uuid4

from tests.inventory.support import build_item_body, create_category, create_item


async def create_item_path(client):
    return f"/inventory/items/{(await create_item(client))['id']}"


async def create_category_path(client):
    return f"/inventory/categories/{(await create_category(client))['id']}"


async def build_list_inventory_categories_request(caller, foreign):
    await create_item(foreign)
    return caller.build_request("GET", "/inventory/categories")


async def build_create_inventory_category_request(caller, foreign):
    await create_category(foreign, "Tools")
    return caller.build_request("POST", "/inventory/categories", json={"name": "Tools"})


async def build_rename_inventory_category_request(caller, foreign):
    return caller.build_request("PATCH", await create_category_path(foreign), json={"name": "A"})


async def build_delete_inventory_category_request(caller, foreign):
    return caller.build_request("DELETE", await create_category_path(foreign))


async def build_list_inventory_items_request(caller, foreign):
    item = await create_item(foreign)
    return [
        caller.build_request("GET", "/inventory/items", params=params)
        for params in ({}, {"categoryId": item["categoryId"]})
    ]


async def build_create_inventory_item_request(caller, foreign):
    return caller.build_request("POST", "/inventory/items", json=await build_item_body(foreign))


async def build_get_inventory_item_request(caller, foreign):
    return caller.build_request("GET", await create_item_path(foreign))


async def build_update_inventory_item_request(caller, foreign):
    category = await create_category(foreign)
    return [
        caller.build_request("PATCH", await create_item_path(foreign), json={"name": "A"}),
        caller.build_request(
            "PATCH", await create_item_path(caller), json={"categoryId": category["id"]}
        ),
    ]


async def build_list_stock_movements_request(caller, foreign):
    return caller.build_request("GET", f"{await create_item_path(foreign)}/movements")


async def build_create_stock_movement_request(caller, foreign):
    body = {"clientId": str(uuid4()), "quantityChange": 1}
    return caller.build_request("POST", f"{await create_item_path(foreign)}/movements", json=body)


async def build_create_stock_count_request(caller, foreign):
    body = {"clientId": str(uuid4()), "quantity": 1}
    return caller.build_request("POST", f"{await create_item_path(foreign)}/counts", json=body)
