"""A PostgreSQL and a Redis server of the test's own, on loopback."""

import os
import shutil
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from dev.processes import find_free_port
from tests.support.deployment import RestartableProcess


class PostgresServer:
    """Its `url` names an owner who is no superuser, as docs/deployment.md describes."""

    def __init__(self, exit_stack):
        self._directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        # PostgreSQL refuses to run as root.
        self._user = "postgres" if os.geteuid() == 0 else None
        if self._user:
            shutil.chown(self._directory, self._user)
        self._port = find_free_port()
        self.url = f"postgresql://crewlane@127.0.0.1:{self._port}/postgres"
        self._run_control(
            "initdb", "-o", "--username=postgres --auth=trust --locale=C.UTF-8 --no-sync"
        )
        self.start()
        exit_stack.callback(self.stop)
        self.execute_as_superuser(
            "CREATE ROLE crewlane LOGIN CREATEDB CREATEROLE IN ROLE pg_signal_backend"
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -k {self._directory} -c autovacuum=off"
        self._run_control("start", "-o", options, "-l", self._directory / "log")

    def stop(self):
        """Stop as in a crash, so that the next start replays the write-ahead log."""
        self._run_control("stop", "--mode=immediate")

    def execute_as_superuser(self, statement):
        with psycopg.connect(self.url, user="postgres") as connection:
            connection.execute(statement)

    def _run_control(self, *arguments):
        # Debian keeps the server's programs off PATH.
        executable = shutil.which("pg_ctl") or max(Path("/usr/lib/postgresql").glob("*/bin/pg_ctl"))
        subprocess.run(
            [executable, "--silent", "-D", self._directory / "data", *arguments],
            check=True,
            cwd=self._directory,
            user=self._user,
        )


def start_redis(exit_stack):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return RestartableProcess(exit_stack, command, port=port)
