from datetime import timedelta

from sqlmodel import col, delete

from crewlane.core.clock import get_current_time
from crewlane.events.models import Event
from crewlane.runtime import Runtime

EVENT_RETENTION = timedelta(days=2)


async def delete_old_events(runtime: Runtime) -> None:
    cutoff = get_current_time() - EVENT_RETENTION
    async with runtime.begin_unscoped_transaction() as session:
        await session.exec(delete(Event).where(col(Event.created_at) < cutoff))


TASKS = {delete_old_events: timedelta(hours=1)}
