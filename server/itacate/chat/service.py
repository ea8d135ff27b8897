from uuid import UUID

from sqlalchemy import Uuid, bindparam
from sqlmodel import and_, col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.chat.errors import ChatLockedError, ClientIdReusedError
from itacate.chat.models import Message
from itacate.chat.schemas import ChatMessage, ChatSend
from itacate.core.events import SocketEvent, get_chat_room, queue_event
from itacate.moderation.blocks import build_blocked_condition
from itacate.notifications.models import Notification, NotificationType
from itacate.notifications.service import create_notifications, mark_notifications_read
from itacate.orders.models import Order
from itacate.orders.policy import get_counterpart_id, get_role, is_contact_open
from itacate.orders.queries import get_participant_order
from itacate.users.guards import lock_active_user
from itacate.users.models import Role, User

_USER_ID = bindparam("user_id", type_=Uuid)

_SELECT_IS_REACHABLE = select(
    and_(
        col(User.deleted_at).is_(None),
        col(User.suspended_at).is_(None),
        ~build_blocked_condition(col(User.id), _USER_ID),
    )
).where(User.id == bindparam("counterpart_id"))

_SELECT_SENT_MESSAGE = select(Message).where(
    Message.sender_id == _USER_ID, Message.client_id == bindparam("client_id")
)

_DELETE_MESSAGE_NOTIFICATION = (
    delete(Notification)
    .where(
        col(Notification.ref_id) == bindparam("order_id"),
        col(Notification.user_id) == _USER_ID,
        col(Notification.type) == NotificationType.NEW_MESSAGE,
    )
    .execution_options(synchronize_session=False)
)


async def require_open_chat(session: AsyncSession, order: Order, user_id: UUID) -> None:
    if not is_contact_open(order):
        raise ChatLockedError(f"Order {order.id} was not accepted or ended more than 48 h ago")
    params = {"user_id": user_id, "counterpart_id": get_counterpart_id(order, user_id)}
    if not (await session.exec(_SELECT_IS_REACHABLE, params=params)).one():
        raise ChatLockedError(f"The other participant of order {order.id} is not reachable")


async def send_message(session: AsyncSession, sender_id: UUID, request: ChatSend) -> ChatMessage:
    """A repeated `clientId` returns the stored message, also when the chat has locked since."""
    await lock_active_user(session, sender_id)
    params = {"user_id": sender_id, "client_id": request.client_id}
    if stored_message := (await session.exec(_SELECT_SENT_MESSAGE, params=params)).first():
        if stored_message.order_id != request.order_id:
            raise ClientIdReusedError("clientId already names a message of another order")
        return ChatMessage.model_validate(stored_message)

    # The order's lock makes sequences commit in ascending order, so a reader never skips one.
    order = await get_participant_order(session, request.order_id, sender_id, lock=True)
    await require_open_chat(session, order, sender_id)
    recipient_id = get_counterpart_id(order, sender_id)
    order.message_count += 1
    set_unread_count(order, recipient_id, get_unread_count(order, recipient_id) + 1)
    message = Message(
        order_id=order.id,
        sequence=order.message_count,
        sender_id=sender_id,
        client_id=request.client_id,
        body=request.body,
    )
    session.add(message)

    chat_message = ChatMessage.model_validate(message)
    payload = chat_message.model_dump(mode="json")
    queue_event(session, SocketEvent([get_chat_room(order.id)], "chat:message", payload))
    await replace_message_notification(session, order, sender_id)
    return chat_message


async def replace_message_notification(
    session: AsyncSession, order: Order, sender_id: UUID
) -> None:
    """The list keeps one notification per chat, so a conversation does not bury other alerts."""
    recipient_id = get_counterpart_id(order, sender_id)
    params = {"order_id": order.id, "user_id": recipient_id}
    await session.exec(_DELETE_MESSAGE_NOTIFICATION, params=params)
    notification = Notification(
        user_id=recipient_id,
        type=NotificationType.NEW_MESSAGE,
        ref_id=order.id,
        role=get_role(order, recipient_id),
        actor_id=sender_id,
    )
    await create_notifications(session, [notification])


async def mark_messages_read(
    session: AsyncSession, order: Order, reader_id: UUID, sequence: int
) -> None:
    """`order` must be locked. A `sequence` older than an earlier one changes nothing."""
    newer_count = await session.exec(
        select(func.count()).where(
            Message.order_id == order.id,
            Message.sequence > sequence,
            Message.sender_id != reader_id,
            col(Message.hidden_at).is_(None),
        )
    )
    unread_count = min(newer_count.one(), get_unread_count(order, reader_id))
    set_unread_count(order, reader_id, unread_count)
    if unread_count == 0:
        await mark_notifications_read(
            session,
            reader_id,
            col(Notification.ref_id) == order.id,
            col(Notification.type) == NotificationType.NEW_MESSAGE,
        )


def get_unread_count(order: Order, user_id: UUID) -> int:
    is_customer = get_role(order, user_id) is Role.CUSTOMER
    return order.customer_unread_count if is_customer else order.cook_unread_count


def set_unread_count(order: Order, user_id: UUID, unread_count: int) -> None:
    if get_role(order, user_id) is Role.CUSTOMER:
        order.customer_unread_count = unread_count
    else:
        order.cook_unread_count = unread_count
