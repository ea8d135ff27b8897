from collections.abc import Mapping
from datetime import time
from typing import TypeVar
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.i18n import Language, LocalizedText
from itacate.core.money import format_money
from itacate.core.pages import render_page
from itacate.dishes.queries import list_todays_dishes
from itacate.kitchens.hours import has_serving_ended
from itacate.kitchens.links import build_menu_url, build_public_url
from itacate.kitchens.models import Kitchen
from itacate.menus.texts import (
    AFTER_NOON_TEXT,
    ALLERGEN_TEXTS,
    BEFORE_NOON_TEXT,
    PAGE_TEXTS,
    SPICE_LEVEL_TEXTS,
)

MAX_PREVIEW_DISH_COUNT = 4

KeyT = TypeVar("KeyT")


def render_texts(texts: Mapping[KeyT, LocalizedText], language: Language) -> dict[KeyT, str]:
    return {key: text.render(language) for key, text in texts.items()}


def format_time(wall_time: time, language: Language) -> str:
    """Uses the 12-hour clock, as the app does."""
    day_period = BEFORE_NOON_TEXT if wall_time.hour < 12 else AFTER_NOON_TEXT
    return f"{wall_time.hour % 12 or 12}:{wall_time.minute:02} {day_period.render(language)}"


async def render_menu_page(
    session: AsyncSession, kitchen_id: UUID, language: Language
) -> HTMLResponse:
    texts = render_texts(PAGE_TEXTS, language)
    kitchen = await session.get(Kitchen, kitchen_id)
    if kitchen is None or kitchen.hidden_at is not None:
        return render_page(
            "menus/templates/not_found.jinja", language=language, status_code=404, texts=texts
        )

    is_serving = kitchen.active and not has_serving_ended(kitchen)
    dishes = await list_todays_dishes(session, kitchen) if is_serving else []
    available_dishes = [dish for dish in dishes if dish.is_available]
    preview_description = " · ".join(
        f"{dish.title} {format_money(dish.price_mxn)}"
        for dish in available_dishes[:MAX_PREVIEW_DISH_COUNT]
    )
    # WhatsApp drops a preview image above 600 KB, which a full-size photo can exceed.
    thumbnail_url = next(filter(None, (dish.thumbnail_url for dish in available_dishes)), None)

    response = render_page(
        "menus/templates/menu.jinja",
        language=language,
        kitchen=kitchen,
        dishes=dishes,
        can_order=bool(available_dishes),
        menu_url=build_menu_url(kitchen.id),
        preview_description=preview_description or kitchen.bio or texts["footer"],
        preview_image_url=build_public_url(thumbnail_url) if thumbnail_url else None,
        texts=texts,
        allergen_texts=render_texts(ALLERGEN_TEXTS, language),
        spice_level_texts=render_texts(SPICE_LEVEL_TEXTS, language),
        format_money=format_money,
        format_time=format_time,
    )
    # A stored copy could show a dish that has sold out.
    response.headers["Cache-Control"] = "no-store"
    return response
