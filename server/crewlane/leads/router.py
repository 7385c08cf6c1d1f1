from uuid import UUID

from fastapi import APIRouter

from crewlane.http.dependencies import CurrentMembership, WorkspaceSession
from crewlane.leads import access, service
from crewlane.leads.schemas import LeadCreate, LeadResponse, LeadUpdate

router = APIRouter(tags=["leads"])


@router.post("/leads", status_code=201)
async def create_lead(
    request: LeadCreate, membership: CurrentMembership, session: WorkspaceSession
) -> LeadResponse:
    lead = await service.create_lead(session, membership=membership, request=request)
    return LeadResponse.model_validate(lead)


@router.get("/leads/{lead_id}")
async def get_lead(
    lead_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> LeadResponse:
    lead = await access.get_lead(session, membership=membership, lead_id=lead_id)
    return LeadResponse.model_validate(lead)


@router.patch("/leads/{lead_id}")
async def update_lead(
    lead_id: UUID, request: LeadUpdate, membership: CurrentMembership, session: WorkspaceSession
) -> LeadResponse:
    lead = await service.update_lead(
        session, membership=membership, lead_id=lead_id, request=request
    )
    return LeadResponse.model_validate(lead)


@router.delete("/leads/{lead_id}", status_code=204)
async def delete_lead(
    lead_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.delete_lead(session, membership=membership, lead_id=lead_id)
