from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# The `scheme` in the app's app.config.ts.
APP_URL_SCHEME = "com.crewlane.app"

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]

LogLevel = Literal["INFO", "WARNING", "ERROR"]


class Settings(BaseSettings):
    """Operator settings, read from the environment or `.env`. See docs/deployment.md."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = 12
    redis_url: str = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    host: str = "127.0.0.1"
    port: int = 8000
    public_url: BaseUrl
    requests_per_minute: int = 6000
    log_level: LogLevel = "INFO"

    file_storage_directory: Path = Path("var/files")
    # With a bucket, files go to an S3-compatible store instead of the directory.
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    google_client_id: str | None = None
    google_client_secret: SecretStr = SecretStr("")
    apple_client_id: str | None = None
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr = SecretStr("")

    # Comma-separated ICE server addresses.
    stun_urls: str = ""
    turn_urls: str = ""
    turn_secret: SecretStr | None = None
