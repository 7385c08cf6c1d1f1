from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Relationship, SQLModel

from crewlane.core.models import Record, create_enum_type


class AuthProvider(StrEnum):
    GOOGLE = "google"
    APPLE = "apple"
    PASSWORD = "password"


class ProviderName(StrEnum):
    GOOGLE = "google"
    APPLE = "apple"


class CodePurpose(StrEnum):
    PASSWORD_RESET = "password_reset"
    EMAIL_VERIFICATION = "email_verification"


class User(Record, table=True):
    """A deleted account keeps its row, without personal data, so that its records stay valid."""

    __tablename__ = "users"

    email: str | None = Field(unique=True)
    email_verified_at: datetime | None = None
    display_name: str
    avatar_id: UUID | None = Field(default=None, unique=True)
    auth_provider: AuthProvider = Field(sa_type=create_enum_type(AuthProvider))
    deleted_at: datetime | None = None


class PasswordCredential(SQLModel, table=True):
    """Kept apart from `users`, which workspace transactions can read."""

    __tablename__ = "password_credentials"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    password_hash: str


class UserSession(Record, table=True):
    """One sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    authenticated_at: datetime
    expires_at: datetime

    user: User = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})


class MailedCode(SQLModel, table=True):
    __tablename__ = "mailed_codes"

    email: str = Field(primary_key=True)
    purpose: CodePurpose = Field(primary_key=True, sa_type=create_enum_type(CodePurpose))
    code_hash: str
    expires_at: datetime


class Identity(SQLModel, table=True):
    __tablename__ = "identities"

    provider: ProviderName = Field(primary_key=True, sa_type=create_enum_type(ProviderName))
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    # Kept only to revoke it, which Apple requires when an account is deleted.
    refresh_token: str | None


class ProviderAttempt(Record, table=True):
    __tablename__ = "provider_attempts"

    provider: ProviderName = Field(sa_type=create_enum_type(ProviderName))
    provider_state: str | None = Field(unique=True)
    nonce: str
    app_state: str
    code_challenge: str
    app_code_hash: str | None = Field(default=None, unique=True)
    identity_json: str | None = None
    expires_at: datetime


class TokenRevocation(Record, table=True):
    """A provider's token, until the worker has revoked it."""

    __tablename__ = "token_revocations"

    provider: ProviderName = Field(sa_type=create_enum_type(ProviderName))
    refresh_token: str
