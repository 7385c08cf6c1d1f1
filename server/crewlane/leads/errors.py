from crewlane.core.errors import InvalidInputError


class IneligibleOwnerError(InvalidInputError):
    code = "ineligible_owner"
    message = "Choose someone who has the Sales role."
    field = "ownerId"
