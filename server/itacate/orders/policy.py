"""Who may do and see what on an order."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, or_

from itacate.core.clock import get_current_time
from itacate.orders.models import Fulfilment, Order, OrderStatus
from itacate.users.models import Role

CHAT_LOCK_DELAY = timedelta(hours=48)

FINAL_STATUSES = {OrderStatus.COMPLETED, OrderStatus.CANCELLED, OrderStatus.DECLINED}
HANDOVER_STATUSES = {OrderStatus.ON_THE_WAY, OrderStatus.READY_FOR_PICKUP}
STATUSES_BY_ROLE = {
    Role.CUSTOMER: {OrderStatus.CANCELLED, OrderStatus.COMPLETED},
    Role.COOK: set(OrderStatus) - {OrderStatus.REQUESTED, OrderStatus.COMPLETED},
}

_HANDOVER_STATUS_BY_FULFILMENT = {
    Fulfilment.DELIVERY: OrderStatus.ON_THE_WAY,
    Fulfilment.PICKUP: OrderStatus.READY_FOR_PICKUP,
}


def get_role(order: Order, user_id: UUID) -> Role:
    """`user_id` must be a participant of `order`."""
    return Role.CUSTOMER if user_id == order.customer_id else Role.COOK


def get_counterpart_id(order: Order, user_id: UUID) -> UUID:
    return order.cook_id if user_id == order.customer_id else order.customer_id


def get_unread_count(order: Order, user_id: UUID) -> int:
    is_customer = get_role(order, user_id) is Role.CUSTOMER
    return order.customer_unread_count if is_customer else order.cook_unread_count


def get_allowed_statuses(order: Order, role: Role) -> list[OrderStatus]:
    """The statuses that `role` may set next, the forward one first."""
    match role, order.status:
        case Role.COOK, OrderStatus.REQUESTED:
            return [OrderStatus.ACCEPTED, OrderStatus.DECLINED, OrderStatus.CANCELLED]
        case Role.COOK, OrderStatus.ACCEPTED:
            return [OrderStatus.PREPARING, OrderStatus.CANCELLED]
        case Role.COOK, OrderStatus.PREPARING:
            return [_HANDOVER_STATUS_BY_FULFILMENT[order.fulfilment]]
        case Role.CUSTOMER, OrderStatus.REQUESTED | OrderStatus.ACCEPTED:
            return [OrderStatus.CANCELLED]
        case Role.CUSTOMER, OrderStatus.ON_THE_WAY | OrderStatus.READY_FOR_PICKUP:
            return [OrderStatus.COMPLETED]
        case _:
            return []


def is_contact_open(order: Order) -> bool:
    """Whether chat, phone numbers and addresses are available, blocks aside."""
    if order.accepted_at is None:
        return False
    return order.finished_at is None or get_current_time() < order.finished_at + CHAT_LOCK_DELAY


def build_contact_open_condition() -> ColumnElement[bool]:
    """`is_contact_open` as SQL."""
    finished_at = col(Order.finished_at)
    return col(Order.accepted_at).is_not(None) & or_(
        finished_at.is_(None), finished_at > get_current_time() - CHAT_LOCK_DELAY
    )


def build_participant_condition(user_id: UUID) -> ColumnElement[bool]:
    return or_(Order.customer_id == user_id, Order.cook_id == user_id)
