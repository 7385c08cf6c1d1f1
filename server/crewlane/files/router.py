from typing import Annotated

from fastapi import APIRouter, Form, UploadFile

from crewlane.files import service
from crewlane.files.links import build_file_response
from crewlane.files.schemas import FileAssetResponse, FileName
from crewlane.http.dependencies import CurrentMembership, CurrentRuntime, WorkspaceSession

router = APIRouter(tags=["files"])


@router.post("/files", status_code=201, max_body_size=service.MAX_UPLOAD_BODY_BYTES)
async def upload_file(
    file: UploadFile,
    name: Annotated[FileName, Form()],
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> FileAssetResponse:
    stored_file = await service.store_file(
        session,
        storage=runtime.services.file_storage,
        workspace_id=membership.workspace_id,
        uploaded_by=membership.user_id,
        name=name,
        content=file.file,
    )
    return build_file_response(stored_file, user_id=membership.user_id, settings=runtime.settings)
