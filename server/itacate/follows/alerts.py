from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_local_date
from itacate.follows.models import Follow
from itacate.kitchens.hours import has_serving_ended
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import build_blocked_condition
from itacate.notifications.models import Notification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.users.models import Role, User


async def send_menu_alert(session: AsyncSession, kitchen: Kitchen) -> None:
    """Notifies the followers at most once per local date. Requires the row lock on `kitchen`."""
    today = get_local_date(kitchen.time_zone)
    if kitchen.last_menu_alert_date == today or not kitchen.active or has_serving_ended(kitchen):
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
        Notification(
            user_id=follower_id,
            type=NotificationType.MENU_PUBLISHED,
            ref_id=kitchen.id,
            role=Role.CUSTOMER,
            actor_id=kitchen.owner_id,
        )
        for follower_id in follower_ids
    ]
    await create_notifications(session, notifications)
