"""The first page of every column of a pipeline, in one statement."""

from collections.abc import Iterable, Sequence
from enum import StrEnum
from typing import Any

from sqlalchemy import CompoundSelect, Select, union_all
from sqlmodel import col

from crewlane.core.pagination import RowPage, encode_cursor
from crewlane.deals.models import Deal
from crewlane.leads.models import Lead

COLUMN_PAGE_SIZE = 20


def select_first_pages(
    cards: Select[Any], model: type[Lead | Deal], stages: Iterable[StrEnum]
) -> CompoundSelect[Any]:
    """Each stage is read from the index by itself, so the time is independent of the table size."""
    newest_cards = cards.order_by(col(model.stage_changed_at).desc(), col(model.id).desc()).limit(
        COLUMN_PAGE_SIZE + 1
    )
    statement = union_all(*(newest_cards.where(col(model.stage) == stage) for stage in stages))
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
