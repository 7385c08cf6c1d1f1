from crewlane.core.errors import ConflictError, NotFoundError


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"
    message = "We couldn’t find that code. Check it and try again."
    field = "code"


class InviteAlreadyUsedError(ConflictError):
    code = "invite_already_used"
    message = "Invite already used. Ask an admin for a new one."
    field = "code"


class InviteExpiredError(ConflictError):
    code = "invite_expired"
    message = "This invite has expired. Ask an admin for a new one."
    field = "code"


class AlreadyMemberError(ConflictError):
    code = "already_member"
    message = "You’re already a member of this workspace."
    field = "code"
