"""The push outbox: a notification row with `push_due_at` is a push that is still to be sent."""

import asyncio
import random
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.models import AuthSession
from itacate.auth.sessions import SESSION_IDLE_TIMEOUT
from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events
from itacate.core.failures import report_failure
from itacate.notifications.models import Notification, NotificationType
from itacate.notifications.push.base import (
    AndroidChannel,
    PushMessage,
    PushOutcome,
    PushResult,
    PushSender,
)
from itacate.notifications.relevance import PUSH_LIFETIME, build_is_current_condition
from itacate.notifications.rendering import RenderContext, load_render_context
from itacate.orders.models import OrderStatus

SWEEP_INTERVAL_SECONDS = 10
BATCH_SIZE = 100
SEND_TIMEOUT_SECONDS = 30
# A claimed notification becomes due again after this time, in case its worker died.
CLAIM_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=10)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Delivery:
    device: AuthSession
    result: PushResult


async def send_due_pushes(push_sender: PushSender, session: AsyncSession) -> None:
    while await send_push_batch(push_sender, session) == BATCH_SIZE:
        pass


async def send_push_batch(push_sender: PushSender, session: AsyncSession) -> int:
    """Returns the number of due rows. No row is locked while a gateway is being called."""
    due_count, notifications = await claim_due_notifications(session)
    if not notifications:
        await commit_and_publish_events(session)
        return due_count
    context = await load_render_context(session, notifications)
    devices_by_user_id = await load_devices(session, notifications)
    await commit_and_publish_events(session)

    deliveries_per_notification = await asyncio.gather(
        *(
            push_to_devices(push_sender, context, item, devices_by_user_id[item.user_id])
            for item in notifications
        )
    )
    for notification, deliveries in zip(notifications, deliveries_per_notification, strict=True):
        await record_deliveries(session, notification, deliveries)
        # One row per transaction cannot deadlock with a request that changes several of them.
        await commit_and_publish_events(session)
    session.expunge_all()
    return due_count


async def claim_due_notifications(session: AsyncSession) -> tuple[int, list[Notification]]:
    """Returns the number of due rows and those among them that are still worth a push."""
    now = get_current_time()
    result = await session.exec(
        select(Notification, build_is_current_condition(now))
        .where(col(Notification.push_due_at) <= now)
        .order_by(col(Notification.push_due_at))
        .limit(BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True, key_share=True)
    )
    rows = result.all()
    for notification, is_current in rows:
        notification.push_due_at = now + CLAIM_DURATION if is_current else None
        notification.push_attempt_count += 1
    return len(rows), [notification for notification, is_current in rows if is_current]


async def load_devices(
    session: AsyncSession, notifications: Sequence[Notification]
) -> defaultdict[UUID, list[AuthSession]]:
    devices = await session.exec(
        select(AuthSession).where(
            col(AuthSession.user_id).in_({item.user_id for item in notifications}),
            col(AuthSession.push_token).is_not(None),
            AuthSession.last_used_at >= get_current_time() - SESSION_IDLE_TIMEOUT,
        )
    )
    devices_by_user_id = defaultdict(list)
    for device in devices:
        devices_by_user_id[device.user_id].append(device)
    return devices_by_user_id


async def push_to_devices(
    push_sender: PushSender,
    context: RenderContext,
    notification: Notification,
    devices: Sequence[AuthSession],
) -> list[Delivery]:
    async def push_to_device(device: AuthSession) -> Delivery:
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                result = await push_sender.send(build_push_message(context, notification, device))
        except Exception as error:
            # Raising would leave the batch unrecorded, so its other pushes would be repeated.
            report_failure(error)
            result = PushResult(PushOutcome.RETRYABLE, type(error).__name__)
        if result.reason:
            logger.warning("push_failed", outcome=result.outcome, reason=result.reason)
        return Delivery(device, result)

    if notification.type in context.users_by_id[notification.user_id].muted_types:
        return []
    pending_devices = [item for item in devices if item.id not in notification.pushed_session_ids]
    return await asyncio.gather(*map(push_to_device, pending_devices))


def build_push_message(
    context: RenderContext, notification: Notification, device: AuthSession
) -> PushMessage:
    item = context.render_notification(notification, device.language)
    is_new_order = (
        notification.order_status == OrderStatus.REQUESTED
        or notification.type == NotificationType.PROPOSAL_ACCEPTED
    )
    channel = AndroidChannel.NEW_ORDERS if is_new_order else AndroidChannel.DEFAULT
    return PushMessage(
        platform=str(device.push_platform),
        token=str(device.push_token),
        title=item.title,
        body=item.body,
        data={
            "type": item.type,
            "refId": str(item.ref_id),
            "role": item.role,
            "notificationId": str(item.id),
            # A gateway can deliver the push after another account has signed in on the device.
            "recipientId": str(notification.user_id),
            "channel": channel,
        },
        android_channel=channel,
        collapse_id=f"{item.type}:{item.ref_id}",
        time_to_live=PUSH_LIFETIME,
    )


async def record_deliveries(
    session: AsyncSession, notification: Notification, deliveries: Sequence[Delivery]
) -> None:
    retry_delays = []
    pushed_session_ids = list(notification.pushed_session_ids)
    for delivery in deliveries:
        if delivery.result.outcome is PushOutcome.RETRYABLE:
            retry_delays.append(calculate_retry_delay(notification, delivery.result))
            continue
        pushed_session_ids.append(delivery.device.id)
        if delivery.result.outcome is PushOutcome.UNREGISTERED:
            await remove_push_token(session, delivery)
    push_due_at = get_current_time() + max(retry_delays) if retry_delays else None
    # The row may have been deleted since it was claimed, which a flush would report as an error.
    await session.exec(
        update(Notification)
        .where(col(Notification.id) == notification.id)
        .values(push_due_at=push_due_at, pushed_session_ids=pushed_session_ids)
    )


def calculate_retry_delay(notification: Notification, result: PushResult) -> timedelta:
    backoff: timedelta = FIRST_RETRY_DELAY * 2 ** (notification.push_attempt_count - 1)
    return max(backoff * random.uniform(1, 1.5), result.min_retry_delay)


async def remove_push_token(session: AsyncSession, delivery: Delivery) -> None:
    """Keeps a token that the device registered after the gateway saw it become invalid."""
    device = delivery.device
    invalid_since = delivery.result.unregistered_at or device.push_registered_at
    await session.exec(
        update(AuthSession)
        .where(
            col(AuthSession.id) == device.id,
            col(AuthSession.push_token) == device.push_token,
            col(AuthSession.push_registered_at) <= invalid_since,
        )
        .values(push_token=None, push_platform=None, push_registered_at=None)
        .execution_options(synchronize_session=False)
    )
