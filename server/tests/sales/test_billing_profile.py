from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader

from tests.invoices.support import create_issued_invoice
from tests.sales.support import create_sent_quotation, put_billing_profile
from tests.support.api import read_json
from tests.support.pdf import read_page_texts


async def test_workspace_name_is_used_without_a_profile(admin):
    profile = read_json(await admin.get("/billing-profile"))

    assert (profile["isSaved"], profile["legalName"]) == (False, "Ops")


async def test_issued_invoice_keeps_the_profile_of_its_time(admin):
    await put_billing_profile(admin, legalName="Old Name Ltd")
    invoice = await create_issued_invoice(admin)

    await put_billing_profile(admin, legalName="New Name Ltd")

    assert "Old Name Ltd" in read_page_texts(await admin.get(f"/invoices/{invoice['id']}/pdf"))[0]


async def test_sent_quotation_keeps_a_logo_that_the_profile_dropped(admin):
    image = BytesIO()
    Image.new("RGB", (60, 20), "teal").save(image, "PNG")
    logo = await admin.upload_file("logo.png", image.getvalue())
    await put_billing_profile(admin, logoFileId=logo["id"])
    quotation = await create_sent_quotation(admin)

    await put_billing_profile(admin, logoFileId=None)

    response = await admin.get(f"/quotations/{quotation['id']}/pdf")
    assert len(PdfReader(BytesIO(response.content)).pages[0].images) == 1


async def test_logo_that_is_no_image_is_a_field_error(admin):
    response = await put_billing_profile(admin, logoFileId=(await admin.upload_file())["id"])

    assert list(response.json()["fieldErrors"]) == ["logoFileId"]


async def test_checkout_address_without_a_scheme_gets_https(admin):
    profile = read_json(await put_billing_profile(admin, checkoutUrl=" pay.ops.example/now "))

    assert profile["checkoutUrl"] == "https://pay.ops.example/now"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "http://pay.ops.example", "pay now"])
async def test_checkout_address_must_be_https(admin, url):
    response = await put_billing_profile(admin, checkoutUrl=url)

    assert list(response.json()["fieldErrors"]) == ["checkoutUrl"]
