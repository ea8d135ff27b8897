from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time, get_local_date
from itacate.core.events import queue_task
from itacate.dishes.availability import build_on_sale_condition
from itacate.dishes.models import Dish
from itacate.follows.models import PendingMenuAlert
from itacate.kitchens.models import Kitchen

SEND_MENU_ALERTS_TASK = "send_menu_alerts"


async def has_dish_on_sale(session: AsyncSession, kitchen: Kitchen) -> bool:
    is_on_sale = build_on_sale_condition(
        kitchen_id=col(Kitchen.id),
        time_zone=col(Kitchen.time_zone),
        closes_at=col(Kitchen.closes_at),
        now=get_current_time(),
    )
    statement = select(Dish.id).join(Kitchen, is_on_sale).where(Kitchen.id == kitchen.id).limit(1)
    return kitchen.active and (await session.exec(statement)).first() is not None


async def queue_menu_alert(session: AsyncSession, kitchen: Kitchen) -> None:
    """Has the worker notify the followers the first time on a local date that a dish is on sale.

    Requires the row lock on `kitchen`.
    """
    today = get_local_date(kitchen.time_zone)
    if kitchen.last_menu_alert_date == today or not await has_dish_on_sale(session, kitchen):
        return
    kitchen.last_menu_alert_date = today
    # After a worker outage, an earlier date's alert can still be pending and serves for this one.
    await session.exec(
        insert(PendingMenuAlert)
        .values(kitchen_id=kitchen.id, created_at=get_current_time())
        .on_conflict_do_nothing()
    )
    queue_task(session, SEND_MENU_ALERTS_TASK)
