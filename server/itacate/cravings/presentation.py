"""Builds the craving response for one viewer. This is the only place that reveals a pin."""

from collections.abc import Sequence
from dataclasses import dataclass

from itacate.cravings import policy
from itacate.cravings.models import Craving, CravingStatus, Proposal, ProposalStatus
from itacate.cravings.schemas import CravingCustomer, CravingDetail, ProposalDetail, ProposalKitchen
from itacate.kitchens.models import Kitchen
from itacate.media.references import get_thumbnail_url
from itacate.orders.models import Order
from itacate.orders.policy import is_contact_open
from itacate.users.models import User


@dataclass(frozen=True)
class CravingRow:
    craving: Craving
    customer: User
    order: Order | None


def build_proposal_detail(
    proposal: Proposal, craving: Craving, kitchen: Kitchen, cook_avatar_url: str | None
) -> ProposalDetail:
    total_mxn = proposal.price_mxn + proposal.delivery_mxn
    return ProposalDetail(
        id=proposal.id,
        craving_id=craving.id,
        kitchen_id=kitchen.id,
        kitchen=ProposalKitchen(
            id=kitchen.id,
            owner_id=kitchen.owner_id,
            name=kitchen.name,
            avatar_url=get_thumbnail_url(cook_avatar_url),
            rating_avg=kitchen.rating_avg,
            rating_count=kitchen.rating_count,
        ),
        distance_meters=policy.calculate_rounded_distance(craving, kitchen),
        price_mxn=proposal.price_mxn,
        delivery_mxn=proposal.delivery_mxn,
        total_mxn=total_mxn,
        ready_at=proposal.ready_at,
        message=proposal.message,
        status=policy.get_proposal_status(proposal, craving),
        is_over_budget=craving.budget_mxn is not None and total_mxn > craving.budget_mxn,
        is_late=proposal.ready_at > craving.wanted_by,
        created_at=proposal.created_at,
    )


def build_craving_detail(
    row: CravingRow, proposals: Sequence[ProposalDetail], viewer_kitchen: Kitchen | None
) -> CravingDetail:
    """`viewer_kitchen` is None for the craving's owner; otherwise `proposals` is that kitchen's."""
    craving = row.craving
    status = policy.get_craving_status(craving)
    proposal_statuses = {proposal.status for proposal in proposals}
    is_own = viewer_kitchen is None
    has_pending_proposal = ProposalStatus.PENDING in proposal_statuses
    order = row.order if ProposalStatus.ACCEPTED in proposal_statuses else None
    has_grant = has_pending_proposal or (order is not None and is_contact_open(order))
    shows_pin = is_own or (has_grant and row.customer.is_active)

    return CravingDetail(
        id=craving.id,
        customer_id=craving.customer_id,
        customer=CravingCustomer.model_validate(row.customer),
        is_own=is_own,
        text=craving.text,
        photo_url=craving.photo_url,
        thumbnail_url=get_thumbnail_url(craving.photo_url),
        budget_mxn=craving.budget_mxn,
        fulfilment=craving.fulfilment,
        wanted_by=craving.wanted_by,
        expires_at=craving.expires_at,
        status=status,
        created_at=craving.created_at,
        lat=craving.lat if shows_pin else None,
        lng=craving.lng if shows_pin else None,
        address_details=craving.address_details if is_own else None,
        distance_meters=(
            policy.calculate_rounded_distance(craving, viewer_kitchen) if viewer_kitchen else None
        ),
        proposals=list(proposals),
        order_id=order.id if order else None,
        can_propose=(
            viewer_kitchen is not None
            and viewer_kitchen.active
            and status is CravingStatus.OPEN
            and not has_pending_proposal
            and policy.is_in_range(craving, viewer_kitchen)
        ),
    )
