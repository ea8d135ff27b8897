from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema
from typing_extensions import TypedDict

from itacate.core.geo import Latitude, Longitude
from itacate.core.money import MAX_PRICE_MXN, Money
from itacate.core.pagination import PageQuery
from itacate.core.schemas import RequestSchema, ResponseSchema, TrimmedText
from itacate.dishes.schemas import MenuDish
from itacate.kitchens.schemas import KitchenFields, ServingPeriod

MAX_MAP_RADIUS_KM = 3


class ViewerPosition(RequestSchema):
    lat: Latitude
    lng: Longitude


class MapQuery(PageQuery, ViewerPosition):
    km: float = Field(default=MAX_MAP_RADIUS_KM, gt=0, le=MAX_MAP_RADIUS_KM)
    query: Annotated[str, TrimmedText(max_length=100)] = Field(
        default="", description="Words that all occur in the title, description or kitchen name."
    )
    delivers_to_me: bool = False
    max_price_mxn: float = Field(default=MAX_PRICE_MXN, gt=0)
    is_vegetarian: bool = Field(default=False, description="False does not filter.")


# The map's items are TypedDicts, which need no constructor call and take their aliases from
# `Page`. They hold floats and text, since `Money` and `UUID` cost Python calls per value.
UuidText = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]


class NearbyDishKitchen(TypedDict):
    id: UuidText
    name: str
    rating_avg: float | None
    rating_count: int
    offers_delivery: bool
    default_delivery_mxn: float
    delivers_to_me: bool


class NearbyDish(TypedDict):
    id: UuidText
    title: str
    price_mxn: float
    photo_urls: list[str]
    thumbnail_url: str | None
    portions_left: int
    is_vegetarian: bool
    spice_level: int
    distance_meters: int
    kitchen: NearbyDishKitchen


class KitchenPin(TypedDict):
    id: UuidText
    name: str
    lat: float
    lng: float
    distance_meters: int
    price_from_mxn: float
    dish_count: int


class UnavailableReason(StrEnum):
    OWN_KITCHEN = "own_kitchen"
    KITCHEN_PAUSED = "kitchen_paused"
    KITCHEN_CLOSED = "kitchen_closed"
    NOT_TODAY = "not_today"
    SOLD_OUT = "sold_out"


class PublicKitchen(KitchenFields):
    avatar_url: str | None = Field(description="The thumbnail of the cook's avatar.")
    serving_window: ServingPeriod | None = Field(description="Today's serving hours.")
    has_serving_ended: bool
    is_own: bool
    is_followed: bool
    menu_url: str
    distance_meters: int | None = Field(description="Null without `lat` and `lng`.")
    delivers_to_me: bool | None = Field(description="Null without `lat` and `lng`.")


class KitchenDetail(PublicKitchen):
    dishes: list[MenuDish] = Field(description="Today's dishes, the sold-out ones last.")


class DishDetail(MenuDish):
    kitchen: PublicKitchen
    distance_meters: int | None
    can_order: bool
    unavailable_reason: UnavailableReason | None


class FollowedKitchen(ResponseSchema):
    id: UUID
    name: str
    bio: str
    rating_avg: float | None
    rating_count: int
    active: bool
    dish_count: int = Field(description="The dishes on sale now.")
    price_from_mxn: Money | None
    thumbnail_url: str | None = Field(description="A photo of one of the dishes on sale now.")
