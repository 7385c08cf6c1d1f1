"""Dates as pages, PDFs and mail show them."""

from datetime import UTC, date, datetime


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_instant(instant: datetime) -> str:
    utc_instant = instant.astimezone(UTC)
    return f"{format_date(utc_instant)} at {utc_instant:%H:%M} UTC"
