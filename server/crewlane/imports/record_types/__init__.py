from crewlane.imports.record_types import customers, deals, inventory_items, leads, tickets
from crewlane.imports.schemas import ImportRecordType

RECORD_DEFINITIONS = {
    ImportRecordType.CUSTOMER: customers.DEFINITION,
    ImportRecordType.LEAD: leads.DEFINITION,
    ImportRecordType.DEAL: deals.DEFINITION,
    ImportRecordType.INVENTORY_ITEM: inventory_items.DEFINITION,
    ImportRecordType.TICKET: tickets.DEFINITION,
}
