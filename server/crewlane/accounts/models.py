from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Relationship, SQLModel

from crewlane.core.models import Record, create_enum_type


class AuthProvider(StrEnum):
    GOOGLE = "google"
    APPLE = "apple"
    PASSWORD = "password"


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
