from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.service import revoke_user_sessions
from itacate.core.clock import get_current_time
from itacate.core.errors import ConflictError, NotFoundError
from itacate.core.locks import acquire_advisory_lock
from itacate.cravings.closing import cancel_cravings_by_server, withdraw_proposals_by_server
from itacate.cravings.models import Craving, Proposal
from itacate.kitchens.models import Kitchen
from itacate.moderation.models import SuspendedIdentity
from itacate.orders.models import Order, OrderStatus
from itacate.orders.policy import build_participant_condition
from itacate.orders.transitions import cancel_orders_by_server, lock_orders
from itacate.users.guards import lock_users
from itacate.users.models import User

CANCELLABLE_STATUSES = frozenset({OrderStatus.REQUESTED, OrderStatus.ACCEPTED})


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Unlike `lock_active_user`, accepts a suspended or deleted account."""
    # Two accounts that deal with each other lock the same cravings and orders in opposite order,
    # so suspensions and deletions run one at a time.
    await acquire_advisory_lock(session, "account_deactivation")
    users = await lock_users(session, [user_id])
    if not users:
        raise NotFoundError(f"No user has ID {user_id}")
    return users[0]


async def lock_active_orders(session: AsyncSession, user_id: UUID) -> None:
    """Erasure updates orders in any sequence, so those that continue are first locked by ID."""
    await lock_orders(
        session, build_participant_condition(user_id), col(Order.finished_at).is_(None)
    )


async def deactivate_account(session: AsyncSession, user: User) -> None:
    """The effects that suspension and deletion share. `user` must be locked."""
    await revoke_user_sessions(session, user.id)
    await cancel_cravings_by_server(session, col(Craving.customer_id) == user.id)
    kitchen_ids = select(Kitchen.id).where(Kitchen.owner_id == user.id).correlate(None)
    await withdraw_proposals_by_server(session, col(Proposal.kitchen_id).in_(kitchen_ids))
    await lock_active_orders(session, user.id)
    await cancel_orders_by_server(
        session, build_participant_condition(user.id), col(Order.status).in_(CANCELLABLE_STATUSES)
    )
    await session.exec(
        update(Kitchen).where(col(Kitchen.owner_id) == user.id).values(hidden_at=get_current_time())
    )


async def suspend_account(session: AsyncSession, user_id: UUID) -> None:
    user = await lock_account(session, user_id)
    if not user.is_active:
        raise ConflictError(f"User {user_id} is already deleted or suspended")
    user.suspended_at = get_current_time()
    await deactivate_account(session, user)


async def restore_account(session: AsyncSession, user_id: UUID) -> None:
    """For an account that was deleted while suspended, allows its owner to sign up again."""
    user = await lock_account(session, user_id)
    if user.suspended_at is None:
        raise ConflictError(f"User {user_id} is not suspended")
    user.suspended_at = None
    await session.exec(delete(SuspendedIdentity).where(col(SuspendedIdentity.user_id) == user_id))
    if user.deleted_at is None:
        await session.exec(
            update(Kitchen).where(col(Kitchen.owner_id) == user_id).values(hidden_at=None)
        )
