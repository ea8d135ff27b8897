from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from itacate.core.tables import Record, create_enum_type


class ReviewTargetType(StrEnum):
    KITCHEN = "kitchen"
    CUSTOMER = "customer"


class Review(Record, table=True):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("order_id", "author_id"),
        Index(None, "target_id", "created_at", "id"),
        Index(None, "photo_url", postgresql_where=text("photo_url IS NOT NULL")),
        CheckConstraint("emoji_score BETWEEN 1 AND 5", name="emoji_score"),
    )

    order_id: UUID = Field(foreign_key="orders.id")
    # None after the author deletes their account.
    author_id: UUID | None = Field(foreign_key="users.id", index=True)
    target_type: ReviewTargetType = Field(sa_type=create_enum_type(ReviewTargetType))
    target_id: UUID
    emoji_score: int
    comment: str | None = None
    photo_url: str | None = None
    hidden_at: datetime | None = None
