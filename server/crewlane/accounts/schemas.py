from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.accounts.models import AuthProvider, ProviderName
from crewlane.core.schemas import ApiModel, Email, RequiredText, Text

MAX_DISPLAY_NAME_LENGTH = 80

DisplayName = Annotated[RequiredText, Field(max_length=MAX_DISPLAY_NAME_LENGTH)]
TypedCode = Annotated[RequiredText, Field(max_length=32, repr=False)]
RandomToken = Annotated[
    str, Field(pattern=r"^[A-Za-z0-9._~-]{32,128}$", max_length=128, repr=False)
]
ProviderText = Annotated[Text, Field(max_length=2000)]
NewPassword = Annotated[str, Field(min_length=8, max_length=256, repr=False)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=256, repr=False)]


class SignUpRequest(ApiModel):
    display_name: DisplayName
    email: Email
    password: NewPassword


class SignInRequest(ApiModel):
    email: Email
    password: EnteredPassword


class UserResponse(ApiModel):
    id: UUID
    email: str | None
    is_email_verified: bool
    display_name: str
    avatar_url: str | None
    auth_provider: AuthProvider


class SessionResponse(ApiModel):
    token: str
    user: UserResponse


class EmailRequest(ApiModel):
    email: Email


class EmailVerification(ApiModel):
    code: TypedCode


class PasswordReset(ApiModel):
    email: Email
    code: TypedCode
    password: NewPassword


class PasswordChange(ApiModel):
    password: NewPassword


class PasswordConfirmation(ApiModel):
    password: EnteredPassword


class SignInMethods(ApiModel):
    has_password: bool
    linked_providers: list[ProviderName]


class ProviderList(ApiModel):
    providers: list[ProviderName]


class ProviderAttemptCreate(ApiModel):
    state: RandomToken
    code_challenge: RandomToken


class ProviderAttemptResponse(ApiModel):
    authorization_url: str


class ProviderCallback(ApiModel):
    state: ProviderText
    code: ProviderText | None = None
    error: ProviderText | None = None
    user: ProviderText = ""


class ProviderGrant(ApiModel):
    code: RandomToken
    code_verifier: RandomToken


class AppleName(ApiModel):
    first_name: Text = ""
    last_name: Text = ""


class AppleUser(ApiModel):
    name: AppleName

    @property
    def full_name(self) -> str:
        return f"{self.name.first_name} {self.name.last_name}".strip()
