from tests.board.support import create_cycle, create_project
from tests.inventory.support import create_item
from tests.invoices.support import create_issued_invoice
from tests.sales.support import create_deal


async def create_started_cycle(client):
    await create_cycle(client, await create_project(client), "2021-03-01", "2021-03-14")


async def build_get_finance_dashboard_request(caller, foreign):
    await create_issued_invoice(foreign)
    return caller.build_request("GET", "/dashboards/finance")


async def build_get_sales_dashboard_request(caller, foreign):
    await create_deal(foreign)
    return caller.build_request("GET", "/dashboards/sales")


async def build_get_retention_dashboard_request(caller, foreign):
    await create_deal(foreign, stage="won")
    return caller.build_request("GET", "/dashboards/retention")


async def build_get_product_dashboard_request(caller, foreign):
    await create_started_cycle(foreign)
    return caller.build_request("GET", "/dashboards/product")


async def build_get_operations_dashboard_request(caller, foreign):
    await create_item(foreign)
    return caller.build_request("GET", "/dashboards/operations")


async def build_get_management_dashboard_request(caller, foreign):
    await create_started_cycle(foreign)
    return caller.build_request("GET", "/dashboards/management")


async def build_list_figure_rows_request(caller, foreign):
    await create_deal(foreign)
    return caller.build_request("GET", "/dashboards/figures/pipeline/rows")
