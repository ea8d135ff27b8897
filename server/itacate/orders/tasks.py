from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events
from itacate.notifications.service import create_notifications
from itacate.orders.models import Order, OrderStatus, ServerCancellationCause
from itacate.orders.policy import HANDOVER_STATUSES
from itacate.orders.transitions import apply_transitions, build_status_notification

BATCH_SIZE = 100

_TIMEOUT_CAUSES_BY_STATUS = {
    OrderStatus.REQUESTED: ServerCancellationCause.RESPONSE_TIMEOUT,
    OrderStatus.ACCEPTED: ServerCancellationCause.INACTIVITY_TIMEOUT,
    OrderStatus.PREPARING: ServerCancellationCause.INACTIVITY_TIMEOUT,
}


async def lock_due_orders(
    session: AsyncSession, due_column: Mapped[datetime | None]
) -> Sequence[Order]:
    due_orders = await session.exec(
        select(Order)
        .where(due_column <= get_current_time(), col(Order.finished_at).is_(None))
        .order_by(due_column)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    return due_orders.all()


def get_status_after_deadline(order: Order) -> OrderStatus:
    return OrderStatus.COMPLETED if order.status in HANDOVER_STATUSES else OrderStatus.CANCELLED


async def finish_overdue_orders(session: AsyncSession) -> None:
    while orders := await lock_due_orders(session, col(Order.deadline_at)):
        for order in orders:
            order.server_cancellation_cause = _TIMEOUT_CAUSES_BY_STATUS.get(order.status)
        transitions = [(order, get_status_after_deadline(order)) for order in orders]
        await apply_transitions(session, transitions, actor_id=None)
        await commit_and_publish_events(session)


async def send_order_reminders(session: AsyncSession) -> None:
    while orders := await lock_due_orders(session, col(Order.remind_at)):
        for order in orders:
            order.remind_at = None
        reminders = [
            build_status_notification(order, order.cook_id, order.customer_id, is_reminder=True)
            for order in orders
        ]
        await create_notifications(session, reminders)
        await commit_and_publish_events(session)
