from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from itacate.core.pagination import Page
from itacate.core.schemas import PhotoUrl, RequestSchema, ResponseSchema, TrimmedText
from itacate.reviews.models import ReviewTargetType

EmojiScore = Annotated[int, Field(ge=1, le=5, strict=True)]
Comment = Annotated[str, TrimmedText(max_length=300)]


class ReviewCreate(RequestSchema):
    order_id: UUID
    emoji_score: EmojiScore
    comment: Comment | None = None
    photo_url: PhotoUrl | None = None


class ReviewUpdate(RequestSchema):
    """An absent field keeps its value; a null `comment` or `photoUrl` removes it."""

    emoji_score: EmojiScore | None = None
    comment: Comment | None = None
    photo_url: PhotoUrl | None = None


class ReviewAuthor(ResponseSchema):
    id: UUID
    name: str = Field(description="The kitchen's name in a review of a customer")
    avatar_thumbnail_url: str | None


class ReviewDetail(ResponseSchema):
    id: UUID
    target_type: ReviewTargetType
    target_id: UUID
    order_id: UUID | None = Field(description="Only for the order's customer and cook")
    author_id: UUID | None
    author: ReviewAuthor | None = Field(description="Null after the author's account is deleted")
    dish_title: str | None = Field(description="Null for an order that came from a craving")
    emoji_score: int
    comment: str | None
    photo_url: str | None
    thumbnail_url: str | None
    created_at: datetime
    is_own: bool


class RatingSummary(ResponseSchema):
    rating_avg: float | None
    rating_count: int
    score_counts: list[int] = Field(description="The number of reviews with score 1 to 5")


class ReviewPage(Page[ReviewDetail]):
    summary: RatingSummary
