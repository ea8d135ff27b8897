import asyncio
import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from tzfpy import get_tz

from itacate.core.clock import get_current_time
from itacate.core.errors import InvalidFieldError
from itacate.core.search import fold_text
from itacate.core.settings import get_settings
from itacate.kitchens.errors import InvalidServingHoursError, PinChangeLimitError
from itacate.kitchens.hours import get_serving_window
from itacate.kitchens.links import build_menu_url
from itacate.kitchens.models import Kitchen
from itacate.kitchens.queries import find_own_kitchen, require_own_kitchen
from itacate.kitchens.schemas import KitchenInput, OwnKitchen
from itacate.moderation.words import reject_prohibited_words
from itacate.users.guards import lock_active_user, require_complete_profile

PIN_CHANGE_WINDOW = timedelta(hours=24)


async def lock_own_kitchen(session: AsyncSession, owner_id: UUID) -> Kitchen:
    """Serializes a cook's writes with each other and with the account's deletion."""
    await lock_active_user(session, owner_id)
    return await require_own_kitchen(session, owner_id, lock=True)


async def save_kitchen(session: AsyncSession, owner_id: UUID, body: KitchenInput) -> Kitchen:
    owner = await lock_active_user(session, owner_id)
    require_complete_profile(owner)
    await reject_prohibited_words(session, {"name": body.name, "bio": body.bio})
    time_zone = await find_time_zone(body.lat, body.lng)

    kitchen = await find_own_kitchen(session, owner_id, lock=True)
    if kitchen is None:
        kitchen = Kitchen(owner_id=owner_id, time_zone=time_zone, **body.model_dump())
    elif (body.lat, body.lng) != (kitchen.lat, kitchen.lng):
        record_pin_change(kitchen)
        # In another time zone, another date's dishes can be on sale.
        kitchen.menu_search_text = None
    kitchen.sqlmodel_update(body.model_dump(exclude_unset=True))
    kitchen.time_zone = time_zone
    kitchen.search_text = fold_text(kitchen.name)
    validate_serving_hours(kitchen)

    owner.is_cook = True
    session.add(kitchen)
    return kitchen


async def find_time_zone(lat: float, lng: float) -> str:
    # The first call loads the zone polygons, which would stall the event loop.
    time_zone = await asyncio.to_thread(get_tz, lng, lat)
    if not time_zone:
        raise InvalidFieldError("lat", "lat and lng are in no time zone")
    return time_zone


def validate_serving_hours(kitchen: Kitchen) -> None:
    opens_at, closes_at = kitchen.opens_at, kitchen.closes_at
    if opens_at is None and closes_at is None:
        return
    if opens_at is None:
        raise InvalidServingHoursError("opensAt", "closesAt requires opensAt")
    if closes_at is None or closes_at <= opens_at:
        raise InvalidServingHoursError("closesAt", f"closesAt must be later than {opens_at}")


def list_recent_pin_changes(kitchen: Kitchen) -> list[datetime]:
    window_start = get_current_time() - PIN_CHANGE_WINDOW
    return [changed_at for changed_at in kitchen.pin_changed_at if changed_at > window_start]


def record_pin_change(kitchen: Kitchen) -> None:
    """The quota keeps a cook from locating a craving by measuring it from many pins."""
    now = get_current_time()
    recent_changes = list_recent_pin_changes(kitchen)
    max_count = get_settings().max_daily_pin_changes
    if len(recent_changes) >= max_count:
        retry_at = min(recent_changes, default=now) + PIN_CHANGE_WINDOW
        raise PinChangeLimitError(
            f"Kitchen {kitchen.id} changed its pin {len(recent_changes)} times in 24 hours",
            retry_after_seconds=math.ceil((retry_at - now).total_seconds()),
            max_count=max_count,
        )
    kitchen.pin_changed_at = [*recent_changes, now]


def build_own_kitchen(kitchen: Kitchen) -> OwnKitchen:
    remaining_count = get_settings().max_daily_pin_changes - len(list_recent_pin_changes(kitchen))
    return OwnKitchen(
        **kitchen.model_dump(),
        serving_window=get_serving_window(kitchen),
        menu_url=build_menu_url(kitchen.id),
        remaining_pin_change_count=max(0, remaining_count),
    )
