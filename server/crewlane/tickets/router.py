from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from crewlane.files.links import build_file_response
from crewlane.files.schemas import FileAssetResponse
from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    WorkspaceSession,
)
from crewlane.tickets import attachments, board, comments, history, progress, service
from crewlane.tickets.models import TicketStatus
from crewlane.tickets.schemas import (
    BoardResponse,
    CarryOverRequest,
    CarryOverResponse,
    CommentCreate,
    CommentPage,
    CommentResponse,
    CommentUpdate,
    CycleProgress,
    TicketAttachmentCreate,
    TicketCreate,
    TicketDetails,
    TicketEditPage,
    TicketFilter,
    TicketPage,
    TicketResponse,
    TicketUpdate,
)

router = APIRouter(tags=["tickets"])


async def get_ticket_filter(
    cycle_id: Annotated[UUID | None, Query(alias="cycleId")] = None,
    module_id: Annotated[UUID | None, Query(alias="moduleId")] = None,
    assignee_id: Annotated[UUID | None, Query(alias="assigneeId")] = None,
) -> TicketFilter:
    return TicketFilter(cycle_id, module_id, assignee_id)


RequestedFilter = Annotated[TicketFilter, Depends(get_ticket_filter)]


@router.get("/projects/{project_id}/board")
async def get_board(
    project_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    ticket_filter: RequestedFilter,
) -> BoardResponse:
    """Return each column's totals and first page. `list_tickets` takes a column's cursor."""
    return await board.get_board(
        session, membership=membership, project_id=project_id, ticket_filter=ticket_filter
    )


@router.get("/projects/{project_id}/tickets")
async def list_tickets(
    project_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    ticket_filter: RequestedFilter,
    page: RequestedPage,
    status: TicketStatus | None = None,
) -> TicketPage:
    return await board.list_tickets(
        session,
        membership=membership,
        project_id=project_id,
        ticket_filter=ticket_filter,
        status=status,
        page=page,
    )


@router.post("/projects/{project_id}/tickets", status_code=201)
async def create_ticket(
    project_id: UUID,
    request: TicketCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> TicketResponse:
    ticket = await service.create_ticket(
        session, membership=membership, project_id=project_id, request=request
    )
    return TicketResponse.model_validate(ticket)


@router.get("/tickets/{ticket_id}")
async def get_ticket(
    ticket_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> TicketDetails:
    return await service.get_ticket_details(
        session, membership=membership, settings=runtime.settings, ticket_id=ticket_id
    )


@router.patch("/tickets/{ticket_id}")
async def update_ticket(
    ticket_id: UUID, request: TicketUpdate, membership: CurrentMembership, session: WorkspaceSession
) -> TicketResponse:
    ticket = await service.update_ticket(
        session, membership=membership, ticket_id=ticket_id, request=request
    )
    return TicketResponse.model_validate(ticket)


@router.delete("/tickets/{ticket_id}", status_code=204)
async def delete_ticket(
    ticket_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.delete_ticket(session, membership=membership, ticket_id=ticket_id)


@router.get("/tickets/{ticket_id}/edits")
async def list_ticket_edits(
    ticket_id: UUID, membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> TicketEditPage:
    """Return the activity history, newest first."""
    return TicketEditPage.model_validate(
        await history.list_edits(session, membership=membership, ticket_id=ticket_id, page=page)
    )


@router.post("/tickets/{ticket_id}/attachments", status_code=201)
async def create_ticket_attachment(
    ticket_id: UUID,
    request: TicketAttachmentCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> FileAssetResponse:
    file = await attachments.attach_file(
        session, membership=membership, ticket_id=ticket_id, file_id=request.file_id
    )
    return build_file_response(file, user_id=membership.user_id, settings=runtime.settings)


@router.delete("/tickets/{ticket_id}/attachments/{file_id}", status_code=204)
async def delete_ticket_attachment(
    ticket_id: UUID, file_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await attachments.detach_file(
        session, membership=membership, ticket_id=ticket_id, file_id=file_id
    )


@router.get("/tickets/{ticket_id}/comments")
async def list_comments(
    ticket_id: UUID, membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> CommentPage:
    """Return the comments, newest first."""
    return CommentPage.model_validate(
        await comments.list_comments(session, membership=membership, ticket_id=ticket_id, page=page)
    )


@router.post("/tickets/{ticket_id}/comments", status_code=201)
async def create_comment(
    ticket_id: UUID,
    request: CommentCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> CommentResponse:
    comment = await comments.create_comment(
        session, membership=membership, ticket_id=ticket_id, request=request
    )
    return CommentResponse.model_validate(comment)


@router.patch("/comments/{comment_id}")
async def update_comment(
    comment_id: UUID,
    request: CommentUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> CommentResponse:
    comment = await comments.update_comment(
        session, membership=membership, comment_id=comment_id, body=request.body
    )
    return CommentResponse.model_validate(comment)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(
    comment_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await comments.delete_comment(session, membership=membership, comment_id=comment_id)


@router.get("/cycles/{cycle_id}/progress")
async def get_cycle_progress(
    cycle_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> CycleProgress:
    return await progress.get_cycle_progress(session, membership=membership, cycle_id=cycle_id)


@router.post("/cycles/{cycle_id}/carry-over")
async def carry_over_tickets(
    cycle_id: UUID,
    request: CarryOverRequest,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> CarryOverResponse:
    ticket_count = await progress.carry_over_tickets(
        session, membership=membership, cycle_id=cycle_id, target_cycle_id=request.cycle_id
    )
    return CarryOverResponse(ticket_count=ticket_count)
