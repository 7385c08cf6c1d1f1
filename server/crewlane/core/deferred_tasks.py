"""Worker tasks that a transaction requests. They are enqueued only if it commits."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession


@dataclass(frozen=True)
class DeferredTask:
    name: str
    ids: tuple[UUID, ...]


def defer_task(session: AsyncSession, name: str, *ids: UUID) -> None:
    """Have the worker call the task function `name` with `ids` after the commit."""
    get_deferred_tasks(session).append(DeferredTask(name, ids))


def get_deferred_tasks(session: AsyncSession) -> list[DeferredTask]:
    tasks: list[DeferredTask] = session.info.setdefault("deferred_tasks", [])
    return tasks
