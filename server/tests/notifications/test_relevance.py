from datetime import timedelta

import pytest

from itacate.core.clock import get_current_time
from itacate.notifications.models import NotificationType
from itacate.orders.models import OrderStatus
from tests.support.factories import (
    create_block,
    create_craving,
    create_kitchen,
    create_proposal,
    create_user,
    reload_record,
    save_record,
)
from tests.support.notifications import create_device, notify_cook_of_order, notify_user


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


@pytest.mark.parametrize(("status", "expected_count"), [("pending", 1), ("withdrawn", 0)])
async def test_pushes_only_pending_proposal(session, sender, run_sweep, status, expected_count):
    craving, kitchen = await create_craving(session), await create_kitchen(session)
    await create_proposal(session, craving)
    await create_proposal(session, craving, kitchen, status=status)
    await create_device(session, craving.customer_id)
    await notify_user(
        session,
        craving.customer_id,
        type=NotificationType.NEW_PROPOSAL,
        ref_id=craving.id,
        actor_id=kitchen.owner_id,
    )

    await run_sweep()

    assert len(sender.sent_messages) == expected_count


@pytest.mark.parametrize("field_name", ["deleted_at", "suspended_at"])
async def test_skips_message_from_inactive_user(session, device, sender, run_sweep, field_name):
    actor = await create_user(session, **{field_name: get_current_time()})
    await notify_user(session, device.user_id, type=NotificationType.NEW_MESSAGE, actor_id=actor.id)

    await run_sweep()

    assert list(sender.sent_messages) == []


async def test_pushes_order_status_after_block(session, order, device, sender, run_sweep):
    await notify_cook_of_order(session, order)
    await create_block(session, order.cook_id, order.customer_id)

    await run_sweep()

    assert len(sender.sent_messages) == 1
