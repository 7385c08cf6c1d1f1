from dev.statement_counter import record_statements
from tests.support.api import read_json


async def count_statements(client, path, **params):
    """Return the number of SQL statements that a GET of `path` runs."""
    with record_statements() as statements:
        read_json(await client.get(path, params=params))
    return len(statements)
