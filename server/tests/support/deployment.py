"""Production processes on loopback, on a database of their own."""

import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from httpx2 import Limits

from dev.databases import create_temporary_database
from dev.processes import build_server_environment, find_free_port, run_process, wait_for_port
from dev.settings import DevSettings
from tests.accounts.support import post_sign_up
from tests.support.api import UserClient, read_json


class Deployment:
    def __init__(self, settings, exit_stack):
        self.settings = settings
        self.api_ports = []
        self._exit_stack = exit_stack

    def start_api(self, port=None):
        if port is None:
            port = find_free_port()
            self.api_ports.append(port)
        process = self._start_process("api", port=port)
        wait_for_port(port, process=process)
        return process

    def start_worker(self):
        return self._start_process("worker", port=0)

    def create_client(self, api_index=0):
        return UserClient(
            base_url=f"http://127.0.0.1:{self.api_ports[api_index]}/api",
            limits=Limits(max_keepalive_connections=0),
            timeout=30,
            trust_env=False,
        )

    async def create_admin(self):
        client = self.create_client()
        client.use_session(read_json(await post_sign_up(client)))
        await client.create_workspace()
        return client

    def _start_process(self, command, *, port):
        environment = build_server_environment(self.settings, port=port)
        return self._exit_stack.enter_context(
            run_process([sys.executable, "-m", "crewlane", command], environment=environment)
        )


@contextmanager
def create_deployment(**overrides):
    base_settings = DevSettings(**overrides)
    with ExitStack() as exit_stack:
        resources = {
            "database_url": exit_stack.enter_context(
                create_temporary_database(base_settings.database_url)
            ),
            "file_storage_directory": Path(exit_stack.enter_context(TemporaryDirectory())),
            "smtp_port": find_free_port(),
        }
        yield Deployment(base_settings.model_copy(update=resources), exit_stack)
