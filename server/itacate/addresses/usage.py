from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.addresses.models import SavedAddress
from itacate.core.clock import get_current_time


async def record_address_use(session: AsyncSession, user_id: UUID, lat: float, lng: float) -> None:
    """Moves the user's saved address at (`lat`, `lng`), if any, to the front of their list."""
    await session.exec(
        update(SavedAddress)
        .where(
            col(SavedAddress.user_id) == user_id,
            col(SavedAddress.lat) == lat,
            col(SavedAddress.lng) == lng,
        )
        .values(last_used_at=get_current_time())
    )
