from typing import Any, NamedTuple
from uuid import UUID

from sqlmodel import case, col, or_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from itacate.core.pagination import PageQuery, paginate_newest_first, split_page
from itacate.kitchens.models import Kitchen
from itacate.kitchens.queries import get_visible_kitchen
from itacate.media.references import get_thumbnail_url
from itacate.moderation.blocks import build_blocked_condition
from itacate.orders.models import Order, OrderSource
from itacate.reviews.models import Review, ReviewTargetType
from itacate.reviews.ratings import ReviewTarget
from itacate.reviews.schemas import RatingSummary, ReviewAuthor, ReviewDetail, ReviewPage
from itacate.users.guards import IS_USER_ACTIVE
from itacate.users.models import User


class ReviewRow(NamedTuple):
    review: Review
    customer_id: UUID
    cook_id: UUID
    dish_title: str | None
    author_name: str
    avatar_url: str | None


# The columns are `ReviewRow`'s fields, in order.
_SELECT_REVIEWS: Select[*tuple[Any, ...]] = (
    Select(
        Review,
        col(Order.customer_id),
        col(Order.cook_id),
        # The title of a craving's order is the customer's own text, which is not public.
        case((col(Order.source) == OrderSource.DISH, col(Order.title))),
        case(
            (col(Review.target_type) == ReviewTargetType.KITCHEN, col(User.display_name)),
            else_=col(Kitchen.name),
        ),
        col(User.avatar_url),
    )
    .join(Order, col(Order.id) == Review.order_id)
    .join(Kitchen, col(Kitchen.id) == Order.kitchen_id)
    .outerjoin(User, col(User.id) == Review.author_id)
)


async def get_review_detail(
    session: AsyncSession, review_id: UUID, viewer_id: UUID
) -> ReviewDetail:
    result = await session.exec(_SELECT_REVIEWS.where(col(Review.id) == review_id))
    return _build_review_detail(ReviewRow(*result.one()), viewer_id)


async def list_kitchen_reviews(
    session: AsyncSession, kitchen_id: UUID, viewer_id: UUID, page_query: PageQuery
) -> ReviewPage:
    kitchen = await get_visible_kitchen(session, kitchen_id, viewer_id)
    return await list_reviews(session, kitchen, viewer_id, page_query)


async def list_reviews(
    session: AsyncSession, target: ReviewTarget, viewer_id: UUID, page_query: PageQuery
) -> ReviewPage:
    """Omits blocked and suspended authors, whose scores still count in the summary."""
    author_id = col(Review.author_id)
    statement = _SELECT_REVIEWS.where(
        col(Review.target_id) == target.id,
        col(Review.hidden_at).is_(None),
        # Also true without an author. A deleted author remains until the review is erased.
        IS_USER_ACTIVE,
        or_(author_id.is_(None), ~build_blocked_condition(author_id, viewer_id)),
    )
    result = await session.exec(
        paginate_newest_first(statement, page_query, col(Review.created_at), col(Review.id))
    )
    rows, next_cursor = split_page(
        [ReviewRow(*columns) for columns in result],
        page_query.limit,
        lambda row: (row.review.created_at, row.review.id),
    )
    return ReviewPage(
        items=[_build_review_detail(row, viewer_id) for row in rows],
        next_cursor=next_cursor,
        summary=RatingSummary.model_validate(target),
    )


def _build_review_detail(row: ReviewRow, viewer_id: UUID) -> ReviewDetail:
    review = row.review
    author = None
    if review.author_id:
        author = ReviewAuthor(
            id=review.author_id,
            name=row.author_name,
            avatar_thumbnail_url=get_thumbnail_url(row.avatar_url),
        )
    return ReviewDetail(
        id=review.id,
        target_type=review.target_type,
        target_id=review.target_id,
        order_id=review.order_id if viewer_id in {row.customer_id, row.cook_id} else None,
        author_id=review.author_id,
        author=author,
        dish_title=row.dish_title,
        emoji_score=review.emoji_score,
        comment=review.comment,
        photo_url=review.photo_url,
        thumbnail_url=get_thumbnail_url(review.photo_url),
        created_at=review.created_at,
        is_own=review.author_id == viewer_id,
    )
