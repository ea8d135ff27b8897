from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    """The only clock: SQL receives this value as a parameter and never calls now()."""
    return datetime.now(UTC)


def get_local_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()
