from crewlane.core.errors import ConflictError


class DealHasQuotationsError(ConflictError):
    code = "deal_has_quotations"
    message = "This deal has quotations. Delete them first, or mark the deal as lost."
