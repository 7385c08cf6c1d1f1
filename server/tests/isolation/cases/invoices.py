from tests.invoices.support import (
    build_invoice_body,
    build_payment_body,
    create_invoice,
    create_issued_invoice,
    create_linked_invoice,
    create_payment_report,
    post_payment,
)
from tests.isolation.cases.sales import (
    build_list_requests,
    build_update_requests,
    create_foreign_billing_fields,
)
from tests.sales.support import convert_quotation, create_quotation
from tests.support.api import generate_email, read_json


async def create_invoice_path(client):
    return f"/invoices/{(await create_linked_invoice(client))['id']}"


async def create_report_path(client):
    report = await create_payment_report(client, await create_linked_invoice(client))
    return f"/payment-reports/{report['id']}"


async def build_list_invoices_request(caller, foreign):
    invoice = await convert_quotation(foreign, await create_quotation(foreign))
    return build_list_requests(
        caller, "/invoices", customerId=invoice["customerId"], quotationId=invoice["quotationId"]
    )


async def build_get_receivables_request(caller, foreign):
    return build_list_requests(
        caller, "/receivables", customerId=(await create_issued_invoice(foreign))["customerId"]
    )


async def build_create_invoice_request(caller, foreign):
    return [
        caller.build_request("POST", "/invoices", json=build_invoice_body(**fields))
        for fields in await create_foreign_billing_fields(foreign)
    ]


async def build_convert_quotation_request(caller, foreign):
    return caller.build_request(
        "POST", f"/quotations/{(await create_quotation(foreign))['id']}/convert"
    )


async def build_get_invoice_request(caller, foreign):
    return caller.build_request("GET", await create_invoice_path(foreign))


async def build_update_invoice_request(caller, foreign):
    return build_update_requests(
        caller,
        "/invoices",
        own_record=await create_invoice(caller),
        foreign_record=await create_invoice(foreign),
        foreign_fields=await create_foreign_billing_fields(foreign),
    )


async def build_delete_invoice_request(caller, foreign):
    return caller.build_request("DELETE", f"/invoices/{(await create_invoice(foreign))['id']}")


async def build_issue_invoice_request(caller, foreign):
    return caller.build_request("POST", f"/invoices/{(await create_invoice(foreign))['id']}/issue")


async def build_void_invoice_request(caller, foreign):
    return caller.build_request("POST", f"{await create_invoice_path(foreign)}/void")


async def build_deliver_invoice_request(caller, foreign):
    return caller.build_request("POST", f"{await create_invoice_path(foreign)}/deliver")


async def build_undo_invoice_delivery_request(caller, foreign):
    return caller.build_request("POST", f"{await create_invoice_path(foreign)}/undo-delivery")


async def build_download_invoice_pdf_request(caller, foreign):
    return caller.build_request("GET", f"{await create_invoice_path(foreign)}/pdf")


async def build_mail_invoice_request(caller, foreign):
    return caller.build_request(
        "POST", f"{await create_invoice_path(foreign)}/mail", json={"email": generate_email()}
    )


async def build_mail_invoice_reminder_request(caller, foreign):
    return caller.build_request(
        "POST", f"{await create_invoice_path(foreign)}/remind", json={"email": generate_email()}
    )


async def build_record_payment_request(caller, foreign):
    return caller.build_request(
        "POST", f"{await create_invoice_path(foreign)}/payments", json=build_payment_body()
    )


async def build_record_customer_payment_request(caller, foreign):
    own_invoice, foreign_invoice = (
        await create_issued_invoice(caller),
        await create_issued_invoice(foreign),
    )
    return [
        caller.build_request(
            "POST",
            f"/customers/{foreign_invoice['customerId']}/payments",
            json=build_payment_body(),
        ),
        caller.build_request(
            "POST",
            f"/customers/{own_invoice['customerId']}/payments",
            json=build_payment_body(invoiceIds=[foreign_invoice["id"]]),
        ),
    ]


async def build_reverse_payment_request(caller, foreign):
    payment = read_json(await post_payment(foreign, await create_issued_invoice(foreign)))
    return caller.build_request(
        "POST", f"/payments/{payment['id']}/reverse", json={"reason": "Bounced"}
    )


async def build_create_payment_link_request(caller, foreign):
    return caller.build_request("POST", f"{await create_invoice_path(foreign)}/payment-link")


async def build_delete_payment_link_request(caller, foreign):
    return caller.build_request("DELETE", f"{await create_invoice_path(foreign)}/payment-link")


async def build_confirm_payment_report_request(caller, foreign):
    return caller.build_request("POST", f"{await create_report_path(foreign)}/confirm")


async def build_dismiss_payment_report_request(caller, foreign):
    return caller.build_request("POST", f"{await create_report_path(foreign)}/dismiss")
