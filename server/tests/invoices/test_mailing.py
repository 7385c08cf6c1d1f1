from uuid import uuid4

import pytest

from tests.invoices.support import (
    create_issued_invoice,
    get_invoice,
    post_invoice_action,
    post_payment,
)
from tests.support.api import generate_email, read_json


@pytest.fixture
async def invoice(admin):
    return await create_issued_invoice(admin, total="333.00", dueDate="2020-02-01")


@pytest.fixture
def body():
    return {"clientId": str(uuid4()), "email": generate_email()}


async def test_mail_attaches_the_pdf(api, admin, invoice, body):
    read_json(await post_invoice_action(admin, invoice, "mail", body))

    [mail] = await api.list_mail(body["email"])
    assert [part.get_filename() for part in mail.iter_attachments()] == ["Invoice INV-0001.pdf"]


async def test_reminder_states_the_remaining_balance(api, admin, invoice, body):
    await post_payment(admin, invoice, "100.00")

    read_json(await post_invoice_action(admin, invoice, "remind", body))

    [mail] = await api.list_mail(body["email"])
    assert "$233.00 was due on 1 Feb 2020" in mail.get_body(["plain"]).get_content()


async def test_reminder_is_recorded_on_the_invoice(admin, invoice, body):
    read_json(await post_invoice_action(admin, invoice, "remind", body))

    assert (await get_invoice(admin, invoice))["remindedAt"] is not None


async def test_request_that_is_repeated_after_delivery_sends_nothing(api, admin, invoice, body):
    read_json(await post_invoice_action(admin, invoice, "mail", body))
    delivered_mail = await api.list_mail(body["email"])

    read_json(await post_invoice_action(admin, invoice, "mail", body))

    assert await api.list_mail(body["email"]) == delivered_mail


async def test_retry_with_a_corrected_address_is_sent(api, admin, invoice, body):
    read_json(await post_invoice_action(admin, invoice, "mail", body))
    corrected_email = generate_email()

    read_json(await post_invoice_action(admin, invoice, "mail", {**body, "email": corrected_email}))

    assert len(await api.list_mail(corrected_email)) == 1
