from datetime import timedelta

from sqlalchemy import Date, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.customers.models import Customer
from crewlane.dashboards.finance import IS_INVOICED
from crewlane.dashboards.rows import RowSelect, fetch_values, select_count, select_rows
from crewlane.dashboards.sales import select_won_deals
from crewlane.dashboards.schemas import FigureRow, RetentionDashboard, RetentionFigures, TopCustomer
from crewlane.dashboards.scope import Scope
from crewlane.deals.models import Deal, DealStage
from crewlane.invoices.models import Invoice

ACTIVITY_PERIOD = timedelta(days=365)
LISTED_CUSTOMER_COUNT = 5


def select_active_customers(scope: Scope) -> RowSelect:
    customers = _select_customers_with_last_sale(scope)
    return customers.where(customers.selected_columns.date > scope.today - ACTIVITY_PERIOD)


def select_repeat_deals(scope: Scope) -> RowSelect:
    earlier_deal = aliased(Deal)
    has_earlier_win = exists().where(
        col(earlier_deal.workspace_id) == Deal.workspace_id,
        col(earlier_deal.customer_id) == Deal.customer_id,
        col(earlier_deal.stage) == DealStage.WON,
        col(earlier_deal.closed_at) < Deal.closed_at,
    )
    return select_won_deals(scope).where(has_earlier_win)


async def get_retention_figures(session: AsyncSession, *, scope: Scope) -> RetentionFigures:
    values = await fetch_values(
        session,
        active_customer_count=select_count(select_active_customers(scope)),
        repeat_deal_count=select_count(select_repeat_deals(scope)),
        previous_repeat_deal_count=select_count(select_repeat_deals(scope.get_previous())),
    )
    return RetentionFigures(**values)


async def get_retention_dashboard(session: AsyncSession, *, scope: Scope) -> RetentionDashboard:
    scope.require_any_role(DashboardRole.RETENTION)
    return RetentionDashboard(
        **dict(await get_retention_figures(session, scope=scope)),
        top_customers=await _list_top_customers(session, scope=scope),
        lapsed_customers=await _list_lapsed_customers(session, scope=scope),
    )


def _select_customers_with_last_sale(scope: Scope) -> RowSelect:
    """Each row's `date` is that of the customer's latest won deal or issued invoice."""
    last_wins = (
        select(
            Deal.customer_id, scope.convert_to_local_date(func.max(Deal.closed_at)).label("date")
        )
        .where(Deal.workspace_id == scope.workspace_id, Deal.stage == DealStage.WON)
        .group_by(col(Deal.customer_id))
    )
    last_invoices = (
        select(Invoice.customer_id, func.max(Invoice.issue_date))
        .where(Invoice.workspace_id == scope.workspace_id, IS_INVOICED)
        .group_by(col(Invoice.customer_id))
    )
    sales = union_all(last_wins, last_invoices).subquery().c
    last_sales = (
        select(sales.customer_id, func.max(sales.date, type_=Date).label("date"))
        .group_by(sales.customer_id)
        .subquery()
        .c
    )
    return select_rows(
        RecordType.CUSTOMER,
        id=col(Customer.id),
        title=col(Customer.name),
        detail=col(Customer.contact_name),
        date=last_sales.date,
    ).where(Customer.workspace_id == scope.workspace_id, Customer.id == last_sales.customer_id)


async def _list_top_customers(session: AsyncSession, *, scope: Scope) -> list[TopCustomer]:
    deals = select_won_deals(scope).subquery().c
    won_value = func.sum(deals.amount).label("won_value")
    statement = (
        select(Customer.id, Customer.name, won_value)
        .where(Customer.workspace_id == scope.workspace_id, Customer.id == deals.customer_id)
        .group_by(col(Customer.id), col(Customer.name))
        .order_by(won_value.desc(), Customer.name)
        .limit(LISTED_CUSTOMER_COUNT)
    )
    return [TopCustomer.model_validate(row) for row in await session.exec(statement)]


async def _list_lapsed_customers(session: AsyncSession, *, scope: Scope) -> list[FigureRow]:
    customers = _select_customers_with_last_sale(scope)
    last_sale_date = customers.selected_columns.date
    statement = (
        customers.where(last_sale_date <= scope.today - ACTIVITY_PERIOD)
        .order_by(last_sale_date.desc(), Customer.name)
        .limit(LISTED_CUSTOMER_COUNT)
    )
    return [FigureRow.model_validate(row) for row in await session.exec(statement)]
