"""The development entry point: the production app with stand-ins for outside services."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from crewlane.core.logging import configure_logging
from crewlane.core.settings import Settings
from crewlane.integrations.file_storage import DiskFileStorage
from crewlane.integrations.services import Services
from crewlane.integrations.task_queue import CeleryTaskQueue
from crewlane.main import create_app
from dev.accounts import create_test_account
from dev.fakes import PrintingMailSender, PrintingPushSender
from dev.openid_provider import MOUNT_PATH, LocalOpenIdProvider
from dev.settings import DevSettings

openid_provider = LocalOpenIdProvider()


def get_mailbox_directory(settings: Settings) -> Path:
    directory = settings.file_storage_directory / "mailbox"
    directory.mkdir(parents=True, exist_ok=True)
    return directory


def create_dev_services(settings: Settings) -> Services:
    return Services(
        file_storage=DiskFileStorage(settings.file_storage_directory),
        identity_providers=openid_provider.create_adapters(),
        mail_sender=PrintingMailSender(get_mailbox_directory(settings)),
        push_sender=PrintingPushSender(),
        task_queue=CeleryTaskQueue(settings),
    )


def follow_request_host(app: ASGIApp, settings: Settings) -> ASGIApp:
    """Build links on the caller's address, which differs for a simulator and a phone."""

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            settings.public_url = f"http://{Headers(scope=scope)['host']}"
        await app(scope, receive, send)

    return handle_request


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_dev_services(settings))
    app.mount("/dev/mailbox", StaticFiles(directory=get_mailbox_directory(settings)))
    app.mount(MOUNT_PATH, openid_provider.app)
    app.get("/dev/headless-consent", include_in_schema=False)(openid_provider.give_headless_consent)
    app.post("/dev/accounts", include_in_schema=False)(create_test_account)
    if "public_url" not in settings.model_fields_set:
        app.add_middleware(follow_request_host, settings)
    # Only the browser preview is cross-origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
