from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import select

from crewlane.billing.lines import Line
from crewlane.billing.models import BillingDocumentKind, NumberCounter
from crewlane.billing.schemas import BillingProfileUpdate
from crewlane.billing.service import update_billing_profile
from crewlane.core.clock import get_current_time
from crewlane.core.money import calculate_totals, round_to_cents
from crewlane.customers.schemas import CustomerCreate
from crewlane.customers.service import create_customer
from crewlane.deals.models import Deal, DealStage
from crewlane.deals.notes import create_note
from crewlane.deals.schemas import DealNoteCreate, DealUpdate
from crewlane.deals.service import update_deal
from crewlane.inventory.models import InventoryItem
from crewlane.invoices.conversion import convert_quotation
from crewlane.invoices.models import PaymentMethod
from crewlane.invoices.schemas import InvoiceCreate
from crewlane.invoices.service import create_invoice, issue_invoice
from crewlane.invoices.tasks import notify_overdue_invoices
from crewlane.leads.schemas import LeadCreate
from crewlane.leads.service import create_lead
from crewlane.signing.audit import SigningDevice
from crewlane.signing.models import SignatureMethod, SigningRequest
from crewlane.signing.schemas import SignatureCreate
from crewlane.signing_links.responses import decline_request, sign_request
from dev.demo.company import DemoCompany
from dev.demo.sales_data import (
    CUSTOMERS,
    DEAL_NOTES,
    LEADS,
    LOST_DEALS,
    OPEN_DEALS,
    WON_DEALS,
    WonDeal,
)
from dev.demo.sales_factory import TAX_PERCENTAGE, SalesFactory, get_future_date

BILLING_PROFILE = BillingProfileUpdate(
    legal_name="Halden Lighting",
    address="18 Tannery Row\nPortland, ME 04102",
    tax_number="00-4471902",
    payment_instructions="Transfer to Example Bank\nRouting 000000000 · Account 0004471902",
    checkout_url="https://pay.halden.example",
    logo_file_id=None,
)
LAST_NUMBERS = {BillingDocumentKind.QUOTATION: 36, BillingDocumentKind.INVOICE: 102}
DAYS_UNTIL_PAYMENT = 22
PARTLY_PAID_SALE_DAYS_AGO = 16


async def seed_sales(company: DemoCompany) -> None:
    factory = await _create_factory(company)
    # In date order, so that the invoice numbers follow the dates.
    await _seed_won_deals(
        factory, [deal for deal in WON_DEALS if deal[0] > PARTLY_PAID_SALE_DAYS_AGO]
    )
    await _seed_partly_paid_sale(factory)
    await _seed_won_deals(
        factory, [deal for deal in WON_DEALS if deal[0] < PARTLY_PAID_SALE_DAYS_AGO]
    )
    await _seed_lost_deals(factory)
    await _seed_signed_quotation(factory)
    await _seed_open_deals(factory)
    await _seed_leads(factory)
    await notify_overdue_invoices(company.runtime)


async def _create_factory(company: DemoCompany) -> SalesFactory:
    customer_ids: dict[str, UUID] = {}
    async with company.act_as("maya", at=get_current_time() - timedelta(days=500)) as (
        session,
        membership,
    ):
        await update_billing_profile(session, membership=membership, request=BILLING_PROFILE)
        session.add_all(
            NumberCounter(workspace_id=company.workspace_id, kind=kind, last_number=number)
            for kind, number in LAST_NUMBERS.items()
        )
        for key, (name, contact_name, address) in CUSTOMERS.items():
            request = CustomerCreate(
                name=name,
                contact_name=contact_name,
                email=_build_email(contact_name, key),
                phone=f"+1 207 555 01{len(customer_ids):02}",
                address=address,
            )
            customer_ids[key] = (
                await create_customer(session, membership=membership, request=request)
            ).id
        items = await session.exec(select(InventoryItem))
        return SalesFactory(company, customer_ids, {item.sku: item for item in items})


async def _seed_won_deals(factory: SalesFactory, won_deals: list[WonDeal]) -> None:
    for days_ago, customer, title, quantities, paid_share in won_deals:
        owner = "elena" if days_ago % 2 else "tomas"
        lines = factory.build_lines(quantities, is_stock_linked=False)
        deal = await factory.add_deal(
            customer,
            title,
            calculate_totals(lines).total,
            DealStage.WON,
            owner=owner,
            days_ago=days_ago,
        )
        async with factory.act_as(owner, days_ago=days_ago) as (session, membership):
            request = InvoiceCreate(
                customer_id=deal.customer_id,
                lines=lines,
                issue_date=get_future_date(0),
                due_date=get_future_date(30),
            )
            invoice = await create_invoice(session, membership=membership, request=request)
            await issue_invoice(session, membership=membership, invoice_id=invoice.id)
        if amount := round_to_cents(invoice.total * Decimal(paid_share)):
            await factory.add_payment(
                invoice, amount, days_ago=max(days_ago - DAYS_UNTIL_PAYMENT, 1)
            )


