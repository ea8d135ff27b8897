from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.account_deletion.erasure import erase_history_batch
from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events
from itacate.core.failures import report_failure
from itacate.moderation.suspension import lock_account, lock_active_orders
from itacate.users.models import User

ERASE_DELETED_ACCOUNTS_TASK = "erase_deleted_accounts"
# Each batch reads the erased rows again, and other deletions and suspensions wait for it.
BATCH_SIZE = 2000
RETRY_DELAY = timedelta(minutes=1)


async def erase_deleted_accounts(session: AsyncSession) -> None:
    """Erases what deletion requests left, in round-robin order, and commits each batch."""
    while user_id := await _find_due_user_id(session):
        try:
            user = await lock_account(session, user_id)
            await lock_active_orders(session, user_id)
            await erase_history_batch(session, user, BATCH_SIZE)
        except Exception as error:
            # Raising would let one account's failure block every later account.
            report_failure(error)
            await session.rollback()
            await _postpone_erasure(session, user_id)
        await commit_and_publish_events(session)


async def _find_due_user_id(session: AsyncSession) -> UUID | None:
    due_at = col(User.erasure_due_at)
    statement = select(User.id).where(due_at <= get_current_time()).order_by(due_at).limit(1)
    return (await session.exec(statement)).first()


async def _postpone_erasure(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(
        update(User)
        .where(col(User.id) == user_id)
        .values(erasure_due_at=get_current_time() + RETRY_DELAY)
    )
