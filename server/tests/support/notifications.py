from uuid import uuid4

from itacate.auth.models import AuthSession, PushPlatform
from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events
from itacate.notifications.models import NewNotification, Notification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.users.models import Role
from tests.support.factories import save_record


async def create_device(session, user_id, **fields):
    defaults = {
        "push_token": uuid4().hex,
        "push_platform": PushPlatform.ANDROID,
        "push_registered_at": get_current_time(),
    }
    return await save_record(session, AuthSession(user_id=user_id, **defaults | fields))


def build_notification(user_id, **fields):
    defaults = {"type": NotificationType.NEW_REVIEW, "ref_id": uuid4(), "role": Role.CUSTOMER}
    return NewNotification(user_id=user_id, **defaults | fields)


async def notify_user(session, user_id, **fields):
    notification = build_notification(user_id, **fields)
    await create_notifications(session, [notification])
    await commit_and_publish_events(session)
    return await session.get(Notification, notification.id)


async def notify_cook_of_order(session, order, **fields):
    defaults = {
        "type": NotificationType.ORDER_STATUS,
        "ref_id": order.id,
        "role": Role.COOK,
        "actor_id": order.customer_id,
        "order_status": order.status,
    }
    return await notify_user(session, order.cook_id, **defaults | fields)
