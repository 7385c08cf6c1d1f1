from datetime import timedelta
from uuid import UUID

from sqlmodel import col, not_, select

from crewlane.core.clock import get_current_time, get_today
from crewlane.core.record_types import RecordType
from crewlane.deals.models import Deal
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.runtime import Runtime
from crewlane.workspaces.models import Workspace

_IS_FOLLOW_UP_PENDING = col(Deal.closed_at).is_(None) & not_(Deal.is_follow_up_notified)


async def notify_due_follow_ups(runtime: Runtime) -> None:
    latest_local_date = get_current_time().date() + timedelta(days=1)
    workspace_ids = select(Deal.workspace_id).where(
        _IS_FOLLOW_UP_PENDING, col(Deal.follow_up_date) <= latest_local_date
    )
    statement = select(Workspace.id, Workspace.time_zone).where(
        col(Workspace.id).in_(workspace_ids), col(Workspace.deleted_at).is_(None)
    )
    async with runtime.begin_unscoped_transaction() as session:
        workspaces = (await session.exec(statement)).all()
    for workspace_id, time_zone in workspaces:
        await _notify_owners(runtime, workspace_id=workspace_id, time_zone=time_zone)


async def _notify_owners(runtime: Runtime, *, workspace_id: UUID, time_zone: str) -> None:
    statement = (
        select(Deal)
        .where(
            Deal.workspace_id == workspace_id,
            _IS_FOLLOW_UP_PENDING,
            col(Deal.follow_up_date) <= get_today(time_zone),
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with runtime.begin_workspace_transaction(workspace_id) as session:
        for deal in (await session.exec(statement)).all():
            deal.is_follow_up_notified = True
            await create_notification(
                session,
                NotificationKind.FOLLOW_UP_DUE,
                workspace_id=workspace_id,
                recipient_ids=[deal.owner_id],
                title=f"Follow up with {deal.customer_name}",
                body=deal.title,
                record_type=RecordType.DEAL,
                record_id=deal.id,
            )


TASKS = {notify_due_follow_ups: timedelta(minutes=15)}
