from collections.abc import Sequence

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_local_date
from itacate.dishes.availability import build_visible_condition
from itacate.dishes.models import Dish
from itacate.dishes.portions import publish_dish
from itacate.dishes.queries import build_menu_dish, list_todays_dishes
from itacate.dishes.search_text import update_menu_search_text
from itacate.follows.alerts import queue_menu_alert
from itacate.kitchens.links import build_menu_url
from itacate.kitchens.models import Kitchen
from itacate.menus.schemas import LastMenu, OwnMenu


async def list_last_menu_dishes(
    session: AsyncSession, kitchen: Kitchen, *, lock: bool = False
) -> Sequence[Dish]:
    """The dishes that were last published on the latest date before today."""
    today = get_local_date(kitchen.time_zone)
    # A repeat moves its dishes to today, so a second one would find an older menu.
    if kitchen.last_menu_repeat_date == today:
        return []
    conditions = (col(Dish.kitchen_id) == kitchen.id, build_visible_condition())
    menu_date = select(func.max(Dish.available_date)).where(
        *conditions, col(Dish.available_date) < today
    )
    statement = (
        select(Dish)
        .where(*conditions, Dish.available_date == menu_date.correlate(None).scalar_subquery())
        .order_by(col(Dish.created_at), col(Dish.id))
    )
    if lock:
        # Cancellations lock these rows in ID order.
        statement = statement.order_by(None).order_by(col(Dish.id)).with_for_update(key_share=True)
    return (await session.exec(statement)).all()


async def repeat_last_menu(session: AsyncSession, kitchen: Kitchen) -> None:
    """Requires the row lock on `kitchen`."""
    dishes = await list_last_menu_dishes(session, kitchen, lock=True)
    if not dishes:
        return
    today = get_local_date(kitchen.time_zone)
    for dish in dishes:
        publish_dish(dish, today, dish.initial_portion_count)
    kitchen.last_menu_repeat_date = today
    await update_menu_search_text(session, kitchen)
    await queue_menu_alert(session, kitchen)


async def get_last_menu(session: AsyncSession, kitchen: Kitchen) -> LastMenu | None:
    dishes = await list_last_menu_dishes(session, kitchen)
    menu_date = dishes[0].available_date if dishes else None
    if menu_date is None:
        return None
    return LastMenu(menu_date=menu_date, dishes=[build_menu_dish(dish, kitchen) for dish in dishes])


async def get_own_menu(session: AsyncSession, kitchen: Kitchen) -> OwnMenu:
    return OwnMenu(
        kitchen_name=kitchen.name,
        menu_url=build_menu_url(kitchen.id),
        dishes=await list_todays_dishes(session, kitchen),
        last_menu=await get_last_menu(session, kitchen),
    )
