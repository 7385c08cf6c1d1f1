from datetime import date
from decimal import Decimal
from uuid import UUID

from crewlane.core.pagination import Page
from crewlane.core.schemas import ApiModel
from crewlane.deals.models import DealStage
from crewlane.leads.models import LeadStage
from crewlane.leads.schemas import LeadSummary
from crewlane.quotations.models import QuotationStatus


class LeadPage(Page[LeadSummary]):
    pass


class LeadColumn(LeadPage):
    stage: LeadStage
    count: int


class LeadPipeline(ApiModel):
    columns: list[LeadColumn]


class DealSummary(ApiModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    title: str
    value: Decimal
    stage: DealStage
    owner_id: UUID
    follow_up_date: date | None
    # The status of the deal's newest quotation.
    quotation_status: QuotationStatus | None


class DealPage(Page[DealSummary]):
    pass


class DealColumn(DealPage):
    stage: DealStage
    count: int
    value: Decimal


class DealPipeline(ApiModel):
    columns: list[DealColumn]
    open_value: Decimal
    # The current calendar quarter, from 1 to 4.
    quarter: int
    # From 0 to 1, over that quarter. None when no deal closed in it.
    win_rate: float | None
