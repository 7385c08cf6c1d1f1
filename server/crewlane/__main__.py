from argparse import ArgumentParser

from crewlane.core.logging import configure_logging
from crewlane.http.server import run_api_server
from crewlane.production import create_services, load_settings
from crewlane.worker import run_worker


def main() -> None:
    parser = ArgumentParser(prog="crewlane", description="Run a Crewlane server process.")
    parser.add_argument("command", choices=["migrate", "api", "worker"])
    command = parser.parse_args().command
    settings = load_settings()
    configure_logging(settings.log_level)
    if command == "migrate":
        # Imported here because Alembic adds megabytes to the processes that never use it.
        from crewlane.migrations.commands import upgrade_database

        upgrade_database(settings.database_url)
    elif command == "api":
        run_api_server("crewlane.production:create_production_app", settings)
    else:
        run_worker(settings, create_services(settings))


if __name__ == "__main__":
    main()
