"""Ratings are counters on the reviewed row, so their cost is independent of the review count."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.kitchens.models import Kitchen
from itacate.reviews.models import ReviewTargetType
from itacate.users.models import User

ReviewTarget = Kitchen | User


async def lock_review_target(
    session: AsyncSession, target_type: ReviewTargetType, target_id: UUID
) -> ReviewTarget:
    model: type[ReviewTarget] = Kitchen if target_type is ReviewTargetType.KITCHEN else User
    return await session.get_one(
        model, target_id, with_for_update={"key_share": True}, populate_existing=True
    )


def update_rating(
    target: ReviewTarget, *, added_score: int | None = None, removed_score: int | None = None
) -> None:
    """`target` must come from `lock_review_target`."""
    score_counts = list(target.score_counts)
    if added_score is not None:
        score_counts[added_score - 1] += 1
    if removed_score is not None:
        score_counts[removed_score - 1] -= 1

    score_sum = sum(score * count for score, count in enumerate(score_counts, start=1))
    target.score_counts = score_counts
    target.rating_count = sum(score_counts)
    target.rating_avg = score_sum / target.rating_count if target.rating_count else None
