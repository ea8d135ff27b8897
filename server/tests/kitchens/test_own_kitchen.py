from datetime import datetime, timedelta

import pytest

from itacate.core.clock import get_current_time
from tests.support.factories import create_kitchen, create_user, get_auth_headers, reload_record
from tests.support.locations import offset_point
from tests.support.marketplace import put_kitchen


async def test_user_without_kitchen_gets_not_found(client, session):
    await create_kitchen(session)
    user = await create_user(session)

    response = await client.get("/me/kitchen", headers=get_auth_headers(user.id))

    assert (response.status_code, response.json()["code"]) == (404, "kitchen_not_found")


async def test_saving_first_kitchen_makes_user_a_cook(client, session):
    user = await create_user(session)

    saved = await put_kitchen(client, user.id, name="  Doña Mary ", defaultDeliveryMxn=19.9)

    kitchen = (await client.get("/me/kitchen", headers=get_auth_headers(user.id))).json()
    assert kitchen == saved.json()
    assert (kitchen["name"], kitchen["defaultDeliveryMxn"]) == ("Doña Mary", 19.9)
    assert (await reload_record(session, user)).is_cook is True


async def test_kitchen_requires_phone_number(client, session):
    user = await create_user(session, phone_e164=None)

    response = await put_kitchen(client, user.id)

    assert (response.status_code, response.json()["code"]) == (403, "incomplete_profile")


@pytest.mark.parametrize(
    ("lat", "lng", "time_zone"),
    [(32.51, -117.02, "America/Tijuana"), (21.16, -86.85, "America/Cancun")],
)
async def test_time_zone_follows_pin(client, session, lat, lng, time_zone):
    kitchen = await create_kitchen(session)

    response = await put_kitchen(client, kitchen.owner_id, lat=lat, lng=lng)

    assert response.json()["timeZone"] == time_zone


async def test_omitted_fields_keep_their_values(client, session):
    user = await create_user(session)
    fields = {"active": False, "addressDetails": "Casa 2", "opensAt": "13:00", "closesAt": "17:30"}
    await put_kitchen(client, user.id, **fields)

    kitchen = (await put_kitchen(client, user.id)).json()

    assert {name: kitchen[name] for name in fields} == fields


async def test_null_serving_hours_clear_them(client, session):
    user = await create_user(session)
    await put_kitchen(client, user.id, opensAt="13:00", closesAt="17:00")

    kitchen = (await put_kitchen(client, user.id, opensAt=None, closesAt=None)).json()

    assert (kitchen["opensAt"], kitchen["closesAt"]) == (None, None)


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"name": "   "}, "name"),
        ({"name": "Cocina del pendejo"}, "name"),
        ({"bio": "a" * 301}, "bio"),
        ({"lat": 91}, "lat"),
        ({"deliveryRadiusKm": 3.1}, "deliveryRadiusKm"),
        ({"defaultDeliveryMxn": -1}, "defaultDeliveryMxn"),
        ({"opensAt": "13:00"}, "closesAt"),
        ({"closesAt": "13:00"}, "opensAt"),
        ({"opensAt": "22:00", "closesAt": "02:00"}, "closesAt"),
        ({"opensAt": "13:00:00Z", "closesAt": "17:00"}, "opensAt"),
    ],
)
async def test_invalid_input_names_its_field(client, session, fields, field_name):
    kitchen = await create_kitchen(session)

    response = await put_kitchen(client, kitchen.owner_id, **fields)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_fourth_pin_change_in_24_hours_is_refused(client, session):
    kitchen = await create_kitchen(session)

    responses = [
        await put_kitchen(client, kitchen.owner_id, **offset_point(distance_meters))
        for distance_meters in (100, 200, 300, 400)
    ]

    assert [response.status_code for response in responses] == [200, 200, 200, 429]
    assert responses[2].json()["remainingPinChangeCount"] == 0
    assert int(responses[3].headers["Retry-After"]) == pytest.approx(86_400, abs=600)


async def test_exhausted_pin_quota_allows_other_edits(client, session):
    kitchen = await create_kitchen(session, pin_changed_at=[get_current_time()] * 3)

    response = await put_kitchen(client, kitchen.owner_id, name="Otro nombre")

    assert response.json()["name"] == "Otro nombre"


async def test_pin_changes_expire_after_24_hours(client, session):
    changed_at = get_current_time() - timedelta(hours=24)
    kitchen = await create_kitchen(session, pin_changed_at=[changed_at] * 3)

    response = await put_kitchen(client, kitchen.owner_id, **offset_point(100))

    assert response.json()["remainingPinChangeCount"] == 2


async def test_patch_pauses_kitchen(client, session):
    kitchen = await create_kitchen(session)

    await client.patch(
        "/me/kitchen", json={"active": False}, headers=get_auth_headers(kitchen.owner_id)
    )

    assert (await reload_record(session, kitchen)).active is False


async def test_serving_window_is_on_kitchen_local_date(client, session, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-12T00:30Z"))
    user = await create_user(session)

    response = await put_kitchen(client, user.id, opensAt="13:00", closesAt="17:00")

    ends_at = datetime.fromisoformat(response.json()["servingWindow"]["endsAt"])
    assert ends_at == datetime.fromisoformat("2027-01-11T17:00-06:00")
