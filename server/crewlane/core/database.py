from typing import Any
from uuid import UUID

from sqlalchemy import URL, Connection, event, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 15
AUTONOMOUS_POOL_SIZE = 2

SET_WORKSPACE_SCOPE = text(
    "SELECT set_config('role', 'crewlane_workspace', true),"
    " set_config('crewlane.workspace_id', :workspace_id, true)"
)


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class WorkspaceScopedSession(Session):
    """A session whose transactions see the rows of one workspace."""


@event.listens_for(WorkspaceScopedSession, "after_begin")
def set_workspace_scope(session: Session, _transaction: Any, connection: Connection) -> None:
    connection.execute(SET_WORKSPACE_SCOPE, {"workspace_id": str(session.info["workspace_id"])})


def _create_engine(database_url: str, *, pool_size: int, should_ping: bool = False) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_use_lifo=True,
        pool_pre_ping=should_ping,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
    )


class Database:
    def __init__(self, database_url: str, *, pool_size: int) -> None:
        # Private because a bare connection skips `set_workspace_scope`.
        self._engine = _create_engine(database_url, pool_size=pool_size)
        # Requests that hold one connection and wait for a second would deadlock on one pool.
        # This pool is rarely used, so no readiness check notices when its connections have died.
        self._autonomous_engine = _create_engine(
            database_url, pool_size=AUTONOMOUS_POOL_SIZE, should_ping=True
        )

    def create_workspace_session(self, workspace_id: UUID) -> AsyncSession:
        return AsyncSession(
            self._engine,
            sync_session_class=WorkspaceScopedSession,
            expire_on_commit=False,
            info={"workspace_id": workspace_id},
        )

    def create_unscoped_session(self) -> AsyncSession:
        return AsyncSession(self._engine, expire_on_commit=False)

    def create_autonomous_session(self) -> AsyncSession:
        return AsyncSession(self._autonomous_engine, expire_on_commit=False)

    async def close(self) -> None:
        await self._engine.dispose()
        await self._autonomous_engine.dispose()
