from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from crewlane.billing.schemas import PartyName
from crewlane.core.schemas import ApiModel, Text
from crewlane.signing.models import SignatureMethod, SigningStatus
from crewlane.signing.strokes import MIN_INK_LENGTH, measure_ink_length, parse_strokes


class SignatureCreate(ApiModel):
    signer_name: PartyName
    # The hash of the content that the signer was shown.
    doc_hash: Annotated[Text, Field(max_length=64)]
    method: SignatureMethod
    # An SVG path of absolute M and L commands on the pad. See `crewlane.signing.strokes`.
    path: Annotated[Text, Field(max_length=100_000, validate_default=True)] = ""

    @field_validator("path")
    @classmethod
    def check_drawing(cls, path: str, info: ValidationInfo) -> str:
        is_drawn = info.data.get("method") == SignatureMethod.DRAWN
        if is_drawn and measure_ink_length(parse_strokes(path)) < MIN_INK_LENGTH:
            raise ValueError("Draw your signature in the box.")
        return path


class DeclineCreate(ApiModel):
    reason: Annotated[Text, Field(max_length=1000)] = ""


class SigningRequestResponse(ApiModel):
    id: UUID
    status: SigningStatus
    # The link is the signer's credential, so only a member who may send it receives it.
    signing_url: str | None
    valid_until: date
    doc_hash: str
    requested_by: UUID
    created_at: datetime
    responded_at: datetime | None
    signer_name: str | None
    decline_reason: str
