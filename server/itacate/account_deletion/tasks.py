from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.account_deletion.erasure import erase_history_batch
from itacate.core.events import commit_and_publish_events
from itacate.moderation.suspension import lock_account, lock_active_orders
from itacate.users.models import User

ERASE_DELETED_ACCOUNTS_TASK = "erase_deleted_accounts"
# Each batch reads the erased rows again, and other deletions and suspensions wait for it.
BATCH_SIZE = 2000


async def erase_deleted_accounts(session: AsyncSession) -> None:
    """Erases what deletion requests left. Accounts take turns, one committed batch each."""
    while user_id := await _find_next_user_id(session):
        user = await lock_account(session, user_id)
        await lock_active_orders(session, user_id)
        await erase_history_batch(session, user, BATCH_SIZE)
        await commit_and_publish_events(session)


async def _find_next_user_id(session: AsyncSession) -> UUID | None:
    due_at = col(User.erasure_due_at)
    statement = select(User.id).where(due_at.is_not(None)).order_by(due_at).limit(1)
    return (await session.exec(statement)).first()
