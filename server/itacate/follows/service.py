from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.errors import ForbiddenError
from itacate.core.i18n import LocalizedText
from itacate.follows.models import Follow
from itacate.kitchens.queries import get_visible_kitchen
from itacate.users.guards import lock_active_user


class OwnKitchenFollowError(ForbiddenError):
    code = "own_kitchen_follow"
    user_message = LocalizedText(
        es="No puedes seguir tu propia cocina.", en="You can't follow your own kitchen."
    )


async def is_following(session: AsyncSession, user_id: UUID, kitchen_id: UUID) -> bool:
    return await session.get(Follow, (user_id, kitchen_id)) is not None


async def follow_kitchen(session: AsyncSession, user_id: UUID, kitchen_id: UUID) -> None:
    await lock_active_user(session, user_id)
    kitchen = await get_visible_kitchen(session, kitchen_id, user_id)
    if kitchen.owner_id == user_id:
        raise OwnKitchenFollowError(f"User {user_id} owns kitchen {kitchen_id}")
    if not await is_following(session, user_id, kitchen_id):
        session.add(Follow(user_id=user_id, kitchen_id=kitchen_id))


async def unfollow_kitchen(session: AsyncSession, user_id: UUID, kitchen_id: UUID) -> None:
    await session.exec(
        delete(Follow).where(col(Follow.user_id) == user_id, col(Follow.kitchen_id) == kitchen_id)
    )
