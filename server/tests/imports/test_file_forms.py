import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from crewlane.imports.sheets import MAX_UNPACKED_BYTES, read_sheet
from tests.imports.support import build_workbook, import_file, post_import, preview_import

ITEM_FILES = {
    "clean": "sku,name,quantity\n0017,Bolt,5\n17,Nut,8\n",
    "byte order mark, CRLF, semicolons": "\ufeffsku;name;quantity\r\n0017;Bolt;5\r\n17;Nut;8\r\n",
    "tabs in UTF-16": "sku\tname\tquantity\n0017\tBolt\t5\n17\tNut\t8".encode("utf-16"),
    "title rows": "Stock, March;;\nExported:;today;\n\nsku;name;qty\n0017;Bolt;5\n17;Nut;8",
    "separator hint": "sep=;\nsku;name;quantity\n0017;Bolt;5\n17;Nut;8",
    "empty rows": "\nsku,name,quantity\n,,\n0017,Bolt,5\n\n17,Nut,8\n,,\n",
    "case and spacing": ' Item_Code , productName, QTY \n 0017 , "Bolt", 5\n17 , Nut , 8.0',
    "unnamed column": ",sku,name,quantity\n0,0017,Bolt,5\n1,17,Nut,8",
    "text formula": 'sku,name,quantity\n="0017",Bolt,5\n17,Nut,8',
    "workbook": build_workbook(
        [["Stock"], [], ["SKU", "Name", "Qty"], [17, "Bolt", 5], [17, "Nut", 8.0]], A4="0000"
    ),
}


@pytest.mark.parametrize("content", ITEM_FILES.values(), ids=ITEM_FILES)
async def test_every_form_of_a_file_gives_the_same_items(admin, content):
    await import_file(admin, "inventory_item", content)

    items = await admin.list_items("/inventory/items")

    assert [(item["sku"], item["name"], item["quantity"]) for item in items] == [
        ("0017", "Bolt", 5),
        ("17", "Nut", 8),
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
async def test_every_encoding_gives_the_same_lead(admin, encoding):
    text = 'name,company,phone\nZoé Exemple,"Café Nord, SARL",0199000123\n'

    await import_file(admin, "lead", text.encode(encoding))

    [lead] = await admin.list_items("/leads")
    assert (lead["name"], lead["company"], lead["phone"]) == (
        "Zoé Exemple",
        "Café Nord, SARL",
        "0199000123",
    )


@pytest.mark.parametrize(
    "name", ["試験 花子", "Тест", "مستخدم", "Ø", "ÄÖÜ ß", "½″ ± 5 µm €", "👍", "Cáp điện ₹"]
)
def test_utf_8_is_never_read_as_another_encoding(name):
    assert read_sheet(f"name\n{name}".encode(), {"name"}).get_column("name") == [name]


async def test_workbook_numbers_are_read_as_shown(admin):
    content = build_workbook(
        [["SKU", "Name", "Price", "Tax"], [4006381333931, "Bolt", 0.1 + 0.2, 0.09975]], D2="0.000%"
    )

    await import_file(admin, "inventory_item", content)

    [item] = await admin.list_items("/inventory/items")
    assert (item["sku"], item["salePrice"], item["taxPct"]) == ("4006381333931", "0.30", "9.975")


async def test_formula_without_a_saved_result_is_refused_with_its_cell(admin):
    content = build_workbook([["SKU", "Name", "Quantity"], ["B-1", "Bolt", "=2+3"]])

    response = await post_import(admin, "inventory_item", content)

    assert response.json()["message"].startswith("The formula in cell C2 hasn’t been calculated.")


async def test_formula_is_read_as_its_saved_result(admin):
    rows = [["SKU", "Name", "Quantity"], ["B-1", "Bolt", 1], ["N-1", "Nut", "=2+3"]]
    stream = BytesIO()
    with ZipFile(BytesIO(build_workbook(rows))) as source, ZipFile(stream, "w") as calculated:
        for name in source.namelist():
            calculated.writestr(
                name, re.sub(rb"</f>.*?</c>", b"</f><v>5</v></c>", source.read(name))
            )

    await import_file(admin, "inventory_item", stream.getvalue())

    assert [item["quantity"] for item in await admin.list_items("/inventory/items")] == [1, 5]


async def test_data_row_is_not_taken_for_the_header(admin):
    job = await preview_import(admin, "lead", "Wer,Woher\nZoé,Email\nAli,Phone")

    assert ([column["name"] for column in job["columns"]], job["rowCount"]) == (["Wer", "Woher"], 2)


@pytest.mark.parametrize(
    "content", [b"", b"name\n", b"PK\x03\x04damaged", b"\xd0\xcf\x11\xe0\x00\x00\n\x00"]
)
async def test_file_without_readable_rows_is_refused(admin, content):
    assert (await post_import(admin, "lead", content)).json()["code"] == "unreadable_file"


async def test_unclosed_quote_is_refused_with_its_row(admin):
    response = await post_import(admin, "lead", 'name,company\nAli,Acme\nZoé,"Café\nBo,Nord')

    assert response.json()["message"].startswith("Row 3 has a quotation mark")


async def test_more_than_50_000_rows_are_refused(admin):
    response = await post_import(admin, "lead", "name\n" + "Ali\n" * 50_001)

    assert response.json()["message"].startswith("This file has more than 50,000 rows.")


async def test_file_over_25_mb_is_refused(admin):
    assert (await post_import(admin, "lead", b"a" * 26 * 1024 * 1024)).status_code == 413


async def test_workbook_that_unpacks_too_large_is_refused(admin):
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNPACKED_BYTES + 1))

    assert (await post_import(admin, "lead", stream.getvalue())).json()[
        "code"
    ] == "import_limit_exceeded"


@pytest.mark.parametrize("divider", ["```", "-----,-----", "======"])
async def test_divider_row_is_a_row_error(admin, divider):
    job = await preview_import(admin, "lead", f"name,company\nAli,Acme\n{divider}")

    assert [error["rowNumber"] for error in job["rowErrors"]] == [3]
