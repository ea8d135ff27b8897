from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.account_deletion.apple_revocation import schedule_apple_revocation
from itacate.account_deletion.erasure import erase_history_batch, erase_kitchen, erase_profile
from itacate.account_deletion.queries import list_active_orders
from itacate.account_deletion.tasks import ERASE_DELETED_ACCOUNTS_TASK
from itacate.core.clock import get_current_time
from itacate.core.errors import ConflictError
from itacate.core.events import queue_task
from itacate.moderation.models import SuspendedIdentity
from itacate.moderation.suspended_identities import hash_auth_id
from itacate.moderation.suspension import deactivate_account, lock_account
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.orders.policy import get_counterpart_id, get_role

# Bounds the duration of the request. The worker erases the rest of a longer history.
FIRST_BATCH_SIZE = 50


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    """Deletes the photo files at once, so commit right after it."""
    user = await lock_account(session, user_id)
    if user.deleted_at:
        raise ConflictError(f"User {user_id} is already deleted")
    user.deleted_at = get_current_time()
    if user.suspended_at and user.auth_id:
        session.add(SuspendedIdentity(user_id=user_id, auth_id_hash=hash_auth_id(user.auth_id)))

    await deactivate_account(session, user)
    await _notify_counterparts_of_continuing_orders(session, user_id)
    await schedule_apple_revocation(session, user_id)
    await erase_kitchen(session, user_id)
    await erase_history_batch(session, user, FIRST_BATCH_SIZE)
    if user.erasure_due_at:
        queue_task(session, ERASE_DELETED_ACCOUNTS_TASK)
    # Last, since changing the unique `auth_id` waits for, and then blocks, every transaction
    # that inserts a reference to the user.
    erase_profile(user)


async def _notify_counterparts_of_continuing_orders(session: AsyncSession, user_id: UUID) -> None:
    notifications = []
    for order in await list_active_orders(session, user_id):
        recipient_id = get_counterpart_id(order, user_id)
        # Without `order_status`, the text says that the other side closed their account.
        notifications.append(
            NewNotification(
                user_id=recipient_id,
                type=NotificationType.ORDER_STATUS,
                ref_id=order.id,
                role=get_role(order, recipient_id),
                actor_id=user_id,
            )
        )
    await create_notifications(session, notifications)
