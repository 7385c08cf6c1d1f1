from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from crewlane.signing.models import SigningRequest
from crewlane.signing.schemas import SignatureCreate


@dataclass(frozen=True)
class SigningDevice:
    client_address: str
    # The member on whose phone the signer signs in person.
    hosted_by: UUID | None = None


@dataclass(frozen=True)
class AuditRecord:
    """What the last page of a signed PDF states."""

    signing_request: SigningRequest
    submission: SignatureCreate
    device: SigningDevice
    signed_at: datetime
