from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.events import queue_user_event
from itacate.notifications.models import Notification


async def create_notifications(
    session: AsyncSession, notifications: Sequence[Notification]
) -> None:
    session.add_all(notifications)
    for notification in notifications:
        payload = {
            "id": str(notification.id),
            "type": notification.type,
            "refId": str(notification.ref_id),
            "role": notification.role,
        }
        queue_user_event(session, [notification.user_id], "notification:new", payload)
