from uuid import uuid4

from tests.chat.support import create_channel, send_message
from tests.inventory.support import create_item
from tests.sales.support import (
    build_billing_profile,
    build_deal_body,
    build_lead_body,
    build_line,
    build_quotation_body,
    create_customer,
    create_deal,
    create_lead,
    create_quotation,
    create_sent_quotation,
    put_billing_profile,
)
from tests.signing.support import build_signature, get_request_path
from tests.support.api import generate_email, read_json


def build_note_body():
    return {"clientId": str(uuid4()), "body": "Called"}


def build_list_requests(caller, path, **foreign_ids):
    """Return the unfiltered request, and one for each filter."""
    filters = [{}, *({name: value} for name, value in foreign_ids.items())]
    return [caller.build_request("GET", path, params=params) for params in filters]


def build_update_requests(caller, path, *, own_record, foreign_record, foreign_fields):
    return [
        caller.build_request("PATCH", f"{path}/{foreign_record['id']}", json={}),
        *(
            caller.build_request("PATCH", f"{path}/{own_record['id']}", json=fields)
            for fields in foreign_fields
        ),
    ]


async def create_foreign_deal_fields(foreign):
    return [
        {"customerId": (await create_deal(foreign))["customerId"]},
        {"ownerId": foreign.user_id},
        {"channelId": (await create_channel(foreign))["id"]},
    ]


async def create_foreign_billing_fields(foreign):
    return [
        {"customerId": (await create_deal(foreign))["customerId"]},
        {"lines": [build_line(itemId=(await create_item(foreign))["id"])]},
    ]


async def build_get_billing_profile_request(caller, foreign):
    await put_billing_profile(foreign)
    return caller.build_request("GET", "/billing-profile")


async def build_update_billing_profile_request(caller, foreign):
    body = build_billing_profile(logoFileId=(await foreign.upload_file())["id"])
    return caller.build_request("PUT", "/billing-profile", json=body)


async def build_list_customers_request(caller, foreign):
    await create_customer(foreign)
    return caller.build_request("GET", "/customers")


async def build_create_customer_request(caller, foreign):
    return caller.build_request(
        "POST", "/customers", json={"name": (await create_customer(foreign))["name"]}
    )


async def build_get_customer_request(caller, foreign):
    return caller.build_request("GET", f"/customers/{(await create_customer(foreign))['id']}")


async def build_update_customer_request(caller, foreign):
    return caller.build_request(
        "PATCH", f"/customers/{(await create_customer(foreign))['id']}", json={"name": "Renamed"}
    )


async def build_delete_customer_request(caller, foreign):
    return caller.build_request("DELETE", f"/customers/{(await create_customer(foreign))['id']}")


async def build_get_lead_pipeline_request(caller, foreign):
    await create_lead(foreign)
    return caller.build_request("GET", "/pipelines/leads")


async def build_list_leads_request(caller, foreign):
    await create_lead(foreign)
    return caller.build_request("GET", "/leads")


async def build_create_lead_request(caller, foreign):
    message = await send_message(foreign, await create_channel(foreign))
    bodies = [
        build_lead_body(ownerId=foreign.user_id),
        build_lead_body(sourceMessageId=message["id"]),
    ]
    return [caller.build_request("POST", "/leads", json=body) for body in bodies]


async def build_get_lead_request(caller, foreign):
    return caller.build_request("GET", f"/leads/{(await create_lead(foreign))['id']}")


async def build_update_lead_request(caller, foreign):
    return build_update_requests(
        caller,
        "/leads",
        own_record=await create_lead(caller),
        foreign_record=await create_lead(foreign),
        foreign_fields=[{"ownerId": foreign.user_id}],
    )


async def build_delete_lead_request(caller, foreign):
    return caller.build_request("DELETE", f"/leads/{(await create_lead(foreign))['id']}")


async def build_convert_lead_request(caller, foreign):
    return caller.build_request("POST", f"/leads/{(await create_lead(foreign))['id']}/convert")


