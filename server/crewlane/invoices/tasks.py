from datetime import timedelta

from sqlmodel import col, not_, select

from crewlane.core.clock import get_current_time, get_today
from crewlane.core.money import format_money
from crewlane.invoices.models import Invoice
from crewlane.invoices.notifications import notify_invoice_handlers
from crewlane.invoices.queries import build_overdue_condition
from crewlane.notifications.models import NotificationKind
from crewlane.runtime import Runtime
from crewlane.workspaces.models import Workspace


async def notify_overdue_invoices(runtime: Runtime) -> None:
    latest_local_date = get_current_time().date() + timedelta(days=1)
    workspace_ids = select(Invoice.workspace_id).where(
        build_overdue_condition(latest_local_date), not_(Invoice.is_overdue_notified)
    )
    statement = select(Workspace).where(
        col(Workspace.id).in_(workspace_ids), col(Workspace.deleted_at).is_(None)
    )
    async with runtime.begin_unscoped_transaction() as session:
        workspaces = (await session.exec(statement)).all()
    for workspace in workspaces:
        await _notify_workspace(runtime, workspace=workspace)


async def _notify_workspace(runtime: Runtime, *, workspace: Workspace) -> None:
    statement = (
        select(Invoice)
        .where(
            Invoice.workspace_id == workspace.id,
            build_overdue_condition(get_today(workspace.time_zone)),
            not_(Invoice.is_overdue_notified),
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with runtime.begin_workspace_transaction(workspace.id) as session:
        for invoice in (await session.exec(statement)).all():
            invoice.is_overdue_notified = True
            balance = format_money(invoice.balance, workspace.currency)
            await notify_invoice_handlers(
                session,
                NotificationKind.INVOICE_OVERDUE,
                invoice=invoice,
                title=f"{invoice.number} is overdue",
                body=f"{invoice.customer_name} owes {balance}.",
            )


TASKS = {notify_overdue_invoices: timedelta(minutes=15)}
