from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.errors import NotFoundError
from itacate.media.references import release_photos, require_own_photos
from itacate.moderation.blocks import is_blocked
from itacate.moderation.words import reject_prohibited_words
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.orders.models import Order
from itacate.orders.policy import get_counterpart_id, get_role
from itacate.orders.queries import get_participant_order
from itacate.reviews.errors import (
    DuplicateReviewError,
    OrderNotReviewableError,
    ReviewNotEditableError,
)
from itacate.reviews.models import Review, ReviewTargetType
from itacate.reviews.policy import is_order_reviewable, is_review_editable
from itacate.reviews.ratings import lock_review_target, update_rating
from itacate.reviews.schemas import ReviewCreate, ReviewUpdate
from itacate.users.guards import lock_active_user, lock_users
from itacate.users.models import User


async def create_review(session: AsyncSession, author_id: UUID, body: ReviewCreate) -> Review:
    order = await get_participant_order(session, body.order_id, author_id)
    await _lock_participants(session, order, author_id)
    counterpart = await session.get_one(User, get_counterpart_id(order, author_id))
    if not is_order_reviewable(order, counterpart):
        raise OrderNotReviewableError(
            f"Order {order.id} is not completed, or its other participant is deleted"
        )
    existing_review_ids = await session.exec(
        select(Review.id).where(Review.order_id == order.id, Review.author_id == author_id)
    )
    if existing_review_ids.first():
        raise DuplicateReviewError(f"User {author_id} has already reviewed order {order.id}")
    await _validate_content(session, author_id, body)

    is_customer = author_id == order.customer_id
    review = Review(
        order_id=order.id,
        author_id=author_id,
        target_type=ReviewTargetType.KITCHEN if is_customer else ReviewTargetType.CUSTOMER,
        target_id=order.kitchen_id if is_customer else order.customer_id,
        emoji_score=body.emoji_score,
        comment=body.comment or None,
        photo_url=body.photo_url,
    )
    target = await lock_review_target(session, review.target_type, review.target_id)
    update_rating(target, added_score=review.emoji_score)
    session.add(review)
    await _notify_counterpart(session, order, author_id)
    return review


async def update_review(
    session: AsyncSession, review_id: UUID, author_id: UUID, body: ReviewUpdate
) -> None:
    review = await session.get(Review, review_id)
    if review is None or review.author_id != author_id:
        raise NotFoundError(f"User {author_id} is not the author of a review {review_id}")
    await _lock_participants(session, await session.get_one(Order, review.order_id), author_id)
    target = await lock_review_target(session, review.target_type, review.target_id)
    await session.refresh(review)
    if not is_review_editable(review):
        raise ReviewNotEditableError(f"Review {review_id} is hidden or past its edit window")
    await _validate_content(session, author_id, body)

    if body.emoji_score is not None:
        update_rating(target, added_score=body.emoji_score, removed_score=review.emoji_score)
        review.emoji_score = body.emoji_score
    if "comment" in body.model_fields_set:
        review.comment = body.comment or None
    if "photo_url" in body.model_fields_set and body.photo_url != review.photo_url:
        await release_photos(session, [review.photo_url])
        review.photo_url = body.photo_url


async def set_review_visibility(session: AsyncSession, review_id: UUID, *, is_hidden: bool) -> None:
    """A hidden review's score leaves the rating, since the review may be fake."""
    review = await session.get_one(Review, review_id)
    target = await lock_review_target(session, review.target_type, review.target_id)
    await session.refresh(review)
    if is_hidden and review.hidden_at is None:
        update_rating(target, removed_score=review.emoji_score)
        review.hidden_at = get_current_time()
    elif not is_hidden and review.hidden_at is not None:
        update_rating(target, added_score=review.emoji_score)
        review.hidden_at = None


async def _lock_participants(session: AsyncSession, order: Order, author_id: UUID) -> None:
    await lock_users(session, [order.customer_id, order.cook_id])
    await lock_active_user(session, author_id)


async def _validate_content(
    session: AsyncSession, author_id: UUID, body: ReviewCreate | ReviewUpdate
) -> None:
    await reject_prohibited_words(session, {"comment": body.comment})
    await require_own_photos(session, author_id, [body.photo_url], "photoUrl")


async def _notify_counterpart(session: AsyncSession, order: Order, author_id: UUID) -> None:
    recipient_id = get_counterpart_id(order, author_id)
    if await is_blocked(session, author_id, recipient_id):
        return
    notification = NewNotification(
        user_id=recipient_id,
        type=NotificationType.NEW_REVIEW,
        ref_id=order.id,
        role=get_role(order, recipient_id),
        actor_id=author_id,
    )
    await create_notifications(session, [notification])
