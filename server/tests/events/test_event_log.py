import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from crewlane.core.clock import get_current_time
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.realtime.tasks import delete_old_events
from tests.support.api import generate_email, read_json
from tests.support.sockets import connect_socket, open_socket


async def commit_events(api, client, *, count=1, user_ids=None):
    workspace_id = UUID(client.workspace_id)
    async with api.runtime.begin_workspace_transaction(workspace_id) as session:
        for _ in range(count):
            record_event(
                session,
                EventType.TICKET_CHANGED,
                workspace_id=workspace_id,
                record_id=uuid4(),
                user_ids=user_ids,
            )


async def test_socket_and_poll_return_the_same_event(api, admin):
    async with open_socket(admin) as socket:
        await commit_events(api, admin)

        assert [await socket.receive_event("ticket.changed")] == await admin.list_events()


async def test_concurrent_commits_reach_a_socket_in_sequence_order(api, admin):
    async with open_socket(admin) as socket:
        await asyncio.gather(*(commit_events(api, admin) for _ in range(40)))

        sequences = []
        while len(sequences) < 40:
            frame = await socket.receive_frame("events")
            sequences += [event["sequence"] for event in frame["items"]]

    assert sequences == list(range(1, 41))


async def test_socket_sends_a_long_backlog_in_batches(api, admin):
    await commit_events(api, admin, count=250)

    async with connect_socket(admin, after_sequence=0) as socket:
        frames = [await socket.receive_frame("events"), await socket.receive_frame("events")]

    assert [len(frame["items"]) for frame in frames] == [200, 50]


async def test_event_with_a_permission_is_hidden_from_other_members(admin, member):
    cursor = await member.get_last_sequence()

    read_json(await admin.post("/invites", json={"email": generate_email()}))

    assert (len(await admin.list_events(cursor)), await member.list_events(cursor)) == (1, [])


async def test_event_for_named_users_is_hidden_from_admins(api, admin, member):
    cursor = await admin.get_last_sequence()

    await commit_events(api, admin, user_ids=[UUID(member.user_id)])

    assert (len(await member.list_events(cursor)), await admin.list_events(cursor)) == (1, [])


async def test_rolled_back_transaction_leaves_no_event(api, admin):
    workspace_id = UUID(admin.workspace_id)

    with pytest.raises(RuntimeError):
        async with api.runtime.begin_workspace_transaction(workspace_id) as session:
            record_event(
                session, EventType.TICKET_CHANGED, workspace_id=workspace_id, record_id=uuid4()
            )
            raise RuntimeError

    assert await admin.get_last_sequence() == 0


async def test_cursor_older_than_the_retained_log_is_reset(api, admin):
    with time_machine.travel(get_current_time() - timedelta(days=3)):
        await commit_events(api, admin)
    await commit_events(api, admin)
    await delete_old_events(api.runtime)

    batch = read_json(await admin.get("/events", params={"afterSequence": 0}))

    assert (batch["isReset"], batch["lastSequence"]) == (True, 2)


async def test_socket_answers_a_ping(admin):
    async with open_socket(admin) as socket:
        await socket.send_frame({"type": "ping"})

        assert await socket.receive_frame("pong") == {"type": "pong"}


async def test_socket_closes_on_an_invalid_frame(admin):
    async with open_socket(admin) as socket:
        await socket.connection.send(b"\xff")

        assert await socket.wait_for_close_code() == 4422


async def test_socket_closes_on_sign_out(admin):
    async with open_socket(admin) as socket:
        read_json(await admin.post("/auth/sign-out"))

        assert await socket.wait_for_close_code() == 4401


async def test_socket_to_a_foreign_workspace_is_refused(api, admin):
    admin.use_workspace((await api.create_admin()).workspace_id)

    async with connect_socket(admin) as socket:
        assert await socket.wait_for_close_code() == 4404
