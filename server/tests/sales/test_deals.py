from uuid import uuid4

import time_machine

from crewlane.deals.tasks import notify_due_follow_ups
from tests.sales.support import (
    create_deal,
    create_quotation,
    create_sent_quotation,
    list_notification_titles,
    update_deal,
)
from tests.support.api import read_json
from tests.support.statements import count_statements


async def get_pipeline(client):
    return read_json(await client.get("/pipelines/deals"))


async def create_note(client, deal, client_id=None):
    body = {"clientId": client_id or str(uuid4()), "body": "Called Dana"}
    return read_json(await client.post(f"/deals/{deal['id']}/notes", json=body))


async def test_winning_sets_closed_at(admin):
    deal = await update_deal(admin, await create_deal(admin), stage="won")

    assert deal["closedAt"] is not None


async def test_saving_in_the_same_stage_keeps_closed_at(admin):
    deal = await create_deal(admin, stage="won")

    assert (await update_deal(admin, deal, stage="won"))["closedAt"] == deal["closedAt"]


async def test_losing_keeps_the_reason(admin):
    deal = await update_deal(admin, await create_deal(admin), stage="lost", lossReason="Price")

    assert deal["lossReason"] == "Price"


async def test_reopening_clears_closed_at_and_the_loss_reason(admin):
    lost_deal = await update_deal(admin, await create_deal(admin), stage="lost", lossReason="Price")

    deal = await update_deal(admin, lost_deal, stage="proposal")

    assert (deal["closedAt"], deal["lossReason"]) == (None, "")


async def test_column_totals_cover_the_deals_beyond_its_first_page(admin):
    for _ in range(23):
        await create_deal(admin, value="10.10")

    column = (await get_pipeline(admin))["columns"][0]

    assert (len(column["items"]), column["count"], column["value"]) == (20, 23, "232.30")


async def test_column_cursor_continues_in_the_deal_list(admin):
    deals = [await create_deal(admin) for _ in range(22)]
    column = (await get_pipeline(admin))["columns"][0]

    remaining_deals = await admin.list_items(
        "/deals", stage="prospect", cursor=column["nextCursor"]
    )

    assert [deal["id"] for deal in column["items"] + remaining_deals] == [
        deal["id"] for deal in reversed(deals)
    ]


async def test_open_value_leaves_out_closed_deals(admin):
    for stage in ["prospect", "proposal", "negotiation", "won", "lost"]:
        await create_deal(admin, stage=stage, value="100")

    assert (await get_pipeline(admin))["openValue"] == "300.00"


async def test_win_rate_counts_the_quarter_in_the_workspace_time_zone(api):
    with time_machine.travel("2027-04-01T06:00Z") as clock:
        admin = await api.create_admin(time_zone="America/Los_Angeles")
        await create_deal(admin, stage="lost")
        clock.move_to("2027-04-01T08:00Z")
        for stage in ["won", "won", "won", "lost"]:
            await create_deal(admin, stage=stage)

        pipeline = await get_pipeline(admin)

    assert (pipeline["quarter"], pipeline["winRate"]) == (2, 0.75)


async def test_win_rate_is_null_when_nothing_closed(admin):
    assert (await get_pipeline(admin))["winRate"] is None


async def test_card_shows_the_status_of_the_newest_quotation(admin):
    draft = await create_quotation(admin)
    await create_sent_quotation(admin, dealId=draft["dealId"])

    [card] = (await get_pipeline(admin))["columns"][0]["items"]

    assert card["quotationStatus"] == "sent"


async def test_pipeline_statement_count_is_independent_of_its_size(admin):
    empty_count = await count_statements(admin, "/pipelines/deals")
    for _ in range(3):
        await create_quotation(admin)

    assert await count_statements(admin, "/pipelines/deals") == empty_count


async def test_deal_with_a_quotation_cannot_be_deleted(admin):
    quotation = await create_quotation(admin)

    response = await admin.delete(f"/deals/{quotation['dealId']}")

    assert response.json()["code"] == "deal_has_quotations"


async def test_repeated_note_is_stored_once(admin):
    deal, client_id = await create_deal(admin), str(uuid4())

    await create_note(admin, deal, client_id)
    await create_note(admin, deal, client_id)

    assert len(await admin.list_items(f"/deals/{deal['id']}/notes")) == 1


async def test_note_cannot_be_deleted_by_a_colleague(api, admin):
    seller = await api.add_member(admin, roles=["sales"])
    note = await create_note(admin, await create_deal(admin))

    assert (await seller.delete(f"/deal-notes/{note['id']}")).status_code == 403


async def test_due_follow_up_notifies_the_owner_once(api, admin):
    await create_deal(admin, followUpDate="2020-01-01")
    await create_deal(admin, followUpDate="2199-01-01")
    await create_deal(admin, followUpDate="2020-01-01", stage="won")

    await notify_due_follow_ups(api.runtime)
    await notify_due_follow_ups(api.runtime)

    assert await list_notification_titles(admin) == ["Follow up with Alder Hotels"]


async def test_new_follow_up_date_notifies_again(api, admin):
    deal = await create_deal(admin, followUpDate="2020-01-01")
    await notify_due_follow_ups(api.runtime)
    await update_deal(admin, deal, followUpDate="2020-01-08")

    await notify_due_follow_ups(api.runtime)

    assert len(await list_notification_titles(admin)) == 2
