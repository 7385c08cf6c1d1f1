from crewlane.core.errors import NotFoundError


class UploadNotFoundError(NotFoundError):
    code = "upload_not_found"
    message = "The upload has expired. Attach the file again."
