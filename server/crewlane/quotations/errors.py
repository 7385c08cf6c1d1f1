from crewlane.core.errors import ConflictError


class QuotationReadOnlyError(ConflictError):
    code = "quotation_read_only"
    message = "A signed or invoiced quotation can’t be changed. Duplicate it instead."


class QuotationDeclinedError(ConflictError):
    code = "quotation_declined"
    message = "This quotation was declined. Revise it before you invoice it."
