"""The cook's changes to today's portions. Callers hold the kitchen's and the dish's row locks."""

from datetime import date

from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_local_date
from itacate.dishes.availability import get_available_portion_count, get_dish_status
from itacate.dishes.errors import (
    DishHiddenError,
    DishNotPublishedError,
    PortionLimitError,
    PortionsChangedError,
)
from itacate.dishes.models import Dish
from itacate.dishes.schemas import MAX_PORTION_COUNT, DishStatus
from itacate.dishes.search_text import update_menu_search_text
from itacate.follows.alerts import queue_menu_alert
from itacate.kitchens.models import Kitchen


def publish_dish(dish: Dish, today: date, portion_count: int) -> None:
    dish.available_date = today
    dish.portions_left = portion_count
    dish.initial_portion_count = portion_count
    dish.is_available = True


async def set_portion_count(
    session: AsyncSession, kitchen: Kitchen, dish: Dish, portion_count: int
) -> None:
    """Publishes `dish` for today, or marks it sold out when `portion_count` is 0."""
    if portion_count == 0:
        dish.portions_left = 0
        dish.is_available = False
        return
    if dish.hidden_at is not None:
        raise DishHiddenError(f"Dish {dish.id} was hidden by an operator")

    today = get_local_date(kitchen.time_zone)
    portions_left = get_available_portion_count(dish, today)
    if portions_left not in (0, dish.initial_portion_count):
        # Either count can be a retry, which must not bring sold portions back.
        if portion_count in (dish.initial_portion_count, portions_left):
            return
        raise PortionsChangedError(
            f"portionsLeft changed to {portions_left} after publication; send a portionDelta",
            portions_left=portions_left,
        )
    sold_out_count = 0
    if get_dish_status(dish, today) is DishStatus.SOLD_OUT:
        sold_out_count = dish.initial_portion_count
    publish_dish(dish, today, portion_count)
    # A few more portions after selling out must not shrink the menu that a later day repeats.
    dish.initial_portion_count = max(portion_count, sold_out_count)
    await update_menu_search_text(session, kitchen)
    await queue_menu_alert(session, kitchen)


def adjust_portion_count(kitchen: Kitchen, dish: Dish, portion_delta: int) -> None:
    today = get_local_date(kitchen.time_zone)
    if dish.available_date != today:
        raise DishNotPublishedError(f"Dish {dish.id} is not published for {today}")

    portions_left = get_available_portion_count(dish, today)
    adjusted_count = portions_left + portion_delta
    if adjusted_count < 0:
        raise PortionsChangedError(
            f"portionDelta {portion_delta} exceeds portionsLeft {portions_left}",
            portions_left=portions_left,
        )
    if portion_delta > 0:
        if adjusted_count > MAX_PORTION_COUNT:
            raise PortionLimitError(
                "portionDelta",
                f"portionsLeft would be {adjusted_count}",
                max_count=MAX_PORTION_COUNT,
            )
        dish.is_available = True
    dish.portions_left = adjusted_count
