"""Backdated orders, with their status events and chat."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalog import CUSTOMERS_BY_SUBJECT, derive_id
from itacate.chat.models import Message
from itacate.core.geo import calculate_distance_meters
from itacate.dishes.models import Dish
from itacate.kitchens.delivery import is_within_delivery_range
from itacate.kitchens.models import Kitchen
from itacate.orders.models import (
    Fulfilment,
    Order,
    OrderSource,
    OrderStatus,
    OrderStatusEvent,
    PaymentMethod,
    StoredChoice,
)
from itacate.orders.policy import FINAL_STATUSES
from itacate.orders.references import select_reference
from itacate.users.models import Role

STATUS_INTERVAL = timedelta(minutes=7)
MESSAGE_INTERVAL = timedelta(minutes=2)
# Longer than a real order's timeout, so that the orders outlast a day of development.
ACTIVE_ORDER_LIFETIME = timedelta(hours=12)


@dataclass(frozen=True)
class OrderEntry:
    customer: str
    picture: str
    status: OrderStatus
    age: timedelta
    quantity: int = 1
    prefers_delivery: bool = True
    note: str | None = None
    cash_amount_mxn: Decimal | None = None
    cancel_reason: str | None = None
    messages: tuple[tuple[Role, str], ...] = ()


def list_statuses_until(status: OrderStatus, fulfilment: Fulfilment) -> list[OrderStatus]:
    if status in {OrderStatus.CANCELLED, OrderStatus.DECLINED}:
        return [OrderStatus.REQUESTED, status]
    statuses = [
        OrderStatus.REQUESTED,
        OrderStatus.ACCEPTED,
        OrderStatus.PREPARING,
        OrderStatus.ON_THE_WAY
        if fulfilment is Fulfilment.DELIVERY
        else OrderStatus.READY_FOR_PICKUP,
        OrderStatus.COMPLETED,
    ]
    return statuses[: statuses.index(status) + 1]


def build_order(entry: OrderEntry, dish: Dish, kitchen: Kitchen, created_at: datetime) -> Order:
    home = CUSTOMERS_BY_SUBJECT[entry.customer]
    distance_meters = calculate_distance_meters(home.lat, home.lng, kitchen.lat, kitchen.lng)
    is_delivery = entry.prefers_delivery and is_within_delivery_range(kitchen, distance_meters)
    items_mxn = dish.price_mxn * entry.quantity
    delivery_mxn = kitchen.default_delivery_mxn if is_delivery else Decimal(0)
    return Order(
        customer_id=derive_id("user", entry.customer),
        kitchen_id=kitchen.id,
        cook_id=kitchen.owner_id,
        source=OrderSource.DISH,
        dish_id=dish.id,
        title=dish.title,
        photo_url=next(iter(dish.photo_urls), None),
        choices=[
            StoredChoice(
                name=group["name"],
                option=group["options"][(entry.quantity - 1) % len(group["options"])],
            )
            for group in dish.choice_groups
        ],
        quantity=entry.quantity,
        unit_price_mxn=dish.price_mxn,
        items_mxn=items_mxn,
        delivery_mxn=delivery_mxn,
        total_mxn=items_mxn + delivery_mxn,
        payment_method=PaymentMethod.CASH if entry.cash_amount_mxn else PaymentMethod.TRANSFER,
        cash_amount_mxn=entry.cash_amount_mxn,
        fulfilment=Fulfilment.DELIVERY if is_delivery else Fulfilment.PICKUP,
        lat=home.lat if is_delivery else None,
        lng=home.lng if is_delivery else None,
        address_details=home.address if is_delivery else None,
        customer_note=entry.note,
        status=entry.status,
        cancel_reason=entry.cancel_reason,
        cancelled_by=Role.COOK if entry.cancel_reason else None,
        created_at=created_at,
    )


async def add_order(
    session: AsyncSession, entry: OrderEntry, now: datetime, order_id: UUID | None = None
) -> Order:
    dish = await session.get_one(Dish, derive_id("dish", entry.picture))
    kitchen = await session.get_one(Kitchen, dish.kitchen_id)
    order = build_order(entry, dish, kitchen, now - entry.age)
    order.id = order_id or order.id
    order.reference = await select_reference(session, order.cook_id)

    status_times = {
        status: order.created_at + index * STATUS_INTERVAL
        for index, status in enumerate(list_statuses_until(order.status, order.fulfilment))
    }
    order.updated_at = status_times[order.status]
    order.accepted_at = status_times.get(OrderStatus.ACCEPTED)
    if order.status in FINAL_STATUSES:
        order.finished_at = order.updated_at
    else:
        order.deadline_at = now + ACTIVE_ORDER_LIFETIME
        order.portion_date = dish.available_date
        dish.portions_left -= order.quantity
    session.add(order)
    await session.flush()

    session.add_all(
        OrderStatusEvent(order_id=order.id, status=status, created_at=changed_at)
        for status, changed_at in status_times.items()
    )
    add_messages(session, order, entry.messages)
    return order


def add_messages(
    session: AsyncSession, order: Order, messages: tuple[tuple[Role, str], ...]
) -> None:
    """The last message of an unfinished order is unread."""
    for sequence, (role, body) in enumerate(messages, start=1):
        message = Message(
            order_id=order.id,
            sequence=sequence,
            sender_id=order.cook_id if role is Role.COOK else order.customer_id,
            client_id=str(uuid4()),
            body=body,
            sent_at=order.created_at + STATUS_INTERVAL + sequence * MESSAGE_INTERVAL,
        )
        session.add(message)
    order.message_count = len(messages)
    if messages and order.finished_at is None:
        last_role = messages[-1][0]
        order.customer_unread_count = int(last_role is Role.COOK)
        order.cook_unread_count = int(last_role is Role.CUSTOMER)
