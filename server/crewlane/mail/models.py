from datetime import datetime

from sqlmodel import Field

from crewlane.core.clock import get_current_time
from crewlane.core.models import Record


class OutgoingMail(Record, table=True):
    """A mail that awaits delivery. The row is deleted once sent, since it can hold a code."""

    __tablename__ = "outgoing_mail"

    recipient: str
    content_json: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time, index=True)
