from uuid import UUID

import pytest
import time_machine

from crewlane.core.clock import get_current_time
from crewlane.workspaces.models import Workspace
from tests.sales.support import build_line, create_sent_quotation, get_quotation, send_quotation
from tests.signing.support import get_request_path, post_signature, sign_subject
from tests.support.api import generate_email, read_json


@pytest.fixture
async def quotation(admin):
    return await create_sent_quotation(admin)


async def get_status(client, quotation):
    return (await get_quotation(client, quotation))["status"]


async def test_signature_records_the_signer(admin, visitor, quotation):
    await sign_subject(visitor, quotation)

    signed_quotation = await get_quotation(admin, quotation)
    assert (signed_quotation["status"], signed_quotation["signingRequest"]["signerName"]) == (
        "signed",
        "Dana Kerr",
    )


async def test_visiting_every_link_changes_nothing(admin, visitor, quotation):
    url = quotation["signingUrl"]

    responses = [
        await visitor.head(url),
        *[await visitor.get(url + suffix) for suffix in ["", "/decline", "/pdf"]],
    ]

    assert [response.status_code for response in responses] == [200] * 4
    assert await get_status(admin, quotation) == "sent"


async def test_page_forbids_other_origins_and_the_referrer(visitor, quotation):
    headers = (await visitor.get(quotation["signingUrl"])).headers

    assert headers["content-security-policy"].startswith("default-src 'none';")
    assert headers["referrer-policy"] == "no-referrer"


async def test_markup_in_a_line_stays_text(admin, visitor):
    quotation = await create_sent_quotation(
        admin, lines=[build_line(description="<script>alert(1)")]
    )

    assert "&lt;script&gt;alert(1)" in (await visitor.get(quotation["signingUrl"])).text


@pytest.mark.parametrize("token", ["0123abcd", "%00", "no-such-link"])
async def test_unknown_link_is_a_not_found_page(visitor, settings, token):
    response = await visitor.get(f"{settings.public_url}/sign/{token}")

    assert response.status_code == 404
    assert "This link doesn’t work" in response.text


async def test_link_of_a_deleted_workspace_is_not_found(api, admin, visitor, quotation):
    async with api.runtime.begin_unscoped_transaction() as session:
        workspace = await session.get_one(Workspace, UUID(admin.workspace_id))
        workspace.deleted_at = get_current_time()

    assert (await visitor.get(quotation["signingUrl"])).status_code == 404


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"signerName": " "}, "This is required."),
        ({"path": ""}, "Draw your signature in the box."),
        ({"path": "M10 10L11 11"}, "Draw your signature in the box."),
        ({"path": "<svg onload=alert(1)>"}, "Draw your signature in the box."),
        ({"docHash": "0" * 64}, "This changed after it was opened."),
    ],
)
async def test_bad_submission_is_explained_and_signs_nothing(
    admin, visitor, quotation, overrides, expected_message
):
    response = await post_signature(visitor, quotation, **overrides)

    assert expected_message in response.text
    assert await get_status(admin, quotation) == "sent"


async def test_refused_submission_keeps_the_drawing(visitor, quotation):
    response = await post_signature(visitor, quotation, signerName="", path="M1 1L400 400")

    assert 'value="M1 1L400 400"' in response.text


@pytest.mark.parametrize(
    ("submitted_at", "expected_heading"),
    [("2027-04-01T06:30Z", "Quotation signed"), ("2027-04-01T07:00Z", "This link has expired")],
)
async def test_link_works_until_midnight_in_the_workspace_time_zone(
    api, visitor, submitted_at, expected_heading
):
    visitor.follow_redirects = True
    with time_machine.travel("2027-04-01T06:30Z") as clock:
        admin = await api.create_admin(time_zone="America/Los_Angeles")
        quotation = await create_sent_quotation(admin, validUntil="2027-03-31")
        clock.move_to(submitted_at)

        response = await post_signature(visitor, quotation)

    assert expected_heading in response.text


async def test_link_from_before_an_edit_cannot_sign_the_new_version(admin, visitor, quotation):
    read_json(
        await admin.patch(
            f"/quotations/{quotation['id']}", json={"lines": [build_line(unitPrice="900")]}
        )
    )
    await send_quotation(admin, quotation)

    response = await post_signature(visitor, quotation)

    assert "This link was replaced" in response.text
    assert await get_status(admin, quotation) == "sent"


async def test_declining_records_the_reason(admin, visitor, quotation):
    await visitor.post(f"{quotation['signingUrl']}/decline", data={"reason": "Over budget"})

    declined = await get_quotation(admin, quotation)
    assert (declined["status"], declined["signingRequest"]["declineReason"]) == (
        "declined",
        "Over budget",
    )


async def test_signed_quotation_cannot_be_declined(admin, visitor, quotation):
    await sign_subject(visitor, quotation)

    await visitor.post(f"{quotation['signingUrl']}/decline", data={"reason": ""})

    assert await get_status(admin, quotation) == "signed"


async def test_revoking_returns_the_quotation_to_draft(admin, quotation):
    read_json(await admin.post(f"{get_request_path(quotation)}/revoke"))

    assert await get_status(admin, quotation) == "draft"


async def test_link_of_a_deleted_quotation_no_longer_gives_the_pdf(admin, visitor, quotation):
    read_json(await admin.delete(f"/quotations/{quotation['id']}"))

    assert (await visitor.get(f"{quotation['signingUrl']}/pdf")).status_code == 404


async def test_mail_carries_the_link(api, admin, quotation):
    email = generate_email()

    read_json(await admin.post(f"{get_request_path(quotation)}/mail", json={"email": email}))

    [mail] = await api.list_mail(email)
    assert quotation["signingUrl"] in mail.get_body(["plain"]).get_content()
