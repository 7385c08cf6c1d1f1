from crewlane.core.errors import ConflictError, InvalidInputError, PermissionDeniedError


class ChannelNameTakenError(ConflictError):
    code = "channel_name_taken"
    message = "A channel with this name already exists."
    field = "name"


class ChannelArchivedError(ConflictError):
    code = "channel_archived"
    message = "This channel is archived."


class DirectConversationFixedError(ConflictError):
    code = "direct_conversation_fixed"
    message = "A direct conversation can’t be changed. Start a new one instead."


class ChannelIsPublicError(ConflictError):
    code = "channel_is_public"
    message = "Everyone in the workspace is in a public channel."


class LastChannelAdminError(ConflictError):
    code = "last_channel_admin"
    message = "This channel needs an admin. Add another one before you leave."


class ConversationBlockedError(ConflictError):
    code = "conversation_blocked"
    message = "Direct messages between you and this person are turned off."


class EmptyMessageError(InvalidInputError):
    message = "Write a message or attach a file."
    field = "body"


class NotMessageAuthorError(PermissionDeniedError):
    message = "Only the person who wrote this message can change it."


class TooManyReactionsError(ConflictError):
    code = "too_many_reactions"
    message = "This message has no room for another emoji."
