import asyncio
from contextlib import asynccontextmanager

import time_machine
import uvicorn
from sqlmodel import select

from crewlane.core.clock import get_current_time
from crewlane.huddles.models import HuddleParticipant
from crewlane.main import create_app
from crewlane.realtime import client_frames
from dev.processes import find_free_port
from tests.chat.support import create_channel
from tests.huddles.support import join_huddle, list_participant_ids
from tests.support.sockets import open_socket
from tests.support.waiting import wait_until


async def send_and_await_handling(socket, frame):
    """A socket's frames are handled in order, so the pong follows the handling of `frame`."""
    await socket.send_frame(frame)
    await socket.send_frame({"type": "ping"})
    await socket.receive_frame("pong")


async def send_signal(client, sender_id, recipient_id, signal):
    async with open_socket(client) as socket:
        await send_and_await_handling(
            socket,
            {
                "type": "huddle.signal",
                "senderId": sender_id,
                "recipientId": recipient_id,
                "signal": signal,
            },
        )


async def receive_signal(socket):
    return (await socket.receive_frame("huddle.signal"))["signal"]


@asynccontextmanager
async def serve_second_app(runtime):
    """Yield the API address of an app that shares only PostgreSQL and Redis with the first."""
    port = find_free_port()
    server = uvicorn.Server(
        uvicorn.Config(create_app(runtime.settings, runtime.services), port=port, log_config=None)
    )
    serve_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{port}/api"
    finally:
        server.should_exit = True
        await serve_task


async def test_signal_reaches_a_participant_on_another_api_instance(api, admin, member, channel):
    admin_id, member_id = await join_huddle(admin, channel), await join_huddle(member, channel)

    async with serve_second_app(api.runtime) as second_url:
        member.base_url = second_url
        async with open_socket(member) as socket:
            await send_signal(admin, admin_id, member_id, "offer")

            assert await receive_signal(socket) == "offer"


async def test_only_a_participant_of_the_same_huddle_can_signal(api, admin, member, channel):
    other = await api.add_member(admin)
    other_id = await join_huddle(other, await create_channel(admin))
    admin_id, member_id = await join_huddle(admin, channel), await join_huddle(member, channel)

    async with open_socket(member) as socket:
        await send_signal(other, other_id, member_id, "from another huddle")
        await send_signal(other, admin_id, member_id, "with the id of someone else")
        await send_signal(admin, admin_id, member_id, "valid")

        assert await receive_signal(socket) == "valid"


async def test_signal_reaches_only_its_recipient(api, admin, member, channel):
    third = await api.add_member(admin)
    admin_id, member_id, third_id = [
        await join_huddle(client, channel) for client in (admin, member, third)
    ]

    async with open_socket(third) as socket:
        await send_signal(admin, admin_id, member_id, "for the member")
        await send_signal(admin, admin_id, third_id, "for the third")

        assert await receive_signal(socket) == "for the third"


async def test_open_socket_keeps_a_silent_participant_present(api, admin, channel, monkeypatch):
    monkeypatch.setattr(client_frames, "PRESENCE_INTERVAL_SECONDS", 0.01)
    participant_id = await join_huddle(admin, channel)

    async def is_seen_now():
        async with api.runtime.begin_unscoped_transaction() as session:
            result = await session.exec(
                select(HuddleParticipant.last_seen_at).where(HuddleParticipant.id == participant_id)
            )
        return result.one() == get_current_time()

    with time_machine.travel(get_current_time(), tick=False) as clock:
        async with open_socket(admin) as socket:
            await send_and_await_handling(
                socket, {"type": "huddle.presence", "participantId": participant_id}
            )
            for _ in range(3):
                clock.shift(20)
                await wait_until(is_seen_now)

        assert await list_participant_ids(admin) == [participant_id]
