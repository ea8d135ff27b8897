from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.account_deletion.schemas import DeletionPreview, DeletionPreviewOrder
from itacate.cravings.models import Craving, Proposal
from itacate.cravings.policy import HAS_PENDING_STATUS, build_open_condition
from itacate.kitchens.models import Kitchen
from itacate.moderation.suspension import CANCELLABLE_STATUSES
from itacate.orders.models import Order
from itacate.orders.policy import build_participant_condition
from itacate.orders.queries import get_order_details
from itacate.orders.schemas import OrderDetail


async def list_active_orders(session: AsyncSession, user_id: UUID) -> Sequence[Order]:
    orders = await session.exec(
        select(Order).where(build_participant_condition(user_id), col(Order.finished_at).is_(None))
    )
    return orders.all()


async def get_deletion_preview(session: AsyncSession, user_id: UUID) -> DeletionPreview:
    order_ids = [order.id for order in await list_active_orders(session, user_id)]
    orders = await get_order_details(session, order_ids, user_id)
    is_open = build_open_condition()
    craving_counts = await session.exec(
        select(func.count()).where(Craving.customer_id == user_id, is_open)
    )
    proposal_counts = await session.exec(
        select(func.count())
        .select_from(Proposal)
        .join(Kitchen)
        .join(Craving)
        .where(Kitchen.owner_id == user_id, HAS_PENDING_STATUS, is_open)
    )
    return DeletionPreview(
        orders=[
            _build_preview_order(order)
            for order in sorted(orders, key=lambda order: order.created_at)
        ],
        open_craving_count=craving_counts.one(),
        pending_proposal_count=proposal_counts.one(),
    )


def _build_preview_order(order: OrderDetail) -> DeletionPreviewOrder:
    return DeletionPreviewOrder(
        id=order.id,
        reference=order.reference,
        title=order.title,
        thumbnail_url=order.thumbnail_url,
        counterpart_name=order.counterpart.name,
        role=order.role,
        status=order.status,
        will_be_cancelled=order.status in CANCELLABLE_STATUSES,
    )
