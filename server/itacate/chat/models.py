from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from itacate.core.clock import get_current_time


class Message(SQLModel, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("order_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    order_id: UUID = Field(foreign_key="orders.id")
    # The order's `message_count` after this message, assigned under the order's row lock.
    sequence: int
    sender_id: UUID = Field(foreign_key="users.id")
    client_id: str
    body: str
    sent_at: datetime = Field(default_factory=get_current_time)
    hidden_at: datetime | None = None
