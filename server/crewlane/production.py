"""The production entry point: real adapters, and no default secret."""

from fastapi import FastAPI
from pydantic import ValidationError

from crewlane.core.logging import configure_logging
from crewlane.core.settings import Settings
from crewlane.integrations.file_storage import DiskFileStorage
from crewlane.integrations.mail import SmtpMailSender
from crewlane.integrations.services import Services
from crewlane.integrations.task_queue import CeleryTaskQueue
from crewlane.main import create_app


def load_settings() -> Settings:
    try:
        return Settings()  # type: ignore[call-arg]  # The environment supplies the arguments.
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None


def create_services(settings: Settings) -> Services:
    return Services(
        file_storage=DiskFileStorage(settings.file_storage_directory),
        mail_sender=SmtpMailSender(settings),
        task_queue=CeleryTaskQueue(settings),
    )


def create_production_app() -> FastAPI:
    settings = load_settings()
    configure_logging(settings.log_level)
    return create_app(settings, create_services(settings))
