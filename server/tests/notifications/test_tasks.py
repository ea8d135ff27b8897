import asyncio
from datetime import timedelta

import pytest
from sqlmodel import update

from itacate.auth.models import AuthSession
from itacate.auth.schemas import PushTokenUpdate
from itacate.auth.service import register_push_token, revoke_session
from itacate.core.clock import get_current_time
from itacate.core.i18n import Language
from itacate.notifications import tasks
from itacate.notifications.push.base import PushOutcome, PushResult
from itacate.orders.models import OrderSource
from tests.support.factories import (
    create_order,
    reload_record,
)
from tests.support.notifications import create_device, notify_cook_of_order, notify_user

RETRYABLE = PushResult(PushOutcome.RETRYABLE, "UNAVAILABLE")


async def test_pushes_new_order_once_on_loud_channel(session, order, device, sender, run_sweep):
    notification = await notify_cook_of_order(session, order)

    await run_sweep()
    await run_sweep(minutes=5)

    [message] = sender.sent_messages
    assert (message.token, message.platform) == (device.push_token, "android")
    assert message.android_channel == "new_orders"
    assert message.data == {
        "type": "order_status",
        "refId": str(order.id),
        "role": "cook",
        "notificationId": str(notification.id),
        "recipientId": str(order.cook_id),
        "channel": "new_orders",
    }


async def test_pushes_in_language_of_each_device(session, order, device, sender, run_sweep):
    await create_device(session, order.cook_id, language=Language.ENGLISH)
    await notify_cook_of_order(session, order)

    await run_sweep()

    assert {message.title for message in sender.sent_messages} == {"¡Nuevo pedido!", "New order!"}


async def test_omits_craving_text(session, sender, run_sweep):
    order = await create_order(
        session, status="cancelled", source=OrderSource.CRAVING, title="Pozole a Uxmal 12"
    )
    await create_device(session, order.cook_id)
    await notify_cook_of_order(session, order)

    await run_sweep()

    assert [item.body for item in sender.sent_messages] == ["Cliente canceló el antojo K482."]


async def test_concurrent_workers_push_each_row_once(
    runtime, session, order, device, sender, monkeypatch
):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    for _ in range(9):
        await notify_user(session, order.cook_id)

    async with runtime.open_session() as first, runtime.open_session() as second:
        await asyncio.gather(*(tasks.send_due_pushes(sender, item) for item in (first, second)))

    notification_ids = [message.data["notificationId"] for message in sender.sent_messages]
    assert len(notification_ids) == len(set(notification_ids)) == 9


async def test_retries_with_exponential_backoff(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order)
    sender.scripted_results.extend([RETRYABLE, RETRYABLE])
    attempt_counts = []

    for elapsed_seconds in (0, 5, 16, 32, 60, 600):
        await run_sweep(seconds=elapsed_seconds)
        attempt_counts.append(len(sender.sent_messages))

    assert attempt_counts == [1, 1, 2, 2, 3, 3]


async def test_waits_for_delay_of_gateway(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order)
    sender.scripted_results.append(PushResult(PushOutcome.RETRYABLE, "", timedelta(minutes=15)))
    attempt_counts = []

    for elapsed_minutes in (0, 14, 16):
        await run_sweep(minutes=elapsed_minutes)
        attempt_counts.append(len(sender.sent_messages))

    assert attempt_counts == [1, 1, 2]


async def test_retries_only_failed_device(session, order, device, sender, run_sweep):
    await create_device(session, order.cook_id)
    await notify_cook_of_order(session, order)
    sender.scripted_results.append(RETRYABLE)

    await run_sweep()
    await run_sweep(minutes=1)

    failed_token, _, retried_token = (message.token for message in sender.sent_messages)
    assert retried_token == failed_token


async def test_retries_claim_of_dead_worker(runtime, session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order)
    async with runtime.open_session() as worker_session:
        await tasks.claim_due_notifications(worker_session)
        await worker_session.commit()

    await run_sweep(minutes=1)
    count_during_claim = len(sender.sent_messages)
    await run_sweep(minutes=3)

    assert (count_during_claim, len(sender.sent_messages)) == (0, 1)


async def test_retries_after_send_timeout(session, order, device, sender, run_sweep, monkeypatch):
    monkeypatch.setattr(tasks, "SEND_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(sender, "send", lambda _message: asyncio.Event().wait())
    notification = await notify_cook_of_order(session, order)

    await run_sweep()

    assert (await reload_record(session, notification)).push_due_at > notification.created_at


async def test_sender_exception_does_not_repeat_other_pushes(
    session, order, device, sender, run_sweep, monkeypatch
):
    failing_device = await create_device(session, order.cook_id)
    send = sender.send

    async def send_or_raise(message):
        if message.token == failing_device.push_token:
            raise ValueError("Malformed gateway response")
        return await send(message)

    monkeypatch.setattr(sender, "send", send_or_raise)
    notification = await notify_cook_of_order(session, order)

    await run_sweep()
    await run_sweep(minutes=5)

    assert [message.token for message in sender.sent_messages] == [device.push_token]
    assert (await reload_record(session, notification)).push_attempt_count == 2


async def test_rejection_keeps_token_without_retry(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order)
    sender.scripted_results.append(PushResult(PushOutcome.REJECTED, "BadDeviceToken"))

    await run_sweep()
    await run_sweep(minutes=5)

    assert len(sender.sent_messages) == 1
    assert (await reload_record(session, device)).push_token is not None


@pytest.mark.parametrize(
    ("offset_minutes", "is_removal_expected"), [(None, True), (1, True), (-1, False)]
)
async def test_removes_unregistered_token_unless_registered_later(
    session, order, device, sender, run_sweep, offset_minutes, is_removal_expected
):
    await notify_cook_of_order(session, order)
    timestamp = offset_minutes and device.push_registered_at + timedelta(minutes=offset_minutes)
    sender.scripted_results.append(PushResult(PushOutcome.UNREGISTERED, unregistered_at=timestamp))

    await run_sweep()

    assert ((await reload_record(session, device)).push_token is None) == is_removal_expected


async def test_skips_expired_session(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order)
    last_used_at = get_current_time() - timedelta(days=91)
    await session.exec(update(AuthSession).values(last_used_at=last_used_at))
    await session.commit()

    await run_sweep()

    assert list(sender.sent_messages) == []


async def test_skips_session_that_signed_out_after_creation(
    session, order, device, sender, run_sweep
):
    await notify_cook_of_order(session, order)
    await revoke_session(session, device.id)
    await session.commit()

    await run_sweep()

    assert list(sender.sent_messages) == []


async def test_does_not_retry_on_token_that_moved_to_another_user(
    session, order, device, sender, run_sweep
):
    registration = PushTokenUpdate(token=device.push_token, platform="android")
    other_device = await create_device(session, order.customer_id)
    await notify_cook_of_order(session, order)
    sender.scripted_results.append(RETRYABLE)
    await run_sweep()
    await register_push_token(session, other_device.id, registration)
    await session.commit()

    await run_sweep(minutes=1)

    assert len(sender.sent_messages) == 1
