from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from crewlane.billing.lines import Lines, PricedLines
from crewlane.billing.schemas import Terms
from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, CalendarDate
from crewlane.customers.schemas import CustomerChoice, CustomerChoiceUpdate
from crewlane.invoices.models import InvoiceStatus, PaymentMethod


class InvoiceCreate(CustomerChoice):
    # Becomes the id, so that a repeated request returns the first record.
    client_id: UUID | None = None
    lines: Lines
    issue_date: CalendarDate
    due_date: CalendarDate
    terms: Terms = ""


class InvoiceUpdate(CustomerChoiceUpdate):
    lines: Lines = OMITTED
    issue_date: CalendarDate = OMITTED
    due_date: CalendarDate = OMITTED
    terms: Terms = OMITTED


class PaymentResponse(ApiModel):
    id: UUID
    invoice_id: UUID
    amount: Decimal
    paid_at: datetime
    method: PaymentMethod
    external_ref: str | None
    recorded_by: UUID
    reversed_at: datetime | None
    reversed_by: UUID | None
    reversal_reason: str | None


class PaymentReportResponse(ApiModel):
    id: UUID
    amount: Decimal
    reference: str
    created_at: datetime


class InvoiceSummary(ApiModel):
    id: UUID
    number: str | None
    customer_name: str
    status: InvoiceStatus
    total: Decimal
    balance: Decimal
    issue_date: date
    due_date: date
    is_overdue: bool


class InvoicePage(Page[InvoiceSummary]):
    pass


class InvoiceResponse(InvoiceSummary, PricedLines):
    customer_id: UUID
    customer_email: str | None
    quotation_id: UUID | None
    quotation_number: str | None
    paid_amount: Decimal
    terms: str
    payment_link_url: str | None
    delivered_at: datetime | None
    reminded_at: datetime | None
    payments: list[PaymentResponse]
    pending_reports: list[PaymentReportResponse]


class Receivables(ApiModel):
    open_count: int
    open_balance: Decimal
    overdue_count: int
    overdue_balance: Decimal
