"""Creates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from crewlane.migrations.commands import upgrade_database


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL at DATABASE_URL={make_url(database_url)}: {cause}"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_cluster(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database(cluster_url: str, *, should_migrate: bool = True) -> Iterator[str]:
    """Yield the address of a new database on the server of `cluster_url`."""
    database_name = f"crewlane_temporary_{uuid4().hex[:12]}"
    url = make_url(cluster_url).set(database=database_name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        if should_migrate:
            upgrade_database(database_url)
        yield database_url
    finally:
        with connect_to_cluster(cluster_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(database_name)))
