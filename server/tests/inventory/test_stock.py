import asyncio
from uuid import UUID, uuid4

import pytest

from crewlane.inventory.errors import InsufficientStockError
from crewlane.inventory.stock import deduct_stock, set_stock_commitments
from crewlane.workspaces.access import get_active_membership
from tests.inventory.support import create_item, get_item, post_movement
from tests.support.api import read_json


async def deliver_items(client, quantities):
    workspace_id = UUID(client.workspace_id)
    async with client.runtime.begin_workspace_transaction(workspace_id) as session:
        membership = await get_active_membership(
            session, workspace_id=workspace_id, user_id=UUID(client.user_id)
        )
        await deduct_stock(session, membership=membership, quantities=quantities, note="INV-0001")


async def commit_stock(client, source_id, quantities):
    workspace_id = UUID(client.workspace_id)
    async with client.runtime.begin_workspace_transaction(workspace_id) as session:
        await set_stock_commitments(
            session, workspace_id=workspace_id, source_id=source_id, quantities=quantities
        )


async def test_concurrent_removals_cannot_go_below_zero(api, admin):
    colleague = await api.add_member(admin, roles=["operations"])
    item = await create_item(admin, quantity=5)

    responses = await asyncio.gather(
        post_movement(admin, item, -4), post_movement(colleague, item, -4)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert (await get_item(admin, item))["quantity"] == 1


async def test_repeated_movement_applies_once(admin):
    item = await create_item(admin, quantity=5)
    client_id = str(uuid4())

    for _ in range(2):
        read_json(await post_movement(admin, item, -4, clientId=client_id))

    assert (await get_item(admin, item))["quantity"] == 1


@pytest.mark.parametrize("quantity_change", [0, 0.5, 999_999_999])
async def test_invalid_change_gets_a_field_error(admin, quantity_change):
    response = await post_movement(admin, await create_item(admin), quantity_change)

    assert list(response.json()["fieldErrors"]) == ["quantityChange"]


async def test_history_explains_the_quantity(admin):
    item = await create_item(admin, quantity=10)
    await post_movement(admin, item, 5)
    await admin.post(
        f"/inventory/items/{item['id']}/counts", json={"clientId": str(uuid4()), "quantity": 12}
    )

    movements = await admin.list_items(f"/inventory/items/{item['id']}/movements")

    assert [(row["kind"], row["quantityChange"], row["quantityAfter"]) for row in movements] == [
        ("counted", -3, 12),
        ("received", 5, 15),
        ("opening", 10, 10),
    ]


@pytest.mark.parametrize(
    ("changes", "expected_count"), [([-7], 0), ([-8, -1], 1), ([-8, 5, -5], 2)]
)
async def test_operations_is_notified_once_each_time_an_item_becomes_low(
    api, admin, changes, expected_count
):
    colleague = await api.add_member(admin, roles=["operations"])
    item = await create_item(admin, quantity=10, reorderLevel=2)

    for change in changes:
        await post_movement(admin, item, change)

    assert len(await colleague.list_items("/notifications")) == expected_count


async def test_other_members_are_not_notified_of_low_stock(admin, member):
    await post_movement(admin, await create_item(admin, quantity=10), -10)

    assert await member.list_items("/notifications") == []


async def test_delivery_deducts_every_item(admin):
    items = [await create_item(admin, quantity=10), await create_item(admin, quantity=3)]

    await deliver_items(admin, {UUID(item["id"]): 3 for item in items})

    assert [(await get_item(admin, item))["quantity"] for item in items] == [7, 0]


async def test_short_delivery_names_the_item_and_changes_nothing(admin):
    items = [
        await create_item(admin, quantity=10),
        await create_item(admin, name="Nut", quantity=3),
    ]

    with pytest.raises(InsufficientStockError) as raised:
        await deliver_items(admin, {UUID(item["id"]): 4 for item in items})

    assert raised.value.message == "Not enough stock: Nut (4 needed, 3 in stock)."
    assert [(await get_item(admin, item))["quantity"] for item in items] == [10, 3]


async def test_each_source_commits_stock_once(admin):
    item = await create_item(admin, quantity=10)
    source_id = uuid4()

    for source, quantity in [(source_id, 9), (source_id, 4), (uuid4(), 2)]:
        await commit_stock(admin, source, {UUID(item["id"]): quantity})

    item = await get_item(admin, item)
    assert (item["committedQuantity"], item["availableQuantity"]) == (6, 4)
