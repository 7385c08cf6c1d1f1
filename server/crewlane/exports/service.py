import csv
from collections.abc import AsyncIterator, Sequence
from contextlib import ExitStack
from enum import StrEnum
from io import TextIOWrapper
from tempfile import TemporaryFile
from typing import Any, BinaryIO
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.clock import get_local_date
from crewlane.core.money import ZERO_AMOUNT, calculate_totals
from crewlane.core.permissions import Permission
from crewlane.exports.schemas import ExportRecordType
from crewlane.imports.access import resolve_project_id
from crewlane.imports.cells import escape_cell
from crewlane.imports.definitions import ListContext, RecordDefinition, load_fields
from crewlane.imports.record_types import RECORD_DEFINITIONS
from crewlane.imports.schemas import ImportRecordType
from crewlane.invoices.models import OPEN_INVOICE_STATUSES, Invoice, Payment
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

FETCH_BATCH_SIZE = 500

Rows = AsyncIterator[Sequence[object]]


async def export_records(
    session: AsyncSession,
    *,
    membership: Membership,
    record_type: ExportRecordType,
    project_id: UUID | None,
) -> BinaryIO:
    """Return the CSV in a temporary file, which the caller closes."""
    context = ListContext(session, membership, project_id)
    if record_type == ExportRecordType.INVOICE:
        return await _write_csv(_iterate_invoices(context))
    if record_type == ExportRecordType.PAYMENT:
        return await _write_csv(_iterate_payments(context))
    import_type = ImportRecordType(record_type)
    project_id = await resolve_project_id(
        session, membership=membership, record_type=import_type, project_id=project_id
    )
    return await _write_csv(
        _iterate_records(
            ListContext(session, membership, project_id), RECORD_DEFINITIONS[import_type]
        )
    )


async def _write_csv(rows: Rows) -> BinaryIO:
    with ExitStack() as cleanup:
        # Excel needs the byte order mark to read UTF-8.
        stream = TextIOWrapper(
            cleanup.enter_context(TemporaryFile()), encoding="utf-8-sig", newline=""
        )
        writer = csv.writer(stream, quoting=csv.QUOTE_NONNUMERIC)
        async for row in rows:
            writer.writerow(escape_cell(cell) if isinstance(cell, str) else cell for cell in row)
        stream.seek(0)
        cleanup.pop_all()
        return stream.detach()


async def _stream_rows(
    context: ListContext, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[Any]:
    result = await context.session.stream(statement.execution_options(yield_per=FETCH_BATCH_SIZE))
    async for rows in result.partitions():
        for row in rows:
            yield row


async def _iterate_records(context: ListContext, definition: RecordDefinition) -> Rows:
    if definition.read_permission:
        require_permission(context.membership, definition.read_permission)
    fields = await load_fields(definition, context)
    yield [field.label for field in fields]
    async for row in _stream_rows(
        context, definition.select_records(context).where(definition.export_condition)
    ):
        yield [
            value if field.choices is None else field.format_value(value)
            for field, value in zip(fields, row, strict=True)
        ]


async def _iterate_invoices(context: ListContext) -> Rows:
    require_permission(context.membership, Permission.READ_INVOICES)
    statement: Select[*tuple[Any, ...]] = (
        Select(Invoice)
        .where(Invoice.workspace_id == context.workspace_id)
        .order_by(col(Invoice.issue_date), col(Invoice.created_at))
    )
    yield [
        "Number",
        "Customer",
        "Status",
        "Issue date",
        "Due date",
        "Currency",
        "Subtotal",
        "Tax",
        "Total",
        "Paid",
        "Balance due",
    ]
    async for (invoice,) in _stream_rows(context, statement):
        totals = calculate_totals(invoice.lines)
        yield [
            invoice.number,
            invoice.customer_name,
            _format_enum(invoice.status),
            invoice.issue_date,
            invoice.due_date,
            context.membership.workspace.currency,
            totals.subtotal,
            totals.tax,
            totals.total,
            invoice.paid_amount,
            invoice.balance if invoice.status in OPEN_INVOICE_STATUSES else ZERO_AMOUNT,
        ]


async def _iterate_payments(context: ListContext) -> Rows:
    require_permission(context.membership, Permission.READ_INVOICES)
    statement: Select[*tuple[Any, ...]] = (
        Select(Payment, col(Invoice.number), col(Invoice.customer_name))
        .join(Invoice)
        .where(Payment.workspace_id == context.workspace_id)
        .order_by(col(Payment.paid_at), col(Payment.created_at))
    )
    yield [
        "Date",
        "Invoice",
        "Customer",
        "Method",
        "Reference",
        "Currency",
        "Amount",
        "Reversed amount",
        "Reversal reason",
    ]
    async for payment, invoice_number, customer_name in _stream_rows(context, statement):
        # In separate columns, so that the sum of "Amount" is the money received.
        amounts = (ZERO_AMOUNT, payment.amount) if payment.reversed_at else (payment.amount, None)
        yield [
            get_local_date(payment.paid_at, context.time_zone),
            invoice_number,
            customer_name,
            _format_enum(payment.method),
            payment.external_ref,
            context.membership.workspace.currency,
            *amounts,
            payment.reversal_reason,
        ]


def _format_enum(value: StrEnum) -> str:
    return value.replace("_", " ").capitalize()
