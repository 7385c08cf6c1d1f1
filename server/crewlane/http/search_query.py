from typing import Annotated

from fastapi import Query

from crewlane.core.schemas import Text

# The `query` parameter of a searchable list.
SearchQuery = Annotated[Text, Query(max_length=100)]
