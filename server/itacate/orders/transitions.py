"""Status changes. An order that a function here receives must be locked or new."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.errors import DomainError, ForbiddenError, NotFoundError
from itacate.core.events import queue_resource_change
from itacate.core.locks import Condition
from itacate.dishes.models import Dish
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.orders.errors import InvalidTransitionError, MissingCancelReasonError
from itacate.orders.models import Order, OrderStatus, OrderStatusEvent, ServerCancellationCause
from itacate.orders.policy import (
    FINAL_STATUSES,
    HANDOVER_STATUSES,
    STATUSES_BY_ROLE,
    get_allowed_statuses,
    get_role,
)
from itacate.orders.schemas import OrderAdvance

STALLED_ORDER_TIMEOUT = timedelta(hours=24)
AUTOMATIC_COMPLETION_DELAY = timedelta(hours=12)


async def lock_orders(session: AsyncSession, *conditions: Condition) -> Sequence[Order]:
    orders = await session.exec(
        select(Order)
        .where(*conditions)
        .order_by(col(Order.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return orders.all()


def calculate_deadline(order: Order) -> datetime | None:
    """For every status but `requested`, whose deadline depends on the serving hours."""
    if order.status in FINAL_STATUSES:
        return None
    if order.status in HANDOVER_STATUSES:
        return order.updated_at + AUTOMATIC_COMPLETION_DELAY
    return max(order.updated_at, order.scheduled_at or order.updated_at) + STALLED_ORDER_TIMEOUT


def build_status_notification(
    order: Order, recipient_id: UUID, actor_id: UUID | None, *, is_reminder: bool = False
) -> NewNotification:
    return NewNotification(
        user_id=recipient_id,
        type=NotificationType.ORDER_STATUS,
        ref_id=order.id,
        role=get_role(order, recipient_id),
        actor_id=actor_id,
        order_status=order.status,
        is_reminder=is_reminder,
    )


def record_status(session: AsyncSession, order: Order, status: OrderStatus) -> None:
    now = get_current_time()
    order.status = status
    order.updated_at = now
    order.remind_at = None
    order.deadline_at = calculate_deadline(order)
    if status is OrderStatus.ACCEPTED:
        order.accepted_at = now
    if status in FINAL_STATUSES:
        order.finished_at = now
    session.add(OrderStatusEvent(order_id=order.id, status=status, created_at=now))


async def restore_portions(session: AsyncSession, order: Order, dish_id: UUID) -> None:
    await session.exec(
        update(Dish)
        .where(col(Dish.id) == dish_id, col(Dish.available_date) == order.portion_date)
        .values(portions_left=Dish.portions_left + order.quantity)
    )
    queue_resource_change(session, [order.customer_id, order.cook_id], "dishes", dish_id)


async def apply_transitions(
    session: AsyncSession, transitions: Sequence[tuple[Order, OrderStatus]], actor_id: UUID | None
) -> None:
    """Changes each order and notifies its participants. No `actor_id` means the server."""
    notifications: list[NewNotification] = []
    # Sorting by dish makes concurrent batches lock dish rows in the same order.
    for order, status in sorted(transitions, key=lambda pair: str(pair[0].dish_id)):
        record_status(session, order, status)
        if order.dish_id and status in {OrderStatus.CANCELLED, OrderStatus.DECLINED}:
            await restore_portions(session, order, order.dish_id)
        participant_ids = [order.customer_id, order.cook_id]
        queue_resource_change(session, participant_ids, "orders", order.id)
        notifications += [
            build_status_notification(order, recipient_id, actor_id)
            for recipient_id in participant_ids
            if recipient_id != actor_id
        ]
    await create_notifications(session, notifications)


def validate_transition(order: Order, actor_id: UUID, status: OrderStatus) -> None:
    """Accepts a repeat of the current status, so that a retry after a timeout is safe."""
    role = get_role(order, actor_id)
    if status not in STATUSES_BY_ROLE[role]:
        raise ForbiddenError(f"role={role} cannot set status={status}")
    if status != order.status and status not in get_allowed_statuses(order, role):
        raise InvalidTransitionError(f"Order {order.id} cannot go from {order.status} to {status}")


async def transition_order(
    session: AsyncSession,
    order: Order,
    actor_id: UUID,
    status: OrderStatus,
    cancel_reason: str | None,
) -> None:
    validate_transition(order, actor_id, status)
    if status == order.status:
        return
    if status is OrderStatus.CANCELLED and not cancel_reason:
        raise MissingCancelReasonError("cancelReason", "status=cancelled requires cancelReason")
    if status in {OrderStatus.CANCELLED, OrderStatus.DECLINED}:
        order.cancel_reason = cancel_reason or None
        order.cancelled_by = get_role(order, actor_id)
    await apply_transitions(session, [(order, status)], actor_id)


async def advance_orders(
    session: AsyncSession, cook_id: UUID, updates: Sequence[OrderAdvance]
) -> dict[UUID, DomainError]:
    """Applies every update that is still valid, and returns the others' errors by order ID."""
    statuses_by_order_id = {update.order_id: update.status for update in updates}
    conditions = (col(Order.id).in_(statuses_by_order_id), Order.cook_id == cook_id)
    # A finished order cannot change, and erasure locks it after the active ones.
    await lock_orders(session, *conditions, col(Order.finished_at).is_(None))
    orders = await session.exec(select(Order).where(*conditions))
    orders_by_id = {order.id: order for order in orders}
    transitions: list[tuple[Order, OrderStatus]] = []
    errors_by_order_id: dict[UUID, DomainError] = {}
    for order_id, status in statuses_by_order_id.items():
        order = orders_by_id.get(order_id)
        if order is None:
            errors_by_order_id[order_id] = NotFoundError(f"Order {order_id} is not the cook's")
            continue
        try:
            validate_transition(order, cook_id, status)
        except DomainError as error:
            errors_by_order_id[order_id] = error
        else:
            if status != order.status:
                transitions.append((order, status))
    await apply_transitions(session, transitions, cook_id)
    return errors_by_order_id


async def cancel_orders_by_server(session: AsyncSession, *conditions: Condition) -> None:
    """Locks and cancels the unfinished orders that match `conditions`.

    For a block, a suspension or a deletion. `tasks` cancels the orders that time out.
    """
    orders = await lock_orders(session, col(Order.finished_at).is_(None), *conditions)
    for order in orders:
        order.server_cancellation_cause = ServerCancellationCause.ACCOUNT_UNAVAILABLE
    await apply_transitions(session, [(order, OrderStatus.CANCELLED) for order in orders], None)
