from datetime import UTC, date, datetime, time
from decimal import Decimal

import pytest

from tests.support.factories import (
    create_block,
    create_dish,
    create_kitchen,
    create_user,
    get_auth_headers,
)
from tests.support.locations import CENTER, offset_point
from tests.support.marketplace import get_map_page, list_map_titles

PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)
MAP_PATHS = ["/dishes", "/kitchens"]


async def count_map_items(client, viewer):
    return [len((await get_map_page(client, viewer, path))["items"]) for path in MAP_PATHS]


async def list_all_pages(client, viewer, path, limit):
    page = await get_map_page(client, viewer, path, limit=limit)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_map_page(client, viewer, path, limit=limit, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def test_dish_lists_its_distance_and_kitchen(client, session, viewer):
    kitchen = await create_kitchen(
        session, **offset_point(800), offers_delivery=True, default_delivery_mxn=Decimal(25)
    )
    dish = await create_dish(
        session, kitchen, price_mxn=Decimal("19.90"), photo_urls=["/media/a.jpg"]
    )

    page = await get_map_page(client, viewer)

    assert page["items"] == [
        {
            "id": str(dish.id),
            "title": "Mole",
            "priceMxn": 19.9,
            "photoUrls": ["/media/a.jpg"],
            "thumbnailUrl": "/media/a.thumb.jpg",
            "portionsLeft": 5,
            "isVegetarian": False,
            "spiceLevel": 0,
            "distanceMeters": 800,
            "kitchen": {
                "id": str(kitchen.id),
                "name": "Cocina",
                "ratingAvg": None,
                "ratingCount": 0,
                "offersDelivery": True,
                "defaultDeliveryMxn": 25,
                "deliversToMe": True,
            },
        }
    ]


async def test_pin_summarizes_dishes_on_sale(client, session, viewer):
    kitchen = await create_kitchen(session)
    for price, portion_count in ((40, 0), (60, 1), (90, 1)):
        await create_dish(session, kitchen, price_mxn=Decimal(price), portions_left=portion_count)

    [pin] = (await get_map_page(client, viewer, "/kitchens"))["items"]

    assert (pin["lat"], pin["priceFromMxn"], pin["dishCount"]) == (kitchen.lat, 60, 2)


@pytest.mark.parametrize("bearing_degrees", range(0, 360, 45))
async def test_map_ends_at_3_km(client, session, viewer, bearing_degrees):
    for distance_meters in (3001, 3000, 2999):
        kitchen = await create_kitchen(session, **offset_point(distance_meters, bearing_degrees))
        await create_dish(session, kitchen, title=str(distance_meters))

    assert await list_map_titles(client, viewer) == ["2999", "3000"]


async def test_order_is_by_meters_and_not_by_degrees(client, session, viewer):
    await create_dish(session, await create_kitchen(session, **offset_point(1020, 0)), title="N")
    await create_dish(session, await create_kitchen(session, **offset_point(1000, 90)), title="E")

    assert await list_map_titles(client, viewer) == ["E", "N"]


@pytest.mark.parametrize(
    ("kitchen_fields", "dish_fields"),
    [
        ({"active": False}, {}),
        ({"hidden_at": PAST_TIME}, {}),
        ({}, {"portions_left": 0}),
        ({}, {"is_available": False}),
        ({}, {"available_date": None}),
        ({}, {"archived_at": PAST_TIME}),
        ({}, {"hidden_at": PAST_TIME}),
    ],
)
async def test_dish_not_on_sale_is_absent(client, session, viewer, kitchen_fields, dish_fields):
    await create_dish(session, await create_kitchen(session, **kitchen_fields), **dish_fields)

    assert await count_map_items(client, viewer) == [0, 0]


async def test_block_hides_kitchen_in_both_directions(client, session, viewer):
    kitchens = [await create_kitchen(session) for _ in range(3)]
    for kitchen in kitchens:
        await create_dish(session, kitchen)

    await create_block(session, viewer.id, kitchens[0].owner_id)
    await create_block(session, kitchens[1].owner_id, viewer.id)

    assert await count_map_items(client, viewer) == [1, 1]


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_count"),
    [
        ("America/Mexico_City", "2027-01-11T05:59Z", 0),
        ("America/Mexico_City", "2027-01-12T00:30Z", 1),
        ("America/Mexico_City", "2027-01-12T06:00Z", 0),
        ("America/Tijuana", "2027-01-12T06:00Z", 1),
    ],
)
async def test_today_is_the_kitchens_date(
    client, session, time_machine, time_zone, now, expected_count
):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)
    kitchen = await create_kitchen(session, time_zone=time_zone)
    await create_dish(session, kitchen, available_date=date(2027, 1, 11))

    assert await count_map_items(client, await create_user(session)) == [expected_count] * 2


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [("2027-01-11T09:00-06:00", 1), ("2027-01-11T16:59-06:00", 1), ("2027-01-11T17:00-06:00", 0)],
)
async def test_dish_leaves_when_serving_hours_end(
    client, session, time_machine, now, expected_count
):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)
    await create_dish(session, await create_kitchen(session, opens_at=time(13), closes_at=time(17)))

    assert await count_map_items(client, await create_user(session)) == [expected_count] * 2


@pytest.mark.parametrize(("path", "expected_count"), [("/dishes", 12), ("/kitchens", 4)])
async def test_pages_cover_ties_exactly_once(client, session, viewer, path, expected_count):
    for distance_meters in (0, 700, 700, 1500):
        kitchen = await create_kitchen(session, **offset_point(distance_meters, 30))
        for price in ("80", "19.90", "19.90"):
            await create_dish(session, kitchen, price_mxn=Decimal(price))

    items = await list_all_pages(client, viewer, path, limit=1)

    assert items == (await get_map_page(client, viewer, path))["items"]
    assert len(items) == expected_count


@pytest.mark.parametrize("path", MAP_PATHS)
async def test_request_takes_one_query_after_authentication(
    client, session, viewer, executed_statements, path
):
    for _ in range(3):
        await create_dish(session)
    executed_statements.clear()

    await get_map_page(client, viewer, path)

    assert len(executed_statements) == 2


@pytest.mark.parametrize("path", MAP_PATHS)
@pytest.mark.parametrize(
    "parameters",
    [{"km": 3.1}, {"lat": "nan"}, {"limit": 101}, {"cursor": "abc"}, {"query": "a\x00"}],
)
async def test_invalid_parameter_is_named(client, viewer, path, parameters):
    headers = get_auth_headers(viewer.id)

    response = await client.get(path, params=CENTER | parameters, headers=headers)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == list(parameters)
