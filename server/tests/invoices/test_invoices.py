import asyncio

import pytest
import time_machine

from crewlane.invoices.tasks import notify_overdue_invoices
from tests.invoices.support import (
    build_invoice_body,
    create_invoice,
    create_issued_invoice,
    issue_invoice,
    post_invoice_action,
    post_payment,
)
from tests.sales.support import build_line, list_notification_titles
from tests.support.api import read_json
from tests.support.statements import count_statements


async def test_parallel_issues_take_consecutive_numbers(admin):
    for _ in range(9):
        await create_issued_invoice(admin)
    drafts = [await create_invoice(admin) for _ in range(10)]

    invoices = await asyncio.gather(*(issue_invoice(admin, draft) for draft in drafts))

    assert sorted(invoice["number"] for invoice in invoices) == [
        f"INV-00{number}" for number in range(10, 20)
    ]


async def test_number_of_a_void_invoice_is_not_reused(admin):
    read_json(await post_invoice_action(admin, await create_issued_invoice(admin), "void"))

    assert (await create_issued_invoice(admin))["number"] == "INV-0002"


async def test_issuing_twice_takes_one_number(admin):
    draft = await create_invoice(admin)

    await asyncio.gather(issue_invoice(admin, draft), issue_invoice(admin, draft))

    assert (await create_issued_invoice(admin))["number"] == "INV-0002"


async def test_editing_a_draft_recalculates_its_total(admin):
    draft = await create_invoice(admin, total="1.00")

    read_json(await admin.patch(f"/invoices/{draft['id']}", json={"lines": [build_line()]}))

    assert [invoice["total"] for invoice in await admin.list_items("/invoices")] == ["333.00"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_issued_invoice_is_fixed(admin, method):
    invoice = await create_issued_invoice(admin)

    response = await admin.request(method, f"/invoices/{invoice['id']}", json={"terms": "Net 14"})

    assert response.json()["code"] == "invoice_not_draft"


async def test_due_date_before_issue_date_is_a_field_error(admin):
    response = await admin.post("/invoices", json=build_invoice_body(dueDate="2019-12-31"))

    assert list(response.json()["fieldErrors"]) == ["dueDate"]


async def test_missing_customer_is_a_field_error(admin):
    response = await admin.post("/invoices", json=build_invoice_body(customerName=None))

    assert list(response.json()["fieldErrors"]) == ["customerName"]


async def test_invoice_for_nothing_is_paid_when_issued(admin):
    assert (await create_issued_invoice(admin, total="0"))["status"] == "paid"


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-04-01T06:30Z", False), ("2027-04-01T07:00Z", True)]
)
async def test_due_date_includes_the_whole_day_in_the_workspace_time_zone(api, now, expected):
    with time_machine.travel(now):
        admin = await api.create_admin(time_zone="America/Los_Angeles")

        invoice = await create_issued_invoice(admin, dueDate="2027-03-31")

    assert invoice["isOverdue"] is expected


async def test_only_open_invoices_past_their_date_count_as_overdue(admin):
    past = {"dueDate": "2020-02-01"}
    await create_issued_invoice(admin, total="500.00")
    await post_payment(admin, await create_issued_invoice(admin, total="333.00", **past), "100.00")
    await post_payment(admin, await create_issued_invoice(admin, total="250.00", **past), "250.00")
    await post_invoice_action(
        admin, await create_issued_invoice(admin, total="900.00", **past), "void"
    )
    await create_invoice(admin, total="70.00", **past)

    overdue_invoices = await admin.list_items("/invoices", isOverdue=True)

    assert [invoice["balance"] for invoice in overdue_invoices] == ["233.00"]
    assert read_json(await admin.get("/receivables")) == {
        "openCount": 2,
        "openBalance": "733.00",
        "overdueCount": 1,
        "overdueBalance": "233.00",
    }


@pytest.mark.parametrize(
    "params", [{"status": "issued"}, {"query": "inv-0001"}, {"query": "marlow"}]
)
async def test_list_is_filtered(admin, params):
    await create_invoice(admin)
    invoice = await create_issued_invoice(admin, customerName="Marlow Coffee")

    assert [item["id"] for item in await admin.list_items("/invoices", **params)] == [invoice["id"]]


async def test_pages_list_each_invoice_once_from_the_newest(admin):
    invoices = [await create_invoice(admin) for _ in range(3)]

    items = await admin.list_items("/invoices", limit=2)

    assert [item["id"] for item in items] == [invoice["id"] for invoice in reversed(invoices)]


async def test_list_statement_count_is_independent_of_page_size(admin):
    for _ in range(3):
        await create_issued_invoice(admin)

    assert await count_statements(admin, "/invoices", limit=1) == await count_statements(
        admin, "/invoices"
    )


async def test_overdue_invoice_notifies_finance_once(api, admin):
    accountant = await api.add_member(admin, roles=["finance"])
    await create_issued_invoice(admin, dueDate="2020-02-01")
    await create_issued_invoice(admin)

    await notify_overdue_invoices(api.runtime)
    await notify_overdue_invoices(api.runtime)

    assert await list_notification_titles(accountant) == ["INV-0001 is overdue"]
