from crewlane.core.errors import ConflictError


class LastAdminError(ConflictError):
    code = "last_admin"
