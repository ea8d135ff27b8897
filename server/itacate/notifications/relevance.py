from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, exists
from sqlmodel import and_, col, func, not_, or_

from itacate.cravings.models import Craving, CravingStatus, Proposal, ProposalStatus
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import build_pair_blocked_condition
from itacate.notifications.models import ORDER_NOTIFICATION_TYPES, Notification, NotificationType
from itacate.orders.models import Order
from itacate.users.guards import IS_USER_ACTIVE
from itacate.users.models import User

PUSH_LIFETIME = timedelta(hours=1)


def build_is_current_condition(now: datetime) -> ColumnElement[bool]:
    """True for a notification whose push would still tell its recipient something true and new."""
    ref_id, notification_type = col(Notification.ref_id), col(Notification.type)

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
    is_proposal_pending = exists().where(
        col(Proposal.craving_id) == ref_id,
        col(Proposal.status) == ProposalStatus.PENDING,
        col(Kitchen.id) == Proposal.kitchen_id,
        col(Kitchen.owner_id) == Notification.actor_id,
    )
    is_kitchen_open = exists().where(
        col(Kitchen.id) == ref_id, col(Kitchen.active), col(Kitchen.hidden_at).is_(None)
    )
    is_subject_current = case(
        (notification_type == NotificationType.ORDER_STATUS, has_same_order_status),
        (notification_type == NotificationType.PROPOSAL_ACCEPTED, is_order_active),
        (notification_type == NotificationType.NEW_CRAVING_NEARBY, is_craving_open),
        (
            notification_type == NotificationType.NEW_PROPOSAL,
            and_(is_craving_open, is_proposal_pending),
        ),
        (notification_type == NotificationType.MENU_PUBLISHED, is_kitchen_open),
        else_=True,
    )
    is_about_order = notification_type.in_(ORDER_NOTIFICATION_TYPES)
    return and_(
        not_(col(Notification.read)),
        col(Notification.created_at) > now - PUSH_LIFETIME,
        is_subject_current,
        or_(is_about_order, _build_is_actor_reachable_condition()),
    )


def _build_is_actor_reachable_condition() -> ColumnElement[bool]:
    user_id, actor_id = col(Notification.user_id), col(Notification.actor_id)
    is_inactive = exists().where(col(User.id) == actor_id, ~IS_USER_ACTIVE)
    return not_(or_(build_pair_blocked_condition(user_id, actor_id), is_inactive))
