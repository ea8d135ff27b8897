from uuid import UUID

from sqlalchemy import select
from sqlmodel import col, func, true
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.pagination import Page, PageQuery, paginate_newest_first, split_page
from itacate.discovery.schemas import FollowedKitchen
from itacate.dishes.availability import build_on_sale_condition
from itacate.dishes.models import Dish
from itacate.follows.models import Follow
from itacate.kitchens.models import Kitchen
from itacate.media.references import get_thumbnail_url
from itacate.moderation.blocks import build_blocked_condition


async def list_followed_kitchens(
    session: AsyncSession, user_id: UUID, page_query: PageQuery
) -> Page[FollowedKitchen]:
    is_on_sale = build_on_sale_condition(
        kitchen_id=col(Kitchen.id),
        time_zone=col(Kitchen.time_zone),
        closes_at=col(Kitchen.closes_at),
        now=get_current_time(),
    )
    menu = (
        select(
            func.count().label("dish_count"),
            func.min(Dish.price_mxn).label("price_from_mxn"),
            func.min(col(Dish.photo_urls)[1]).label("photo_url"),
        )
        .where(is_on_sale, col(Kitchen.active))
        .lateral()
    )
    statement = (
        select(
            col(Kitchen.id),
            col(Kitchen.name),
            col(Kitchen.bio),
            col(Kitchen.rating_avg),
            col(Kitchen.rating_count),
            col(Kitchen.active),
            col(Follow.created_at),
            *menu.c,
        )
        .join_from(Follow, Kitchen, col(Kitchen.id) == Follow.kitchen_id)
        .join(menu, true())
        .where(
            col(Follow.user_id) == user_id,
            col(Kitchen.hidden_at).is_(None),
            ~build_blocked_condition(col(Kitchen.owner_id), user_id),
        )
    )
    connection = await session.connection()
    result = await connection.execute(
        paginate_newest_first(statement, page_query, col(Follow.created_at), col(Kitchen.id))
    )
    rows, next_cursor = split_page(
        result.all(), page_query.limit, lambda row: (row.created_at, row.id)
    )
    items = [
        FollowedKitchen(**row._asdict(), thumbnail_url=get_thumbnail_url(row.photo_url))
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
