from datetime import datetime, time
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema

from itacate.core.geo import Latitude, Longitude
from itacate.core.money import DeliveryCost, Money
from itacate.core.schemas import AddressDetails, RequestSchema, ResponseSchema, TrimmedText


def truncate_wall_time(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("A wall time is in the kitchen's time zone and takes no offset")
    return value.replace(second=0, microsecond=0)


def format_wall_time(value: time) -> str:
    return value.isoformat("minutes")


WallTime = Annotated[
    time,
    AfterValidator(truncate_wall_time),
    PlainSerializer(format_wall_time, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]


class KitchenInput(RequestSchema):
    """An omitted optional field keeps its stored value."""

    name: Annotated[str, TrimmedText(min_length=1, max_length=60)]
    bio: Annotated[str, TrimmedText(max_length=300)] = ""
    lat: Latitude
    lng: Longitude
    address_details: AddressDetails | None = None
    offers_delivery: bool
    default_delivery_mxn: DeliveryCost = Decimal(0)
    delivery_radius_km: float = Field(default=1, ge=0.5, le=3)
    opens_at: WallTime | None = None
    closes_at: WallTime | None = None
    active: bool = True


class KitchenActivityUpdate(RequestSchema):
    active: bool


class KitchenFields(ResponseSchema):
    """What any signed-in user may know about a kitchen."""

    id: UUID
    owner_id: UUID
    name: str
    bio: str
    lat: float
    lng: float
    time_zone: str
    offers_delivery: bool
    default_delivery_mxn: Money
    delivery_radius_km: float
    opens_at: WallTime | None
    closes_at: WallTime | None
    rating_avg: float | None
    rating_count: int
    active: bool


class ServingPeriod(ResponseSchema):
    starts_at: datetime
    ends_at: datetime


class OwnKitchen(KitchenFields):
    serving_window: ServingPeriod | None = Field(description="Today's serving hours.")
    address_details: str | None
    menu_url: str
    remaining_pin_change_count: int
