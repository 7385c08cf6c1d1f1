from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true


def build_contains_condition(query: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Match the rows whose `columns` contain every word of `query`, without case and accents."""
    if not query:
        return true()
    content = func.lower(func.unaccent(func.concat_ws(" ", *columns)))
    return and_(
        true(),
        *(func.strpos(content, func.lower(func.unaccent(word))) > 0 for word in query.split()),
    )
