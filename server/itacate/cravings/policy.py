"""The range, expiry and privacy rules of cravings."""

from datetime import timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, literal_column
from sqlmodel import and_, col

from itacate.core.clock import get_current_time
from itacate.core.geo import (
    ERASED_PIN,
    build_box_condition,
    build_distance_expression,
    calculate_bounding_box,
    calculate_distance_meters,
)
from itacate.cravings.models import Craving, CravingStatus, Proposal, ProposalStatus
from itacate.kitchens.delivery import BOUNDARY_TOLERANCE_METERS
from itacate.kitchens.models import Kitchen

MAX_LIFETIME = timedelta(hours=24)
RANGE_METERS = 1000 + BOUNDARY_TOLERANCE_METERS
DISTANCE_STEP_METERS = 100

# Literals, because PostgreSQL cannot match a bind parameter to the partial indexes.
HAS_OPEN_STATUS = col(Craving.status) == literal_column("'open'")
HAS_PENDING_STATUS = col(Proposal.status) == literal_column("'pending'")


def get_craving_status(craving: Craving) -> CravingStatus:
    """Applies expiry at once, so that a late worker changes nothing."""
    if craving.status is CravingStatus.OPEN and craving.expires_at <= get_current_time():
        return CravingStatus.EXPIRED
    return craving.status


def build_open_condition() -> ColumnElement[bool]:
    return and_(HAS_OPEN_STATUS, col(Craving.expires_at) > get_current_time())


def get_proposal_status(proposal: Proposal, craving: Craving) -> ProposalStatus:
    is_craving_open = get_craving_status(craving) is CravingStatus.OPEN
    if proposal.status is ProposalStatus.PENDING and not is_craving_open:
        return ProposalStatus.REJECTED
    return proposal.status


def is_in_range(craving: Craving, kitchen: Kitchen) -> bool:
    distance_meters = calculate_distance_meters(craving.lat, craving.lng, kitchen.lat, kitchen.lng)
    return distance_meters <= RANGE_METERS


def build_range_condition(
    lat_column: SQLColumnExpression[float],
    lng_column: SQLColumnExpression[float],
    lat: float,
    lng: float,
) -> ColumnElement[bool]:
    return and_(
        build_box_condition(
            lat_column, lng_column, *calculate_bounding_box(lat, lng, RANGE_METERS)
        ),
        build_distance_expression(lat, lng, lat_column, lng_column) <= RANGE_METERS,
    )


def calculate_rounded_distance(craving: Craving, kitchen: Kitchen) -> int | None:
    if ERASED_PIN in ((craving.lat, craving.lng), (kitchen.lat, kitchen.lng)):
        return None
    distance_meters = calculate_distance_meters(craving.lat, craving.lng, kitchen.lat, kitchen.lng)
    return max(1, round(distance_meters / DISTANCE_STEP_METERS)) * DISTANCE_STEP_METERS
