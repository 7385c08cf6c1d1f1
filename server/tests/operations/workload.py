"""Clients that behave like the app: they resend with one clientId, and resume from a cursor."""

import asyncio
from contextlib import suppress
from itertools import cycle
from uuid import uuid4

from httpx2 import TransportError
from websockets import WebSocketException

from tests.board.support import create_project, create_ticket
from tests.chat.support import create_channel
from tests.invoices.support import build_payment_body, create_issued_invoice
from tests.support.api import read_json
from tests.support.sockets import connect_socket
from tests.support.waiting import wait_until

RECOVERY_TIMEOUT_SECONDS = 60
RECONNECT_DELAY_SECONDS = 0.2


class Workload:
    def __init__(self, clients):
        """`clients` has one client of the same admin for each API process."""
        self.acknowledged_counts = {"message": 0, "ticket_edit": 0, "payment": 0}
        self.events_by_follower = [[] for _ in clients]
        self._clients = clients
        self._is_writing = True

    async def start(self):
        admin = self._clients[0]
        self.channel = await create_channel(admin)
        self.ticket = await create_ticket(admin, await create_project(admin))
        self.invoice = await create_issued_invoice(admin, total="100000.00")
        writes = [
            self._write_repeatedly(
                "message",
                "POST",
                f"/channels/{self.channel['id']}/messages",
                lambda text: {"body": text},
            ),
            self._write_repeatedly(
                "ticket_edit",
                "PATCH",
                f"/tickets/{self.ticket['id']}",
                lambda text: {"title": text},
            ),
            self._write_repeatedly(
                "payment",
                "POST",
                f"/invoices/{self.invoice['id']}/payments",
                lambda _: build_payment_body("1.00"),
            ),
        ]
        self._writers = [asyncio.create_task(write) for write in writes]
        self._followers = [
            asyncio.create_task(self._follow_events(client, events))
            for client, events in zip(self._clients, self.events_by_follower, strict=True)
        ]

    async def wait_for_more_writes(self):
        targets = {kind: count + 5 for kind, count in self.acknowledged_counts.items()}
        await wait_until(
            lambda: all(self.acknowledged_counts[kind] >= targets[kind] for kind in targets),
            timeout_seconds=RECOVERY_TIMEOUT_SECONDS,
        )

    async def finish(self):
        """Stop writing, wait for every follower, and return the log's last sequence."""
        self._is_writing = False
        await asyncio.gather(*self._writers)
        last_sequence = await self._clients[0].get_last_sequence()
        await wait_until(
            lambda: all(len(events) >= last_sequence for events in self.events_by_follower),
            timeout_seconds=RECOVERY_TIMEOUT_SECONDS,
        )
        return last_sequence

    def cancel(self):
        for task in self._writers + self._followers:
            task.cancel()

    async def _write_repeatedly(self, kind, method, path, build_body):
        clients = cycle(self._clients)
        while self._is_writing:
            body = {**build_body(str(self.acknowledged_counts[kind])), "clientId": str(uuid4())}
            await wait_until(
                lambda body=body: _try_write(next(clients), method, path, body),
                timeout_seconds=RECOVERY_TIMEOUT_SECONDS,
            )
            self.acknowledged_counts[kind] += 1

    async def _follow_events(self, client, events):
        cursor = 0
        while True:
            with suppress(OSError, WebSocketException):
                async with connect_socket(client, after_sequence=cursor) as socket:
                    while True:
                        frame = await socket.receive_frame("events")
                        events += frame["items"]
                        cursor = frame["lastSequence"]
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _try_write(client, method, path, body):
    try:
        response = await client.request(method, path, json=body)
    except TransportError:
        return None
    return None if response.status_code == 503 else read_json(response)
