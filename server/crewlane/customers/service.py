from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.constraints import flush_or_raise
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.permissions import Permission
from crewlane.core.records import delete_unreferenced_record
from crewlane.core.text_search import build_normalized_contains_condition
from crewlane.customers.access import get_customer, get_customer_for_update
from crewlane.customers.errors import (
    CustomerInUseError,
    CustomerNameTakenError,
    CustomerRequiredError,
)
from crewlane.customers.models import SEARCH_TEXT, Customer, build_name_key
from crewlane.customers.schemas import CustomerChoice, CustomerCreate, CustomerPage, CustomerUpdate
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def list_customers(
    session: AsyncSession, *, membership: Membership, query: str, page: PageRequest
) -> CustomerPage:
    require_permission(membership, Permission.READ_SALES)
    statement = select(Customer).where(
        Customer.workspace_id == membership.workspace_id,
        build_normalized_contains_condition(query, SEARCH_TEXT),
    )
    return CustomerPage.model_validate(
        await fetch_page(session, statement, page=page, order_by=[col(Customer.name_key)])
    )


async def create_customer(
    session: AsyncSession, *, membership: Membership, request: CustomerCreate
) -> Customer:
    require_permission(membership, Permission.WRITE_SALES)
    customer = _build_customer(request, workspace_id=membership.workspace_id)
    await _save_customer(session, customer=customer)
    return customer


async def update_customer(
    session: AsyncSession, *, membership: Membership, customer_id: UUID, request: CustomerUpdate
) -> Customer:
    customer = await get_customer_for_update(
        session, membership=membership, customer_id=customer_id
    )
    customer.sqlmodel_update(request.get_changes())
    customer.name_key = build_name_key(customer.name)
    await _save_customer(session, customer=customer)
    return customer


async def delete_customer(
    session: AsyncSession, *, membership: Membership, customer_id: UUID
) -> None:
    customer = await get_customer_for_update(
        session, membership=membership, customer_id=customer_id
    )
    _record_customer_change(session, customer=customer)
    await delete_unreferenced_record(session, customer, error_class=CustomerInUseError)


async def resolve_customer(
    session: AsyncSession, *, membership: Membership, choice: CustomerChoice
) -> Customer:
    """The caller has checked the permission to write the record that refers to the customer."""
    if choice.customer_id:
        return await get_customer(session, membership=membership, customer_id=choice.customer_id)
    if choice.customer_name is None:
        raise CustomerRequiredError("customer_id and customer_name are both missing")
    return await get_or_create_customer(
        session,
        workspace_id=membership.workspace_id,
        details=CustomerCreate(name=choice.customer_name),
    )


async def get_or_create_customer(
    session: AsyncSession, *, workspace_id: UUID, details: CustomerCreate
) -> Customer:
    """Match by name. The other `details` are used only for a new customer."""
    new_customer = _build_customer(details, workspace_id=workspace_id)
    statement = select(Customer).where(
        Customer.workspace_id == workspace_id, Customer.name_key == new_customer.name_key
    )
    if existing_customer := (await session.exec(statement)).first():
        return existing_customer
    # A parallel request may be creating the same customer.
    await session.exec(insert(Customer).values(new_customer.model_dump()).on_conflict_do_nothing())
    customer = (await session.exec(statement)).one()
    _record_customer_change(session, customer=customer)
    return customer


def _build_customer(details: CustomerCreate, *, workspace_id: UUID) -> Customer:
    return Customer(
        **dict(details), workspace_id=workspace_id, name_key=build_name_key(details.name)
    )


async def _save_customer(session: AsyncSession, *, customer: Customer) -> None:
    session.add(customer)
    _record_customer_change(session, customer=customer)
    await flush_or_raise(session, CustomerNameTakenError("name_key is not unique in the workspace"))


def _record_customer_change(session: AsyncSession, *, customer: Customer) -> None:
    record_event(
        session,
        EventType.CUSTOMER_CHANGED,
        workspace_id=customer.workspace_id,
        record_id=customer.id,
        permission=Permission.READ_SALES,
    )
