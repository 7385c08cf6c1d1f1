from dataclasses import replace
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import Date, DateTime, SQLColumnExpression, cast
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.money import ZERO_AMOUNT
from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.periods import ONE_DAY, Period, get_month_start
from crewlane.dashboards.rows import RowSelect, fetch_values, select_rows, select_total
from crewlane.dashboards.schemas import FinanceDashboard, FinanceFigures, MonthAmounts, OverdueAge
from crewlane.dashboards.scope import Scope
from crewlane.invoices.models import Invoice, InvoiceStatus, Payment
from crewlane.invoices.queries import INVOICE_BALANCE, IS_OPEN_INVOICE, build_overdue_condition

MIN_CHART_MONTHS = 6
MAX_CHART_MONTHS = 12
OVERDUE_DAY_RANGES = [(1, 30), (31, 60), (61, 90), (91, None)]

IS_INVOICED = col(Invoice.status).not_in([InvoiceStatus.DRAFT, InvoiceStatus.VOID])


def select_invoiced(scope: Scope) -> RowSelect:
    return _select_invoices(scope, date=col(Invoice.issue_date), amount=col(Invoice.total)).where(
        IS_INVOICED,
        col(Invoice.issue_date).between(scope.period.start_date, scope.period.end_date),
    )


def select_paid(scope: Scope) -> RowSelect:
    paid_at = col(Payment.paid_at)
    return (
        _select_invoices(
            scope,
            id=col(Payment.id),
            date=scope.convert_to_local_date(paid_at),
            amount=col(Payment.amount),
        )
        .join_from(Payment, Invoice)
        .where(col(Payment.reversed_at).is_(None), scope.build_period_condition(paid_at))
    )


def select_overdue(scope: Scope) -> RowSelect:
    return _select_balances(scope).where(build_overdue_condition(scope.today))


def select_not_yet_due(scope: Scope) -> RowSelect:
    return _select_balances(scope).where(IS_OPEN_INVOICE, ~build_overdue_condition(scope.today))


async def get_finance_figures(session: AsyncSession, *, scope: Scope) -> FinanceFigures:
    values = await fetch_values(
        session,
        invoiced_amount=select_total(select_invoiced(scope)),
        previous_invoiced_amount=select_total(select_invoiced(scope.get_previous())),
        paid_amount=select_total(select_paid(scope)),
        previous_paid_amount=select_total(select_paid(scope.get_previous())),
        not_yet_due_amount=select_total(select_not_yet_due(scope)),
        overdue_amount=select_total(select_overdue(scope)),
    )
    return FinanceFigures(**values)


async def get_finance_dashboard(session: AsyncSession, *, scope: Scope) -> FinanceDashboard:
    scope.require_any_role(DashboardRole.FINANCE)
    return FinanceDashboard(
        **dict(await get_finance_figures(session, scope=scope)),
        months=await _list_months(session, scope=scope),
        overdue_by_age=await _list_overdue_ages(session, scope=scope),
    )


def _select_invoices(scope: Scope, **columns: SQLColumnExpression[Any]) -> RowSelect:
    invoice_columns: dict[str, SQLColumnExpression[Any]] = {
        "id": col(Invoice.id),
        "record_id": col(Invoice.id),
        "title": col(Invoice.customer_name),
        "detail": col(Invoice.number),
    }
    return select_rows(RecordType.INVOICE, **invoice_columns | columns).where(
        Invoice.workspace_id == scope.workspace_id
    )


def _select_balances(scope: Scope) -> RowSelect:
    return _select_invoices(scope, date=col(Invoice.due_date), amount=INVOICE_BALANCE)


async def _list_months(session: AsyncSession, *, scope: Scope) -> list[MonthAmounts]:
    """Chart the months up to the end of the period, or up to today if it is still running."""
    last_day = min(scope.period.end_date, scope.today)
    month_count = min(max(scope.period.month_count, MIN_CHART_MONTHS), MAX_CHART_MONTHS)
    months = [get_month_start(last_day, offset) for offset in range(1 - month_count, 1)]
    chart_scope = replace(scope, period=Period(months[0], get_month_start(last_day, 1) - ONE_DAY))
    invoiced_amounts = await _sum_by_month(session, select_invoiced(chart_scope))
    paid_amounts = await _sum_by_month(session, select_paid(chart_scope))
    return [
        MonthAmounts(
            month=month,
            invoiced_amount=invoiced_amounts.get(month, ZERO_AMOUNT),
            paid_amount=paid_amounts.get(month, ZERO_AMOUNT),
        )
        for month in months
    ]


async def _sum_by_month(session: AsyncSession, rows: RowSelect) -> dict[date, Decimal]:
    columns = rows.subquery().c
    month = cast(func.date_trunc("month", cast(columns.date, DateTime)), Date).label("month")
    statement = RowSelect(month, func.sum(columns.amount)).group_by(month)
    return {row[0]: row[1] for row in await session.exec(statement)}


async def _list_overdue_ages(session: AsyncSession, *, scope: Scope) -> list[OverdueAge]:
    columns = select_overdue(scope).subquery().c
    statement = RowSelect(columns.date, func.sum(columns.amount)).group_by(columns.date)
    ages = [
        OverdueAge(min_days=min_days, max_days=max_days, amount=ZERO_AMOUNT)
        for min_days, max_days in OVERDUE_DAY_RANGES
    ]
    today = scope.today
    for due_date, amount in await session.exec(statement):
        age = next(age for age in reversed(ages) if (today - due_date).days >= age.min_days)
        age.amount += amount
    return ages
