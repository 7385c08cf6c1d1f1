import asyncio
from uuid import UUID

from fastapi import APIRouter, Response

from crewlane.core.errors import NotFoundError
from crewlane.downloads.access import get_linked_file, get_readable_file
from crewlane.files.links import build_file_response
from crewlane.files.schemas import FileAssetResponse
from crewlane.http.dependencies import CurrentMembership, CurrentRuntime, WorkspaceSession
from crewlane.http.responses import create_download_response, describe_download

router = APIRouter(tags=["files"])


@router.get("/files/{file_id}")
async def get_file(
    file_id: UUID, membership: CurrentMembership, session: WorkspaceSession, runtime: CurrentRuntime
) -> FileAssetResponse:
    """Return the file with fresh download links."""
    file = await get_readable_file(session, membership=membership, file_id=file_id)
    return build_file_response(file, user_id=membership.user_id, settings=runtime.settings)


@router.get(
    "/downloads/{token}",
    response_class=Response,
    responses=describe_download("application/octet-stream"),
)
async def download_file(token: str, runtime: CurrentRuntime) -> Response:
    file = await get_linked_file(runtime, token=token)
    stream = await asyncio.to_thread(runtime.services.file_storage.open_file, file.storage_key)
    return create_download_response(stream, file_name=file.name, media_type=file.mime)


@router.get(
    "/downloads/{token}/thumbnail",
    response_class=Response,
    responses=describe_download("image/jpeg"),
)
async def download_thumbnail(token: str, runtime: CurrentRuntime) -> Response:
    file = await get_linked_file(runtime, token=token)
    if file.width is None:
        raise NotFoundError(f"file_id={file.id} has no thumbnail")
    stream = await asyncio.to_thread(
        runtime.services.file_storage.open_file, file.thumbnail_storage_key
    )
    return create_download_response(stream, file_name="thumbnail.jpg", media_type="image/jpeg")
