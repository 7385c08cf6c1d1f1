from contextlib import aclosing
from dataclasses import replace
from importlib import import_module
from importlib.util import find_spec

from sqlmodel import delete, select

from crewlane.accounts.models import User
from crewlane.core.discovery import import_domain_modules
from crewlane.core.settings import Settings
from crewlane.mail.models import OutgoingMail
from crewlane.runtime import Runtime
from dev.app import create_dev_services
from dev.demo.company import create_demo_company
from dev.fakes import InMemoryTaskQueue

# A later area can refer to the records of an earlier one.
AREAS = ["inventory", "board", "sales", "documents", "chat", "meetings"]


async def seed_if_empty(settings: Settings) -> None:
    import_domain_modules("models")
    services = replace(create_dev_services(settings), task_queue=InMemoryTaskQueue())
    async with aclosing(Runtime(settings, services)) as runtime:
        async with runtime.begin_unscoped_transaction() as session:
            if (await session.exec(select(User.id).limit(1))).first() is not None:
                return
        company = await create_demo_company(runtime)
        for area in AREAS:
            if find_spec(f"dev.demo.{area}"):
                await getattr(import_module(f"dev.demo.{area}"), f"seed_{area}")(company)
        async with runtime.begin_unscoped_transaction() as session:
            await session.exec(delete(OutgoingMail))
