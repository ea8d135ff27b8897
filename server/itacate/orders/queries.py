from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Uuid, bindparam
from sqlalchemy.orm import aliased
from sqlmodel import case, col, literal_column, or_, select, true, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from itacate.core.errors import NotFoundError
from itacate.core.pagination import Page, decode_cursor, paginate_newest_first, split_page
from itacate.core.schemas import Timestamp
from itacate.dishes.models import Dish
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import build_blocked_condition
from itacate.orders.models import Order, OrderStatus, OrderStatusEvent
from itacate.orders.presentation import OrderRow, build_order_detail
from itacate.orders.schemas import OrderDetail, OrderListQuery
from itacate.reviews.models import Review
from itacate.users.models import Role, User

OrderRowSelect = Select[*tuple[Any, ...]]

_VIEWER_ID = bindparam("viewer_id", type_=Uuid)
_IS_PARTICIPANT = or_(Order.customer_id == _VIEWER_ID, Order.cook_id == _VIEWER_ID)
_COUNTERPART_ID = case(
    (col(Order.customer_id) == _VIEWER_ID, Order.cook_id), else_=Order.customer_id
)

# The LIMIT forces one lookup per order. With a plain join, a prepared statement's generic plan
# reads every review that the viewer has written.
_OwnReview = aliased(
    Review,
    select(Review)
    .where(Review.order_id == Order.id, Review.author_id == _VIEWER_ID)
    .limit(literal_column("1"))
    .lateral(),
)
_IS_BLOCKED = build_blocked_condition(col(User.id), _VIEWER_ID)

# The columns are `OrderRow`'s fields, in order.
_SELECT_ORDER_ROWS: OrderRowSelect = (
    Select(Order, Kitchen, User, Dish, _OwnReview, _IS_BLOCKED)
    .select_from(Order)
    .join(Kitchen, col(Kitchen.id) == Order.kitchen_id)
    .join(User, col(User.id) == _COUNTERPART_ID)
    .outerjoin(Dish, col(Dish.id) == Order.dish_id)
    .outerjoin(_OwnReview, true())
)

_QUEUE_KEY_ADAPTER: TypeAdapter[tuple[bool, Timestamp, UUID]] = TypeAdapter(
    tuple[bool, Timestamp, UUID]
)


async def get_participant_order(
    session: AsyncSession, order_id: UUID, user_id: UUID, *, lock: bool = False
) -> Order:
    statement = select(Order).where(Order.id == order_id, _IS_PARTICIPANT)
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    order = (await session.exec(statement, params={"viewer_id": user_id})).first()
    if order is None:
        raise NotFoundError(f"Order {order_id} does not exist or is not visible")
    return order


async def fetch_order_details(
    session: AsyncSession, statement: OrderRowSelect, viewer_id: UUID
) -> list[OrderDetail]:
    result = await session.exec(statement, params={"viewer_id": viewer_id})
    rows = [OrderRow(*columns) for columns in result]
    status_events = await session.exec(
        select(OrderStatusEvent).where(
            col(OrderStatusEvent.order_id).in_([row.order.id for row in rows])
        )
    )
    events_by_order_id = defaultdict(list)
    # The statuses are declared in the order in which they can occur.
    for event in sorted(status_events, key=lambda event: list(OrderStatus).index(event.status)):
        events_by_order_id[event.order_id].append(event)
    return [build_order_detail(row, events_by_order_id[row.order.id], viewer_id) for row in rows]


async def get_order_details(
    session: AsyncSession, order_ids: Sequence[UUID], viewer_id: UUID
) -> list[OrderDetail]:
    statement = _SELECT_ORDER_ROWS.where(col(Order.id).in_(order_ids), _IS_PARTICIPANT)
    return await fetch_order_details(session, statement, viewer_id)


async def get_order_detail(session: AsyncSession, order_id: UUID, viewer_id: UUID) -> OrderDetail:
    orders = await get_order_details(session, [order_id], viewer_id)
    if not orders:
        raise NotFoundError(f"Order {order_id} does not exist or is not visible")
    return orders[0]


def paginate_cook_queue(statement: OrderRowSelect, query: OrderListQuery) -> OrderRowSelect:
    """`requested` orders first, and the oldest first within each group."""
    sort_columns = (col(Order.accepted_at).is_not(None), col(Order.created_at), col(Order.id))
    if query.cursor:
        sort_key = decode_cursor(query.cursor, _QUEUE_KEY_ADAPTER)
        statement = statement.where(tuple_(*sort_columns) > sort_key)
    return statement.order_by(*sort_columns).limit(query.limit + 1)


def get_sort_key(order: OrderDetail) -> tuple[object, ...]:
    if order.finished_at:
        return order.finished_at, order.id
    if order.role is Role.COOK:
        return order.status is not OrderStatus.REQUESTED, order.created_at, order.id
    return order.created_at, order.id


async def list_orders(
    session: AsyncSession, viewer_id: UUID, query: OrderListQuery
) -> Page[OrderDetail]:
    participant_column = Order.cook_id if query.role is Role.COOK else Order.customer_id
    statement = _SELECT_ORDER_ROWS.where(participant_column == _VIEWER_ID)
    if query.state == "history":
        statement = statement.where(col(Order.finished_at).is_not(None))
        statement = paginate_newest_first(statement, query, col(Order.finished_at), col(Order.id))
    elif query.role is Role.COOK:
        statement = paginate_cook_queue(statement.where(col(Order.finished_at).is_(None)), query)
    else:
        statement = statement.where(col(Order.finished_at).is_(None))
        statement = paginate_newest_first(statement, query, col(Order.created_at), col(Order.id))
    orders = await fetch_order_details(session, statement, viewer_id)
    items, next_cursor = split_page(orders, query.limit, get_sort_key)
    return Page(items=list(items), next_cursor=next_cursor)
