"""The search field of a list: every word of the query, without case and accents."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, true


def build_contains_condition(query: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    if not query:
        return true()
    return build_normalized_contains_condition(
        query, func.normalize_search_text(func.concat_ws(" ", *columns))
    )


def build_normalized_contains_condition(
    query: str, normalized_text: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    # As a subquery, a word is normalised once and not for each row.
    words = [select(func.normalize_search_text(word)).scalar_subquery() for word in query.split()]
    return and_(true(), *(func.strpos(normalized_text, word) > 0 for word in words))
