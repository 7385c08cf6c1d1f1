from crewlane.core.errors import ConflictError


class MeetingCancelledError(ConflictError):
    code = "meeting_cancelled"
    message = "This meeting was cancelled."


class TooManyActionItemsError(ConflictError):
    code = "too_many_action_items"
