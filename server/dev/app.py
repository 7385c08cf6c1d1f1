"""The development entry point: the production app with stand-ins for outside services."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from crewlane.core.logging import configure_logging
from crewlane.core.settings import Settings
from crewlane.integrations.file_storage import DiskFileStorage
from crewlane.integrations.services import Services
from crewlane.integrations.task_queue import CeleryTaskQueue
from crewlane.main import create_app
from dev.fakes import PrintingMailSender
from dev.settings import DevSettings


def create_dev_services(settings: Settings) -> Services:
    return Services(
        file_storage=DiskFileStorage(settings.file_storage_directory),
        mail_sender=PrintingMailSender(),
        task_queue=CeleryTaskQueue(settings),
    )


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_dev_services(settings))
    # Only the browser preview is cross-origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
