import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from itacate.chat.errors import ChatLockedError, ClientIdReusedError
from itacate.chat.models import Message
from itacate.core.clock import get_current_time
from itacate.core.errors import UnauthorizedError
from itacate.notifications.models import Notification
from tests.support.chat import post_message
from tests.support.factories import create_block, create_kitchen, create_order, create_user


@pytest.mark.parametrize(
    "fields",
    [{"status": "requested"}, {"status": "declined"}, {"status": "cancelled", "accepted_at": None}],
)
async def test_refuses_order_that_was_never_accepted(session, fields):
    order = await create_order(session, **fields)

    with pytest.raises(ChatLockedError):
        await post_message(session, order, order.customer_id)


async def test_accepts_message_within_48_hours_of_final_state(session):
    finished_at = get_current_time() - timedelta(hours=47, minutes=55)
    order = await create_order(session, status="completed", finished_at=finished_at)

    message = await post_message(session, order, order.cook_id)

    assert message.sequence == 1


async def test_refuses_message_48_hours_after_final_state(session):
    finished_at = get_current_time() - timedelta(hours=48)
    order = await create_order(session, status="completed", finished_at=finished_at)

    with pytest.raises(ChatLockedError):
        await post_message(session, order, order.cook_id)


@pytest.mark.parametrize("sender_field", ["customer_id", "cook_id"])
async def test_block_locks_chat_for_both_sides(session, sender_field):
    order = await create_order(session, status="accepted")
    await create_block(session, order.customer_id, order.cook_id)

    with pytest.raises(ChatLockedError):
        await post_message(session, order, getattr(order, sender_field))


@pytest.mark.parametrize("user_field", ["deleted_at", "suspended_at"])
@pytest.mark.parametrize(
    ("sender_field", "expected_error"),
    [("customer_id", UnauthorizedError), ("cook_id", ChatLockedError)],
)
async def test_inactive_customer_ends_chat(session, user_field, sender_field, expected_error):
    customer = await create_user(session, **{user_field: get_current_time()})
    order = await create_order(session, customer, status="preparing")

    with pytest.raises(expected_error):
        await post_message(session, order, getattr(order, sender_field))


async def test_concurrent_repeats_store_one_message(runtime, session):
    order = await create_order(session, status="accepted")

    async def send_repeat():
        async with runtime.open_session() as other_session:
            return await post_message(other_session, order, order.customer_id, client_id="same")

    messages = await asyncio.gather(*(send_repeat() for _ in range(5)))

    [stored_message] = await session.exec(select(Message))
    assert {message.id for message in messages} == {stored_message.id}


async def test_repeat_after_lock_returns_stored_message(session):
    order = await create_order(session, status="accepted")
    message = await post_message(session, order, order.customer_id, client_id="same")
    await create_block(session, order.cook_id, order.customer_id)

    assert await post_message(session, order, order.customer_id, client_id="same") == message


async def test_both_sides_can_use_same_client_id(session):
    order = await create_order(session, status="accepted")
    await post_message(session, order, order.customer_id, client_id="same")

    message = await post_message(session, order, order.cook_id, client_id="same")

    assert message.sequence == 2


async def test_refuses_client_id_of_another_order(session):
    kitchen = await create_kitchen(session)
    first_order = await create_order(session, kitchen=kitchen, status="accepted")
    second_order = await create_order(session, kitchen=kitchen, status="accepted")
    await post_message(session, first_order, kitchen.owner_id, client_id="same")

    with pytest.raises(ClientIdReusedError):
        await post_message(session, second_order, kitchen.owner_id, client_id="same")


async def test_keeps_one_notification_per_chat(session):
    order = await create_order(session, status="accepted")

    await post_message(session, order, order.customer_id)
    await post_message(session, order, order.customer_id)

    assert (await session.exec(select(Notification.user_id))).all() == [order.cook_id]


async def test_send_takes_seven_statements(session, executed_statements):
    order = await create_order(session, status="accepted")
    executed_statements.clear()

    await post_message(session, order, order.customer_id)

    assert len(executed_statements) == 7
