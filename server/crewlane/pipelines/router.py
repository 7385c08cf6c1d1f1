"""The routes of leads and deals that also involve quotations, and so sit above them."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlane.deals.models import DealStage
from crewlane.deals.schemas import DealResponse, DealUpdate
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession
from crewlane.http.search_query import SearchQuery
from crewlane.leads.models import LeadStage
from crewlane.pipelines import deals, leads
from crewlane.pipelines.deal_updates import update_deal_and_stock
from crewlane.pipelines.schemas import DealPage, DealPipeline, LeadPage, LeadPipeline

router = APIRouter(tags=["pipelines"])


@router.get("/pipelines/leads")
async def get_lead_pipeline(
    membership: CurrentMembership, session: WorkspaceSession
) -> LeadPipeline:
    return await leads.get_lead_pipeline(session, membership=membership)


@router.get("/pipelines/deals")
async def get_deal_pipeline(
    membership: CurrentMembership, session: WorkspaceSession
) -> DealPipeline:
    return await deals.get_deal_pipeline(session, membership=membership)


@router.get("/leads")
async def list_leads(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    stage: LeadStage | None = None,
) -> LeadPage:
    return await leads.list_leads(session, membership=membership, stage=stage, page=page)


@router.get("/deals")
async def list_deals(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    stage: DealStage | None = None,
    customer_id: Annotated[UUID | None, Query(alias="customerId")] = None,
    lead_id: Annotated[UUID | None, Query(alias="leadId")] = None,
    query: SearchQuery = "",
) -> DealPage:
    deal_filter = deals.DealFilter(
        stage=stage, customer_id=customer_id, lead_id=lead_id, query=query
    )
    return await deals.list_deals(
        session, membership=membership, deal_filter=deal_filter, page=page
    )


@router.patch("/deals/{deal_id}")
async def update_deal(
    deal_id: UUID, request: DealUpdate, membership: CurrentMembership, session: WorkspaceSession
) -> DealResponse:
    deal = await update_deal_and_stock(
        session, membership=membership, deal_id=deal_id, request=request
    )
    return DealResponse.model_validate(deal)
