"""The production entry point: real adapters, and no default secret."""

import gc

from fastapi import FastAPI
from pydantic import ValidationError

from crewlane.core.logging import configure_logging
from crewlane.core.settings import Settings
from crewlane.integrations.file_storage import DiskFileStorage, FileStorage
from crewlane.integrations.identity import (
    IdentityProvider,
    create_apple_provider,
    create_google_provider,
)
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


def create_file_storage(settings: Settings) -> FileStorage:
    if settings.s3_bucket is None:
        return DiskFileStorage(settings.file_storage_directory)
    # Imported here because boto3 adds tens of megabytes to each process.
    from crewlane.integrations.s3_file_storage import S3FileStorage

    return S3FileStorage(settings)


def create_identity_providers(settings: Settings) -> dict[str, IdentityProvider]:
    providers: dict[str, IdentityProvider] = {}
    if settings.google_client_id:
        providers["google"] = create_google_provider(
            client_id=settings.google_client_id,
            client_secret=settings.google_client_secret.get_secret_value(),
        )
    if settings.apple_client_id:
        providers["apple"] = create_apple_provider(
            client_id=settings.apple_client_id,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=settings.apple_private_key.get_secret_value(),
        )
    return providers


def create_services(settings: Settings) -> Services:
    return Services(
        file_storage=create_file_storage(settings),
        identity_providers=create_identity_providers(settings),
        mail_sender=SmtpMailSender(settings),
        push_sender=None,
        task_queue=CeleryTaskQueue(settings),
    )


def create_production_app() -> FastAPI:
    settings = load_settings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_services(settings))
    # Otherwise each full garbage collection walks every route and model, and stalls a request.
    gc.freeze()
    return app
