import asyncio

import pytest

from tests.sales.support import (
    build_line,
    convert_quotation,
    create_quotation,
    create_sent_quotation,
    get_quotation,
    post_quotation,
    send_quotation,
)
from tests.signing.support import create_signed_quotation
from tests.support.api import read_json
from tests.support.pdf import read_page_texts


async def test_quotations_are_numbered_in_sequence(admin):
    quotations = await asyncio.gather(create_quotation(admin), create_quotation(admin))

    assert {quotation["number"] for quotation in quotations} == {"Q-0001", "Q-0002"}


async def test_api_page_and_pdf_agree_on_a_rate_with_three_decimals(api, admin):
    line = build_line(quantity="1", unitPrice="140.00", taxPct="9.975")

    quotation = await create_sent_quotation(admin, lines=[line])

    assert quotation["total"] == "153.97"
    assert "$153.97" in (await api.create_client().get(quotation["signingUrl"])).text
    assert "$153.97" in read_page_texts(await admin.get(f"/quotations/{quotation['id']}/pdf"))[0]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("quantity", "0"),
        ("quantity", "-1"),
        ("quantity", "1.001"),
        ("quantity", "100000000"),
        ("unitPrice", "-0.01"),
        ("unitPrice", "0.001"),
        ("unitPrice", "1000000000000"),
        ("unitPrice", "1e999999"),
        ("unitPrice", "NaN"),
        ("unitPrice", "1,2,3"),
        ("taxPct", "-1"),
        ("taxPct", "100.001"),
        ("taxPct", "9.9751"),
        ("description", " "),
    ],
)
async def test_bad_line_value_is_a_field_error(admin, field, value):
    response = await post_quotation(admin, lines=[build_line(), build_line(**{field: value})])

    assert list(response.json()["fieldErrors"]) == [f"lines.1.{field}"]


@pytest.mark.parametrize(
    "lines",
    [[], [build_line()] * 201, [build_line(quantity="99999999", unitPrice="999999999999")]],
    ids=["no lines", "too many lines", "total too large"],
)
async def test_bad_line_list_is_a_field_error(admin, lines):
    response = await post_quotation(admin, lines=lines)

    assert list(response.json()["fieldErrors"]) == ["lines"]


async def test_sending_again_keeps_the_link(admin):
    quotation = await create_sent_quotation(admin)

    assert (await send_quotation(admin, quotation))["signingUrl"] == quotation["signingUrl"]


async def test_sending_locks_the_currency(admin):
    await create_sent_quotation(admin)

    assert (await admin.patch("/workspace", json={"currency": "EUR"})).status_code == 409


async def test_quotation_past_its_date_cannot_be_sent(admin):
    quotation = await create_quotation(admin, validUntil="2020-01-01")

    response = await admin.post(f"/quotations/{quotation['id']}/send")

    assert list(response.json()["fieldErrors"]) == ["validUntil"]


async def test_edit_after_sending_returns_to_draft(admin):
    quotation = await create_sent_quotation(admin)

    edited = read_json(
        await admin.patch(f"/quotations/{quotation['id']}", json={"terms": "Net 14"})
    )

    assert (edited["status"], edited["signingUrl"]) == ("draft", None)


async def test_saving_unchanged_values_keeps_the_link(admin):
    quotation = await create_sent_quotation(admin)

    saved = read_json(
        await admin.patch(
            f"/quotations/{quotation['id']}", json={"lines": [build_line(quantity="3.0")]}
        )
    )

    assert saved["signingUrl"] == quotation["signingUrl"]


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/send")])
async def test_signed_quotation_is_read_only(admin, method, suffix):
    quotation = await create_signed_quotation(admin)

    response = await admin.request(
        method, f"/quotations/{quotation['id']}{suffix}", json={"terms": "Net 14"}
    )

    assert response.json()["code"] == "quotation_read_only"


async def test_parallel_conversions_create_one_invoice(admin):
    quotation = await create_signed_quotation(admin)

    await asyncio.gather(convert_quotation(admin, quotation), convert_quotation(admin, quotation))

    assert [invoice["total"] for invoice in await admin.list_items("/invoices")] == ["333.00"]


async def test_converting_an_unsigned_quotation_withdraws_its_link(admin):
    quotation = await create_sent_quotation(admin)

    await convert_quotation(admin, quotation)

    assert "was withdrawn" in (await admin.get(quotation["signingUrl"])).text


async def test_deleting_the_draft_invoice_restores_the_signed_status(admin):
    quotation = await create_signed_quotation(admin)
    invoice = await convert_quotation(admin, quotation)

    read_json(await admin.delete(f"/invoices/{invoice['id']}"))

    assert (await get_quotation(admin, quotation))["status"] == "signed"
