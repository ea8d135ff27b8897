from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import is_blocked
from itacate.users.models import User


async def is_account_active(session: AsyncSession, user_id: UUID) -> bool:
    user = await session.get(User, user_id)
    return user is not None and user.deleted_at is None and user.suspended_at is None


async def can_trade(session: AsyncSession, customer_id: UUID, kitchen: Kitchen) -> bool:
    """False once a developer has paused, blocked, suspended or deleted either side."""
    return (
        kitchen.active
        and kitchen.hidden_at is None
        and await is_account_active(session, customer_id)
        and not await is_blocked(session, customer_id, kitchen.owner_id)
    )
