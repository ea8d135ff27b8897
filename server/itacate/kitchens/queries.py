from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.kitchens.errors import KitchenNotFoundError, KitchenRequiredError
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import build_blocked_condition


async def find_own_kitchen(
    session: AsyncSession, owner_id: UUID, *, lock: bool = False
) -> Kitchen | None:
    statement = select(Kitchen).where(Kitchen.owner_id == owner_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
    return (await session.exec(statement)).one_or_none()


async def get_own_kitchen(session: AsyncSession, owner_id: UUID) -> Kitchen:
    """For routes that read the kitchen itself, where having none is a 404 and not a 403."""
    kitchen = await find_own_kitchen(session, owner_id)
    if kitchen is None:
        raise KitchenNotFoundError(f"User {owner_id} has no kitchen")
    return kitchen


async def require_own_kitchen(
    session: AsyncSession, owner_id: UUID, *, lock: bool = False
) -> Kitchen:
    kitchen = await find_own_kitchen(session, owner_id, lock=lock)
    if kitchen is None:
        raise KitchenRequiredError(f"User {owner_id} has no kitchen")
    return kitchen


async def find_visible_kitchen(
    session: AsyncSession, kitchen_id: UUID, viewer_id: UUID
) -> Kitchen | None:
    """A paused kitchen stays visible; a hidden or blocked one does not."""
    statement = select(Kitchen).where(
        Kitchen.id == kitchen_id,
        col(Kitchen.hidden_at).is_(None),
        ~build_blocked_condition(col(Kitchen.owner_id), viewer_id),
    )
    return (await session.exec(statement)).one_or_none()


async def get_visible_kitchen(session: AsyncSession, kitchen_id: UUID, viewer_id: UUID) -> Kitchen:
    kitchen = await find_visible_kitchen(session, kitchen_id, viewer_id)
    if kitchen is None:
        raise KitchenNotFoundError(f"Kitchen {kitchen_id} is missing or not visible")
    return kitchen
