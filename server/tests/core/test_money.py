import json
from decimal import Decimal
from types import SimpleNamespace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from crewlane.core.money import calculate_totals, format_money
from dev.settings import SERVER_DIRECTORY

VECTORS = json.loads((SERVER_DIRECTORY.parent / "tests/vectors/totals.json").read_bytes())


def build_line(quantity, unit_price, tax_pct):
    return SimpleNamespace(
        quantity=Decimal(quantity), unit_price=Decimal(unit_price), tax_pct=Decimal(tax_pct)
    )


LINES = st.lists(
    st.builds(
        build_line,
        st.decimals("0.01", 9999, places=2),
        st.decimals(0, 999_999, places=2),
        st.decimals(0, 100, places=3),
    ),
    max_size=20,
)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_shared_vectors(vector):
    totals = calculate_totals([build_line(*line) for line in vector["lines"]])

    assert [str(totals.subtotal), str(totals.tax), str(totals.total)] == [
        vector["subtotal"],
        vector["tax"],
        vector["total"],
    ]


@settings(derandomize=True, deadline=None)
@given(LINES)
def test_subtotal_and_a_non_negative_tax_add_up_to_the_total(lines):
    totals = calculate_totals(lines)

    assert totals.tax >= 0
    assert totals.subtotal + totals.tax == totals.total


@settings(derandomize=True, deadline=None)
@given(LINES)
def test_total_equals_the_formula_in_integer_arithmetic(lines):
    scaled_totals = [
        int(line.quantity * 100) * int(line.unit_price * 100) * (100_000 + int(line.tax_pct * 1000))
        for line in lines
    ]
    expected_cents = sum((scaled + 5_000_000) // 10_000_000 for scaled in scaled_totals)

    assert calculate_totals(lines).total * 100 == expected_cents


def test_currency_without_minor_unit_is_formatted_with_two_decimals():
    assert format_money(Decimal("1234.50"), "JPY") == "¥1,234.50"
