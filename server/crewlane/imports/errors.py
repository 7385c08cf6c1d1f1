from crewlane.core.errors import ConflictError, InvalidInputError


class UnreadableFileError(InvalidInputError):
    code = "unreadable_file"
    message = "This file can’t be read. Save it as CSV or XLSX, without a password, and try again."
    field = "file"


class ImportLimitError(InvalidInputError):
    code = "import_limit_exceeded"
    field = "file"


class ImportIncompleteError(InvalidInputError):
    code = "import_incomplete"


class ImportStartedError(ConflictError):
    code = "import_started"
    message = "This import has already started."
