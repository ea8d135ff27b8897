"""The orders in progress, created once per date."""

from datetime import timedelta
from decimal import Decimal

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalog import TIME_ZONE, derive_id
from dev.seed.orders import OrderEntry, add_order
from dev.seed.participants import can_trade
from itacate.core.clock import get_current_time, get_local_date
from itacate.dishes.models import Dish
from itacate.kitchens.models import Kitchen
from itacate.notifications.models import Notification
from itacate.orders.models import Order, OrderStatus
from itacate.orders.ordering_rules import count_orderable_portions
from itacate.orders.transitions import build_status_notification
from itacate.users.models import Role

DAILY_ORDERS = [
    OrderEntry(
        "lucia",
        "mole-poblano",
        OrderStatus.PREPARING,
        timedelta(minutes=24),
        quantity=2,
        note="Con tortillas extra, por favor.",
        cash_amount_mxn=Decimal(500),
        messages=(
            (Role.COOK, "¡Hola, Lucía! Ya estoy calentando tu mole."),
            (Role.CUSTOMER, "¡Gracias, Doña Carmen! El timbre no sirve, ¿me avisa por aquí?"),
            (Role.COOK, "Claro que sí. Te mando un poquito de arroz de pilón 😊"),
        ),
    ),
    OrderEntry("lucia", "flan", OrderStatus.REQUESTED, timedelta(minutes=3), quantity=2),
    OrderEntry(
        "andres",
        "milanesa",
        OrderStatus.ACCEPTED,
        timedelta(minutes=15),
        cash_amount_mxn=Decimal(200),
        messages=((Role.CUSTOMER, "Buen día, ¿le puede poner la salsa aparte?"),),
    ),
    OrderEntry(
        "paola",
        "chiles-rellenos",
        OrderStatus.READY_FOR_PICKUP,
        timedelta(minutes=35),
        prefers_delivery=False,
    ),
    OrderEntry("sofia", "mole-poblano", OrderStatus.REQUESTED, timedelta(minutes=8), quantity=3),
    OrderEntry(
        "diego",
        "milanesa",
        OrderStatus.REQUESTED,
        timedelta(minutes=6),
        quantity=2,
        note="Sin cebolla en la ensalada.",
        cash_amount_mxn=Decimal(500),
    ),
    OrderEntry(
        "valeria",
        "mole-poblano",
        OrderStatus.REQUESTED,
        timedelta(minutes=4),
        prefers_delivery=False,
    ),
    OrderEntry(
        "emilio",
        "chiles-rellenos",
        OrderStatus.REQUESTED,
        timedelta(minutes=1),
        cash_amount_mxn=Decimal(200),
    ),
    OrderEntry("diego", "tostadas-de-tinga", OrderStatus.REQUESTED, timedelta(minutes=5)),
]


async def create_daily_orders(session: AsyncSession) -> None:
    now = get_current_time()
    for index, entry in enumerate(DAILY_ORDERS):
        order_id = derive_id("order", get_local_date(TIME_ZONE), index)
        if await session.get(Order, order_id) is None and await can_place_order(session, entry):
            add_status_notification(session, await add_order(session, entry, now, order_id))


async def can_place_order(session: AsyncSession, entry: OrderEntry) -> bool:
    dish = await session.get(Dish, derive_id("dish", entry.picture))
    if dish is None:
        return False
    kitchen = await session.get_one(Kitchen, dish.kitchen_id)
    has_portions = (count_orderable_portions(dish, kitchen) or 0) >= entry.quantity
    return has_portions and await can_trade(session, derive_id("user", entry.customer), kitchen)


def add_status_notification(session: AsyncSession, order: Order) -> None:
    if order.status is OrderStatus.REQUESTED:
        notification = build_status_notification(order, order.cook_id, order.customer_id)
    else:
        notification = build_status_notification(order, order.customer_id, order.cook_id)
    session.add(Notification.model_validate(notification, update={"created_at": order.updated_at}))
