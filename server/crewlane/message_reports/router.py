from uuid import UUID

from fastapi import APIRouter

from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    WorkspaceSession,
)
from crewlane.message_reports import service
from crewlane.message_reports.schemas import MessageReportCreate, MessageReportPage

router = APIRouter(tags=["message reports"])


@router.post("/messages/{message_id}/reports", status_code=204)
async def report_message(
    message_id: UUID,
    request: MessageReportCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> None:
    await service.report_message(
        session, membership=membership, message_id=message_id, reason=request.reason
    )


@router.get("/message-reports")
async def list_message_reports(
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    page: RequestedPage,
) -> MessageReportPage:
    return await service.list_reports(
        session, settings=runtime.settings, membership=membership, page=page
    )


@router.delete("/message-reports/{report_id}", status_code=204)
async def dismiss_message_report(
    report_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.dismiss_report(session, membership=membership, report_id=report_id)
