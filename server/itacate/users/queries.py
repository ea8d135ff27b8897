from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.kitchens.models import Kitchen
from itacate.media.references import get_thumbnail_url
from itacate.notifications.models import NotificationType
from itacate.users.models import User
from itacate.users.schemas import UserProfile


def get_notification_settings(user: User) -> dict[NotificationType, bool]:
    return {
        notification_type: notification_type not in user.muted_notification_types
        for notification_type in NotificationType
    }


async def get_user_profile(session: AsyncSession, user: User) -> UserProfile:
    kitchen_id = await session.scalar(select(Kitchen.id).where(Kitchen.owner_id == user.id))
    return UserProfile(
        id=user.id,
        display_name=user.display_name,
        phone_e164=user.phone_e164,
        avatar_url=user.avatar_url,
        avatar_thumbnail_url=get_thumbnail_url(user.avatar_url),
        is_cook=kitchen_id is not None,
        kitchen_id=kitchen_id,
        last_lat=user.last_lat,
        last_lng=user.last_lng,
        rating_avg=user.rating_avg,
        rating_count=user.rating_count,
        notification_settings=get_notification_settings(user),
        created_at=user.created_at,
    )
