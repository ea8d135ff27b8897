from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.geo import calculate_distance_meters
from itacate.discovery.schemas import (
    DishDetail,
    KitchenDetail,
    PublicKitchen,
    UnavailableReason,
    ViewerPosition,
)
from itacate.dishes.errors import DishNotFoundError
from itacate.dishes.models import Dish
from itacate.dishes.queries import build_menu_dish, list_todays_dishes
from itacate.dishes.schemas import DishStatus, MenuDish
from itacate.follows.service import is_following
from itacate.kitchens.delivery import is_within_delivery_range
from itacate.kitchens.hours import get_serving_window, has_serving_ended
from itacate.kitchens.links import build_menu_url
from itacate.kitchens.models import Kitchen
from itacate.kitchens.queries import find_visible_kitchen, get_visible_kitchen
from itacate.media.references import get_thumbnail_url
from itacate.users.models import User


async def build_public_kitchen(
    session: AsyncSession, kitchen: Kitchen, viewer_id: UUID, position: ViewerPosition | None
) -> PublicKitchen:
    distance_meters = delivers_to_viewer = None
    if position is not None:
        distance = calculate_distance_meters(position.lat, position.lng, kitchen.lat, kitchen.lng)
        distance_meters = round(distance)
        delivers_to_viewer = is_within_delivery_range(kitchen, distance)
    avatar_url = await session.exec(select(User.avatar_url).where(User.id == kitchen.owner_id))
    return PublicKitchen(
        **kitchen.model_dump(),
        avatar_url=get_thumbnail_url(avatar_url.one()),
        serving_window=get_serving_window(kitchen),
        has_serving_ended=has_serving_ended(kitchen),
        is_own=kitchen.owner_id == viewer_id,
        is_followed=await is_following(session, viewer_id, kitchen.id),
        menu_url=build_menu_url(kitchen.id),
        distance_meters=distance_meters,
        delivers_to_me=delivers_to_viewer,
    )


def get_unavailable_reason(dish: MenuDish, kitchen: PublicKitchen) -> UnavailableReason | None:
    if kitchen.is_own:
        return UnavailableReason.OWN_KITCHEN
    if not kitchen.active:
        return UnavailableReason.KITCHEN_PAUSED
    if dish.status is DishStatus.NOT_TODAY:
        return UnavailableReason.NOT_TODAY
    if kitchen.has_serving_ended:
        return UnavailableReason.KITCHEN_CLOSED
    if dish.status is DishStatus.SOLD_OUT:
        return UnavailableReason.SOLD_OUT
    return None


async def get_kitchen_detail(
    session: AsyncSession, kitchen_id: UUID, viewer_id: UUID, position: ViewerPosition | None
) -> KitchenDetail:
    kitchen = await get_visible_kitchen(session, kitchen_id, viewer_id)
    public_kitchen = await build_public_kitchen(session, kitchen, viewer_id, position)
    return KitchenDetail(**dict(public_kitchen), dishes=await list_todays_dishes(session, kitchen))


async def get_dish_detail(
    session: AsyncSession, dish_id: UUID, viewer_id: UUID, position: ViewerPosition | None
) -> DishDetail:
    dish = await session.get(Dish, dish_id)
    if dish is None or dish.archived_at is not None:
        raise DishNotFoundError(f"Dish {dish_id} is missing or not visible")
    kitchen = await find_visible_kitchen(session, dish.kitchen_id, viewer_id)
    if kitchen is None or (dish.hidden_at is not None and kitchen.owner_id != viewer_id):
        raise DishNotFoundError(f"Dish {dish_id} is missing or not visible")

    menu_dish = build_menu_dish(dish, kitchen)
    public_kitchen = await build_public_kitchen(session, kitchen, viewer_id, position)
    unavailable_reason = get_unavailable_reason(menu_dish, public_kitchen)
    return DishDetail(
        **dict(menu_dish),
        kitchen=public_kitchen,
        distance_meters=public_kitchen.distance_meters,
        can_order=unavailable_reason is None,
        unavailable_reason=unavailable_reason,
    )
