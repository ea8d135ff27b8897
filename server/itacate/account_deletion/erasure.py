"""What deletion erases. The deletion page in `legal/templates` describes it to users."""

from uuid import UUID

from sqlmodel import case, col, delete, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.addresses.models import SavedAddress
from itacate.chat.models import Message
from itacate.core.clock import get_current_time
from itacate.core.geo import ERASED_PIN
from itacate.core.idempotency import IdempotencyKey
from itacate.cravings.models import Craving, Proposal
from itacate.dishes.models import Dish
from itacate.follows.models import Follow
from itacate.kitchens.models import Kitchen
from itacate.moderation.models import Block, Report
from itacate.notifications.models import Notification
from itacate.orders.models import Order, OrderSource
from itacate.reviews.models import Review
from itacate.users.models import Role, User

_ERASED_LOCATION = {"lat": ERASED_PIN[0], "lng": ERASED_PIN[1], "address_details": None}


async def erase_user_data(session: AsyncSession, user: User) -> None:
    await _erase_customer_data(session, user.id)
    kitchen_ids = await session.exec(select(Kitchen.id).where(Kitchen.owner_id == user.id))
    if kitchen_id := kitchen_ids.first():
        await _erase_cook_data(session, user.id, kitchen_id)
    await _remove_authorship(session, user.id)
    await _delete_private_records(session, user.id)
    # Last, since changing the unique `auth_id` waits for, and then blocks, every transaction
    # that inserts a reference to the user.
    _erase_profile(user)


async def _erase_customer_data(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(
        update(Craving)
        .where(col(Craving.customer_id) == user_id)
        .values(text="", photo_url=None, **_ERASED_LOCATION)
    )
    # An order from a craving copies that craving's text and photo.
    is_from_dish = col(Order.source) == OrderSource.DISH
    await session.exec(
        update(Order)
        .where(col(Order.customer_id) == user_id)
        .values(
            title=case((is_from_dish, Order.title), else_=""),
            photo_url=case((is_from_dish, Order.photo_url)),
            lat=None,
            lng=None,
            address_details=None,
            customer_note=None,
            cancel_reason=case((col(Order.cancelled_by) == Role.COOK, Order.cancel_reason)),
            cook_unread_count=0,
        )
    )


async def _erase_cook_data(session: AsyncSession, user_id: UUID, kitchen_id: UUID) -> None:
    await session.exec(
        update(Proposal).where(col(Proposal.kitchen_id) == kitchen_id).values(message="")
    )
    await session.exec(
        update(Order)
        .where(col(Order.cook_id) == user_id)
        .values(
            photo_url=case((col(Order.source) == OrderSource.CRAVING, Order.photo_url)),
            cancel_reason=case((col(Order.cancelled_by) == Role.CUSTOMER, Order.cancel_reason)),
            customer_unread_count=0,
        )
    )
    await session.exec(
        update(Kitchen)
        .where(col(Kitchen.id) == kitchen_id)
        .values(name="", bio="", search_text="", time_zone="UTC", active=False, **_ERASED_LOCATION)
    )
    await session.exec(
        update(Dish)
        .where(col(Dish.kitchen_id) == kitchen_id)
        .values(
            title="",
            description="",
            search_text="",
            photo_urls=[],
            choice_groups=[],
            archived_at=get_current_time(),
        )
    )
    await session.exec(delete(Follow).where(col(Follow.kitchen_id) == kitchen_id))


async def _remove_authorship(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(
        update(Review)
        .where(col(Review.author_id) == user_id)
        .values(author_id=None, comment=None, photo_url=None)
    )
    await session.exec(
        update(Report).where(col(Report.reporter_id) == user_id).values(reporter_id=None)
    )


async def _delete_private_records(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(Message).where(col(Message.sender_id) == user_id))
    await session.exec(delete(Notification).where(col(Notification.user_id) == user_id))
    await session.exec(delete(SavedAddress).where(col(SavedAddress.user_id) == user_id))
    await session.exec(delete(Follow).where(col(Follow.user_id) == user_id))
    await session.exec(delete(IdempotencyKey).where(col(IdempotencyKey.user_id) == user_id))
    await session.exec(
        delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id))
    )


def _erase_profile(user: User) -> None:
    user.auth_id = None
    user.display_name = None
    user.phone_e164 = None
    user.avatar_url = None
    user.last_lat = None
    user.last_lng = None
    user.muted_notification_types = []
