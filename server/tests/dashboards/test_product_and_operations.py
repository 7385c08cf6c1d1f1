from tests.board.support import create_cycle, create_project, create_ticket, update_ticket
from tests.dashboards.support import (
    FIRST_MINUTE_OF_APRIL,
    FIRST_MINUTE_OF_MARCH,
    LAST_MINUTE_OF_FEBRUARY,
    LAST_MINUTE_OF_MARCH,
    get_dashboard,
    travel_to,
)
from tests.inventory.support import create_item


async def complete_ticket(client, project, at, **fields):
    with travel_to(at):
        return await create_ticket(client, project, status="done", **fields)


async def list_cycle_counts(client):
    [project] = (await get_dashboard(client, "product"))["projects"]
    return [cycle["doneTicketCount"] for cycle in project["cycles"]]


async def test_done_tickets_fall_in_the_period_by_local_date(admin):
    project = await create_project(admin)
    for instant in (
        LAST_MINUTE_OF_FEBRUARY,
        FIRST_MINUTE_OF_MARCH,
        LAST_MINUTE_OF_MARCH,
        FIRST_MINUTE_OF_APRIL,
    ):
        await complete_ticket(admin, project, instant)

    dashboard = await get_dashboard(admin, "product")

    assert (dashboard["doneTicketCount"], dashboard["previousDoneTicketCount"]) == (2, 1)


async def test_each_started_cycle_has_its_done_count(admin):
    project = await create_project(admin)
    await create_cycle(admin, project, "2021-02-01", "2021-02-28")
    cycle = await create_cycle(admin, project, "2021-03-01", "2021-03-31")
    await create_cycle(admin, project, "2021-04-01", "2021-04-30")
    await complete_ticket(admin, project, FIRST_MINUTE_OF_MARCH, cycleId=cycle["id"])
    with travel_to(FIRST_MINUTE_OF_MARCH):
        await create_ticket(admin, project, cycleId=cycle["id"])

    assert await list_cycle_counts(admin) == [0, 1]


async def test_ended_cycle_keeps_its_count_when_a_ticket_is_reopened(admin):
    project = await create_project(admin)
    cycle = await create_cycle(admin, project, "2021-03-01", "2021-03-14")
    ticket = await complete_ticket(admin, project, FIRST_MINUTE_OF_MARCH, cycleId=cycle["id"])

    await update_ticket(admin, ticket, status="todo")

    assert await list_cycle_counts(admin) == [1]


async def test_low_stock_includes_an_item_at_its_reorder_level(admin):
    for quantity in (0, 5, 6):
        await create_item(admin, quantity=quantity, reorderLevel=5)

    dashboard = await get_dashboard(admin, "operations")

    assert (dashboard["lowStockCount"], dashboard["outOfStockCount"]) == (2, 1)


async def test_lowest_stock_is_ranked_against_the_reorder_level(admin):
    await create_item(admin, name="Bolt", quantity=4, reorderLevel=5)
    await create_item(admin, name="Nut", quantity=20, reorderLevel=100)

    rows = (await get_dashboard(admin, "operations"))["lowestStock"]

    assert [row["title"] for row in rows] == ["Nut", "Bolt"]
