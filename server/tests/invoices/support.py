from uuid import uuid4

from tests.sales.support import build_line
from tests.support.api import read_json


def build_invoice_body(total="333.00", **overrides):
    return {
        "customerName": "Alder Hotels",
        "lines": [build_line(quantity="1", unitPrice=total, taxPct="0")],
        "issueDate": "2020-01-01",
        "dueDate": "2199-01-01",
        **overrides,
    }


async def create_invoice(client, **overrides):
    return read_json(await client.post("/invoices", json=build_invoice_body(**overrides)))


async def post_invoice_action(client, invoice, action, body=None):
    return await client.post(f"/invoices/{invoice['id']}/{action}", json=body)


async def issue_invoice(client, invoice):
    return read_json(await post_invoice_action(client, invoice, "issue"))


async def create_issued_invoice(client, **overrides):
    return await issue_invoice(client, await create_invoice(client, **overrides))


async def get_invoice(client, invoice):
    return read_json(await client.get(f"/invoices/{invoice['id']}"))


def build_payment_body(amount="100.00", **overrides):
    return {
        "clientId": str(uuid4()),
        "amount": amount,
        "paidAt": "2020-01-15T10:00:00Z",
        "method": "transfer",
        **overrides,
    }


async def post_payment(client, invoice, amount="100.00", **overrides):
    return await post_invoice_action(
        client, invoice, "payments", build_payment_body(amount, **overrides)
    )


async def reverse_payment(client, payment):
    return read_json(
        await client.post(f"/payments/{payment['id']}/reverse", json={"reason": "Bounced"})
    )


async def create_linked_invoice(client, **overrides):
    invoice = await create_issued_invoice(client, **overrides)
    return read_json(await post_invoice_action(client, invoice, "payment-link"))


async def post_payment_report(visitor, invoice, amount="100.00", reference="TR-1"):
    return await visitor.post(
        invoice["paymentLinkUrl"], data={"amount": amount, "reference": reference}
    )


async def create_payment_report(client, invoice):
    await post_payment_report(client, invoice)
    return (await get_invoice(client, invoice))["pendingReports"][0]
