from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.chat.errors import ChatLockedError, ClientIdReusedError
from itacate.chat.models import Message
from itacate.chat.queries import Chat, lock_chat
from itacate.chat.schemas import ChatMessage, ChatSend
from itacate.core.events import SocketEvent, get_chat_room, queue_event
from itacate.notifications.models import NewNotification, Notification, NotificationType
from itacate.notifications.service import create_notifications, mark_notifications_read
from itacate.orders.models import Order
from itacate.orders.policy import get_counterpart_id, get_role, get_unread_count, is_contact_open
from itacate.users.guards import lock_active_user
from itacate.users.models import Role

_DELETE_MESSAGE_NOTIFICATION = (
    delete(Notification)
    .where(
        col(Notification.ref_id) == bindparam("order_id"),
        col(Notification.user_id) == bindparam("user_id"),
        col(Notification.type) == NotificationType.NEW_MESSAGE,
    )
    .execution_options(synchronize_session=False)
)


def require_open_chat(chat: Chat) -> None:
    if not is_contact_open(chat.order):
        raise ChatLockedError(f"Order {chat.order.id} was not accepted or ended over 48 h ago")
    if not chat.is_counterpart_reachable:
        raise ChatLockedError(f"The other participant of order {chat.order.id} is not reachable")


async def send_message(session: AsyncSession, sender_id: UUID, request: ChatSend) -> ChatMessage:
    """A repeated `clientId` returns the stored message, also when the chat has locked since."""
    await lock_active_user(session, sender_id)
    chat, stored_message = await lock_chat(session, request.order_id, sender_id, request.client_id)
    if stored_message:
        if stored_message.order_id != request.order_id:
            raise ClientIdReusedError("clientId already names a message of another order")
        return ChatMessage.model_validate(stored_message)

    require_open_chat(chat)
    order = chat.order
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
    notification = NewNotification(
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


def set_unread_count(order: Order, user_id: UUID, unread_count: int) -> None:
    if get_role(order, user_id) is Role.CUSTOMER:
        order.customer_unread_count = unread_count
    else:
        order.cook_unread_count = unread_count
