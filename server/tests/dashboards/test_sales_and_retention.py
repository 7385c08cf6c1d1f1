from tests.dashboards.support import (
    FIRST_MINUTE_OF_APRIL,
    LAST_MINUTE_OF_FEBRUARY,
    LAST_MINUTE_OF_MARCH,
    close_deal,
    get_dashboard,
    issue_dated_invoice,
)
from tests.invoices.support import create_invoice
from tests.sales.support import create_deal


async def test_pipeline_sums_the_open_stages(admin):
    for stage, value in [
        ("prospect", "1"),
        ("prospect", "2"),
        ("negotiation", "10"),
        ("won", "100"),
        ("lost", "1000"),
    ]:
        await create_deal(admin, stage=stage, value=value)

    dashboard = await get_dashboard(admin, "sales")

    assert dashboard["pipelineValue"] == "13.00"
    assert [stage["value"] for stage in dashboard["stages"]] == ["3.00", "0.00", "10.00"]


async def test_win_rate_counts_the_deals_closed_in_the_local_period(admin):
    await close_deal(admin, "lost", LAST_MINUTE_OF_FEBRUARY)
    for stage in ("won", "won", "lost"):
        await close_deal(admin, stage)
    await close_deal(admin, "won", LAST_MINUTE_OF_MARCH)
    await close_deal(admin, "lost", FIRST_MINUTE_OF_APRIL)

    dashboard = await get_dashboard(admin, "sales")

    assert (dashboard["winRate"], dashboard["previousWinRate"]) == (0.75, 0)


async def test_customer_is_active_through_a_won_deal_or_an_issued_invoice(admin):
    await close_deal(admin, "won", customerName="Both")
    await issue_dated_invoice(admin, "1.00", customerName="Both")
    await issue_dated_invoice(admin, "1.00", customerName="Invoiced")
    await close_deal(admin, "lost", customerName="Lost")
    await create_invoice(admin, customerName="Draft")

    assert (await get_dashboard(admin, "retention"))["activeCustomerCount"] == 2


async def test_customer_lapses_after_365_days(admin):
    await issue_dated_invoice(admin, "1.00", issue_date="2020-04-01", customerName="Active")
    await issue_dated_invoice(admin, "1.00", issue_date="2020-03-31", customerName="Lapsed")

    dashboard = await get_dashboard(admin, "retention")

    assert dashboard["activeCustomerCount"] == 1
    assert [row["title"] for row in dashboard["lapsedCustomers"]] == ["Lapsed"]


async def test_repeat_deal_needs_an_earlier_win_with_the_customer(admin):
    await close_deal(admin, "won", LAST_MINUTE_OF_FEBRUARY, customerName="Returning")
    await close_deal(admin, "won", customerName="Returning")
    await close_deal(admin, "lost", LAST_MINUTE_OF_FEBRUARY, customerName="New")
    await close_deal(admin, "won", customerName="New")

    dashboard = await get_dashboard(admin, "retention")

    assert (dashboard["repeatDealCount"], dashboard["previousRepeatDealCount"]) == (1, 0)


async def test_top_customers_are_ranked_by_won_value(admin):
    for name, value in [("Alder", "60"), ("Birch", "100"), ("Alder", "50")]:
        await close_deal(admin, "won", customerName=name, value=value)

    customers = (await get_dashboard(admin, "retention"))["topCustomers"]

    assert [(item["name"], item["wonValue"]) for item in customers] == [
        ("Alder", "110.00"),
        ("Birch", "100.00"),
    ]
