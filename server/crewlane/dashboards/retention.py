from sqlalchemy import Date, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.customers.models import Customer
from crewlane.dashboards.finance import IS_INVOICED
from crewlane.dashboards.rows import RowSelect, fetch_rows, select_count, select_rows, select_values
from crewlane.dashboards.sales import select_won_deals
from crewlane.dashboards.schemas import FigureRow, RetentionDashboard, RetentionFigures, TopCustomer
from crewlane.dashboards.scope import (
    PERIOD,
    PREVIOUS_PERIOD,
    TODAY,
    WORKSPACE_ID,
    PeriodParameter,
    Scope,
    convert_to_local_date,
)
from crewlane.deals.models import Deal, DealStage
from crewlane.invoices.models import Invoice

ACTIVITY_DAYS = 365
LISTED_CUSTOMER_COUNT = 5


def _select_customers_with_last_sale() -> RowSelect:
    """Each row's `date` is that of the customer's latest won deal or issued invoice."""
    last_wins = (
        select(Deal.customer_id, convert_to_local_date(func.max(Deal.closed_at)).label("date"))
        .where(Deal.workspace_id == WORKSPACE_ID, Deal.stage == DealStage.WON)
        .group_by(col(Deal.customer_id))
    )
    last_invoices = (
        select(Invoice.customer_id, func.max(Invoice.issue_date))
        .where(Invoice.workspace_id == WORKSPACE_ID, IS_INVOICED)
        .group_by(col(Invoice.customer_id))
    )
    sales = union_all(last_wins, last_invoices).subquery().c
    last_sales = (
        select(sales.customer_id, func.max(sales.date, type_=Date).label("date"))
        .group_by(sales.customer_id)
        .subquery()
    )
    return select_rows(
        RecordType.CUSTOMER,
        id=col(Customer.id),
        title=col(Customer.name),
        detail=col(Customer.contact_name),
        date=last_sales.c.date,
    ).where(Customer.workspace_id == WORKSPACE_ID, Customer.id == last_sales.c.customer_id)


def _select_repeat_deals(period: PeriodParameter) -> RowSelect:
    earlier_deal = aliased(Deal)
    has_earlier_win = exists().where(
        col(earlier_deal.workspace_id) == Deal.workspace_id,
        col(earlier_deal.customer_id) == Deal.customer_id,
        col(earlier_deal.stage) == DealStage.WON,
        col(earlier_deal.closed_at) < Deal.closed_at,
    )
    return select_won_deals(period).where(has_earlier_win)


def _select_top_customers() -> RowSelect:
    deals = select_won_deals(PERIOD).subquery().c
    won_value = func.sum(deals.amount).label("won_value")
    return (
        RowSelect(col(Customer.id), col(Customer.name), won_value)
        .where(Customer.workspace_id == WORKSPACE_ID, Customer.id == deals.customer_id)
        .group_by(col(Customer.id), col(Customer.name))
        .order_by(won_value.desc(), Customer.name)
    )


_CUSTOMERS = _select_customers_with_last_sale()
_LAST_SALE_DATE = _CUSTOMERS.selected_columns.date
_IS_ACTIVE = TODAY - _LAST_SALE_DATE < ACTIVITY_DAYS

ACTIVE_CUSTOMERS = _CUSTOMERS.where(_IS_ACTIVE)
REPEAT_DEALS = _select_repeat_deals(PERIOD)

_FIGURES = select_values(
    active_customer_count=select_count(ACTIVE_CUSTOMERS),
    repeat_deal_count=select_count(REPEAT_DEALS),
    previous_repeat_deal_count=select_count(_select_repeat_deals(PREVIOUS_PERIOD)),
)
_TOP_CUSTOMERS = _select_top_customers().limit(LISTED_CUSTOMER_COUNT)
_LAPSED_CUSTOMERS = (
    _CUSTOMERS.where(~_IS_ACTIVE)
    .order_by(_LAST_SALE_DATE.desc(), Customer.name)
    .limit(LISTED_CUSTOMER_COUNT)
)


async def get_retention_figures(session: AsyncSession, *, scope: Scope) -> RetentionFigures:
    [figures] = await fetch_rows(session, _FIGURES, scope=scope)
    return RetentionFigures.model_validate(figures)


async def get_retention_dashboard(session: AsyncSession, *, scope: Scope) -> RetentionDashboard:
    scope.require_any_role(DashboardRole.RETENTION)
    top_rows = await fetch_rows(session, _TOP_CUSTOMERS, scope=scope)
    lapsed_rows = await fetch_rows(session, _LAPSED_CUSTOMERS, scope=scope)
    return RetentionDashboard(
        **dict(await get_retention_figures(session, scope=scope)),
        top_customers=[TopCustomer.model_validate(row) for row in top_rows],
        lapsed_customers=[FigureRow.model_validate(row) for row in lapsed_rows],
    )
