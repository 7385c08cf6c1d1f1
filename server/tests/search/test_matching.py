import pytest

from crewlane.core.record_types import RecordType
from tests.board.support import create_project, create_ticket
from tests.chat.support import create_channel, edit_message, format_mention, send_message
from tests.invoices.support import create_issued_invoice
from tests.search.support import create_record_of_each_type, list_titles, list_types, run_search


@pytest.fixture
async def channel(admin):
    return await create_channel(admin)


async def test_one_query_finds_every_record_type(api, admin):
    await create_record_of_each_type(api, admin, "Zephyr")

    assert await list_types(admin, "zephyr") == list(RecordType)


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("Café Nord", "CAFE"),
        ("Muller & Sohne", "müller"),
        ("Cafe\u0301 Nord", "café"),
        ("Brass pendants are late", "late pend"),
        ("Проверка связи", "ПРОВЕР"),
        ("明日見積書を送ります", "見積書"),
        ("ส่งใบเสนอราคาแล้ว", "ใบเสนอราคา"),
        ("See floor_plan.pdf", "plan"),
        ("100% done", "100%"),
        ("O'Brien's order", "o'brien"),
        (r"C:\temp (a|b) & !c:*", r"\temp (a|b) & !c:*"),
        ("Shipped 🎉", "🎉"),
        ("a" * 4000, "a" * 100),
    ],
    ids=lambda value: value[:20],
)
async def test_message_is_found(admin, channel, body, query):
    await send_message(admin, channel, body)

    assert await list_titles(admin, query) == [body]


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("Brass pendant", "%"),
        ("Brass pendant", "b_ass"),
        ("Brass pendant", "brass | steel"),
        ("Brass pendant", "rass"),
        ("書類の見本と積荷", "見積書"),
        ("Brass pendant", " "),
    ],
)
async def test_message_is_not_found(admin, channel, body, query):
    await send_message(admin, channel, body)

    assert await list_titles(admin, query) == []


@pytest.mark.parametrize("query", ["INV-0001", "inv-00", "0001", "1"])
async def test_invoice_is_found_by_number(admin, query):
    await create_issued_invoice(admin, customerName="Alder")

    assert await list_types(admin, query) == ["invoice"]


async def test_ticket_is_found_by_key(admin):
    for key in ("CTL", "WEB"):
        await create_ticket(admin, await create_project(admin, key=key), title=f"First of {key}")

    assert await list_titles(admin, "ctl-1") == ["First of CTL"]


async def test_excerpt_shows_a_match_deep_in_a_description(admin):
    await create_ticket(admin, await create_project(admin), description=f"{'word ' * 200}zephyr")

    [result] = (await run_search(admin, "zephyr"))["items"]

    assert result["excerpt"].endswith("word zephyr")


async def test_id_inside_a_mention_is_not_searched(admin, member, channel):
    await send_message(admin, channel, f"{format_mention(member)} ready")

    assert await list_titles(admin, member.user_id[:8]) == []


async def test_edited_message_is_found_only_by_its_new_text(admin, channel):
    await edit_message(admin, await send_message(admin, channel, "brass"), "steel")

    assert [await list_titles(admin, query) for query in ("brass", "steel")] == [[], ["steel"]]


async def test_overview_lists_the_newest_three_and_says_there_are_more(admin, channel):
    for number in range(6):
        await send_message(admin, channel, f"order {number}")

    page = await run_search(admin, "order")

    assert [item["title"][-1] for item in page["items"]] == list("543")
    assert page["truncatedTypes"] == ["message"]


async def test_filter_pages_through_several_types_newest_first(admin, channel):
    project = await create_project(admin)
    for number in range(0, 6, 2):
        await send_message(admin, channel, f"order {number}")
        await create_ticket(admin, project, title=f"order {number + 1}")

    items = await admin.list_items(
        "/search", query="order", recordType=["message", "ticket"], limit=2
    )

    assert [item["title"][-1] for item in items] == list("543210")


async def test_channel_filter_leaves_out_other_channels(admin, channel):
    await send_message(admin, channel, "order here")
    await send_message(admin, await create_channel(admin), "order there")

    assert await list_titles(admin, "order", channelId=channel["id"]) == ["order here"]
