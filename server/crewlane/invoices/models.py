from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from crewlane.billing.lines import Line
from crewlane.billing.schemas import Party, Seller
from crewlane.core.json_columns import PydanticJson
from crewlane.core.models import (
    WorkspaceRecord,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)
from crewlane.core.money import MONEY_COLUMN_TYPE, ZERO_AMOUNT


class InvoiceStatus(StrEnum):
    DRAFT = "draft"
    ISSUED = "issued"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"
    VOID = "void"


OPEN_INVOICE_STATUSES = (InvoiceStatus.ISSUED, InvoiceStatus.PARTIALLY_PAID)


class PaymentMethod(StrEnum):
    TRANSFER = "transfer"
    CASH = "cash"
    CARD = "card"
    LINK = "link"


class PaymentReportStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DISMISSED = "dismissed"


class Invoice(WorkspaceRecord, table=True):
    __tablename__ = "invoices"
    __table_args__ = (
        create_record_foreign_key("customer_id", "customers"),
        create_record_foreign_key("quotation_id", "quotations"),
        create_record_foreign_key("logo_file_id", "file_assets"),
        create_member_foreign_key("created_by"),
        UniqueConstraint("workspace_id", "number"),
        UniqueConstraint("workspace_id", "quotation_id"),
        CheckConstraint("paid_amount BETWEEN 0 AND total", name="paid_amount"),
        CheckConstraint("(status = 'draft') = (number IS NULL)", name="number"),
        Index(None, "workspace_id", "issue_date", "created_at", "id"),
        Index(None, "workspace_id", "status", "issue_date", "created_at", "id"),
        Index(
            "ix_invoices_balances",
            "workspace_id",
            "status",
            "due_date",
            postgresql_include=["total", "paid_amount"],
        ),
        Index(None, "workspace_id", "customer_id"),
        Index(None, "workspace_id", "logo_file_id"),
        Index(
            "ix_invoices_pending_overdue",
            "due_date",
            postgresql_where=text(
                "status IN ('issued', 'partially_paid') AND NOT is_overdue_notified"
            ),
        ),
    )

    customer_id: UUID
    customer_name: str
    quotation_id: UUID | None = None
    created_by: UUID
    status: InvoiceStatus = Field(
        default=InvoiceStatus.DRAFT, sa_type=create_enum_type(InvoiceStatus)
    )
    lines: list[Line] = Field(sa_type=PydanticJson(list[Line]))
    total: Decimal = Field(sa_type=MONEY_COLUMN_TYPE)
    # The sum of the unreversed payments.
    paid_amount: Decimal = Field(default=ZERO_AMOUNT, sa_type=MONEY_COLUMN_TYPE)
    issue_date: date
    due_date: date
    terms: str = ""
    payment_link_token: str | None = Field(default=None, unique=True)
    delivered_at: datetime | None = None
    reminded_at: datetime | None = None
    is_overdue_notified: bool = False

    # Set when the invoice is issued.
    number: str | None = None
    seller: Seller | None = Field(default=None, sa_type=PydanticJson(Seller))
    buyer: Party | None = Field(default=None, sa_type=PydanticJson(Party))
    logo_file_id: UUID | None = None

    @property
    def balance(self) -> Decimal:
        return self.total - self.paid_amount


class Payment(WorkspaceRecord, table=True):
    __tablename__ = "payments"
    __table_args__ = (
        create_record_foreign_key("invoice_id", "invoices"),
        create_member_foreign_key("recorded_by"),
        create_member_foreign_key("reversed_by"),
        # One amount that is spread over several invoices has one client_id.
        UniqueConstraint("workspace_id", "client_id", "invoice_id"),
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "workspace_id", "invoice_id"),
        Index(None, "workspace_id", "paid_at"),
    )

    invoice_id: UUID
    client_id: UUID
    amount: Decimal = Field(sa_type=MONEY_COLUMN_TYPE)
    paid_at: datetime
    method: PaymentMethod = Field(sa_type=create_enum_type(PaymentMethod))
    external_ref: str | None = None
    recorded_by: UUID
    reversed_at: datetime | None = None
    reversed_by: UUID | None = None
    reversal_reason: str | None = None


class PaymentReport(WorkspaceRecord, table=True):
    """A customer's claim, from the payment page. It changes no balance until it is confirmed."""

    __tablename__ = "payment_reports"
    __table_args__ = (
        create_record_foreign_key("invoice_id", "invoices"),
        Index(None, "workspace_id", "invoice_id"),
    )

    invoice_id: UUID
    amount: Decimal = Field(sa_type=MONEY_COLUMN_TYPE)
    reference: str
    status: PaymentReportStatus = Field(
        default=PaymentReportStatus.PENDING, sa_type=create_enum_type(PaymentReportStatus)
    )
