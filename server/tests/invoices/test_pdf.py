import pytest

from tests.invoices.support import create_invoice, create_issued_invoice
from tests.sales.support import build_line
from tests.support.pdf import read_page_texts


async def print_description(client, description):
    """Return the text of an invoice PDF whose one line has `description`."""
    invoice = await create_invoice(client, lines=[build_line(description=description)])
    [page_text] = read_page_texts(await client.get(f"/invoices/{invoice['id']}/pdf"))
    return page_text


async def test_long_invoice_repeats_its_table_header_on_each_page(admin):
    invoice = await create_issued_invoice(admin, lines=[build_line()] * 50)

    page_texts = read_page_texts(await admin.get(f"/invoices/{invoice['id']}/pdf"))

    assert ["Unit price" in text for text in page_texts] == [True, True, True]


async def test_longest_description_fits_beside_the_widest_numbers(admin):
    lines = [
        build_line(
            description="試" * 500, quantity="99999999.99", unitPrice="0.01", taxPct="99.975"
        ),
        build_line(quantity="1", unitPrice="888888888888.88"),
    ]
    invoice = await create_invoice(admin, lines=lines)

    page_texts = read_page_texts(await admin.get(f"/invoices/{invoice['id']}/pdf"))

    assert "".join(page_texts).count("試") == 500


async def test_markup_in_a_line_is_printed_as_text(admin):
    description = "**bold** <b>tag</b> {nb} (a\\b)"

    assert description in await print_description(admin, description)


async def test_long_description_breaks_between_words(admin):
    assert (await print_description(admin, "chandelier " * 40)).count("chandelier") == 40


@pytest.mark.parametrize("character", ["👍", "❤\ufe0f", "க"])
async def test_character_without_a_glyph_is_marked(admin, character):
    assert "Lamp \ufffd kit" in await print_description(admin, f"Lamp {character} kit")


@pytest.mark.parametrize(("description", "has_note"), [("Lamp 👍", True), ("Lamp 試", False)])
async def test_footer_explains_the_mark_only_if_it_is_used(admin, description, has_note):
    assert ("stands for a character" in await print_description(admin, description)) is has_note


async def test_character_without_a_glyph_logs_no_warning(admin, caplog):
    await print_description(admin, "Lamp 👍\x07")

    assert "missing the following glyphs" not in caplog.text


async def test_long_document_is_laid_out_outside_the_api_process(admin, monkeypatch):
    invoice = await create_invoice(admin, lines=[build_line(description="chandelier " * 45)] * 25)
    monkeypatch.delattr("crewlane.billing.pdf_layout.lay_out_document")

    page_texts = read_page_texts(await admin.get(f"/invoices/{invoice['id']}/pdf"))

    assert "".join(page_texts).count("chandelier") == 45 * 25
