from enum import StrEnum


class ExportRecordType(StrEnum):
    CUSTOMER = "customer"
    LEAD = "lead"
    DEAL = "deal"
    INVENTORY_ITEM = "inventory_item"
    TICKET = "ticket"
    INVOICE = "invoice"
    PAYMENT = "payment"
