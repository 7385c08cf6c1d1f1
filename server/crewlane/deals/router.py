from uuid import UUID

from fastapi import APIRouter

from crewlane.deals import access, conversion, notes, service
from crewlane.deals.schemas import (
    DealCreate,
    DealNoteCreate,
    DealNotePage,
    DealNoteResponse,
    DealResponse,
    LeadConversion,
)
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession

router = APIRouter(tags=["deals"])


@router.post("/deals", status_code=201)
async def create_deal(
    request: DealCreate, membership: CurrentMembership, session: WorkspaceSession
) -> DealResponse:
    deal = await service.create_deal(session, membership=membership, request=request)
    return DealResponse.model_validate(deal)


@router.post("/leads/{lead_id}/convert")
async def convert_lead(
    lead_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    request: LeadConversion | None = None,
) -> DealResponse:
    deal = await conversion.convert_lead(
        session, membership=membership, lead_id=lead_id, request=request or LeadConversion()
    )
    return DealResponse.model_validate(deal)


@router.get("/deals/{deal_id}")
async def get_deal(
    deal_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> DealResponse:
    deal = await access.get_deal(session, membership=membership, deal_id=deal_id)
    return DealResponse.model_validate(deal)


@router.delete("/deals/{deal_id}", status_code=204)
async def delete_deal(
    deal_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.delete_deal(session, membership=membership, deal_id=deal_id)


@router.get("/deals/{deal_id}/notes")
async def list_deal_notes(
    deal_id: UUID, membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> DealNotePage:
    return await notes.list_notes(session, membership=membership, deal_id=deal_id, page=page)


@router.post("/deals/{deal_id}/notes", status_code=201)
async def create_deal_note(
    deal_id: UUID, request: DealNoteCreate, membership: CurrentMembership, session: WorkspaceSession
) -> DealNoteResponse:
    note = await notes.create_note(session, membership=membership, deal_id=deal_id, request=request)
    return DealNoteResponse.model_validate(note)


@router.delete("/deal-notes/{note_id}", status_code=204)
async def delete_deal_note(
    note_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await notes.delete_note(session, membership=membership, note_id=note_id)
