from datetime import timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.addresses.usage import record_address_use
from itacate.core.errors import NotFoundError
from itacate.core.events import queue_resource_change
from itacate.core.settings import get_settings
from itacate.dishes.models import Dish
from itacate.kitchens.hours import get_serving_window
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import is_blocked
from itacate.notifications.service import create_notifications
from itacate.orders import errors, ordering_rules
from itacate.orders.models import Fulfilment, Order, OrderSource, OrderStatus
from itacate.orders.references import select_reference
from itacate.orders.schemas import OrderCreate
from itacate.orders.transitions import (
    build_status_notification,
    record_status,
)
from itacate.users.guards import lock_active_user, lock_users, require_complete_profile

REMINDER_DELAY = timedelta(minutes=10)
RESPONSE_TIMEOUT = timedelta(minutes=30)


async def open_order(session: AsyncSession, order: Order, kitchen: Kitchen) -> None:
    """Inserts `order` in its first status, with its reference and deadlines. Notifies no one."""
    order.reference = await select_reference(session, order.cook_id)
    session.add(order)
    await session.flush()
    record_status(session, order, order.status)
    if order.status is OrderStatus.REQUESTED:
        serving_window = get_serving_window(kitchen)
        opening_time = serving_window.starts_at if serving_window else order.created_at
        waiting_since = max(order.created_at, opening_time)
        order.remind_at = waiting_since + REMINDER_DELAY
        order.deadline_at = waiting_since + RESPONSE_TIMEOUT
    queue_resource_change(session, [order.customer_id, order.cook_id], "orders", order.id)


async def lock_dish_for_order(
    session: AsyncSession, dish_id: UUID, customer_id: UUID
) -> tuple[Dish, Kitchen]:
    """Also locks both users, so that no block, suspension or deletion misses the new order."""
    owner_id = select(Kitchen.owner_id).join(Dish).where(Dish.id == dish_id).scalar_subquery()
    await lock_users(session, [customer_id, owner_id])
    result = await session.exec(
        select(Dish, Kitchen)
        .join(Kitchen)
        .where(Dish.id == dish_id)
        .with_for_update(of=Dish, key_share=True)
        .execution_options(populate_existing=True)
    )
    row = result.first()
    if row is None or await is_blocked(session, customer_id, row[1].owner_id):
        raise NotFoundError(f"Dish {dish_id} does not exist or is not visible")
    return row


async def enforce_requested_order_quota(session: AsyncSession, customer_id: UUID) -> None:
    limit = get_settings().max_requested_orders
    result = await session.exec(
        select(func.count()).where(
            Order.customer_id == customer_id,
            col(Order.finished_at).is_(None),
            Order.status == OrderStatus.REQUESTED,
        )
    )
    if result.one() >= limit:
        detail = f"User {customer_id} already has {limit} requested orders"
        raise errors.TooManyRequestedOrdersError(detail, limit=limit)


def build_dish_order(customer_id: UUID, dish: Dish, kitchen: Kitchen, body: OrderCreate) -> Order:
    ordering_rules.require_portions(dish, kitchen, body.quantity)
    items_mxn = dish.price_mxn * body.quantity
    delivery_mxn = ordering_rules.calculate_delivery_cost(kitchen, body)
    total_mxn = items_mxn + delivery_mxn
    if total_mxn != body.expected_total_mxn:
        raise errors.TotalChangedError(body.expected_total_mxn, total_mxn)
    if body.scheduled_at:
        ordering_rules.require_serving_time(kitchen, body.scheduled_at)

    is_delivery = body.fulfilment is Fulfilment.DELIVERY
    return Order(
        customer_id=customer_id,
        kitchen_id=kitchen.id,
        cook_id=kitchen.owner_id,
        source=OrderSource.DISH,
        status=OrderStatus.REQUESTED,
        dish_id=dish.id,
        title=dish.title,
        photo_url=next(iter(dish.photo_urls), None),
        choices=ordering_rules.resolve_choices(dish, body),
        quantity=body.quantity,
        portion_date=dish.available_date,
        unit_price_mxn=dish.price_mxn,
        items_mxn=items_mxn,
        delivery_mxn=delivery_mxn,
        total_mxn=total_mxn,
        payment_method=body.payment_method,
        cash_amount_mxn=ordering_rules.resolve_cash_amount(body, total_mxn),
        fulfilment=body.fulfilment,
        lat=body.lat if is_delivery else None,
        lng=body.lng if is_delivery else None,
        address_details=(body.address_details or None) if is_delivery else None,
        customer_note=body.customer_note or None,
        scheduled_at=body.scheduled_at,
    )


async def create_dish_order(session: AsyncSession, customer_id: UUID, body: OrderCreate) -> Order:
    dish, kitchen = await lock_dish_for_order(session, body.dish_id, customer_id)
    require_complete_profile(await lock_active_user(session, customer_id))
    if kitchen.owner_id == customer_id:
        raise errors.OwnKitchenOrderError(f"User {customer_id} owns kitchen {kitchen.id}")
    order = build_dish_order(customer_id, dish, kitchen, body)
    await enforce_requested_order_quota(session, customer_id)

    dish.portions_left -= order.quantity
    await open_order(session, order, kitchen)
    if order.lat is not None and order.lng is not None:
        await record_address_use(session, customer_id, order.lat, order.lng)
    await create_notifications(
        session, [build_status_notification(order, order.cook_id, actor_id=customer_id)]
    )
    queue_resource_change(session, [customer_id, order.cook_id], "dishes", dish.id)
    return order
