import asyncio

import pytest

from tests.invoices.support import (
    create_linked_invoice,
    create_payment_report,
    get_invoice,
    post_invoice_action,
    post_payment,
    post_payment_report,
)
from tests.sales.support import list_notification_titles, put_billing_profile
from tests.support.api import read_json
from tests.support.pdf import read_page_texts


@pytest.fixture
async def invoice(admin):
    await put_billing_profile(admin, checkoutUrl="https://pay.ops.example/now")
    return await create_linked_invoice(admin, total="333.00")


async def test_page_shows_the_balance_and_how_to_pay(admin, visitor, invoice):
    await post_payment(admin, invoice, "100.00")

    page = (await visitor.get(invoice["paymentLinkUrl"])).text

    assert "$233.00" in page
    assert "Account 0001" in page
    assert 'href="https://pay.ops.example/now"' in page


async def test_link_gives_the_pdf(visitor, invoice):
    assert "INV-0001" in read_page_texts(await visitor.get(f"{invoice['paymentLinkUrl']}/pdf"))[0]


async def test_page_of_a_void_invoice_asks_for_nothing(admin, visitor, invoice):
    await post_invoice_action(admin, invoice, "void")

    page = (await visitor.get(invoice["paymentLinkUrl"])).text

    assert "nothing to pay" in page
    assert "<form" not in page


async def test_deleted_link_is_not_found(admin, visitor, invoice):
    read_json(await admin.delete(f"/invoices/{invoice['id']}/payment-link"))

    assert (await visitor.get(invoice["paymentLinkUrl"])).status_code == 404


async def test_report_changes_no_balance(admin, visitor, invoice):
    await post_payment_report(visitor, invoice)

    current_invoice = await get_invoice(admin, invoice)
    assert (current_invoice["balance"], len(current_invoice["pendingReports"])) == ("333.00", 1)


async def test_reported_balance_is_not_suggested_again(visitor, invoice):
    await post_payment_report(visitor, invoice, "333.00")

    assert 'value="333.00"' not in (await visitor.get(invoice["paymentLinkUrl"])).text


async def test_report_that_is_submitted_twice_notifies_once(admin, visitor, invoice):
    await asyncio.gather(
        post_payment_report(visitor, invoice), post_payment_report(visitor, invoice)
    )

    assert await list_notification_titles(admin) == ["Alder Hotels reported a payment"]


async def test_report_above_the_balance_shows_the_error_and_keeps_the_input(visitor, invoice):
    response = await post_payment_report(visitor, invoice, "400", '"><b>TR-9')

    assert "Enter $333.00 or less" in response.text
    assert 'value="&#34;&gt;&lt;b&gt;TR-9"' in response.text


async def test_pending_reports_are_limited(visitor, invoice):
    responses = [
        await post_payment_report(visitor, invoice, reference=f"TR-{index}") for index in range(6)
    ]

    assert [response.status_code for response in responses] == [303] * 5 + [409]


async def test_parallel_confirmations_record_one_link_payment(admin, invoice):
    report = await create_payment_report(admin, invoice)

    await asyncio.gather(
        *(admin.post(f"/payment-reports/{report['id']}/confirm") for _ in range(2))
    )

    [payment] = (await get_invoice(admin, invoice))["payments"]
    assert (payment["amount"], payment["method"], payment["externalRef"]) == (
        "100.00",
        "link",
        "TR-1",
    )


async def test_dismissed_report_cannot_be_confirmed(admin, invoice):
    report = await create_payment_report(admin, invoice)
    read_json(await admin.post(f"/payment-reports/{report['id']}/dismiss"))

    response = await admin.post(f"/payment-reports/{report['id']}/confirm")

    assert response.json()["code"] == "payment_report_closed"
