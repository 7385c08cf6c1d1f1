from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WithJsonSchema,
    WrapValidator,
)

from crewlane.core.money import PositiveMoney
from crewlane.core.pagination import MAX_PAGE_SIZE, Page
from crewlane.core.schemas import ApiModel, CalendarDate, Instant, RequiredText, Text
from crewlane.invoices.models import PaymentMethod
from crewlane.invoices.schemas import PaymentResponse


def merge_union_errors(value: Any, validate: ValidatorFunctionWrapHandler) -> date:
    try:
        payment_time: date = validate(value)
    except ValidationError as error:
        raise ValueError("Choose a valid date.") from error
    return payment_time


# An instant, or a date in the workspace's time zone.
PaymentTime = Annotated[
    Instant | CalendarDate,
    Field(union_mode="left_to_right"),
    WrapValidator(merge_union_errors),
    WithJsonSchema({"type": "string"}),
]


class PaymentCreate(ApiModel):
    client_id: UUID
    amount: PositiveMoney
    paid_at: PaymentTime
    method: PaymentMethod
    external_ref: Annotated[Text, Field(max_length=100)] | None = None


class CustomerPaymentCreate(PaymentCreate):
    # Without it, all of the customer's open invoices.
    invoice_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PAGE_SIZE)] | None = None


class PaymentPage(Page[PaymentResponse]):
    pass


class PaymentReversal(ApiModel):
    reason: Annotated[RequiredText, Field(max_length=500)]


class PaymentReportCreate(ApiModel):
    amount: PositiveMoney
    reference: Annotated[RequiredText, Field(max_length=100)]
