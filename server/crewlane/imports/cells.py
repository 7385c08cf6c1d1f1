"""The text, numbers and dates of single cells. A parser returns None for what it cannot read."""

import re
import unicodedata
from collections.abc import Callable
from contextlib import suppress
from datetime import UTC, date, datetime
from decimal import Decimal
from functools import lru_cache, partial

from crewlane.imports.schemas import ColumnFormat

# Only a workbook has typed cells.
Cell = str | Decimal | date
CellParser = Callable[[Cell], Decimal | date | None]

# Text that a spreadsheet would run as a formula, or turn into a number and so damage.
_UNSAFE_TEXT = re.compile(r"'*(?:[=+\-@\t\r]|0\d+$|\d{12,}$|\d+E\d+$)")
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
_CURRENCY_AFFIX = re.compile(r"^(?:[A-Z]{0,2}[$¢-¥₠-₿]|[A-Z]{3})|(?:[$¢-¥₠-₿]|[A-Z]{3})$")
_DIGIT_GROUP_SPACE = re.compile(r"(?<=\d)[ '’](?=\d{3})")
_TIME_OF_DAY = re.compile(r"[T\s,]+\d{1,2}:\d{2}.*")
_WEEKDAY_OR_ORDINAL = re.compile(
    r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)", re.IGNORECASE
)
_UNAMBIGUOUS_DATE_PATTERNS = ("%Y %m %d", "%d %b %Y", "%d %b %y", "%b %d %Y")


def escape_cell(text: str) -> str:
    return f"'{text}" if _UNSAFE_TEXT.match(text) else text


def unescape_cell(text: str) -> str:
    if text.startswith("'") and _UNSAFE_TEXT.match(text):
        return text[1:]
    formula = _TEXT_FORMULA.fullmatch(text)
    return formula[1] if formula else text


def normalize_label(text: str) -> str:
    """Make "First Name", "first_name" and "firstName" equal."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def convert_workbook_value(value: object, number_format: str | None) -> Cell:
    """Return the value that the spreadsheet shows."""
    if isinstance(value, date):
        return date(value.year, value.month, value.day)
    if isinstance(value, bool) or not isinstance(value, int | float):
        return "" if value is None else unescape_cell(str(value).strip())
    # A spreadsheet keeps 15 significant digits. The rest is binary rounding error.
    number = Decimal(value if isinstance(value, int) else f"{value:.15g}")
    if number_format and number_format.endswith("%") and not number_format.endswith("\\%"):
        return f"{(number * 100).normalize():f}%"
    if number_format and re.fullmatch("00+", number_format):
        return str(number).zfill(len(number_format))
    return number


def parse_number(cell: Cell, *, decimal_separator: str, group_separator: str) -> Decimal | None:
    if not isinstance(cell, str):
        return cell if isinstance(cell, Decimal) else None
    text = _CURRENCY_AFFIX.sub("", unicodedata.normalize("NFKC", cell)).strip()
    text = _DIGIT_GROUP_SPACE.sub(group_separator, text)
    # Groups of two occur in Indian numbers: 1,23,456.
    grouped_integer = rf"[1-9]\d{{0,2}}(?:[{group_separator}]\d{{2,3}})*[{group_separator}]\d{{3}}"
    if not re.fullmatch(
        rf"[-+]?(?=.*\d)(?:\d*|{grouped_integer})(?:[{decimal_separator}]\d*)?", text
    ):
        return None
    return Decimal(text.replace(group_separator, "").replace(decimal_separator, "."))


def parse_percentage(cell: Cell) -> Decimal | None:
    """A rate has no thousands, so both 9.975 and 9,975 are clear."""
    text = str(cell).removesuffix("%").replace(",", ".")
    return parse_number(text, decimal_separator=".", group_separator=",")


def parse_date(cell: Cell, *, day_and_month: str) -> date | None:
    if isinstance(cell, date):
        return cell
    return _parse_date_text(_TIME_OF_DAY.sub("", str(cell)[:100]), day_and_month)


@lru_cache(maxsize=4096)
def _parse_date_text(text: str, day_and_month: str) -> date | None:
    with suppress(ValueError):
        return date.fromisoformat(text)
    words = re.findall(r"\d+|[^\W\d]+", _WEEKDAY_OR_ORDINAL.sub("", text))
    spaced_text = " ".join(word if word.isdigit() else word[:3] for word in words)
    for pattern in (f"{day_and_month} %Y", f"{day_and_month} %y", *_UNAMBIGUOUS_DATE_PATTERNS):
        with suppress(ValueError):
            return datetime.strptime(spaced_text, pattern).replace(tzinfo=UTC).date()
    return None


NUMBER_PARSERS: dict[ColumnFormat, CellParser] = {
    ColumnFormat.DECIMAL_POINT: partial(parse_number, decimal_separator=".", group_separator=","),
    ColumnFormat.DECIMAL_COMMA: partial(parse_number, decimal_separator=",", group_separator="."),
}
PERCENTAGE_PARSERS: dict[ColumnFormat, CellParser] = {ColumnFormat.DECIMAL_POINT: parse_percentage}
DATE_PARSERS: dict[ColumnFormat, CellParser] = {
    ColumnFormat.DAY_FIRST: partial(parse_date, day_and_month="%d %m"),
    ColumnFormat.MONTH_FIRST: partial(parse_date, day_and_month="%m %d"),
}
