from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from crewlane.files.schemas import FileName
from crewlane.files.service import MAX_UPLOAD_BODY_BYTES
from crewlane.http.dependencies import CurrentMembership, CurrentRuntime, WorkspaceSession
from crewlane.imports import service
from crewlane.imports.access import get_own_import
from crewlane.imports.schemas import ImportRecordType, ImportResponse, ImportSettings
from crewlane.rate_limits.service import count_attempt

router = APIRouter(tags=["imports"])


@router.post("/imports", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def create_import(
    file: UploadFile,
    record_type: Annotated[ImportRecordType, Form(alias="recordType")],
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    name: Annotated[FileName, Form()] = "Spreadsheet",
    project_id: Annotated[UUID | None, Form(alias="projectId")] = None,
) -> ImportResponse:
    """Store the file and return its preview. Nothing is imported until the commit."""
    await count_attempt(runtime, service.UPLOAD_LIMIT, subject=membership.user_id)
    job = await service.create_import(
        session,
        membership=membership,
        storage=runtime.services.file_storage,
        record_type=record_type,
        project_id=project_id,
        file_name=name,
        content=file.file,
    )
    return service.build_import_response(job)


@router.get("/imports/{import_id}")
async def get_import(
    import_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> ImportResponse:
    return service.build_import_response(
        await get_own_import(session, membership=membership, import_id=import_id)
    )


@router.patch("/imports/{import_id}")
async def update_import(
    import_id: UUID,
    request: ImportSettings,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> ImportResponse:
    job = await service.update_import(
        session,
        membership=membership,
        storage=runtime.services.file_storage,
        import_id=import_id,
        request=request,
    )
    return service.build_import_response(job)


@router.post("/imports/{import_id}/commit")
async def commit_import(
    import_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    request: ImportSettings | None = None,
) -> ImportResponse:
    job = await service.commit_import(
        session,
        membership=membership,
        storage=runtime.services.file_storage,
        import_id=import_id,
        request=request or ImportSettings(),
    )
    return service.build_import_response(job)
