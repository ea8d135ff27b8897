from datetime import datetime
from uuid import UUID

from pydantic import Field

from itacate.core.schemas import RequestSchema, ResponseSchema, Timestamp
from itacate.notifications.models import NotificationType
from itacate.orders.models import OrderStatus
from itacate.users.models import Role


class NotificationItem(ResponseSchema):
    id: UUID
    type: NotificationType
    ref_id: UUID
    role: Role
    order_status: OrderStatus | None
    title: str
    body: str
    read: bool
    created_at: datetime


class UnreadNotificationCount(ResponseSchema):
    unread_count: int = Field(description="Counting stops at 100.")


class NotificationsRead(RequestSchema):
    notification_ids: list[UUID] | None = Field(default=None, max_length=100)
    created_until: Timestamp | None = Field(
        default=None, description="Notifications created after this time stay unread."
    )
