"""A search finds a dish however it came to be on sale beside an earlier one."""

from datetime import date, datetime

import pytest

from itacate.dishes.search_text import MAX_MENU_SEARCH_TEXT_LENGTH
from tests.support.factories import create_dish, create_kitchen, get_auth_headers, reload_record
from tests.support.marketplace import (
    get_past_date,
    list_map_titles,
    post_dish,
    put_availability,
    put_kitchen,
)

POZOLE = {"title": "Pozole", "search_text": "pozole"}
TIJUANA = {"lat": 32.5149, "lng": -117.0382}


@pytest.fixture
async def kitchen(client, session):
    kitchen = await create_kitchen(session)
    await post_dish(client, kitchen, title="Tinga", portionsLeft=5)
    return kitchen


async def test_text_holds_each_word_of_todays_dishes_once(client, session, kitchen):
    await create_dish(session, kitchen, available_date=get_past_date(), **POZOLE)

    await post_dish(client, kitchen, title="Tostadas", description="De TINGA", portionsLeft=5)

    assert (await reload_record(session, kitchen)).menu_search_text == "de tinga tostadas"


async def test_finds_dish_published_again(client, session, viewer, kitchen):
    dish = await create_dish(session, kitchen, available_date=get_past_date(), **POZOLE)

    await put_availability(client, kitchen, dish, 5)

    assert await list_map_titles(client, viewer, query="pozole") == ["Pozole"]


async def test_finds_dish_of_repeated_menu(client, session, viewer, kitchen):
    await create_dish(session, kitchen, available_date=get_past_date(), **POZOLE)

    await client.post("/me/menu/repeat", headers=get_auth_headers(kitchen.owner_id))

    assert await list_map_titles(client, viewer, query="pozole") == ["Pozole"]


async def test_finds_renamed_dish(client, viewer, kitchen):
    dish = (await post_dish(client, kitchen, title="Mole", portionsLeft=5)).json()

    headers = get_auth_headers(kitchen.owner_id)
    await client.patch(f"/dishes/{dish['id']}", json={"title": "Pozole"}, headers=headers)

    assert await list_map_titles(client, viewer, query="pozole") == ["Pozole"]


async def test_finds_sold_out_dish_whose_portions_return(client, session, viewer, kitchen):
    dish = await create_dish(session, kitchen, portions_left=0, **POZOLE)
    await post_dish(client, kitchen, title="Mole", portionsLeft=5)

    await client.post(
        f"/dishes/{dish.id}/portion-adjustments",
        json={"portionDelta": 1},
        headers=get_auth_headers(kitchen.owner_id),
    )

    assert await list_map_titles(client, viewer, query="pozole") == ["Pozole"]


async def test_finds_dish_of_menu_too_long_for_the_text(client, viewer, kitchen):
    for letter in "abc":
        description = letter * (MAX_MENU_SEARCH_TEXT_LENGTH // 2)
        await post_dish(client, kitchen, title=letter, description=description, portionsLeft=5)

    assert await list_map_titles(client, viewer, query="ccc") == ["c"]


async def test_finds_dish_whose_date_returns_in_another_time_zone(
    client, session, viewer, time_machine
):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T00:30-06:00"))
    kitchen = await create_kitchen(session)
    await create_dish(session, kitchen, available_date=date(2027, 1, 10), **POZOLE)
    await post_dish(client, kitchen, title="Tinga", portionsLeft=5)

    await put_kitchen(client, kitchen.owner_id, **TIJUANA)

    assert await list_map_titles(client, viewer, query="pozole", **TIJUANA) == ["Pozole"]
