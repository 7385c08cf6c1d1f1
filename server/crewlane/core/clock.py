from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_today(time_zone: str) -> date:
    return get_local_date(get_current_time(), time_zone)


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the instant at which `day` begins in `time_zone`."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)
