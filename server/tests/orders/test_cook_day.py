from datetime import UTC, datetime

from tests.support.factories import create_kitchen, create_order, get_auth_headers


async def fetch_summary(client, kitchen):
    headers = get_auth_headers(kitchen.owner_id)
    return (await client.get("/me/kitchen/summary", headers=headers)).json()


async def accept_orders(client, kitchen, orders):
    body = {"updates": [{"orderId": str(order.id), "status": "accepted"} for order in orders]}
    headers = get_auth_headers(kitchen.owner_id)
    return (await client.post("/me/kitchen/order-updates", json=body, headers=headers)).json()


async def test_summary_counts_accepted_portions_by_dish_and_choice(client, session, kitchen):
    choices = [{"name": "Sopa", "option": "Fideo"}]
    for status in ("requested", "accepted", "preparing", "on_the_way"):
        await create_order(session, kitchen=kitchen, status=status, choices=choices)
    await create_order(session, kitchen=kitchen, status="accepted", title="Milanesa")

    summary = await fetch_summary(client, kitchen)

    assert summary["preparationItems"] == [
        {"title": "Mole", "quantity": 2, "choices": [choices[0] | {"quantity": 2}]},
        {"title": "Milanesa", "quantity": 1, "choices": []},
    ]


async def test_sales_exclude_unaccepted_and_cancelled_orders(client, session, kitchen):
    for status in ("requested", "declined", "cancelled", "accepted", "completed"):
        await create_order(session, kitchen=kitchen, status=status)

    summary = await fetch_summary(client, kitchen)

    assert (summary["salesTodayMxn"], summary["waitingOrderCount"]) == (160, 1)


async def test_sales_days_follow_the_kitchen_time_zone(client, session, time_machine):
    time_machine.move_to(datetime(2027, 1, 12, 18, tzinfo=UTC))
    kitchen = await create_kitchen(session)
    for day, hour in [(6, 5), (6, 6), (12, 5), (12, 6)]:
        accepted_at = datetime(2027, 1, day, hour, tzinfo=UTC)
        await create_order(session, kitchen=kitchen, status="completed", accepted_at=accepted_at)

    summary = await fetch_summary(client, kitchen)

    assert [day["totalMxn"] for day in summary["dailySales"]] == [80, 0, 0, 0, 0, 80, 80]


async def test_summary_requires_a_kitchen(client, customer):
    response = await client.get("/me/kitchen/summary", headers=get_auth_headers(customer.id))

    assert response.status_code == 404


async def test_batch_advances_valid_orders_and_reports_the_rest(client, session, kitchen):
    waiting_order = await create_order(session, kitchen=kitchen)
    cancelled_order = await create_order(session, kitchen=kitchen, status="cancelled")

    result = await accept_orders(client, kitchen, [waiting_order, cancelled_order])

    assert [(order["id"], order["status"]) for order in result["orders"]] == [
        (str(waiting_order.id), "accepted")
    ]
    assert [failure["error"]["code"] for failure in result["failures"]] == ["invalid_transition"]


async def test_batch_cannot_reach_another_kitchens_order(client, session, kitchen):
    result = await accept_orders(client, kitchen, [await create_order(session)])

    assert (result["orders"], result["failures"][0]["error"]["code"]) == ([], "not_found")
