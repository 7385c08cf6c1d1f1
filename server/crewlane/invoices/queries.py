from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Row, bindparam
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.billing.lines import price_lines
from crewlane.core.clock import get_today
from crewlane.core.columns import get_response_columns
from crewlane.core.money import ZERO_AMOUNT
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.permissions import Permission
from crewlane.core.settings import Settings
from crewlane.core.text_search import build_contains_condition
from crewlane.customers.access import get_customer
from crewlane.customers.models import Customer
from crewlane.invoices.models import (
    OPEN_INVOICE_STATUSES,
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentReport,
    PaymentReportStatus,
)
from crewlane.invoices.schemas import (
    InvoicePage,
    InvoiceResponse,
    InvoiceSummary,
    PaymentReportResponse,
    PaymentResponse,
    Receivables,
)
from crewlane.quotations.access import get_quotation
from crewlane.quotations.models import Quotation
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

INVOICE_BALANCE = col(Invoice.total) - col(Invoice.paid_amount)
IS_OPEN_INVOICE = col(Invoice.status).in_(OPEN_INVOICE_STATUSES)


@dataclass(frozen=True)
class InvoiceFilter:
    statuses: tuple[InvoiceStatus, ...]
    is_overdue: bool
    customer_id: UUID | None
    quotation_id: UUID | None
    query: str


def build_overdue_condition(today: date | BindParameter[date]) -> ColumnElement[bool]:
    return and_(IS_OPEN_INVOICE, Invoice.due_date < today)


_IS_OVERDUE = build_overdue_condition(bindparam("today"))
_SUMMARIES = Select[Any](
    *get_response_columns(Invoice, InvoiceSummary),
    INVOICE_BALANCE.label("balance"),
    _IS_OVERDUE.label("is_overdue"),
    col(Invoice.created_at),
)


async def list_invoices(
    session: AsyncSession,
    *,
    membership: Membership,
    invoice_filter: InvoiceFilter,
    page: PageRequest,
) -> InvoicePage:
    require_permission(membership, Permission.READ_INVOICES)
    statement = _SUMMARIES.where(
        Invoice.workspace_id == membership.workspace_id,
        build_contains_condition(
            invoice_filter.query, col(Invoice.number), col(Invoice.customer_name)
        ),
    )
    if invoice_filter.statuses:
        statement = statement.where(col(Invoice.status).in_(invoice_filter.statuses))
    if invoice_filter.is_overdue:
        statement = statement.where(_IS_OVERDUE)
    if invoice_filter.customer_id:
        customer = await get_customer(
            session, membership=membership, customer_id=invoice_filter.customer_id
        )
        statement = statement.where(Invoice.customer_id == customer.id)
    if invoice_filter.quotation_id:
        quotation = await get_quotation(
            session, membership=membership, quotation_id=invoice_filter.quotation_id
        )
        statement = statement.where(Invoice.quotation_id == quotation.id)
    rows: RowPage[Row[Any]] = await fetch_page(
        session,
        statement,
        page=page,
        parameters={"today": get_today(membership.workspace.time_zone)},
        order_by=[col(Invoice.issue_date), col(Invoice.created_at), col(Invoice.id)],
        is_descending=True,
    )
    return InvoicePage.model_validate(rows)


async def get_receivables(
    session: AsyncSession, *, membership: Membership, customer_id: UUID | None
) -> Receivables:
    require_permission(membership, Permission.READ_INVOICES)
    is_overdue = build_overdue_condition(get_today(membership.workspace.time_zone))
    statement = select(
        func.count(),
        func.sum(INVOICE_BALANCE),
        func.count().filter(is_overdue),
        func.sum(INVOICE_BALANCE).filter(is_overdue),
    ).where(Invoice.workspace_id == membership.workspace_id, IS_OPEN_INVOICE)
    if customer_id:
        customer = await get_customer(session, membership=membership, customer_id=customer_id)
        statement = statement.where(Invoice.customer_id == customer.id)
    open_count, open_balance, overdue_count, overdue_balance = (await session.exec(statement)).one()
    return Receivables(
        open_count=open_count,
        open_balance=open_balance or ZERO_AMOUNT,
        overdue_count=overdue_count,
        overdue_balance=overdue_balance or ZERO_AMOUNT,
    )


async def build_invoice_response(
    session: AsyncSession, *, settings: Settings, membership: Membership, invoice: Invoice
) -> InvoiceResponse:
    number_statement = select(Quotation.number).where(
        Quotation.workspace_id == Invoice.workspace_id, Quotation.id == Invoice.quotation_id
    )
    statement = (
        select(
            Customer.email,
            number_statement.scalar_subquery(),
            build_overdue_condition(get_today(membership.workspace.time_zone)),
        )
        .join_from(Invoice, Customer)
        .where(Invoice.workspace_id == invoice.workspace_id, Invoice.id == invoice.id)
    )
    customer_email, quotation_number, is_overdue = (await session.exec(statement)).one()
    payments = await _list_payments(session, invoice=invoice)
    pending_reports = await list_pending_reports(session, invoice=invoice)
    return InvoiceResponse(
        **invoice.model_dump(exclude={"lines", "total"}),
        **dict(price_lines(invoice.lines)),
        balance=invoice.balance,
        is_overdue=is_overdue,
        customer_email=customer_email,
        quotation_number=quotation_number,
        payment_link_url=build_payment_link_url(invoice, settings=settings),
        payments=[PaymentResponse.model_validate(payment) for payment in payments],
        pending_reports=[
            PaymentReportResponse.model_validate(report) for report in pending_reports
        ],
    )


def build_payment_link_url(invoice: Invoice, *, settings: Settings) -> str | None:
    return invoice.payment_link_token and f"{settings.public_url}/pay/{invoice.payment_link_token}"


async def list_pending_reports(
    session: AsyncSession, *, invoice: Invoice
) -> Sequence[PaymentReport]:
    statement = (
        select(PaymentReport)
        .where(
            PaymentReport.workspace_id == invoice.workspace_id,
            PaymentReport.invoice_id == invoice.id,
            PaymentReport.status == PaymentReportStatus.PENDING,
        )
        .order_by(col(PaymentReport.created_at))
    )
    return (await session.exec(statement)).all()


async def _list_payments(session: AsyncSession, *, invoice: Invoice) -> Sequence[Payment]:
    statement = (
        select(Payment)
        .where(Payment.workspace_id == invoice.workspace_id, Payment.invoice_id == invoice.id)
        .order_by(col(Payment.paid_at).desc(), col(Payment.created_at).desc())
    )
    return (await session.exec(statement)).all()
