import asyncio
from datetime import timedelta

from itacate.core.clock import get_current_time
from itacate.core.idempotency import delete_expired_idempotency_keys
from tests.support.factories import create_user
from tests.support.orders import get_portions_left, list_notifications, post_order

KEY_HEADER = {"Idempotency-Key": "first-submission"}


async def test_concurrent_retries_create_one_order(client, session, kitchen, dish, customer):
    responses = await asyncio.gather(
        *(post_order(client, dish, customer, KEY_HEADER) for _ in range(4))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_portions_left(session, dish) == 4
    assert len(await list_notifications(session, kitchen.owner_id)) == 1


async def test_retry_returns_the_order_that_took_the_last_portions(client, session, dish, customer):
    first_response = await post_order(client, dish, customer, KEY_HEADER, quantity=5)

    retry_response = await post_order(client, dish, customer, KEY_HEADER, quantity=5)

    assert (retry_response.status_code, retry_response.json()) == (201, first_response.json())
    assert await get_portions_left(session, dish) == 0


async def test_same_key_with_another_body_conflicts(client, dish, customer):
    await post_order(client, dish, customer, KEY_HEADER)

    response = await post_order(client, dish, customer, KEY_HEADER, quantity=2)

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


async def test_failed_request_does_not_store_its_key(client, dish, customer):
    await post_order(client, dish, customer, KEY_HEADER, quantity=6)

    response = await post_order(client, dish, customer, KEY_HEADER)

    assert response.status_code == 201


async def test_keys_are_scoped_to_the_user(client, session, dish, customer):
    other_customer = await create_user(session)
    await post_order(client, dish, customer, KEY_HEADER)

    response = await post_order(client, dish, other_customer, KEY_HEADER)

    assert response.json()["customerId"] == str(other_customer.id)


async def test_keys_are_deleted_after_seven_days(client, session, dish, customer, time_machine):
    await post_order(client, dish, customer, KEY_HEADER)
    start_time = get_current_time()
    time_machine.move_to(start_time + timedelta(days=8))
    await delete_expired_idempotency_keys(session)
    time_machine.move_to(start_time)

    response = await post_order(client, dish, customer, KEY_HEADER, quantity=2)

    assert response.status_code == 201
