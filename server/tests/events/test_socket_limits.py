from sqlalchemy.exc import OperationalError

from crewlane.realtime import connection
from tests.support.sockets import connect_socket, open_socket


async def test_socket_closes_when_it_sends_too_many_frames(admin, monkeypatch):
    monkeypatch.setattr(connection, "MAX_FRAMES_PER_WINDOW", 3)

    async with open_socket(admin) as socket:
        for _ in range(4):
            await socket.send_frame({"type": "ping"})

        assert await socket.wait_for_close_code() == 4429


async def test_socket_closes_as_unavailable_when_the_database_fails(admin, monkeypatch):
    async def raise_database_error(*_arguments, **_options):
        raise OperationalError("SELECT", None, ConnectionError())

    monkeypatch.setattr(connection, "read_event_batch", raise_database_error)

    async with connect_socket(admin) as socket:
        assert await socket.wait_for_close_code() == 4503