async def build_get_deal_pipeline_request(caller, foreign):
    await create_deal(foreign)
    return caller.build_request("GET", "/pipelines/deals")


async def build_list_deals_request(caller, foreign):
    deal, lead = await create_deal(foreign), await create_lead(foreign)
    return build_list_requests(caller, "/deals", customerId=deal["customerId"], leadId=lead["id"])


async def build_create_deal_request(caller, foreign):
    return [
        caller.build_request("POST", "/deals", json=build_deal_body(**fields))
        for fields in await create_foreign_deal_fields(foreign)
    ]


async def build_get_deal_request(caller, foreign):
    return caller.build_request("GET", f"/deals/{(await create_deal(foreign))['id']}")


async def build_update_deal_request(caller, foreign):
    return build_update_requests(
        caller,
        "/deals",
        own_record=await create_deal(caller),
        foreign_record=await create_deal(foreign),
        foreign_fields=await create_foreign_deal_fields(foreign),
    )


async def build_delete_deal_request(caller, foreign):
    return caller.build_request("DELETE", f"/deals/{(await create_deal(foreign))['id']}")


async def build_list_deal_notes_request(caller, foreign):
    return caller.build_request("GET", f"/deals/{(await create_deal(foreign))['id']}/notes")


async def build_create_deal_note_request(caller, foreign):
    return caller.build_request(
        "POST", f"/deals/{(await create_deal(foreign))['id']}/notes", json=build_note_body()
    )


async def build_delete_deal_note_request(caller, foreign):
    deal = await create_deal(foreign)
    note = read_json(await foreign.post(f"/deals/{deal['id']}/notes", json=build_note_body()))
    return caller.build_request("DELETE", f"/deal-notes/{note['id']}")


async def build_list_quotations_request(caller, foreign):
    quotation = await create_quotation(foreign)
    return build_list_requests(
        caller, "/quotations", dealId=quotation["dealId"], customerId=quotation["customerId"]
    )


async def build_create_quotation_request(caller, foreign):
    foreign_fields = [
        {"dealId": (await create_deal(foreign))["id"]},
        *await create_foreign_billing_fields(foreign),
    ]
    return [
        caller.build_request(
            "POST", "/quotations", json=await build_quotation_body(caller, **fields)
        )
        for fields in foreign_fields
    ]


async def build_get_quotation_request(caller, foreign):
    return caller.build_request("GET", f"/quotations/{(await create_quotation(foreign))['id']}")


async def build_update_quotation_request(caller, foreign):
    return build_update_requests(
        caller,
        "/quotations",
        own_record=await create_quotation(caller),
        foreign_record=await create_quotation(foreign),
        foreign_fields=await create_foreign_billing_fields(foreign),
    )


async def build_delete_quotation_request(caller, foreign):
    return caller.build_request("DELETE", f"/quotations/{(await create_quotation(foreign))['id']}")


async def build_send_quotation_request(caller, foreign):
    return caller.build_request(
        "POST", f"/quotations/{(await create_quotation(foreign))['id']}/send"
    )


async def build_download_quotation_pdf_request(caller, foreign):
    return caller.build_request("GET", f"/quotations/{(await create_quotation(foreign))['id']}/pdf")


async def build_get_signing_preview_request(caller, foreign):
    return caller.build_request(
        "GET", f"{get_request_path(await create_sent_quotation(foreign))}/preview"
    )


async def build_sign_in_person_request(caller, foreign):
    quotation = await create_sent_quotation(foreign)
    return caller.build_request(
        "POST", f"{get_request_path(quotation)}/sign", json=build_signature(quotation)
    )


async def build_mail_signing_link_request(caller, foreign):
    path = get_request_path(await create_sent_quotation(foreign))
    return caller.build_request("POST", f"{path}/mail", json={"email": generate_email()})


async def build_revoke_signing_request_request(caller, foreign):
    return caller.build_request(
        "POST", f"{get_request_path(await create_sent_quotation(foreign))}/revoke"
    )
