from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from crewlane.exports import service
from crewlane.exports.schemas import ExportRecordType
from crewlane.http.dependencies import CurrentMembership, WorkspaceSession
from crewlane.http.responses import create_download_response, describe_download

router = APIRouter(tags=["exports"])


@router.get(
    "/exports/{record_type}", response_class=Response, responses=describe_download("text/csv")
)
async def download_export(
    record_type: ExportRecordType,
    membership: CurrentMembership,
    session: WorkspaceSession,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> Response:
    content = await service.export_records(
        session, membership=membership, record_type=record_type, project_id=project_id
    )
    return create_download_response(content, file_name=f"{record_type}s.csv", media_type="text/csv")
