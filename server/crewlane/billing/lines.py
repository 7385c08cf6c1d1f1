"""The lines of quotations and invoices."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from crewlane.core.money import (
    MAX_AMOUNT,
    LineQuantity,
    Money,
    TaxPercentage,
    calculate_line_total,
    calculate_totals,
)
from crewlane.core.schemas import ApiModel, RequiredText

MAX_LINE_COUNT = 200


def collapse_whitespace(text: str) -> str:
    """Keep `text` to one paragraph, so that its cell fits on a PDF page."""
    return " ".join(text.split()) or text


class Line(ApiModel):
    # Declared before `quantity`, whose validator reads it.
    item_id: UUID | None = None
    description: Annotated[RequiredText, Field(max_length=500), AfterValidator(collapse_whitespace)]
    quantity: LineQuantity
    unit_price: Money
    tax_pct: TaxPercentage = Decimal("0.000")

    @field_validator("quantity")
    @classmethod
    def check_stock_quantity(cls, quantity: Decimal, info: ValidationInfo) -> Decimal:
        if info.data.get("item_id") and quantity % 1:
            raise ValueError("Enter a whole number for a stock item.")
        return quantity


def check_total(lines: list[Line]) -> list[Line]:
    if calculate_totals(lines).total > MAX_AMOUNT:
        raise ValueError("The total is too large.")
    return lines


Lines = Annotated[
    list[Line], Field(min_length=1, max_length=MAX_LINE_COUNT), AfterValidator(check_total)
]


class LineResponse(ApiModel):
    item_id: UUID | None
    description: str
    quantity: Decimal
    unit_price: Decimal
    tax_pct: Decimal
    total: Decimal


class PricedLines(ApiModel):
    lines: list[LineResponse]
    subtotal: Decimal
    tax: Decimal
    total: Decimal


def price_lines(lines: list[Line]) -> PricedLines:
    totals = calculate_totals(lines)
    return PricedLines(
        lines=[LineResponse(**dict(line), total=calculate_line_total(line)) for line in lines],
        subtotal=totals.subtotal,
        tax=totals.tax,
        total=totals.total,
    )
