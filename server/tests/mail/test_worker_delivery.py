"""Mail through the production API, Redis, the production worker and an SMTP server."""

import pytest

from tests.support.deployment import create_deployment
from tests.support.smtp import DELIVERY_TIMEOUT_SECONDS, run_smtp_server
from tests.support.waiting import wait_until

pytestmark = pytest.mark.xdist_group("worker_delivery")


@pytest.fixture(scope="module")
def deployment():
    with create_deployment() as deployment:
        deployment.start_worker()
        deployment.start_api()
        yield deployment


async def test_invite_reaches_the_smtp_server(deployment):
    with run_smtp_server(deployment.settings.smtp_port) as recorder:
        invite = await (await deployment.create_admin()).create_invite()

        assert await recorder.wait_for_recipients() == [invite["email"]]


async def test_mail_written_while_smtp_is_down_arrives_later(deployment):
    invite = await (await deployment.create_admin()).create_invite()
    await wait_until(
        lambda: deployment.fetch_value("SELECT max(attempt_count) FROM outgoing_mail"),
        timeout_seconds=DELIVERY_TIMEOUT_SECONDS,
    )

    with run_smtp_server(deployment.settings.smtp_port) as recorder:
        assert await recorder.wait_for_recipients() == [invite["email"]]
