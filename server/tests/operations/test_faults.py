import asyncio
from contextlib import ExitStack, asynccontextmanager
from signal import SIGKILL

import pytest

from tests.accounts.support import post_sign_in
from tests.chat.support import create_channel, send_message
from tests.invoices.support import get_invoice
from tests.operations.services import PostgresServer, start_redis
from tests.operations.workload import Workload
from tests.support.api import generate_email
from tests.support.deployment import create_deployment
from tests.support.smtp import DELIVERY_TIMEOUT_SECONDS, run_smtp_server
from tests.support.sockets import open_socket
from tests.support.waiting import wait_until

pytestmark = [pytest.mark.integration, pytest.mark.xdist_group("faults")]


@pytest.fixture(scope="module")
def deployment():
    with ExitStack() as exit_stack:
        postgres, redis = PostgresServer(exit_stack), start_redis(exit_stack)
        with create_deployment(
            database_url=postgres.url, redis_url=f"redis://127.0.0.1:{redis.port}/0"
        ) as deployment:
            deployment.postgres, deployment.redis = postgres, redis
            deployment.start_worker()
            deployment.start_api()
            deployment.start_api()
            yield deployment


@pytest.fixture
async def clients(deployment):
    admin = await deployment.create_admin()
    return [admin, deployment.copy_client(admin, api_index=1)]


@pytest.fixture
async def workload(clients):
    workload = Workload(clients)
    await workload.start()
    yield workload
    workload.cancel()


@asynccontextmanager
async def cause_outage(deployment, component_name):
    """Stops and starts run in a thread, so that the clients keep writing meanwhile."""
    component, stop_arguments = {
        "api": (deployment.api_processes[0], [SIGKILL]),
        "worker": (deployment.worker_process, [SIGKILL]),
        "redis": (deployment.redis, [SIGKILL]),
        "postgres": (deployment.postgres, []),
    }[component_name]
    await asyncio.to_thread(component.stop, *stop_arguments)
    try:
        yield
    finally:
        await asyncio.to_thread(component.start)
        await wait_until(lambda: is_ready(deployment))


async def is_ready(deployment):
    responses = [await deployment.create_client(index).get("/health/ready") for index in (0, 1)]
    return all(response.is_success for response in responses)


@pytest.mark.parametrize("component_name", ["api", "redis", "postgres", "worker"])
async def test_outage_loses_and_repeats_nothing(deployment, clients, workload, component_name):
    await workload.wait_for_more_writes()

    async with cause_outage(deployment, component_name):
        if component_name != "postgres":
            await workload.wait_for_more_writes()
    await workload.wait_for_more_writes()
    last_sequence = await workload.finish()

    counts = workload.acknowledged_counts
    messages = await clients[1].list_items(f"/channels/{workload.channel['id']}/messages")
    edit_count = deployment.fetch_value(
        f"SELECT count(*) FROM ticket_edits WHERE ticket_id = '{workload.ticket['id']}'"
    )
    assert [int(message["body"]) for message in reversed(messages)] == list(
        range(counts["message"])
    )
    assert edit_count == counts["ticket_edit"]
    assert (await get_invoice(clients[1], workload.invoice))[
        "paidAmount"
    ] == f"{counts['payment']}.00"
    for events in workload.events_by_follower:
        assert [event["sequence"] for event in events] == list(range(1, last_sequence + 1))


async def test_mail_arrives_after_the_worker_is_killed_while_sending_it(deployment, clients):
    with run_smtp_server(deployment.settings.smtp_port) as recorder:
        recorder.should_stall = True
        invite = await clients[0].create_invite()
        await wait_until(lambda: recorder.stalled_count, timeout_seconds=DELIVERY_TIMEOUT_SECONDS)

        async with cause_outage(deployment, "worker"):
            recorder.should_stall = False

        assert await recorder.wait_for_recipients() == [invite["email"]]


async def test_mail_written_without_redis_arrives_after_its_return(deployment, clients):
    with run_smtp_server(deployment.settings.smtp_port) as recorder:
        async with cause_outage(deployment, "redis"):
            invite = await clients[0].create_invite()

        assert await recorder.wait_for_recipients() == [invite["email"]]


async def test_message_reaches_another_process_without_redis(deployment, clients):
    async with cause_outage(deployment, "redis"), open_socket(clients[1]) as socket:
        await send_message(clients[0], await create_channel(clients[0]), "Still here")

        assert (await socket.receive_event("message.created"))["message"]["body"] == "Still here"


async def test_attempt_limit_holds_across_processes_without_redis(deployment, clients):
    email = generate_email()

    async with cause_outage(deployment, "redis"):
        statuses = [
            (await post_sign_in(clients[index % 2], email)).status_code for index in range(11)
        ]

    assert statuses == [401] * 10 + [429]


async def test_only_liveness_succeeds_without_postgres(deployment, clients):
    async with cause_outage(deployment, "postgres"):
        statuses = [
            (await clients[0].get(path)).status_code
            for path in ("/health", "/health/ready", "/channels")
        ]

    assert statuses == [200, 503, 503]
