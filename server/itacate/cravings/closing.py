"""Ends cravings and proposals. Every write here holds the craving's row lock first."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.events import queue_resource_change
from itacate.core.locks import Condition
from itacate.cravings.models import Craving, CravingStatus, Proposal, ProposalStatus
from itacate.cravings.policy import HAS_OPEN_STATUS, HAS_PENDING_STATUS
from itacate.cravings.queries import list_cook_ids_in_range
from itacate.kitchens.models import Kitchen


async def lock_cravings(session: AsyncSession, *conditions: Condition) -> Sequence[Craving]:
    cravings = await session.exec(
        select(Craving)
        .where(*conditions)
        .order_by(col(Craving.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return cravings.all()


async def end_pending_proposals(
    session: AsyncSession,
    cravings: Sequence[Craving],
    status: ProposalStatus,
    *conditions: Condition,
) -> None:
    customer_ids: dict[UUID, UUID] = {craving.id: craving.customer_id for craving in cravings}
    result = await session.exec(
        select(Proposal.id, Proposal.craving_id, Kitchen.owner_id)
        .join(Craving, col(Craving.id) == Proposal.craving_id)
        .join(Kitchen, col(Kitchen.id) == Proposal.kitchen_id)
        .where(col(Proposal.craving_id).in_(customer_ids))
        .where(HAS_PENDING_STATUS, *conditions)
    )
    proposal_ids = []
    for proposal_id, craving_id, cook_id in result:
        proposal_ids.append(proposal_id)
        queue_resource_change(session, [customer_ids[craving_id], cook_id], "cravings", craving_id)
    await session.exec(
        update(Proposal).where(col(Proposal.id).in_(proposal_ids)).values(status=status)
    )


async def close_cravings(
    session: AsyncSession, cravings: Sequence[Craving], status: CravingStatus
) -> None:
    for craving in cravings:
        craving.status = status
        queue_resource_change(session, [craving.customer_id], "cravings", craving.id)
    await end_pending_proposals(session, cravings, ProposalStatus.REJECTED)


async def close_craving_early(
    session: AsyncSession, craving: Craving, status: CravingStatus
) -> None:
    """Also tells the kitchens in range, whose lists otherwise show the craving until it expires."""
    await close_cravings(session, [craving], status)
    cook_ids = await list_cook_ids_in_range(session, craving.customer_id, craving.lat, craving.lng)
    queue_resource_change(session, cook_ids, "cravings", craving.id)


async def cancel_cravings_by_server(session: AsyncSession, *conditions: Condition) -> None:
    for craving in await lock_cravings(session, HAS_OPEN_STATUS, *conditions):
        await close_craving_early(session, craving, CravingStatus.CANCELLED)


async def withdraw_proposals_by_server(session: AsyncSession, *conditions: Condition) -> None:
    """`conditions` may refer to the columns of `Proposal` and of its `Craving`."""
    craving_ids = (
        select(Proposal.craving_id)
        .join(Craving)
        .where(HAS_PENDING_STATUS, *conditions)
        .correlate(None)
    )
    cravings = await lock_cravings(session, col(Craving.id).in_(craving_ids))
    await end_pending_proposals(session, cravings, ProposalStatus.WITHDRAWN, *conditions)
