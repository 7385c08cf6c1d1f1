"""The exception hierarchy behind every error response."""


class ApplicationError(Exception):
    """A refusal with a stable `code`.

    `detail` names the parameters and values, for logs. `message` is what the user reads; with
    `field` it is also reported as that request field's error.
    """

    status_code = 400
    code = "bad_request"
    message = "That didn’t work. Try again."
    field: str | None = None

    def __init__(
        self, detail: str, *, message: str | None = None, field: str | None = None
    ) -> None:
        super().__init__(detail)
        self.message = message or self.message
        self.field = field or self.field
        self.headers: dict[str, str] = {}


class AuthenticationError(ApplicationError):
    status_code = 401
    code = "session_expired"
    message = "You’ve been signed out. Sign in again to continue."


class PermissionDeniedError(ApplicationError):
    status_code = 403
    code = "permission_denied"
    message = "You don’t have access to this. Ask a workspace admin."


class NotFoundError(ApplicationError):
    status_code = 404
    code = "not_found"
    message = "This was deleted, or you no longer have access to it."


class ConflictError(ApplicationError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApplicationError):
    status_code = 413
    code = "payload_too_large"
    message = "This is too large to send. Files can be up to 25 MB."


class InvalidInputError(ApplicationError):
    status_code = 422
    code = "invalid_input"


class ProtocolError(InvalidInputError):
    """A fault in the calling program, so the response carries the technical `detail`."""

    code = "protocol_error"

    def __init__(self, detail: str) -> None:
        super().__init__(detail, message=detail)


class RateLimitedError(ApplicationError):
    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Wait a few minutes and try again."

    def __init__(self, *, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(f"limit_name={limit_name} retry_after_seconds={retry_after_seconds}")
        self.headers = {"Retry-After": str(retry_after_seconds)}
