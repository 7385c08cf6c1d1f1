from dataclasses import dataclass
from datetime import date, timedelta

from crewlane.core.errors import ProtocolError

ONE_DAY = timedelta(days=1)


def get_month_start(day: date, month_offset: int = 0) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


@dataclass(frozen=True)
class Period:
    """Both dates are included, as days in the workspace's time zone."""

    start_date: date
    end_date: date

    @property
    def month_count(self) -> int:
        start, end = self.start_date, self.end_date
        return (end.year - start.year) * 12 + end.month - start.month + 1

    def get_previous(self) -> "Period":
        """Whole months compare with whole months, and any other range with as many days."""
        previous_end_date = self.start_date - ONE_DAY
        if self.start_date.day == 1 and (self.end_date + ONE_DAY).day == 1:
            return Period(get_month_start(self.start_date, -self.month_count), previous_end_date)
        return Period(previous_end_date - (self.end_date - self.start_date), previous_end_date)


def create_period(start_date: date | None, end_date: date | None, *, today: date) -> Period:
    """A missing date is that of the current quarter."""
    quarter_start = get_month_start(today, -((today.month - 1) % 3))
    period = Period(
        start_date or quarter_start, end_date or get_month_start(quarter_start, 3) - ONE_DAY
    )
    if period.end_date < period.start_date:
        raise ProtocolError(f"endDate={period.end_date} precedes startDate={period.start_date}")
    return period
