from crewlane.core.errors import ConflictError


class DuplicateProjectKeyError(ConflictError):
    code = "duplicate_project_key"
    message = "Another project already uses this key."
    field = "key"


class DuplicateModuleError(ConflictError):
    code = "duplicate_module"
    message = "This project already has a module with this name."
    field = "name"


class ProjectArchivedError(ConflictError):
    code = "project_archived"
    message = "This project is archived. Restore it to make changes."


class CycleOverlapError(ConflictError):
    code = "cycle_overlap"
    field = "startDate"


class CycleEndedError(ConflictError):
    code = "cycle_ended"
    message = "This cycle has ended, so its dates can’t change."
    field = "endDate"
