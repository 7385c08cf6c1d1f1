from uuid import UUID

from crewlane.core.errors import ConflictError, NotFoundError


class TicketNotFoundError(NotFoundError):
    message = "This ticket was deleted."

    def __init__(self, ticket_id: UUID, *, field: str | None = None) -> None:
        super().__init__(f"ticket_id={ticket_id} does not exist", field=field)


class TooManyAttachmentsError(ConflictError):
    code = "too_many_attachments"
