import asyncio
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.waiting import wait_until

DELIVERY_TIMEOUT_SECONDS = 90


class RecipientRecorder:
    def __init__(self):
        self.recipients = []
        self.should_stall = False
        self.stalled_count = 0

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.should_stall:
            self.stalled_count += 1
            await asyncio.Future()
        self.recipients += envelope.rcpt_tos
        return "250 OK"

    async def wait_for_recipients(self):
        return await wait_until(lambda: self.recipients, timeout_seconds=DELIVERY_TIMEOUT_SECONDS)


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
