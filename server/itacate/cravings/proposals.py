from decimal import Decimal
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.errors import ForbiddenError, NotFoundError
from itacate.core.events import queue_resource_change
from itacate.cravings import errors, policy
from itacate.cravings.closing import close_craving_early, lock_cravings
from itacate.cravings.models import Craving, CravingStatus, Proposal, ProposalStatus
from itacate.cravings.schemas import ProposalCreate
from itacate.cravings.service import lock_visible_craving, require_open_craving
from itacate.kitchens.models import Kitchen
from itacate.kitchens.queries import require_own_kitchen
from itacate.moderation.words import reject_prohibited_words
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.service import create_notifications
from itacate.orders.models import Fulfilment, Order, OrderSource, OrderStatus
from itacate.orders.service import open_order
from itacate.users.guards import lock_active_user, lock_users
from itacate.users.models import Role


async def require_eligible_kitchen(
    session: AsyncSession, craving: Craving, kitchen: Kitchen
) -> None:
    if not policy.is_in_range(craving, kitchen):
        raise errors.CravingOutOfRangeError(f"Craving {craving.id} is out of range")
    if not kitchen.active:
        raise errors.KitchenPausedError(f"Kitchen {kitchen.id} is paused")
    pending_ids = await session.exec(
        select(Proposal.id).where(
            Proposal.craving_id == craving.id,
            Proposal.kitchen_id == kitchen.id,
            policy.HAS_PENDING_STATUS,
        )
    )
    if pending_id := pending_ids.first():
        raise errors.DuplicateProposalError(f"Proposal {pending_id} is still pending")


async def create_proposal(
    session: AsyncSession, craving_id: UUID, cook_id: UUID, body: ProposalCreate
) -> Proposal:
    await lock_active_user(session, cook_id)
    craving = await lock_visible_craving(session, craving_id, cook_id)
    if craving.customer_id == cook_id:
        raise errors.OwnCravingError(f"User {cook_id} owns craving {craving_id}")
    require_open_craving(craving)
    kitchen = await require_own_kitchen(session, cook_id)
    await require_eligible_kitchen(session, craving, kitchen)
    if body.ready_at <= get_current_time():
        raise errors.PastTimeError("readyAt", f"readyAt={body.ready_at} is in the past")
    await reject_prohibited_words(session, {"message": body.message})

    proposal = Proposal(**body.model_dump(), craving_id=craving_id, kitchen_id=kitchen.id)
    if craving.fulfilment is Fulfilment.PICKUP:
        proposal.delivery_mxn = Decimal(0)
    session.add(proposal)
    notification = NewNotification(
        user_id=craving.customer_id,
        type=NotificationType.NEW_PROPOSAL,
        ref_id=craving_id,
        role=Role.CUSTOMER,
        actor_id=cook_id,
    )
    await create_notifications(session, [notification])
    queue_resource_change(session, [cook_id], "cravings", craving_id)
    return proposal


async def lock_proposal(
    session: AsyncSession, proposal_id: UUID, user_id: UUID
) -> tuple[Proposal, Craving, Kitchen]:
    """Locks the proposal's two users and its craving. `user_id` must be one of the two."""
    result = await session.exec(
        select(Proposal, Craving, Kitchen)
        .join(Craving, col(Craving.id) == Proposal.craving_id)
        .join(Kitchen, col(Kitchen.id) == Proposal.kitchen_id)
        .where(Proposal.id == proposal_id)
        .where(or_(Craving.customer_id == user_id, Kitchen.owner_id == user_id))
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"Proposal {proposal_id} does not exist or is not visible")
    proposal, craving, kitchen = row
    await lock_users(session, [craving.customer_id, kitchen.owner_id])
    await lock_cravings(session, Craving.id == craving.id)
    await session.refresh(proposal)
    return proposal, craving, kitchen


def require_pending_proposal(proposal: Proposal, craving: Craving) -> None:
    require_open_craving(craving)
    if proposal.status is not ProposalStatus.PENDING:
        raise errors.ProposalClosedError(f"Proposal {proposal.id} is {proposal.status}")


async def withdraw_proposal(session: AsyncSession, proposal_id: UUID, user_id: UUID) -> None:
    proposal, craving, kitchen = await lock_proposal(session, proposal_id, user_id)
    if kitchen.owner_id != user_id:
        raise ForbiddenError(f"Only the cook can withdraw proposal {proposal_id}")
    if proposal.status is not ProposalStatus.WITHDRAWN:
        require_pending_proposal(proposal, craving)
        proposal.status = ProposalStatus.WITHDRAWN
        queue_resource_change(session, [craving.customer_id, user_id], "cravings", craving.id)


def build_craving_order(proposal: Proposal, craving: Craving, kitchen: Kitchen) -> Order:
    is_delivery = craving.fulfilment is Fulfilment.DELIVERY
    return Order(
        customer_id=craving.customer_id,
        kitchen_id=kitchen.id,
        cook_id=kitchen.owner_id,
        source=OrderSource.CRAVING,
        status=OrderStatus.ACCEPTED,
        craving_id=craving.id,
        proposal_id=proposal.id,
        title=craving.text,
        photo_url=craving.photo_url,
        quantity=1,
        unit_price_mxn=proposal.price_mxn,
        items_mxn=proposal.price_mxn,
        delivery_mxn=proposal.delivery_mxn,
        total_mxn=proposal.price_mxn + proposal.delivery_mxn,
        fulfilment=craving.fulfilment,
        lat=craving.lat if is_delivery else None,
        lng=craving.lng if is_delivery else None,
        address_details=(craving.address_details or None) if is_delivery else None,
        scheduled_at=proposal.ready_at,
    )


async def accept_proposal(session: AsyncSession, proposal_id: UUID, user_id: UUID) -> UUID:
    """Returns the order's ID, also on a repeat, so that a retry after a timeout is safe."""
    proposal, craving, kitchen = await lock_proposal(session, proposal_id, user_id)
    if craving.customer_id != user_id:
        raise ForbiddenError(f"Only the craving's owner can accept proposal {proposal_id}")
    if proposal.status is ProposalStatus.ACCEPTED:
        return (await session.exec(select(Order.id).where(Order.proposal_id == proposal_id))).one()
    require_pending_proposal(proposal, craving)

    proposal.status = ProposalStatus.ACCEPTED
    await close_craving_early(session, craving, CravingStatus.MATCHED)
    order = build_craving_order(proposal, craving, kitchen)
    await open_order(session, order, kitchen)
    notification = NewNotification(
        user_id=order.cook_id,
        type=NotificationType.PROPOSAL_ACCEPTED,
        ref_id=order.id,
        role=Role.COOK,
        actor_id=user_id,
    )
    await create_notifications(session, [notification])
    return order.id
