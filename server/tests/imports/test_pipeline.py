import asyncio

import pytest

from crewlane.imports.definitions import ListContext
from crewlane.imports.tasks import INSERT_BATCH_SIZE
from crewlane.inventory.models import StockMovement
from tests.board.support import create_project, create_ticket
from tests.imports.support import (
    export_columns,
    finish_import,
    import_file,
    post_import,
    preview_import,
    start_import,
)
from tests.inventory.support import create_category

LEADS = "name,email\nAli,ali@crewlane.example\n\nZoé,not an address\nBo,\n"


async def test_bad_row_is_reported_with_number_column_and_cause(admin):
    job = await preview_import(admin, "lead", LEADS)

    assert job["rowErrors"] == [
        {
            "rowNumber": 4,
            "column": "email",
            "message": "“not an address”: Enter a valid email address.",
        }
    ]


async def test_commit_imports_the_other_rows(admin):
    await import_file(admin, "lead", LEADS)

    assert await export_columns(admin, "lead", "Name", "Source", "Owner") == [
        ("Ali", "Import", "Ada Admin"),
        ("Bo", "Import", "Ada Admin"),
    ]


@pytest.mark.parametrize("row", ["Zoé,Café Nord, SARL,0199", "Zoé,Café Nord, SARL,"])
async def test_row_with_more_cells_than_the_header_is_an_error(admin, row):
    job = await preview_import(admin, "lead", f"name,company,phone\n{row}")

    assert [error["message"] for error in job["rowErrors"]] == [
        "This row has 4 cells, but the header has 3."
    ]


async def test_repeated_sku_is_an_error(admin):
    job = await preview_import(admin, "inventory_item", "sku,name\nA-1,Bolt\na-1,Nut")

    assert [error["message"] for error in job["rowErrors"]] == ["“a-1” is already in row 2."]


async def test_commit_takes_a_changed_column_mapping(admin):
    await import_file(
        admin, "lead", "Wer,Wo\nZoé,Café Nord", columnMapping={"name": "Wer", "company": "Wo"}
    )

    assert await export_columns(admin, "lead", "Name", "Company") == [("Zoé", "Café Nord")]


async def test_missing_required_column_blocks_the_commit(admin):
    job = await preview_import(admin, "inventory_item", "name\nBolt")

    assert (await admin.post(f"/imports/{job['id']}/commit")).json()[
        "message"
    ] == "Choose the column for SKU."


async def test_missing_customers_are_created_once(admin):
    await import_file(admin, "deal", "title,customer\nLobby,Acme\nAtrium, ACME")

    assert await export_columns(admin, "customer", "Customer") == [("Acme",)]


async def test_missing_categories_are_created_once(admin):
    await create_category(admin, "Tools")

    await import_file(
        admin, "inventory_item", "sku,name,category\n1,Saw,tools\n2,Bolt,Fixings\n3,Nut,FIXINGS"
    )

    assert [category["name"] for category in await admin.list_items("/inventory/categories")] == [
        "Fixings",
        "Tools",
    ]


async def test_tickets_continue_the_numbering_across_batches(admin):
    project = await create_project(admin)
    await create_ticket(admin, project)

    await import_file(admin, "ticket", "Summary\n" + "Same title\n" * (INSERT_BATCH_SIZE + 1))

    assert (await create_ticket(admin, project))["number"] == INSERT_BATCH_SIZE + 3


async def test_two_imports_of_one_file_at_once_create_no_duplicates(admin):
    jobs = [await start_import(admin, await preview_import(admin, "lead", LEADS)) for _ in range(2)]

    await asyncio.gather(*(finish_import(admin, job) for job in jobs))

    assert sorted([(await finish_import(admin, job))["importedCount"] for job in jobs]) == [0, 2]


async def test_failed_import_leaves_nothing_behind(admin, monkeypatch):
    insert_rows = ListContext.insert_rows

    async def fail_on_movements(context, table, rows):
        if table is StockMovement:
            raise OSError("injected fault")
        await insert_rows(context, table, rows)

    monkeypatch.setattr(ListContext, "insert_rows", fail_on_movements)

    job = await import_file(admin, "inventory_item", "sku,name,quantity\n1,Bolt,5")

    assert (job["status"], await admin.list_items("/inventory/categories")) == ("failed", [])


@pytest.mark.parametrize("record_type", ["customer", "lead", "deal", "inventory_item"])
async def test_import_needs_the_write_permission(api, admin, record_type):
    manager = await api.add_member(admin, roles=["management"])

    assert (await post_import(manager, record_type, LEADS)).status_code == 403


async def test_worker_checks_the_permission_again(api, admin):
    seller = await api.add_member(admin, roles=["sales"])
    await start_import(seller, await preview_import(seller, "lead", LEADS))
    await admin.patch(f"/members/{seller.user_id}", json={"dashboardRoles": []})

    await api.run_deferred_tasks()

    assert await admin.list_items("/leads") == []


async def test_import_is_visible_to_its_creator_alone(admin, member):
    job = await preview_import(admin, "lead", LEADS)

    assert (await member.get(f"/imports/{job['id']}")).status_code == 404
