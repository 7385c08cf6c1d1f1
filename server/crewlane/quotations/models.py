from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from crewlane.billing.lines import Line
from crewlane.core.json_columns import PydanticJson
from crewlane.core.models import WorkspaceRecord, create_enum_type, create_record_foreign_key
from crewlane.core.money import MONEY_COLUMN_TYPE


class QuotationStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    SIGNED = "signed"
    DECLINED = "declined"
    INVOICED = "invoiced"


class Quotation(WorkspaceRecord, table=True):
    __tablename__ = "quotations"
    __table_args__ = (
        create_record_foreign_key("deal_id", "deals"),
        create_record_foreign_key("customer_id", "customers"),
        create_record_foreign_key("signing_request_id", "signing_requests"),
        UniqueConstraint("workspace_id", "number"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "status", "created_at", "id"),
        Index(None, "workspace_id", "deal_id", "created_at"),
        Index(None, "workspace_id", "customer_id"),
    )

    deal_id: UUID
    customer_id: UUID
    customer_name: str
    number: str
    status: QuotationStatus = Field(
        default=QuotationStatus.DRAFT, sa_type=create_enum_type(QuotationStatus)
    )
    lines: list[Line] = Field(sa_type=PydanticJson(list[Line]))
    total: Decimal = Field(sa_type=MONEY_COLUMN_TYPE)
    valid_until: date
    terms: str = ""
    # The request that has the current content. A draft has none.
    signing_request_id: UUID | None = None
