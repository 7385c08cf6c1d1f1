import asyncio

import pytest

from crewlane.signing_links import responses
from tests.chat.support import create_channel, list_bodies
from tests.sales.support import (
    create_deal,
    create_sent_quotation,
    get_deal,
    get_quotation,
    list_notification_titles,
)
from tests.signing.support import create_signed_quotation, post_signature, sign_subject
from tests.support.api import read_json


@pytest.fixture
async def channel(admin):
    return await create_channel(admin)


@pytest.fixture
async def owner(api, admin):
    return await api.add_member(admin, roles=["sales"])


@pytest.fixture
async def quotation(admin, channel, owner):
    deal = await create_deal(admin, channelId=channel["id"], ownerId=owner.user_id)
    return await create_sent_quotation(admin, dealId=deal["id"])


async def test_signature_wins_the_deal(admin, visitor, quotation):
    await sign_subject(visitor, quotation)

    assert (await get_deal(admin, quotation["dealId"]))["stage"] == "won"


async def test_deal_without_a_value_takes_the_signed_total(admin):
    deal = await create_deal(admin, value="0")

    await create_signed_quotation(admin, dealId=deal["id"])

    assert (await get_deal(admin, deal["id"]))["value"] == "333.00"


async def test_parallel_signatures_take_effect_once(admin, visitor, quotation, channel, owner):
    submissions = await asyncio.gather(*(post_signature(visitor, quotation) for _ in range(3)))

    assert sorted(response.status_code for response in submissions) == [303, 409, 409]
    assert await list_bodies(admin, channel) == ["A quotation was signed."]
    assert await list_notification_titles(owner) == ["Quotation Q-0001 was signed"]


async def test_failure_of_the_last_effect_undoes_them_all(
    admin, visitor, quotation, channel, monkeypatch
):
    async def raise_error(*_arguments, **_options):
        raise RuntimeError("injected failure")

    monkeypatch.setattr(responses, "create_notification", raise_error)

    with pytest.raises(RuntimeError, match="injected failure"):
        await post_signature(visitor, quotation)

    assert (await get_quotation(admin, quotation))["status"] == "sent"
    assert (await get_deal(admin, quotation["dealId"]))["stage"] == "prospect"
    assert await list_bodies(admin, channel) == []


async def test_signature_succeeds_after_the_channel_was_archived(
    admin, visitor, quotation, channel
):
    read_json(await admin.patch(f"/channels/{channel['id']}", json={"isArchived": True}))

    assert (await post_signature(visitor, quotation)).status_code == 303
