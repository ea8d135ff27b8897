import pytest

from itacate.core.clock import get_current_time
from tests.support.factories import create_dish, create_kitchen, create_user, get_auth_headers
from tests.support.marketplace import get_past_date


@pytest.fixture
async def kitchen(session):
    """Its last menu is Mole (20 portions) and Sopa (8), from two days ago."""
    kitchen = await create_kitchen(session)
    last_menu = {"available_date": get_past_date(2), "portions_left": 0}
    await create_dish(session, kitchen, title="Mole", initial_portion_count=20, **last_menu)
    await create_dish(
        session, kitchen, title="Sopa", initial_portion_count=8, is_available=False, **last_menu
    )
    await create_dish(session, kitchen, title="Older", available_date=get_past_date(3))
    for field_name in ("archived_at", "hidden_at"):
        removal = {field_name: get_current_time()}
        await create_dish(session, kitchen, available_date=get_past_date(1), **removal)
    await create_dish(session, title="Other kitchen", available_date=get_past_date(1))
    return kitchen


async def repeat_menu(client, kitchen):
    response = await client.post("/me/menu/repeat", headers=get_auth_headers(kitchen.owner_id))
    return response.json()


def list_portions(dishes, field_name="portionsLeft"):
    return [(dish["title"], dish[field_name]) for dish in dishes]


async def test_preview_lists_last_menu(client, kitchen):
    menu = (await client.get("/me/menu", headers=get_auth_headers(kitchen.owner_id))).json()

    last_menu = menu["lastMenu"]
    assert last_menu["menuDate"] == get_past_date(2).isoformat()
    assert list_portions(last_menu["dishes"], "initialPortionCount") == [("Mole", 20), ("Sopa", 8)]


async def test_repeat_publishes_initial_portion_counts(client, kitchen):
    menu = await repeat_menu(client, kitchen)

    assert list_portions(menu["dishes"]) == [("Mole", 20), ("Sopa", 8)]
    assert menu["menuUrl"].endswith(f"/menus/{kitchen.id}")


async def test_repeat_keeps_dishes_already_published(client, session, kitchen):
    await create_dish(session, kitchen, title="Flan", portions_left=2, initial_portion_count=6)

    menu = await repeat_menu(client, kitchen)

    assert list_portions(menu["dishes"]) == [("Mole", 20), ("Sopa", 8), ("Flan", 2)]


async def test_retry_does_not_publish_older_menu(client, kitchen):
    first_menu = await repeat_menu(client, kitchen)

    assert await repeat_menu(client, kitchen) == first_menu
    assert first_menu["lastMenu"] is None


@pytest.mark.parametrize(("method", "path"), [("GET", "/me/menu"), ("POST", "/me/menu/repeat")])
async def test_menu_routes_require_a_cook(client, session, method, path):
    customer = await create_user(session)

    responses = [
        await client.request(method, path, headers=headers)
        for headers in (get_auth_headers(customer.id), {})
    ]

    assert [response.status_code for response in responses] == [403, 401]
