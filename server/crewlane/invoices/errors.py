from crewlane.core.errors import ConflictError, InvalidInputError


class DueDateBeforeIssueDateError(InvalidInputError):
    message = "Choose the issue date or later."
    field = "dueDate"


class InvoiceNotDraftError(ConflictError):
    code = "invoice_not_draft"
    message = "An issued invoice can’t be changed. Void it and issue a new one."


class InvoiceNotIssuedError(ConflictError):
    code = "invoice_not_issued"
    message = "Issue this invoice first."


class InvoiceVoidError(ConflictError):
    code = "invoice_void"
    message = "This invoice is void."


class InvoicePaidError(ConflictError):
    code = "invoice_paid"
    message = "This invoice is already paid."


class InvoiceHasPaymentsError(ConflictError):
    code = "invoice_has_payments"
    message = "Reverse this invoice’s payments before you void it."
