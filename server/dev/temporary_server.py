"""An API and a worker on a database of their own, for the app's tests and screenshots."""

import asyncio
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.databases import create_temporary_database
from dev.demo.seed import seed_if_empty
from dev.processes import build_server_environment, find_free_port, run_python_module, wait_for_port
from dev.settings import DevSettings


def run_temporary_server(base_settings: DevSettings, *, should_seed: bool) -> None:
    """Print the API's address, then serve until standard input closes."""
    with (
        create_temporary_database(base_settings.database_url) as database_url,
        TemporaryDirectory() as file_directory,
    ):
        settings = DevSettings(
            database_url=database_url, file_storage_directory=Path(file_directory)
        )
        if should_seed:
            asyncio.run(seed_if_empty(settings))
        port = find_free_port()
        environment = build_server_environment(settings, port=port)
        uvicorn_arguments = [
            "--factory",
            f"--port={port}",
            "--log-level=warning",
            "--timeout-keep-alive=600",
        ]
        with (
            run_python_module("dev", "worker", environment=environment),
            run_python_module(
                "uvicorn", *uvicorn_arguments, "dev.app:create_dev_app", environment=environment
            ) as api_process,
        ):
            wait_for_port(port, process=api_process)
            print(environment["PUBLIC_URL"], flush=True)
            sys.stdin.read()
