from contextlib import aclosing
from dataclasses import replace

from sqlmodel import delete, select, update

from crewlane.accounts.models import User
from crewlane.core.discovery import import_domain_modules
from crewlane.core.settings import Settings
from crewlane.mail.models import OutgoingMail
from crewlane.notifications.models import Notification
from crewlane.runtime import Runtime
from dev.app import create_dev_services
from dev.demo.board import seed_board
from dev.demo.chat import seed_chat
from dev.demo.company import create_demo_company
from dev.demo.digest import seed_digest
from dev.demo.documents import seed_documents
from dev.demo.inventory import seed_inventory
from dev.demo.meetings import seed_meetings
from dev.demo.sales import seed_sales
from dev.fakes import InMemoryTaskQueue

# A later area can refer to the records of an earlier one.
SEED_FUNCTIONS = [seed_inventory, seed_board, seed_sales, seed_documents, seed_chat, seed_meetings]


async def seed_if_empty(settings: Settings) -> None:
    import_domain_modules("models")
    services = replace(create_dev_services(settings), task_queue=InMemoryTaskQueue())
    async with aclosing(Runtime(settings, services)) as runtime:
        async with runtime.begin_unscoped_transaction() as session:
            if (await session.exec(select(User.id).limit(1))).first() is not None:
                return
        company = await create_demo_company(runtime)
        for seed_area in SEED_FUNCTIONS:
            await seed_area(company)
        # The worker would otherwise mail the company's whole history.
        async with runtime.begin_unscoped_transaction() as session:
            await session.exec(delete(OutgoingMail))
            await session.exec(update(Notification).values(mail_due_at=None))
        await seed_digest(company)