async def _seed_partly_paid_sale(factory: SalesFactory) -> None:
    days_ago = PARTLY_PAID_SALE_DAYS_AGO
    lines = factory.build_lines({"FX-2210": 40, "EL-0310": 4}, is_stock_linked=False)
    deal = await factory.add_deal(
        "marlow",
        "Roastery floor",
        calculate_totals(lines).total,
        DealStage.WON,
        owner="elena",
        days_ago=days_ago,
    )
    quotation = await factory.add_quotation(deal, lines, days_ago=days_ago)
    async with factory.act_as("elena", days_ago=days_ago) as (session, membership):
        invoice = await convert_quotation(session, membership=membership, quotation_id=quotation.id)
        await issue_invoice(session, membership=membership, invoice_id=invoice.id)
    await factory.add_payment(invoice, Decimal(2000), days_ago=14)
    await factory.add_payment(invoice, Decimal(1200), days_ago=5, method=PaymentMethod.LINK)


async def _seed_lost_deals(factory: SalesFactory) -> None:
    for days_ago, customer, title, value, reason in LOST_DEALS:
        deal = await factory.add_deal(
            customer, title, Decimal(value), DealStage.LOST, owner="tomas", days_ago=days_ago
        )
        async with factory.act_as("tomas", days_ago=days_ago) as (session, membership):
            await update_deal(
                session,
                membership=membership,
                deal_id=deal.id,
                request=DealUpdate(loss_reason=reason),
            )


async def _seed_signed_quotation(factory: SalesFactory) -> None:
    lines = factory.build_lines({"FX-3105": 48, "EL-0522": 12}, is_stock_linked=True)
    deal = await factory.add_deal(
        "saltwater",
        "Terrace lighting",
        calculate_totals(lines).total,
        DealStage.PROPOSAL,
        owner="maya",
        days_ago=9,
    )
    quotation = await factory.add_sent_quotation(deal, lines, days_ago=8)
    async with factory.act_as("elena", days_ago=1) as (session, membership):
        signing_request = (
            await session.exec(select(SigningRequest).filter_by(subject_id=quotation.id))
        ).one()
        await sign_request(
            session,
            storage=factory.company.runtime.services.file_storage,
            workspace=membership.workspace,
            signing_request=signing_request,
            submission=SignatureCreate(
                signer_name="Marisol Vega",
                doc_hash=signing_request.doc_hash,
                method=SignatureMethod.TYPED,
            ),
            device=SigningDevice("127.0.0.1"),
        )


async def _seed_open_deals(factory: SalesFactory) -> None:
    deals = {
        customer: await factory.add_deal(
            customer, title, Decimal(value), stage, owner=owner, days_ago=7
        )
        for customer, title, value, stage, owner in OPEN_DEALS
    }
    await _seed_declined_quotation(factory, deals["saltwater"])
    for customer, quantities in [
        ("orchard", {"FX-2210": 100, "MT-0200": 42}),
        ("kestrel", {"FX-4120": 104, "EL-0310": 12}),
    ]:
        await factory.add_sent_quotation(
            deals[customer], factory.build_lines(quantities, is_stock_linked=True), days_ago=3
        )
    setup_line = Line(
        description="On-site setup",
        quantity=Decimal(3),
        unit_price=Decimal(100),
        tax_pct=TAX_PERCENTAGE,
    )
    lines = [*factory.build_lines({"FX-1042": 24, "EL-0310": 6}, is_stock_linked=True), setup_line]
    await factory.add_quotation(deals["alder"], lines, days_ago=1)
    for login, days_ago, body in DEAL_NOTES:
        async with factory.act_as(login, days_ago=days_ago) as (session, membership):
            await create_note(
                session,
                membership=membership,
                deal_id=deals["alder"].id,
                request=DealNoteCreate(client_id=uuid4(), body=body),
            )
    async with factory.act_as("maya", days_ago=0) as (session, membership):
        for index, deal in enumerate(reversed(deals.values())):
            dates = DealUpdate(
                expected_close_date=get_future_date(14 + 5 * index),
                follow_up_date=get_future_date(1 + 2 * index),
            )
            await update_deal(session, membership=membership, deal_id=deal.id, request=dates)


async def _seed_declined_quotation(factory: SalesFactory, deal: Deal) -> None:
    quotation = await factory.add_sent_quotation(
        deal, factory.build_lines({"FX-1042": 45}, is_stock_linked=True), days_ago=6
    )
    async with factory.act_as("elena", days_ago=2) as (session, membership):
        signing_request = (
            await session.exec(select(SigningRequest).filter_by(subject_id=quotation.id))
        ).one()
        await decline_request(
            session,
            workspace=membership.workspace,
            signing_request=signing_request,
            reason="Could you quote 30 pendants instead of 45?",
        )


async def _seed_leads(factory: SalesFactory) -> None:
    for index, (name, company_name, source, stage, owner) in enumerate(LEADS):
        request = LeadCreate(
            name=name,
            company=company_name,
            email=_build_email(name, company_name),
            phone=f"+1 617 555 01{index:02}",
            source=source,
            stage=stage,
        )
        async with factory.act_as(owner, days_ago=2 * index + 1) as (session, membership):
            await create_lead(session, membership=membership, request=request)


def _build_email(person_name: str, company_name: str) -> str:
    return f"{person_name.split()[0]}@{company_name.split()[0]}.example"
