import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlmodel import update

from dev.push import FakePushSender
from itacate.auth.models import AuthSession
from itacate.core.clock import get_current_time
from itacate.core.i18n import Language
from itacate.notifications import tasks
from itacate.notifications.models import NotificationType
from itacate.notifications.push.base import PushOutcome, PushResult
from itacate.orders.models import OrderSource, OrderStatus
from tests.support.factories import (
    create_block,
    create_craving,
    create_kitchen,
    create_order,
    create_user,
    reload_record,
    save_record,
)
from tests.support.notifications import create_device, notify_cook_of_order, notify_user

RETRYABLE = PushResult(PushOutcome.RETRYABLE, "UNAVAILABLE")


@pytest.fixture
def sender():
    return FakePushSender()


@pytest.fixture
def run_sweep(runtime, sender):
    async def run_sweep(**delay):
        with time_machine.travel(get_current_time() + timedelta(**delay)):
            async with runtime.open_session() as session:
                await tasks.send_due_pushes(sender, session)

    return run_sweep


@pytest.fixture
async def order(session):
    return await create_order(session)


@pytest.fixture
async def device(session, order):
    return await create_device(session, order.cook_id)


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


async def test_skips_type_muted_after_creation(session, sender, run_sweep):
    user = await create_user(session)
    await create_device(session, user.id)
    await notify_user(session, user.id)
    user.muted_notification_types = ["new_review"]
    await save_record(session, user)

    await run_sweep()

    assert list(sender.sent_messages) == []


async def test_skips_superseded_order_status(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order)
    order.status = OrderStatus.CANCELLED
    await notify_cook_of_order(session, order)

    await run_sweep()

    assert [message.title for message in sender.sent_messages] == ["Pedido cancelado"]


async def test_skips_read_notification(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order, read=True)

    await run_sweep()

    assert list(sender.sent_messages) == []


async def test_abandons_push_after_one_hour(session, order, device, sender, run_sweep):
    notification = await notify_cook_of_order(session, order)

    await run_sweep(minutes=61)

    assert list(sender.sent_messages) == []
    assert (await reload_record(session, notification)).push_due_at is None


@pytest.mark.parametrize(
    ("status", "elapsed_minutes", "expected_count"),
    [("open", 0, 1), ("open", 11, 0), ("matched", 0, 0), ("cancelled", 0, 0)],
)
async def test_pushes_only_open_craving(
    session, device, sender, run_sweep, status, elapsed_minutes, expected_count
):
    wanted_by = get_current_time() + timedelta(minutes=10)
    craving = await create_craving(session, status=status, wanted_by=wanted_by)
    notification_type = NotificationType.NEW_CRAVING_NEARBY
    await notify_user(session, device.user_id, type=notification_type, ref_id=craving.id)

    await run_sweep(minutes=elapsed_minutes)

    assert len(sender.sent_messages) == expected_count


@pytest.mark.parametrize(("is_active", "expected_count"), [(True, 1), (False, 0)])
async def test_pushes_menu_of_active_kitchen_only(
    session, device, sender, run_sweep, is_active, expected_count
):
    kitchen = await create_kitchen(session, active=is_active)
    notification_type = NotificationType.MENU_PUBLISHED
    await notify_user(session, device.user_id, type=notification_type, ref_id=kitchen.id)

    await run_sweep()

    assert len(sender.sent_messages) == expected_count


async def test_skips_message_from_blocked_user(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order, type=NotificationType.NEW_MESSAGE, order_status=None)
    await create_block(session, order.cook_id, order.customer_id)

    await run_sweep()

    assert list(sender.sent_messages) == []
