import asyncio
import socket
from signal import SIGTERM

import pytest
from websockets import ConnectionClosed

from tests.chat.support import create_channel, send_message
from tests.support.deployment import create_deployment
from tests.support.sockets import open_socket
from tests.support.waiting import wait_until

# Enough 16 kB frames to fill the kernel's buffers and then the server's queue.
FLOOD_MESSAGE_COUNT = 1000

pytestmark = pytest.mark.integration


@pytest.fixture
def deployment():
    with create_deployment() as deployment:
        deployment.start_api()
        yield deployment


async def start_upload(deployment, admin):
    """Send all but the end of an upload, and return the connection with the remaining bytes."""
    request = admin.build_request(
        "POST", "/files", data={"name": "a.bin"}, files={"file": bytes(20_000_000)}
    )
    body = request.read()
    headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    reader, writer = await asyncio.open_connection("127.0.0.1", deployment.api_processes[0].port)
    writer.write(f"POST /api/files HTTP/1.1\r\n{headers}\r\n".encode() + body[:-1000])
    await writer.drain()
    return reader, writer, body[-1000:]


def is_port_closed(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) != 0


async def test_socket_that_stops_reading_is_dropped_while_another_keeps_up(deployment):
    admin = await deployment.create_admin()
    channel = await create_channel(admin)
    async with open_socket(admin) as stalled_socket, open_socket(admin) as healthy_socket:
        for _ in range(FLOOD_MESSAGE_COUNT):
            message = await send_message(admin, channel, "🎉" * 4000)
            assert (await healthy_socket.receive_event("message.created"))["recordId"] == message[
                "id"
            ]

        with pytest.raises(ConnectionClosed):
            for _ in range(FLOOD_MESSAGE_COUNT):
                await stalled_socket.receive_event("message.created")


async def test_interrupted_upload_leaves_no_record_and_no_content(deployment):
    _, writer, _ = await start_upload(deployment, await deployment.create_admin())

    writer.transport.abort()
    await asyncio.to_thread(deployment.api_processes[0].stop, SIGTERM)

    assert deployment.fetch_value("SELECT count(*) FROM file_assets") == 0
    assert list(deployment.settings.file_storage_directory.iterdir()) == []


async def test_shutdown_finishes_a_request_in_progress(deployment):
    reader, writer, remaining_bytes = await start_upload(
        deployment, await deployment.create_admin()
    )
    api_process = deployment.api_processes[0]
    api_process.process.terminate()
    await wait_until(lambda: is_port_closed(api_process.port))

    writer.write(remaining_bytes)

    assert await reader.readline() == b"HTTP/1.1 201 Created\r\n"
    writer.close()
