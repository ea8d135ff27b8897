from datetime import UTC, datetime, time

import pytest

from tests.support.factories import create_block, create_dish, create_kitchen, get_auth_headers
from tests.support.locations import CENTER, offset_point
from tests.support.marketplace import get_past_date

PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T14:00-06:00"))


async def get_dish(client, viewer_id, dish, **parameters):
    headers = get_auth_headers(viewer_id)
    return await client.get(f"/dishes/{dish.id}", params=parameters, headers=headers)


async def get_kitchen(client, viewer_id, kitchen):
    return await client.get(f"/kitchens/{kitchen.id}", headers=get_auth_headers(viewer_id))


@pytest.mark.parametrize(("distance_meters", "delivers"), [(1000, True), (1001, False)])
async def test_position_gives_distance_and_delivery(
    client, session, viewer, distance_meters, delivers
):
    kitchen = await create_kitchen(session, **offset_point(distance_meters), offers_delivery=True)
    dish = await create_dish(session, kitchen)

    detail = (await get_dish(client, viewer.id, dish, **CENTER)).json()

    assert detail["distanceMeters"] == distance_meters
    assert detail["kitchen"]["deliversToMe"] is delivers


async def test_position_is_optional(client, session, viewer):
    detail = (await get_dish(client, viewer.id, await create_dish(session))).json()

    assert (detail["distanceMeters"], detail["canOrder"]) == (None, True)


async def test_serving_window_holds_todays_instants(client, session, viewer):
    kitchen = await create_kitchen(session, opens_at=time(13), closes_at=time(19))

    window = (await get_kitchen(client, viewer.id, kitchen)).json()["servingWindow"]

    assert datetime.fromisoformat(window["startsAt"]) == datetime(2027, 1, 11, 19, tzinfo=UTC)
    assert datetime.fromisoformat(window["endsAt"]) == datetime(2027, 1, 12, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("kitchen_fields", "dish_fields", "reason"),
    [
        ({"active": False}, {}, "kitchen_paused"),
        ({"opens_at": time(8), "closes_at": time(12)}, {}, "kitchen_closed"),
        ({}, {"available_date": None}, "not_today"),
        ({}, {"portions_left": 0}, "sold_out"),
    ],
)
async def test_unavailable_dish_gives_reason(
    client, session, viewer, kitchen_fields, dish_fields, reason
):
    kitchen = await create_kitchen(session, **kitchen_fields)
    dish = await create_dish(session, kitchen, **dish_fields)

    detail = (await get_dish(client, viewer.id, dish)).json()

    assert (detail["canOrder"], detail["unavailableReason"]) == (False, reason)


@pytest.mark.parametrize("field_name", ["archived_at", "hidden_at"])
async def test_removed_dish_is_not_found(client, session, viewer, field_name):
    dish = await create_dish(session, **{field_name: PAST_TIME})

    assert (await get_dish(client, viewer.id, dish)).status_code == 404


async def test_cook_sees_own_hidden_dish_and_cannot_order_it(client, session):
    kitchen = await create_kitchen(session)
    dish = await create_dish(session, kitchen, hidden_at=PAST_TIME)

    detail = (await get_dish(client, kitchen.owner_id, dish)).json()

    assert (detail["isHidden"], detail["unavailableReason"]) == (True, "own_kitchen")


async def test_hidden_and_blocked_kitchens_are_not_found(client, session, viewer):
    hidden_kitchen = await create_kitchen(session, hidden_at=PAST_TIME)
    blocking_kitchen = await create_kitchen(session)
    await create_block(session, blocking_kitchen.owner_id, viewer.id)

    for kitchen in (hidden_kitchen, blocking_kitchen):
        dish = await create_dish(session, kitchen)
        assert (await get_kitchen(client, viewer.id, kitchen)).status_code == 404
        assert (await get_dish(client, viewer.id, dish)).status_code == 404


async def test_kitchen_lists_todays_dishes_with_sold_out_last(client, session, viewer):
    kitchen = await create_kitchen(session)
    await create_dish(session, kitchen, title="Sold out", portions_left=0)
    await create_dish(session, kitchen, title="Available")
    await create_dish(session, kitchen, available_date=get_past_date())
    await create_dish(session, kitchen, hidden_at=PAST_TIME)

    dishes = (await get_kitchen(client, viewer.id, kitchen)).json()["dishes"]

    assert [dish["title"] for dish in dishes] == ["Available", "Sold out"]


async def test_details_hold_no_address_or_phone_number(client, session, viewer):
    kitchen = await create_kitchen(session, address_details="Zaguán amarillo")
    dish = await create_dish(session, kitchen)

    for response in (
        await get_kitchen(client, viewer.id, kitchen),
        await get_dish(client, viewer.id, dish),
    ):
        assert response.status_code == 200
        assert "amarillo" not in response.text
        assert "5587654321" not in response.text


async def test_signed_out_caller_is_refused(client, session):
    dish = await create_dish(session)
    paths = [
        "/dishes",
        "/kitchens",
        f"/dishes/{dish.id}",
        f"/kitchens/{dish.kitchen_id}",
        "/me/followed-kitchens",
    ]

    responses = [await client.get(path, params=CENTER) for path in paths]

    assert {response.status_code for response in responses} == {401}
