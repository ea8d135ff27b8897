from datetime import date, datetime, time
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Integer, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, UTCDateTime

from itacate.core.tables import MONEY_TYPE, Record


class Kitchen(Record, table=True):
    __tablename__ = "kitchens"
    __table_args__ = (
        Index("ix_kitchens_point", text("point(lng, lat)"), postgresql_using="gist"),
        CheckConstraint("default_delivery_mxn BETWEEN 0 AND 5000", name="delivery_cost"),
        CheckConstraint("delivery_radius_km BETWEEN 0.5 AND 3", name="delivery_radius"),
        CheckConstraint("(opens_at IS NULL) = (closes_at IS NULL)", name="serving_hours_pair"),
        CheckConstraint("opens_at < closes_at", name="serving_hours_order"),
    )

    owner_id: UUID = Field(foreign_key="users.id", unique=True)
    name: str
    # `name` without case or accents.
    search_text: str = ""
    # At least the words of today's dishes, so that a search can skip a kitchen without reading
    # its dishes. With None, the search reads them.
    menu_search_text: str | None = None
    bio: str = ""
    lat: float
    lng: float
    time_zone: str
    address_details: str | None = None
    offers_delivery: bool = False
    default_delivery_mxn: Decimal = Field(default=Decimal(0), sa_type=MONEY_TYPE)
    delivery_radius_km: float = 1
    # Serving hours, as wall times in `time_zone`.
    opens_at: time | None = None
    closes_at: time | None = None
    rating_avg: float | None = None
    rating_count: int = 0
    # The number of reviews with score 1 to 5.
    score_counts: list[int] = Field(default_factory=lambda: [0] * 5, sa_type=ARRAY(Integer))
    # False while the cook has paused the kitchen.
    active: bool = True
    # Set while the owner is suspended or deleted; the cook cannot clear it.
    hidden_at: datetime | None = None
    pin_changed_at: list[datetime] = Field(default_factory=list, sa_type=ARRAY(UTCDateTime))
    last_menu_alert_date: date | None = None
    last_menu_repeat_date: date | None = None
