from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Uuid, bindparam
from sqlmodel import and_, case, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.chat.models import Message
from itacate.chat.schemas import ChatMessage, SequenceNumber
from itacate.core.errors import NotFoundError
from itacate.core.pagination import Page, PageQuery, decode_cursor, split_page
from itacate.moderation.blocks import build_blocked_condition
from itacate.orders.models import Order
from itacate.users.guards import IS_USER_ACTIVE
from itacate.users.models import User

_SORT_KEY_ADAPTER: TypeAdapter[tuple[int]] = TypeAdapter(tuple[SequenceNumber])

_USER_ID = bindparam("user_id", type_=Uuid)
# NULL for a stranger, who therefore joins no counterpart and gets no row.
_COUNTERPART_ID = case(
    (col(Order.customer_id) == _USER_ID, Order.cook_id),
    (col(Order.cook_id) == _USER_ID, Order.customer_id),
)
_IS_COUNTERPART_REACHABLE = and_(
    IS_USER_ACTIVE,
    ~build_blocked_condition(col(User.id), _USER_ID),
)
_SELECT_CHAT = (
    select(Order, _IS_COUNTERPART_REACHABLE)
    .join_from(Order, User, col(User.id) == _COUNTERPART_ID)
    .where(Order.id == bindparam("order_id"))
)
_LOCK_CHAT = (
    select(Order, _IS_COUNTERPART_REACHABLE, Message)
    .join_from(Order, User, col(User.id) == _COUNTERPART_ID)
    .outerjoin_from(
        Order,
        Message,
        and_(Message.sender_id == _USER_ID, Message.client_id == bindparam("client_id")),
    )
    .where(Order.id == bindparam("order_id"))
    .with_for_update(of=Order, key_share=True)
    .execution_options(populate_existing=True)
)


class Chat(NamedTuple):
    order: Order
    is_counterpart_reachable: bool


async def get_chat(session: AsyncSession, order_id: UUID, user_id: UUID) -> Chat:
    params = {"order_id": order_id, "user_id": user_id}
    row = (await session.exec(_SELECT_CHAT, params=params)).first()
    if row is None:
        raise NotFoundError(f"Order {order_id} does not exist or is not visible")
    return Chat(*row)


async def lock_chat(
    session: AsyncSession, order_id: UUID, user_id: UUID, client_id: str
) -> tuple[Chat, Message | None]:
    """Also returns the message that `user_id`, whose row must be locked, sent as `client_id`.

    The order's lock makes sequences commit in ascending order, so a reader never skips one.
    """
    params = {"order_id": order_id, "user_id": user_id, "client_id": client_id}
    row = (await session.exec(_LOCK_CHAT, params=params)).first()
    if row is None:
        raise NotFoundError(f"Order {order_id} does not exist or is not visible")
    order, is_counterpart_reachable, stored_message = row
    return Chat(order, is_counterpart_reachable), stored_message


async def list_messages(
    session: AsyncSession, order_id: UUID, page_query: PageQuery
) -> Page[ChatMessage]:
    statement = (
        select(Message)
        .where(Message.order_id == order_id, col(Message.hidden_at).is_(None))
        .order_by(col(Message.sequence).desc())
        .limit(page_query.limit + 1)
    )
    if page_query.cursor:
        [sequence] = decode_cursor(page_query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(Message.sequence < sequence)
    messages, next_cursor = split_page(
        (await session.exec(statement)).all(), page_query.limit, lambda item: (item.sequence,)
    )
    return Page(items=list(map(ChatMessage.model_validate, messages)), next_cursor=next_cursor)
