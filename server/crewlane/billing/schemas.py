from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl

from crewlane.billing.lines import PricedLines, collapse_whitespace
from crewlane.billing.models import BillingDocumentKind
from crewlane.core.schemas import ApiModel, Email, RequiredText, Text
from crewlane.files.schemas import FileAssetResponse

MAX_ADDRESS_LINE_COUNT = 8


def normalize_address(address: str) -> str:
    lines = [line.strip() for line in address.splitlines() if line.strip()]
    if len(lines) > MAX_ADDRESS_LINE_COUNT:
        raise ValueError(f"Use {MAX_ADDRESS_LINE_COUNT} lines or fewer.")
    return "\n".join(lines)


def normalize_checkout_url(typed_url: str) -> str:
    message = "Enter a web address that starts with https://."
    try:
        url = HttpUrl(typed_url if "://" in typed_url else f"https://{typed_url}")
    except ValueError as error:
        raise ValueError(message) from error
    if url.scheme != "https" or url.username or "." not in str(url.host):
        raise ValueError(message)
    return str(url)


PartyName = Annotated[RequiredText, Field(max_length=200), AfterValidator(collapse_whitespace)]
Address = Annotated[Text, Field(max_length=500), AfterValidator(normalize_address)]
TaxNumber = Annotated[Text, Field(max_length=50), AfterValidator(collapse_whitespace)]
Terms = Annotated[Text, Field(max_length=4000)]


class BillingProfileUpdate(ApiModel):
    legal_name: PartyName
    address: Address
    tax_number: TaxNumber
    payment_instructions: Annotated[Text, Field(max_length=1000)]
    checkout_url: (
        Annotated[RequiredText, Field(max_length=500), AfterValidator(normalize_checkout_url)]
        | None
    )
    logo_file_id: UUID | None


class BillingProfileResponse(ApiModel):
    # False while documents use the workspace's name.
    is_saved: bool
    legal_name: str
    address: str
    tax_number: str
    payment_instructions: str
    checkout_url: str | None
    logo: FileAssetResponse | None


class Party(ApiModel):
    name: str
    address: str
    tax_number: str


class Seller(Party):
    payment_instructions: str


class BillingDocument(PricedLines):
    """Everything that a customer reads on a quotation or an invoice."""

    kind: BillingDocumentKind
    number: str | None
    currency: str
    seller: Seller
    buyer: Party
    issue_date: date
    # `validUntil` of a quotation, `dueDate` of an invoice.
    deadline: date
    terms: str

    @property
    def title(self) -> str:
        return f"{self.kind.capitalize()} {self.number}" if self.number else f"Draft {self.kind}"


class MailRequest(ApiModel):
    client_id: UUID | None = None
    email: Email
    message: Annotated[Text, Field(max_length=2000)] = ""
