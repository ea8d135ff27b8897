from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_local_date
from itacate.core.events import commit_and_publish_events
from itacate.follows.models import Follow, PendingMenuAlert
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import build_blocked_condition
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.users.models import Role


async def send_menu_alerts(session: AsyncSession) -> None:
    """An alert is deleted in the transaction that notifies its followers, so it is sent once."""
    while row := await _lock_oldest_alert(session):
        alert, kitchen = row
        # After a worker outage, the menu's date can be over.
        is_for_today = kitchen.last_menu_alert_date == get_local_date(kitchen.time_zone)
        if is_for_today and kitchen.hidden_at is None:
            await _notify_followers(session, kitchen)
        await session.delete(alert)
        await commit_and_publish_events(session)


async def _lock_oldest_alert(session: AsyncSession) -> tuple[PendingMenuAlert, Kitchen] | None:
    result = await session.exec(
        select(PendingMenuAlert, Kitchen)
        .join(Kitchen)
        .order_by(col(PendingMenuAlert.created_at))
        .limit(1)
        .with_for_update(of=PendingMenuAlert, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    return result.first()


async def _notify_followers(session: AsyncSession, kitchen: Kitchen) -> None:
    follower_ids = await session.exec(
        select(Follow.user_id).where(
            Follow.kitchen_id == kitchen.id,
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
