from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, exists
from sqlmodel import and_, col, func, not_, or_

from itacate.cravings.models import Craving, CravingStatus
from itacate.kitchens.models import Kitchen
from itacate.moderation.models import Block
from itacate.notifications.models import Notification, NotificationType
from itacate.orders.models import Order

PUSH_LIFETIME = timedelta(hours=1)


def build_is_current_condition(now: datetime) -> ColumnElement[bool]:
    """True for a notification whose push would still tell its recipient something true and new."""
    ref_id, notification_type = col(Notification.ref_id), col(Notification.type)
    user_id, actor_id = col(Notification.user_id), col(Notification.actor_id)

    has_same_order_status = exists().where(
        col(Order.id) == ref_id,
        col(Order.status) == func.coalesce(Notification.order_status, Order.status),
    )
    is_order_active = exists().where(col(Order.id) == ref_id, col(Order.finished_at).is_(None))
    is_craving_open = exists().where(
        col(Craving.id) == ref_id,
        col(Craving.status) == CravingStatus.OPEN,
        col(Craving.expires_at) > now,
        col(Craving.hidden_at).is_(None),
    )
    is_kitchen_open = exists().where(
        col(Kitchen.id) == ref_id, col(Kitchen.active), col(Kitchen.hidden_at).is_(None)
    )
    is_not_blocked: ColumnElement[bool] = not_(
        exists().where(
            or_(
                and_(Block.blocker_id == user_id, Block.blocked_id == actor_id),
                and_(Block.blocker_id == actor_id, Block.blocked_id == user_id),
            )
        )
    )
    is_subject_current = case(
        # An order in progress runs to its end after a block, so its changes are still pushed.
        (notification_type == NotificationType.ORDER_STATUS, has_same_order_status),
        (notification_type == NotificationType.PROPOSAL_ACCEPTED, is_order_active),
        (
            notification_type.in_(
                [NotificationType.NEW_CRAVING_NEARBY, NotificationType.NEW_PROPOSAL]
            ),
            and_(is_craving_open, is_not_blocked),
        ),
        (
            notification_type == NotificationType.MENU_PUBLISHED,
            and_(is_kitchen_open, is_not_blocked),
        ),
        else_=is_not_blocked,
    )
    return and_(
        not_(col(Notification.read)),
        col(Notification.created_at) > now - PUSH_LIFETIME,
        is_subject_current,
    )
