"""The cook's summary of the day."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import Date
from sqlmodel import cast, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_local_date
from itacate.kitchens.models import Kitchen
from itacate.orders.models import Order, OrderStatus
from itacate.orders.schemas import ChoiceCount, DailySales, KitchenDaySummary, PreparationItem

SALES_DAY_COUNT = 7


def count_preparation_items(orders: Sequence[Order]) -> list[PreparationItem]:
    quantities: Counter[str] = Counter()
    choice_quantities: dict[str, Counter[tuple[str, str]]] = defaultdict(Counter)
    for order in orders:
        quantities[order.title] += order.quantity
        for choice in order.choices:
            choice_quantities[order.title][choice["name"], choice["option"]] += order.quantity
    return [
        PreparationItem(
            title=title,
            quantity=quantity,
            choices=[
                ChoiceCount(name=name, option=option, quantity=choice_quantity)
                for (name, option), choice_quantity in sorted(choice_quantities[title].items())
            ],
        )
        for title, quantity in quantities.most_common()
    ]


async def list_daily_sales(session: AsyncSession, kitchen: Kitchen) -> list[DailySales]:
    """An order counts on the day it was accepted, since completion can come 12 hours later."""
    today = get_local_date(kitchen.time_zone)
    dates = [today - timedelta(days=offset) for offset in reversed(range(SALES_DAY_COUNT))]
    period_start = datetime.combine(dates[0], time.min, ZoneInfo(kitchen.time_zone))
    sale_date = cast(func.timezone(kitchen.time_zone, Order.accepted_at), Date).label("sale_date")
    rows = await session.exec(
        select(sale_date, func.sum(Order.total_mxn), func.count())
        .where(
            Order.cook_id == kitchen.owner_id,
            # Implied by the condition on `accepted_at`, but served by an index.
            or_(col(Order.finished_at).is_(None), col(Order.finished_at) >= period_start),
            col(Order.accepted_at) >= period_start,
            Order.status != OrderStatus.CANCELLED,
        )
        .group_by(sale_date)
    )
    sales_by_date = {
        date: DailySales(date=date, total_mxn=total_mxn, order_count=order_count)
        for date, total_mxn, order_count in rows
    }
    return [
        sales_by_date.get(date, DailySales(date=date, total_mxn=Decimal(0), order_count=0))
        for date in dates
    ]


async def summarize_kitchen_day(session: AsyncSession, kitchen: Kitchen) -> KitchenDaySummary:
    result = await session.exec(
        select(Order)
        .where(Order.cook_id == kitchen.owner_id, col(Order.finished_at).is_(None))
        .order_by(col(Order.created_at))
    )
    active_orders = result.all()
    unprepared_orders = [
        order
        for order in active_orders
        if order.status in {OrderStatus.ACCEPTED, OrderStatus.PREPARING}
    ]
    daily_sales = await list_daily_sales(session, kitchen)
    return KitchenDaySummary(
        waiting_order_count=sum(order.status is OrderStatus.REQUESTED for order in active_orders),
        preparation_items=count_preparation_items(unprepared_orders),
        sales_today_mxn=daily_sales[-1].total_mxn,
        sales_last_seven_days_mxn=sum((day.total_mxn for day in daily_sales), Decimal(0)),
        daily_sales=daily_sales,
    )
