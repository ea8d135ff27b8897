import pytest

from tests.support.factories import create_order, create_user, get_auth_headers


async def collect_order_ids(client, user_id, **parameters):
    order_ids = []
    while True:
        response = await client.get("/orders", params=parameters, headers=get_auth_headers(user_id))
        order_ids += [order["id"] for order in response.json()["items"]]
        parameters["cursor"] = response.json()["nextCursor"]
        if parameters["cursor"] is None:
            return order_ids


@pytest.fixture
async def order_ids(session, customer, kitchen):
    statuses = ["preparing", "requested", "declined", "accepted", "requested", "completed"]
    return [str((await create_order(session, customer, kitchen, status)).id) for status in statuses]


async def test_cook_sees_requested_orders_first(client, kitchen, order_ids):
    listed_ids = await collect_order_ids(client, kitchen.owner_id, role="cook", limit=1)

    assert listed_ids == [order_ids[index] for index in (1, 4, 0, 3)]


async def test_customer_sees_newest_active_orders_first(client, customer, order_ids):
    listed_ids = await collect_order_ids(client, customer.id, limit=3)

    assert listed_ids == [order_ids[index] for index in (4, 3, 1, 0)]


async def test_history_includes_declined_orders(client, customer, order_ids):
    listed_ids = await collect_order_ids(client, customer.id, state="history", limit=1)

    assert listed_ids == [order_ids[5], order_ids[2]]


@pytest.mark.parametrize("role", ["customer", "cook"])
@pytest.mark.usefixtures("order_ids")
async def test_unrelated_user_lists_no_orders(client, session, role):
    unrelated_user = await create_user(session)

    assert await collect_order_ids(client, unrelated_user.id, role=role) == []


@pytest.mark.usefixtures("order_ids")
async def test_query_count_is_constant_in_page_size(client, customer, executed_statements):
    query_counts = []
    for limit in (1, 100):
        executed_statements.clear()
        await client.get("/orders", params={"limit": limit}, headers=get_auth_headers(customer.id))
        query_counts.append(len(executed_statements))

    assert query_counts == [3, 3]


async def test_malformed_cursor_is_refused(client, customer):
    response = await client.get("/orders?cursor=ñ", headers=get_auth_headers(customer.id))

    assert list(response.json()["fieldErrors"]) == ["cursor"]
