from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func
from sqlmodel.sql.expression import Select

from crewlane.billing.schemas import PartyName
from crewlane.core.clock import get_today
from crewlane.core.money import ZERO_AMOUNT, Money
from crewlane.core.permissions import Permission
from crewlane.core.schemas import CalendarDate
from crewlane.customers.models import Customer, build_name_key
from crewlane.deals.models import OPEN_DEAL_STAGES, Deal, DealStage
from crewlane.deals.schemas import DealTitle, DealUpdate
from crewlane.events.models import EventType
from crewlane.imports.cells import DATE_PARSERS, NUMBER_PARSERS, normalize_label
from crewlane.imports.definitions import (
    Choice,
    ImportField,
    ListContext,
    RecordDefinition,
    RecordValues,
    select_fields,
)
from crewlane.imports.record_types.shared_fields import COMPANY_ALIASES, OWNER_FIELD

STAGES = [
    Choice(DealStage.PROSPECT, "Prospect", "prospecting, new, open, qualification, qualified"),
    Choice(DealStage.PROPOSAL, "Proposal", "proposal made, proposal price quote, proposition"),
    Choice(DealStage.NEGOTIATION, "Negotiation", "negotiation review, contract sent"),
    Choice(DealStage.WON, "Won", "closed won"),
    Choice(DealStage.LOST, "Lost", "closed lost"),
]


def choose_stage(stage: str, status: str) -> str:
    """Some tools keep a closed deal in its last stage, and mark it won or lost beside that."""
    return status if normalize_label(status).endswith(("won", "lost")) else stage or status


FIELDS = [
    ImportField("title", "Title", "name, deal, opportunity", DealTitle),
    ImportField(
        "customer_name", "Customer", f"customer name, client, {COMPANY_ALIASES}", PartyName
    ),
    ImportField(
        "value",
        "Value",
        "amount, estimated value, expected revenue, revenue, total",
        Money,
        default=ZERO_AMOUNT,
        parsers=NUMBER_PARSERS,
    ),
    ImportField(
        "stage",
        "Stage",
        "stage name, pipeline stage",
        default=DealStage.PROSPECT,
        choices=STAGES,
        parts=[ImportField("status", "Won or lost", "status, outcome")],
        join_parts=choose_stage,
    ),
    ImportField(
        "close_date",
        "Close date",
        "closing date, closed on, closed at, expected close, expected close date, expected closing",
        CalendarDate,
        default=None,
        parsers=DATE_PARSERS,
    ),
    ImportField(
        "follow_up_date",
        "Follow-up date",
        "follow up, next activity date",
        CalendarDate,
        default=None,
        parsers=DATE_PARSERS,
    ),
    ImportField(
        "loss_reason",
        "Loss reason",
        "lost reason, closed lost reason",
        DealUpdate.model_fields["loss_reason"].rebuild_annotation(),
        default="",
    ),
    OWNER_FIELD,
]


def select_deals(context: ListContext) -> Select[*tuple[Any, ...]]:
    close_date = func.coalesce(context.build_local_date(Deal.closed_at), Deal.expected_close_date)
    return select_fields(Deal, FIELDS, context, close_date=close_date).order_by(
        Deal.customer_name, Deal.title
    )


async def insert_deals(context: ListContext, records: Sequence[RecordValues]) -> None:
    customer_ids = await _get_or_create_customers(
        context, [record["customer_name"] for record in records]
    )
    today = get_today(context.time_zone)

    def build_row(close_date: date | None, **record: Any) -> RecordValues:
        is_open = record["stage"] in OPEN_DEAL_STAGES
        return {
            **record,
            "customer_id": customer_ids[build_name_key(record["customer_name"])],
            "owner_id": record["owner_id"] or context.membership.user_id,
            "expected_close_date": close_date if is_open else None,
            "closed_at": None if is_open else context.get_past_instant(close_date),
            # Otherwise each past date in the file would send a notification.
            "is_follow_up_notified": (record["follow_up_date"] or today) < today,
        }

    await context.insert_rows(Deal, (build_row(**record) for record in records))


async def _get_or_create_customers(context: ListContext, names: Sequence[str]) -> dict[str, UUID]:
    names_by_key = {build_name_key(name): name for name in reversed(names)}
    rows = [
        {"workspace_id": context.workspace_id, "name": name, "name_key": key}
        for key, name in names_by_key.items()
    ]
    # The update changes nothing. It makes RETURNING include the customers that exist.
    statement = (
        insert(Customer)
        .on_conflict_do_update(
            index_elements=["workspace_id", "name_key"], set_={"name": Customer.name}
        )
        .returning(col(Customer.name_key), col(Customer.id))
    )
    result = await (await context.session.connection()).execute(statement, rows)
    return {row.name_key: row.id for row in result}


DEFINITION = RecordDefinition(
    table=Deal,
    fields=FIELDS,
    header_prefixes=["deal", "dealdeal", "opportunity"],
    key_names=["title", "customer_name", "value"],
    is_key_unique=False,
    lookup_column=col(Deal.title),
    event_types=[EventType.DEAL_CHANGED, EventType.CUSTOMER_CHANGED],
    select_records=select_deals,
    insert_records=insert_deals,
    read_permission=Permission.READ_SALES,
    write_permission=Permission.WRITE_SALES,
)
