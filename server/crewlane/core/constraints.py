from psycopg.errors import ExclusionViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import ApplicationError


async def flush_or_raise(session: AsyncSession, conflict_error: ApplicationError) -> None:
    """Flush, and raise `conflict_error` if a unique or exclusion constraint refuses a row."""
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation | ExclusionViolation):
            raise conflict_error from error
        raise
