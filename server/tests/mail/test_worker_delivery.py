"""Mail through the production API, Redis, the production worker and an SMTP server."""

from contextlib import contextmanager

import psycopg
import pytest
from aiosmtpd.controller import Controller

from tests.support.api import generate_email, read_json
from tests.support.deployment import create_deployment
from tests.support.waiting import wait_until

DELIVERY_TIMEOUT_SECONDS = 90

pytestmark = pytest.mark.xdist_group("worker_delivery")


class RecipientRecorder:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    controller = Controller(
        RecipientRecorder(), hostname="127.0.0.1", port=port, server_hostname="localhost"
    )
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()


@pytest.fixture(scope="module")
def deployment():
    with create_deployment() as deployment:
        deployment.start_worker()
        deployment.start_api()
        yield deployment


async def send_invite(deployment):
    admin = await deployment.create_admin()
    return read_json(await admin.post("/invites", json={"email": generate_email()}))["email"]


def has_failed_attempt(deployment):
    with psycopg.connect(deployment.settings.database_url) as connection:
        return connection.execute("SELECT 1 FROM outgoing_mail WHERE attempt_count > 0").fetchone()


async def test_invite_reaches_the_smtp_server(deployment):
    with run_smtp_server(deployment.settings.smtp_port) as recorder:
        email = await send_invite(deployment)

        await wait_until(lambda: recorder.recipients, timeout_seconds=DELIVERY_TIMEOUT_SECONDS)

    assert recorder.recipients == [email]


async def test_mail_written_while_smtp_is_down_arrives_later(deployment):
    email = await send_invite(deployment)
    await wait_until(
        lambda: has_failed_attempt(deployment), timeout_seconds=DELIVERY_TIMEOUT_SECONDS
    )

    with run_smtp_server(deployment.settings.smtp_port) as recorder:
        await wait_until(lambda: recorder.recipients, timeout_seconds=DELIVERY_TIMEOUT_SECONDS)

    assert recorder.recipients == [email]
