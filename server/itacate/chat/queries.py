from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.chat.models import Message
from itacate.chat.schemas import ChatMessage, SequenceNumber
from itacate.core.pagination import Page, PageQuery, decode_cursor, split_page

_SORT_KEY_ADAPTER: TypeAdapter[tuple[int]] = TypeAdapter(tuple[SequenceNumber])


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
