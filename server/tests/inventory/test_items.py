import pytest

from tests.inventory.support import create_category, create_item, get_item, post_item, post_movement
from tests.support.statements import count_statements


async def list_names(client, **params):
    return [item["name"] for item in await client.list_items("/inventory/items", **params)]


@pytest.mark.parametrize(("quantity", "expected"), [(0, True), (5, True), (6, False)])
async def test_item_is_low_at_or_below_its_reorder_level(admin, quantity, expected):
    item = await create_item(admin, quantity=quantity, reorderLevel=5)

    assert item["isLowStock"] is expected


async def test_duplicate_sku_is_refused_without_case(admin):
    await create_item(admin, sku="FX-1")

    response = await post_item(admin, sku=" fx-1 ")

    assert (response.json()["code"], list(response.json()["fieldErrors"])) == (
        "duplicate_sku",
        ["sku"],
    )


@pytest.mark.parametrize(
    ("quantity", "message"), [(1.5, "Enter a whole number."), (-1, "Enter 0 or more.")]
)
async def test_invalid_quantity_gets_a_field_error(admin, quantity, message):
    response = await post_item(admin, quantity=quantity)

    assert response.json()["fieldErrors"] == {"quantity": message}


async def test_member_without_operations_role_cannot_write(admin, member):
    item = await create_item(admin)

    responses = [
        await post_item(member, categoryId=item["categoryId"]),
        await member.patch(f"/inventory/items/{item['id']}", json={"name": "Nut"}),
        await post_movement(member, item, 1),
        await member.post("/inventory/categories", json={"name": "Tools"}),
        await member.delete(f"/inventory/categories/{item['categoryId']}"),
    ]

    assert {response.status_code for response in responses} == {403}


async def test_list_is_ordered_by_category_then_name_across_pages(admin, member):
    tools, cables = await create_category(admin, "Tools"), await create_category(admin, "Cables")
    for name, category in [("Saw", tools), ("Wire", cables), ("Axe", tools)]:
        await create_item(admin, name=name, categoryId=category["id"])

    assert await list_names(member, limit=1) == ["Wire", "Axe", "Saw"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [("CABLE", ["Câble, black"]), ("black el-7", ["Câble, black"]), ("%", [])],
)
async def test_search_matches_words_of_name_and_sku(admin, query, expected):
    await create_item(admin, name="Câble, black", sku="EL-7")
    await create_item(admin, name="Bolt", sku="FX-1")

    assert await list_names(admin, query=query) == expected


async def test_search_results_are_in_list_order_across_pages(admin):
    category = await create_category(admin)
    for name in ["Wing nut", "Bolt", "Cap nut", "Lock nut"]:
        await create_item(admin, name=name, categoryId=category["id"])

    assert await list_names(admin, query="nut", limit=2) == ["Cap nut", "Lock nut", "Wing nut"]


async def test_low_stock_filter_leaves_out_archived_items(admin):
    await create_item(admin, name="Low", quantity=1)
    await create_item(admin, name="Plenty")
    archived = await create_item(admin, name="Archived", quantity=0)
    await admin.patch(f"/inventory/items/{archived['id']}", json={"isArchived": True})

    assert await list_names(admin, isLowStock=True) == ["Low"]


async def test_category_list_has_counts(admin):
    item = await create_item(admin)
    await create_item(admin, categoryId=item["categoryId"], quantity=0)

    [category] = await admin.list_items("/inventory/categories")

    assert (category["itemCount"], category["lowStockCount"]) == (2, 1)


async def test_renaming_a_category_renames_it_on_its_items(admin):
    item = await create_item(admin)

    await admin.patch(f"/inventory/categories/{item['categoryId']}", json={"name": "Fixings"})

    assert (await get_item(admin, item))["categoryName"] == "Fixings"


async def test_category_with_items_cannot_be_deleted(admin):
    item = await create_item(admin)

    response = await admin.delete(f"/inventory/categories/{item['categoryId']}")

    assert response.json()["code"] == "category_not_empty"


async def test_statement_count_is_independent_of_page_size(admin):
    for _ in range(3):
        await create_item(admin)

    assert await count_statements(admin, "/inventory/items", limit=1) == await count_statements(
        admin, "/inventory/items"
    )
