"""Production processes on loopback, on a database of their own."""

import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from httpx2 import Limits

from dev.databases import create_temporary_database
from dev.processes import build_server_environment, find_free_port, run_process, wait_for_port
from dev.settings import SERVER_DIRECTORY, DevSettings
from tests.accounts.support import post_sign_up
from tests.support.api import Api, UserClient, read_json


class RestartableProcess:
    def __init__(self, exit_stack, command, *, port=None, **options):
        self.port = port
        self._enter_process = lambda: exit_stack.enter_context(run_process(command, **options))
        self.start()

    def start(self):
        self.process = self._enter_process()
        if self.port:
            wait_for_port(self.port, process=self.process)

    def stop(self, signal_number):
        self.process.send_signal(signal_number)
        self.process.wait()


class Deployment(Api):
    def __init__(
        self,
        settings,
        exit_stack,
        *,
        command=(sys.executable, "-m", "crewlane"),
        cwd=SERVER_DIRECTORY,
    ):
        self.settings = settings
        self.api_processes = []
        self._exit_stack = exit_stack
        self._command = command
        self._cwd = cwd

    def start_api(self):
        self.api_processes.append(self.start_command("api", port=find_free_port()))

    def start_worker(self):
        self.worker_process = self.start_command("worker")

    def start_command(self, name, *, port=None):
        environment = build_server_environment(self.settings, port=port or 0)
        return RestartableProcess(
            self._exit_stack,
            [*self._command, name],
            port=port,
            environment=environment,
            cwd=self._cwd,
        )

    def create_client(self, api_index=0):
        return UserClient(
            base_url=f"http://127.0.0.1:{self.api_processes[api_index].port}/api",
            limits=Limits(max_keepalive_connections=0),
            timeout=30,
            trust_env=False,
        )

    def copy_client(self, client, api_index=0):
        """Return `client`'s session and workspace at one of this deployment's API processes."""
        copy = self.create_client(api_index)
        copy.use_session(
            {"token": client.token, "user": {"id": client.user_id, "email": client.email}}
        )
        copy.use_workspace(client.workspace_id)
        return copy

    async def create_user(self, display_name="Ada Admin"):
        client = self.create_client()
        client.use_session(read_json(await post_sign_up(client, displayName=display_name)))
        return client

    def fetch_value(self, query):
        with psycopg.connect(self.settings.database_url) as connection:
            return connection.execute(query).fetchone()[0]


@contextmanager
def create_deployment(*, should_migrate=True, process_options=None, **setting_overrides):
    base_settings = DevSettings(**setting_overrides)
    with ExitStack() as exit_stack:
        database = create_temporary_database(
            base_settings.database_url, should_migrate=should_migrate
        )
        resources = {
            "database_url": exit_stack.enter_context(database),
            "file_storage_directory": Path(exit_stack.enter_context(TemporaryDirectory())),
            "smtp_port": find_free_port(),
        }
        yield Deployment(
            base_settings.model_copy(update=resources), exit_stack, **(process_options or {})
        )
