import pytest

from tests.imports.support import export_columns, import_file, preview_import


def build_deal_file(header, *cells):
    return f"title;customer;{header}\n" + "".join(
        f"Deal {index};Acme;{cell}\n" for index, cell in enumerate(cells)
    )


@pytest.mark.parametrize(
    "text",
    ["1234.5", "1234,50", "1,234.50", "1.234,50", "$1,234.50", "1\u202f234,50 €", "CHF 1'234.50"],
)
async def test_amount_spellings_are_read(admin, text):
    await import_file(admin, "deal", build_deal_file("amount", text))

    assert await export_columns(admin, "deal", "Value") == [("1234.50",)]


@pytest.mark.parametrize(
    "text", ["1,2,3", "12k", "-5", "(5)", "1.2345", "5%", "10 20", "NaN", "1e9"]
)
async def test_unclear_amount_is_a_row_error(admin, text):
    job = await preview_import(admin, "deal", build_deal_file("amount", text))

    assert [(error["rowNumber"], error["column"]) for error in job["rowErrors"]] == [(2, "amount")]


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-24",
        "2027-03-24T23:30:00-08:00",
        "24.03.2027",
        "3/24/27",
        "24/Mar/27 4:37 PM",
        "Wednesday, March 24th, 2027",
        "20270324",
    ],
)
async def test_date_spellings_are_read(admin, text):
    await import_file(admin, "deal", build_deal_file("closeDate", text))

    assert await export_columns(admin, "deal", "Close date") == [("2027-03-24",)]


@pytest.mark.parametrize(
    ("field", "text", "expected_labels"),
    [
        ("closeDate", "03/04/2027", ["3 April 2027 (day first)", "4 March 2027 (month first)"]),
        ("value", "1,234", ["1234 (a whole number)", "About 1.2 (decimal comma)"]),
    ],
)
async def test_ambiguous_column_gets_a_question(admin, field, text, expected_labels):
    job = await preview_import(admin, "deal", build_deal_file(field, text))

    [question] = [item["formatQuestion"] for item in job["fields"] if item["formatQuestion"]]
    assert [option["label"] for option in question["options"]] == expected_labels


async def test_unanswered_question_blocks_the_commit(admin):
    job = await preview_import(admin, "deal", build_deal_file("value", "1,200"))

    assert (await admin.post(f"/imports/{job['id']}/commit")).json()["code"] == "import_incomplete"


async def test_answer_decides_the_format(admin):
    await import_file(
        admin,
        "deal",
        build_deal_file("closeDate", "03/04/2027"),
        columnFormats={"closeDate": "month_first"},
    )

    assert await export_columns(admin, "deal", "Close date") == [("2027-03-04",)]


async def test_one_clear_cell_decides_the_format_of_its_column(admin):
    await import_file(admin, "deal", build_deal_file("closeDate", "03/04/2027", "03/25/2027"))

    assert await export_columns(admin, "deal", "Close date") == [("2027-03-04",), ("2027-03-25",)]


async def test_column_with_both_date_orders_gets_a_question(admin):
    job = await preview_import(
        admin, "deal", build_deal_file("closeDate", "25/03/2027", "26/03/2027", "03/25/2027")
    )

    assert job["blockingMessage"] == "Choose how to read the column “closeDate”."


async def test_unknown_stage_is_offered_for_mapping(admin):
    job = await preview_import(admin, "deal", build_deal_file("stage", "Demo booked", "Closed Won"))

    assert [value for field in job["fields"] for value in field["unknownValues"]] == ["Demo booked"]


async def test_mapped_stage_is_imported(admin):
    await import_file(
        admin,
        "deal",
        build_deal_file("stage", "Demo booked"),
        valueMapping={"stage": {"Demo booked": "proposal"}},
    )

    assert await export_columns(admin, "deal", "Stage") == [("Proposal",)]


async def test_won_status_overrides_the_last_stage(admin):
    await import_file(
        admin,
        "deal",
        build_deal_file("Deal - Stage;Deal - Status", "Proposal Made;Won", "Proposal Made;Open"),
    )

    assert await export_columns(admin, "deal", "Stage") == [("Won",), ("Proposal",)]


@pytest.mark.parametrize(
    "text",
    [
        "first_name,lastName\nZoé,Exemple",
        "Name,Surname\nZoé,Exemple",
        "First Name,Last Name,Full Name\nZoé,Exemple,Zoé Exemple",
    ],
)
async def test_name_columns_are_joined(admin, text):
    await import_file(admin, "lead", text)

    assert await export_columns(admin, "lead", "Name") == [("Zoé Exemple",)]


async def test_sku_that_a_spreadsheet_rounded_is_a_row_error(admin):
    job = await preview_import(admin, "inventory_item", "sku,name\n4.00638E+12,Bolt")

    assert [error["column"] for error in job["rowErrors"]] == ["sku"]


async def test_preview_names_the_month_of_a_date(admin):
    job = await preview_import(
        admin, "deal", "title,customer,expected close\nLobby,Alder,13/04/2027"
    )

    assert "13 Apr 2027" in [cell["value"] for cell in job["sampleRows"][0]["cells"]]
