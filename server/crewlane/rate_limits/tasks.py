from datetime import timedelta

from sqlmodel import col, delete

from crewlane.core.clock import get_current_time
from crewlane.rate_limits.models import AttemptCounter
from crewlane.runtime import Runtime


async def delete_expired_attempt_counters(runtime: Runtime) -> None:
    async with runtime.begin_unscoped_transaction() as session:
        await session.exec(
            delete(AttemptCounter).where(col(AttemptCounter.expires_at) <= get_current_time())
        )


TASKS = {delete_expired_attempt_counters: timedelta(hours=1)}
