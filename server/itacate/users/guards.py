from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.errors import ForbiddenError, UnauthorizedError
from itacate.core.i18n import LocalizedText
from itacate.users.models import User

IS_USER_ACTIVE = and_(col(User.deleted_at).is_(None), col(User.suspended_at).is_(None))


class IncompleteProfileError(ForbiddenError):
    code = "incomplete_profile"
    user_message = LocalizedText(
        es="Primero agrega tu nombre y tu WhatsApp.",
        en="Add your name and WhatsApp number first.",
    )


def require_complete_profile(user: User) -> None:
    if not user.display_name or not user.phone_e164:
        raise IncompleteProfileError(f"User {user.id} has no displayName or phoneE164")


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Serializes a user's writes with their quotas, blocks, suspension and deletion.

    Lock order across the server: user, craving, order, kitchen, dish.
    """
    user = await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if not user.is_active:
        raise UnauthorizedError(f"User {user_id} is deleted or suspended")
    return user


async def lock_users(
    session: AsyncSession, user_ids: Sequence[UUID | ScalarSelect[UUID]]
) -> Sequence[User]:
    """Locks in ID order, so that two transactions on the same users cannot deadlock."""
    users = await session.exec(
        select(User)
        .where(col(User.id).in_(user_ids))
        .order_by(col(User.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return users.all()
