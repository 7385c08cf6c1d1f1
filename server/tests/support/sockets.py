import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


class EventSocket:
    def __init__(self, connection):
        self.connection = connection

    async def send_frame(self, frame):
        await self.connection.send(json.dumps(frame))

    async def receive_frame(self, frame_type):
        """Return the next frame of `frame_type`, skipping others."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while (frame := json.loads(await self.connection.recv()))["type"] != frame_type:
                pass
        return frame

    async def receive_event(self, event_type):
        """Return the first event of `event_type` in the frames that follow."""
        while True:
            for event in (await self.receive_frame("events"))["items"]:
                if event["type"] == event_type:
                    return event

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code


@asynccontextmanager
async def connect_socket(client, *, after_sequence=None):
    """Send the first frame with `client`'s credentials, and read nothing."""
    url = client.base_url.copy_with(scheme="ws").join("events/socket")
    async with connect(str(url), proxy=None) as connection:
        socket = EventSocket(connection)
        await socket.send_frame(
            {
                "token": client.token,
                "workspaceId": client.workspace_id,
                "afterSequence": after_sequence,
            }
        )
        yield socket


@asynccontextmanager
async def open_socket(client):
    """Yield a socket that receives the events from now on."""
    async with connect_socket(client) as socket:
        await socket.receive_frame("events")
        yield socket
