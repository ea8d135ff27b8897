from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from itacate.core.geo import Latitude, Longitude
from itacate.core.money import DeliveryCost, Money, Price
from itacate.core.pagination import PageQuery
from itacate.core.schemas import (
    AddressDetails,
    PhotoUrl,
    RequestSchema,
    ResponseSchema,
    Timestamp,
    TrimmedText,
)
from itacate.cravings.models import CravingStatus, ProposalStatus
from itacate.orders.models import Fulfilment


class CravingPin(RequestSchema):
    lat: Latitude
    lng: Longitude


class CravingCreate(CravingPin):
    text: Annotated[str, TrimmedText(min_length=10, max_length=280)]
    fulfilment: Fulfilment
    wanted_by: Timestamp
    photo_url: PhotoUrl | None = None
    budget_mxn: Price | None = None
    address_details: AddressDetails | None = None


class ProposalCreate(RequestSchema):
    price_mxn: Price
    delivery_mxn: DeliveryCost = Decimal(0)
    ready_at: Timestamp
    message: Annotated[str, TrimmedText(max_length=200)] = ""


class CravingListQuery(PageQuery):
    state: Literal["active", "history"] = "active"


class CravingReach(ResponseSchema):
    kitchen_count: int


class ProposalKitchen(ResponseSchema):
    id: UUID
    owner_id: UUID
    name: str
    avatar_url: str | None
    rating_avg: float | None
    rating_count: int


class ProposalDetail(ResponseSchema):
    id: UUID
    craving_id: UUID
    kitchen_id: UUID
    kitchen: ProposalKitchen
    distance_meters: int | None = Field(
        description="Rounded to 100 m. Null once either account is deleted."
    )
    price_mxn: Money
    delivery_mxn: Money
    total_mxn: Money
    ready_at: datetime
    message: str
    status: ProposalStatus
    is_over_budget: bool = Field(description="The total, delivery included, exceeds the budget.")
    is_late: bool
    created_at: datetime


class CravingCustomer(ResponseSchema):
    display_name: str | None
    rating_avg: float | None
    rating_count: int


class CravingDetail(ResponseSchema):
    id: UUID
    customer_id: UUID
    customer: CravingCustomer
    is_own: bool
    text: str
    photo_url: str | None
    thumbnail_url: str | None
    budget_mxn: Money | None
    fulfilment: Fulfilment
    wanted_by: datetime
    expires_at: datetime
    status: CravingStatus
    created_at: datetime
    lat: float | None = Field(description="For the owner, and for a cook who has the pin's grant.")
    lng: float | None
    address_details: str | None = Field(description="For the owner only.")
    distance_meters: int | None = Field(description="For a cook only, rounded to 100 m.")
    proposals: list[ProposalDetail] = Field(
        description="Each kitchen's latest proposal, oldest first. A cook gets only their own."
    )
    order_id: UUID | None
    can_propose: bool
