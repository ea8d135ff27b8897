"""What customers read about kitchens and dishes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from itacate.auth.dependencies import CurrentCaller
from itacate.core.pagination import Page, PageQueryDep
from itacate.core.query_parameters import describe_query, parse_query
from itacate.core.runtime import SessionDep
from itacate.discovery import detail_queries, follow_queries, map_queries
from itacate.discovery.schemas import (
    DishDetail,
    FollowedKitchen,
    KitchenDetail,
    KitchenPin,
    MapQuery,
    NearbyDish,
    ViewerPosition,
)

router = APIRouter(tags=["discovery"])

OptionalPosition = Annotated[ViewerPosition | None, Query()]


@router.get("/dishes", openapi_extra=describe_query(MapQuery))
async def list_nearby_dishes(
    request: Request, session: SessionDep, caller: CurrentCaller
) -> Page[NearbyDish]:
    """The dishes on sale, nearest kitchen first and then cheapest first."""
    query = parse_query(request, MapQuery)
    return await map_queries.list_nearby_dishes(session, query, caller.user_id)


@router.get("/kitchens", openapi_extra=describe_query(MapQuery))
async def list_kitchen_pins(
    request: Request, session: SessionDep, caller: CurrentCaller
) -> Page[KitchenPin]:
    """The kitchens of the dishes that `GET /dishes` lists for the same query, nearest first."""
    query = parse_query(request, MapQuery)
    return await map_queries.list_kitchen_pins(session, query, caller.user_id)


@router.get("/dishes/{dish_id}")
async def get_dish(
    dish_id: UUID, session: SessionDep, caller: CurrentCaller, position: OptionalPosition = None
) -> DishDetail:
    return await detail_queries.get_dish_detail(session, dish_id, caller.user_id, position)


@router.get("/kitchens/{kitchen_id}")
async def get_kitchen(
    kitchen_id: UUID, session: SessionDep, caller: CurrentCaller, position: OptionalPosition = None
) -> KitchenDetail:
    return await detail_queries.get_kitchen_detail(session, kitchen_id, caller.user_id, position)


@router.get("/me/followed-kitchens")
async def list_followed_kitchens(
    page_query: PageQueryDep, session: SessionDep, caller: CurrentCaller
) -> Page[FollowedKitchen]:
    return await follow_queries.list_followed_kitchens(session, caller.user_id, page_query)
