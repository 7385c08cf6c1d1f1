import pytest

from tests.imports.support import import_file
from tests.sales.support import create_customer, create_lead
from tests.support.api import read_json

LEAD_FILE = "name\nDana Kerr"


@pytest.mark.parametrize(
    ("record_type", "path", "content", "changes"),
    [
        ("customer", "/customers", "name\nAlder", {"name": "Alder Hotels"}),
        ("lead", "/leads", LEAD_FILE, {"phone": "0199000123"}),
        ("deal", "/deals", "title,customer,value\nLobby,Alder,500", {"value": "750"}),
        ("inventory_item", "/inventory/items", "sku,name\nB-1,Bolt", {"sku": "B-2"}),
    ],
)
async def test_record_that_was_edited_still_matches_its_row(
    admin, record_type, path, content, changes
):
    await import_file(admin, record_type, content)
    [record] = await admin.list_items(path)
    read_json(await admin.patch(f"{path}/{record['id']}", json=changes))

    assert (await import_file(admin, record_type, content))["existingCount"] == 1


async def test_record_that_an_import_skipped_still_matches_after_an_edit(admin):
    lead = await create_lead(admin, name="Dana Kerr")
    await import_file(admin, "lead", LEAD_FILE)
    read_json(await admin.patch(f"/leads/{lead['id']}", json={"name": "Dana Finch"}))

    assert (await import_file(admin, "lead", LEAD_FILE))["existingCount"] == 1


async def test_deleted_record_is_imported_again(admin):
    await import_file(admin, "lead", LEAD_FILE)
    [lead] = await admin.list_items("/leads")
    read_json(await admin.delete(f"/leads/{lead['id']}"))

    assert (await import_file(admin, "lead", LEAD_FILE))["importedCount"] == 1


async def test_each_record_matches_one_of_several_equal_rows(admin):
    await import_file(admin, "lead", LEAD_FILE)

    assert (await import_file(admin, "lead", f"{LEAD_FILE}\nDana Kerr"))["importedCount"] == 1


async def test_customer_matches_without_case_or_spacing(admin):
    await create_customer(admin, name="Müller Straße")

    assert (await import_file(admin, "customer", "name\nMÜLLER  STRASSE"))["existingCount"] == 1
