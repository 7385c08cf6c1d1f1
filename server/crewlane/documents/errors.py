from crewlane.core.errors import ConflictError, InvalidInputError, PermissionDeniedError


class NotCreatorError(PermissionDeniedError):
    message = "Only the person who added this, or an admin, can change it."


class FolderHasForeignContentError(PermissionDeniedError):
    message = "This folder holds things that other people added. Ask an admin to delete it."


class FolderNameTakenError(ConflictError):
    code = "folder_name_taken"
    message = "A folder with this name is already there."
    field = "name"


class FolderCycleError(InvalidInputError):
    code = "folder_cycle"
    message = "A folder can’t be moved into itself or one of its own folders."
    field = "parentId"


class DocumentSignedError(ConflictError):
    code = "document_signed"
    message = "This document is already signed."


class UnsignablePdfError(InvalidInputError):
    code = "pdf_unreadable"
    message = "This file is damaged or isn’t a PDF. Export it as a PDF again and upload that."


class ProtectedPdfError(InvalidInputError):
    code = "pdf_encrypted"
    message = "This PDF is password-protected. Upload a copy without the protection."


class OversizedPdfError(InvalidInputError):
    code = "pdf_too_large"
    message = "A PDF for signing can have up to 100 pages and 20 MB."
