from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.accounts.models import AuthProvider
from crewlane.core.schemas import ApiModel, Email, RequiredText

DisplayName = Annotated[RequiredText, Field(max_length=80)]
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
