from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time, get_local_date
from itacate.dishes.availability import build_on_sale_condition
from itacate.dishes.models import Dish
from itacate.follows.models import Follow
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import build_blocked_condition
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.users.models import Role, User


async def has_dish_on_sale(session: AsyncSession, kitchen: Kitchen) -> bool:
    is_on_sale = build_on_sale_condition(
        kitchen_id=col(Kitchen.id),
        time_zone=col(Kitchen.time_zone),
        closes_at=col(Kitchen.closes_at),
        now=get_current_time(),
    )
    statement = select(Dish.id).join(Kitchen, is_on_sale).where(Kitchen.id == kitchen.id).limit(1)
    return kitchen.active and (await session.exec(statement)).first() is not None


async def send_menu_alert(session: AsyncSession, kitchen: Kitchen) -> None:
    """Notifies the followers the first time on a local date that a dish can be ordered.

    Requires the row lock on `kitchen`.
    """
    today = get_local_date(kitchen.time_zone)
    if kitchen.last_menu_alert_date == today or not await has_dish_on_sale(session, kitchen):
        return
    kitchen.last_menu_alert_date = today

    follower_ids = await session.exec(
        select(Follow.user_id)
        .join(User, col(User.id) == Follow.user_id)
        .where(
            Follow.kitchen_id == kitchen.id,
            col(User.suspended_at).is_(None),
            ~build_blocked_condition(col(Follow.user_id), kitchen.owner_id),
        )
    )
    notifications = [
        NewNotification(
            user_id=follower_id,
            type=NotificationType.MENU_PUBLISHED,
            ref_id=kitchen.id,
            role=Role.CUSTOMER,
            actor_id=kitchen.owner_id,
        )
        for follower_id in follower_ids
    ]
    await create_notifications(session, notifications)
