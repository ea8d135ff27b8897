from fastapi import APIRouter

from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.runtime import SessionDep
from itacate.follows.alerts import queue_menu_alert
from itacate.kitchens import queries, service
from itacate.kitchens.schemas import KitchenActivityUpdate, KitchenInput, OwnKitchen

router = APIRouter(prefix="/me/kitchen", tags=["kitchens"])


@router.get("")
async def get_own_kitchen(session: SessionDep, caller: CurrentCaller) -> OwnKitchen:
    return service.build_own_kitchen(await queries.get_own_kitchen(session, caller.user_id))


@router.put("")
async def save_own_kitchen(
    body: KitchenInput, session: SessionDep, caller: CurrentCaller
) -> OwnKitchen:
    kitchen = await service.save_kitchen(session, caller.user_id, body)
    # A later `closesAt` or a change of `active` can put today's dishes on sale.
    await queue_menu_alert(session, kitchen)
    await commit_and_publish_events(session)
    return service.build_own_kitchen(kitchen)


@router.patch("")
async def update_kitchen_activity(
    body: KitchenActivityUpdate, session: SessionDep, caller: CurrentCaller
) -> OwnKitchen:
    """Pauses or resumes the kitchen."""
    kitchen = await service.lock_own_kitchen(session, caller.user_id)
    kitchen.active = body.active
    await queue_menu_alert(session, kitchen)
    await commit_and_publish_events(session)
    return service.build_own_kitchen(kitchen)
