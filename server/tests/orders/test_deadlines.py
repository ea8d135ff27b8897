import asyncio
from datetime import timedelta

import pytest

from itacate.core.clock import get_current_time
from itacate.orders.tasks import finish_overdue_orders, send_order_reminders
from tests.support.factories import create_order, get_auth_headers
from tests.support.orders import (
    fetch_order,
    get_portions_left,
    list_notifications,
    patch_order_status,
    post_order,
)


@pytest.fixture
async def order_id(client, dish, customer, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return (await post_order(client, dish, customer, quantity=3)).json()["id"]


@pytest.mark.parametrize(
    ("cook_statuses", "duration", "final_status"),
    [
        ([], timedelta(minutes=30), "cancelled"),
        (["accepted"], timedelta(hours=24), "cancelled"),
        (["accepted", "preparing"], timedelta(hours=24), "cancelled"),
        (["accepted", "preparing", "ready_for_pickup"], timedelta(hours=12), "completed"),
    ],
)
async def test_order_finishes_exactly_at_its_deadline(
    client, session, kitchen, order_id, time_machine, cook_statuses, duration, final_status
):
    for status in cook_statuses:
        time_machine.shift(timedelta(minutes=5))
        await patch_order_status(client, order_id, kitchen.owner_id, status)

    time_machine.shift(duration - timedelta(seconds=1))
    await finish_overdue_orders(session)
    order_before = await fetch_order(client, order_id, kitchen.owner_id)
    time_machine.shift(timedelta(seconds=1))
    await finish_overdue_orders(session)
    order_after = await fetch_order(client, order_id, kitchen.owner_id)

    assert (order_before["finishedAt"], order_after["status"]) == (None, final_status)


@pytest.mark.parametrize(
    ("status", "expected_cause"),
    [
        ("requested", "response_timeout"),
        ("accepted", "inactivity_timeout"),
        ("preparing", "inactivity_timeout"),
        ("ready_for_pickup", None),
    ],
)
async def test_overdue_order_reports_cancellation_cause(client, session, status, expected_cause):
    order = await create_order(session, status=status, deadline_at=get_current_time())

    await finish_overdue_orders(session)

    response_body = await fetch_order(client, order.id, order.customer_id)
    assert response_body["serverCancellationCause"] == expected_cause


async def test_block_is_not_reported_as_a_timeout(client, kitchen, customer, order_id):
    await client.post(
        "/me/blocks", json={"userId": str(customer.id)}, headers=get_auth_headers(kitchen.owner_id)
    )

    order = await fetch_order(client, order_id, customer.id)

    assert order["serverCancellationCause"] == "account_unavailable"


async def test_scheduled_order_deadline_counts_from_its_time(client, session):
    scheduled_at = get_current_time() + timedelta(hours=5)
    order = await create_order(session, scheduled_at=scheduled_at)

    await patch_order_status(client, order.id, order.cook_id, "accepted")

    await session.refresh(order)
    assert order.deadline_at == scheduled_at + timedelta(hours=24)


async def test_cook_is_reminded_once_after_ten_minutes(session, kitchen, order_id, time_machine):
    time_machine.shift(timedelta(minutes=10))

    await send_order_reminders(session)
    await send_order_reminders(session)

    notifications = await list_notifications(session, kitchen.owner_id)
    assert sum(notification.is_reminder for notification in notifications) == 1


async def test_accepted_order_gets_no_reminder(client, session, kitchen, order_id, time_machine):
    await patch_order_status(client, order_id, kitchen.owner_id, "accepted")
    time_machine.shift(timedelta(minutes=10))

    await send_order_reminders(session)

    notifications = await list_notifications(session, kitchen.owner_id)
    assert sum(notification.is_reminder for notification in notifications) == 0


async def test_timeout_notifies_both_sides(session, kitchen, customer, order_id, time_machine):
    time_machine.shift(timedelta(minutes=30))

    await finish_overdue_orders(session)

    for user_id in (customer.id, kitchen.owner_id):
        assert (await list_notifications(session, user_id))[-1].order_status == "cancelled"


async def test_cancel_racing_the_timeout_restores_portions_once(
    client, session, dish, customer, order_id, time_machine
):
    time_machine.shift(timedelta(minutes=30))

    await asyncio.gather(
        patch_order_status(client, order_id, customer.id, "cancelled"),
        finish_overdue_orders(session),
    )

    assert await get_portions_left(session, dish) == 5
