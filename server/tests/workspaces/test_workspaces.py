import pytest

from crewlane.core.permissions import DashboardRole
from tests.support.api import read_json


async def test_creator_is_admin_with_every_role(admin):
    [workspace] = await admin.list_items("/workspaces")

    assert (workspace["isAdmin"], workspace["dashboardRoles"]) == (True, list(DashboardRole))


async def test_workspace_list_pages_in_joining_order(admin):
    for name in ["Retail", "Studio"]:
        await admin.post("/workspaces", json={"name": name, "currency": "eur", "timeZone": "UTC"})

    workspaces = await admin.list_items("/workspaces", limit=2)

    assert [workspace["name"] for workspace in workspaces] == ["Ops", "Retail", "Studio"]


async def test_unknown_currency_and_time_zone_get_field_errors(admin):
    body = {"name": "Ops", "currency": "ABC", "timeZone": "Mars/Olympus"}

    response = await admin.post("/workspaces", json=body)

    assert set(response.json()["fieldErrors"]) == {"currency", "timeZone"}


async def test_update_changes_only_the_sent_fields(admin):
    workspace = read_json(await admin.patch("/workspace", json={"timeZone": "Asia/Jakarta"}))

    assert (workspace["name"], workspace["timeZone"]) == ("Ops", "Asia/Jakarta")


async def test_member_cannot_update_the_workspace(member):
    assert (await member.patch("/workspace", json={"name": "Renamed"})).status_code == 403


async def test_region_options_name_current_currencies_only(admin):
    options = read_json(await admin.get("/region-options"))

    names = {currency["code"]: currency["name"] for currency in options["currencies"]}
    assert names["EUR"] == "Euro"
    assert "DEM" not in names


@pytest.mark.parametrize(
    ("roles", "expected_permissions"),
    [
        ([], set()),
        (["sales"], {"read_sales", "write_sales", "read_invoices", "write_invoices"}),
        (["finance"], {"read_sales", "read_invoices", "write_invoices"}),
        (["retention"], {"read_sales"}),
        (["management"], {"read_sales", "read_invoices"}),
        (["product", "operations"], {"write_projects", "write_inventory"}),
    ],
)
async def test_roles_grant_their_permissions(api, admin, roles, expected_permissions):
    member = await api.add_member(admin, roles=roles)

    [workspace] = await member.list_items("/workspaces")

    assert set(workspace["permissions"]) == expected_permissions
