"""The steps of a sale, as the demo company's salespeople take them."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.lines import Line
from crewlane.core.clock import get_current_time, get_today
from crewlane.deals.models import Deal, DealStage
from crewlane.deals.schemas import DealCreate
from crewlane.deals.service import create_deal
from crewlane.inventory.models import InventoryItem
from crewlane.invoices.models import Invoice, PaymentMethod
from crewlane.payments.schemas import PaymentCreate
from crewlane.payments.service import record_payment
from crewlane.quotations.models import Quotation
from crewlane.quotations.schemas import QuotationCreate
from crewlane.quotations.sending import send_quotation
from crewlane.quotations.service import create_quotation
from crewlane.workspaces.models import Membership
from dev.demo.company import DEMO_TIME_ZONE, DemoCompany

TAX_PERCENTAGE = Decimal(11)
TERMS = "Delivery within three weeks. Payment is due 30 days after the invoice date."


def get_future_date(day_count: int) -> date:
    return get_today(DEMO_TIME_ZONE) + timedelta(days=day_count)


@dataclass(frozen=True)
class SalesFactory:
    company: DemoCompany
    customer_ids: dict[str, UUID]
    items_by_sku: dict[str, InventoryItem]

    def act_as(
        self, login: str, *, days_ago: int
    ) -> AbstractAsyncContextManager[tuple[AsyncSession, Membership]]:
        return self.company.act_as(login, at=get_current_time() - timedelta(days=days_ago))

    def build_lines(self, quantities: dict[str, int], *, is_stock_linked: bool) -> list[Line]:
        items = [self.items_by_sku[sku] for sku in quantities]
        return [
            Line(
                item_id=item.id if is_stock_linked else None,
                description=item.name,
                quantity=Decimal(quantities[item.sku]),
                unit_price=item.sale_price or Decimal(0),
                tax_pct=TAX_PERCENTAGE,
            )
            for item in items
        ]

    async def add_deal(
        self,
        customer: str,
        title: str,
        value: Decimal,
        stage: DealStage,
        *,
        owner: str,
        days_ago: int,
    ) -> Deal:
        request = DealCreate(
            customer_id=self.customer_ids[customer], title=title, value=value, stage=stage
        )
        async with self.act_as(owner, days_ago=days_ago) as (session, membership):
            return await create_deal(session, membership=membership, request=request)

    async def add_quotation(self, deal: Deal, lines: list[Line], *, days_ago: int) -> Quotation:
        async with self.act_as("elena", days_ago=days_ago) as (session, membership):
            request = QuotationCreate(
                deal_id=deal.id, lines=lines, valid_until=get_future_date(30), terms=TERMS
            )
            return await create_quotation(session, membership=membership, request=request)

    async def add_sent_quotation(
        self, deal: Deal, lines: list[Line], *, days_ago: int
    ) -> Quotation:
        quotation = await self.add_quotation(deal, lines, days_ago=days_ago)
        async with self.act_as("elena", days_ago=days_ago) as (session, membership):
            return await send_quotation(session, membership=membership, quotation_id=quotation.id)

    async def add_payment(
        self,
        invoice: Invoice,
        amount: Decimal,
        *,
        days_ago: int,
        method: PaymentMethod = PaymentMethod.TRANSFER,
    ) -> None:
        reference = f"{'PL' if method == PaymentMethod.LINK else 'TR'}-{20945 - days_ago}"
        async with self.act_as("elena", days_ago=days_ago) as (session, membership):
            request = PaymentCreate(
                client_id=uuid4(),
                amount=amount,
                paid_at=get_current_time(),
                method=method,
                external_ref=reference,
            )
            await record_payment(
                session, membership=membership, invoice_id=invoice.id, request=request
            )
