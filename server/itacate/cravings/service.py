from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.addresses.usage import record_address_use
from itacate.core.clock import get_current_time
from itacate.core.errors import ForbiddenError
from itacate.core.events import queue_resource_change
from itacate.core.settings import get_settings
from itacate.cravings import errors, policy
from itacate.cravings.closing import close_craving_early, lock_cravings
from itacate.cravings.models import Craving, CravingStatus
from itacate.cravings.queries import get_craving_detail, list_cook_ids_in_range
from itacate.cravings.schemas import CravingCreate
from itacate.media.references import require_own_photos
from itacate.moderation.words import reject_prohibited_words
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.users.guards import lock_active_user, require_complete_profile
from itacate.users.models import Role


async def enforce_open_craving_quota(session: AsyncSession, customer_id: UUID) -> None:
    limit = get_settings().max_open_cravings
    result = await session.exec(
        select(func.count()).where(
            Craving.customer_id == customer_id, policy.build_open_condition()
        )
    )
    if result.one() >= limit:
        detail = f"User {customer_id} already has {limit} open cravings"
        raise errors.TooManyOpenCravingsError(detail, limit=limit)


async def notify_kitchens_in_range(session: AsyncSession, craving: Craving) -> None:
    cook_ids = await list_cook_ids_in_range(session, craving.customer_id, craving.lat, craving.lng)
    notifications = [
        NewNotification(
            user_id=cook_id,
            type=NotificationType.NEW_CRAVING_NEARBY,
            ref_id=craving.id,
            role=Role.COOK,
            actor_id=craving.customer_id,
        )
        for cook_id in cook_ids
    ]
    await create_notifications(session, notifications)


async def create_craving(session: AsyncSession, customer_id: UUID, body: CravingCreate) -> Craving:
    require_complete_profile(await lock_active_user(session, customer_id))
    now = get_current_time()
    if body.wanted_by <= now:
        raise errors.PastTimeError("wantedBy", f"wantedBy={body.wanted_by} is in the past")
    await reject_prohibited_words(session, {"text": body.text})
    await require_own_photos(session, customer_id, [body.photo_url], "photoUrl")
    await enforce_open_craving_quota(session, customer_id)

    craving = Craving(
        **body.model_dump(),
        customer_id=customer_id,
        created_at=now,
        expires_at=min(body.wanted_by, now + policy.MAX_LIFETIME),
    )
    session.add(craving)
    await record_address_use(session, customer_id, craving.lat, craving.lng)
    await notify_kitchens_in_range(session, craving)
    queue_resource_change(session, [customer_id], "cravings", craving.id)
    return craving


async def lock_visible_craving(session: AsyncSession, craving_id: UUID, viewer_id: UUID) -> Craving:
    cravings = await lock_cravings(session, Craving.id == craving_id)
    # Raises NotFoundError unless `viewer_id` may see the craving.
    await get_craving_detail(session, craving_id, viewer_id)
    return cravings[0]


def require_open_craving(craving: Craving) -> None:
    status = policy.get_craving_status(craving)
    if status is not CravingStatus.OPEN:
        raise errors.CravingClosedError(f"Craving {craving.id} is {status}")


async def cancel_craving(session: AsyncSession, craving_id: UUID, user_id: UUID) -> None:
    craving = await lock_visible_craving(session, craving_id, user_id)
    if craving.customer_id != user_id:
        raise ForbiddenError(f"User {user_id} does not own craving {craving_id}")
    if craving.status is not CravingStatus.CANCELLED:
        require_open_craving(craving)
        await close_craving_early(session, craving, CravingStatus.CANCELLED)
