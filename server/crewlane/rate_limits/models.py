from datetime import datetime

from sqlmodel import Field, SQLModel


class AttemptCounter(SQLModel, table=True):
    __tablename__ = "attempt_counters"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
