from crewlane.core.errors import ConflictError, InvalidInputError


class DeadlinePassedError(InvalidInputError):
    code = "valid_until_passed"
    message = "The valid-until date has passed. Choose today or later."
    field = "validUntil"


class SigningClosedError(ConflictError):
    code = "signing_closed"
    message = "This is no longer waiting for a signature."


class SigningExpiredError(SigningClosedError):
    code = "signing_expired"
    message = "This has expired and can’t be signed."


class StaleDocumentError(ConflictError):
    code = "stale_document"
    message = "This changed after it was opened. Open it again to review the current version."
