"""Starts server processes on loopback, for tests, screenshots and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path

from crewlane.core.settings import Settings
from dev.settings import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 15


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_for_port(port: int, *, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.1)
    raise RuntimeError(f"port={port} is not open; returncode={process.returncode}")


def build_server_environment(settings: Settings, *, port: int) -> dict[str, str]:
    """Return the variables that give a child process `settings`, listening on `port`."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "FILE_STORAGE_DIRECTORY": str(settings.file_storage_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": settings.mail_from,
        "REQUESTS_PER_MINUTE": str(settings.requests_per_minute),
        "GOOGLE_CLIENT_ID": settings.google_client_id or "",
        "LOG_LEVEL": settings.log_level,
        "HOST": "127.0.0.1",
        "PORT": str(port),
        "PUBLIC_URL": f"http://127.0.0.1:{port}",
        # Celery's advice is for deployments. A CI container has no other user.
        "PYTHONWARNINGS": "ignore:You're running the worker with superuser privileges",
    }


@contextmanager
def run_process(
    command: Sequence[str],
    *,
    environment: Mapping[str, str] | None = None,
    cwd: Path = SERVER_DIRECTORY,
) -> Iterator[subprocess.Popen[bytes]]:
    process = subprocess.Popen(
        command,
        cwd=cwd,
        env={**os.environ, **(environment or {})},
        stdin=subprocess.DEVNULL,
        stdout=subprocess.DEVNULL,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def run_python_module(
    *arguments: str, environment: Mapping[str, str]
) -> AbstractContextManager[subprocess.Popen[bytes]]:
    return run_process([sys.executable, "-m", *arguments], environment=environment)
