from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from crewlane.billing.lines import Lines, PricedLines
from crewlane.billing.schemas import Terms
from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, CalendarDate
from crewlane.customers.schemas import CustomerChoice, CustomerChoiceUpdate
from crewlane.quotations.models import QuotationStatus
from crewlane.signing.schemas import SigningRequestResponse


class QuotationCreate(CustomerChoice):
    """The customer defaults to the deal's."""

    # Becomes the id, so that a repeated request returns the first record.
    client_id: UUID | None = None
    deal_id: UUID
    lines: Lines
    valid_until: CalendarDate
    terms: Terms = ""


class QuotationUpdate(CustomerChoiceUpdate):
    lines: Lines = OMITTED
    valid_until: CalendarDate = OMITTED
    terms: Terms = OMITTED


class QuotationSummary(ApiModel):
    id: UUID
    number: str
    customer_name: str
    status: QuotationStatus
    total: Decimal
    valid_until: date
    created_at: datetime


class QuotationPage(Page[QuotationSummary]):
    pass


class QuotationResponse(QuotationSummary, PricedLines):
    deal_id: UUID
    deal_title: str
    customer_id: UUID
    customer_email: str | None
    terms: str
    signing_url: str | None
    signing_request: SigningRequestResponse | None
