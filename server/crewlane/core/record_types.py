from enum import StrEnum

from crewlane.core.permissions import Permission


class RecordType(StrEnum):
    """A kind of record that a notification, search result or chat card can open."""

    MESSAGE = "message"
    TICKET = "ticket"
    MEETING = "meeting"
    CUSTOMER = "customer"
    LEAD = "lead"
    DEAL = "deal"
    QUOTATION = "quotation"
    INVOICE = "invoice"
    INVENTORY_ITEM = "inventory_item"
    DOCUMENT = "document"


READ_PERMISSIONS = {
    RecordType.CUSTOMER: Permission.READ_SALES,
    RecordType.LEAD: Permission.READ_SALES,
    RecordType.DEAL: Permission.READ_SALES,
    RecordType.QUOTATION: Permission.READ_SALES,
    RecordType.INVOICE: Permission.READ_INVOICES,
}


def get_readable_record_types(permissions: set[Permission]) -> list[RecordType]:
    return [
        record_type
        for record_type in RecordType
        if record_type not in READ_PERMISSIONS or READ_PERMISSIONS[record_type] in permissions
    ]
