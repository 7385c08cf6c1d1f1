from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from crewlane.core.settings import BaseUrl, LogLevel, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """The production settings with defaults that work on a developer's machine."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env")

    database_url: str = "postgresql://127.0.0.1:5432/crewlane_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    # Like Metro, the API listens on every interface so that a phone can reach it.
    host: str = "0.0.0.0"
    public_url: BaseUrl = Field(default_factory=lambda data: f"http://localhost:{data['port']}")
    file_storage_directory: Path = SERVER_DIRECTORY / "var" / "files"
    log_level: LogLevel = "WARNING"
    smtp_host: str = "127.0.0.1"
    mail_from: str = "Crewlane <no-reply@crewlane.example>"
