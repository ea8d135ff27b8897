from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events
from itacate.cravings.closing import close_cravings
from itacate.cravings.models import Craving, CravingStatus
from itacate.cravings.policy import HAS_OPEN_STATUS

BATCH_SIZE = 100


async def lock_overdue_cravings(session: AsyncSession) -> Sequence[Craving]:
    cravings = await session.exec(
        select(Craving)
        .where(HAS_OPEN_STATUS, Craving.expires_at <= get_current_time())
        .order_by(col(Craving.expires_at))
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    return cravings.all()


async def expire_cravings(session: AsyncSession) -> None:
    while cravings := await lock_overdue_cravings(session):
        await close_cravings(session, cravings, CravingStatus.EXPIRED)
        await commit_and_publish_events(session)
