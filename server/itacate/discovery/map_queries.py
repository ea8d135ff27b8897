from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import Row
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.geo import calculate_bounding_box
from itacate.core.pagination import Page, decode_cursor, split_page
from itacate.core.search import build_like_patterns
from itacate.discovery.map_statements import KITCHEN_PINS_STATEMENT, NEARBY_DISHES_STATEMENT
from itacate.discovery.schemas import KitchenPin, MapQuery, NearbyDish
from itacate.kitchens.delivery import BOUNDARY_TOLERANCE_METERS
from itacate.media.references import get_thumbnail_url

PinKey = tuple[FiniteFloat, UUID]
DishKey = tuple[FiniteFloat, UUID, FiniteFloat, UUID]

_PIN_KEY_ADAPTER: TypeAdapter[PinKey] = TypeAdapter(PinKey)
_DISH_KEY_ADAPTER: TypeAdapter[DishKey] = TypeAdapter(DishKey)

# Keys that sort before every row.
_FIRST_PIN_KEY: PinKey = (-1, UUID(int=0))
_FIRST_DISH_KEY: DishKey = (-1, UUID(int=0), -1, UUID(int=0))

# Pages are constructed without validation, since the statements fix every type.
_NearbyDishPage = Page[NearbyDish]
_KitchenPinPage = Page[KitchenPin]


def build_filter_parameters(query: MapQuery, viewer_id: UUID) -> dict[str, object]:
    radius_meters = query.km * 1000 + BOUNDARY_TOLERANCE_METERS
    return {
        **calculate_bounding_box(query.lat, query.lng, radius_meters)._asdict(),
        "lat": query.lat,
        "lng": query.lng,
        "radius_meters": radius_meters,
        "viewer_id": viewer_id,
        "now": get_current_time(),
        "like_patterns": build_like_patterns(query.query),
        "max_price_mxn": query.max_price_mxn,
        "requires_delivery": query.delivers_to_me,
        "requires_vegetarian": query.is_vegetarian,
        "fetch_count": query.limit + 1,
    }


def build_nearby_dish(row: Row[*tuple[Any, ...]]) -> NearbyDish:
    # Unpacking a row is nine times faster than reading its attributes.
    (
        dish_id,
        title,
        price_mxn,
        photo_urls,
        portions_left,
        is_vegetarian,
        spice_level,
        distance,
        kitchen_id,
        kitchen_name,
        rating_avg,
        rating_count,
        offers_delivery,
        default_delivery_mxn,
        delivers_to_me,
    ) = row
    return {
        "id": dish_id,
        "title": title,
        "price_mxn": price_mxn,
        "photo_urls": photo_urls,
        "thumbnail_url": get_thumbnail_url(photo_urls[0]) if photo_urls else None,
        "portions_left": portions_left,
        "is_vegetarian": is_vegetarian,
        "spice_level": spice_level,
        "distance_meters": round(distance),
        "kitchen": {
            "id": kitchen_id,
            "name": kitchen_name,
            "rating_avg": rating_avg,
            "rating_count": rating_count,
            "offers_delivery": offers_delivery,
            "default_delivery_mxn": default_delivery_mxn,
            "delivers_to_me": delivers_to_me,
        },
    }


def build_kitchen_pin(row: Row[*tuple[Any, ...]]) -> KitchenPin:
    kitchen_id, name, lat, lng, distance, dish_count, price_from_mxn = row
    return {
        "id": kitchen_id,
        "name": name,
        "lat": lat,
        "lng": lng,
        "distance_meters": round(distance),
        "price_from_mxn": price_from_mxn,
        "dish_count": dish_count,
    }


async def list_nearby_dishes(
    session: AsyncSession, query: MapQuery, viewer_id: UUID
) -> Page[NearbyDish]:
    distance, kitchen_id, price, dish_id = (
        decode_cursor(query.cursor, _DISH_KEY_ADAPTER) if query.cursor else _FIRST_DISH_KEY
    )
    parameters = build_filter_parameters(query, viewer_id) | {
        "after_distance": distance,
        "after_kitchen_id": kitchen_id,
        "after_price": price,
        "after_dish_id": dish_id,
    }
    connection = await session.connection()
    result = await connection.execute(NEARBY_DISHES_STATEMENT, parameters)
    rows, next_cursor = split_page(
        result.all(), query.limit, lambda row: (row.distance, row.kitchen_id, row.price_mxn, row.id)
    )
    items = [build_nearby_dish(row) for row in rows]
    return _NearbyDishPage.model_construct(items=items, next_cursor=next_cursor)


async def list_kitchen_pins(
    session: AsyncSession, query: MapQuery, viewer_id: UUID
) -> Page[KitchenPin]:
    distance, kitchen_id = (
        decode_cursor(query.cursor, _PIN_KEY_ADAPTER) if query.cursor else _FIRST_PIN_KEY
    )
    parameters = build_filter_parameters(query, viewer_id) | {
        "after_distance": distance,
        "after_kitchen_id": kitchen_id,
    }
    connection = await session.connection()
    result = await connection.execute(KITCHEN_PINS_STATEMENT, parameters)
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: (row.distance, row.id))
    items = [build_kitchen_pin(row) for row in rows]
    return _KitchenPinPage.model_construct(items=items, next_cursor=next_cursor)
