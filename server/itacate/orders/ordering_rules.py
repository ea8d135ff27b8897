"""Checks of an order request against the dish and kitchen as they are now."""

from datetime import datetime
from decimal import Decimal

from itacate.core.clock import get_current_time, get_local_date
from itacate.core.geo import calculate_distance_meters
from itacate.core.money import format_money
from itacate.dishes.availability import get_available_portion_count
from itacate.dishes.models import Dish
from itacate.kitchens.delivery import is_within_delivery_range
from itacate.kitchens.hours import get_serving_window, has_serving_ended
from itacate.kitchens.models import Kitchen
from itacate.orders import errors
from itacate.orders.models import Fulfilment, PaymentMethod, StoredChoice
from itacate.orders.schemas import OrderCreate


def count_orderable_portions(dish: Dish, kitchen: Kitchen) -> int | None:
    """None when the dish is not on the kitchen's menu right now."""
    today = get_local_date(kitchen.time_zone)
    is_on_menu = (
        kitchen.active
        and not (kitchen.hidden_at or dish.hidden_at or dish.archived_at)
        and dish.available_date == today
        and not has_serving_ended(kitchen)
    )
    return get_available_portion_count(dish, today) if is_on_menu else None


def require_portions(dish: Dish, kitchen: Kitchen, quantity: int) -> None:
    portion_count = count_orderable_portions(dish, kitchen)
    if portion_count is None:
        raise errors.DishUnavailableError(f"Dish {dish.id} is not on today's menu")
    if portion_count == 0:
        raise errors.SoldOutError(quantity, portion_count)
    if portion_count < quantity:
        raise errors.NotEnoughPortionsError(quantity, portion_count)


def calculate_delivery_cost(kitchen: Kitchen, body: OrderCreate) -> Decimal:
    if body.fulfilment is Fulfilment.PICKUP:
        return Decimal(0)
    if not kitchen.offers_delivery:
        raise errors.DeliveryNotOfferedError("fulfilment", f"Kitchen {kitchen.id} has no delivery")
    if body.lat is None or body.lng is None:
        raise errors.MissingDestinationError("lat", "fulfilment=delivery requires lat and lng")
    distance_meters = calculate_distance_meters(kitchen.lat, kitchen.lng, body.lat, body.lng)
    if not is_within_delivery_range(kitchen, distance_meters):
        raise errors.OutsideDeliveryRadiusError(
            "lat",
            f"The destination is outside deliveryRadiusKm={kitchen.delivery_radius_km}",
            radius_km=kitchen.delivery_radius_km,
        )
    return kitchen.default_delivery_mxn


def resolve_choices(dish: Dish, body: OrderCreate) -> list[StoredChoice]:
    options_by_name = {group["name"]: group["options"] for group in dish.choice_groups}
    selection = {group["name"]: group["default_option"] for group in dish.choice_groups}
    for index, choice in enumerate(body.choices):
        if choice.option not in options_by_name.get(choice.name, []):
            raise errors.UnknownChoiceError("choices", f"choices[{index}] is not on dish {dish.id}")
        selection[choice.name] = choice.option
    return [StoredChoice(name=name, option=option) for name, option in selection.items()]


def require_serving_time(kitchen: Kitchen, scheduled_at: datetime) -> None:
    window = get_serving_window(kitchen)
    if not (window and max(window.starts_at, get_current_time()) <= scheduled_at <= window.ends_at):
        raise errors.OutsideServingHoursError(
            "scheduledAt", "scheduledAt must be in the future and within today's serving hours"
        )


def resolve_cash_amount(body: OrderCreate, total_mxn: Decimal) -> Decimal | None:
    if body.payment_method is not PaymentMethod.CASH or body.cash_amount_mxn is None:
        return None
    if body.cash_amount_mxn < total_mxn:
        raise errors.InsufficientCashError(
            "cashAmountMxn",
            f"cashAmountMxn={body.cash_amount_mxn} is below totalMxn={total_mxn}",
            total=format_money(total_mxn),
        )
    return body.cash_amount_mxn
