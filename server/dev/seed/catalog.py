"""The neighbourhood in catalog.json. A `subject` signs in with the ID token `dev:<subject>`."""

from datetime import time
from decimal import Decimal
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import Field

from itacate.core.schemas import RequestSchema
from itacate.dishes.schemas import Allergen

TIME_ZONE = "America/Mexico_City"


class DishEntry(RequestSchema):
    picture: str
    title: str
    description: str
    price_mxn: Decimal
    portion_count: int
    # False leaves the dish on an earlier menu, so that its cook has one to repeat.
    is_daily: bool = True
    allergens: list[Allergen] = Field(default_factory=list)
    is_vegetarian: bool = False
    spice_level: int = 0
    choices: dict[str, list[str]] = Field(default_factory=dict)


class CustomerEntry(RequestSchema):
    subject: str
    name: str
    lat: float
    lng: float
    address: str


class KitchenEntry(CustomerEntry):
    owner_name: str
    bio: str
    opens_at: time | None = None
    delivery_mxn: Decimal | None = None
    delivery_radius_km: float = 1
    scores: list[int]
    dishes: list[DishEntry]


class Catalog(RequestSchema):
    customers: list[CustomerEntry]
    kitchens: list[KitchenEntry]


CATALOG = Catalog.model_validate_json(Path(__file__).with_name("catalog.json").read_bytes())
CUSTOMERS_BY_SUBJECT = {entry.subject: entry for entry in CATALOG.customers}


def derive_id(kind: str, *keys: object) -> UUID:
    """The same ID on every run, which lets a later run find the record."""
    return uuid5(NAMESPACE_URL, "/".join(map(str, ("itacate://seed", kind, *keys))))
