import os
from typing import Any, Literal

from alembic import context
from alembic.autogenerate.rewriter import Rewriter
from alembic.operations import ops
from sqlalchemy import NullPool, TypeDecorator, create_engine
from sqlmodel import SQLModel

from crewlane.core.database import get_driver_url
from crewlane.core.discovery import import_domain_modules

rewriter = Rewriter()


@rewriter.rewrites(ops.CreateTableOp)
def add_workspace_isolation(
    _context: Any, _revision: Any, operation: ops.CreateTableOp
) -> list[ops.MigrateOperation]:
    """Have a generated migration put each new workspace table under row-level security."""
    if "workspace_id" not in SQLModel.metadata.tables[operation.table_name].columns:
        return [operation]
    return [operation, ops.ExecuteSQLOp(f"CALL isolate_workspace_table('{operation.table_name}')")]


def render_column_type(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Write SQLModel's column types as the SQLAlchemy types that they wrap."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def is_declared_on_models(name: str | None, _kind: str, _parent_names: Any) -> bool:
    """The search indexes belong with their views, which only migrations define."""
    return not (name or "").startswith("ix_search_")


def run_migrations() -> None:
    import_domain_modules("models")
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_engine(get_driver_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(
            connection=connection,
            target_metadata=SQLModel.metadata,
            process_revision_directives=rewriter,
            include_name=is_declared_on_models,
            render_item=render_column_type,
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
