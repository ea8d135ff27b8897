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


def build_nearby_dish(row: Row[*tuple[Any, ...]]) -> dict[str, object]:
    return {
        "id": row.id,
        "title": row.title,
        "priceMxn": row.price_mxn,
        "photoUrls": row.photo_urls,
        "thumbnailUrl": get_thumbnail_url(next(iter(row.photo_urls), None)),
        "portionsLeft": row.portions_left,
        "isVegetarian": row.is_vegetarian,
        "spiceLevel": row.spice_level,
        "distanceMeters": round(row.distance),
        "kitchen": {
            "id": row.kitchen_id,
            "name": row.kitchen_name,
            "ratingAvg": row.rating_avg,
            "ratingCount": row.rating_count,
            "offersDelivery": row.offers_delivery,
            "defaultDeliveryMxn": row.default_delivery_mxn,
            "deliversToMe": row.delivers_to_me,
        },
    }


def build_kitchen_pin(row: Row[*tuple[Any, ...]]) -> dict[str, object]:
    return {
        "id": row.id,
        "name": row.name,
        "lat": row.lat,
        "lng": row.lng,
        "distanceMeters": round(row.distance),
        "priceFromMxn": row.price_from_mxn,
        "dishCount": row.dish_count,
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
    # One validation of the whole page is faster than one constructor call per item.
    items = [build_nearby_dish(row) for row in rows]
    return _NearbyDishPage.model_validate({"items": items, "nextCursor": next_cursor})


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
    return _KitchenPinPage.model_validate({"items": items, "nextCursor": next_cursor})
