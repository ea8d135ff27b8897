from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.media.references import release_photos, require_own_photos
from itacate.moderation.words import reject_prohibited_words
from itacate.users.models import User
from itacate.users.queries import get_notification_settings
from itacate.users.schemas import UserProfileUpdate


async def update_profile(session: AsyncSession, user: User, update: UserProfileUpdate) -> None:
    """`user` must be locked."""
    if update.display_name is not None:
        await reject_prohibited_words(session, {"displayName": update.display_name})
        user.display_name = update.display_name
    if update.phone_e164 is not None:
        user.phone_e164 = update.phone_e164
    if update.last_lat is not None:
        user.last_lat, user.last_lng = update.last_lat, update.last_lng
    if "avatar_url" in update.model_fields_set and update.avatar_url != user.avatar_url:
        await require_own_photos(session, user.id, [update.avatar_url], "avatarUrl")
        await release_photos(session, [user.avatar_url])
        user.avatar_url = update.avatar_url
    if update.notification_settings:
        settings = get_notification_settings(user) | update.notification_settings
        user.muted_notification_types = [
            notification_type.value
            for notification_type, is_enabled in settings.items()
            if not is_enabled
        ]
