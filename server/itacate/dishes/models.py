from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, String, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field
from typing_extensions import TypedDict

from itacate.core.tables import MONEY_TYPE, Record


class StoredChoiceGroup(TypedDict):
    name: str
    options: list[str]
    default_option: str


class Dish(Record, table=True):
    __tablename__ = "dishes"
    __table_args__ = (
        # With the date first, a date missing from the planner's statistics gets a slow plan.
        # The price lets the map's price filter reject a dish without reading its row.
        Index(
            None,
            "kitchen_id",
            "available_date",
            "price_mxn",
            postgresql_where=text("portions_left > 0"),
        ),
        Index(None, "kitchen_id", "created_at", "id"),
        CheckConstraint("price_mxn > 0 AND price_mxn <= 5000", name="price"),
        CheckConstraint("portions_left >= 0", name="portions_left"),
    )

    kitchen_id: UUID = Field(foreign_key="kitchens.id")
    title: str
    description: str = ""
    # Title and description without case or accents.
    search_text: str = ""
    price_mxn: Decimal = Field(sa_type=MONEY_TYPE)
    photo_urls: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    choice_groups: list[StoredChoiceGroup] = Field(default_factory=list, sa_type=JSONB)
    allergens: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    is_vegetarian: bool = False
    spice_level: int = 0
    available_date: date | None = None
    portions_left: int = 0
    initial_portion_count: int = 0
    # False once the cook marks the dish sold out; a restored portion does not undo that.
    is_available: bool = True
    archived_at: datetime | None = None
    hidden_at: datetime | None = None
