from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from itacate.core.errors import ErrorBody
from itacate.core.geo import Latitude, Longitude
from itacate.core.money import Money, Total
from itacate.core.pagination import PageQuery
from itacate.core.schemas import (
    AddressDetails,
    RequestSchema,
    ResponseSchema,
    Timestamp,
    TrimmedText,
)
from itacate.orders.models import (
    Fulfilment,
    OrderSource,
    OrderStatus,
    PaymentMethod,
    ServerCancellationCause,
)
from itacate.users.models import Role


class OrderChoiceInput(RequestSchema):
    name: Annotated[str, TrimmedText(max_length=200)]
    option: Annotated[str, TrimmedText(max_length=200)]


class OrderCreate(RequestSchema):
    dish_id: UUID
    quantity: int = Field(ge=1, le=50)
    fulfilment: Fulfilment
    expected_total_mxn: Total
    lat: Latitude | None = None
    lng: Longitude | None = None
    address_details: AddressDetails | None = None
    customer_note: Annotated[str, TrimmedText(max_length=200)] | None = None
    choices: list[OrderChoiceInput] = Field(
        default_factory=list, max_length=3, description="An omitted group takes its default."
    )
    scheduled_at: Timestamp | None = Field(
        default=None, description="Within the serving hours; absent means as soon as possible."
    )
    payment_method: PaymentMethod | None = None
    cash_amount_mxn: Total | None = None


class OrderStatusUpdate(RequestSchema):
    status: OrderStatus
    cancel_reason: Annotated[str, TrimmedText(max_length=200)] | None = None


class OrderAdvance(RequestSchema):
    order_id: UUID
    status: Literal[
        OrderStatus.ACCEPTED,
        OrderStatus.PREPARING,
        OrderStatus.ON_THE_WAY,
        OrderStatus.READY_FOR_PICKUP,
    ]


class OrderAdvanceBatch(RequestSchema):
    updates: list[OrderAdvance] = Field(min_length=1, max_length=100)


class OrderListQuery(PageQuery):
    role: Role = Role.CUSTOMER
    state: Literal["active", "history"] = "active"


class OrderChoice(ResponseSchema):
    name: str
    option: str


class OrderTimelineEntry(ResponseSchema):
    status: OrderStatus
    created_at: datetime


class OrderCounterpart(ResponseSchema):
    """The kitchen for the customer, the customer for the cook. A deleted account has no name."""

    user_id: UUID
    name: str | None
    avatar_url: str | None
    phone_e164: str | None
    rating_avg: float | None
    rating_count: int


class PickupLocation(ResponseSchema):
    lat: float
    lng: float
    address_details: str | None


class OwnReview(ResponseSchema):
    id: UUID
    emoji_score: int
    comment: str | None
    photo_url: str | None
    can_edit: bool


class OrderSnapshot(ResponseSchema):
    """The columns that both participants always see."""

    id: UUID
    reference: str
    customer_id: UUID
    kitchen_id: UUID
    source: OrderSource
    dish_id: UUID | None
    craving_id: UUID | None
    proposal_id: UUID | None
    title: str
    photo_url: str | None
    choices: list[OrderChoice]
    quantity: int
    unit_price_mxn: Money
    items_mxn: Money
    delivery_mxn: Money
    total_mxn: Money
    payment_method: PaymentMethod | None
    cash_amount_mxn: Money | None
    fulfilment: Fulfilment
    customer_note: str | None
    scheduled_at: datetime | None
    status: OrderStatus
    cancel_reason: str | None
    cancelled_by: Role | None
    server_cancellation_cause: ServerCancellationCause | None
    created_at: datetime
    updated_at: datetime
    finished_at: datetime | None
    deadline_at: datetime | None
    message_count: int


class OrderDetail(OrderSnapshot):
    role: Role
    thumbnail_url: str | None
    counterpart: OrderCounterpart
    lat: float | None
    lng: float | None
    address_details: str | None
    pickup_location: PickupLocation | None
    status_events: list[OrderTimelineEntry]
    allowed_statuses: list[OrderStatus]
    can_chat: bool
    unread_message_count: int
    can_review: bool
    review: OwnReview | None
    can_reorder: bool


class OrderAdvanceFailure(ResponseSchema):
    order_id: UUID
    error: ErrorBody


class OrderAdvanceResult(ResponseSchema):
    orders: list[OrderDetail]
    failures: list[OrderAdvanceFailure]


class ChoiceCount(OrderChoice):
    quantity: int


class PreparationItem(ResponseSchema):
    title: str
    quantity: int
    choices: list[ChoiceCount]


class DailySales(ResponseSchema):
    date: date
    total_mxn: Money
    order_count: int


class KitchenDaySummary(ResponseSchema):
    waiting_order_count: int
    preparation_items: list[PreparationItem]
    sales_today_mxn: Money
    sales_last_seven_days_mxn: Money
    daily_sales: list[DailySales] = Field(description="Seven days, ending with today.")
