"""Whether a dish can be ordered today, in Python and in SQL."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, Time
from sqlmodel import and_, cast, col, func, literal_column, or_

from itacate.dishes.models import Dish
from itacate.dishes.schemas import DishStatus


def get_dish_status(dish: Dish, today: date) -> DishStatus:
    if dish.available_date != today:
        return DishStatus.NOT_TODAY
    if dish.is_available and dish.portions_left > 0:
        return DishStatus.AVAILABLE
    return DishStatus.SOLD_OUT


def get_available_portion_count(dish: Dish, today: date) -> int:
    return dish.portions_left if get_dish_status(dish, today) is DishStatus.AVAILABLE else 0


def build_visible_condition() -> ColumnElement[bool]:
    return and_(col(Dish.archived_at).is_(None), col(Dish.hidden_at).is_(None))


def build_on_sale_condition(
    *,
    kitchen_id: SQLColumnExpression[Any],
    time_zone: SQLColumnExpression[Any],
    closes_at: SQLColumnExpression[Any],
    now: SQLColumnExpression[datetime] | datetime,
) -> ColumnElement[bool]:
    """Matches a kitchen's available dishes until its serving hours end."""
    local_time = func.timezone(time_zone, now)
    return and_(
        col(Dish.kitchen_id) == kitchen_id,
        col(Dish.available_date) == cast(local_time, Date),
        # A bound 0 would keep a prepared statement's generic plan from using the partial index.
        col(Dish.portions_left) > literal_column("0"),
        col(Dish.is_available),
        build_visible_condition(),
        or_(closes_at.is_(None), closes_at > cast(local_time, Time)),
    )
