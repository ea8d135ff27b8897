from datetime import timedelta

from itacate.core.clock import get_current_time
from itacate.orders.models import Order, OrderStatus
from itacate.reviews.models import Review
from itacate.users.models import User

EDIT_WINDOW = timedelta(days=7)


def is_order_reviewable(order: Order, counterpart: User) -> bool:
    """A block does not prevent a review, or blocking would be a way to avoid a bad one."""
    return order.status is OrderStatus.COMPLETED and counterpart.deleted_at is None


def is_review_editable(review: Review) -> bool:
    return review.hidden_at is None and get_current_time() < review.created_at + EDIT_WINDOW
