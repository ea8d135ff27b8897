from uuid import UUID

from fastapi import APIRouter, status

from itacate.auth.dependencies import CurrentCaller
from itacate.chat import queries, service
from itacate.chat.schemas import ChatMessage, MessagesRead
from itacate.core.events import commit_and_publish_events
from itacate.core.pagination import Page, PageQueryDep
from itacate.core.runtime import SessionDep
from itacate.orders.queries import get_participant_order

router = APIRouter(prefix="/orders/{order_id}/messages", tags=["chat"])


@router.get("")
async def list_messages(
    order_id: UUID, page_query: PageQueryDep, session: SessionDep, caller: CurrentCaller
) -> Page[ChatMessage]:
    """Newest first. History stays readable after the chat locks."""
    order = await get_participant_order(session, order_id, caller.user_id)
    return await queries.list_messages(session, order.id, page_query)


@router.post("/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_messages_read(
    order_id: UUID, body: MessagesRead, session: SessionDep, caller: CurrentCaller
) -> None:
    order = await get_participant_order(session, order_id, caller.user_id, lock=True)
    await service.mark_messages_read(session, order, caller.user_id, body.sequence)
    await commit_and_publish_events(session)
