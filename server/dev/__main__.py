import asyncio
import json
from argparse import ArgumentParser
from collections.abc import Callable

from alembic import command
from redis import Redis, RedisError

from crewlane.core.logging import configure_logging
from crewlane.http.server import run_api_server
from crewlane.migrations.commands import create_alembic_config, upgrade_database
from crewlane.worker import run_worker
from dev.app import create_dev_app, create_dev_services
from dev.databases import create_database_if_missing, create_temporary_database
from dev.demo.seed import seed_if_empty
from dev.settings import SERVER_DIRECTORY, DevSettings
from dev.temporary_server import run_temporary_server


def prepare_database(settings: DevSettings) -> None:
    create_database_if_missing(settings.database_url)
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise SystemExit(f"Cannot reach Redis at REDIS_URL: {error}") from None
    upgrade_database(settings.database_url)
    asyncio.run(seed_if_empty(settings))


def run_dev_api(settings: DevSettings) -> None:
    print(f"API at {settings.public_url}. Demo logins are in dev/README.md.", flush=True)
    run_api_server("dev.app:create_dev_app", settings, reload_directories=["crewlane", "dev"])


def run_dev_worker(settings: DevSettings) -> None:
    configure_logging(settings.log_level)
    run_worker(settings, create_dev_services(settings))


def write_openapi_file(_settings: DevSettings) -> None:
    content = json.dumps(create_dev_app().openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{content}\n", encoding="utf-8")


def check_migrations(settings: DevSettings) -> None:
    with create_temporary_database(settings.database_url) as database_url:
        command.check(create_alembic_config(database_url))


COMMANDS: dict[str, Callable[[DevSettings], None]] = {
    "prepare": prepare_database,
    "api": run_dev_api,
    "worker": run_dev_worker,
    "write-openapi": write_openapi_file,
    "check-migrations": check_migrations,
    "serve-empty": lambda settings: run_temporary_server(settings, should_seed=False),
    "serve-demo": lambda settings: run_temporary_server(settings, should_seed=True),
}


def main() -> None:
    parser = ArgumentParser(prog="python -m dev")
    parser.add_argument("command", choices=COMMANDS)
    COMMANDS[parser.parse_args().command](DevSettings())


if __name__ == "__main__":
    main()
