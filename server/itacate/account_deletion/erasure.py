"""What deletion erases. The deletion page in `legal/templates` describes it to users."""

from uuid import UUID

from sqlalchemy import UpdateBase, Uuid, bindparam
from sqlmodel import UTCDateTime, case, col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.addresses.models import SavedAddress
from itacate.chat.models import Message
from itacate.core.batches import build_batch_delete, build_batch_update
from itacate.core.clock import get_current_time
from itacate.core.geo import ERASED_PIN
from itacate.core.idempotency import IdempotencyKey
from itacate.cravings.models import Craving, Proposal
from itacate.dishes.models import Dish
from itacate.follows.models import Follow
from itacate.kitchens.models import Kitchen
from itacate.media.cleanup import delete_user_uploads
from itacate.moderation.models import Block, Report
from itacate.notifications.models import Notification
from itacate.orders.models import Order, OrderSource
from itacate.reviews.models import Review
from itacate.users.models import Role, User

_ERASED_LOCATION = {"lat": ERASED_PIN[0], "lng": ERASED_PIN[1], "address_details": None}

_USER_ID = bindparam("erased_user_id", type_=Uuid)
_KITCHEN_ID = select(Kitchen.id).where(Kitchen.owner_id == _USER_ID).scalar_subquery()
_IS_FROM_DISH = col(Order.source) == OrderSource.DISH

_ERASE_CUSTOMER_DATA = [
    build_batch_update(
        Craving, Craving.customer_id == _USER_ID, text="", photo_url=None, **_ERASED_LOCATION
    ),
    build_batch_update(
        Order,
        Order.customer_id == _USER_ID,
        # An order from a craving copies that craving's text and photo.
        title=case((_IS_FROM_DISH, Order.title), else_=""),
        photo_url=case((_IS_FROM_DISH, Order.photo_url)),
        lat=None,
        lng=None,
        address_details=None,
        customer_note=None,
        cancel_reason=case((col(Order.cancelled_by) == Role.COOK, Order.cancel_reason)),
        cook_unread_count=0,
    ),
]

_ERASE_COOK_DATA = [
    build_batch_update(Proposal, Proposal.kitchen_id == _KITCHEN_ID, message=""),
    build_batch_update(
        Order,
        Order.cook_id == _USER_ID,
        photo_url=case((~_IS_FROM_DISH, Order.photo_url)),
        cancel_reason=case((col(Order.cancelled_by) == Role.CUSTOMER, Order.cancel_reason)),
        customer_unread_count=0,
    ),
    build_batch_update(
        Dish,
        Dish.kitchen_id == _KITCHEN_ID,
        title="",
        description="",
        search_text="",
        photo_urls=[],
        choice_groups=[],
        archived_at=func.coalesce(Dish.archived_at, bindparam("now", type_=UTCDateTime)),
    ),
    build_batch_delete(Follow, Follow.kitchen_id == _KITCHEN_ID),
]

_REMOVE_AUTHORSHIP = [
    build_batch_update(
        Review, Review.author_id == _USER_ID, author_id=None, comment=None, photo_url=None
    ),
    build_batch_update(Report, Report.reporter_id == _USER_ID, reporter_id=None),
]

_DELETE_PRIVATE_RECORDS = [
    build_batch_delete(Message, Message.sender_id == _USER_ID),
    build_batch_delete(Notification, Notification.user_id == _USER_ID),
    build_batch_delete(SavedAddress, SavedAddress.user_id == _USER_ID),
    build_batch_delete(Follow, Follow.user_id == _USER_ID),
    build_batch_delete(IdempotencyKey, IdempotencyKey.user_id == _USER_ID),
]

_DELETE_BLOCKS = build_batch_delete(
    Block, or_(Block.blocker_id == _USER_ID, Block.blocked_id == _USER_ID)
)

_ERASE_HISTORY: list[UpdateBase] = [
    *_ERASE_CUSTOMER_DATA,
    *_ERASE_COOK_DATA,
    *_REMOVE_AUTHORSHIP,
    *_DELETE_PRIVATE_RECORDS,
]


async def erase_history_batch(session: AsyncSession, user: User, batch_size: int) -> None:
    """Erases up to `batch_size` records of each kind, and sets `erasure_due_at` if more may exist.

    Requires the locks on `user` and on the user's active orders. Deletes the photo files at once,
    so commit right after it.
    """
    now = get_current_time()
    parameters = {"erased_user_id": user.id, "batch_size": batch_size, "now": now}
    row_counts = [
        (await session.exec(statement, params=parameters)).rowcount for statement in _ERASE_HISTORY
    ]
    # A blocked user must not gain access to the records that remain.
    if batch_size not in row_counts:
        row_counts.append((await session.exec(_DELETE_BLOCKS, params=parameters)).rowcount)
    row_counts.append(await delete_user_uploads(session, user.id, batch_size))
    user.erasure_due_at = now if batch_size in row_counts else None


async def erase_kitchen(session: AsyncSession, owner_id: UUID) -> None:
    await session.exec(
        update(Kitchen)
        .where(col(Kitchen.owner_id) == owner_id)
        .values(
            name="",
            bio="",
            search_text="",
            menu_search_text=None,
            time_zone="UTC",
            active=False,
            **_ERASED_LOCATION,
        )
    )


def erase_profile(user: User) -> None:
    user.auth_id = None
    user.display_name = None
    user.phone_e164 = None
    user.avatar_url = None
    user.last_lat = None
    user.last_lng = None
    user.muted_notification_types = []
