from sqlmodel import select

from crewlane.notifications.digest import queue_digest
from crewlane.notifications.models import Notification
from dev.demo.company import DemoCompany


async def seed_digest(company: DemoCompany) -> None:
    """Mail Maya her unread notifications, so that the dev mailbox has a digest."""
    async with company.act_as("maya") as (session, membership):
        await queue_digest(
            session,
            settings=company.runtime.settings,
            membership=membership,
            notification_ids=(await session.exec(select(Notification.id))).all(),
        )
