from dataclasses import replace
from typing import Any

from sqlalchemy import Date, DateTime, SQLColumnExpression, cast
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.money import ZERO_AMOUNT
from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.periods import ONE_DAY, Period, get_month_start
from crewlane.dashboards.rows import (
    RowSelect,
    fetch_rows,
    select_rows,
    select_total,
    select_values,
)
from crewlane.dashboards.schemas import FinanceDashboard, FinanceFigures, MonthAmounts, OverdueAge
from crewlane.dashboards.scope import (
    PERIOD,
    PREVIOUS_PERIOD,
    TODAY,
    WORKSPACE_ID,
    PeriodParameter,
    Scope,
    convert_to_local_date,
)
from crewlane.invoices.models import Invoice, InvoiceStatus, Payment
from crewlane.invoices.queries import INVOICE_BALANCE, IS_OPEN_INVOICE, build_overdue_condition

MIN_CHART_MONTHS = 6
MAX_CHART_MONTHS = 12
OVERDUE_DAY_RANGES = [(1, 30), (31, 60), (61, 90), (91, None)]

IS_INVOICED = col(Invoice.status).not_in([InvoiceStatus.DRAFT, InvoiceStatus.VOID])


def _select_invoices(**columns: SQLColumnExpression[Any]) -> RowSelect:
    columns.setdefault("id", col(Invoice.id))
    return select_rows(
        RecordType.INVOICE,
        record_id=col(Invoice.id),
        title=col(Invoice.customer_name),
        detail=col(Invoice.number),
        **columns,
    ).where(Invoice.workspace_id == WORKSPACE_ID)


def _select_invoiced(period: PeriodParameter) -> RowSelect:
    issue_date = col(Invoice.issue_date)
    return _select_invoices(date=issue_date, amount=col(Invoice.total)).where(
        IS_INVOICED, period.includes_date(issue_date)
    )


def _select_paid(period: PeriodParameter) -> RowSelect:
    paid_at = col(Payment.paid_at)
    return (
        _select_invoices(
            id=col(Payment.id), date=convert_to_local_date(paid_at), amount=col(Payment.amount)
        )
        .join_from(Payment, Invoice)
        .where(col(Payment.reversed_at).is_(None), period.includes_instant(paid_at))
    )


def _select_totals_by(date_unit: str, rows: RowSelect) -> RowSelect:
    columns = rows.subquery().c
    start_date = cast(func.date_trunc(date_unit, cast(columns.date, DateTime)), Date).label(
        "start_date"
    )
    return RowSelect(start_date, func.sum(columns.amount).label("amount")).group_by(start_date)


_BALANCES = _select_invoices(date=col(Invoice.due_date), amount=INVOICE_BALANCE)

INVOICED = _select_invoiced(PERIOD)
PAID = _select_paid(PERIOD)
OVERDUE = _BALANCES.where(build_overdue_condition(TODAY))
NOT_YET_DUE = _BALANCES.where(IS_OPEN_INVOICE, ~build_overdue_condition(TODAY))

_FIGURES = select_values(
    invoiced_amount=select_total(INVOICED),
    previous_invoiced_amount=select_total(_select_invoiced(PREVIOUS_PERIOD)),
    paid_amount=select_total(PAID),
    previous_paid_amount=select_total(_select_paid(PREVIOUS_PERIOD)),
    not_yet_due_amount=select_total(NOT_YET_DUE),
    overdue_amount=select_total(OVERDUE),
)
_INVOICED_BY_MONTH = _select_totals_by("month", INVOICED)
_PAID_BY_MONTH = _select_totals_by("month", PAID)
_OVERDUE_BY_DUE_DATE = _select_totals_by("day", OVERDUE)


async def get_finance_figures(session: AsyncSession, *, scope: Scope) -> FinanceFigures:
    [figures] = await fetch_rows(session, _FIGURES, scope=scope)
    return FinanceFigures.model_validate(figures)


async def get_finance_dashboard(session: AsyncSession, *, scope: Scope) -> FinanceDashboard:
    scope.require_any_role(DashboardRole.FINANCE)
    return FinanceDashboard(
        **dict(await get_finance_figures(session, scope=scope)),
        months=await _list_months(session, scope=scope),
        overdue_by_age=await _list_overdue_ages(session, scope=scope),
    )


async def _list_months(session: AsyncSession, *, scope: Scope) -> list[MonthAmounts]:
    """Chart the months up to the end of the period, or up to today if it is still running."""
    last_day = min(scope.period.end_date, scope.today)
    month_count = min(max(scope.period.month_count, MIN_CHART_MONTHS), MAX_CHART_MONTHS)
    starts = [get_month_start(last_day, offset) for offset in range(1 - month_count, 1)]
    months = {
        start: MonthAmounts(month=start, invoiced_amount=ZERO_AMOUNT, paid_amount=ZERO_AMOUNT)
        for start in starts
    }
    chart_scope = replace(scope, period=Period(starts[0], get_month_start(last_day, 1) - ONE_DAY))
    for row in await fetch_rows(session, _INVOICED_BY_MONTH, scope=chart_scope):
        months[row.start_date].invoiced_amount = row.amount
    for row in await fetch_rows(session, _PAID_BY_MONTH, scope=chart_scope):
        months[row.start_date].paid_amount = row.amount
    return list(months.values())


async def _list_overdue_ages(session: AsyncSession, *, scope: Scope) -> list[OverdueAge]:
    ages = [
        OverdueAge(min_days=min_days, max_days=max_days, amount=ZERO_AMOUNT)
        for min_days, max_days in OVERDUE_DAY_RANGES
    ]
    for due_date, amount in await fetch_rows(session, _OVERDUE_BY_DUE_DATE, scope=scope):
        age = next(age for age in reversed(ages) if (scope.today - due_date).days >= age.min_days)
        age.amount += amount
    return ages
