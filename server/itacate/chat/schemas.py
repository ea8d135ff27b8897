from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from itacate.core.schemas import RequestSchema, ResponseSchema, TrimmedText

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class ChatMessage(ResponseSchema):
    id: UUID
    order_id: UUID
    sender_id: UUID
    body: str
    sent_at: datetime
    client_id: str
    sequence: int = Field(description="The message's position in its chat, from 1.")


class ChatJoin(RequestSchema):
    order_id: UUID


class ChatSend(RequestSchema):
    order_id: UUID
    body: Annotated[str, TrimmedText(min_length=1, max_length=1000)]
    client_id: Annotated[str, TrimmedText(min_length=1, max_length=64)]


class MessagesRead(RequestSchema):
    sequence: SequenceNumber = Field(description="The newest message that the caller has seen.")
