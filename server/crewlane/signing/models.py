from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from crewlane.core.models import (
    WorkspaceRecord,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)


class SigningSubjectType(StrEnum):
    QUOTATION = "quotation"
    DOCUMENT = "document"


class SigningStatus(StrEnum):
    PENDING = "pending"
    SIGNED = "signed"
    DECLINED = "declined"
    REPLACED = "replaced"
    REVOKED = "revoked"
    # Derived from `valid_until`, and never stored.
    EXPIRED = "expired"


class SignatureMethod(StrEnum):
    DRAWN = "drawn"
    TYPED = "typed"


class SigningRequest(WorkspaceRecord, table=True):
    """One link, with the content that was frozen when it was sent."""

    __tablename__ = "signing_requests"
    __table_args__ = (
        create_record_foreign_key("file_id", "file_assets"),
        create_record_foreign_key("logo_file_id", "file_assets"),
        create_member_foreign_key("requested_by"),
        CheckConstraint("(quotation_json IS NULL) <> (file_id IS NULL)", name="one_content"),
        Index(None, "workspace_id", "file_id"),
        Index(None, "workspace_id", "logo_file_id"),
        Index(
            "ix_signing_requests_pending",
            "workspace_id",
            "subject_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    subject_type: SigningSubjectType = Field(sa_type=create_enum_type(SigningSubjectType))
    subject_id: UUID
    token: str = Field(unique=True)
    status: SigningStatus = Field(
        default=SigningStatus.PENDING, sa_type=create_enum_type(SigningStatus)
    )
    title: str
    sender_name: str
    requested_by: UUID
    valid_until: date
    # The SHA-256 of `quotation_json` or of the file's bytes.
    doc_hash: str
    quotation_json: str | None = None
    logo_file_id: UUID | None = None
    file_id: UUID | None = None
    page_count: int = 0
    decline_reason: str = ""
    responded_at: datetime | None = None

    def get_status(self, today: date) -> SigningStatus:
        is_expired = self.status == SigningStatus.PENDING and self.valid_until < today
        return SigningStatus.EXPIRED if is_expired else self.status


class Signature(WorkspaceRecord, table=True):
    __tablename__ = "signatures"
    __table_args__ = (
        create_record_foreign_key("signing_request_id", "signing_requests"),
        create_record_foreign_key("image_file_id", "file_assets"),
        create_record_foreign_key("signed_file_id", "file_assets"),
        create_member_foreign_key("hosted_by"),
        UniqueConstraint("workspace_id", "signing_request_id"),
        Index(None, "workspace_id", "image_file_id"),
        Index(None, "workspace_id", "signed_file_id"),
    )

    signing_request_id: UUID
    signer_name: str
    method: SignatureMethod = Field(sa_type=create_enum_type(SignatureMethod))
    signed_at: datetime
    doc_hash: str
    # The member on whose phone the signer signed in person.
    hosted_by: UUID | None
    image_file_id: UUID
    # The PDF with its audit page.
    signed_file_id: UUID
