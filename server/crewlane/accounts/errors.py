from crewlane.core.errors import (
    AuthenticationError,
    ConflictError,
    InvalidInputError,
    PermissionDeniedError,
)


class EmailAlreadyRegisteredError(ConflictError):
    code = "email_already_registered"
    message = "This email already has an account. Sign in instead."
    field = "email"


class InvalidCredentialsError(AuthenticationError):
    code = "invalid_credentials"
    message = "That email and password don’t match."
    field = "password"


class ProviderCodeInvalidError(AuthenticationError):
    code = "provider_code_invalid"
    message = "That sign-in has expired. Try again."


class ReauthenticationRequiredError(PermissionDeniedError):
    code = "reauthentication_required"
    message = "Confirm it’s you to continue."


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"
    message = "That code is wrong or has expired."
    field = "code"


class EmailRequiredError(ConflictError):
    code = "email_required"
    message = "Add an email address to your account first."


class EmailNotVerifiedError(ConflictError):
    code = "email_not_verified"
    message = "Verify your email address first."


class IdentityAlreadyLinkedError(ConflictError):
    code = "identity_already_linked"
    message = "That sign-in is already linked to another Crewlane account."


class LastSignInMethodError(ConflictError):
    code = "last_sign_in_method"
    message = "This is your only way to sign in. Set a password first."
