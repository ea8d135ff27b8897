from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.errors import NotFoundError
from itacate.core.pagination import Page, PageQuery, paginate_newest_first, split_page
from itacate.cravings import policy
from itacate.cravings.models import Craving, CravingStatus, Proposal
from itacate.cravings.presentation import CravingRow, build_craving_detail, build_proposal_detail
from itacate.cravings.schemas import CravingDetail, CravingListQuery, ProposalDetail
from itacate.kitchens.models import Kitchen
from itacate.kitchens.queries import find_own_kitchen
from itacate.moderation.blocks import build_blocked_condition, is_blocked
from itacate.orders.models import Order
from itacate.users.models import User

_SELECT_CRAVING_ROWS = (
    select(Craving, User, Order)
    .join(User, col(User.id) == Craving.customer_id)
    .outerjoin(Order, col(Order.craving_id) == Craving.id)
)
_SELECT_PROPOSAL_ROWS = (
    select(Proposal, Craving, Kitchen, User.avatar_url)
    .join(Craving, col(Craving.id) == Proposal.craving_id)
    .join(Kitchen, col(Kitchen.id) == Proposal.kitchen_id)
    .join(User, col(User.id) == Kitchen.owner_id)
)
_LaterProposal = aliased(Proposal)
_IS_LATEST_PROPOSAL = ~exists().where(
    col(_LaterProposal.craving_id) == Proposal.craving_id,
    col(_LaterProposal.kitchen_id) == Proposal.kitchen_id,
    col(_LaterProposal.created_at) > Proposal.created_at,
)


async def list_cook_ids_in_range(
    session: AsyncSession, customer_id: UUID, lat: float, lng: float
) -> Sequence[UUID]:
    """The owners of the kitchens that a craving at (`lat`, `lng`) reaches."""
    cook_ids = await session.exec(
        select(Kitchen.owner_id).where(
            policy.build_range_condition(col(Kitchen.lat), col(Kitchen.lng), lat, lng),
            col(Kitchen.active),
            col(Kitchen.hidden_at).is_(None),
            Kitchen.owner_id != customer_id,
            ~build_blocked_condition(col(Kitchen.owner_id), customer_id),
        )
    )
    return cook_ids.all()


async def get_proposal_detail(session: AsyncSession, proposal_id: UUID) -> ProposalDetail:
    result = await session.exec(_SELECT_PROPOSAL_ROWS.where(Proposal.id == proposal_id))
    return build_proposal_detail(*result.one())


async def load_craving_details(
    session: AsyncSession, rows: Sequence[CravingRow], viewer_kitchen: Kitchen | None
) -> list[CravingDetail]:
    statement = _SELECT_PROPOSAL_ROWS.where(
        col(Proposal.craving_id).in_([row.craving.id for row in rows]), _IS_LATEST_PROPOSAL
    ).order_by(col(Proposal.created_at))
    if viewer_kitchen:
        statement = statement.where(Proposal.kitchen_id == viewer_kitchen.id)
    proposals_by_craving_id = defaultdict(list)
    for columns in await session.exec(statement):
        proposal = build_proposal_detail(*columns)
        proposals_by_craving_id[proposal.craving_id].append(proposal)
    return [
        build_craving_detail(row, proposals_by_craving_id[row.craving.id], viewer_kitchen)
        for row in rows
    ]


async def get_craving_detail(
    session: AsyncSession, craving_id: UUID, viewer_id: UUID
) -> CravingDetail:
    """Visible to its owner, to kitchens in range, and to kitchens that have applied."""
    not_found_error = NotFoundError(f"Craving {craving_id} does not exist or is not visible")
    columns = (await session.exec(_SELECT_CRAVING_ROWS.where(Craving.id == craving_id))).first()
    if columns is None:
        raise not_found_error
    row = CravingRow(*columns)
    if row.customer.id == viewer_id:
        return (await load_craving_details(session, [row], None))[0]

    kitchen = await find_own_kitchen(session, viewer_id)
    if (
        not kitchen
        or row.craving.hidden_at
        or await is_blocked(session, viewer_id, row.customer.id)
    ):
        raise not_found_error
    [detail] = await load_craving_details(session, [row], kitchen)
    if not (detail.proposals or policy.is_in_range(row.craving, kitchen)):
        raise not_found_error
    return detail


async def list_cravings(
    session: AsyncSession,
    condition: ColumnElement[bool],
    query: PageQuery,
    viewer_kitchen: Kitchen | None,
) -> Page[CravingDetail]:
    statement = paginate_newest_first(
        _SELECT_CRAVING_ROWS.where(condition), query, col(Craving.created_at), col(Craving.id)
    )
    rows, next_cursor = split_page(
        [CravingRow(*columns) for columns in await session.exec(statement)],
        query.limit,
        lambda row: (row.craving.created_at, row.craving.id),
    )
    items = await load_craving_details(session, rows, viewer_kitchen)
    return Page(items=items, next_cursor=next_cursor)


async def list_own_cravings(
    session: AsyncSession, customer_id: UUID, query: CravingListQuery
) -> Page[CravingDetail]:
    """A matched craving is in neither state: it appears as its order."""
    is_open = policy.build_open_condition()
    is_unmatched_and_closed = and_(~is_open, Craving.status != CravingStatus.MATCHED)
    is_in_state = is_open if query.state == "active" else is_unmatched_and_closed
    condition = and_(Craving.customer_id == customer_id, is_in_state)
    return await list_cravings(session, condition, query, None)


def build_visible_to_cook_condition(cook_id: UUID) -> ColumnElement[bool]:
    return and_(
        Craving.customer_id != cook_id,
        col(Craving.hidden_at).is_(None),
        ~build_blocked_condition(col(Craving.customer_id), cook_id),
    )


async def list_nearby_cravings(
    session: AsyncSession, kitchen: Kitchen, query: PageQuery
) -> Page[CravingDetail]:
    """Ordered by time: an order or cursor by distance would reveal more than the rounded value."""
    if not kitchen.active:
        return Page(items=[], next_cursor=None)
    condition = and_(
        policy.build_open_condition(),
        policy.build_range_condition(col(Craving.lat), col(Craving.lng), kitchen.lat, kitchen.lng),
        build_visible_to_cook_condition(kitchen.owner_id),
    )
    return await list_cravings(session, condition, query, kitchen)


async def list_applied_cravings(
    session: AsyncSession, kitchen: Kitchen, query: PageQuery
) -> Page[CravingDetail]:
    statement = (
        select(Proposal, Craving, User, Order)
        .join(Craving, col(Craving.id) == Proposal.craving_id)
        .join(User, col(User.id) == Craving.customer_id)
        .outerjoin(Order, col(Order.craving_id) == Craving.id)
        .where(
            Proposal.kitchen_id == kitchen.id,
            _IS_LATEST_PROPOSAL,
            build_visible_to_cook_condition(kitchen.owner_id),
        )
    )
    result = await session.exec(
        paginate_newest_first(statement, query, col(Proposal.created_at), col(Proposal.id))
    )
    page_rows, next_cursor = split_page(
        result.all(), query.limit, lambda row: (row[0].created_at, row[0].id)
    )
    rows = [CravingRow(craving, customer, order) for _, craving, customer, order in page_rows]
    return Page(items=await load_craving_details(session, rows, kitchen), next_cursor=next_cursor)
