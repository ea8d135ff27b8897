"""The cook's routes. Customers read dishes through `itacate.discovery`."""

from uuid import UUID

from fastapi import APIRouter

from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.idempotency import IdempotentRequestDep
from itacate.core.pagination import Page, PageQueryDep
from itacate.core.runtime import SessionDep
from itacate.dishes import portions, queries, service
from itacate.dishes.models import Dish
from itacate.dishes.schemas import (
    AvailabilityUpdate,
    DishCreate,
    DishUpdate,
    MenuDish,
    PortionAdjustment,
)
from itacate.kitchens.queries import require_own_kitchen
from itacate.kitchens.service import lock_own_kitchen

router = APIRouter(tags=["dishes"])


@router.get("/me/dishes")
async def list_own_dishes(
    page_query: PageQueryDep, session: SessionDep, caller: CurrentCaller
) -> Page[MenuDish]:
    kitchen = await require_own_kitchen(session, caller.user_id)
    return await queries.list_own_dishes(session, kitchen, page_query)


@router.post("/dishes", status_code=201)
async def create_dish(
    body: DishCreate, request: IdempotentRequestDep, session: SessionDep, caller: CurrentCaller
) -> MenuDish:
    kitchen = await lock_own_kitchen(session, caller.user_id)
    dish_id = await request.run_once(
        caller.user_id, body, lambda: service.create_dish(session, kitchen, body)
    )
    dish = await queries.lock_own_dish(session, kitchen, dish_id)
    await commit_and_publish_events(session)
    return queries.build_menu_dish(dish, kitchen)


@router.patch("/dishes/{dish_id}")
async def update_dish(
    dish_id: UUID, body: DishUpdate, session: SessionDep, caller: CurrentCaller
) -> MenuDish:
    kitchen = await lock_own_kitchen(session, caller.user_id)
    dish = await queries.lock_own_dish(session, kitchen, dish_id)
    await service.update_dish(session, kitchen, dish, body)
    await commit_and_publish_events(session)
    return queries.build_menu_dish(dish, kitchen)


@router.delete("/dishes/{dish_id}", status_code=204)
async def archive_dish(dish_id: UUID, session: SessionDep, caller: CurrentCaller) -> None:
    kitchen = await lock_own_kitchen(session, caller.user_id)
    dish = await queries.lock_own_dish(session, kitchen, dish_id)
    await service.archive_dish(session, dish)
    await commit_and_publish_events(session)


@router.put("/dishes/{dish_id}/availability")
async def set_dish_availability(
    dish_id: UUID, body: AvailabilityUpdate, session: SessionDep, caller: CurrentCaller
) -> MenuDish:
    """Once portions have sold, another count is a 409: use a portion adjustment."""
    kitchen = await lock_own_kitchen(session, caller.user_id)
    dish = await queries.lock_own_dish(session, kitchen, dish_id)
    await portions.set_portion_count(session, kitchen, dish, body.portions_left)
    await commit_and_publish_events(session)
    return queries.build_menu_dish(dish, kitchen)


@router.post("/dishes/{dish_id}/portion-adjustments")
async def adjust_dish_portions(
    dish_id: UUID,
    body: PortionAdjustment,
    request: IdempotentRequestDep,
    session: SessionDep,
    caller: CurrentCaller,
) -> MenuDish:
    """A positive delta also puts a sold-out dish back on sale."""
    kitchen = await lock_own_kitchen(session, caller.user_id)
    dish = await queries.lock_own_dish(session, kitchen, dish_id)

    async def apply_adjustment() -> Dish:
        portions.adjust_portion_count(kitchen, dish, body.portion_delta)
        return dish

    await request.run_once(caller.user_id, body, apply_adjustment)
    await commit_and_publish_events(session)
    return queries.build_menu_dish(dish, kitchen)
