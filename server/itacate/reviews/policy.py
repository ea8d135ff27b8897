from datetime import timedelta

from itacate.core.clock import get_current_time
from itacate.reviews.models import Review

EDIT_WINDOW = timedelta(days=7)


def is_review_editable(review: Review) -> bool:
    return review.hidden_at is None and get_current_time() < review.created_at + EDIT_WINDOW
