from datetime import timedelta

from sqlmodel import select

from crewlane.huddles.models import Huddle, HuddleParticipant
from crewlane.huddles.presence import build_presence_condition
from crewlane.huddles.service import remove_absent_participants
from crewlane.runtime import Runtime


async def expire_huddle_participants(runtime: Runtime) -> None:
    statement = (
        select(Huddle.workspace_id, Huddle.channel_id)
        .join(HuddleParticipant)
        .where(~build_presence_condition())
        .distinct()
    )
    async with runtime.begin_unscoped_transaction() as session:
        channels = (await session.exec(statement)).all()
    for workspace_id, channel_id in channels:
        async with runtime.begin_workspace_transaction(workspace_id) as session:
            await remove_absent_participants(
                session, workspace_id=workspace_id, channel_id=channel_id
            )


TASKS = {expire_huddle_participants: timedelta(seconds=5)}
