from dataclasses import dataclass
from datetime import datetime, timedelta
from io import BytesIO
from uuid import UUID

from fpdf import FPDF
from sqlmodel import select

from crewlane.chat.channels import create_channel, open_direct_conversation
from crewlane.chat.models import Message
from crewlane.chat.posting import MessageContent, post_message
from crewlane.chat.reactions import add_reaction
from crewlane.chat.read_states import mark_channel_read
from crewlane.chat.schemas import ChannelCreate
from crewlane.core.clock import get_current_time
from crewlane.core.record_types import RecordType
from crewlane.files.models import FileAsset
from crewlane.files.service import store_file
from crewlane.invoices.models import Invoice
from crewlane.quotations.models import Quotation
from crewlane.tickets.models import Ticket
from dev.demo.board import FEATURED_TITLE
from dev.demo.company import DemoCompany

# Ages in this module are in minutes.
HOUR = 60
DAY = 24 * HOUR
CHANNEL_AGE = 60 * DAY


@dataclass(frozen=True)
class DemoChannel:
    company: DemoCompany
    id: UUID

    async def post_text(
        self,
        age: int,
        login: str,
        text: str,
        *,
        file: FileAsset | None = None,
        card: tuple[RecordType, UUID] | None = None,
        thread: Message | None = None,
    ) -> Message:
        """In `text`, `{maya}` mentions that login."""
        mentions = {name: f"<@{user_id}>" for name, user_id in self.company.user_ids.items()}
        card_type, card_id = card or (None, None)
        content = MessageContent(
            body=text.format(**mentions),
            files=[file] if file else [],
            card_type=card_type,
            card_id=card_id,
            thread_id=thread.id if thread else None,
        )
        async with self.company.act_as(login, at=_get_past_time(age)) as (session, membership):
            return await post_message(
                session, membership=membership, channel_id=self.id, content=content
            )

    async def add_reactions(self, message: Message, emoji: str, *logins: str) -> None:
        for login in logins:
            async with self.company.act_as(login) as (session, membership):
                await add_reaction(
                    session, membership=membership, message_id=message.id, emoji=emoji
                )

    async def mark_read_by_admin(self, message: Message) -> None:
        async with self.company.act_as("maya") as (session, membership):
            await mark_channel_read(
                session, membership=membership, channel_id=self.id, last_read_number=message.number
            )


async def seed_chat(company: DemoCompany) -> None:
    await _seed_product_channel(company)
    await _seed_sales_channels(company)
    await _seed_other_channels(company)
    await _seed_direct_conversation(company)


async def _seed_product_channel(company: DemoCompany) -> None:
    async with company.act_as("priya", at=_get_past_time(29)) as (session, membership):
        ticket = (await session.exec(select(Ticket).where(Ticket.title == FEATURED_TITLE))).one()
        report = await store_file(
            session,
            storage=company.runtime.services.file_storage,
            workspace_id=company.workspace_id,
            uploaded_by=membership.user_id,
            name="Pairing test report.pdf",
            content=_build_report(),
        )
    channel = await _create_channel(company, "product", "The controller app and lamp firmware")
    await channel.post_text(DAY + 12, "sam", "Build `212` is out to the beta group.")
    await channel.post_text(
        DAY, "maya", "Firmware 2.4 is on the test bench. Can we run pairing before standup?"
    )
    await channel.post_text(30, "priya", "Results are in: *46 of 48* passed.")
    results = await channel.post_text(29, "priya", "Both failures were on weak Wi-Fi.", file=report)
    await channel.add_reactions(results, "👍", "maya", "jonas", "sam", "noor")
    await channel.add_reactions(results, "🎉", "sam", "elena")
    await channel.add_reactions(results, "👀", "jonas")
    cause = await channel.post_text(15, "jonas", f"{{maya}} I found the cause: CTL-{ticket.number}")
    await channel.post_text(12, "priya", "That matches both failures.", thread=cause)
    await channel.post_text(9, "sam", "Can the fix go into this cycle?", thread=cause)
    await channel.post_text(
        7, "priya", "Yes. Notes: https://wiki.halden.example/pairing", thread=cause
    )
    await channel.mark_read_by_admin(cause)


