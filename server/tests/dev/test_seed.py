from datetime import datetime, timedelta

import pytest
from sqlmodel import func, select

from dev.seed import seed_database
from dev.seed.catalog import CATALOG, derive_id
from itacate.core.clock import get_current_time
from itacate.tables import metadata
from tests.support.factories import create_user
from tests.support.marketplace import get_map_page, list_map_titles

DAILY_DISH_COUNT = sum(dish.is_daily for kitchen in CATALOG.kitchens for dish in kitchen.dishes)


@pytest.fixture
def run_seed(runtime, settings):
    async def seed_and_commit():
        async with runtime.open_session() as session:
            await seed_database(session, settings)
            await session.commit()

    return seed_and_commit


async def sign_in(client, subject):
    response = await client.post("/auth/google", json={"idToken": f"dev:{subject}"})
    return {"Authorization": f"Bearer {response.json()['token']}"}


async def count_rows(session):
    return {
        table.name: (await session.exec(select(func.count()).select_from(table))).one()
        for table in metadata.sorted_tables
    }


@pytest.mark.parametrize("now", ["2027-03-01T00:01-06:00", "2027-03-01T23:59-06:00"])
async def test_dishes_are_on_map_at_any_hour(client, session, run_seed, time_machine, now):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)

    await run_seed()

    dishes = (await get_map_page(client, await create_user(session)))["items"]
    assert len(dishes) == DAILY_DISH_COUNT
    assert (await client.get(dishes[0]["thumbnailUrl"])).headers["content-type"] == "image/jpeg"


async def test_second_run_adds_nothing(session, run_seed):
    await run_seed()
    row_counts = await count_rows(session)

    await run_seed()

    assert await count_rows(session) == row_counts


async def test_test_accounts_have_orders_and_cravings(client, run_seed):
    await run_seed()
    cook_headers = await sign_in(client, "carmen")

    orders = await client.get("/orders?role=cook&state=active", headers=cook_headers)
    cravings = await client.get("/cravings?state=active", headers=await sign_in(client, "lucia"))

    assert [order["status"] for order in orders.json()["items"]].count("requested") == 4
    assert len(cravings.json()["items"]) == 1


async def test_sold_out_dish_stays_sold_out_until_next_date(
    client, session, run_seed, time_machine
):
    await run_seed()
    viewer = await create_user(session)
    await client.put(
        f"/dishes/{derive_id('dish', 'mole-poblano')}/availability",
        json={"portionsLeft": 0},
        headers=await sign_in(client, "carmen"),
    )

    await run_seed()
    assert await list_map_titles(client, viewer, query="mole poblano") == []

    time_machine.move_to(get_current_time() + timedelta(days=1))
    await run_seed()
    assert await list_map_titles(client, viewer, query="mole poblano") == ["Mole poblano con pollo"]


async def test_later_run_keeps_edits_and_deletions(client, session, run_seed, time_machine):
    await run_seed()
    headers = await sign_in(client, "carmen")
    await client.delete(f"/dishes/{derive_id('dish', 'milanesa')}", headers=headers)
    await client.patch(
        f"/dishes/{derive_id('dish', 'mole-poblano')}", json={"title": "Pipián"}, headers=headers
    )
    deletion = await client.delete("/me", headers=await sign_in(client, "lucia"))

    time_machine.move_to(get_current_time() + timedelta(days=1))
    await run_seed()

    titles = await list_map_titles(client, await create_user(session), query="carmen")
    orders = await client.get("/orders?role=cook&state=active", headers=headers)
    lucia_id = str(derive_id("user", "lucia"))
    assert deletion.status_code == 204
    assert titles == ["Chiles rellenos de queso", "Pipián"]
    # The one order that was already in `preparing` runs to its end.
    assert [order["customerId"] for order in orders.json()["items"]].count(lucia_id) == 1
