from crewlane.core.errors import AuthenticationError, ConflictError


class EmailAlreadyRegisteredError(ConflictError):
    code = "email_already_registered"
    message = "This email already has an account. Sign in instead."
    field = "email"


class InvalidCredentialsError(AuthenticationError):
    code = "invalid_credentials"
    message = "That email and password don’t match."
    field = "password"
