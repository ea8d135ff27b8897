"""The map's SQL. It is built once, since building it costs more than running it.

Every filter is always present and has a parameter value that disables it. Kitchens are sorted in
a subquery and their dishes joined laterally, so PostgreSQL stops reading dishes at the page's end.
"""

from sqlalchemy import (
    Boolean,
    Double,
    Integer,
    Numeric,
    String,
    Uuid,
    all_,
    bindparam,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import NullType
from sqlmodel import UTCDateTime, and_, cast, col, func, literal_column, or_, true, tuple_

from itacate.core.geo import build_box_condition, build_distance_expression
from itacate.dishes.availability import build_on_sale_condition
from itacate.dishes.models import Dish
from itacate.kitchens.delivery import BOUNDARY_TOLERANCE_METERS
from itacate.kitchens.models import Kitchen
from itacate.moderation.blocks import build_blocked_condition

# OFFSET 0 keeps PostgreSQL from merging a subquery into its parent.
_OPTIMIZATION_FENCE = literal_column("0", Integer)

_fetch_count = bindparam("fetch_count", type_=Integer)
_after_kitchen = (
    bindparam("after_distance", type_=Double),
    bindparam("after_kitchen_id", type_=Uuid),
)
_after_dish = (bindparam("after_price", type_=Double), bindparam("after_dish_id", type_=Uuid))
_like_patterns = bindparam("like_patterns", type_=ARRAY(String))

_menu_may_match_search = or_(
    func.cardinality(_like_patterns) == 0,
    col(Kitchen.menu_search_text).is_(None),
    (col(Kitchen.menu_search_text) + " " + Kitchen.search_text).like(all_(_like_patterns)),
)

_kitchens = (
    select(
        col(Kitchen.id),
        col(Kitchen.name),
        col(Kitchen.search_text),
        col(Kitchen.lat),
        col(Kitchen.lng),
        col(Kitchen.time_zone),
        col(Kitchen.closes_at),
        col(Kitchen.rating_avg),
        col(Kitchen.rating_count),
        col(Kitchen.offers_delivery),
        col(Kitchen.default_delivery_mxn),
        col(Kitchen.delivery_radius_km),
        build_distance_expression(
            bindparam("lat", type_=Double),
            bindparam("lng", type_=Double),
            col(Kitchen.lat),
            col(Kitchen.lng),
        ).label("distance"),
    )
    .where(
        build_box_condition(
            col(Kitchen.lat),
            col(Kitchen.lng),
            bindparam("min_lat", type_=Double),
            bindparam("min_lng", type_=Double),
            bindparam("max_lat", type_=Double),
            bindparam("max_lng", type_=Double),
        ),
        col(Kitchen.active),
        col(Kitchen.hidden_at).is_(None),
        _menu_may_match_search,
        ~build_blocked_condition(col(Kitchen.owner_id), bindparam("viewer_id", type_=Uuid)),
    )
    .order_by("distance", col(Kitchen.id))
    .offset(_OPTIMIZATION_FENCE)
    .subquery("nearby_kitchens")
)

_kitchen_key = (_kitchens.c.distance, _kitchens.c.id)
_delivers_to_viewer = and_(
    _kitchens.c.offers_delivery,
    _kitchens.c.distance <= _kitchens.c.delivery_radius_km * 1000 + BOUNDARY_TOLERANCE_METERS,
)
_matches_kitchen_filters = and_(
    _kitchens.c.distance <= bindparam("radius_meters", type_=Double),
    or_(~bindparam("requires_delivery", type_=Boolean), _delivers_to_viewer),
)

_price = cast(Dish.price_mxn, Double)
_matches_dish_filters = and_(
    build_on_sale_condition(
        kitchen_id=_kitchens.c.id,
        time_zone=_kitchens.c.time_zone,
        closes_at=_kitchens.c.closes_at,
        now=bindparam("now", type_=UTCDateTime),
    ),
    col(Dish.price_mxn) <= cast(bindparam("max_price_mxn", type_=Double), Numeric),
    or_(~bindparam("requires_vegetarian", type_=Boolean), col(Dish.is_vegetarian)),
    (col(Dish.search_text) + " " + _kitchens.c.search_text).like(all_(_like_patterns)),
)

_dishes = (
    select(
        col(Dish.id),
        col(Dish.title),
        _price.label("price_mxn"),
        col(Dish.photo_urls),
        col(Dish.portions_left),
        col(Dish.is_vegetarian),
        col(Dish.spice_level),
    )
    .where(_matches_dish_filters)
    .offset(_OPTIMIZATION_FENCE)
    .lateral("matching_dishes")
)
_dish_key = (_dishes.c.price_mxn, _dishes.c.id)

# Ordering by the kitchen alone needs no second sort, which would read every kitchen's dishes.
# WITH TIES completes the last kitchen, so that the outer query can order its dishes.
_candidates = (
    select(
        *_dishes.c,
        _kitchens.c.distance,
        _kitchens.c.id.label("kitchen_id"),
        _kitchens.c.name.label("kitchen_name"),
        _kitchens.c.rating_avg,
        _kitchens.c.rating_count,
        _kitchens.c.offers_delivery,
        cast(_kitchens.c.default_delivery_mxn, Double).label("default_delivery_mxn"),
        _delivers_to_viewer.label("delivers_to_me"),
    )
    .join_from(_kitchens, _dishes, true())
    .where(
        _matches_kitchen_filters,
        # Implied by the next condition, but it skips earlier kitchens before reading their dishes.
        tuple_(*_kitchen_key) >= tuple_(*_after_kitchen),
        tuple_(*_kitchen_key, *_dish_key) > tuple_(*_after_kitchen, *_after_dish),
    )
    .order_by(*_kitchen_key)
    .fetch(_fetch_count, with_ties=True)
    .subquery("candidates")
)

NEARBY_DISHES_STATEMENT = (
    select(
        cast(_candidates.c.id, String),
        *_candidates.c["title", "price_mxn"],
        # Without a type, SQLAlchemy does not copy each array that asyncpg has decoded.
        type_coerce(_candidates.c.photo_urls, NullType),
        *_candidates.c["portions_left", "is_vegetarian", "spice_level", "distance"],
        cast(_candidates.c.kitchen_id, String),
        *_candidates.c["kitchen_name", "rating_avg", "rating_count"],
        *_candidates.c["offers_delivery", "default_delivery_mxn", "delivers_to_me"],
    )
    .order_by(*_candidates.c["distance", "kitchen_id", "price_mxn", "id"])
    .limit(_fetch_count)
)

_menus = (
    select(func.count().label("dish_count"), func.min(_price).label("price_from_mxn"))
    .where(_matches_dish_filters)
    .lateral("menus")
)

KITCHEN_PINS_STATEMENT = (
    select(
        cast(_kitchens.c.id, String),
        _kitchens.c.name,
        _kitchens.c.lat,
        _kitchens.c.lng,
        _kitchens.c.distance,
        *_menus.c,
    )
    .join_from(_kitchens, _menus, true())
    .where(
        _matches_kitchen_filters,
        tuple_(*_kitchen_key) > tuple_(*_after_kitchen),
        _menus.c.dish_count > 0,
    )
    .order_by(*_kitchen_key)
    .limit(_fetch_count)
)
