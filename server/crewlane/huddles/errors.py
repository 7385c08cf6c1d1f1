from crewlane.core.errors import ConflictError


class HuddleFullError(ConflictError):
    code = "huddle_full"
    message = "This huddle is full. Up to 8 people can join."
