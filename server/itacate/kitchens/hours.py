from datetime import datetime
from zoneinfo import ZoneInfo

from itacate.core.clock import get_current_time, get_local_date
from itacate.kitchens.models import Kitchen
from itacate.kitchens.schemas import ServingPeriod


def get_serving_window(kitchen: Kitchen) -> ServingPeriod | None:
    """Today's serving hours as instants, or None when `kitchen` has none."""
    if kitchen.opens_at is None or kitchen.closes_at is None:
        return None
    today = get_local_date(kitchen.time_zone)
    time_zone = ZoneInfo(kitchen.time_zone)
    return ServingPeriod(
        starts_at=datetime.combine(today, kitchen.opens_at, time_zone),
        ends_at=datetime.combine(today, kitchen.closes_at, time_zone),
    )


def has_serving_ended(kitchen: Kitchen) -> bool:
    serving_window = get_serving_window(kitchen)
    return serving_window is not None and get_current_time() >= serving_window.ends_at
