from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.billing.schemas import Address, PartyName, TaxNumber
from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, Email, PatchRequest, Text

OptionalName = Annotated[Text, Field(max_length=200)]
PhoneNumber = Annotated[Text, Field(max_length=40)]


class CustomerCreate(ApiModel):
    name: PartyName
    contact_name: OptionalName = ""
    email: Email | None = None
    phone: PhoneNumber = ""
    address: Address = ""
    tax_number: TaxNumber = ""


class CustomerUpdate(PatchRequest):
    name: PartyName = OMITTED
    contact_name: OptionalName = OMITTED
    email: Email | None = OMITTED
    phone: PhoneNumber = OMITTED
    address: Address = OMITTED
    tax_number: TaxNumber = OMITTED


class CustomerChoice(ApiModel):
    """Names a customer by id, or else by a name that matches or creates one."""

    customer_id: UUID | None = None
    customer_name: PartyName | None = None

    @property
    def has_customer(self) -> bool:
        return bool(self.customer_id or self.customer_name)


class CustomerChoiceUpdate(CustomerChoice, PatchRequest):
    def get_changes(self) -> dict[str, object]:
        """Leave out the customer fields, which `resolve_customer` reads."""
        return {
            name: value
            for name, value in super().get_changes().items()
            if name not in CustomerChoice.model_fields
        }


class CustomerResponse(ApiModel):
    id: UUID
    name: str
    contact_name: str
    email: str | None
    phone: str
    address: str
    tax_number: str
    created_at: datetime


class CustomerPage(Page[CustomerResponse]):
    pass
