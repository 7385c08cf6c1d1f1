"""The first page of every column of a pipeline, in one statement."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Any

from sqlalchemy import Select
from sqlmodel import col

from crewlane.core.pagination import RowPage, encode_cursor
from crewlane.core.per_value_queries import select_per_value
from crewlane.deals.models import Deal
from crewlane.leads.models import Lead

COLUMN_PAGE_SIZE = 20


def select_first_pages(
    cards: Select[Any], model: type[Lead | Deal], stages: type[StrEnum]
) -> Select[*tuple[Any, ...]]:
    """Each stage is read from the index by itself, so the time is independent of the table size."""
    newest_cards = cards.order_by(col(model.stage_changed_at).desc(), col(model.id).desc()).limit(
        COLUMN_PAGE_SIZE + 1
    )
    statement = select_per_value(newest_cards, col(model.stage), stages)
    return statement.order_by(
        statement.selected_columns.stage_changed_at.desc(), statement.selected_columns.id.desc()
    )


def get_first_page(rows: Sequence[dict[str, Any]], stage: StrEnum) -> RowPage[dict[str, Any]]:
    cards = [row for row in rows if row["stage"] == stage]
    if len(cards) <= COLUMN_PAGE_SIZE:
        return RowPage(items=cards, next_cursor=None)
    last_card = cards[COLUMN_PAGE_SIZE - 1]
    return RowPage(
        items=cards[:COLUMN_PAGE_SIZE],
        next_cursor=encode_cursor([last_card["stage_changed_at"], last_card["id"]]),
    )
