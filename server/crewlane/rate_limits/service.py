"""Attempt limits, counted in PostgreSQL so that they hold across processes and without Redis."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from math import ceil

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from crewlane.core.clock import get_current_time
from crewlane.core.errors import RateLimitedError
from crewlane.rate_limits.models import AttemptCounter
from crewlane.runtime import Runtime


@dataclass(frozen=True)
class AttemptLimit:
    name: str
    max_attempts: int
    window: timedelta


async def count_attempt(runtime: Runtime, limit: AttemptLimit, *, subject: object) -> None:
    """Count one attempt by `subject`, and raise `RateLimitedError` past `limit`.

    The count commits by itself, so it survives the rollback of the refused request.
    """
    now = get_current_time()
    is_expired = col(AttemptCounter.expires_at) <= now
    statement = (
        insert(AttemptCounter)
        .values(key=_get_key(limit, subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=AttemptCounter.expires_at
                ),
            },
        )
        .returning(col(AttemptCounter.attempt_count), col(AttemptCounter.expires_at))
    )
    async with runtime.begin_autonomous_transaction() as session:
        attempt_count, expires_at = (await session.exec(statement)).one()
    if attempt_count > limit.max_attempts:
        retry_after_seconds = ceil((expires_at - now).total_seconds())
        raise RateLimitedError(limit_name=limit.name, retry_after_seconds=retry_after_seconds)


@asynccontextmanager
async def limit_failures(
    runtime: Runtime, subjects_by_limit: Mapping[AttemptLimit, object]
) -> AsyncIterator[None]:
    """Count the block as an attempt unless it succeeds.

    It is counted beforehand, so that parallel guesses cannot pass the limit.
    """
    for limit, subject in subjects_by_limit.items():
        await count_attempt(runtime, limit, subject=subject)
    yield
    for limit, subject in subjects_by_limit.items():
        async with runtime.begin_autonomous_transaction() as session:
            await session.exec(
                update(AttemptCounter)
                .where(col(AttemptCounter.key) == _get_key(limit, subject))
                .values(attempt_count=AttemptCounter.attempt_count - 1)
            )


def _get_key(limit: AttemptLimit, subject: object) -> str:
    # Hashed because a subject can be an email address or a link token.
    return f"{limit.name}:{sha256(str(subject).encode()).hexdigest()}"