async def _seed_sales_channels(company: DemoCompany) -> None:
    async with company.act_as("elena") as (session, _):
        quotation = (
            await session.exec(select(Quotation).where(Quotation.number == "Q-0042"))
        ).one()
        invoice = (await session.exec(select(Invoice).where(Invoice.number == "INV-0118"))).one()
    sales = await _create_channel(company, "sales", "Leads, deals and quotes")
    last_read = await sales.post_text(
        3 * HOUR, "tomas", "The site visit went well.", card=(RecordType.DEAL, quotation.deal_id)
    )
    await sales.post_text(10, "elena", "Alder & Finch want brass, 24 units")
    await sales.post_text(8, "tomas", "{maya} can we hold the price until Friday?")
    await sales.post_text(
        3, "elena", "{maya} quote is ready", card=(RecordType.QUOTATION, quotation.id)
    )
    await sales.mark_read_by_admin(last_read)

    finance = await _create_channel(company, "finance", "Invoices and payments", "elena")
    await finance.mark_read_by_admin(
        await finance.post_text(
            4 * DAY, "elena", "Marlow Coffee paid $1,200.00", card=(RecordType.INVOICE, invoice.id)
        )
    )


async def _seed_other_channels(company: DemoCompany) -> None:
    async with company.act_as("maya") as (session, _):
        files = {file.name: file for file in await session.exec(select(FileAsset))}
    warehouse = await _create_channel(company, "warehouse", "Stock and deliveries")
    await warehouse.post_text(DAY, "tomas", "Stock is set aside for Alder")
    await warehouse.post_text(21, "tomas", "LED drivers land on Friday")

    leadership = await _create_channel(company, "leadership", "Plans and numbers", "elena", "sam")
    await leadership.post_text(47, "elena", "", file=files["Q2 forecast.xlsx"])

    general = await _create_channel(company, "general", "News for everyone")
    await general.mark_read_by_admin(
        await general.post_text(86, "sam", "Welcome to the team, {noor}!")
    )

    design = await _create_channel(company, "design", "Finishes, fittings and layouts")
    await design.post_text(
        DAY + HOUR,
        "priya",
        "Brass or black for the lobby?",
        file=files["Alder lobby, north wall.jpg"],
    )
    await design.mark_read_by_admin(
        await design.post_text(DAY, "maya", "The brass finish gets my vote")
    )


async def _seed_direct_conversation(company: DemoCompany) -> None:
    async with company.act_as("priya", at=_get_past_time(CHANNEL_AGE)) as (session, membership):
        channel_id = await open_direct_conversation(
            session, membership=membership, user_ids=[company.user_ids["maya"]]
        )
    channel = DemoChannel(company, channel_id)
    await channel.post_text(2 * DAY + 5, "priya", "Could we move our catch-up to the afternoon?")
    await channel.mark_read_by_admin(await channel.post_text(2 * DAY, "maya", "Sure, 15:00 works"))


async def _create_channel(
    company: DemoCompany, name: str, topic: str, *private_logins: str
) -> DemoChannel:
    request = ChannelCreate(
        name=name,
        topic=topic,
        is_private=bool(private_logins),
        member_ids=[company.user_ids[login] for login in private_logins],
    )
    async with company.act_as("maya", at=_get_past_time(CHANNEL_AGE)) as (session, membership):
        channel = await create_channel(session, membership=membership, request=request)
    return DemoChannel(company, channel.id)


def _get_past_time(age: int) -> datetime:
    return get_current_time() - timedelta(minutes=age)


def _build_report() -> BytesIO:
    pdf = FPDF()
    pdf.add_page()
    pdf.set_font("Helvetica", size=16)
    pdf.cell(text="Pairing test report: 46 of 48 passed")
    return BytesIO(pdf.output())
