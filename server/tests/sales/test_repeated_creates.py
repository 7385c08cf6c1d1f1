import asyncio
from uuid import uuid4

import pytest

from tests.invoices.support import build_invoice_body
from tests.sales.support import (
    build_deal_body,
    build_lead_body,
    build_quotation_body,
    create_quotation,
)
from tests.support.api import read_json


@pytest.fixture(params=["/leads", "/deals", "/quotations", "/invoices"])
def path(request):
    return request.param


@pytest.fixture
async def body(admin, path):
    client_id = str(uuid4())
    if path == "/quotations":
        return await build_quotation_body(admin, clientId=client_id)
    builders = {
        "/leads": build_lead_body,
        "/deals": build_deal_body,
        "/invoices": build_invoice_body,
    }
    return builders[path](clientId=client_id)


async def test_repeated_create_returns_the_first_record(admin, path, body):
    record = read_json(await admin.post(path, json=body))

    assert read_json(await admin.post(path, json=body)) == record


async def test_parallel_creates_with_one_client_id_store_one_record(admin, path, body):
    responses = await asyncio.gather(*(admin.post(path, json=body) for _ in range(3)))

    [record] = await admin.list_items(path)
    assert [read_json(response)["id"] for response in responses] == [record["id"]] * 3


async def test_repeated_create_takes_no_quotation_number(admin):
    client_id = str(uuid4())
    await create_quotation(admin, clientId=client_id)
    await create_quotation(admin, clientId=client_id)

    assert (await create_quotation(admin))["number"] == "Q-0002"
