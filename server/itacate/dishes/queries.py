from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_local_date
from itacate.core.pagination import Page, PageQuery, paginate_newest_first, split_page
from itacate.dishes.availability import (
    build_visible_condition,
    get_available_portion_count,
    get_dish_status,
)
from itacate.dishes.errors import DishNotFoundError
from itacate.dishes.models import Dish
from itacate.dishes.schemas import DishStatus, MenuDish
from itacate.kitchens.models import Kitchen
from itacate.media.references import get_thumbnail_url


def build_menu_dish(dish: Dish, kitchen: Kitchen) -> MenuDish:
    today = get_local_date(kitchen.time_zone)
    status = get_dish_status(dish, today)
    return MenuDish(
        **dish.model_dump(exclude={"is_available", "portions_left"}),
        status=status,
        is_available=status is DishStatus.AVAILABLE,
        portions_left=get_available_portion_count(dish, today),
        thumbnail_url=get_thumbnail_url(next(iter(dish.photo_urls), None)),
        is_hidden=dish.hidden_at is not None,
    )


async def list_own_dishes(
    session: AsyncSession, kitchen: Kitchen, page_query: PageQuery
) -> Page[MenuDish]:
    statement = select(Dish).where(Dish.kitchen_id == kitchen.id, col(Dish.archived_at).is_(None))
    statement = paginate_newest_first(statement, page_query, col(Dish.created_at), col(Dish.id))
    dishes, next_cursor = split_page(
        (await session.exec(statement)).all(),
        page_query.limit,
        lambda dish: (dish.created_at, dish.id),
    )
    return Page(items=[build_menu_dish(dish, kitchen) for dish in dishes], next_cursor=next_cursor)


async def list_todays_dishes(session: AsyncSession, kitchen: Kitchen) -> list[MenuDish]:
    """The dishes published for today, in creation order with the sold-out ones last."""
    dishes = await session.exec(
        select(Dish)
        .where(
            Dish.kitchen_id == kitchen.id,
            Dish.available_date == get_local_date(kitchen.time_zone),
            build_visible_condition(),
        )
        .order_by(col(Dish.created_at), col(Dish.id))
    )
    menu_dishes = [build_menu_dish(dish, kitchen) for dish in dishes]
    return sorted(menu_dishes, key=lambda dish: not dish.is_available)


async def lock_own_dish(session: AsyncSession, kitchen: Kitchen, dish_id: UUID) -> Dish:
    statement = select(Dish).where(
        Dish.id == dish_id, Dish.kitchen_id == kitchen.id, col(Dish.archived_at).is_(None)
    )
    dish = (await session.exec(statement.with_for_update(key_share=True))).one_or_none()
    if dish is None:
        raise DishNotFoundError(f"Kitchen {kitchen.id} has no dish {dish_id}")
    return dish
