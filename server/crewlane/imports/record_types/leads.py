from collections.abc import Sequence

from sqlmodel import col

from crewlane.billing.schemas import PartyName
from crewlane.core.permissions import Permission
from crewlane.customers.schemas import OptionalName
from crewlane.events.models import EventType
from crewlane.imports.definitions import (
    Choice,
    ImportField,
    ListContext,
    RecordDefinition,
    RecordValues,
    select_fields,
)
from crewlane.imports.record_types.shared_fields import (
    COMPANY_ALIASES,
    EMAIL_FIELD,
    NAME_PARTS,
    OWNER_FIELD,
    PHONE_FIELD,
    join_name,
)
from crewlane.leads.models import Lead, LeadStage
from crewlane.leads.schemas import LeadNotes, LeadSource

STAGES = [
    Choice(LeadStage.NEW, "New", "open, not contacted, open not contacted"),
    Choice(LeadStage.CONTACTED, "Contacted", "working, working contacted, in progress, connected"),
    Choice(LeadStage.QUALIFIED, "Qualified", "sales qualified"),
    Choice(LeadStage.LOST, "Lost", "unqualified, disqualified, lost lead, closed not converted"),
]
FIELDS = [
    ImportField(
        "name",
        "Name",
        "full name, contact, lead, nom",
        PartyName,
        parts=NAME_PARTS,
        join_parts=join_name,
    ),
    ImportField("company", "Company", COMPANY_ALIASES, OptionalName, default=""),
    EMAIL_FIELD,
    PHONE_FIELD,
    ImportField(
        "source", "Source", "original source, channel, origin", LeadSource, default="Import"
    ),
    ImportField("stage", "Stage", "status", default=LeadStage.NEW, choices=STAGES),
    OWNER_FIELD,
    ImportField("notes", "Notes", "note, description, comments", LeadNotes, default=""),
]


async def insert_leads(context: ListContext, records: Sequence[RecordValues]) -> None:
    await context.insert_rows(
        Lead,
        (
            {**record, "owner_id": record["owner_id"] or context.membership.user_id}
            for record in records
        ),
    )


DEFINITION = RecordDefinition(
    table=Lead,
    fields=FIELDS,
    header_prefixes=["lead", "contact", "person"],
    key_names=["name", "company", "email", "phone"],
    is_key_unique=False,
    lookup_column=col(Lead.name),
    event_types=[EventType.LEAD_CHANGED],
    select_records=lambda context: select_fields(Lead, FIELDS, context).order_by(
        Lead.name, Lead.company
    ),
    insert_records=insert_leads,
    read_permission=Permission.READ_SALES,
    write_permission=Permission.WRITE_SALES,
    export_condition=col(Lead.converted_at).is_(None),
)
