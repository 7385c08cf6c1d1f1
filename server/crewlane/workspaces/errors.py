from crewlane.core.errors import ConflictError, NotFoundError


class WorkspaceNotFoundError(NotFoundError):
    code = "workspace_not_found"
    message = "You no longer have access to this workspace."


class MemberNotFoundError(NotFoundError):
    message = "That person isn’t a member of this workspace."


class CurrencyLockedError(ConflictError):
    code = "currency_locked"
    message = "The currency can’t change once a quotation is sent or an invoice is issued."
    field = "currency"
