from decimal import Decimal

import pytest

from tests.dashboards.support import (
    FIRST_MINUTE_OF_APRIL,
    FIRST_MINUTE_OF_MARCH,
    LAST_MINUTE_OF_FEBRUARY,
    LAST_MINUTE_OF_MARCH,
    MARCH,
    get_dashboard,
    issue_dated_invoice,
    record_payment,
    travel_to,
)
from tests.invoices.support import create_invoice, post_invoice_action, reverse_payment
from tests.support.api import read_json


@pytest.fixture
async def mixed_invoices(admin):
    await issue_dated_invoice(admin, "500.00", due_date="2021-03-31")
    await record_payment(admin, await issue_dated_invoice(admin, "333.00"), "100.00")
    await record_payment(admin, await issue_dated_invoice(admin, "250.00"), "250.00")
    read_json(await post_invoice_action(admin, await issue_dated_invoice(admin, "900.00"), "void"))
    await create_invoice(admin, total="70.00", issueDate="2021-03-01", dueDate="2021-03-15")


async def test_figures_leave_out_drafts_void_invoices_and_what_is_due_today(admin, mixed_invoices):
    dashboard = await get_dashboard(admin, "finance")

    assert [
        dashboard[f"{name}Amount"] for name in ("invoiced", "paid", "overdue", "notYetDue")
    ] == ["1083.00", "350.00", "233.00", "500.00"]


@pytest.mark.parametrize(
    ("figure", "expected_total"),
    [("invoiced", 1083), ("paid", 350), ("overdue", 233), ("not_yet_due", 500)],
)
async def test_rows_add_up_to_their_figure(admin, mixed_invoices, figure, expected_total):
    with travel_to(LAST_MINUTE_OF_MARCH):
        rows = await admin.list_items(f"/dashboards/figures/{figure}/rows", **MARCH, limit=1)

    assert sum(Decimal(row["amount"]) for row in rows) == expected_total


async def test_invoice_becomes_overdue_at_local_midnight(admin, mixed_invoices):
    assert (await get_dashboard(admin, "finance", at=FIRST_MINUTE_OF_APRIL))[
        "overdueAmount"
    ] == "733.00"


async def test_payments_fall_in_the_period_by_local_date(admin):
    invoice = await issue_dated_invoice(admin, "2000.00", issue_date="2021-02-01")
    await record_payment(admin, invoice, "1.00", LAST_MINUTE_OF_FEBRUARY)
    await record_payment(admin, invoice, "10.00", FIRST_MINUTE_OF_MARCH)
    await record_payment(admin, invoice, "100.00", LAST_MINUTE_OF_MARCH)
    await record_payment(admin, invoice, "1000.00", FIRST_MINUTE_OF_APRIL)

    dashboard = await get_dashboard(admin, "finance")

    assert (dashboard["paidAmount"], dashboard["previousPaidAmount"]) == ("110.00", "1.00")


async def test_reversed_payment_is_not_counted(admin):
    payment = await record_payment(admin, await issue_dated_invoice(admin, "333.00"), "100.00")

    await reverse_payment(admin, payment)

    assert (await get_dashboard(admin, "finance"))["paidAmount"] == "0.00"


async def test_previous_period_of_march_is_all_of_february_alone(admin):
    await issue_dated_invoice(admin, "1.00", issue_date="2021-01-31")
    await issue_dated_invoice(admin, "10.00", issue_date="2021-02-01")

    assert (await get_dashboard(admin, "finance"))["previousInvoicedAmount"] == "10.00"


async def test_chart_has_each_month_up_to_the_period(admin):
    invoice = await issue_dated_invoice(admin, "300.00", issue_date="2021-01-31")
    await record_payment(admin, invoice, "100.00", LAST_MINUTE_OF_MARCH)

    months = (await get_dashboard(admin, "finance"))["months"]

    assert [tuple(month.values()) for month in months[-3:]] == [
        ("2021-01-01", "300.00", "0.00"),
        ("2021-02-01", "0.00", "0.00"),
        ("2021-03-01", "0.00", "100.00"),
    ]


async def test_overdue_balances_are_grouped_by_age(admin):
    for total, due_date in [
        ("1.00", "2021-03-01"),
        ("10.00", "2021-02-28"),
        ("100.00", "2020-12-30"),
    ]:
        await issue_dated_invoice(admin, total, issue_date="2020-12-01", due_date=due_date)

    ages = (await get_dashboard(admin, "finance"))["overdueByAge"]

    assert [(age["minDays"], age["amount"]) for age in ages] == [
        (1, "1.00"),
        (31, "10.00"),
        (61, "0.00"),
        (91, "100.00"),
    ]
