from uuid import uuid4

from itacate.chat.schemas import ChatSend
from itacate.chat.service import send_message
from itacate.core.events import commit_and_publish_events


async def post_message(session, order, sender_id, body="Hola", client_id=None):
    request = ChatSend(order_id=order.id, body=body, client_id=client_id or uuid4().hex)
    message = await send_message(session, sender_id, request)
    await commit_and_publish_events(session)
    return message
