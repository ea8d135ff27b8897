from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, Integer, String, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from itacate.core.tables import Record


class Role(StrEnum):
    CUSTOMER = "customer"
    COOK = "cook"


class User(Record, table=True):
    """A deleted account keeps this row, emptied, so that its orders still open."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "erasure_due_at", postgresql_where=text("erasure_due_at IS NOT NULL")),
    )

    auth_id: str | None = Field(unique=True)
    display_name: str | None = None
    phone_e164: str | None = None
    avatar_url: str | None = None
    is_cook: bool = False
    last_lat: float | None = None
    last_lng: float | None = None
    rating_avg: float | None = None
    rating_count: int = 0
    # The number of reviews as a customer with score 1 to 5.
    score_counts: list[int] = Field(default_factory=lambda: [0] * 5, sa_type=ARRAY(Integer))
    muted_notification_types: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    terms_version: str | None = None
    terms_accepted_at: datetime | None = None
    suspended_at: datetime | None = None
    deleted_at: datetime | None = None
    # Set while part of a deleted account's history may remain for the worker to erase.
    erasure_due_at: datetime | None = None

    @property
    def is_active(self) -> bool:
        return self.deleted_at is None and self.suspended_at is None
