import json

import pytest

from tests.accounts.support import PASSWORD, post_sign_in
from tests.chat.support import create_channel, post_message
from tests.invoices.support import create_linked_invoice
from tests.sales.support import create_sent_quotation
from tests.support.deployment import create_deployment
from tests.support.sockets import open_socket

MESSAGE_TEXT = "confidential merger"

pytestmark = pytest.mark.integration


async def use_credentials(deployment):
    """Make accepted and refused requests, and return the secrets that they carried."""
    admin = await deployment.create_admin()
    code = (await admin.create_invite())["code"]
    await admin.post("/invites/accept", json={"code": code})
    await post_sign_in(admin, admin.email, f"{PASSWORD}!")
    await admin.post(
        "/auth/password-reset", json={"email": admin.email, "code": code, "password": PASSWORD}
    )
    channel = await create_channel(admin)
    async with open_socket(admin) as socket:
        for body in (MESSAGE_TEXT, f"{MESSAGE_TEXT}\0"):
            await post_message(admin, channel, body)
        await socket.send_frame({"type": MESSAGE_TEXT})
    await admin.get("/search", params={"query": MESSAGE_TEXT})
    links = [
        (await admin.upload_file())["storageUrl"],
        (await create_sent_quotation(admin))["signingUrl"],
        (await create_linked_invoice(admin))["paymentLinkUrl"],
    ]
    for link in links:
        assert [(await admin.get(url)).status_code for url in (link, f"{link}x")] == [200, 404]
    return [
        admin.token,
        admin.email,
        PASSWORD,
        code,
        "merger",
        *(link.rpartition("/")[2] for link in links),
    ]


async def test_logs_hold_no_secret_or_message_text(capfd):
    with create_deployment(log_level="INFO") as deployment:
        deployment.start_api()
        secrets = await use_credentials(deployment)

    log = capfd.readouterr().err
    assert "request_refused" in log
    assert [secret for secret in secrets if secret in log] == []


async def test_request_is_logged_as_json_with_the_id_of_its_response(capfd):
    with create_deployment(log_level="INFO") as deployment:
        deployment.start_api()
        response = await deployment.create_client().get("/health")

    [record] = map(json.loads, capfd.readouterr().err.splitlines())
    assert (record["route"], record["request_id"]) == (
        "get_liveness",
        response.headers["X-Request-Id"],
    )
