"""Each cell of the permission table for sales records."""

import pytest

from tests.invoices.support import build_invoice_body, build_payment_body, create_issued_invoice
from tests.sales.support import (
    build_deal_body,
    build_lead_body,
    build_quotation_body,
    create_lead,
    create_sent_quotation,
    get_quotation,
    put_billing_profile,
)
from tests.signing.support import get_request_path

ROLES = [None, "sales", "finance", "retention", "management", "product", "operations"]


@pytest.fixture
async def client(api, admin, role):
    return await api.add_member(admin, roles=[role] if role else [])


def assert_access(responses, *, is_allowed):
    status_codes = {str(response.url): response.status_code for response in responses}
    assert set(status_codes.values()) <= ({200, 201, 204} if is_allowed else {403}), status_codes


async def create_record_paths(admin):
    quotation, lead = await create_sent_quotation(admin), await create_lead(admin)
    return [
        f"/customers/{quotation['customerId']}",
        f"/leads/{lead['id']}",
        f"/deals/{quotation['dealId']}",
        f"/quotations/{quotation['id']}",
    ]


@pytest.mark.parametrize("role", ROLES)
async def test_reading_customers_leads_deals_and_quotations(admin, client, role):
    list_paths = [
        "/customers",
        "/leads",
        "/deals",
        "/quotations",
        "/pipelines/leads",
        "/pipelines/deals",
    ]

    responses = [await client.get(path) for path in list_paths + await create_record_paths(admin)]

    assert_access(responses, is_allowed=role in {"sales", "finance", "retention", "management"})


@pytest.mark.parametrize("role", ROLES)
async def test_writing_customers_leads_deals_and_quotations(admin, client, role):
    quotation, lead = await create_sent_quotation(admin), await create_lead(admin)

    responses = [
        *[await client.patch(path, json={}) for path in await create_record_paths(admin)],
        await client.post("/customers", json={"name": "Finch"}),
        await client.post("/leads", json=build_lead_body()),
        await client.post(f"/leads/{lead['id']}/convert"),
        await client.post("/deals", json=build_deal_body()),
        await client.post("/quotations", json=await build_quotation_body(admin)),
        await client.get(f"{get_request_path(quotation)}/preview"),
        await client.post(f"{get_request_path(quotation)}/revoke"),
        await client.post(f"/quotations/{quotation['id']}/send"),
        await client.delete(f"/quotations/{quotation['id']}"),
    ]

    assert_access(responses, is_allowed=role == "sales")


@pytest.mark.parametrize("role", ROLES)
async def test_reading_invoices_and_payments(admin, client, role):
    path = f"/invoices/{(await create_issued_invoice(admin))['id']}"

    responses = [
        await client.get(url) for url in ["/invoices", "/receivables", path, f"{path}/pdf"]
    ]

    assert_access(responses, is_allowed=role in {"sales", "finance", "management"})


@pytest.mark.parametrize("role", ROLES)
async def test_writing_invoices_and_payments(admin, client, role):
    path = f"/invoices/{(await create_issued_invoice(admin))['id']}"
    other_invoice, quotation = (
        await create_issued_invoice(admin),
        await create_sent_quotation(admin),
    )

    responses = [
        await client.post("/invoices", json=build_invoice_body()),
        await client.post(f"/quotations/{quotation['id']}/convert"),
        await client.post(f"/invoices/{other_invoice['id']}/void"),
        await client.post(f"{path}/payments", json=build_payment_body()),
        await client.post(
            f"/customers/{quotation['customerId']}/payments", json=build_payment_body()
        ),
        await client.post(f"{path}/payment-link"),
        await client.post(f"{path}/deliver"),
        await client.post(f"{path}/undo-delivery"),
    ]

    assert_access(responses, is_allowed=role in {"sales", "finance"})


@pytest.mark.parametrize("role", ["sales", "finance"])
async def test_only_an_admin_writes_the_billing_profile(client):
    assert (await put_billing_profile(client)).status_code == 403


@pytest.mark.parametrize("role", ["finance", "retention", "management"])
async def test_reader_does_not_receive_the_signing_link(admin, client):
    quotation = await get_quotation(client, await create_sent_quotation(admin))

    assert (quotation["signingUrl"], quotation["signingRequest"]["signingUrl"]) == (None, None)


@pytest.mark.parametrize(
    ("role", "expected_types"), [(None, set()), ("retention", {"customer.changed"})]
)
async def test_invoice_events_reach_only_their_readers(admin, client, expected_types):
    last_sequence = await admin.get_last_sequence()

    await admin.post("/invoices", json=build_invoice_body())

    assert {event["type"] for event in await client.list_events(last_sequence)} == expected_types
