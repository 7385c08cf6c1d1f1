from datetime import date

import pytest

from crewlane.core.permissions import DashboardRole
from crewlane.dashboards.periods import Period
from crewlane.dashboards.schemas import Figure
from tests.board.support import create_project, create_ticket
from tests.dashboards.support import get_dashboard
from tests.inventory.support import create_item
from tests.sales.support import create_deal
from tests.support.api import read_json

FIGURES_BY_ROLE = {
    "finance": {"invoiced", "paid", "not_yet_due", "overdue"},
    "sales": {"pipeline", "closed_deals"},
    "retention": {"active_customers", "repeat_deals"},
    "product": {"tickets_done"},
    "operations": {"low_stock"},
    "management": set(Figure),
}


@pytest.mark.parametrize("role", DashboardRole)
async def test_empty_workspace_has_only_zero_figures(admin, role):
    dashboard = await get_dashboard(admin, role)

    assert {value for value in dashboard.values() if not isinstance(value, list)} <= {
        0,
        "0.00",
        None,
    }


async def test_win_rate_is_null_when_nothing_closed(admin):
    assert (await get_dashboard(admin, "sales"))["winRate"] is None


@pytest.mark.parametrize("role", DashboardRole)
async def test_role_opens_only_its_dashboard_even_for_an_admin(api, admin, role):
    member = await api.add_member(admin, roles=[role], is_admin=True)

    statuses = {
        name: (await member.get(f"/dashboards/{name}")).status_code for name in DashboardRole
    }

    assert statuses == {**dict.fromkeys(DashboardRole, 403), role: 200}


@pytest.mark.parametrize("role", DashboardRole)
async def test_role_opens_only_the_rows_of_its_figures(api, admin, role):
    member = await api.add_member(admin, roles=[role])

    open_figures = {
        figure
        for figure in Figure
        if (await member.get(f"/dashboards/figures/{figure}/rows")).is_success
    }

    assert open_figures == FIGURES_BY_ROLE[role]


async def test_management_counts_equal_the_number_of_their_rows(admin):
    for stage in ("won", "won", "lost"):
        await create_deal(admin, stage=stage, customerName="Alder")
    await create_ticket(admin, await create_project(admin), status="done")
    await create_item(admin, quantity=0)
    fields_by_figure = {
        "closed_deals": "closedCount",
        "active_customers": "activeCustomerCount",
        "repeat_deals": "repeatDealCount",
        "tickets_done": "doneTicketCount",
        "low_stock": "lowStockCount",
    }

    dashboard = read_json(await admin.get("/dashboards/management"))

    row_counts = [
        len(await admin.list_items(f"/dashboards/figures/{figure}/rows"))
        for figure in fields_by_figure
    ]
    assert (
        [dashboard[field] for field in fields_by_figure.values()] == row_counts == [3, 1, 1, 1, 1]
    )


async def test_end_before_start_is_refused(admin):
    response = await admin.get("/dashboards/sales?startDate=2021-03-02&endDate=2021-03-01")

    assert response.json()["message"] == "endDate=2021-03-01 precedes startDate=2021-03-02"


def test_range_of_days_compares_with_as_many_days():
    period = Period(date(2021, 3, 8), date(2021, 3, 14))

    assert period.get_previous() == Period(date(2021, 3, 1), date(2021, 3, 7))
