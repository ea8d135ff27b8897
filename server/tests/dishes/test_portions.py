import asyncio

import pytest

from itacate.core.clock import get_current_time, get_local_date
from tests.support.factories import create_dish, create_user, get_auth_headers, reload_record
from tests.support.marketplace import get_past_date, put_availability
from tests.support.orders import post_order


async def post_adjustment(client, kitchen, dish, portion_delta, headers=None):
    return await client.post(
        f"/dishes/{dish.id}/portion-adjustments",
        json={"portionDelta": portion_delta},
        headers=get_auth_headers(kitchen.owner_id) | (headers or {}),
    )


async def test_publishing_sets_date_and_counts(client, session, kitchen):
    dish = await create_dish(session, kitchen, available_date=get_past_date(), is_available=False)

    await put_availability(client, kitchen, dish, 12)

    await reload_record(session, dish)
    assert dish.available_date == get_local_date(kitchen.time_zone)
    assert (dish.portions_left, dish.initial_portion_count, dish.is_available) == (12, 12, True)


async def test_count_can_be_corrected_before_any_sale(client, session, kitchen):
    dish = await create_dish(session, kitchen, portions_left=5)

    response = await put_availability(client, kitchen, dish, 8)

    assert response.json()["portionsLeft"] == 8


@pytest.mark.parametrize(("portion_count", "status_code"), [(5, 200), (8, 409)])
async def test_publishing_again_keeps_sold_portions(
    client, session, kitchen, portion_count, status_code
):
    dish = await create_dish(session, kitchen, portions_left=3, initial_portion_count=5)

    response = await put_availability(client, kitchen, dish, portion_count)

    assert response.status_code == status_code
    assert (await reload_record(session, dish)).portions_left == 3


async def test_hidden_dish_cannot_be_published(client, session, kitchen):
    dish = await create_dish(session, kitchen, hidden_at=get_current_time())

    response = await put_availability(client, kitchen, dish, 5)

    assert (response.status_code, response.json()["code"]) == (409, "dish_hidden")


async def test_restored_portion_does_not_undo_sold_out(client, session, kitchen):
    dish = await create_dish(session, kitchen)
    order = (await post_order(client, dish, await create_user(session))).json()
    headers = get_auth_headers(kitchen.owner_id)

    await put_availability(client, kitchen, dish, 0)
    await client.patch(
        f"/orders/{order['id']}/status", json={"status": "declined"}, headers=headers
    )

    detail = (await client.get(f"/dishes/{dish.id}", headers=headers)).json()
    assert (detail["status"], detail["portionsLeft"]) == ("sold_out", 0)


async def test_positive_delta_reopens_sold_out_dish_with_only_that_delta(client, session, kitchen):
    dish = await create_dish(session, kitchen, portions_left=4, is_available=False)

    adjusted_dish = (await post_adjustment(client, kitchen, dish, 1)).json()

    assert (adjusted_dish["status"], adjusted_dish["portionsLeft"]) == ("available", 1)


async def test_delta_below_zero_reports_remaining_portions(client, session, kitchen):
    dish = await create_dish(session, kitchen, portions_left=2)

    response = await post_adjustment(client, kitchen, dish, -3)

    assert (response.status_code, response.json()["portionsLeft"]) == (409, 2)


@pytest.mark.parametrize(
    ("portion_delta", "code"), [(-6, "portions_changed"), (496, "portion_limit")]
)
async def test_delta_outside_range_changes_nothing(client, session, kitchen, portion_delta, code):
    dish = await create_dish(session, kitchen, portions_left=5)

    response = await post_adjustment(client, kitchen, dish, portion_delta)

    assert response.json()["code"] == code
    assert (await reload_record(session, dish)).portions_left == 5


async def test_delta_requires_publication_for_today(client, session, kitchen):
    dish = await create_dish(session, kitchen, available_date=get_past_date())

    response = await post_adjustment(client, kitchen, dish, 1)

    assert (response.status_code, response.json()["code"]) == (409, "dish_not_published")


async def test_repeated_idempotency_key_applies_delta_once(client, session, kitchen):
    dish = await create_dish(session, kitchen, portions_left=5)

    for _ in range(2):
        response = await post_adjustment(client, kitchen, dish, -2, {"Idempotency-Key": "sale"})

    assert response.json()["portionsLeft"] == 3


async def test_concurrent_deltas_and_orders_all_count(client, session, kitchen):
    dish = await create_dish(session, kitchen, portions_left=30)
    customers = [await create_user(session) for _ in range(10)]

    await asyncio.gather(
        *(post_order(client, dish, customer) for customer in customers),
        *(post_adjustment(client, kitchen, dish, -1) for _ in range(10)),
    )

    assert (await reload_record(session, dish)).portions_left == 10


@pytest.mark.parametrize(("portion_count", "expected_initial_count"), [(5, 30), (40, 40)])
async def test_republishing_sold_out_dish_keeps_larger_count_for_repeat(
    client, session, kitchen, portion_count, expected_initial_count
):
    dish = await create_dish(session, kitchen, portions_left=0, initial_portion_count=30)

    menu_dish = (await put_availability(client, kitchen, dish, portion_count)).json()

    assert menu_dish["portionsLeft"] == portion_count
    assert menu_dish["initialPortionCount"] == expected_initial_count


async def test_republishing_can_be_retried(client, session, kitchen):
    dish = await create_dish(session, kitchen, portions_left=0, initial_portion_count=30)
    await put_availability(client, kitchen, dish, 5)

    response = await put_availability(client, kitchen, dish, 5)

    assert (response.status_code, response.json()["portionsLeft"]) == (200, 5)
