"""Decimal types, totals and formatting. `tests/vectors/totals.json` checks the app's copy too."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Protocol

from babel.numbers import format_currency, format_decimal
from pydantic import AfterValidator, Field, WithJsonSchema
from sqlalchemy import Numeric

CENT = Decimal("0.01")
ZERO_AMOUNT = Decimal("0.00")
MAX_AMOUNT = Decimal("999999999999.99")
DOCUMENT_LOCALE = "en"

MONEY_COLUMN_TYPE: Numeric[Decimal] = Numeric(14, 2)


def round_to_cents(value: Decimal) -> Decimal:
    # Adding zero turns -0.00 into 0.00.
    return value.quantize(CENT, ROUND_HALF_UP) + 0


_AS_STRING = WithJsonSchema({"type": "string"})

# Request field types. A response field is a plain `Decimal`.
Money = Annotated[
    Decimal,
    Field(ge=0, max_digits=14, decimal_places=2),
    AfterValidator(round_to_cents),
    _AS_STRING,
]
PositiveMoney = Annotated[
    Decimal,
    Field(gt=0, max_digits=14, decimal_places=2),
    AfterValidator(round_to_cents),
    _AS_STRING,
]
LineQuantity = Annotated[
    Decimal,
    Field(gt=0, max_digits=10, decimal_places=2),
    AfterValidator(round_to_cents),
    _AS_STRING,
]
TaxPercentage = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=3),
    AfterValidator(lambda value: value.quantize(Decimal("0.001")) + 0),
    _AS_STRING,
]


class PricedLine(Protocol):
    quantity: Decimal
    unit_price: Decimal
    tax_pct: Decimal


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    tax: Decimal
    total: Decimal


def calculate_line_total(line: PricedLine) -> Decimal:
    return round_to_cents(line.quantity * line.unit_price * (1 + line.tax_pct / 100))


def calculate_totals(lines: Sequence[PricedLine]) -> Totals:
    """Tax is the total minus the subtotal, so a document always adds up."""
    subtotal = sum((round_to_cents(line.quantity * line.unit_price) for line in lines), ZERO_AMOUNT)
    total = sum((calculate_line_total(line) for line in lines), ZERO_AMOUNT)
    return Totals(subtotal=subtotal, tax=total - subtotal, total=total)


def format_money(amount: Decimal, currency: str) -> str:
    """Return "$1,234.50". Every currency has two decimals."""
    return format_currency(amount, currency, locale=DOCUMENT_LOCALE, currency_digits=False)


def format_number(value: Decimal) -> str:
    """Return a quantity or a rate without trailing zeros."""
    return format_decimal(value, locale=DOCUMENT_LOCALE)
