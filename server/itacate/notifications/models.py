from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from itacate.core.tables import Record, create_enum_type
from itacate.orders.models import OrderStatus
from itacate.users.models import Role


class NotificationType(StrEnum):
    NEW_CRAVING_NEARBY = "new_craving_nearby"
    NEW_PROPOSAL = "new_proposal"
    PROPOSAL_ACCEPTED = "proposal_accepted"
    ORDER_STATUS = "order_status"
    NEW_MESSAGE = "new_message"
    NEW_REVIEW = "new_review"
    MENU_PUBLISHED = "menu_published"


# An order in progress continues after a block, a suspension or a deletion, and so do these.
ORDER_NOTIFICATION_TYPES = (NotificationType.ORDER_STATUS, NotificationType.PROPOSAL_ACCEPTED)


class NewNotification(Record):
    """A notification's columns. It is about ten times cheaper to construct than the table model."""

    user_id: UUID = Field(foreign_key="users.id")
    type: NotificationType = Field(sa_type=create_enum_type(NotificationType))
    ref_id: UUID = Field(index=True)
    # The view in which the recipient opens the notification.
    role: Role = Field(sa_type=create_enum_type(Role))
    actor_id: UUID | None = Field(default=None, foreign_key="users.id")
    order_status: OrderStatus | None = Field(default=None, sa_type=create_enum_type(OrderStatus))
    is_reminder: bool = False
    read: bool = False
    # None once no device is left to push to.
    push_due_at: datetime | None = None
    push_attempt_count: int = 0
    # The sessions that a retry skips, because their gateway gave a final answer.
    # Pydantic copies this default. With `default_factory=list` it would parse the signature of
    # `list` for each instance, which doubles the cost of notifying many recipients.
    pushed_session_ids: list[UUID] = Field(default=[], sa_type=ARRAY(Uuid))


class Notification(NewNotification, table=True):
    """Also the push outbox. It stores no names or text, so deletion leaves none behind."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("NOT read")),
        Index(None, "actor_id", "user_id"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
    )
