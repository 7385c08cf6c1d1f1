from crewlane.core.errors import InvalidInputError


class InvalidLogoError(InvalidInputError):
    code = "invalid_logo"
    message = "Choose a JPEG or PNG image."
    field = "logoFileId"
