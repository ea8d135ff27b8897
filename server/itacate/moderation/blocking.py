"""Creating and removing blocks. Other domains read them through `blocks`."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, tuple_
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.errors import InvalidFieldError, NotFoundError
from itacate.core.events import queue_resource_change
from itacate.core.i18n import LocalizedText
from itacate.core.pagination import Page, PageQuery, paginate_newest_first, split_page
from itacate.cravings.closing import withdraw_proposals_by_server
from itacate.cravings.models import Craving, Proposal
from itacate.follows.models import Follow
from itacate.kitchens.models import Kitchen
from itacate.moderation.models import Block
from itacate.moderation.schemas import BlockCreate, BlockedUser
from itacate.notifications.models import ORDER_NOTIFICATION_TYPES, Notification
from itacate.orders.models import Order, OrderStatus
from itacate.orders.policy import build_contact_open_condition
from itacate.orders.transitions import cancel_orders_by_server
from itacate.users.guards import lock_active_user, lock_users
from itacate.users.models import User

UserPair = tuple[UUID, UUID]


class SelfBlockError(InvalidFieldError):
    code = "self_block"
    user_message = LocalizedText(
        es="No puedes bloquear tu propia cuenta.", en="You can't block your own account."
    )


async def block_user(session: AsyncSession, blocker_id: UUID, body: BlockCreate) -> None:
    if body.user_id == blocker_id:
        raise SelfBlockError("userId", f"userId {body.user_id} is the caller")
    user_pair = (blocker_id, body.user_id)
    await lock_users(session, user_pair)
    await lock_active_user(session, blocker_id)
    blocked_user = await session.get(User, body.user_id)
    if blocked_user is None or blocked_user.deleted_at:
        raise NotFoundError(f"No user has ID {body.user_id}")
    if await session.get(Block, user_pair):
        return

    session.add(Block(blocker_id=blocker_id, blocked_id=body.user_id, name=body.name or None))
    await withdraw_proposals_by_server(
        session,
        _build_kitchen_condition(col(Craving.customer_id), col(Proposal.kitchen_id), user_pair),
    )
    await cancel_orders_by_server(
        session, _build_order_condition(user_pair), col(Order.status) == OrderStatus.REQUESTED
    )
    await session.exec(
        delete(Follow).where(
            _build_kitchen_condition(col(Follow.user_id), col(Follow.kitchen_id), user_pair)
        )
    )
    await session.exec(
        delete(Notification).where(
            col(Notification.user_id).in_(user_pair),
            col(Notification.actor_id).in_(user_pair),
            col(Notification.type).not_in(ORDER_NOTIFICATION_TYPES),
        )
    )
    await _queue_order_changes(session, user_pair)


async def unblock_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if block := await session.get(Block, (blocker_id, blocked_id), with_for_update=True):
        await session.delete(block)
        await _queue_order_changes(session, (blocker_id, blocked_id))


async def list_blocked_users(
    session: AsyncSession, blocker_id: UUID, page_query: PageQuery
) -> Page[BlockedUser]:
    statement = select(Block).where(Block.blocker_id == blocker_id)
    result = await session.exec(
        paginate_newest_first(statement, page_query, col(Block.created_at), col(Block.blocked_id))
    )
    blocks, next_cursor = split_page(
        result.all(), page_query.limit, lambda block: (block.created_at, block.blocked_id)
    )
    items = [
        BlockedUser(user_id=block.blocked_id, name=block.name, created_at=block.created_at)
        for block in blocks
    ]
    return Page(items=items, next_cursor=next_cursor)


def _build_order_condition(user_pair: UserPair) -> ColumnElement[bool]:
    return tuple_(col(Order.customer_id), col(Order.cook_id)).in_([user_pair, user_pair[::-1]])


def _build_kitchen_condition(
    user_id_column: SQLColumnExpression[UUID],
    kitchen_id_column: SQLColumnExpression[UUID],
    user_pair: UserPair,
) -> ColumnElement[bool]:
    """True for rows that link one user of `user_pair` to the other's kitchen.

    No row links a user to their own kitchen, so the condition need not exclude that.
    """
    kitchen_ids = select(Kitchen.id).where(col(Kitchen.owner_id).in_(user_pair)).correlate(None)
    return user_id_column.in_(user_pair) & kitchen_id_column.in_(kitchen_ids)


async def _queue_order_changes(session: AsyncSession, user_pair: UserPair) -> None:
    """Makes open screens drop or regain the chat and the contact data."""
    order_ids = await session.exec(
        select(Order.id).where(_build_order_condition(user_pair), build_contact_open_condition())
    )
    for order_id in order_ids:
        queue_resource_change(session, user_pair, "orders", order_id)
