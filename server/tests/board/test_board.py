from dev.statement_counter import record_statements
from tests.board.support import (
    create_cycle,
    create_module,
    create_ticket,
    list_titles,
    update_ticket,
)
from tests.support.api import read_json
from tests.support.statements import count_statements


async def get_columns(client, project, **params):
    board = read_json(await client.get(f"/projects/{project['id']}/board", params=params))
    return {column["status"]: column for column in board["columns"]}


async def test_totals_cover_the_cards_beyond_the_first_page(admin, project):
    for _ in range(22):
        await create_ticket(admin, project, status="todo", points=2)

    column = (await get_columns(admin, project))["todo"]

    assert (len(column["items"]), column["ticketCount"], column["points"]) == (20, 22, 44)


async def test_column_cursor_continues_in_the_ticket_list(admin, project):
    for index in range(22):
        await create_ticket(admin, project, title=str(index))

    cursor = (await get_columns(admin, project))["backlog"]["nextCursor"]

    assert await list_titles(admin, project, status="backlog", cursor=cursor) == ["1", "0"]


async def test_filters_combine(admin, project):
    cycle, module = await create_cycle(admin, project), await create_module(admin, project)
    filters = {"cycleId": cycle["id"], "moduleId": module["id"], "assigneeId": admin.user_id}
    for name in filters:
        await create_ticket(admin, project, **{**filters, name: None})
    expected = await create_ticket(admin, project, **filters)

    column = (await get_columns(admin, project, **filters))["backlog"]

    assert ([card["id"] for card in column["items"]], column["ticketCount"]) == (
        [expected["id"]],
        1,
    )


async def test_order_survives_moving_the_last_card_to_second_position_100_times(admin, project):
    cards = [await create_ticket(admin, project, title=title) for title in "CBA"][::-1]

    for _ in range(100):
        cards = [cards[0], cards[2], cards[1]]
        await update_ticket(admin, cards[1], previousTicketId=cards[0]["id"])

        assert await list_titles(admin, project) == [card["title"] for card in cards]


async def test_card_moves_below_its_neighbour_in_another_column(admin, project, ticket):
    neighbour = await create_ticket(admin, project, title="Neighbour", status="review")

    await update_ticket(admin, ticket, status="review", previousTicketId=neighbour["id"])

    assert await list_titles(admin, project, status="review") == ["Neighbour", "Retry pairing"]


async def test_card_goes_to_the_top_when_its_neighbour_has_left_the_column(admin, project, ticket):
    await create_ticket(admin, project, title="Other", status="review")
    neighbour = await create_ticket(admin, project, status="done")

    await update_ticket(admin, ticket, status="review", previousTicketId=neighbour["id"])

    assert await list_titles(admin, project, status="review") == ["Retry pairing", "Other"]


async def test_moved_card_is_returned_with_the_top_sort_key(admin, project, ticket):
    top_card = await create_ticket(admin, project, status="review")

    result = await update_ticket(admin, ticket, status="review")

    assert result["sortKey"] < top_card["sortKey"]


async def test_completing_a_ticket_of_an_open_cycle_adds_no_statement(admin, project):
    cycle = await create_cycle(admin, project)
    ticket = await create_ticket(admin, project, cycleId=cycle["id"])
    with record_statements() as rename_statements:
        await update_ticket(admin, ticket, title="Renamed")

    with record_statements() as move_statements:
        await update_ticket(admin, ticket, status="done")

    assert len(move_statements) == len(rename_statements)


async def test_statement_count_is_independent_of_card_count(admin, project):
    path = f"/projects/{project['id']}/board"
    empty_count = await count_statements(admin, path)
    for status in ["todo", "review", "done"]:
        await create_ticket(admin, project, status=status)

    assert await count_statements(admin, path) == empty_count
