from uuid import UUID

from fastapi import APIRouter

from crewlane.customers import access, service
from crewlane.customers.schemas import (
    CustomerCreate,
    CustomerPage,
    CustomerResponse,
    CustomerUpdate,
)
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession
from crewlane.http.search_query import SearchQuery

router = APIRouter(tags=["customers"])


@router.get("/customers")
async def list_customers(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    query: SearchQuery = "",
) -> CustomerPage:
    return await service.list_customers(session, membership=membership, query=query, page=page)


@router.post("/customers", status_code=201)
async def create_customer(
    request: CustomerCreate, membership: CurrentMembership, session: WorkspaceSession
) -> CustomerResponse:
    customer = await service.create_customer(session, membership=membership, request=request)
    return CustomerResponse.model_validate(customer)


@router.get("/customers/{customer_id}")
async def get_customer(
    customer_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> CustomerResponse:
    customer = await access.get_customer(session, membership=membership, customer_id=customer_id)
    return CustomerResponse.model_validate(customer)


@router.patch("/customers/{customer_id}")
async def update_customer(
    customer_id: UUID,
    request: CustomerUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> CustomerResponse:
    customer = await service.update_customer(
        session, membership=membership, customer_id=customer_id, request=request
    )
    return CustomerResponse.model_validate(customer)


@router.delete("/customers/{customer_id}", status_code=204)
async def delete_customer(
    customer_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.delete_customer(session, membership=membership, customer_id=customer_id)
