import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from crewlane.core.pagination import Page
from crewlane.core.record_types import RecordType
from crewlane.core.schemas import ApiModel
from crewlane.deals.models import DealStage


class Figure(StrEnum):
    INVOICED = "invoiced"
    PAID = "paid"
    NOT_YET_DUE = "not_yet_due"
    OVERDUE = "overdue"
    PIPELINE = "pipeline"
    CLOSED_DEALS = "closed_deals"
    ACTIVE_CUSTOMERS = "active_customers"
    REPEAT_DEALS = "repeat_deals"
    TICKETS_DONE = "tickets_done"
    LOW_STOCK = "low_stock"


class FigureRow(ApiModel):
    id: UUID
    record_type: RecordType
    record_id: UUID
    title: str
    detail: str
    date: datetime.date
    amount: Decimal | None = None
    stage: DealStage | None = None
    quantity: int | None = None
    reorder_level: int | None = None


class FigureRowPage(Page[FigureRow]):
    row_count: int
    total_amount: Decimal | None


class MonthAmounts(ApiModel):
    month: datetime.date
    invoiced_amount: Decimal
    paid_amount: Decimal


class OverdueAge(ApiModel):
    min_days: int
    max_days: int | None
    amount: Decimal


class FinanceFigures(ApiModel):
    invoiced_amount: Decimal
    previous_invoiced_amount: Decimal
    paid_amount: Decimal
    previous_paid_amount: Decimal
    not_yet_due_amount: Decimal
    overdue_amount: Decimal


class FinanceDashboard(FinanceFigures):
    months: list[MonthAmounts]
    overdue_by_age: list[OverdueAge]


class StageTotal(ApiModel):
    stage: DealStage
    count: int
    value: Decimal


class SalesFigures(ApiModel):
    pipeline_value: Decimal
    won_count: int
    closed_count: int
    win_rate: float | None
    previous_win_rate: float | None


class SalesDashboard(SalesFigures):
    stages: list[StageTotal]


class TopCustomer(ApiModel):
    id: UUID
    name: str
    won_value: Decimal


class RetentionFigures(ApiModel):
    active_customer_count: int
    repeat_deal_count: int
    previous_repeat_deal_count: int


class RetentionDashboard(RetentionFigures):
    top_customers: list[TopCustomer]
    lapsed_customers: list[FigureRow]


class CycleOutput(ApiModel):
    id: UUID
    name: str
    done_ticket_count: int


class ProjectOutput(ApiModel):
    id: UUID
    name: str
    cycles: list[CycleOutput]


class ProductDashboard(ApiModel):
    done_ticket_count: int
    previous_done_ticket_count: int
    projects: list[ProjectOutput]


class OperationsFigures(ApiModel):
    low_stock_count: int
    out_of_stock_count: int


class OperationsDashboard(OperationsFigures):
    lowest_stock: list[FigureRow]


class ManagementDashboard(
    FinanceFigures, SalesFigures, RetentionFigures, ProductDashboard, OperationsFigures
):
    pass
