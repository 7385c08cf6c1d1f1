"""Loading, inserting and deleting one `WorkspaceRecord`."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import ConflictError, NotFoundError
from crewlane.core.models import WorkspaceRecord

RecordT = TypeVar("RecordT", bound=WorkspaceRecord)


async def get_record(
    session: AsyncSession,
    model: type[RecordT],
    *,
    workspace_id: UUID,
    record_id: UUID,
    for_update: bool = False,
) -> RecordT:
    """With `for_update`, reload the row under FOR NO KEY UPDATE."""
    statement = select(model).where(model.workspace_id == workspace_id, model.id == record_id)
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    record = (await session.exec(statement)).first()
    if record is None:
        raise NotFoundError(
            f"{model.__name__} id={record_id} is not in workspace_id={workspace_id}"
        )
    return record


async def insert_record_once(session: AsyncSession, record: RecordT) -> RecordT:
    """Insert `record` unless its id exists, and return the stored row."""
    model = type(record)
    statement = (
        insert(model)
        .values(dict(record))
        .on_conflict_do_nothing(index_elements=["workspace_id", "id"])
        .returning(model)
    )
    return await session.scalar(statement) or await get_record(
        session, model, workspace_id=record.workspace_id, record_id=record.id
    )


async def delete_unreferenced_record(
    session: AsyncSession, record: WorkspaceRecord, *, error_class: type[ConflictError]
) -> None:
    """Delete `record`, or raise `error_class` if a foreign key refers to it."""
    detail = f"{type(record).__name__} id={record.id} is referenced"
    await session.delete(record)
    try:
        await session.flush()
    except IntegrityError as error:
        raise error_class(detail) from error
