import asyncio

import pytest

from tests.inventory.support import create_item, get_item
from tests.invoices.support import (
    create_invoice,
    create_issued_invoice,
    get_invoice,
    issue_invoice,
    post_invoice_action,
)
from tests.sales.support import build_line, convert_quotation, create_sent_quotation, post_quotation
from tests.signing.support import create_signed_quotation
from tests.support.api import read_json


@pytest.fixture
async def item(admin):
    return await create_item(admin, quantity=10)


@pytest.fixture
def lines(item):
    return [
        build_line(itemId=item["id"], quantity="3"),
        build_line(itemId=item["id"], quantity="1"),
    ]


async def get_stock_levels(client, item):
    """Return the quantities on hand and available."""
    current_item = await get_item(client, item)
    return current_item["quantity"], current_item["availableQuantity"]


async def create_delivered_invoice(client, lines):
    invoice = await create_issued_invoice(client, lines=lines)
    return read_json(await post_invoice_action(client, invoice, "deliver"))


async def test_sent_quotation_and_draft_invoice_commit_nothing(admin, item, lines):
    await create_sent_quotation(admin, lines=lines)
    await create_invoice(admin, lines=lines)

    assert await get_stock_levels(admin, item) == (10, 10)


async def test_signed_quotation_commits_its_stock(admin, item, lines):
    await create_signed_quotation(admin, lines=lines)

    assert await get_stock_levels(admin, item) == (10, 6)


async def test_stock_is_committed_once_through_conversion_and_issue(admin, item, lines):
    invoice = await convert_quotation(admin, await create_signed_quotation(admin, lines=lines))
    levels_as_draft = await get_stock_levels(admin, item)

    await issue_invoice(admin, invoice)

    assert levels_as_draft == await get_stock_levels(admin, item) == (10, 6)


@pytest.mark.parametrize(
    ("stages", "expected_levels"), [(["lost"], (10, 10)), (["lost", "won"], (10, 6))]
)
async def test_signed_quotation_commits_nothing_while_its_deal_is_lost(
    admin, item, lines, stages, expected_levels
):
    quotation = await create_signed_quotation(admin, lines=lines)

    for stage in stages:
        read_json(await admin.patch(f"/deals/{quotation['dealId']}", json={"stage": stage}))

    assert await get_stock_levels(admin, item) == expected_levels


async def test_voiding_releases_the_stock(admin, item, lines):
    invoice = await create_issued_invoice(admin, lines=lines)

    read_json(await post_invoice_action(admin, invoice, "void"))

    assert await get_stock_levels(admin, item) == (10, 10)


async def test_parallel_deliveries_deduct_the_stock_once(admin, item, lines):
    invoice = await create_issued_invoice(admin, lines=lines)

    await asyncio.gather(*(post_invoice_action(admin, invoice, "deliver") for _ in range(2)))

    assert await get_stock_levels(admin, item) == (6, 6)


async def test_undone_delivery_is_back_in_stock_and_committed(admin, item, lines):
    invoice = await create_delivered_invoice(admin, lines)

    read_json(await post_invoice_action(admin, invoice, "undo-delivery"))

    assert await get_stock_levels(admin, item) == (10, 6)


async def test_parallel_undos_restore_the_stock_once(admin, item, lines):
    invoice = await create_delivered_invoice(admin, lines)

    await asyncio.gather(*(post_invoice_action(admin, invoice, "undo-delivery") for _ in range(2)))

    assert await get_stock_levels(admin, item) == (10, 6)


async def test_undone_delivery_of_a_void_invoice_commits_nothing(admin, item, lines):
    invoice = await create_delivered_invoice(admin, lines)
    read_json(await post_invoice_action(admin, invoice, "void"))

    read_json(await post_invoice_action(admin, invoice, "undo-delivery"))

    assert await get_stock_levels(admin, item) == (10, 10)


async def test_deleting_the_draft_invoice_of_a_lost_deal_releases_the_stock(admin, item, lines):
    quotation = await create_signed_quotation(admin, lines=lines)
    invoice = await convert_quotation(admin, quotation)
    read_json(await admin.patch(f"/deals/{quotation['dealId']}", json={"stage": "lost"}))

    read_json(await admin.delete(f"/invoices/{invoice['id']}"))

    assert await get_stock_levels(admin, item) == (10, 10)


async def test_short_delivery_names_the_item_and_changes_nothing(admin, item, lines):
    short_item = await create_item(admin, name="Driver", quantity=2)
    invoice = await create_issued_invoice(
        admin, lines=[*lines, build_line(itemId=short_item["id"])]
    )

    response = await post_invoice_action(admin, invoice, "deliver")

    assert "Driver (3 needed, 2 in stock)" in response.json()["message"]
    assert await get_stock_levels(admin, item) == (10, 6)
    assert (await get_invoice(admin, invoice))["deliveredAt"] is None


async def test_fractional_quantity_of_a_stock_item_is_a_field_error(admin, item):
    response = await post_quotation(admin, lines=[build_line(itemId=item["id"], quantity="1.5")])

    assert list(response.json()["fieldErrors"]) == ["lines.0.quantity"]
