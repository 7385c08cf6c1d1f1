from collections.abc import Sequence

from sqlmodel import col

from crewlane.billing.schemas import Address, PartyName, TaxNumber
from crewlane.core.permissions import Permission
from crewlane.customers.models import Customer, build_name_key
from crewlane.customers.schemas import OptionalName
from crewlane.events.models import EventType
from crewlane.imports.definitions import (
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
    PHONE_FIELD,
    join_name,
)

FIELDS = [
    ImportField(
        "name",
        "Customer",
        f"customer name, client, client name, {COMPANY_ALIASES}, name, display name, nom",
        PartyName,
    ),
    ImportField(
        "contact_name",
        "Contact name",
        "contact, contact person, primary contact, full name",
        OptionalName,
        default="",
        parts=NAME_PARTS,
        join_parts=join_name,
    ),
    EMAIL_FIELD,
    PHONE_FIELD,
    ImportField(
        "address",
        "Address",
        "street, street address, address 1, address line 1, adresse",
        Address,
        default="",
        parts=[
            ImportField("address_line_2", "Address line 2", "address 2, street 2"),
            ImportField("city", "City", "town"),
            ImportField("region", "Region", "state, state region, province, county"),
            ImportField("postal_code", "Postal code", "postcode, zip, zip code"),
            ImportField("country", "Country", "country region"),
        ],
        join_parts=lambda *parts: ", ".join(filter(None, parts)),
    ),
    ImportField(
        "tax_number", "Tax number", "tax id, vat, vat number, vat id", TaxNumber, default=""
    ),
]


async def insert_customers(context: ListContext, records: Sequence[RecordValues]) -> None:
    await context.insert_rows(
        Customer, ({**record, "name_key": build_name_key(record["name"])} for record in records)
    )


DEFINITION = RecordDefinition(
    table=Customer,
    fields=FIELDS,
    header_prefixes=["customer", "company", "organization", "billing", "contact"],
    key_names=["name"],
    is_key_unique=True,
    lookup_column=col(Customer.name_key),
    event_types=[EventType.CUSTOMER_CHANGED],
    select_records=lambda context: select_fields(Customer, FIELDS, context).order_by(
        Customer.name_key
    ),
    insert_records=insert_customers,
    read_permission=Permission.READ_SALES,
    write_permission=Permission.WRITE_SALES,
)
