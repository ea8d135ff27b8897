from decimal import Decimal

import pytest

from tests.support.factories import create_dish, create_kitchen
from tests.support.locations import offset_point
from tests.support.marketplace import get_map_page, list_map_titles, post_dish, put_kitchen


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("ALBONDIGAS", ["Albóndigas"]),
        ("albo\u0301ndi", ["Albóndigas"]),
        ("  jalapeno   albóndigas ", ["Albóndigas"]),
        ("doña", ["Albóndigas", "Jugo 100% natural"]),
        ("%", ["Jugo 100% natural"]),
        ("％", ["Jugo 100% natural"]),
        ("_", []),
        ("\\", []),
        ("jugo jalapeño", []),
    ],
)
async def test_search_matches_every_word_literally(client, session, viewer, query, expected_titles):
    kitchen = await create_kitchen(session)
    await put_kitchen(client, kitchen.owner_id, name="Doña Mary")
    await post_dish(client, kitchen, title="Albóndigas", description="Con jalapeño", portionsLeft=1)
    await post_dish(client, kitchen, title="Jugo 100% natural", priceMxn=90, portionsLeft=1)

    assert await list_map_titles(client, viewer, query=query) == expected_titles


async def test_delivery_filter_includes_radius_boundary(client, session, viewer):
    for title, distance_meters, offers_delivery in (
        ("Boundary", 1000, True),
        ("Outside", 1001, True),
        ("Pickup", 100, False),
    ):
        kitchen = await create_kitchen(
            session, **offset_point(distance_meters), offers_delivery=offers_delivery
        )
        await create_dish(session, kitchen, title=title)

    assert await list_map_titles(client, viewer, deliversToMe=True) == ["Boundary"]


async def test_price_filter_includes_its_limit(client, session, viewer):
    for price in ("19.90", "19.91"):
        await create_dish(session, title=price, price_mxn=Decimal(price))

    assert await list_map_titles(client, viewer, maxPriceMxn=19.9) == ["19.90"]


async def test_vegetarian_filter_applies_to_dishes_and_pins(client, session, viewer):
    kitchen = await create_kitchen(session)
    await create_dish(session, kitchen, title="Nopales", is_vegetarian=True)
    await create_dish(session, kitchen, price_mxn=Decimal(10))
    await create_dish(session)

    [pin] = (await get_map_page(client, viewer, "/kitchens", isVegetarian=True))["items"]

    assert (pin["dishCount"], pin["priceFromMxn"]) == (1, 80)
    assert await list_map_titles(client, viewer, isVegetarian=True) == ["Nopales"]


async def test_km_narrows_radius(client, session, viewer):
    for distance_meters in (400, 600):
        kitchen = await create_kitchen(session, **offset_point(distance_meters))
        await create_dish(session, kitchen, title=str(distance_meters))

    assert await list_map_titles(client, viewer, km=0.5) == ["400"]
