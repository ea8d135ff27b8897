import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Delete, any_, exists, or_
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.batches import build_batch_delete
from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events
from itacate.cravings.models import Craving
from itacate.dishes.models import Dish
from itacate.kitchens.models import Kitchen
from itacate.media.models import Upload
from itacate.media.storage import delete_photo_files
from itacate.orders.models import Order
from itacate.reviews.models import Review
from itacate.users.models import User

BATCH_SIZE = 100

_URL = col(Upload.url)
_OWNER_ID = col(Upload.owner_id)

# Among profiles and dishes, only the owner's can hold an upload's URL, so they need no index on it.
_IS_REFERENCED = or_(
    exists().where(col(User.id) == _OWNER_ID, col(User.avatar_url) == _URL),
    exists().where(
        col(Kitchen.owner_id) == _OWNER_ID,
        col(Dish.kitchen_id) == Kitchen.id,
        any_(col(Dish.photo_urls)) == _URL,
    ),
    exists().where(col(Craving.photo_url) == _URL),
    exists().where(col(Review.photo_url) == _URL),
    exists().where(col(Order.photo_url) == _URL),
)


async def delete_unreferenced_uploads(session: AsyncSession) -> None:
    """Examines only the uploads whose `check_at` is due, and commits each batch."""
    while due_urls := await _lock_due_uploads(session):
        # This statement follows the lock, so it sees each reference committed before the lock.
        await _delete_uploads(session, delete(Upload).where(_URL.in_(due_urls), ~_IS_REFERENCED))
        await session.exec(update(Upload).where(_URL.in_(due_urls)).values(check_at=None))
        await commit_and_publish_events(session)


async def delete_user_uploads(session: AsyncSession, user_id: UUID, batch_size: int) -> int:
    """Returns the upload count. Deletes the files at once, so call it last before the commit."""
    statement = build_batch_delete(Upload, user_id == _OWNER_ID)
    return await _delete_uploads(session, statement, batch_size=batch_size)


async def _lock_due_uploads(session: AsyncSession) -> Sequence[str]:
    result = await session.exec(
        select(Upload.url)
        .where(col(Upload.check_at) <= get_current_time())
        .order_by(col(Upload.check_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return result.all()


async def _delete_uploads(session: AsyncSession, statement: Delete, **parameters: object) -> int:
    urls = (await session.exec(statement.returning(_URL), params=parameters)).scalars().all()
    # The files go before the commit, so a crash leaves rows to retry and never an orphaned file.
    await asyncio.to_thread(delete_photo_files, urls)
    return len(urls)
