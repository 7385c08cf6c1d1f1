"""Signed download links. A link names its user, whose access is checked again on download."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from itsdangerous import BadSignature, TimestampSigner

from crewlane.core.errors import NotFoundError
from crewlane.core.settings import Settings
from crewlane.files.models import FileAsset
from crewlane.files.schemas import FileAssetResponse

DOWNLOAD_LINK_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class DownloadClaims:
    workspace_id: UUID
    file_id: UUID
    user_id: UUID


def build_file_response(file: FileAsset, *, user_id: UUID, settings: Settings) -> FileAssetResponse:
    claims = f"{file.workspace_id.hex}-{file.id.hex}-{user_id.hex}"
    token = _create_signer(settings).sign(claims).decode()
    storage_url = f"{settings.public_url}/api/downloads/{token}"
    return FileAssetResponse(
        **file.model_dump(),
        storage_url=storage_url,
        thumbnail_url=f"{storage_url}/thumbnail" if file.width else None,
    )


def decode_download_token(token: str, *, settings: Settings) -> DownloadClaims:
    max_age_seconds = int(DOWNLOAD_LINK_LIFETIME.total_seconds())
    try:
        claims = _create_signer(settings).unsign(token, max_age=max_age_seconds).decode()
    except BadSignature as error:
        raise NotFoundError(
            f"download token was rejected with {type(error).__name__}",
            message="This download link has expired.",
        ) from error
    return DownloadClaims(*(UUID(value) for value in claims.split("-")))


def _create_signer(settings: Settings) -> TimestampSigner:
    return TimestampSigner(
        settings.secret_key.get_secret_value(), salt="download", digest_method=sha256
    )
