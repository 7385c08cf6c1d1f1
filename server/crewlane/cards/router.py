from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlane.cards import service
from crewlane.cards.schemas import CardCreate, TicketReference
from crewlane.chat.message_views import build_message_response
from crewlane.chat.schemas import MessageResponse
from crewlane.http.dependencies import CurrentMembership, CurrentRuntime, WorkspaceSession

router = APIRouter(tags=["cards"])


@router.post("/channels/{channel_id}/cards", status_code=201)
async def share_record(
    channel_id: UUID,
    request: CardCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> MessageResponse:
    message = await service.share_record(
        session, membership=membership, channel_id=channel_id, request=request
    )
    return await build_message_response(
        session, settings=runtime.settings, membership=membership, message=message
    )


@router.get("/projects/{project_id}/ticket-reference")
async def get_ticket_reference(
    project_id: UUID,
    number: Annotated[int, Query(ge=1, le=999_999_999)],
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> TicketReference:
    """Resolve a key such as CTL-12 that someone typed in a message."""
    ticket_id = await service.get_ticket_id(
        session, membership=membership, project_id=project_id, number=number
    )
    return TicketReference(ticket_id=ticket_id)
