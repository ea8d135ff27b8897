import asyncio

import pytest

from itacate.core.clock import get_current_time
from tests.support.factories import (
    create_dish,
    create_kitchen,
    create_upload,
    create_user,
    get_auth_headers,
    reload_record,
)
from tests.support.marketplace import get_past_date, post_dish

SOUP_GROUP = {"name": "Sopa", "options": ["Fideo", "Consomé"], "defaultOption": "Fideo"}

DISH_WRITES = [
    ("PATCH", "", {"title": "Tinga"}),
    ("DELETE", "", None),
    ("PUT", "/availability", {"portionsLeft": 0}),
    ("POST", "/portion-adjustments", {"portionDelta": -1}),
]


async def list_own_dishes(client, kitchen, **parameters):
    headers = get_auth_headers(kitchen.owner_id)
    return (await client.get("/me/dishes", params=parameters, headers=headers)).json()


async def test_new_dish_stores_its_fields(client, session, kitchen):
    upload = await create_upload(session, kitchen.owner_id)
    fields = {
        "priceMxn": 19.9,
        "photoUrls": [upload.url],
        "choiceGroups": [SOUP_GROUP],
        "allergens": ["sesame"],
        "isVegetarian": True,
        "spiceLevel": 2,
    }

    await post_dish(client, kitchen, **fields)

    [dish] = (await list_own_dishes(client, kitchen))["items"]
    assert {name: dish[name] for name in fields} == fields
    assert dish["thumbnailUrl"] == upload.url.replace(".jpg", ".thumb.jpg")
    assert dish["status"] == "not_today"


async def test_new_dish_with_portions_is_published(client, kitchen):
    dish = (await post_dish(client, kitchen, portionsLeft=5)).json()

    assert (dish["status"], dish["portionsLeft"]) == ("available", 5)


async def test_concurrent_repeats_of_idempotency_key_create_one_dish(client, kitchen):
    headers = {"Idempotency-Key": "first"}

    responses = await asyncio.gather(*(post_dish(client, kitchen, headers) for _ in range(3)))

    [dish] = (await list_own_dishes(client, kitchen))["items"]
    assert [response.json()["id"] for response in responses] == [dish["id"]] * 3


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"title": " "}, "title"),
        ({"title": "a" * 81}, "title"),
        ({"description": "Para un pendejo"}, "description"),
        ({"priceMxn": 0}, "priceMxn"),
        ({"priceMxn": 5000.01}, "priceMxn"),
        ({"priceMxn": 10.005}, "priceMxn"),
        ({"portionsLeft": 501}, "portionsLeft"),
        ({"allergens": ["water"]}, "allergens.0"),
        ({"choiceGroups": [SOUP_GROUP] * 2}, "choiceGroups"),
        ({"choiceGroups": [SOUP_GROUP | {"name": name} for name in "ABCD"]}, "choiceGroups"),
        ({"choiceGroups": [SOUP_GROUP | {"name": "pendejo"}]}, "choiceGroups"),
        ({"choiceGroups": [SOUP_GROUP | {"defaultOption": "Arroz"}]}, "choiceGroups.0"),
        (
            {"choiceGroups": [SOUP_GROUP | {"options": ["Fideo", "fideo"]}]},
            "choiceGroups.0.options",
        ),
    ],
)
async def test_invalid_input_names_its_field(client, kitchen, fields, field_name):
    response = await post_dish(client, kitchen, **fields)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_photo_of_another_user_is_refused(client, session, kitchen):
    upload = await create_upload(session, (await create_user(session)).id)

    response = await post_dish(client, kitchen, photoUrls=[upload.url])

    assert (response.status_code, response.json()["code"]) == (422, "unknown_photo")


async def test_dish_limit_ignores_archived_dishes(client, session, kitchen, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_dishes_per_kitchen", 1)
    await create_dish(session, kitchen, archived_at=get_current_time())

    responses = [await post_dish(client, kitchen) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 409]


async def test_update_changes_only_given_fields(client, session, kitchen):
    dish = await create_dish(session, kitchen, description="Con arroz")

    await client.patch(
        f"/dishes/{dish.id}",
        json={"title": "Piña", "priceMxn": None},
        headers=get_auth_headers(kitchen.owner_id),
    )

    await reload_record(session, dish)
    assert (dish.title, dish.price_mxn, dish.portions_left) == ("Piña", 80, 5)
    assert dish.search_text == "pina con arroz"


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"photoUrls": []}), ("DELETE", None)])
async def test_dropped_photo_is_scheduled_for_cleanup(client, session, kitchen, method, body):
    upload = await create_upload(session, kitchen.owner_id)
    dish = await create_dish(session, kitchen, photo_urls=[upload.url])

    headers = get_auth_headers(kitchen.owner_id)
    await client.request(method, f"/dishes/{dish.id}", json=body, headers=headers)

    assert (await reload_record(session, upload)).check_at > get_current_time()
    assert (await reload_record(session, dish)).photo_urls == []


async def test_deleted_dish_leaves_list(client, session, kitchen):
    dish = await create_dish(session, kitchen)

    await client.delete(f"/dishes/{dish.id}", headers=get_auth_headers(kitchen.owner_id))

    assert (await list_own_dishes(client, kitchen))["items"] == []


async def test_list_pages_own_dishes_newest_first(client, session, kitchen):
    await create_dish(session, title="Ajeno")
    for title in "ABC":
        await create_dish(session, kitchen, title=title)

    first_page = await list_own_dishes(client, kitchen, limit=2)
    last_page = await list_own_dishes(client, kitchen, cursor=first_page["nextCursor"])

    assert [dish["title"] for dish in first_page["items"] + last_page["items"]] == ["C", "B", "A"]


async def test_portions_do_not_roll_over(client, session, kitchen):
    await create_dish(session, kitchen, available_date=get_past_date())

    [dish] = (await list_own_dishes(client, kitchen))["items"]

    assert (dish["portionsLeft"], dish["initialPortionCount"]) == (0, 5)


@pytest.mark.parametrize(("method", "suffix", "body"), DISH_WRITES)
async def test_other_accounts_cannot_change_dish(client, session, method, suffix, body):
    dish = await create_dish(session)
    other_cook_id = (await create_kitchen(session)).owner_id
    customer = await create_user(session)

    responses = [
        await client.request(method, f"/dishes/{dish.id}{suffix}", json=body, headers=headers)
        for headers in (get_auth_headers(other_cook_id), get_auth_headers(customer.id), {})
    ]

    assert [response.status_code for response in responses] == [404, 403, 401]
