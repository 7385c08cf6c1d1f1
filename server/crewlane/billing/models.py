from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from crewlane.core.models import WorkspaceRow, create_enum_type, create_record_foreign_key


class BillingDocumentKind(StrEnum):
    QUOTATION = "quotation"
    INVOICE = "invoice"


class BillingProfile(WorkspaceRow, table=True):
    __tablename__ = "billing_profiles"
    __table_args__ = (
        create_record_foreign_key("logo_file_id", "file_assets"),
        Index(None, "workspace_id", "logo_file_id"),
    )

    legal_name: str
    address: str = ""
    tax_number: str = ""
    payment_instructions: str = ""
    checkout_url: str | None = None
    logo_file_id: UUID | None = None


class NumberCounter(WorkspaceRow, table=True):
    __tablename__ = "number_counters"

    kind: BillingDocumentKind = Field(
        primary_key=True, sa_type=create_enum_type(BillingDocumentKind)
    )
    last_number: int


class CustomerMailKey(WorkspaceRow, table=True):
    """The idempotency key of a queued mail, whose own row is deleted on delivery."""

    __tablename__ = "customer_mail_keys"

    key: UUID = Field(primary_key=True)
