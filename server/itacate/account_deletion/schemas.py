from uuid import UUID

from pydantic import Field

from itacate.core.schemas import ResponseSchema
from itacate.orders.models import OrderStatus
from itacate.users.models import Role


class DeletionPreviewOrder(ResponseSchema):
    id: UUID
    reference: str
    title: str
    thumbnail_url: str | None
    counterpart_name: str | None
    role: Role
    status: OrderStatus
    will_be_cancelled: bool = Field(description="False when the order runs to its normal end")


class DeletionPreview(ResponseSchema):
    orders: list[DeletionPreviewOrder]
    open_craving_count: int
    pending_proposal_count: int
