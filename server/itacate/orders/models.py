from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field
from typing_extensions import TypedDict

from itacate.core.clock import get_current_time
from itacate.core.tables import MONEY_TYPE, Record, Table, create_enum_type
from itacate.users.models import Role


class OrderStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    PREPARING = "preparing"
    ON_THE_WAY = "on_the_way"
    READY_FOR_PICKUP = "ready_for_pickup"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    DECLINED = "declined"


class OrderSource(StrEnum):
    DISH = "dish"
    CRAVING = "craving"


class Fulfilment(StrEnum):
    PICKUP = "pickup"
    DELIVERY = "delivery"


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"


class ServerCancellationCause(StrEnum):
    RESPONSE_TIMEOUT = "response_timeout"
    INACTIVITY_TIMEOUT = "inactivity_timeout"
    # One value for a block, a suspension and a deletion, so that a response reveals none of them.
    ACCOUNT_UNAVAILABLE = "account_unavailable"


class StoredChoice(TypedDict):
    name: str
    option: str


_IS_ACTIVE = text("finished_at IS NULL")


class Order(Record, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "customer_id", "finished_at", "id"),
        Index(None, "cook_id", "finished_at", "id"),
        Index(None, "deadline_at", postgresql_where=_IS_ACTIVE),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
        Index(None, "photo_url", postgresql_where=text("photo_url IS NOT NULL")),
        CheckConstraint("quantity > 0", name="quantity"),
        CheckConstraint("items_mxn = unit_price_mxn * quantity", name="items"),
        CheckConstraint("total_mxn = items_mxn + delivery_mxn", name="total"),
        CheckConstraint(
            "fulfilment = 'delivery' OR (delivery_mxn = 0 AND lat IS NULL)", name="pickup"
        ),
        CheckConstraint("customer_id <> cook_id", name="distinct_participants"),
    )

    reference: str = ""
    customer_id: UUID = Field(foreign_key="users.id")
    kitchen_id: UUID = Field(foreign_key="kitchens.id")
    # The kitchen's owner, copied here so that both roles use the same queries.
    cook_id: UUID = Field(foreign_key="users.id")
    source: OrderSource = Field(sa_type=create_enum_type(OrderSource))
    dish_id: UUID | None = Field(default=None, foreign_key="dishes.id")
    craving_id: UUID | None = Field(default=None, foreign_key="cravings.id", unique=True)
    proposal_id: UUID | None = Field(default=None, foreign_key="proposals.id", unique=True)

    title: str
    photo_url: str | None = None
    choices: list[StoredChoice] = Field(default_factory=list, sa_type=JSONB)
    quantity: int
    # The dish's `available_date` when the portions were reserved.
    portion_date: date | None = None
    unit_price_mxn: Decimal = Field(sa_type=MONEY_TYPE)
    items_mxn: Decimal = Field(sa_type=MONEY_TYPE)
    delivery_mxn: Decimal = Field(sa_type=MONEY_TYPE)
    total_mxn: Decimal = Field(sa_type=MONEY_TYPE)
    payment_method: PaymentMethod | None = Field(
        default=None, sa_type=create_enum_type(PaymentMethod)
    )
    cash_amount_mxn: Decimal | None = Field(default=None, sa_type=MONEY_TYPE)

    fulfilment: Fulfilment = Field(sa_type=create_enum_type(Fulfilment))
    lat: float | None = None
    lng: float | None = None
    address_details: str | None = None
    customer_note: str | None = None
    scheduled_at: datetime | None = None

    status: OrderStatus = Field(sa_type=create_enum_type(OrderStatus))
    cancel_reason: str | None = None
    # A cancelled order has either `cancelled_by` or `server_cancellation_cause`.
    cancelled_by: Role | None = Field(default=None, sa_type=create_enum_type(Role))
    server_cancellation_cause: ServerCancellationCause | None = Field(
        default=None, sa_type=create_enum_type(ServerCancellationCause)
    )
    updated_at: datetime = Field(default_factory=get_current_time)
    accepted_at: datetime | None = None
    finished_at: datetime | None = None
    remind_at: datetime | None = None
    # When the server cancels or completes the order unless its status changes first.
    deadline_at: datetime | None = None

    message_count: int = 0
    customer_unread_count: int = 0
    cook_unread_count: int = 0


class OrderStatusEvent(Table, table=True):
    __tablename__ = "order_status_events"

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    status: OrderStatus = Field(sa_type=create_enum_type(OrderStatus), primary_key=True)
